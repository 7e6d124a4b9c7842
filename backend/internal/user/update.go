package user

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"lintel/internal/identity"
	"lintel/internal/patch"
	"lintel/internal/postgres"
)

// UpdateInput holds the fields to change. Omitted fields keep their values, and null clears one.
type UpdateInput struct {
	FullName        *string
	Email           *string
	Roles           *[]identity.Role
	ReportingHeadID nullable.Nullable[uuid.UUID]
	SiteIDs         *[]uuid.UUID
	WorkWeek        nullable.Nullable[[]int16]
	Active          *bool
}

// Update edits, deactivates or reactivates a user.
func (s *Service) Update(ctx context.Context, caller identity.Caller, id uuid.UUID, input UpdateInput) (Profile, error) {
	return withAdminLock(ctx, s.db, caller, func(tx *postgres.Tx) (Profile, error) {
		return s.updateUser(ctx, tx, caller, id, input)
	})
}

// updateUser requires the organization lock.
func (s *Service) updateUser(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID, input UpdateInput,
) (Profile, error) {
	before, err := loadProfile(ctx, tx.Queries, caller, id)
	if err != nil {
		return Profile{}, err
	}
	if err := writeUpdate(ctx, tx, before, input); err != nil {
		return Profile{}, err
	}
	after, err := loadProfile(ctx, tx.Queries, caller, id)
	if err != nil {
		return Profile{}, err
	}
	if err := s.recordUpdate(ctx, tx, caller, before, after); err != nil {
		return Profile{}, err
	}
	if err := s.revokeStaleAccess(ctx, tx, caller, before, after); err != nil {
		return Profile{}, err
	}
	if after.Active && after.Email != before.Email {
		return s.sendInvite(ctx, tx, caller, id)
	}
	return after, nil
}

func writeUpdate(ctx context.Context, tx *postgres.Tx, before Profile, input UpdateInput) error {
	user, err := tx.LockUser(ctx, postgres.LockUserParams{OrganizationID: before.OrganizationID, ID: before.ID})
	if err != nil {
		return fmt.Errorf("lock user: %w", err)
	}
	if err := applyUpdate(&user, input); err != nil {
		return err
	}
	// A head who was deactivated since being chosen must not block edits of other fields.
	if input.ReportingHeadID.IsSpecified() {
		if err := checkReportingHead(ctx, tx, user); err != nil {
			return err
		}
	}

	err = tx.UpdateUser(ctx, postgres.UpdateUserParams{
		OrganizationID:  user.OrganizationID,
		ID:              user.ID,
		FullName:        user.FullName,
		Email:           user.Email,
		Roles:           user.Roles,
		ReportingHeadID: user.ReportingHeadID,
		WorkWeek:        user.WorkWeek,
		Active:          user.Active,
		Now:             tx.Now,
	})
	if err != nil {
		return translateWriteError(err, user)
	}
	if err := checkOrganizationRules(ctx, tx, user); err != nil {
		return err
	}

	siteIDs := before.SiteIDs
	patch.Apply(&siteIDs, input.SiteIDs)
	return replaceGuardSites(ctx, tx, user, siteIDs)
}

func applyUpdate(user *postgres.User, input UpdateInput) error {
	patch.Apply(&user.FullName, input.FullName)
	patch.Apply(&user.Email, input.Email)
	patch.Apply(&user.Roles, input.Roles)
	patch.Apply(&user.Active, input.Active)
	patch.ApplyNullable(&user.ReportingHeadID, input.ReportingHeadID)
	patch.Apply(&user.WorkWeek, patch.ToPointer(input.WorkWeek))
	if input.WorkWeek.IsNull() {
		user.WorkWeek = nil
	}
	return normalizeUser(user)
}
