package attendance

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/attendance/workday"
	"lintel/internal/calendar"
	"lintel/internal/identity"
	"lintel/internal/optional"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// Edit is a new correction or mark.
type Edit struct {
	ID uuid.UUID
	// Kind is KindCorrection or KindSupervisorMark.
	Kind RequestKind
	// UserID defaults to the caller.
	UserID *uuid.UUID
	Date   time.Time
	// InTime and OutTime are wall-clock times. A mark may have neither.
	InTime, OutTime *string
	Reason          string
}

// EditResult is the outcome of one edit of several. Problem is nil when it was created.
type EditResult struct {
	Request Request
	Problem *problem.Error
}

// CreateEdit stores a correction or a mark. The caller's own correction waits for approval, and an
// edit of someone else's day applies at once.
func (s *Service) CreateEdit(ctx context.Context, caller identity.Caller, edit Edit) (Request, error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (Request, error) {
		user, err := GetReadableUser(ctx, tx.Queries, caller, edit.UserID)
		if err != nil {
			return Request{}, err
		}
		// The lock comes first, so that a concurrent retry finds the stored request.
		w, err := lockWindow(ctx, tx, user.OrganizationID, user.ID, edit.Date)
		if err != nil {
			return Request{}, err
		}
		stored, err := tx.GetAttendanceRequest(ctx, postgres.GetAttendanceRequestParams{OrganizationID: user.OrganizationID, ID: edit.ID})
		switch {
		case postgres.IsNoRows(err):
			err = s.submitEdit(ctx, tx, caller, w, edit)
		case err == nil && (stored.AuthorID != caller.UserID || RequestKind(stored.Kind) != edit.Kind):
			err = problem.NewIDConflict(edit.ID)
		}
		if err != nil {
			return Request{}, err
		}
		return s.getRequest(ctx, tx, caller, edit.ID)
	})
}

// CreateEdits is CreateEdit for each of edits, with a result each.
func (s *Service) CreateEdits(ctx context.Context, caller identity.Caller, edits []Edit) ([]EditResult, error) {
	results := make([]EditResult, len(edits))
	for index, edit := range edits {
		request, err := s.CreateEdit(ctx, caller, edit)
		refusal, isRefusal := problem.From(err)
		if err != nil && !isRefusal {
			return nil, err
		}
		results[index] = EditResult{Request: request, Problem: refusal}
	}
	return results, nil
}

func (s *Service) submitEdit(ctx context.Context, tx *postgres.Tx, caller identity.Caller, w *window, edit Edit) error {
	interval, err := validateEdit(ctx, tx, caller, w, edit)
	if err != nil {
		return err
	}
	minutes := caller.Organization.StandardDayMinutes
	if !interval.Start.IsZero() {
		minutes = workday.RoundToMinutes(interval.End.Sub(interval.Start))
	}
	err = tx.InsertAttendanceRequest(ctx, postgres.InsertAttendanceRequestParams{
		ID: edit.ID, OrganizationID: w.organizationID, UserID: w.userID, AuthorID: caller.UserID,
		Kind: string(edit.Kind), Date: edit.Date, InAt: optional.OmitZero(interval.Start), OutAt: optional.OmitZero(interval.End),
		RequestedMinutes: &minutes, ReasonEncrypted: s.keyring.EncryptString(strings.TrimSpace(edit.Reason)), CreatedAt: tx.Now,
	})
	if err != nil {
		return translateInsertError(err, edit)
	}

	if w.userID == caller.UserID {
		s.publishChange(tx, w.organizationID, w.userID)
		return s.approvals.Open(ctx, tx, approval.Request{
			ID: edit.ID, OrganizationID: w.organizationID, Kind: approval.KindAttendance,
			RequesterID: w.userID, RoutingUserID: w.userID, Summary: "Correction for " + calendar.FormatDate(edit.Date),
		})
	}
	if err := s.ApplyDecision(ctx, tx, caller, edit.ID, approval.StatusApproved); err != nil {
		return err
	}
	return s.announceEdit(ctx, tx, caller, edit.ID, creationWordings[edit.Kind])
}

func translateInsertError(err error, edit Edit) error {
	date := edit.Date.Format(time.DateOnly)
	switch {
	case postgres.IsConstraintViolation(err, "attendance_requests_pkey"):
		return problem.NewIDConflict(edit.ID)
	case postgres.IsConstraintViolation(err, "attendance_requests_pending_key"):
		return problem.New(problem.Conflict, "correctionPending",
			"You already asked for a correction of this day. Withdraw it to send another.",
			"date=%s already has a pending correction", date).WithField("date")
	case postgres.IsConstraintViolation(err, "attendance_requests_mark_key"):
		return problem.New(problem.Conflict, "alreadyMarked", "This day is already marked.",
			"date=%s already has a mark", date).WithField("date")
	default:
		return fmt.Errorf("insert attendance request id=%s: %w", edit.ID, err)
	}
}
