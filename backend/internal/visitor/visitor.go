// Package visitor registers and approves visits, issues their passes, and checks visitors in and out.
package visitor

import (
	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/encryption"
	"lintel/internal/notification"
	"lintel/internal/photo"
	"lintel/internal/postgres"
	"lintel/internal/realtime"
)

// The statuses of a visit.
const (
	StatusPending    = "pending"
	StatusApproved   = "approved"
	StatusRejected   = "rejected"
	StatusCancelled  = "cancelled"
	StatusCheckedIn  = "checkedIn"
	StatusCheckedOut = "checkedOut"
	StatusExpired    = "expired"
)

// Service holds the use cases of visits.
type Service struct {
	db            *postgres.DB
	keyring       *encryption.Keyring
	hub           *realtime.Hub
	approvals     *approval.Service
	notifications *notification.Service
	photos        *photo.Store
	publicURL     string
}

// NewService returns a Service whose pass and photo URLs start with publicURL.
func NewService(
	db *postgres.DB, keyring *encryption.Keyring, hub *realtime.Hub, approvals *approval.Service,
	notifications *notification.Service, photos *photo.Store, publicURL string,
) *Service {
	return &Service{
		db: db, keyring: keyring, hub: hub, approvals: approvals,
		notifications: notifications, photos: photos, publicURL: publicURL,
	}
}

// publishChange reaches everyone who may read the visit.
func (s *Service) publishChange(tx *postgres.Tx, visit postgres.Visitor) {
	s.hub.Publish(tx, realtime.Audience{
		OrganizationID:   visit.OrganizationID,
		UserIDs:          []uuid.UUID{visit.HostID, visit.CreatedBy},
		ReportingHeadsOf: []uuid.UUID{visit.HostID},
		GuardsOfSites:    []uuid.UUID{visit.SiteID},
		Admins:           true,
	}, realtime.TopicVisitors, realtime.TopicDashboard, realtime.TopicActivity)
}
