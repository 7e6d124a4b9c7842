// Package approval routes requests of every kind to their approvers and records the decision.
//
// Routing is the database view approval_routes, so lists, counts, notifications and permission
// checks all follow the current reporting line. A feature keeps its request in its own table,
// under the same ID. To avoid a deadlock with a concurrent decision, it calls Decide or Cancel
// before it locks or updates that request.
package approval

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/encryption"
	"lintel/internal/notification"
	"lintel/internal/postgres"
	"lintel/internal/realtime"
)

// Kind names the feature that a request belongs to.
type Kind string

// The kinds of request.
const (
	KindAttendance Kind = "attendance"
	KindLeave      Kind = "leave"
	KindVisitor    Kind = "visitor"
	KindVehicle    Kind = "vehicle"
)

var topicsByKind = map[Kind]realtime.Topic{
	KindAttendance: realtime.TopicAttendance,
	KindLeave:      realtime.TopicLeave,
	KindVisitor:    realtime.TopicVisitors,
	KindVehicle:    realtime.TopicVehicles,
}

// Status is the state of a request. Only a pending request changes.
type Status string

// The statuses of a request.
const (
	StatusPending   Status = "pending"
	StatusApproved  Status = "approved"
	StatusRejected  Status = "rejected"
	StatusCancelled Status = "cancelled"
)

// Service opens, decides, cancels and lists requests.
type Service struct {
	db            *postgres.DB
	keyring       *encryption.Keyring
	hub           *realtime.Hub
	notifications *notification.Service
}

// NewService returns a Service.
func NewService(
	db *postgres.DB, keyring *encryption.Keyring, hub *realtime.Hub, notifications *notification.Service,
) *Service {
	return &Service{db: db, keyring: keyring, hub: hub, notifications: notifications}
}

// isVisitHost reports whether userID hosts the visit. A host decides it outside Approvals.
func isVisitHost(request postgres.Approval, userID uuid.UUID) bool {
	return Kind(request.Kind) == KindVisitor && request.RoutingUserID == userID
}

func listApproverIDs(ctx context.Context, tx *postgres.Tx, organizationID uuid.UUID, ids ...uuid.UUID) ([]uuid.UUID, error) {
	approvers, err := tx.ListApprovers(ctx, postgres.ListApproversParams{OrganizationID: organizationID, IDs: ids, Now: tx.Now})
	if err != nil {
		return nil, fmt.Errorf("list approvers: %w", err)
	}
	approverIDs := make([]uuid.UUID, len(approvers))
	for index, approver := range approvers {
		approverIDs[index] = approver.UserID
	}
	return approverIDs, nil
}

func (s *Service) publishQueueChange(tx *postgres.Tx, organizationID uuid.UUID, approverIDs []uuid.UUID) {
	audience := realtime.Audience{OrganizationID: organizationID, UserIDs: approverIDs}
	s.hub.Publish(tx, audience, realtime.TopicApprovals, realtime.TopicDashboard)
}

// publishRouteChange refreshes the WaitingOn of request, which its feature's operations return.
func (s *Service) publishRouteChange(tx *postgres.Tx, request postgres.Approval) {
	audience := realtime.NewUserAudience(request.OrganizationID, request.RoutingUserID)
	audience.UserIDs = []uuid.UUID{request.RoutingUserID, request.RequesterID}
	s.hub.Publish(tx, audience, topicsByKind[Kind(request.Kind)])
}

// removeFromQueues announces that the requests are no longer pending.
func (s *Service) removeFromQueues(ctx context.Context, tx *postgres.Tx, organizationID uuid.UUID, ids ...uuid.UUID) error {
	approverIDs, err := listApproverIDs(ctx, tx, organizationID, ids...)
	if err != nil {
		return err
	}
	s.publishQueueChange(tx, organizationID, approverIDs)
	return s.notifications.MarkRequestsRead(ctx, tx, organizationID, ids)
}
