package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/problem"
)

// RequireLockedUser is LockUser for an ID from a request, which is a not-found problem when unknown.
func (tx *Tx) RequireLockedUser(ctx context.Context, organizationID, userID uuid.UUID) (User, error) {
	user, err := tx.LockUser(ctx, LockUserParams{OrganizationID: organizationID, ID: userID})
	if IsNoRows(err) {
		return User{}, problem.NewNotFound("user", userID)
	}
	if err != nil {
		return User{}, fmt.Errorf("lock user id=%s: %w", userID, err)
	}
	return user, nil
}

// RequireActiveSite returns a not-found problem when a request's siteId is unknown or archived.
func (tx *Tx) RequireActiveSite(ctx context.Context, organizationID, siteID uuid.UUID) error {
	site, err := tx.GetSite(ctx, GetSiteParams{OrganizationID: organizationID, ID: siteID})
	if IsNoRows(err) || site.ArchivedAt != nil {
		return problem.NewNotFound("site", siteID).WithField("siteId")
	}
	if err != nil {
		return fmt.Errorf("get site id=%s: %w", siteID, err)
	}
	return nil
}
