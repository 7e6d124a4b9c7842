package leave

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"lintel/internal/attendance"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// Balance holds one person's totals for one leave type and year.
type Balance postgres.ListLeaveBalancesRow

// GetAvailableDays returns the days that the person can still apply for.
func (b Balance) GetAvailableDays() float64 {
	return b.AnnualDays + b.AdjustmentDays - b.ApprovedDays - b.PendingDays
}

// BalanceList holds one person's balances in one year.
type BalanceList struct {
	Year     int
	UserName string
	Items    []Balance
}

// ListBalances returns the balances of userID in year. They default to the caller and this year.
func (s *Service) ListBalances(ctx context.Context, caller identity.Caller, userID *uuid.UUID, year *int) (BalanceList, error) {
	user, err := attendance.GetReadableUser(ctx, s.db.Queries, caller, userID)
	if err != nil {
		return BalanceList{}, err
	}
	list := BalanceList{Year: s.resolveYear(caller, year), UserName: user.FullName}
	balances, err := loadBalances(ctx, s.db.Queries, caller, list.Year, list.Year, user.ID)
	list.Items = slices.DeleteFunc(balances, func(balance Balance) bool {
		return balance.ArchivedAt != nil && balance.ApprovedDays+balance.PendingDays == 0
	})
	return list, err
}

func loadBalances(
	ctx context.Context, queries *postgres.Queries, caller identity.Caller, fromYear, toYear int, userIDs ...uuid.UUID,
) ([]Balance, error) {
	rows, err := queries.ListLeaveBalances(ctx, postgres.ListLeaveBalancesParams{
		OrganizationID: caller.Organization.ID, UserIDs: userIDs, FromYear: fromYear, ToYear: toYear,
	})
	if err != nil {
		return nil, fmt.Errorf("list leave balances of %d users: %w", len(userIDs), err)
	}
	balances := make([]Balance, len(rows))
	for index, row := range rows {
		balances[index] = Balance(row)
	}
	return balances, nil
}

func findBalance(balances []Balance, userID, typeID uuid.UUID, year int) Balance {
	for _, balance := range balances {
		if balance.UserID == userID && balance.TypeID == typeID && balance.Year == year {
			return balance
		}
	}
	return Balance{}
}

func newInsufficientBalanceError(year int, days, availableDays float64) *problem.Error {
	return problem.New(problem.Invalid, "insufficientBalance", "Insufficient balance",
		"days=%g exceeds availableDays=%g in year=%d", days, availableDays, year)
}
