package attendance

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/calendar"
	"lintel/internal/identity"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
)

// TeamFilter selects people by status. The database function list_team_statuses defines each one,
// for lists and counts alike.
type TeamFilter string

// FilterNotIn selects the people who are expected today and have not come.
const FilterNotIn TeamFilter = "notIn"

// TeamScope narrows the people whom the caller oversees. Date defaults to today.
type TeamScope struct {
	Date   *time.Time
	SiteID *uuid.UUID
}

// TeamQuery selects one page of the team list.
type TeamQuery struct {
	TeamScope
	Filter *TeamFilter
	Search string
	Page   pagination.Request
}

// TeamMember is one person's status on a date.
type TeamMember = postgres.ListTeamMembersRow

// TeamCounts holds the length of the team list under each filter.
type TeamCounts = postgres.CountTeamMembersRow

// TeamPage is one page of the team list.
type TeamPage struct {
	pagination.Page[TeamMember]
	Date time.Time
}

// ListTeam returns the status of the people whom the caller oversees, by name.
func (s *Service) ListTeam(ctx context.Context, caller identity.Caller, query TeamQuery) (TeamPage, error) {
	cursor, err := pagination.DecodeCursor(query.Page, pagination.NameKey{})
	if err != nil {
		return TeamPage{}, err
	}
	scope := s.resolveTeamScope(caller, query.TeamScope)
	members, err := s.db.WithCustomPlans().ListTeamMembers(ctx, postgres.ListTeamMembersParams{
		OrganizationID: scope.OrganizationID, HeadID: scope.HeadID, SiteID: scope.SiteID,
		Date: scope.Date, Today: scope.Today, Now: scope.Now,
		StatusFilter: (*string)(query.Filter), NamePattern: postgres.BuildSearchPattern(query.Search),
		CursorName: cursor.Name, CursorID: cursor.ID, RowLimit: query.Page.GetQueryLimit(),
	})
	if err != nil {
		return TeamPage{}, fmt.Errorf("list team members: %w", err)
	}
	page, err := pagination.NewPage(query.Page, members, func(member TeamMember) pagination.NameKey {
		return pagination.NameKey{Name: member.UserName, ID: member.UserID}
	})
	return TeamPage{Page: page, Date: scope.Date}, err
}

// CountTeam counts the people whom the caller oversees under each filter.
func (s *Service) CountTeam(ctx context.Context, caller identity.Caller, scope TeamScope) (TeamCounts, error) {
	counts, err := s.db.WithCustomPlans().CountTeamMembers(ctx, s.resolveTeamScope(caller, scope))
	if err != nil {
		return TeamCounts{}, fmt.Errorf("count team members: %w", err)
	}
	return counts, nil
}

func (s *Service) resolveTeamScope(caller identity.Caller, scope TeamScope) postgres.CountTeamMembersParams {
	now := s.db.Now()
	today := calendar.GetDate(now, caller.Organization.Location)
	return postgres.CountTeamMembersParams{
		OrganizationID: caller.Organization.ID, HeadID: caller.GetReportingHeadFilter(), SiteID: scope.SiteID,
		Date: *cmp.Or(scope.Date, &today), Today: today, Now: now,
	}
}
