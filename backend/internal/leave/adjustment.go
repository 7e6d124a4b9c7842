package leave

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/attendance"
	"lintel/internal/identity"
	"lintel/internal/notification"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/textinput"
)

// Adjustment is a change to one person's balance, with its decrypted reason.
type Adjustment struct {
	postgres.LeaveAdjustmentDetail
	Reason string
}

// AdjustmentInput describes a new adjustment. Negative Days lower the balance.
type AdjustmentInput struct {
	ID     uuid.UUID
	UserID uuid.UUID
	TypeID uuid.UUID
	Year   int
	Days   float64
	Reason string
}

// CreateAdjustment changes a person's balance and tells them. Its creator's retry returns the
// stored adjustment.
func (s *Service) CreateAdjustment(ctx context.Context, caller identity.Caller, input AdjustmentInput) (Adjustment, error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (Adjustment, error) {
		user, err := tx.RequireLockedUser(ctx, caller.Organization.ID, input.UserID)
		if err != nil {
			return Adjustment{}, err
		}
		stored, err := s.loadAdjustment(ctx, tx, caller, input.ID)
		if problem.HasKind(err, problem.NotFound) {
			if err := s.insertAdjustment(ctx, tx, caller, user, input); err != nil {
				return Adjustment{}, err
			}
			return s.loadAdjustment(ctx, tx, caller, input.ID)
		}
		if err == nil && stored.CreatedBy != caller.UserID {
			return Adjustment{}, problem.NewIDConflict(input.ID)
		}
		return stored, err
	})
}

func (s *Service) loadAdjustment(ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID) (Adjustment, error) {
	row, err := tx.GetLeaveAdjustment(ctx, postgres.GetLeaveAdjustmentParams{OrganizationID: caller.Organization.ID, ID: id})
	if postgres.IsNoRows(err) {
		return Adjustment{}, problem.NewNotFound("leaveAdjustment", id)
	}
	if err != nil {
		return Adjustment{}, fmt.Errorf("get leave adjustment id=%s: %w", id, err)
	}
	return s.decryptAdjustment(row)
}

func (s *Service) insertAdjustment(ctx context.Context, tx *postgres.Tx, caller identity.Caller, user postgres.User, input AdjustmentInput) error {
	if err := requireActive(user); err != nil {
		return err
	}
	reason, err := textinput.RequireLine(input.Reason, "reason", "Say why the balance changes.")
	if err != nil {
		return err
	}
	leaveType, err := loadActiveType(ctx, tx.Queries, caller, input.TypeID)
	if err != nil {
		return err
	}
	balances, err := loadBalances(ctx, tx.Queries, caller, input.Year, input.Year, input.UserID)
	if err != nil {
		return err
	}
	availableDays := findBalance(balances, input.UserID, input.TypeID, input.Year).GetAvailableDays()
	if violation := input.validate(s.getCurrentYear(caller), availableDays); violation != nil {
		return violation
	}

	err = tx.InsertLeaveAdjustment(ctx, postgres.InsertLeaveAdjustmentParams{
		ID:              input.ID,
		OrganizationID:  caller.Organization.ID,
		UserID:          input.UserID,
		TypeID:          input.TypeID,
		Year:            input.Year,
		Days:            input.Days,
		ReasonEncrypted: s.keyring.EncryptString(reason),
		CreatedBy:       caller.UserID,
		CreatedAt:       tx.Now,
	})
	if postgres.IsConstraintViolation(err, "leave_adjustments_pkey") {
		return problem.NewIDConflict(input.ID)
	}
	if err != nil {
		return fmt.Errorf("insert leave adjustment id=%s: %w", input.ID, err)
	}

	s.publishUserChange(tx, caller, input.UserID)
	summary := fmt.Sprintf("%s for %d, from %g to %s", leaveType.Name, input.Year, availableDays, formatDays(availableDays+input.Days))
	err = s.notifyUser(ctx, tx, caller, input.UserID, notification.Message{
		Kind:    notification.KindInfo,
		Title:   "Leave balance adjusted",
		Body:    summary,
		Subject: notification.Subject{Type: notification.SubjectLeave},
	})
	if err != nil {
		return err
	}
	return recordAudit(ctx, tx, caller, input.UserID, "leaveBalanceAdjusted", fmt.Sprintf("Adjusted %s's balance: %s", user.FullName, summary))
}

func (input AdjustmentInput) validate(currentYear int, availableDays float64) *problem.Error {
	if input.Days == 0 {
		return problem.New(problem.Invalid, "zeroAdjustment", "Enter at least half a day.", "days=0 changes nothing").WithField("days")
	}
	if input.Days < 0 && availableDays+input.Days < 0 {
		userMessage := fmt.Sprintf("You can remove at most %s.", formatDays(max(availableDays, 0)))
		return problem.New(problem.Invalid, "negativeBalance", userMessage,
			"days=%g would make availableDays=%g negative", input.Days, availableDays).WithField("days")
	}
	return validateYear(input.Year, currentYear, "year")
}

// ListAdjustments returns a page of the adjustments of userID, or of the caller, newest first.
func (s *Service) ListAdjustments(
	ctx context.Context, caller identity.Caller, userID *uuid.UUID, page pagination.Request,
) (result pagination.Page[Adjustment], err error) {
	cursor, err := pagination.DecodeCursor(page, pagination.MaxTimeKey)
	if err != nil {
		return result, err
	}
	user, err := attendance.GetReadableUser(ctx, s.db.Queries, caller, userID)
	if err != nil {
		return result, err
	}
	rows, err := s.db.ListLeaveAdjustments(ctx, postgres.ListLeaveAdjustmentsParams{
		OrganizationID: caller.Organization.ID, UserID: user.ID,
		CursorAt: cursor.At, CursorID: cursor.ID, RowLimit: page.GetQueryLimit(),
	})
	if err != nil {
		return result, fmt.Errorf("list leave adjustments of userId=%s: %w", user.ID, err)
	}
	adjustments := make([]Adjustment, len(rows))
	for index, row := range rows {
		if adjustments[index], err = s.decryptAdjustment(row); err != nil {
			return result, err
		}
	}
	return pagination.NewPage(page, adjustments, func(adjustment Adjustment) pagination.TimeKey {
		return pagination.TimeKey{At: adjustment.CreatedAt, ID: adjustment.ID}
	})
}

func (s *Service) decryptAdjustment(row postgres.LeaveAdjustmentDetail) (Adjustment, error) {
	reason, err := s.keyring.DecryptString(row.ReasonEncrypted)
	if err != nil {
		return Adjustment{}, fmt.Errorf("decrypt leave adjustment id=%s: %w", row.ID, err)
	}
	return Adjustment{LeaveAdjustmentDetail: row, Reason: reason}, nil
}
