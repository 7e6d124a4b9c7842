package attendance

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// ApplyDecision gives a pending request its decided status and updates the days.
func (s *Service) ApplyDecision(ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID, status approval.Status) error {
	request, err := tx.GetAttendanceRequest(ctx, postgres.GetAttendanceRequestParams{OrganizationID: caller.Organization.ID, ID: id})
	if err != nil {
		return fmt.Errorf("get attendance request id=%s: %w", id, err)
	}
	if err := lockUser(ctx, tx, request); err != nil {
		return err
	}
	if err := resolveRequest(ctx, tx, request.OrganizationID, id, status); err != nil {
		return err
	}
	w, err := lockWindow(ctx, tx, request.OrganizationID, request.UserID, request.Date)
	if err != nil {
		return err
	}
	if RequestKind(request.Kind) == KindPunchReview {
		w.applyReview(request.Date, status, tx.Now)
	}
	return s.saveWindow(ctx, tx, w)
}

// Withdraw cancels the caller's pending correction, or the mark or correction that a supervisor made
// for someone whom the caller oversees. Withdrawing twice changes nothing.
func (s *Service) Withdraw(ctx context.Context, caller identity.Caller, id uuid.UUID) (Request, error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (Request, error) {
		request, err := s.getRequest(ctx, tx, caller, id)
		switch {
		case err != nil:
			return Request{}, err
		case !request.isWithdrawableByCaller:
			return Request{}, problem.NewForbidden("userId=%s may not withdraw request id=%s", caller.UserID, id)
		case request.isBySupervisor():
			err = s.withdrawAppliedEdit(ctx, tx, caller, request.AttendanceRequest)
		default:
			err = s.cancelRequest(ctx, tx, request.OrganizationID, request.UserID, id)
		}
		if err != nil {
			return Request{}, err
		}

		request, err = s.getRequest(ctx, tx, caller, id)
		if err == nil && approval.Status(request.Status) != approval.StatusCancelled {
			err = problem.New(problem.Conflict, "alreadyDecided", fmt.Sprintf("This request was already %s.", request.Status),
				"request id=%s has status=%s", id, request.Status)
		}
		return request, err
	})
}

// CancelUserRequests cancels the pending requests of a user who is being deactivated.
func (s *Service) CancelUserRequests(ctx context.Context, tx *postgres.Tx, caller identity.Caller, userID uuid.UUID) error {
	organizationID := caller.Organization.ID
	requests, err := listPendingRequests(ctx, tx, organizationID, userID)
	if err != nil {
		return err
	}
	for _, request := range requests {
		if err := s.cancelRequest(ctx, tx, organizationID, userID, request.ID); err != nil {
			return err
		}
	}
	return nil
}

func listPendingRequests(
	ctx context.Context, tx *postgres.Tx, organizationID, userID uuid.UUID,
) ([]postgres.ListPendingAttendanceRequestsRow, error) {
	requests, err := tx.ListPendingAttendanceRequests(ctx, postgres.ListPendingAttendanceRequestsParams{
		OrganizationID: organizationID, UserID: userID,
	})
	if err != nil {
		return nil, fmt.Errorf("list pending requests of userId=%s: %w", userID, err)
	}
	return requests, nil
}

// cancelRequest leaves a request that is no longer pending as it is.
func (s *Service) cancelRequest(ctx context.Context, tx *postgres.Tx, organizationID, userID, id uuid.UUID) error {
	if err := s.approvals.Cancel(ctx, tx, organizationID, id); err != nil {
		return err
	}
	s.publishChange(tx, organizationID, userID)
	return resolveRequest(ctx, tx, organizationID, id, approval.StatusCancelled)
}

func (s *Service) withdrawAppliedEdit(ctx context.Context, tx *postgres.Tx, caller identity.Caller, request postgres.AttendanceRequest) error {
	if err := lockUser(ctx, tx, request); err != nil {
		return err
	}
	rowCount, err := tx.WithdrawAttendanceEdit(ctx, postgres.WithdrawAttendanceEditParams{OrganizationID: request.OrganizationID, ID: request.ID})
	if err != nil {
		return fmt.Errorf("withdraw attendance request id=%s: %w", request.ID, err)
	}
	if rowCount == 0 {
		return nil
	}
	if err := s.RecomputeDays(ctx, tx, request.OrganizationID, request.UserID, request.Date); err != nil {
		return err
	}
	return s.announceEdit(ctx, tx, caller, request.ID, withdrawalWordings[RequestKind(request.Kind)])
}

// lockUser locks the user of request. A punch locks the user before the request row, so any other
// transaction that needs both takes them in that order.
func lockUser(ctx context.Context, tx *postgres.Tx, request postgres.AttendanceRequest) error {
	err := tx.LockAttendanceUser(ctx, postgres.LockAttendanceUserParams{OrganizationID: request.OrganizationID, ID: request.UserID})
	if err != nil {
		return fmt.Errorf("lock user id=%s: %w", request.UserID, err)
	}
	return nil
}

func resolveRequest(ctx context.Context, tx *postgres.Tx, organizationID, id uuid.UUID, status approval.Status) error {
	err := tx.ResolveAttendanceRequest(ctx, postgres.ResolveAttendanceRequestParams{OrganizationID: organizationID, ID: id, Status: string(status)})
	if err != nil {
		return fmt.Errorf("set status=%s on attendance request id=%s: %w", status, id, err)
	}
	return nil
}
