package leave

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/identity"
	"lintel/internal/notification"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// Cancel returns a request's days to the balance. Its author may cancel it while it is pending, and
// an admin also once it is approved. Repeating it changes nothing.
func (s *Service) Cancel(ctx context.Context, caller identity.Caller, id uuid.UUID, reason string) (Request, error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (Request, error) {
		request, err := s.loadRequest(ctx, tx, caller, id)
		if err != nil {
			return Request{}, err
		}
		if request.UserID != caller.UserID && !caller.IsAdmin() {
			return Request{}, problem.NewForbidden("leave request id=%s does not belong to userId=%s", id, caller.UserID)
		}
		if err := s.cancelRequest(ctx, tx, caller, request, strings.TrimSpace(reason)); err != nil {
			return Request{}, err
		}
		return s.loadRequest(ctx, tx, caller, id)
	})
}

func (s *Service) cancelRequest(ctx context.Context, tx *postgres.Tx, caller identity.Caller, request Request, reason string) error {
	// A decision locks the approval and then the request. The same order here avoids a deadlock,
	// and the status read afterwards reflects a decision that was in progress.
	if err := s.approvals.Cancel(ctx, tx, caller.Organization.ID, request.ID); err != nil {
		return err
	}
	locked, err := lockRequest(ctx, tx, caller, request.ID)
	if err != nil {
		return err
	}
	status := approval.Status(locked.Status)
	switch {
	case status == approval.StatusCancelled:
		return nil
	case status == approval.StatusRejected:
		return problem.New(problem.Conflict, "leaveRejected", "This request was already rejected.",
			"leave request id=%s has status=rejected", request.ID)
	case status == approval.StatusApproved && !caller.IsAdmin():
		return problem.New(problem.Conflict, "leaveApproved", "This leave is already approved. Ask an admin to cancel it.",
			"leave request id=%s has status=approved, and userId=%s is not an admin", request.ID, caller.UserID)
	}

	if err := s.storeCancellation(ctx, tx, caller, request.UserID, reason, request.ID); err != nil {
		return err
	}
	if status == approval.StatusApproved {
		if err := s.attendance.RecomputeDays(ctx, tx, caller.Organization.ID, request.UserID, request.StartDate); err != nil {
			return err
		}
	}
	return s.reportCancellation(ctx, tx, caller, request, status)
}

func (s *Service) reportCancellation(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, request Request, previousStatus approval.Status,
) error {
	summary := formatSummary(request.TypeName, request.Days, request.StartDate, request.EndDate)
	err := s.notifyUser(ctx, tx, caller, request.UserID, notification.Message{
		Kind:    notification.KindAlert,
		Title:   "Leave cancelled by " + caller.FullName,
		Body:    summary,
		Subject: notification.Subject{Type: notification.SubjectLeave, ID: request.ID},
	})
	if err != nil {
		return err
	}
	return recordAudit(ctx, tx, caller, request.ID, "leaveCancelled",
		fmt.Sprintf("Cancelled %s's %s leave: %s", request.UserName, previousStatus, summary))
}

// CancelUserRequests cancels the pending requests of a user who is being deactivated.
func (s *Service) CancelUserRequests(ctx context.Context, tx *postgres.Tx, caller identity.Caller, userID uuid.UUID) error {
	ids, err := tx.ListPendingLeaveRequestIDs(ctx, postgres.ListPendingLeaveRequestIDsParams{
		OrganizationID: caller.Organization.ID, UserID: userID,
	})
	if err != nil {
		return fmt.Errorf("list pending leave requests of userId=%s: %w", userID, err)
	}
	if err := s.approvals.Cancel(ctx, tx, caller.Organization.ID, ids...); err != nil {
		return err
	}
	return s.storeCancellation(ctx, tx, caller, userID, "The account was deactivated.", ids...)
}

func (s *Service) storeCancellation(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, userID uuid.UUID, reason string, ids ...uuid.UUID,
) error {
	err := tx.CancelLeaveRequests(ctx, postgres.CancelLeaveRequestsParams{
		OrganizationID: caller.Organization.ID, IDs: ids,
		CancelledBy: &caller.UserID, ReasonEncrypted: s.keyring.EncryptString(reason),
	})
	if err != nil {
		return fmt.Errorf("cancel %d leave requests of userId=%s: %w", len(ids), userID, err)
	}
	s.publishUserChange(tx, caller, userID)
	return nil
}
