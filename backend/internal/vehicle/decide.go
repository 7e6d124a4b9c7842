package vehicle

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/identity"
	"lintel/internal/postgres"
)

// ListForApproval returns the logs behind requests that routing has shown to the caller.
func (s *Service) ListForApproval(ctx context.Context, tx *postgres.Tx, caller identity.Caller, ids []uuid.UUID) ([]Log, error) {
	rows, err := tx.ListVehicleLogsByID(ctx, postgres.ListVehicleLogsByIDParams{OrganizationID: caller.Organization.ID, IDs: ids})
	if err != nil {
		return nil, fmt.Errorf("list %d vehicle logs: %w", len(ids), err)
	}
	return s.buildLogs(ctx, tx, caller.Organization.ID, rows)
}

// ApplyDecision gives a pending entry the status that its approver chose.
func (s *Service) ApplyDecision(ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID, status approval.Status) error {
	return s.setPendingStatus(ctx, tx, caller.Organization.ID, status, id)
}

// CancelUserRequests cancels the pending entries that a deactivated guard logged.
func (s *Service) CancelUserRequests(ctx context.Context, tx *postgres.Tx, caller identity.Caller, userID uuid.UUID) error {
	ids, err := tx.ListPendingVehicleLogIDs(ctx, postgres.ListPendingVehicleLogIDsParams{
		OrganizationID: caller.Organization.ID, LoggedBy: userID,
	})
	if err != nil {
		return fmt.Errorf("list pending vehicle logs of userId=%s: %w", userID, err)
	}
	if err := s.approvals.Cancel(ctx, tx, caller.Organization.ID, ids...); err != nil {
		return err
	}
	return s.setPendingStatus(ctx, tx, caller.Organization.ID, approval.StatusCancelled, ids...)
}

func (s *Service) setPendingStatus(
	ctx context.Context, tx *postgres.Tx, organizationID uuid.UUID, status approval.Status, ids ...uuid.UUID,
) error {
	logs, err := tx.SetPendingVehicleLogStatus(ctx, postgres.SetPendingVehicleLogStatusParams{
		OrganizationID: organizationID, IDs: ids, Status: string(status),
	})
	if err != nil {
		return fmt.Errorf("set status=%s on %d vehicle logs: %w", status, len(ids), err)
	}
	for _, log := range logs {
		s.publishLogChange(tx, log)
	}
	return nil
}
