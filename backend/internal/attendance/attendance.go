// Package attendance records punches, corrections and marks, and keeps the stored days equal to
// what package workday derives from them.
//
// Every change follows the same steps: lockWindow locks the user and reads their recent records,
// the change is applied, and saveWindow writes the rows that differ.
package attendance

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/encryption"
	"lintel/internal/identity"
	"lintel/internal/notification"
	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/realtime"
)

// Service implements the attendance operations.
type Service struct {
	db            *postgres.DB
	keyring       *encryption.Keyring
	hub           *realtime.Hub
	approvals     *approval.Service
	notifications *notification.Service
}

// NewService returns a Service.
func NewService(
	db *postgres.DB, keyring *encryption.Keyring, hub *realtime.Hub,
	approvals *approval.Service, notifications *notification.Service,
) *Service {
	return &Service{db: db, keyring: keyring, hub: hub, approvals: approvals, notifications: notifications}
}

// GetReadableUser returns the user with userID, or the caller when userID is nil, provided that the
// caller may read their attendance and leave.
func GetReadableUser(
	ctx context.Context, queries *postgres.Queries, caller identity.Caller, userID *uuid.UUID,
) (postgres.User, error) {
	if userID == nil {
		userID = &caller.UserID
	}
	user, err := queries.GetUser(ctx, postgres.GetUserParams{OrganizationID: caller.Organization.ID, ID: *userID})
	if postgres.IsNoRows(err) {
		return postgres.User{}, problem.NewNotFound("user", *userID)
	}
	if err != nil {
		return postgres.User{}, fmt.Errorf("get user id=%s: %w", *userID, err)
	}
	if user.ID != caller.UserID && !caller.CanSupervise(user.ReportingHeadID) {
		return postgres.User{}, problem.NewForbidden("userId=%s is not a direct report of userId=%s", user.ID, caller.UserID)
	}
	return user, nil
}
