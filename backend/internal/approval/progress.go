package approval

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/postgres"
)

// Progress says whom a request waits on, or who decided it.
type Progress struct {
	ID            uuid.UUID
	Kind          Kind
	Status        Status
	RequesterID   uuid.UUID
	RequesterName string
	Summary       string
	CreatedAt     time.Time
	// WaitingOn names the users who can decide now. A pending request without any has no possible
	// approver.
	WaitingOn    []string
	ApproverID   *uuid.UUID
	ApproverName string
	DecidedAt    *time.Time
	Comment      string
}

// GetProgress returns the progress of each request by its ID. IDs that were never opened are absent.
func (s *Service) GetProgress(
	ctx context.Context, tx *postgres.Tx, organizationID uuid.UUID, ids []uuid.UUID,
) (map[uuid.UUID]Progress, error) {
	rows, err := tx.ListApprovalsByID(ctx, postgres.ListApprovalsByIDParams{OrganizationID: organizationID, IDs: ids})
	if err != nil {
		return nil, fmt.Errorf("list %d approvals: %w", len(ids), err)
	}
	waitingOnByID, err := listWaitingOn(ctx, tx, organizationID, rows)
	if err != nil {
		return nil, err
	}

	progressByID := make(map[uuid.UUID]Progress, len(rows))
	for _, row := range rows {
		request := row.Approval
		comment, err := s.keyring.DecryptString(request.CommentEncrypted)
		if err != nil {
			return nil, fmt.Errorf("decrypt comment of approval id=%s: %w", request.ID, err)
		}
		progressByID[request.ID] = Progress{
			ID:            request.ID,
			Kind:          Kind(request.Kind),
			Status:        Status(request.Status),
			RequesterID:   request.RequesterID,
			RequesterName: row.RequesterName,
			Summary:       request.Summary,
			CreatedAt:     request.CreatedAt,
			WaitingOn:     waitingOnByID[request.ID],
			ApproverID:    request.ApproverID,
			ApproverName:  row.ApproverName,
			DecidedAt:     request.DecidedAt,
			Comment:       comment,
		}
	}
	return progressByID, nil
}

func listWaitingOn(
	ctx context.Context, tx *postgres.Tx, organizationID uuid.UUID, rows []postgres.ListApprovalsByIDRow,
) (map[uuid.UUID][]string, error) {
	namesByID := map[uuid.UUID][]string{}
	hostIDsByID := map[uuid.UUID]uuid.UUID{}
	var pendingIDs []uuid.UUID
	for _, row := range rows {
		request := row.Approval
		if Status(request.Status) != StatusPending {
			continue
		}
		pendingIDs = append(pendingIDs, request.ID)
		if Kind(request.Kind) == KindVisitor {
			hostIDsByID[request.ID] = request.RoutingUserID
			namesByID[request.ID] = []string{row.RoutingUserName}
		}
	}
	if len(pendingIDs) == 0 {
		return namesByID, nil
	}

	approvers, err := tx.ListApprovers(ctx, postgres.ListApproversParams{OrganizationID: organizationID, IDs: pendingIDs, Now: tx.Now})
	if err != nil {
		return nil, fmt.Errorf("list approvers: %w", err)
	}
	for _, approver := range approvers {
		if approver.UserID != hostIDsByID[approver.ApprovalID] {
			namesByID[approver.ApprovalID] = append(namesByID[approver.ApprovalID], approver.FullName)
		}
	}
	return namesByID, nil
}
