package visitor

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// Visit is a visit as one caller sees it, with its encrypted columns decrypted.
type Visit struct {
	postgres.Visitor
	Actions
	SiteName    string
	HostName    string
	CreatorName string
	Phone       string
	IsOverstay  bool
	PhotoURL    *string
	PassCode    *string
	PassURL     *string
	// Approval is nil when the host approved the visit on creation.
	Approval *approval.Progress

	hostReportingHeadID *uuid.UUID
}

// GetVisit returns a visit that the caller may read.
func (s *Service) GetVisit(ctx context.Context, caller identity.Caller, id uuid.UUID) (Visit, error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (Visit, error) {
		return s.loadReadableVisit(ctx, tx, caller, id)
	})
}

func (s *Service) loadReadableVisit(ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID) (Visit, error) {
	visit, err := s.loadVisit(ctx, tx, caller, id)
	if err == nil && !mayRead(caller, visit) {
		return Visit{}, problem.NewForbidden("visitor id=%s is outside the scope of userId=%s", id, caller.UserID)
	}
	return visit, err
}

func (s *Service) loadVisit(ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID) (Visit, error) {
	visits, err := s.LoadVisits(ctx, tx, caller, []uuid.UUID{id})
	if err != nil {
		return Visit{}, err
	}
	if len(visits) == 0 {
		return Visit{}, problem.NewNotFound("visitor", id)
	}
	return visits[0], nil
}

// LoadVisits returns visits of the caller's organization in the order of ids. It does not check
// that the caller may read them.
func (s *Service) LoadVisits(ctx context.Context, tx *postgres.Tx, caller identity.Caller, ids []uuid.UUID) ([]Visit, error) {
	organizationID := caller.Organization.ID
	rows, err := tx.ListVisitorsByID(ctx, postgres.ListVisitorsByIDParams{OrganizationID: organizationID, IDs: ids})
	if err != nil {
		return nil, fmt.Errorf("list %d visitors: %w", len(ids), err)
	}
	progressByID, err := s.approvals.GetProgress(ctx, tx, organizationID, ids)
	if err != nil {
		return nil, err
	}
	isRoutedByID, err := findVisitsRoutedTo(ctx, tx, caller, rows)
	if err != nil {
		return nil, err
	}
	visits := make([]Visit, len(rows))
	for index, row := range rows {
		visit, err := s.decryptVisit(row, tx.Now)
		if err != nil {
			return nil, fmt.Errorf("decrypt visitor id=%s: %w", row.Visitor.ID, err)
		}
		visit.Actions = getActions(caller, row.Visitor, isRoutedByID[visit.ID], tx.Now)
		if progress, isOpened := progressByID[visit.ID]; isOpened {
			visit.Approval = &progress
		}
		visits[index] = visit
	}
	return visits, nil
}

func findVisitsRoutedTo(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, rows []postgres.ListVisitorsByIDRow,
) (map[uuid.UUID]bool, error) {
	params := postgres.ListApproversParams{OrganizationID: caller.Organization.ID, Now: tx.Now}
	for _, row := range rows {
		if row.Visitor.Status == StatusPending {
			params.IDs = append(params.IDs, row.Visitor.ID)
		}
	}
	isRoutedByID := map[uuid.UUID]bool{}
	if len(params.IDs) == 0 {
		return isRoutedByID, nil
	}
	approvers, err := tx.ListApprovers(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list approvers of %d visitors: %w", len(params.IDs), err)
	}
	for _, approver := range approvers {
		if approver.UserID == caller.UserID {
			isRoutedByID[approver.ApprovalID] = true
		}
	}
	return isRoutedByID, nil
}

func (s *Service) decryptVisit(row postgres.ListVisitorsByIDRow, now time.Time) (Visit, error) {
	phone, phoneErr := s.keyring.DecryptString(row.Visitor.PhoneEncrypted)
	passCode, passCodeErr := s.keyring.DecryptString(row.Visitor.PassCodeEncrypted)
	passToken, passTokenErr := s.keyring.DecryptString(row.Visitor.PassTokenEncrypted)
	visit := Visit{
		Visitor: row.Visitor, SiteName: row.SiteName, HostName: row.HostName, CreatorName: row.CreatorName,
		Phone: phone, IsOverstay: isOverstay(row.Visitor, now), hostReportingHeadID: row.HostReportingHeadID,
	}
	if visit.PhotoID != nil {
		visit.PhotoURL = new(fmt.Sprintf("%s/visitors/%s/photo", s.publicURL, visit.ID))
	}
	if passCode != "" {
		visit.PassCode = &passCode
	}
	if hasPassPage(row.Visitor, now) {
		visit.PassURL = new(s.publicURL + "/passes/" + passToken)
	}
	return visit, errors.Join(phoneErr, passCodeErr, passTokenErr)
}
