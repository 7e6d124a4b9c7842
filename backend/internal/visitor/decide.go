package visitor

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// DecideVisit records the decision of a visit's host, who needs no access to Approvals, or of
// anyone whom the visit is routed to.
func (s *Service) DecideVisit(
	ctx context.Context, caller identity.Caller, id uuid.UUID, status approval.Status, comment string,
) (Visit, error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (Visit, error) {
		visit, err := s.loadVisit(ctx, tx, caller, id)
		if err != nil {
			return Visit{}, err
		}
		if visit.Approval == nil && mayRead(caller, visit) {
			return visit, checkRepeatsHostApproval(caller, visit, status)
		}
		decision := approval.Decision{ID: id, Kind: approval.KindVisitor, Status: status, Comment: comment}
		outcome, err := s.approvals.Decide(ctx, tx, caller, decision)
		if err == nil && !outcome.IsRetry {
			err = s.ApplyDecision(ctx, tx, caller, id, status)
		}
		if err != nil {
			return Visit{}, err
		}
		return s.loadVisit(ctx, tx, caller, id)
	})
}

// checkRepeatsHostApproval answers a decision on a visit that its host approved on creation.
func checkRepeatsHostApproval(caller identity.Caller, visit Visit, status approval.Status) error {
	if visit.HostID == caller.UserID && status == approval.StatusApproved {
		return nil
	}
	return problem.New(problem.Conflict, "alreadyDecided", fmt.Sprintf("Already approved by %s.", visit.HostName),
		"visitor id=%s was approved on creation by hostId=%s", visit.ID, visit.HostID)
}

// ApplyDecision sets the status of a pending visit, and issues its pass on approval.
func (s *Service) ApplyDecision(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID, status approval.Status,
) error {
	params := postgres.DecideVisitorParams{OrganizationID: caller.Organization.ID, ID: id, Status: StatusRejected, Now: tx.Now}
	if status == approval.StatusApproved {
		passCode, err := s.generateUnusedPassCode(ctx, tx, caller.Organization.ID)
		if err != nil {
			return err
		}
		passToken := generatePassToken()
		params.Status = StatusApproved
		params.PassCodeEncrypted, params.PassCodeHmac = s.keyring.EncryptString(passCode), s.hashPassCode(passCode)
		params.PassTokenEncrypted, params.PassTokenHmac = s.keyring.EncryptString(passToken), s.keyring.ComputeHMAC(passToken)
	}
	visit, err := tx.DecideVisitor(ctx, params)
	if postgres.IsNoRows(err) {
		return newVisitEndedError(id)
	}
	if err != nil {
		return fmt.Errorf("decide visitor id=%s: %w", id, err)
	}
	s.publishChange(tx, visit)
	return nil
}

func (s *Service) generateUnusedPassCode(ctx context.Context, tx *postgres.Tx, organizationID uuid.UUID) (string, error) {
	for {
		passCode := generatePassCode()
		isUsed, err := tx.IsPassCodeUsed(ctx, postgres.IsPassCodeUsedParams{
			OrganizationID: organizationID, PassCodeHmac: s.hashPassCode(passCode),
		})
		if err != nil {
			return "", fmt.Errorf("check uniqueness of pass code: %w", err)
		}
		if !isUsed {
			return passCode, nil
		}
	}
}

func (s *Service) hashPassCode(passCode string) []byte {
	return s.keyring.ComputeHMAC(normalizePassCode(passCode))
}

func newVisitEndedError(id uuid.UUID) error {
	return problem.New(problem.Conflict, "visitEnded", "This visit is already over.",
		"visitor id=%s is rejected or past its windowEnd", id)
}
