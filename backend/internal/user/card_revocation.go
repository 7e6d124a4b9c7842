package user

import (
	"context"

	"github.com/google/uuid"

	"lintel/internal/card"
	"lintel/internal/identity"
	"lintel/internal/postgres"
)

// RevokeCard revokes a card and applies the effect of reason on its holder's account. When the
// holder cannot be deactivated, as the last admin cannot, the card stays active too.
func (s *Service) RevokeCard(ctx context.Context, caller identity.Caller, cardID uuid.UUID, reason card.RevocationReason) error {
	_, err := withAdminLock(ctx, s.db, caller, func(tx *postgres.Tx) (card.Revocation, error) {
		revocation, err := s.cards.Revoke(ctx, tx, caller, cardID, reason)
		if err != nil || revocation.IsRetry {
			return revocation, err
		}
		return revocation, s.applyRevocationReason(ctx, tx, caller, revocation.Holder.ID, reason)
	})
	return err
}

func (s *Service) applyRevocationReason(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, holderID uuid.UUID, reason card.RevocationReason,
) error {
	switch reason {
	case card.ReasonLostPhone:
		// A session on the lost phone would receive the secret of the holder's next card.
		return s.revokeCredentials(ctx, tx, caller.Organization.ID, holderID)
	case card.ReasonLeftOrganization:
		_, err := s.updateUser(ctx, tx, caller, holderID, UpdateInput{Active: new(false)})
		return err
	default:
		return nil
	}
}
