package main

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/internal/calendar"
	"lintel/internal/card"
)

const cardAgeDays = 45

var (
	namesWithoutCard = []string{"Priya Nair", "Mei Tanaka", "Noor Rahman"}
	// The others' cards have the default expiry.
	remainingCardDaysByName = map[string]int{"Ivy Chen": 9, "Nina Petrov": -3}
)

// seedCards gives most people a card, with one each that is expiring, expired and revoked.
func seedCards(ctx context.Context, s *seeder) error {
	for _, step := range []func(context.Context) error{s.issueCards, s.scanCards, s.scanRevokedCard} {
		if err := step(ctx); err != nil {
			return fmt.Errorf("seed cards: %w", err)
		}
	}
	s.setTime(s.now)
	return s.app.Cards.ExpireCards(ctx)
}

func (s *seeder) issueCards(ctx context.Context) error {
	s.setTime(s.now.AddDate(0, 0, -cardAgeDays))
	for _, person := range s.users {
		if slices.Contains(namesWithoutCard, person.FullName) {
			continue
		}
		request := card.IssueRequest{ID: uuid.New(), UserID: person.UserID}
		if dayCount, ok := remainingCardDaysByName[person.FullName]; ok {
			request.ExpiryDate = new(calendar.GetDate(s.now, s.organization.Location).AddDate(0, 0, dayCount))
		}
		if _, err := s.app.Cards.Issue(ctx, s.admin, request); err != nil {
			return err
		}
	}
	return nil
}

// scanCards fills two cards' histories. The last scan repeats a code, so it is denied.
func (s *seeder) scanCards(ctx context.Context) error {
	for _, scan := range []struct {
		holderName string
		ageMinutes int
	}{{"Daniel Kim", 4390}, {"Asha Rao", 2935}, {"Daniel Kim", 1512}, {"Daniel Kim", 205}, {"Daniel Kim", 205}} {
		s.setTime(s.now.Add(-time.Duration(scan.ageMinutes) * time.Minute))
		ownCard, err := s.app.Cards.GetOwn(ctx, s.usersByName[scan.holderName])
		if err != nil {
			return err
		}
		if err := s.verifyCard(ctx, ownCard); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) scanRevokedCard(ctx context.Context) error {
	s.setTime(s.now.Add(-150 * time.Minute))
	ownCard, err := s.app.Cards.GetOwn(ctx, s.usersByName["Leo Santos"])
	if err != nil {
		return err
	}
	if err := s.app.Users.RevokeCard(ctx, s.admin, ownCard.ID, card.ReasonOther); err != nil {
		return err
	}
	s.setTime(s.now.Add(-40 * time.Minute))
	return s.verifyCard(ctx, ownCard)
}

// verifyCard scans without a punch, which leaves the seeded attendance as it is.
func (s *seeder) verifyCard(ctx context.Context, ownCard card.OwnCard) error {
	totpCode, err := card.GenerateCode(*ownCard.TOTPSecret, s.app.DB.Now())
	if err != nil {
		return err
	}
	_, err = s.app.Cards.Scan(ctx, s.usersByName["Omar Haddad"], card.ScanRequest{
		ID: uuid.New(), CardNumber: ownCard.CardNumber, TOTPCode: totpCode,
		GateID: s.gatesByName["Main gate"].ID, Method: "qr", VerifyOnly: true,
	})
	return err
}
