package card

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// OwnCard is a card as its holder receives it.
type OwnCard struct {
	postgres.Card
	// TOTPSecret is nil unless the card is active.
	TOTPSecret *string
}

// Filter narrows List. Its zero value matches every card.
type Filter struct {
	Status *string
	UserID *uuid.UUID
	// Search is part of a holder's name or of a card number.
	Search string
}

// GetOwn returns the caller's active card, or else the one issued last.
func (s *Service) GetOwn(ctx context.Context, caller identity.Caller) (OwnCard, error) {
	card, err := s.db.GetCurrentCard(ctx, postgres.GetCurrentCardParams{
		OrganizationID: caller.Organization.ID, UserID: caller.UserID,
	})
	if postgres.IsNoRows(err) {
		return OwnCard{}, problem.New(problem.NotFound, "cardNotFound", "You don't have a card yet.",
			"userId=%s has no card", caller.UserID)
	}
	if err != nil {
		return OwnCard{}, fmt.Errorf("get the card of userId=%s: %w", caller.UserID, err)
	}

	own := OwnCard{Card: card}
	own.Status = getCurrentStatus(card.Status, card.ExpiresAt, s.db.Now())
	if own.Status != StatusActive {
		return own, nil
	}
	totpSecret, err := s.decryptSecret(card)
	own.TOTPSecret = &totpSecret
	return own, err
}

// Get returns one card of the caller's organization.
func (s *Service) Get(ctx context.Context, caller identity.Caller, id uuid.UUID) (postgres.CardDetail, error) {
	card, err := getCard(ctx, s.db.Queries, caller, id)
	card.Status = getCurrentStatus(card.Status, card.ExpiresAt, s.db.Now())
	return card, err
}

// List returns the cards that match filter, by holder name.
func (s *Service) List(
	ctx context.Context, caller identity.Caller, filter Filter, page pagination.Request,
) (pagination.Page[postgres.CardDetail], error) {
	cursor, err := pagination.DecodeCursor(page, pagination.NameKey{})
	if err != nil {
		return pagination.Page[postgres.CardDetail]{}, err
	}
	cards, err := s.db.WithCustomPlans().ListCards(ctx, postgres.ListCardsParams{
		OrganizationID: caller.Organization.ID,
		Status:         filter.Status,
		UserID:         filter.UserID,
		NamePattern:    postgres.BuildSearchPattern(filter.Search),
		NumberPattern:  buildNumberPattern(filter.Search),
		CursorName:     cursor.Name,
		CursorID:       cursor.ID,
		RowLimit:       page.GetQueryLimit(),
	})
	if err != nil {
		return pagination.Page[postgres.CardDetail]{}, fmt.Errorf("list cards: %w", err)
	}
	return pagination.NewPage(page, cards, func(card postgres.CardDetail) pagination.NameKey {
		return pagination.NameKey{Name: card.UserName, ID: card.ID}
	})
}

// ListUsersWithoutCard returns the active users who have no active card, by name.
func (s *Service) ListUsersWithoutCard(
	ctx context.Context, caller identity.Caller, search string, page pagination.Request,
) (pagination.Page[postgres.ListUsersWithoutCardRow], error) {
	cursor, err := pagination.DecodeCursor(page, pagination.NameKey{})
	if err != nil {
		return pagination.Page[postgres.ListUsersWithoutCardRow]{}, err
	}
	users, err := s.db.WithCustomPlans().ListUsersWithoutCard(ctx, postgres.ListUsersWithoutCardParams{
		OrganizationID: caller.Organization.ID,
		NamePattern:    postgres.BuildSearchPattern(search),
		CursorName:     cursor.Name,
		CursorID:       cursor.ID,
		RowLimit:       page.GetQueryLimit(),
	})
	if err != nil {
		return pagination.Page[postgres.ListUsersWithoutCardRow]{}, fmt.Errorf("list users without a card: %w", err)
	}
	return pagination.NewPage(page, users, func(user postgres.ListUsersWithoutCardRow) pagination.NameKey {
		return pagination.NameKey{Name: user.FullName, ID: user.ID}
	})
}

// Count returns the number of cards by status, and of active users without one.
func (s *Service) Count(ctx context.Context, caller identity.Caller) (postgres.CountCardsRow, error) {
	counts, err := s.db.CountCards(ctx, caller.Organization.ID)
	if err != nil {
		return counts, fmt.Errorf("count cards: %w", err)
	}
	return counts, nil
}

// ListScans returns the uses and denials of a card, newest first.
func (s *Service) ListScans(
	ctx context.Context, caller identity.Caller, cardID uuid.UUID, page pagination.Request,
) (pagination.Page[postgres.ListCardScansRow], error) {
	cursor, err := pagination.DecodeCursor(page, pagination.MaxTimeKey)
	if err != nil {
		return pagination.Page[postgres.ListCardScansRow]{}, err
	}
	if _, err := getCard(ctx, s.db.Queries, caller, cardID); err != nil {
		return pagination.Page[postgres.ListCardScansRow]{}, err
	}
	scans, err := s.db.ListCardScans(ctx, postgres.ListCardScansParams{
		OrganizationID: caller.Organization.ID,
		CardID:         cardID,
		CursorAt:       cursor.At,
		CursorID:       cursor.ID,
		RowLimit:       page.GetQueryLimit(),
	})
	if err != nil {
		return pagination.Page[postgres.ListCardScansRow]{}, fmt.Errorf("list scans of card id=%s: %w", cardID, err)
	}
	return pagination.NewPage(page, scans, func(scan postgres.ListCardScansRow) pagination.TimeKey {
		return pagination.TimeKey{At: scan.At, ID: scan.ID}
	})
}

func getCard(ctx context.Context, queries *postgres.Queries, caller identity.Caller, id uuid.UUID) (postgres.CardDetail, error) {
	card, err := queries.GetCard(ctx, postgres.GetCardParams{OrganizationID: caller.Organization.ID, ID: id})
	if postgres.IsNoRows(err) {
		return card, problem.NewNotFound("card", id)
	}
	if err != nil {
		return card, fmt.Errorf("get card id=%s: %w", id, err)
	}
	return card, nil
}

func (s *Service) decryptSecret(card postgres.Card) (string, error) {
	totpSecret, err := s.keyring.DecryptString(card.TotpSecretEncrypted)
	if err != nil {
		return "", fmt.Errorf("decrypt the secret of card id=%s: %w", card.ID, err)
	}
	return totpSecret, nil
}
