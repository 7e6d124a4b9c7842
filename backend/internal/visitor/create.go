package visitor

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// walkInLeadTime allows for a guard's phone whose clock is ahead of the server's.
const walkInLeadTime = 5 * time.Minute

// CreateVisit registers a visit, and either approves it or asks its host to.
func (s *Service) CreateVisit(ctx context.Context, caller identity.Caller, input Input) (Visit, error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (Visit, error) {
		// A retry is answered before validation, since its window may have ended meanwhile.
		if visit, isFound, err := s.findCreatedVisit(ctx, tx, caller, input.ID); isFound || err != nil {
			return visit, err
		}
		isInserted, err := s.insertVisit(ctx, tx, caller, input)
		if err != nil {
			return Visit{}, err
		}
		visit, isFound, err := s.findCreatedVisit(ctx, tx, caller, input.ID)
		if err == nil && !isFound {
			err = problem.NewIDConflict(input.ID)
		}
		if err != nil || !isInserted {
			return visit, err
		}
		if err := s.routeVisit(ctx, tx, caller, visit, input.Approve); err != nil {
			return Visit{}, err
		}
		return s.loadVisit(ctx, tx, caller, input.ID)
	})
}

func (s *Service) findCreatedVisit(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID,
) (_ Visit, isFound bool, _ error) {
	visits, err := s.LoadVisits(ctx, tx, caller, []uuid.UUID{id})
	if err != nil || len(visits) == 0 || visits[0].CreatedBy != caller.UserID {
		return Visit{}, false, err
	}
	return visits[0], true, nil
}

func (s *Service) insertVisit(ctx context.Context, tx *postgres.Tx, caller identity.Caller, input Input) (isInserted bool, _ error) {
	input, err := normalizeInput(input, tx.Now)
	if err != nil {
		return false, err
	}
	if err := authorizeInput(ctx, tx, caller, input); err != nil {
		return false, err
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
		return false, fmt.Errorf("insert visitor id=%s: %w", input.ID, err)
	}
	return rowCount == 1, nil
}

func isWalkIn(caller identity.Caller, input Input, now time.Time) bool {
	return input.HostID != caller.UserID && caller.CanGuardSite(input.SiteID) &&
		input.WindowStart.Before(now.Add(walkInLeadTime))
}

func authorizeInput(ctx context.Context, tx *postgres.Tx, caller identity.Caller, input Input) error {
	site, err := tx.GetSite(ctx, postgres.GetSiteParams{OrganizationID: caller.Organization.ID, ID: input.SiteID})
	if postgres.IsNoRows(err) || site.ArchivedAt != nil {
		return problem.NewNotFound("site", input.SiteID).WithField("siteId")
	}
	if err != nil {
		return fmt.Errorf("get site id=%s: %w", input.SiteID, err)
	}
	// The lock keeps a concurrent deactivation from missing this visit.
	host, err := tx.LockUser(ctx, postgres.LockUserParams{OrganizationID: caller.Organization.ID, ID: input.HostID})
	if err != nil && !postgres.IsNoRows(err) {
		return fmt.Errorf("lock host id=%s: %w", input.HostID, err)
	}
	if !host.Active {
		return problem.NewNotFound("host", input.HostID).WithField("hostId")
	}
	if host.ID != caller.UserID {
		if input.Approve {
			return problem.New(problem.Forbidden, "notHost", "Only the host can approve a visit while booking it.",
				"approve=true requires hostId=%s to be the caller", host.ID)
		}
		if caller.HasRole(identity.RoleGuard) && !caller.CanGuardSite(site.ID) && !caller.CanSupervise(host.ReportingHeadID) {
			return problem.New(problem.Forbidden, "siteNotAssigned", "You can register other people's visitors only at your own sites.",
				"userId=%s does not guard siteId=%s", caller.UserID, site.ID).WithField("siteId")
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
