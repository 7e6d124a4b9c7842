package dashboard

import (
	"context"
	"fmt"
	"time"

	"lintel/internal/attendance"
	"lintel/internal/identity"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
)

const trendPastDays = 6

// TeamSection covers a supervisor's direct reports, or for an admin everyone.
type TeamSection struct {
	Counts               attendance.TeamCounts
	PendingApprovalCount int
	// NotInYet is nil unless the caller is a supervisor.
	NotInYet []attendance.TeamMember
}

// GateSection covers the visitors, vehicles and activity that the caller may read.
type GateSection struct {
	VisitorsInsideCount int
	Vehicles            postgres.CountVehicleLogsRow
	RecentActivity      []Activity
	// ExpectedVisitors is nil unless the caller is a guard.
	ExpectedVisitors []postgres.ListExpectedVisitorsRow
}

// OrganizationSection holds an admin's charts and the progress of the set-up.
type OrganizationSection struct {
	ArrivalsByHour [24]int
	PresenceTrend  []DailyValue
	Setup          postgres.GetOrganizationSummaryRow
}

func (s *Service) loadTeamSection(ctx context.Context, q query) (*TeamSection, error) {
	scope := attendance.TeamScope{Date: &q.today, SiteID: q.siteID}
	counts, err := s.features.Attendance.CountTeam(ctx, q.caller, scope)
	if err != nil {
		return nil, err
	}
	pendingCounts, err := s.features.Approvals.CountPending(ctx, q.caller)
	if err != nil {
		return nil, err
	}
	section := &TeamSection{Counts: counts, PendingApprovalCount: pendingCounts.GetTotal()}
	if !q.caller.HasRole(identity.RoleSupervisor) {
		return section, nil
	}
	notIn, err := s.features.Attendance.ListTeam(ctx, q.caller, attendance.TeamQuery{
		TeamScope: scope, Filter: new(attendance.FilterNotIn), Page: pagination.Request{Limit: new(previewLength)},
	})
	section.NotInYet = notIn.Items
	return section, err
}

func (s *Service) loadGateSection(ctx context.Context, q query) (*GateSection, error) {
	scope, err := s.db.LoadReadScope(ctx, q.caller)
	if err != nil {
		return nil, err
	}
	section := &GateSection{}
	section.VisitorsInsideCount, err = s.db.CountVisitorsInside(ctx, postgres.CountVisitorsInsideParams{
		OrganizationID: q.caller.Organization.ID, UserID: q.caller.UserID, IsAdmin: q.caller.IsAdmin(),
		UserIDs: scope.UserIDs, SiteIDs: scope.GuardedSiteIDs, SiteID: q.siteID,
	})
	if err != nil {
		return nil, fmt.Errorf("count visitors inside: %w", err)
	}
	if section.Vehicles, err = s.features.Vehicles.CountLogs(ctx, q.caller, q.siteID); err != nil {
		return nil, err
	}
	section.RecentActivity, err = s.mergeSources(ctx, feedQuery{
		ReadScope: scope, caller: q.caller, siteID: q.siteID, cursor: pagination.MaxTimeKey, limit: previewLength,
	})
	if err != nil || !q.caller.HasRole(identity.RoleGuard) {
		return section, err
	}

	section.ExpectedVisitors, err = s.db.ListExpectedVisitors(ctx, postgres.ListExpectedVisitorsParams{
		OrganizationID: q.caller.Organization.ID, IsAdmin: q.caller.IsAdmin(), SiteIDs: scope.GuardedSiteIDs, SiteID: q.siteID,
		Now: q.now, EndOfToday: q.getEndOfToday(), RowLimit: previewLength,
	})
	if err != nil {
		return nil, fmt.Errorf("list expected visitors: %w", err)
	}
	return section, nil
}

func (s *Service) loadOrganizationSection(ctx context.Context, q query) (*OrganizationSection, error) {
	organization := q.caller.Organization
	arrivals, err := s.db.WithCustomPlans().CountArrivalsByQuarterHour(ctx, postgres.CountArrivalsByQuarterHourParams{
		OrganizationID: organization.ID, SiteID: q.siteID, Date: q.today, Now: q.now,
	})
	if err != nil {
		return nil, fmt.Errorf("count arrivals: %w", err)
	}
	section := &OrganizationSection{}
	for _, bin := range arrivals {
		section.ArrivalsByHour[bin.StartAt.In(organization.Location).Hour()] += bin.ArrivalCount
	}

	firstDate := q.today.AddDate(0, 0, -trendPastDays)
	dayCounts, err := s.db.WithCustomPlans().CountDaysByDate(ctx, postgres.CountDaysByDateParams{
		OrganizationID: organization.ID, SiteID: q.siteID, FromDate: firstDate, ToDate: q.today.AddDate(0, 0, -1),
	})
	if err != nil {
		return nil, fmt.Errorf("count days by date: %w", err)
	}
	countsByDate := map[time.Time]int{}
	for _, row := range dayCounts {
		countsByDate[row.Date] = row.DayCount
	}
	section.PresenceTrend = buildSeries(firstDate, trendPastDays, countsByDate)

	section.Setup, err = s.features.Organizations.GetSummary(ctx, q.caller)
	return section, err
}
