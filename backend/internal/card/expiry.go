package card

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/calendar"
	"lintel/internal/notification"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

const (
	defaultValidityYears = 1
	maxValidityYears     = 10
	// ExpiryWarningPeriod is how long before its expiry a card's holder is warned.
	ExpiryWarningPeriod = 14 * 24 * time.Hour
)

func (r IssueRequest) resolveExpiry(now time.Time, location *time.Location) (time.Time, error) {
	if r.ExpiresAt == nil {
		return computeExpiry(r.ExpiryDate, now, location)
	}
	if !r.ExpiresAt.After(now) || r.ExpiresAt.After(now.AddDate(maxValidityYears, 0, 0)) {
		return time.Time{}, problem.New(problem.Invalid, "invalidExpiresAt",
			fmt.Sprintf("Choose a time in the next %d years.", maxValidityYears),
			"expiresAt=%s is not within %d years from now=%s",
			r.ExpiresAt.Format(time.RFC3339), maxValidityYears, now.Format(time.RFC3339)).WithField("expiresAt")
	}
	return *r.ExpiresAt, nil
}

// computeExpiry returns the last second of expiryDate, which defaults to a year from today.
func computeExpiry(expiryDate *time.Time, now time.Time, location *time.Location) (time.Time, error) {
	today := calendar.GetDate(now, location)
	date := today.AddDate(defaultValidityYears, 0, 0)
	if expiryDate != nil {
		date = *expiryDate
	}
	if date.Before(today) || date.After(today.AddDate(maxValidityYears, 0, 0)) {
		return time.Time{}, problem.New(problem.Invalid, "invalidExpiryDate",
			fmt.Sprintf("Choose a date between today and %d years from now.", maxValidityYears),
			"expiryDate=%s is not within %d years from today=%s",
			date.Format(time.DateOnly), maxValidityYears, today.Format(time.DateOnly)).WithField("expiryDate")
	}
	return calendar.GetStartOfDay(date.AddDate(0, 0, 1), location).Add(-time.Second), nil
}

// ExpireCards is the job that stores the expiry of cards and tells their holders.
func (s *Service) ExpireCards(ctx context.Context) error {
	return s.db.InTransaction(ctx, func(tx *postgres.Tx) error {
		cards, err := tx.ExpireCards(ctx, tx.Now)
		if err != nil {
			return fmt.Errorf("expire cards: %w", err)
		}
		holderIDsByOrganization := map[uuid.UUID][]uuid.UUID{}
		for _, card := range cards {
			holderIDsByOrganization[card.OrganizationID] = append(holderIDsByOrganization[card.OrganizationID], card.UserID)
		}
		for organizationID, holderIDs := range holderIDsByOrganization {
			err := s.notifyHolders(ctx, tx, notification.Message{
				OrganizationID: organizationID,
				RecipientIDs:   holderIDs,
				Kind:           notification.KindAlert,
				Title:          "Your access card has expired",
				Body:           "Ask your admin for a new one.",
			})
			if err != nil {
				return err
			}
		}
		return nil
	})
}

// SendExpiryWarnings is the job that tells each holder, once, that their card expires in 14 days.
func (s *Service) SendExpiryWarnings(ctx context.Context) error {
	type warning struct {
		organizationID uuid.UUID
		expiryDate     string
	}
	return s.db.InTransaction(ctx, func(tx *postgres.Tx) error {
		cards, err := tx.MarkCardExpiryWarningsSent(ctx, tx.Now.Add(ExpiryWarningPeriod))
		if err != nil {
			return fmt.Errorf("mark card expiry warnings as sent: %w", err)
		}
		holderIDsByWarning := map[warning][]uuid.UUID{}
		for _, card := range cards {
			location, err := calendar.LoadLocation(card.Timezone)
			if err != nil {
				return err
			}
			key := warning{card.OrganizationID, formatExpiryDate(card.ExpiresAt, location)}
			holderIDsByWarning[key] = append(holderIDsByWarning[key], card.UserID)
		}
		for key, holderIDs := range holderIDsByWarning {
			err := s.notifyHolders(ctx, tx, notification.Message{
				OrganizationID: key.organizationID,
				RecipientIDs:   holderIDs,
				Kind:           notification.KindAlert,
				Title:          "Your access card expires soon",
				Body:           fmt.Sprintf("It works until %s. Ask your admin for a new one.", key.expiryDate),
			})
			if err != nil {
				return err
			}
		}
		return nil
	})
}
