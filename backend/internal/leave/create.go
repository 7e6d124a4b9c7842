package leave

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// CreateInput describes a new request.
type CreateInput struct {
	ID     uuid.UUID
	TypeID uuid.UUID
	Period Period
	Reason string
}

// Create stores the caller's request and sends it for approval. A retry returns the stored request.
func (s *Service) Create(ctx context.Context, caller identity.Caller, input CreateInput) (Request, error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (Request, error) {
		user, err := tx.RequireLockedUser(ctx, caller.Organization.ID, caller.UserID)
		if err != nil {
			return Request{}, err
		}
		stored, err := s.loadRequest(ctx, tx, caller, input.ID)
		if problem.HasKind(err, problem.NotFound) {
			if err := s.insertRequest(ctx, tx, caller, user, input); err != nil {
				return Request{}, err
			}
			return s.loadRequest(ctx, tx, caller, input.ID)
		}
		if err == nil && stored.UserID != caller.UserID {
			return Request{}, problem.NewIDConflict(input.ID)
		}
		return stored, err
	})
}

func (s *Service) insertRequest(ctx context.Context, tx *postgres.Tx, caller identity.Caller, user postgres.User, input CreateInput) error {
	if err := requireActive(user); err != nil {
		return err
	}
	period, workWeek := input.Period, caller.Organization.ResolveWorkWeek(user.WorkWeek)
	leaveType, err := loadActiveType(ctx, tx.Queries, caller, input.TypeID)
	if err != nil {
		return err
	}
	preview, err := s.evaluateRequest(ctx, tx.Queries, caller, workWeek, input.TypeID, period)
	if err != nil {
		return err
	}
	if preview.Violation != nil {
		return preview.Violation
	}

	err = tx.InsertLeaveRequest(ctx, postgres.InsertLeaveRequestParams{
		ID:              input.ID,
		OrganizationID:  caller.Organization.ID,
		UserID:          caller.UserID,
		TypeID:          input.TypeID,
		StartDate:       period.StartDate,
		EndDate:         period.EndDate,
		Half:            period.Half,
		Days:            preview.Days,
		Dates:           preview.dates,
		DaysPerDate:     period.getDaysPerDate(),
		ReasonEncrypted: s.keyring.EncryptString(strings.TrimSpace(input.Reason)),
		CreatedAt:       tx.Now,
	})
	if postgres.IsConstraintViolation(err, "leave_requests_pkey") {
		return problem.NewIDConflict(input.ID)
	}
	if err != nil {
		return fmt.Errorf("insert leave request id=%s: %w", input.ID, err)
	}

	s.publishUserChange(tx, caller, caller.UserID)
	return s.approvals.Open(ctx, tx, approval.Request{
		ID:             input.ID,
		OrganizationID: caller.Organization.ID,
		Kind:           approval.KindLeave,
		RequesterID:    caller.UserID,
		RoutingUserID:  caller.UserID,
		Summary:        formatSummary(leaveType.Name, preview.Days, period.StartDate, period.EndDate),
	})
}

func requireActive(user postgres.User) error {
	if !user.Active {
		return problem.New(problem.Invalid, "userDeactivated", "This person is deactivated.", "userId=%s has active=false", user.ID)
	}
	return nil
}
