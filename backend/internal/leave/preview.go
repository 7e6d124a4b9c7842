package leave

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/calendar"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// Preview is what a request would cost. Create applies the same rules.
type Preview struct {
	Days     float64
	Costs    []YearCost
	Holidays []postgres.Holiday
	// Violation is the first rule that the request violates, or nil.
	Violation *problem.Error

	dates []time.Time
}

// Preview evaluates a request of the caller without storing it.
func (s *Service) Preview(ctx context.Context, caller identity.Caller, typeID uuid.UUID, period Period) (Preview, error) {
	user, err := s.db.GetUser(ctx, postgres.GetUserParams{OrganizationID: caller.Organization.ID, ID: caller.UserID})
	if err != nil {
		return Preview{}, fmt.Errorf("get user id=%s: %w", caller.UserID, err)
	}
	if _, err := loadActiveType(ctx, s.db.Queries, caller, typeID); err != nil {
		return Preview{}, err
	}
	return s.evaluateRequest(ctx, s.db.Queries, caller, caller.Organization.ResolveWorkWeek(user.WorkWeek), typeID, period)
}

func (s *Service) evaluateRequest(
	ctx context.Context, queries *postgres.Queries, caller identity.Caller, workWeek []int16, typeID uuid.UUID, period Period,
) (Preview, error) {
	if violation := period.validate(s.getCurrentYear(caller)); violation != nil {
		return Preview{Violation: violation}, nil //nolint:nilerr // The violation is part of the result.
	}
	holidays, err := loadHolidays(ctx, queries, caller, period.StartDate, period.EndDate)
	if err != nil {
		return Preview{}, err
	}
	balances, err := loadBalances(ctx, queries, caller, period.StartDate.Year(), period.EndDate.Year(), caller.UserID)
	if err != nil {
		return Preview{}, err
	}

	preview := Preview{Holidays: holidays, dates: period.listWorkingDates(workWeek, holidays)}
	for _, cost := range splitByYear(preview.dates, period.getDaysPerDate()) {
		cost.RemainingDays = findBalance(balances, caller.UserID, typeID, cost.Year).GetAvailableDays() - cost.Days
		preview.Days += cost.Days
		preview.Costs = append(preview.Costs, cost)
	}
	if preview.Violation = validateCosts(preview.Costs); preview.Violation != nil {
		return preview, nil //nolint:nilerr // The violation is part of the result.
	}
	preview.Violation, err = findOverlap(ctx, queries, caller, preview.dates, period.Half)
	return preview, err
}

func validateCosts(costs []YearCost) *problem.Error {
	if len(costs) == 0 {
		return problem.New(problem.Invalid, "noWorkingDays", "These dates are already days off.",
			"startDate to endDate contains no working date")
	}
	for _, cost := range costs {
		if cost.RemainingDays < 0 {
			return newInsufficientBalanceError(cost.Year, cost.Days, cost.RemainingDays+cost.Days)
		}
	}
	return nil
}

func findOverlap(
	ctx context.Context, queries *postgres.Queries, caller identity.Caller, dates []time.Time, half *string,
) (violation *problem.Error, err error) {
	other, err := queries.FindOverlappingLeave(ctx, postgres.FindOverlappingLeaveParams{
		OrganizationID: caller.Organization.ID, UserID: caller.UserID, Dates: dates, Half: half,
	})
	if postgres.IsNoRows(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find overlapping leave of userId=%s: %w", caller.UserID, err)
	}
	userMessage := fmt.Sprintf("You already have %s leave on %s.", other.Status, calendar.FormatDateRange(other.StartDate, other.EndDate))
	return problem.New(problem.Invalid, "leaveOverlap", userMessage,
		"the dates overlap request id=%s with status=%s", other.ID, other.Status), nil
}
