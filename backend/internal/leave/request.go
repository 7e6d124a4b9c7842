package leave

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/attendance"
	"lintel/internal/identity"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// Request is a leave request with its decrypted texts and the names that screens show.
type Request struct {
	postgres.LeaveRequest
	UserName           string
	TypeName           string
	Reason             string
	CancelledByName    *string
	CancellationReason string
	Approval           approval.Progress
}

// Get returns a request of the caller or of someone whom they supervise.
func (s *Service) Get(ctx context.Context, caller identity.Caller, id uuid.UUID) (Request, error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (Request, error) {
		request, err := s.loadRequest(ctx, tx, caller, id)
		if err != nil {
			return Request{}, err
		}
		if _, err := attendance.GetReadableUser(ctx, tx.Queries, caller, &request.UserID); err != nil {
			return Request{}, err
		}
		return request, nil
	})
}

// List returns a page of the requests of userID, or of the caller, latest start date first.
func (s *Service) List(
	ctx context.Context, caller identity.Caller, userID *uuid.UUID, page pagination.Request,
) (pagination.Page[Request], error) {
	cursor, err := pagination.DecodeCursor(page, pagination.MaxTimeKey)
	if err != nil {
		return pagination.Page[Request]{}, err
	}
	requests, err := postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) ([]Request, error) {
		user, err := attendance.GetReadableUser(ctx, tx.Queries, caller, userID)
		if err != nil {
			return nil, err
		}
		ids, err := tx.ListLeaveRequestIDs(ctx, postgres.ListLeaveRequestIDsParams{
			OrganizationID: caller.Organization.ID, UserID: user.ID,
			CursorDate: cursor.At, CursorID: cursor.ID, RowLimit: page.GetQueryLimit(),
		})
		if err != nil {
			return nil, fmt.Errorf("list leave requests of userId=%s: %w", user.ID, err)
		}
		return s.loadRequests(ctx, tx, caller, ids)
	})
	if err != nil {
		return pagination.Page[Request]{}, err
	}
	return pagination.NewPage(page, requests, func(request Request) pagination.TimeKey {
		return pagination.TimeKey{At: request.StartDate, ID: request.ID}
	})
}

func (s *Service) loadRequest(ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID) (Request, error) {
	requests, err := s.loadRequests(ctx, tx, caller, []uuid.UUID{id})
	if err != nil {
		return Request{}, err
	}
	if len(requests) == 0 {
		return Request{}, problem.NewNotFound("request", id)
	}
	return requests[0], nil
}

func (s *Service) loadRequests(ctx context.Context, tx *postgres.Tx, caller identity.Caller, ids []uuid.UUID) ([]Request, error) {
	rows, err := tx.ListLeaveRequestsByID(ctx, postgres.ListLeaveRequestsByIDParams{OrganizationID: caller.Organization.ID, IDs: ids})
	if err != nil {
		return nil, fmt.Errorf("list %d leave requests: %w", len(ids), err)
	}
	progressByID, err := s.approvals.GetProgress(ctx, tx, caller.Organization.ID, ids)
	if err != nil {
		return nil, err
	}

	requests := make([]Request, len(rows))
	for index, row := range rows {
		stored := row.LeaveRequest
		reason, reasonErr := s.keyring.DecryptString(stored.ReasonEncrypted)
		cancellationReason, cancellationErr := s.keyring.DecryptString(stored.CancellationReasonEncrypted)
		if err := errors.Join(reasonErr, cancellationErr); err != nil {
			return nil, fmt.Errorf("decrypt leave request id=%s: %w", stored.ID, err)
		}
		requests[index] = Request{
			LeaveRequest:       stored,
			UserName:           row.UserName,
			TypeName:           row.TypeName,
			Reason:             reason,
			CancelledByName:    row.CancelledByName,
			CancellationReason: cancellationReason,
			Approval:           progressByID[stored.ID],
		}
	}
	return requests, nil
}
