package leave

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/identity"
	"lintel/internal/postgres"
)

// ApprovalDetails is a request as its approver sees it. Both lists are empty once it is decided.
type ApprovalDetails struct {
	Request
	Costs         []YearCost
	TeammatesAway []postgres.ListTeammateLeaveRow
}

// pendingCost is the part of a pending request in one year, with the balance that includes it.
type pendingCost struct {
	days    float64
	balance Balance
}

// ListForApproval returns the details of requests that routing has shown to the caller.
func (s *Service) ListForApproval(ctx context.Context, tx *postgres.Tx, caller identity.Caller, ids []uuid.UUID) ([]ApprovalDetails, error) {
	requests, err := s.loadRequests(ctx, tx, caller, ids)
	if err != nil {
		return nil, err
	}
	costsByID, err := loadPendingCosts(ctx, tx, caller, ids...)
	if err != nil {
		return nil, err
	}
	teammates, err := tx.ListTeammateLeave(ctx, postgres.ListTeammateLeaveParams{OrganizationID: caller.Organization.ID, IDs: ids})
	if err != nil {
		return nil, fmt.Errorf("list teammates' leave for %d requests: %w", len(ids), err)
	}
	teammatesByID := map[uuid.UUID][]postgres.ListTeammateLeaveRow{}
	for _, teammate := range teammates {
		teammatesByID[teammate.RequestID] = append(teammatesByID[teammate.RequestID], teammate)
	}

	details := make([]ApprovalDetails, len(requests))
	for index, request := range requests {
		var costs []YearCost
		for _, cost := range costsByID[request.ID] {
			costs = append(costs, YearCost{Year: cost.balance.Year, Days: cost.days, RemainingDays: cost.balance.GetAvailableDays()})
		}
		details[index] = ApprovalDetails{Request: request, Costs: costs, TeammatesAway: teammatesByID[request.ID]}
	}
	return details, nil
}

// ApplyDecision gives a pending request the status that its approver chose.
func (s *Service) ApplyDecision(ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID, status approval.Status) error {
	request, err := lockRequest(ctx, tx, caller, id)
	if err != nil {
		return err
	}
	if status == approval.StatusApproved {
		if err := requireAllowance(ctx, tx, caller, request); err != nil {
			return err
		}
	}
	err = tx.SetLeaveRequestStatus(ctx, postgres.SetLeaveRequestStatusParams{
		OrganizationID: caller.Organization.ID, ID: id, Status: string(status),
	})
	if err != nil {
		return fmt.Errorf("set status=%s on leave request id=%s: %w", status, id, err)
	}
	s.publishUserChange(tx, caller, request.UserID)
	if status != approval.StatusApproved {
		return nil
	}
	return s.attendance.RecomputeDays(ctx, tx, caller.Organization.ID, request.UserID, request.StartDate)
}

// requireAllowance repeats the balance check, since an admin may have lowered the allowance of the
// type. Other pending requests are left out, or two requests could block each other.
func requireAllowance(ctx context.Context, tx *postgres.Tx, caller identity.Caller, request postgres.LeaveRequest) error {
	user, err := tx.RequireLockedUser(ctx, caller.Organization.ID, request.UserID)
	if err != nil {
		return err
	}
	if err := requireActive(user); err != nil {
		return err
	}
	costsByID, err := loadPendingCosts(ctx, tx, caller, request.ID)
	if err != nil {
		return err
	}
	for _, cost := range costsByID[request.ID] {
		if availableDays := cost.balance.GetAvailableDays() + cost.balance.PendingDays; cost.days > availableDays {
			return newInsufficientBalanceError(cost.balance.Year, cost.days, availableDays)
		}
	}
	return nil
}

func loadPendingCosts(ctx context.Context, tx *postgres.Tx, caller identity.Caller, ids ...uuid.UUID) (map[uuid.UUID][]pendingCost, error) {
	rows, err := tx.ListPendingLeaveCosts(ctx, postgres.ListPendingLeaveCostsParams{OrganizationID: caller.Organization.ID, IDs: ids})
	if err != nil {
		return nil, fmt.Errorf("list costs of %d leave requests: %w", len(ids), err)
	}
	costsByID := map[uuid.UUID][]pendingCost{}
	if len(rows) == 0 {
		return costsByID, nil
	}
	userIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		userIDs[index] = row.UserID
	}
	// The rows are ordered by year.
	balances, err := loadBalances(ctx, tx.Queries, caller, rows[0].Year, rows[len(rows)-1].Year, userIDs...)
	if err != nil {
		return nil, err
	}
	for _, row := range rows {
		cost := pendingCost{days: row.Days, balance: findBalance(balances, row.UserID, row.TypeID, row.Year)}
		costsByID[row.RequestID] = append(costsByID[row.RequestID], cost)
	}
	return costsByID, nil
}

func lockRequest(ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID) (postgres.LeaveRequest, error) {
	request, err := tx.LockLeaveRequest(ctx, postgres.LockLeaveRequestParams{OrganizationID: caller.Organization.ID, ID: id})
	if err != nil {
		return request, fmt.Errorf("lock leave request id=%s: %w", id, err)
	}
	return request, nil
}
