package card

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/audit"
	"lintel/internal/identity"
	"lintel/internal/notification"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// IssueRequest asks for one user's card.
type IssueRequest struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// ExpiryDate is the last date on which the card works. Nil means a year from today.
	ExpiryDate *time.Time
	// ExpiresAt is an exact expiry, which overrides ExpiryDate.
	ExpiresAt *time.Time
}

// Issue gives a user a new card, and revokes their active one in the same transaction.
func (s *Service) Issue(ctx context.Context, caller identity.Caller, request IssueRequest) (postgres.CardDetail, error) {
	err := s.db.InTransaction(ctx, func(tx *postgres.Tx) error {
		holder, err := tx.RequireLockedUser(ctx, caller.Organization.ID, request.UserID)
		if err != nil {
			return err
		}
		stored, err := tx.GetCard(ctx, postgres.GetCardParams{OrganizationID: caller.Organization.ID, ID: request.ID})
		switch {
		case postgres.IsNoRows(err):
			return s.replaceCard(ctx, tx, caller, holder, request)
		case err != nil:
			return fmt.Errorf("get card id=%s: %w", request.ID, err)
		case stored.IssuedBy != caller.UserID || stored.UserID != holder.ID:
			return problem.NewIDConflict(request.ID)
		default:
			return nil // The issuer's retry.
		}
	})
	if err != nil {
		return postgres.CardDetail{}, err
	}
	return s.Get(ctx, caller, request.ID)
}

func (s *Service) replaceCard(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, holder postgres.User, request IssueRequest,
) error {
	if !holder.Active {
		return problem.New(problem.Invalid, "userDeactivated", "This person is deactivated. Reactivate them first.",
			"userId=%s is not active", holder.ID).WithField("userId")
	}
	expiresAt, err := request.resolveExpiry(tx.Now, caller.Organization.Location)
	if err != nil {
		return err
	}
	if _, err := revokeActiveCard(ctx, tx, caller, holder, ReasonReplaced); err != nil {
		return err
	}
	issuedCount, err := s.insertCards(ctx, tx, caller, []uuid.UUID{request.ID}, []uuid.UUID{holder.ID}, expiresAt)
	if err != nil {
		return err
	}
	if issuedCount == 0 {
		return problem.NewIDConflict(request.ID)
	}
	return audit.Record(ctx, tx, audit.Entry{
		OrganizationID: caller.Organization.ID,
		ActorID:        caller.UserID,
		Category:       audit.CategoryCards,
		Action:         "cardIssued",
		SubjectID:      request.ID,
		Summary:        "Issued a card to " + holder.FullName,
	})
}

// IssueMissing gives a card to every active user who has no active one, and returns their number.
func (s *Service) IssueMissing(ctx context.Context, caller identity.Caller, expiryDate *time.Time) (int, error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (int, error) {
		expiresAt, err := computeExpiry(expiryDate, tx.Now, caller.Organization.Location)
		if err != nil {
			return 0, err
		}
		userIDs, err := tx.LockUsersWithoutCard(ctx, caller.Organization.ID)
		if err != nil {
			return 0, fmt.Errorf("lock users without a card: %w", err)
		}
		cardIDs := make([]uuid.UUID, len(userIDs))
		for index := range cardIDs {
			cardIDs[index] = uuid.New()
		}
		issuedCount, err := s.insertCards(ctx, tx, caller, cardIDs, userIDs, expiresAt)
		if err != nil || issuedCount == 0 {
			return 0, err
		}
		return issuedCount, audit.Record(ctx, tx, audit.Entry{
			OrganizationID: caller.Organization.ID,
			ActorID:        caller.UserID,
			Category:       audit.CategoryCards,
			Action:         "missingCardsIssued",
			Summary:        fmt.Sprintf("Issued a card to everyone without one (%d)", issuedCount),
		})
	})
}

// insertCards gives cardIDs[index] to userIDs[index], notifies the holders and returns their number.
func (s *Service) insertCards(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, cardIDs, userIDs []uuid.UUID, expiresAt time.Time,
) (int, error) {
	params := postgres.InsertCardsParams{
		IDs:            cardIDs,
		UserIDs:        userIDs,
		OrganizationID: caller.Organization.ID,
		IssuedAt:       tx.Now,
		IssuedBy:       caller.UserID,
		ExpiresAt:      expiresAt,
		// The notification below already names the expiry of a short-lived card.
		ExpiryWarningSent: expiresAt.Before(tx.Now.Add(ExpiryWarningPeriod)),
	}
	for range userIDs {
		params.CardNumbers = append(params.CardNumbers, generateNumber())
		params.TotpSecretsEncrypted = append(params.TotpSecretsEncrypted, s.keyring.EncryptString(generateSecret()))
	}
	holderIDs, err := tx.InsertCards(ctx, params)
	if err != nil {
		return 0, fmt.Errorf("insert %d cards: %w", len(userIDs), err)
	}
	return len(holderIDs), s.notifyHolders(ctx, tx, notification.Message{
		OrganizationID: caller.Organization.ID,
		RecipientIDs:   holderIDs,
		Kind:           notification.KindInfo,
		Title:          "Your new access card is ready",
		Body: fmt.Sprintf("Show it to the guard at any gate. It works until %s.",
			formatExpiryDate(expiresAt, caller.Organization.Location)),
	})
}
