package visitor

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/audit"
	"lintel/internal/guardpost"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// Scan is a pass that a guard scanned or typed at a gate.
type Scan struct {
	ID       uuid.UUID
	PassCode string
	GateID   uuid.UUID
	Mode     ScanMode
}

// ScanResult is the verdict on a scan. A denial is a result, not an error, because it is stored.
type ScanResult struct {
	Outcome string
	// Denial is set when Outcome is OutcomeDenied.
	Denial *problem.Error
	// Visit is nil when it is unknown or at a site that the caller does not guard.
	Visit *Visit
}

// event is a scan, or a check-in or check-out without a pass, which has no gate.
type event struct {
	id           uuid.UUID
	mode         ScanMode
	siteID       uuid.UUID
	gateID       *uuid.UUID
	locationName string
}

// ScanPass checks a visitor in or out by their pass code.
func (s *Service) ScanPass(ctx context.Context, caller identity.Caller, scan Scan) (ScanResult, error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (ScanResult, error) {
		gate, err := guardpost.RequireGate(ctx, tx, caller, scan.GateID)
		if err != nil {
			return ScanResult{}, err
		}
		id, err := tx.LockVisitorByPassCode(ctx, postgres.LockVisitorByPassCodeParams{
			OrganizationID: caller.Organization.ID, PassCodeHmac: s.hashPassCode(scan.PassCode),
		})
		if postgres.IsNoRows(err) {
			return denyUnknownPass(ctx, tx, caller, gate)
		}
		if err != nil {
			return ScanResult{}, fmt.Errorf("lock visitor by pass code: %w", err)
		}
		visit, err := s.loadVisit(ctx, tx, caller, id)
		if err != nil {
			return ScanResult{}, err
		}
		return s.processEvent(ctx, tx, caller, visit, event{
			id: scan.ID, mode: scan.Mode, siteID: gate.SiteID, gateID: &gate.ID,
			locationName: gate.Name + ", " + gate.SiteName,
		})
	})
}

func denyUnknownPass(ctx context.Context, tx *postgres.Tx, caller identity.Caller, gate guardpost.Gate) (ScanResult, error) {
	denial := problem.New(problem.Invalid, "unknownPass", "Pass not recognized",
		"passCode matches no visitor of organizationId=%s", caller.Organization.ID).WithField("passCode")
	return ScanResult{Outcome: OutcomeDenied, Denial: denial}, audit.Record(ctx, tx, audit.Entry{
		OrganizationID: caller.Organization.ID, ActorID: caller.UserID, Category: audit.CategoryDeniedScans,
		Action: "passDenied", Summary: "Denied an unknown pass at " + gate.Name,
	})
}

// RecordEvent checks a visitor in or out without their pass. mode is ScanIn or ScanOut.
func (s *Service) RecordEvent(
	ctx context.Context, caller identity.Caller, visitorID, eventID uuid.UUID, mode ScanMode,
) (ScanResult, error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (ScanResult, error) {
		if err := tx.LockVisitor(ctx, postgres.LockVisitorParams{OrganizationID: caller.Organization.ID, ID: visitorID}); err != nil {
			return ScanResult{}, fmt.Errorf("lock visitor id=%s: %w", visitorID, err)
		}
		visit, err := s.loadVisit(ctx, tx, caller, visitorID)
		if err != nil {
			return ScanResult{}, err
		}
		if !mayRecord(caller, visit.Visitor, mode) {
			return ScanResult{}, problem.NewForbidden("userId=%s may not record direction=%s for visitor id=%s",
				caller.UserID, mode, visitorID)
		}
		if visit.PassCode == nil {
			return ScanResult{}, problem.New(problem.Invalid, "visitNotApproved", "This visit hasn't been approved.",
				"visitor id=%s has status=%s and no pass", visitorID, visit.Status)
		}
		return s.processEvent(ctx, tx, caller, visit, event{id: eventID, mode: mode, siteID: visit.SiteID, locationName: visit.SiteName})
	})
}

