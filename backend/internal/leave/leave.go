// Package leave manages leave requests, balances, leave types and holidays.
//
// A balance is never stored. It is computed from the type's allowance, the adjustments and the
// requests, and is checked while the person's users row is locked.
package leave

import (
	"context"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/attendance"
	"lintel/internal/audit"
	"lintel/internal/encryption"
	"lintel/internal/identity"
	"lintel/internal/notification"
	"lintel/internal/postgres"
	"lintel/internal/realtime"
)

// Service manages leave.
type Service struct {
	db            *postgres.DB
	keyring       *encryption.Keyring
	hub           *realtime.Hub
	approvals     *approval.Service
	notifications *notification.Service
	attendance    *attendance.Service
}

// NewService returns a Service.
func NewService(
	db *postgres.DB, keyring *encryption.Keyring, hub *realtime.Hub,
	approvals *approval.Service, notifications *notification.Service, attendanceService *attendance.Service,
) *Service {
	return &Service{
		db: db, keyring: keyring, hub: hub, approvals: approvals, notifications: notifications, attendance: attendanceService,
	}
}

// resolveYear returns year, or the organization's current year when it is nil.
func (s *Service) resolveYear(caller identity.Caller, year *int) int {
	if year != nil {
		return *year
	}
	return s.getCurrentYear(caller)
}

func (s *Service) getCurrentYear(caller identity.Caller) int {
	return s.db.Now().In(caller.Organization.Location).Year()
}

func (s *Service) publishUserChange(tx *postgres.Tx, caller identity.Caller, userID uuid.UUID) {
	audience := realtime.NewUserAudience(caller.Organization.ID, userID)
	s.hub.Publish(tx, audience, realtime.TopicLeave, realtime.TopicActivity, realtime.TopicApprovals)
}

func (s *Service) publishToEveryone(tx *postgres.Tx, caller identity.Caller, topics ...realtime.Topic) {
	s.hub.Publish(tx, realtime.Audience{OrganizationID: caller.Organization.ID, Everyone: true}, topics...)
}

// notifyUser tells a user about a change to their leave, unless they made it themselves.
func (s *Service) notifyUser(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, userID uuid.UUID, message notification.Message,
) error {
	if userID == caller.UserID {
		return nil
	}
	message.OrganizationID = caller.Organization.ID
	message.RecipientIDs = []uuid.UUID{userID}
	return s.notifications.Send(ctx, tx, message)
}

func recordAudit(ctx context.Context, tx *postgres.Tx, caller identity.Caller, subjectID uuid.UUID, action, summary string) error {
	return audit.Record(ctx, tx, audit.Entry{
		OrganizationID: caller.Organization.ID, ActorID: caller.UserID,
		Category: audit.CategoryLeave, Action: action, SubjectID: subjectID, Summary: summary,
	})
}
