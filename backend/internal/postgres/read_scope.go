package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/identity"
)

// ReadScope holds the users and sites whose records a caller who is not an admin may read. List
// queries take these IDs in place of subqueries, whose selectivity PostgreSQL cannot estimate.
type ReadScope struct {
	// UserIDs holds the caller and, for a supervisor, their direct reports.
	UserIDs []uuid.UUID
	// TeamUserIDs is UserIDs for a supervisor, and empty for anyone else.
	TeamUserIDs []uuid.UUID
	// GuardedSiteIDs is empty unless the caller is a guard.
	GuardedSiteIDs []uuid.UUID
}

// LoadReadScope returns the scope that the caller's roles grant.
func (q *Queries) LoadReadScope(ctx context.Context, caller identity.Caller) (ReadScope, error) {
	scope := ReadScope{UserIDs: []uuid.UUID{caller.UserID}}
	if caller.HasRole(identity.RoleGuard) {
		scope.GuardedSiteIDs = caller.SiteIDs
	}
	if !caller.HasRole(identity.RoleSupervisor) {
		return scope, nil
	}
	teamUserIDs, err := q.ListSelfAndDirectReportIDs(ctx, ListSelfAndDirectReportIDsParams{
		OrganizationID: caller.Organization.ID, UserID: caller.UserID,
	})
	if err != nil {
		return ReadScope{}, fmt.Errorf("list direct reports of userId=%s: %w", caller.UserID, err)
	}
	scope.UserIDs, scope.TeamUserIDs = teamUserIDs, teamUserIDs
	return scope, nil
}
