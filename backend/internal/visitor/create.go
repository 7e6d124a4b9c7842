package visitor

import (
	"context"
	"fmt"
	"time"

	"lintel/internal/approval"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// walkInLeadTime allows for a guard's phone whose clock is ahead of the server's.
const walkInLeadTime = 5 * time.Minute

// CreateVisit registers a visit, and either approves it or asks its host to. Its creator's retry
// returns the stored visit, also after its window has ended.
func (s *Service) CreateVisit(ctx context.Context, caller identity.Caller, input Input) (Visit, error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (Visit, error) {
		// The lock also keeps a concurrent deactivation from missing this visit.
		host, err := tx.LockUser(ctx, postgres.LockUserParams{OrganizationID: caller.Organization.ID, ID: input.HostID})
		if err != nil && !postgres.IsNoRows(err) {
			return Visit{}, fmt.Errorf("lock host id=%s: %w", input.HostID, err)
		}
		stored, err := s.loadVisit(ctx, tx, caller, input.ID)
		if problem.HasKind(err, problem.NotFound) {
			if err := s.insertVisit(ctx, tx, caller, host, input); err != nil {
				return Visit{}, err
			}
			return s.loadVisit(ctx, tx, caller, input.ID)
		}
		if err == nil && stored.CreatedBy != caller.UserID {
			return Visit{}, problem.NewIDConflict(input.ID)
		}
		return stored, err
	})
}

// insertVisit takes a zero host when input.HostID is unknown.
func (s *Service) insertVisit(ctx context.Context, tx *postgres.Tx, caller identity.Caller, host postgres.User, input Input) error {
	input, err := normalizeInput(input, tx.Now)
	if err != nil {
		return err
	}
	if err := authorizeInput(ctx, tx, caller, host, input); err != nil {
		return err
	}
	rowCount, err := tx.InsertVisitor(ctx, postgres.InsertVisitorParams{
		ID:             input.ID,
		OrganizationID: caller.Organization.ID,
		SiteID:         input.SiteID,
		HostID:         input.HostID,
		CreatedBy:      caller.UserID,
		Name:           input.Name,
		PhoneEncrypted: s.keyring.EncryptString(input.Phone),
		Company:        input.Company,
		Purpose:        input.Purpose,
		PhotoID:        input.PhotoID,
		WalkIn:         isWalkIn(caller, input, tx.Now),
		WindowStart:    input.WindowStart,
		WindowEnd:      input.WindowEnd,
		CreatedAt:      tx.Now,
	})
	if err != nil {
		return fmt.Errorf("insert visitor id=%s: %w", input.ID, err)
	}
	if rowCount == 0 {
		return problem.NewIDConflict(input.ID)
	}
	visit, err := s.loadVisit(ctx, tx, caller, input.ID)
	if err != nil {
		return err
	}
	return s.routeVisit(ctx, tx, caller, visit, input.Approve)
}

func isWalkIn(caller identity.Caller, input Input, now time.Time) bool {
	return input.HostID != caller.UserID && caller.CanGuardSite(input.SiteID) &&
		input.WindowStart.Before(now.Add(walkInLeadTime))
}

func authorizeInput(ctx context.Context, tx *postgres.Tx, caller identity.Caller, host postgres.User, input Input) error {
	if err := tx.RequireActiveSite(ctx, caller.Organization.ID, input.SiteID); err != nil {
		return err
	}
	if !host.Active {
		return problem.NewNotFound("host", input.HostID).WithField("hostId")
	}
	if host.ID != caller.UserID {
		if input.Approve {
			return problem.New(problem.Forbidden, "notHost", "Only the host can approve a visit while booking it.",
				"approve=true requires hostId=%s to be the caller", host.ID)
		}
		if caller.HasRole(identity.RoleGuard) && !caller.CanGuardSite(input.SiteID) && !caller.CanSupervise(host.ReportingHeadID) {
			return problem.New(problem.Forbidden, "siteNotAssigned", "You can register other people's visitors only at your own sites.",
				"userId=%s does not guard siteId=%s", caller.UserID, input.SiteID).WithField("siteId")
		}
	}
	if input.PhotoID == nil {
		return nil
	}
	isUploader, err := isPhotoUploader(ctx, tx, caller, *input.PhotoID)
	if err == nil && !isUploader {
		return problem.NewNotFound("photo", *input.PhotoID).WithField("photoId")
	}
	return err
}

func (s *Service) routeVisit(ctx context.Context, tx *postgres.Tx, caller identity.Caller, visit Visit, approve bool) error {
	summary := summarizeVisit(visit, caller.Organization.Location)
	if approve {
		if err := recordAudit(ctx, tx, caller, visit.ID, "visitorApproved", "Booked and approved a visit: "+summary); err != nil {
			return err
		}
		return s.ApplyDecision(ctx, tx, caller, visit.ID, approval.StatusApproved)
	}
	auditSummary := fmt.Sprintf("Registered a visit for %s: %s", visit.HostName, summary)
	if err := recordAudit(ctx, tx, caller, visit.ID, "visitorRegistered", auditSummary); err != nil {
		return err
	}
	s.publishChange(tx, visit.Visitor)
	return s.approvals.Open(ctx, tx, approval.Request{
		ID: visit.ID, OrganizationID: visit.OrganizationID, Kind: approval.KindVisitor,
		RequesterID: caller.UserID, RoutingUserID: visit.HostID, Summary: summary, IsUrgent: visit.WalkIn,
	})
}
