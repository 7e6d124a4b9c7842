package approval

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"lintel/internal/audit"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// Decision is an approver's answer to a request.
type Decision struct {
	ID   uuid.UUID
	Kind Kind
	// Status is StatusApproved or StatusRejected.
	Status  Status
	Comment string
}

// Outcome is the result of Decide.
type Outcome struct {
	// IsRetry is true when the caller had already made this decision, so nothing changed.
	IsRetry bool
}

// Decide records the first decision on a request, notifies the requester and writes the audit
// entry. Unless the outcome is a retry, the caller then applies the decision to the request.
func (s *Service) Decide(ctx context.Context, tx *postgres.Tx, caller identity.Caller, decision Decision) (Outcome, error) {
	organizationID := caller.Organization.ID
	// A deactivation locks a user and then their approvals. The opposite order here would deadlock.
	err := tx.LockApprovalRequester(ctx, postgres.LockApprovalRequesterParams{OrganizationID: organizationID, ID: decision.ID})
	if err != nil {
		return Outcome{}, fmt.Errorf("lock requester of approval id=%s: %w", decision.ID, err)
	}
	row, err := tx.LockApproval(ctx, postgres.LockApprovalParams{OrganizationID: organizationID, ID: decision.ID})
	if postgres.IsNoRows(err) || (err == nil && Kind(row.Approval.Kind) != decision.Kind) {
		return Outcome{}, problem.NewNotFound("request", decision.ID)
	}
	if err != nil {
		return Outcome{}, fmt.Errorf("lock approval id=%s: %w", decision.ID, err)
	}
	request := row.Approval
	if request.ApproverID != nil && *request.ApproverID == caller.UserID && Status(request.Status) == decision.Status {
		return Outcome{IsRetry: true}, nil
	}

	if err := requireApprover(ctx, tx, caller, request); err != nil {
		return Outcome{}, err
	}
	if err := requirePending(ctx, tx, request); err != nil {
		return Outcome{}, err
	}
	decision.Comment = strings.TrimSpace(decision.Comment)
	if decision.Status == StatusRejected && decision.Comment == "" {
		return Outcome{}, problem.New(problem.Invalid, "commentRequired", "Say why you are rejecting this.",
			"comment is blank, and decision=rejected requires one").WithField("comment")
	}
	return Outcome{}, s.recordDecision(ctx, tx, caller, row, decision)
}

func requireApprover(ctx context.Context, tx *postgres.Tx, caller identity.Caller, request postgres.Approval) error {
	if isVisitHost(request, caller.UserID) {
		return nil
	}
	if request.RequesterID == caller.UserID {
		return problem.New(problem.Forbidden, "ownRequest", "You can't decide your own request.",
			"userId=%s is the requester of request id=%s", caller.UserID, request.ID)
	}
	approverIDs, err := listApproverIDs(ctx, tx, request.OrganizationID, request.ID)
	if err != nil {
		return err
	}
	if !slices.Contains(approverIDs, caller.UserID) {
		return problem.New(problem.Forbidden, "notApprover", "This request is with another approver.",
			"request id=%s is not routed to userId=%s", request.ID, caller.UserID)
	}
	return nil
}

func requirePending(ctx context.Context, tx *postgres.Tx, request postgres.Approval) error {
	if Status(request.Status) == StatusPending {
		return nil
	}
	if request.ApproverID == nil {
		return problem.New(problem.Conflict, "requestCancelled", "This request no longer needs a decision.",
			"request id=%s has status=%s", request.ID, request.Status)
	}
	approver, err := tx.GetUser(ctx, postgres.GetUserParams{OrganizationID: request.OrganizationID, ID: *request.ApproverID})
	if err != nil {
		return fmt.Errorf("get approver of request id=%s: %w", request.ID, err)
	}
	return problem.New(problem.Conflict, "alreadyDecided", fmt.Sprintf("Already %s by %s.", request.Status, approver.FullName),
		"request id=%s has status=%s from approverId=%s", request.ID, request.Status, approver.ID)
}

func (s *Service) recordDecision(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, row postgres.LockApprovalRow, decision Decision,
) error {
	err := tx.DecideApproval(ctx, postgres.DecideApprovalParams{
		OrganizationID:   caller.Organization.ID,
		ID:               decision.ID,
		Status:           string(decision.Status),
		ApproverID:       caller.UserID,
		DecidedAt:        tx.Now,
		CommentEncrypted: s.keyring.EncryptString(decision.Comment),
	})
	if err != nil {
		return fmt.Errorf("decide approval id=%s: %w", decision.ID, err)
	}
	if err := s.removeFromQueues(ctx, tx, caller.Organization.ID, decision.ID); err != nil {
		return err
	}
	if err := s.notifications.Send(ctx, tx, buildOutcomeMessage(row.Approval, caller, decision)); err != nil {
		return err
	}
	return audit.Record(ctx, tx, buildAuditEntry(row, caller, decision))
}
