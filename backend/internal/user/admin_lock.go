package user

import (
	"context"
	"fmt"
	"slices"

	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// withAdminLock is postgres.WithOrganizationLock that authorizes the caller again under the lock.
// Otherwise a request that waited behind its sender's deactivation or demotion could undo it.
func withAdminLock[T any](
	ctx context.Context, db *postgres.DB, caller identity.Caller, run func(tx *postgres.Tx) (T, error),
) (T, error) {
	return postgres.WithOrganizationLock(ctx, db, caller.Organization.ID, func(tx *postgres.Tx) (result T, err error) {
		current, err := tx.GetUser(ctx, postgres.GetUserParams{OrganizationID: caller.Organization.ID, ID: caller.UserID})
		if err != nil {
			return result, fmt.Errorf("get caller userId=%s: %w", caller.UserID, err)
		}
		if !current.Active || !slices.Contains(current.Roles, identity.RoleAdmin) {
			return result, problem.NewForbidden("userId=%s is no longer an active admin", caller.UserID)
		}
		return run(tx)
	})
}
