package card

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/audit"
	"lintel/internal/identity"
	"lintel/internal/notification"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// RevocationReason says why a card was revoked. Package user applies its effect on the account.
type RevocationReason string

// The revocation reasons.
const (
	ReasonLostPhone        RevocationReason = "lostPhone"
	ReasonLeftOrganization RevocationReason = "leftOrganization"
	ReasonReplaced         RevocationReason = "replaced"
	ReasonOther            RevocationReason = "other"
)

var reasonLabels = map[RevocationReason]string{
	ReasonLostPhone:        "lost phone",
	ReasonLeftOrganization: "left the organization",
	ReasonReplaced:         "replaced",
	ReasonOther:            "other reason",
}

// Revocation is the outcome of Revoke.
type Revocation struct {
	Holder postgres.User
	// IsRetry means that the card was already revoked for the same reason, and nothing changed.
	IsRetry bool
}

// Revoke revokes the card with cardID in tx, and leaves its holder's row locked.
func (s *Service) Revoke(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, cardID uuid.UUID, reason RevocationReason,
) (Revocation, error) {
	card, err := getCard(ctx, tx.Queries, caller, cardID)
	if err != nil {
		return Revocation{}, err
	}
	holder, err := tx.RequireLockedUser(ctx, caller.Organization.ID, card.UserID)
	if err != nil {
		return Revocation{}, err
	}
	// The card may have been replaced or revoked while this transaction waited for the lock.
	if card, err = getCard(ctx, tx.Queries, caller, cardID); err != nil {
		return Revocation{}, err
	}
	if card.RevocationReason != nil && *card.RevocationReason == string(reason) {
		return Revocation{Holder: holder, IsRetry: true}, nil
	}
	if card.Status != StatusActive {
		return Revocation{}, problem.New(problem.Conflict, "cardNotActive", "This card is no longer active, so nothing was changed.",
			"card id=%s has status=%s", cardID, card.Status)
	}
	return Revocation{Holder: holder}, s.revokeAndNotify(ctx, tx, caller, holder, reason)
}

// RevokeOnDeactivation is the deactivation hook that revokes a user's active card, if any.
func (s *Service) RevokeOnDeactivation(ctx context.Context, tx *postgres.Tx, caller identity.Caller, userID uuid.UUID) error {
	holder, err := tx.RequireLockedUser(ctx, caller.Organization.ID, userID)
	if err != nil {
		return err
	}
	return s.revokeAndNotify(ctx, tx, caller, holder, ReasonLeftOrganization)
}

// RotateSecret gives a user's active card, if any, a new secret, so that the phones that hold the
// old one show wrong codes. It requires the user's row lock.
func (s *Service) RotateSecret(ctx context.Context, tx *postgres.Tx, organizationID, userID uuid.UUID) error {
	err := tx.SetActiveCardSecret(ctx, postgres.SetActiveCardSecretParams{
		OrganizationID: organizationID, UserID: userID, TotpSecretEncrypted: s.keyring.EncryptString(generateSecret()),
	})
	if err != nil {
		return fmt.Errorf("rotate the card secret of userId=%s: %w", userID, err)
	}
	return nil
}

func (s *Service) revokeAndNotify(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, holder postgres.User, reason RevocationReason,
) error {
	hadCard, err := revokeActiveCard(ctx, tx, caller, holder, reason)
	if err != nil || !hadCard {
		return err
	}
	return s.notifyHolders(ctx, tx, notification.Message{
		OrganizationID: caller.Organization.ID,
		RecipientIDs:   []uuid.UUID{holder.ID},
		Kind:           notification.KindAlert,
		Title:          "Your access card was revoked",
		Body:           "It no longer works at any gate. Ask your admin if you need a new one.",
	})
}

func revokeActiveCard(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, holder postgres.User, reason RevocationReason,
) (hadCard bool, err error) {
	cardID, err := tx.RevokeActiveCard(ctx, postgres.RevokeActiveCardParams{
		OrganizationID: caller.Organization.ID, UserID: holder.ID, RevokedBy: caller.UserID, Reason: string(reason), Now: tx.Now,
	})
	if postgres.IsNoRows(err) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("revoke the active card of userId=%s: %w", holder.ID, err)
	}
	return true, audit.Record(ctx, tx, audit.Entry{
		OrganizationID: caller.Organization.ID,
		ActorID:        caller.UserID,
		Category:       audit.CategoryCards,
		Action:         "cardRevoked",
		SubjectID:      cardID,
		Summary:        fmt.Sprintf("Revoked %s's card (%s)", holder.FullName, reasonLabels[reason]),
	})
}
