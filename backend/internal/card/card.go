// Package card issues, revokes and expires access cards, and verifies them at a gate.
//
// Issuing, revoking and scanning lock the holder's row first, as a punch does.
package card

import (
	"time"

	"lintel/internal/attendance"
	"lintel/internal/encryption"
	"lintel/internal/notification"
	"lintel/internal/postgres"
	"lintel/internal/realtime"
)

// The statuses of a card.
const (
	StatusActive  = "active"
	StatusRevoked = "revoked"
	StatusExpired = "expired"
)

// Service manages cards and their scans.
type Service struct {
	db            *postgres.DB
	keyring       *encryption.Keyring
	hub           *realtime.Hub
	notifications *notification.Service
	attendance    *attendance.Service
}

// NewService returns a Service.
func NewService(
	db *postgres.DB, keyring *encryption.Keyring, hub *realtime.Hub,
	notifications *notification.Service, attendanceService *attendance.Service,
) *Service {
	return &Service{db: db, keyring: keyring, hub: hub, notifications: notifications, attendance: attendanceService}
}

// getCurrentStatus accounts for an expiry that the job has not stored yet.
func getCurrentStatus(storedStatus string, expiresAt, now time.Time) string {
	if storedStatus == StatusActive && now.After(expiresAt) {
		return StatusExpired
	}
	return storedStatus
}
