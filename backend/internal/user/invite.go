package user

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/mail"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// CreateInput describes a new user.
type CreateInput struct {
	ID              uuid.UUID
	FullName        string
	Email           string
	Roles           []identity.Role
	ReportingHeadID *uuid.UUID
	SiteIDs         []uuid.UUID
	// WorkWeek is nil for the organization's work week.
	WorkWeek []int16
}

// Create adds a user and emails their invite. Its creator's retry returns the stored user.
func (s *Service) Create(ctx context.Context, caller identity.Caller, input CreateInput) (Profile, error) {
	return withAdminLock(ctx, s.db, caller, func(tx *postgres.Tx) (Profile, error) {
		stored, err := loadProfile(ctx, tx.Queries, caller, input.ID)
		if problem.HasKind(err, problem.NotFound) {
			return s.inviteUser(ctx, tx, caller, input)
		}
		if err == nil && !caller.IsUser(stored.CreatedBy) {
			return Profile{}, problem.NewIDConflict(input.ID)
		}
		return stored, err
	})
}

// ResendInvite emails an active user's invite again.
func (s *Service) ResendInvite(ctx context.Context, caller identity.Caller, id uuid.UUID) (Profile, error) {
	return withAdminLock(ctx, s.db, caller, func(tx *postgres.Tx) (Profile, error) {
		profile, err := loadProfile(ctx, tx.Queries, caller, id)
		if err != nil {
			return Profile{}, err
		}
		if !profile.Active {
			return Profile{}, problem.New(problem.Conflict, "userDeactivated", "Reactivate this person before you invite them.",
				"user with id=%s is deactivated", id)
		}
		if err := s.recordChange(ctx, tx, caller, id, "inviteResent", "Resent the invite to "+profile.FullName); err != nil {
			return Profile{}, err
		}
		return s.sendInvite(ctx, tx, caller, id)
	})
}

func (s *Service) inviteUser(ctx context.Context, tx *postgres.Tx, caller identity.Caller, input CreateInput) (Profile, error) {
	user := postgres.User{
		ID:              input.ID,
		OrganizationID:  caller.Organization.ID,
		FullName:        input.FullName,
		Email:           input.Email,
		Roles:           input.Roles,
		ReportingHeadID: input.ReportingHeadID,
		WorkWeek:        input.WorkWeek,
		CreatedBy:       &caller.UserID,
	}
	if err := normalizeUser(&user); err != nil {
		return Profile{}, err
	}
	if err := checkReportingHead(ctx, tx, user); err != nil {
		return Profile{}, err
	}
	if err := insertUser(ctx, tx, user, input.SiteIDs); err != nil {
		return Profile{}, err
	}
	summary := fmt.Sprintf("Invited %s as %s", user.FullName, describeRoles(user.Roles))
	if err := s.recordChange(ctx, tx, caller, user.ID, "userInvited", summary); err != nil {
		return Profile{}, err
	}
	return s.sendInvite(ctx, tx, caller, user.ID)
}

func insertUser(ctx context.Context, tx *postgres.Tx, user postgres.User, siteIDs []uuid.UUID) error {
	err := tx.InsertUser(ctx, postgres.InsertUserParams{
		ID:              user.ID,
		OrganizationID:  user.OrganizationID,
		FullName:        user.FullName,
		Email:           user.Email,
		Roles:           user.Roles,
		ReportingHeadID: user.ReportingHeadID,
		WorkWeek:        user.WorkWeek,
		CreatedBy:       user.CreatedBy,
		CreatedAt:       tx.Now,
	})
	if err != nil {
		return translateWriteError(err, user)
	}
	return replaceGuardSites(ctx, tx, user, siteIDs)
}

// sendInvite queues the invite and returns the profile with its new invitedAt.
func (s *Service) sendInvite(ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID) (Profile, error) {
	err := tx.MarkUserInvited(ctx, postgres.MarkUserInvitedParams{OrganizationID: caller.Organization.ID, ID: id, Now: tx.Now})
	if err != nil {
		return Profile{}, fmt.Errorf("mark user invited: %w", err)
	}
	profile, err := loadProfile(ctx, tx.Queries, caller, id)
	if err != nil {
		return Profile{}, err
	}
	return profile, s.outbox.Enqueue(ctx, tx, s.buildInviteMessage(caller, profile.FullName, profile.Email))
}

func (s *Service) buildInviteMessage(caller identity.Caller, fullName, email string) mail.Message {
	installStep := fmt.Sprintf("Install the Lintel app. %s can tell you where to get it.", caller.FullName)
	if s.installURL != "" {
		installStep = "Install the Lintel app: " + s.installURL
	}
	return mail.Message{
		To:      email,
		Subject: fmt.Sprintf("You're invited to %s on Lintel", caller.Organization.Name),
		Text: fmt.Sprintf(`Hi %s,

%s has invited you to %s on Lintel, where you punch in and out, apply for leave and book visitors.

1. %s
2. Sign in with %s. We'll email you a code, so you need no password.
`, fullName, caller.FullName, caller.Organization.Name, installStep, email),
	}
}
