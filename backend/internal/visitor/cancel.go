package visitor

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// CancelVisit ends a visit and its pass. Cancelling it again changes nothing.
func (s *Service) CancelVisit(ctx context.Context, caller identity.Caller, id uuid.UUID) (Visit, error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (Visit, error) {
		visit, err := s.loadVisit(ctx, tx, caller, id)
		if err != nil {
			return Visit{}, err
		}
		if !mayCancel(caller, visit.Visitor) {
			return Visit{}, problem.NewForbidden("userId=%s is neither host nor creator of visitor id=%s", caller.UserID, id)
		}
		if visit.CanCancel {
			if visit, err = s.cancelAndNotify(ctx, tx, caller, visit); err != nil {
				return Visit{}, err
			}
		}
		switch visit.Status {
		case StatusCancelled:
			return visit, nil
		case StatusCheckedIn:
			return Visit{}, problem.New(problem.Conflict, "visitorInside", "This visitor is inside. Check them out first.",
				"visitor id=%s has status=%s", id, visit.Status)
		default:
			return Visit{}, newVisitEndedError(id)
		}
	})
}

// cancelAndNotify returns the visit as it then is, which a concurrent check-in may have decided.
func (s *Service) cancelAndNotify(ctx context.Context, tx *postgres.Tx, caller identity.Caller, visit Visit) (Visit, error) {
	closedCount, err := s.closeVisits(ctx, tx, postgres.ChangeVisitorStatusesParams{
		OrganizationID: visit.OrganizationID, IDs: []uuid.UUID{visit.ID},
		PreviousStatuses: cancellableStatuses, Status: StatusCancelled,
	})
	if err != nil {
		return Visit{}, err
	}
	if closedCount == 1 {
		if err := s.notifications.Send(ctx, tx, buildCancellationMessage(caller, visit)); err != nil {
			return Visit{}, err
		}
		summary := "Cancelled a visit: " + summarizeVisit(visit, caller.Organization.Location)
		if err := recordAudit(ctx, tx, caller, visit.ID, "visitorCancelled", summary); err != nil {
			return Visit{}, err
		}
	}
	return s.loadVisit(ctx, tx, caller, visit.ID)
}

// CancelHostedVisits cancels the future visits of a user who is being deactivated. A visitor who
// is inside stays checked in, but their window ends, which prevents re-entry and alerts the guards.
func (s *Service) CancelHostedVisits(ctx context.Context, tx *postgres.Tx, caller identity.Caller, hostID uuid.UUID) error {
	ids, err := tx.ListFutureVisitorIDs(ctx, postgres.ListFutureVisitorIDsParams{
		OrganizationID: caller.Organization.ID, HostID: hostID, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("list future visitors of hostId=%s: %w", hostID, err)
	}
	_, err = s.closeVisits(ctx, tx, postgres.ChangeVisitorStatusesParams{
		OrganizationID: caller.Organization.ID, IDs: ids, PreviousStatuses: cancellableStatuses, Status: StatusCancelled,
	})
	if err != nil {
		return err
	}
	visits, err := tx.EndHostedVisitorWindows(ctx, postgres.EndHostedVisitorWindowsParams{
		OrganizationID: caller.Organization.ID, HostID: hostID, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("end visitor windows of hostId=%s: %w", hostID, err)
	}
	for _, visit := range visits {
		s.publishChange(tx, visit)
	}
	return nil
}

func (s *Service) closeVisits(ctx context.Context, tx *postgres.Tx, params postgres.ChangeVisitorStatusesParams) (closedCount int, _ error) {
	if err := s.approvals.Cancel(ctx, tx, params.OrganizationID, params.IDs...); err != nil {
		return 0, err
	}
	visits, err := tx.ChangeVisitorStatuses(ctx, params)
	if err != nil {
		return 0, fmt.Errorf("set status=%s on %d visitors: %w", params.Status, len(params.IDs), err)
	}
	for _, visit := range visits {
		s.publishChange(tx, visit)
	}
	return len(visits), nil
}
