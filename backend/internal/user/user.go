// Package user manages an organization's people: invites, roles, reporting lines and deactivation.
package user

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/audit"
	"lintel/internal/card"
	"lintel/internal/encryption"
	"lintel/internal/identity"
	"lintel/internal/mail"
	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/realtime"
)

// Profile is a user with their status, reporting head's name and guard sites.
type Profile = postgres.UserProfile

// DeactivationHook withdraws what one feature holds for a user. It runs in the deactivating
// transaction, with the user's row locked.
type DeactivationHook func(ctx context.Context, tx *postgres.Tx, caller identity.Caller, userID uuid.UUID) error

// Service manages users.
type Service struct {
	db                *postgres.DB
	keyring           *encryption.Keyring
	hub               *realtime.Hub
	outbox            *mail.Outbox
	cards             *card.Service
	installURL        string
	deactivationHooks []DeactivationHook
}

// NewService returns a Service whose invites link to installURL, unless that is empty.
func NewService(
	db *postgres.DB, keyring *encryption.Keyring, hub *realtime.Hub, outbox *mail.Outbox, cards *card.Service,
	installURL string, deactivationHooks []DeactivationHook,
) *Service {
	return &Service{
		db: db, keyring: keyring, hub: hub, outbox: outbox, cards: cards,
		installURL: installURL, deactivationHooks: deactivationHooks,
	}
}

func loadProfile(ctx context.Context, queries *postgres.Queries, caller identity.Caller, id uuid.UUID) (Profile, error) {
	profile, err := queries.GetUserProfile(ctx, postgres.GetUserProfileParams{OrganizationID: caller.Organization.ID, ID: id})
	if postgres.IsNoRows(err) {
		return Profile{}, problem.NewNotFound("user", id)
	}
	if err != nil {
		return Profile{}, fmt.Errorf("get user profile: %w", err)
	}
	return profile, nil
}

func (s *Service) recordChange(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, userID uuid.UUID, action, summary string,
) error {
	s.publishTeamChange(tx, realtime.NewUserAudience(caller.Organization.ID, userID))
	return audit.Record(ctx, tx, audit.Entry{
		OrganizationID: caller.Organization.ID,
		ActorID:        caller.UserID,
		Category:       audit.CategoryPeople,
		Action:         action,
		SubjectID:      userID,
		Summary:        summary,
	})
}

func (s *Service) publishTeamChange(tx *postgres.Tx, audience realtime.Audience) {
	s.hub.Publish(tx, audience, realtime.TopicMe, realtime.TopicUsers, realtime.TopicOrganization,
		realtime.TopicDashboard, realtime.TopicAttendance, realtime.TopicApprovals, realtime.TopicCards)
}
