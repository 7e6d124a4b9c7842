package attendance

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/calendar"
	"lintel/internal/identity"
	"lintel/internal/optional"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// RequestKind is the kind of an attendance request.
type RequestKind string

// The kinds of request.
const (
	KindCorrection     RequestKind = "correction"
	KindSupervisorMark RequestKind = "supervisorMark"
	KindPunchReview    RequestKind = "punchReview"
)

// Request is an attendance request as one caller sees it. While it is pending, its Recorded fields
// hold the current day.
type Request struct {
	postgres.AttendanceRequest
	UserName   string
	AuthorName string
	// InTime and OutTime are wall-clock times in the organization's time zone.
	InTime, OutTime *string
	Reason          *string
	// Progress is nil for a supervisor's mark or correction, which needs no approval.
	Progress    *approval.Progress
	CanWithdraw bool

	// isWithdrawableByCaller is CanWithdraw regardless of the status.
	isWithdrawableByCaller bool
}

func (r Request) isBySupervisor() bool {
	return r.AuthorID != r.UserID
}

// ListRequests returns the requests of userID, which defaults to the caller, newest first.
func (s *Service) ListRequests(
	ctx context.Context, caller identity.Caller, userID *uuid.UUID, page pagination.Request,
) (pagination.Page[Request], error) {
	cursor, err := pagination.DecodeCursor(page, pagination.MaxTimeKey)
	if err != nil {
		return pagination.Page[Request]{}, err
	}
	requests, err := postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) ([]Request, error) {
		user, err := GetReadableUser(ctx, tx.Queries, caller, userID)
		if err != nil {
			return nil, err
		}
		ids, err := tx.ListAttendanceRequestIDs(ctx, postgres.ListAttendanceRequestIDsParams{
			OrganizationID: user.OrganizationID, UserID: user.ID,
			CursorAt: cursor.At, CursorID: cursor.ID, RowLimit: page.GetQueryLimit(),
		})
		if err != nil {
			return nil, fmt.Errorf("list attendance requests of userId=%s: %w", user.ID, err)
		}
		return s.ListForApproval(ctx, tx, caller, ids)
	})
	if err != nil {
		return pagination.Page[Request]{}, err
	}
	return pagination.NewPage(page, requests, func(request Request) pagination.TimeKey {
		return pagination.TimeKey{At: request.CreatedAt, ID: request.ID}
	})
}

// ListForApproval returns the organization's requests with ids, newest first. It does not check
// that the caller may read them.
func (s *Service) ListForApproval(ctx context.Context, tx *postgres.Tx, caller identity.Caller, ids []uuid.UUID) ([]Request, error) {
	rows, err := tx.ListAttendanceRequestsByID(ctx, postgres.ListAttendanceRequestsByIDParams{OrganizationID: caller.Organization.ID, IDs: ids})
	if err != nil {
		return nil, fmt.Errorf("list %d attendance requests: %w", len(ids), err)
	}
	progressByID, err := s.approvals.GetProgress(ctx, tx, caller.Organization.ID, ids)
	if err != nil {
		return nil, err
	}
	requests := make([]Request, len(rows))
	for index, row := range rows {
		if requests[index], err = s.buildRequest(caller, row); err != nil {
			return nil, err
		}
		if progress, ok := progressByID[row.AttendanceRequest.ID]; ok {
			requests[index].Progress = &progress
		}
	}
	return requests, nil
}

func (s *Service) getRequest(ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID) (Request, error) {
	requests, err := s.ListForApproval(ctx, tx, caller, []uuid.UUID{id})
	if err != nil {
		return Request{}, err
	}
	if len(requests) == 0 {
		return Request{}, problem.NewNotFound("request", id)
	}
	return requests[0], nil
}

func (s *Service) buildRequest(caller identity.Caller, row postgres.ListAttendanceRequestsByIDRow) (Request, error) {
	request := Request{AttendanceRequest: row.AttendanceRequest, UserName: row.UserName, AuthorName: row.AuthorName}
	reason, err := s.keyring.DecryptString(request.ReasonEncrypted)
	if err != nil {
		return Request{}, fmt.Errorf("decrypt reason of attendance request id=%s: %w", request.ID, err)
	}
	request.Reason = optional.OmitZero(reason)
	if request.InAt != nil {
		request.InTime = new(calendar.FormatWallClock(*request.InAt, caller.Organization.Location))
		request.OutTime = new(calendar.FormatWallClock(*request.OutAt, caller.Organization.Location))
	}

	status := approval.Status(request.Status)
	if status == approval.StatusPending {
		request.RecordedStatus, request.RecordedMinutes = row.DayStatus, row.WorkedMinutes
		request.RecordedFirstIn, request.RecordedLastOut = row.FirstIn, row.LastOut
	}
	isOwn := request.UserID == caller.UserID
	if request.isBySupervisor() {
		request.isWithdrawableByCaller = !isOwn && caller.CanSupervise(row.ReportingHeadID)
		request.CanWithdraw = request.isWithdrawableByCaller && status == approval.StatusApproved
	} else {
		request.isWithdrawableByCaller = isOwn && RequestKind(request.Kind) == KindCorrection
		request.CanWithdraw = request.isWithdrawableByCaller && status == approval.StatusPending
	}
	return request, nil
}
