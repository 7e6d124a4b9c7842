package user

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/postgres"
)

// SignOutEverywhere takes access from every phone of a user, whether or not they have a card.
func (s *Service) SignOutEverywhere(ctx context.Context, caller identity.Caller, id uuid.UUID) (Profile, error) {
	return withAdminLock(ctx, s.db, caller, func(tx *postgres.Tx) (Profile, error) {
		profile, err := loadProfile(ctx, tx.Queries, caller, id)
		if err != nil {
			return Profile{}, err
		}
		if _, err := tx.LockUser(ctx, postgres.LockUserParams{OrganizationID: profile.OrganizationID, ID: id}); err != nil {
			return Profile{}, fmt.Errorf("lock user id=%s: %w", id, err)
		}
		if err := s.revokeCredentials(ctx, tx, profile.OrganizationID, id); err != nil {
			return Profile{}, err
		}
		return profile, s.recordChange(ctx, tx, caller, id, "userSignedOut", fmt.Sprintf("Signed %s out everywhere", profile.FullName))
	})
}

// revokeCredentials invalidates what a user's phones hold: sessions, live connections, and the card
// secret, which works offline and so outlives a session. It requires the user's row lock.
func (s *Service) revokeCredentials(ctx context.Context, tx *postgres.Tx, organizationID, userID uuid.UUID) error {
	s.hub.Disconnect(tx, userID)
	if err := tx.DeleteUserSessions(ctx, postgres.DeleteUserSessionsParams{OrganizationID: organizationID, UserID: userID}); err != nil {
		return fmt.Errorf("delete the sessions of userId=%s: %w", userID, err)
	}
	return s.cards.RotateSecret(ctx, tx, organizationID, userID)
}
