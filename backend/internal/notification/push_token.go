package notification

import (
	"context"
	"fmt"

	"lintel/internal/identity"
	"lintel/internal/postgres"
)

// RegisterPushToken binds a device's token to the caller's session. Any other session loses the
// token, so a shared phone receives only its current user's notifications.
func (s *Service) RegisterPushToken(ctx context.Context, caller identity.Caller, token, platform string) error {
	tokenHMAC := s.keyring.ComputeHMAC(token)
	return s.db.InTransaction(ctx, func(tx *postgres.Tx) error {
		if err := tx.DeletePushTokensByHMAC(ctx, tokenHMAC); err != nil {
			return fmt.Errorf("delete previous registrations of push token: %w", err)
		}
		return tx.UpsertPushToken(ctx, postgres.UpsertPushTokenParams{
			SessionID:      caller.SessionID,
			OrganizationID: caller.Organization.ID,
			UserID:         caller.UserID,
			TokenHmac:      tokenHMAC,
			TokenEncrypted: s.keyring.EncryptString(token),
			Platform:       platform,
		})
	})
}
