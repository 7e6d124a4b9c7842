// Package notification keeps each user's inbox, and announces a new entry by push, live event and,
// when it stays unread, email.
package notification

import (
	"github.com/google/uuid"

	"lintel/internal/encryption"
	"lintel/internal/mail"
	"lintel/internal/postgres"
	"lintel/internal/push"
	"lintel/internal/realtime"
)

// Kind selects how the app presents a notification.
type Kind string

// The kinds of notification.
const (
	KindApprovalRequested Kind = "approvalRequested"
	KindRequestApproved   Kind = "requestApproved"
	KindRequestRejected   Kind = "requestRejected"
	// KindAlert needs the recipient's attention, such as an automatic punch-out or an overstay.
	KindAlert Kind = "alert"
	// KindInfo needs no action, such as an issued card.
	KindInfo Kind = "info"
)

// SubjectType selects the screen that a notification opens.
type SubjectType string

// The subject types, with the fields of Subject that each one uses.
const (
	SubjectApproval          SubjectType = "approval"          // ID, ApprovalKind
	SubjectAttendanceDay     SubjectType = "attendanceDay"     // Date
	SubjectAttendanceRequest SubjectType = "attendanceRequest" // ID
	SubjectCorrection        SubjectType = "correction"        // Date, InTime
	SubjectCard              SubjectType = "card"              // none
	SubjectLeave             SubjectType = "leave"             // ID
	SubjectVisitor           SubjectType = "visitor"           // ID
	SubjectVehicle           SubjectType = "vehicle"           // ID
)

// Subject is what a notification is about. Its JSON is the API's NotificationSubject.
type Subject struct {
	Type         SubjectType `json:"type"`
	ID           uuid.UUID   `json:"id,omitzero"`
	ApprovalKind string      `json:"approvalKind,omitempty"`
	// Date is YYYY-MM-DD and InTime is HH:MM, both in the organization's time zone.
	Date   string `json:"date,omitempty"`
	InTime string `json:"inTime,omitempty"`
}

// Service writes and reads notifications and push tokens.
type Service struct {
	db         *postgres.DB
	keyring    *encryption.Keyring
	hub        *realtime.Hub
	pushSender push.Sender
	outbox     *mail.Outbox
}

// NewService returns a Service.
func NewService(db *postgres.DB, keyring *encryption.Keyring, hub *realtime.Hub, pushSender push.Sender, outbox *mail.Outbox) *Service {
	return &Service{db: db, keyring: keyring, hub: hub, pushSender: pushSender, outbox: outbox}
}

func (s *Service) publishInboxChange(tx *postgres.Tx, organizationID uuid.UUID, userIDs ...uuid.UUID) {
	s.hub.Publish(tx, realtime.Audience{OrganizationID: organizationID, UserIDs: userIDs}, realtime.TopicNotifications)
}
