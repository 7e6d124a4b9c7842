package approval

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/internal/postgres"
	"lintel/internal/problem"
)

const (
	escalationDelay       = 3 * 24 * time.Hour
	urgentEscalationDelay = 5 * time.Minute
)

// Request describes a new request.
type Request struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	Kind           Kind
	// RequesterID is told the outcome, and is never an approver.
	RequesterID uuid.UUID
	// RoutingUserID is the user whose reporting line the request follows. For a visit it is the host.
	RoutingUserID uuid.UUID
	// Summary names the request in notifications and the audit log, such as "Annual leave, 8 – 9
	// Mar". It is timetext markup and stored unencrypted, so it must not quote the reason.
	Summary string
	// IsUrgent marks someone waiting at a gate. The request then escalates after 5 minutes, and an
	// unread notification is also emailed.
	IsUrgent bool
}

// Open records a pending request and notifies its approvers, and the host of a visit.
func (s *Service) Open(ctx context.Context, tx *postgres.Tx, request Request) error {
	delay := escalationDelay
	if request.IsUrgent {
		delay = urgentEscalationDelay
	}
	rowCount, err := tx.InsertApproval(ctx, postgres.InsertApprovalParams{
		ID:             request.ID,
		OrganizationID: request.OrganizationID,
		Kind:           string(request.Kind),
		RequesterID:    request.RequesterID,
		RoutingUserID:  request.RoutingUserID,
		Summary:        request.Summary,
		IsUrgent:       request.IsUrgent,
		CreatedAt:      tx.Now,
		EscalatesAt:    tx.Now.Add(delay),
	})
	if err != nil {
		return fmt.Errorf("insert approval id=%s: %w", request.ID, err)
	}
	if rowCount == 0 {
		return problem.NewIDConflict(request.ID)
	}
	return s.notifyApprovers(ctx, tx, request.OrganizationID, request.ID)
}

// NotifyNewApprovers is the job that notifies each user whom a pending request has reached since it
// was opened, by escalation or by a change of reporting line.
func (s *Service) NotifyNewApprovers(ctx context.Context) error {
	requests, err := s.db.ListApprovalsToNotify(ctx, s.db.Now())
	if err != nil {
		return fmt.Errorf("list approvals with new approvers: %w", err)
	}
	var failures []error
	for _, request := range requests {
		failures = append(failures, s.db.InTransaction(ctx, func(tx *postgres.Tx) error {
			return s.notifyApprovers(ctx, tx, request.OrganizationID, request.ApprovalID)
		}))
	}
	return errors.Join(failures...)
}

// notifyApprovers notifies each user at most once per request.
func (s *Service) notifyApprovers(ctx context.Context, tx *postgres.Tx, organizationID, id uuid.UUID) error {
	row, err := tx.LockApproval(ctx, postgres.LockApprovalParams{OrganizationID: organizationID, ID: id})
	if err != nil {
		return fmt.Errorf("lock approval id=%s: %w", id, err)
	}
	request := row.Approval
	if Status(request.Status) != StatusPending {
		return nil
	}

	notifiedIDs := request.NotifiedUserIds
	if Kind(request.Kind) == KindVisitor && request.RoutingUserID != request.RequesterID &&
		!slices.Contains(notifiedIDs, request.RoutingUserID) {
		notifiedIDs = append(notifiedIDs, request.RoutingUserID)
		if err := s.notifications.Send(ctx, tx, buildHostMessage(request)); err != nil {
			return err
		}
	}

	approverIDs, err := listApproverIDs(ctx, tx, organizationID, id)
	if err != nil {
		return err
	}
	s.publishQueueChange(tx, organizationID, approverIDs)
	s.publishRouteChange(tx, request)
	recipientIDs := slices.DeleteFunc(slices.Clone(approverIDs), func(userID uuid.UUID) bool {
		return slices.Contains(notifiedIDs, userID)
	})
	if err := s.notifications.Send(ctx, tx, buildRequestMessage(request, row.RoutingUserName, recipientIDs)); err != nil {
		return err
	}
	return tx.SetNotifiedApprovers(ctx, postgres.SetNotifiedApproversParams{
		OrganizationID: organizationID, ID: id, UserIDs: append(notifiedIDs, recipientIDs...),
	})
}

// Cancel cancels those of the requests that are still pending, and ignores the other IDs.
func (s *Service) Cancel(ctx context.Context, tx *postgres.Tx, organizationID uuid.UUID, ids ...uuid.UUID) error {
	cancelledIDs, err := tx.CancelApprovals(ctx, postgres.CancelApprovalsParams{OrganizationID: organizationID, IDs: ids})
	if err != nil {
		return fmt.Errorf("cancel %d approvals: %w", len(ids), err)
	}
	if len(cancelledIDs) == 0 {
		return nil
	}
	return s.removeFromQueues(ctx, tx, organizationID, cancelledIDs...)
}