// processEvent requires the visit's row lock.
func (s *Service) processEvent(ctx context.Context, tx *postgres.Tx, caller identity.Caller, visit Visit, event event) (ScanResult, error) {
	verdict, isRetry, err := storeVerdict(ctx, tx, caller, visit.Visitor, event)
	if err != nil {
		return ScanResult{}, err
	}
	if !isRetry {
		if err := s.applyVerdict(ctx, tx, caller, visit, event, verdict); err != nil {
			return ScanResult{}, err
		}
	}
	result := ScanResult{Outcome: verdict.outcome}
	if verdict.outcome == OutcomeDenied {
		result.Denial = newDenialError(*verdict.denialReason, visit)
	}
	if mayRead(caller, visit) {
		visit, err = s.loadVisit(ctx, tx, caller, visit.ID)
		result.Visit = &visit
	}
	return result, err
}

// storeVerdict evaluates and stores the event, or returns the verdict of the event that it retries.
func storeVerdict(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, visit postgres.Visitor, event event,
) (_ verdict, isRetry bool, _ error) {
	result := evaluateScan(visit, event.siteID, event.mode, tx.Now)
	rowCount, err := tx.InsertVisitorEvent(ctx, postgres.InsertVisitorEventParams{
		ID: event.id, OrganizationID: visit.OrganizationID, VisitorID: visit.ID, SiteID: event.siteID, GateID: event.gateID,
		RecordedBy: caller.UserID, Outcome: result.outcome, DenialReason: result.denialReason, At: tx.Now,
	})
	if err != nil {
		return verdict{}, false, fmt.Errorf("insert visitor event id=%s: %w", event.id, err)
	}
	if rowCount == 1 {
		return result, false, nil
	}
	stored, err := tx.GetVisitorEvent(ctx, postgres.GetVisitorEventParams{
		OrganizationID: visit.OrganizationID, ID: event.id, VisitorID: visit.ID, RecordedBy: caller.UserID,
	})
	if postgres.IsNoRows(err) {
		return verdict{}, false, problem.NewIDConflict(event.id)
	}
	if err != nil {
		return verdict{}, false, fmt.Errorf("get visitor event id=%s: %w", event.id, err)
	}
	return verdict{stored.Outcome, stored.DenialReason}, true, nil
}

func (s *Service) applyVerdict(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, visit Visit, event event, verdict verdict,
) error {
	presence := postgres.SetVisitorPresenceParams{OrganizationID: visit.OrganizationID, ID: visit.ID}
	var action, summary string
	switch verdict.outcome {
	case OutcomeUnchanged, OutcomeVerified:
		return nil
	case OutcomeDenied:
		s.publishChange(tx, visit.Visitor)
		return audit.Record(ctx, tx, buildDenialAuditEntry(caller, visit, event, *verdict.denialReason))
	case OutcomeCheckedIn:
		presence.Status, presence.InAt = StatusCheckedIn, &tx.Now
		action, summary = "visitorCheckedIn", fmt.Sprintf("Checked in %s at %s", visit.Name, event.locationName)
		if err := s.notifications.Send(ctx, tx, buildArrivalMessage(caller, visit, event, tx.Now)); err != nil {
			return err
		}
	case OutcomeCheckedOut:
		presence.Status, presence.InAt, presence.OutAt = StatusCheckedOut, visit.InAt, &tx.Now
		action, summary = "visitorCheckedOut", fmt.Sprintf("Checked out %s at %s", visit.Name, event.locationName)
	}
	if err := tx.SetVisitorPresence(ctx, presence); err != nil {
		return fmt.Errorf("set status=%s on visitor id=%s: %w", presence.Status, visit.ID, err)
	}
	s.publishChange(tx, visit.Visitor)
	return recordAudit(ctx, tx, caller, visit.ID, action, summary)
}
