// Package auth signs users in with emailed codes, and issues and verifies session and link tokens.
package auth

import (
	"context"
	"fmt"

	"lintel/internal/encryption"
	"lintel/internal/mail"
	"lintel/internal/postgres"
	"lintel/internal/realtime"
)

// Settings configures a Service.
type Settings struct {
	// PublicURL is the base of signed links, without a trailing slash.
	PublicURL  string
	BcryptCost int
}

// Service authenticates callers.
type Service struct {
	db        *postgres.DB
	hub       *realtime.Hub
	sender    mail.Sender
	hasher    *codeHasher
	tokens    tokenSigner
	sessions  *sessionLoader
	publicURL string
}

// NewService returns a Service that emails codes through sender.
func NewService(
	db *postgres.DB, keyring *encryption.Keyring, hub *realtime.Hub, sender mail.Sender, settings Settings,
) *Service {
	return &Service{
		db:        db,
		hub:       hub,
		sender:    sender,
		hasher:    newCodeHasher(settings.BcryptCost),
		tokens:    tokenSigner{key: keyring.TokenKey, clock: db.Now},
		sessions:  &sessionLoader{db: db},
		publicURL: settings.PublicURL,
	}
}

// DeleteExpired is the job that removes expired sessions, and codes that no rate limit counts.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.db.Now()
	if err := s.db.DeleteExpiredSessions(ctx, now); err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	if err := s.db.DeleteSignInCodesBefore(ctx, now.Add(-longestRateLimitWindow)); err != nil {
		return fmt.Errorf("delete old sign-in codes: %w", err)
	}
	return nil
}
