package dashboard

import (
	"context"
	"fmt"

	"golang.org/x/sync/errgroup"

	"lintel/internal/attendance"
	"lintel/internal/identity"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
)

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

func (s *Service) loadTeamSection(ctx context.Context, q query) (*TeamSection, error) {
	scope := attendance.TeamScope{Date: &q.today, SiteID: q.siteID}
	section := &TeamSection{}
	var parts errgroup.Group
	parts.Go(func() (err error) {
		section.Counts, err = s.features.Attendance.CountTeam(ctx, q.caller, scope)
		return err
	})
	parts.Go(func() error {
		pendingCounts, err := s.features.Approvals.CountPending(ctx, q.caller)
		section.PendingApprovalCount = pendingCounts.GetTotal()
		return err
	})
	if q.caller.HasRole(identity.RoleSupervisor) {
		parts.Go(func() error {
			notIn, err := s.features.Attendance.ListTeam(ctx, q.caller, attendance.TeamQuery{
				TeamScope: scope, Filter: new(attendance.FilterNotIn), Page: pagination.Request{Limit: new(previewLength)},
			})
			section.NotInYet = notIn.Items
			return err
		})
	}
	return section, parts.Wait()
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
