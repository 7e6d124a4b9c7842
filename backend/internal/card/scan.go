package card

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/attendance"
	"lintel/internal/attendance/workday"
	"lintel/internal/guardpost"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// ScanRequest is what a guard read from a card.
type ScanRequest struct {
	ID         uuid.UUID
	CardNumber string
	TOTPCode   string
	GateID     uuid.UUID
	Method     string
	// An empty Direction flips the holder's state.
	Direction  workday.Direction
	VerifyOnly bool
}

// Verdict is the outcome of a scan. A denial is a Verdict and not an error, because it is committed.
type Verdict struct {
	Scan postgres.CardScan
	Gate guardpost.Gate
	// Holder includes the card. It is nil for an unknown card number.
	Holder *postgres.LockCardByNumberRow
	// Punch is nil for a denied or a verify-only scan.
	Punch *attendance.PunchResult
}

// Scan verifies a card, logs the scan and, when it is granted, records the holder's punch.
//
// A retry is decided like a new scan, fails on its duplicate ID and is rolled back. Only then is the
// stored verdict read, which spares every new scan that lookup.
func (s *Service) Scan(ctx context.Context, caller identity.Caller, request ScanRequest) (Verdict, error) {
	verdict, err := postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (Verdict, error) {
		return s.decideScan(ctx, tx, caller, request)
	})
	if !isIDConflict(err) {
		return verdict, err
	}
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (Verdict, error) {
		return s.loadVerdict(ctx, tx, caller, request)
	})
}

func isIDConflict(err error) bool {
	if failure, ok := problem.From(err); ok {
		return failure.Code == "idConflict"
	}
	return postgres.IsConstraintViolation(err, "card_scans_pkey") || postgres.IsConstraintViolation(err, "access_events_pkey")
}

func (s *Service) decideScan(ctx context.Context, tx *postgres.Tx, caller identity.Caller, request ScanRequest) (Verdict, error) {
	verdict, err := beginVerdict(ctx, tx, caller, request)
	if err != nil {
		return Verdict{}, err
	}
	if verdict.Holder == nil {
		return s.denyScan(ctx, tx, verdict, DeniedUnknownCard)
	}
	totpSecret, err := s.decryptSecret(verdict.Holder.Card)
	if err != nil {
		return Verdict{}, err
	}
	reason, step, err := checkCard(*verdict.Holder, totpSecret, removeSeparators(request.TOTPCode), tx.Now)
	if err != nil {
		return Verdict{}, err
	}
	if reason != notDenied {
		return s.denyScan(ctx, tx, verdict, reason)
	}

	if !request.VerifyOnly {
		punch, err := s.attendance.RecordScan(ctx, tx, caller.Organization, attendance.Scan{
			ID: request.ID, UserID: verdict.Holder.Card.UserID, Gate: verdict.Gate, Method: request.Method, Direction: request.Direction,
			IsOwnCard: verdict.Holder.Card.UserID == caller.UserID,
		})
		if err != nil {
			return Verdict{}, err
		}
		verdict.Punch, verdict.Scan.Direction = &punch, &punch.Event.Direction
	}
	return verdict, s.grantScan(ctx, tx, verdict, step)
}

// beginVerdict authorizes the gate, and locks the card and its holder, in one round trip.
func beginVerdict(ctx context.Context, tx *postgres.Tx, caller identity.Caller, request ScanRequest) (Verdict, error) {
	var gates []guardpost.Gate
	tx.QueueFindGateByProof(&gates, postgres.FindGateByProofParams{OrganizationID: caller.Organization.ID, GateID: &request.GateID})
	holder, err := tx.LockCardByNumber(ctx, postgres.LockCardByNumberParams{
		OrganizationID: caller.Organization.ID, CardNumber: removeSeparators(request.CardNumber),
	})
	isKnownCard := err == nil
	if !isKnownCard && !postgres.IsNoRows(err) {
		return Verdict{}, fmt.Errorf("lock the card of scan id=%s: %w", request.ID, err)
	}
	gate, err := guardpost.AuthorizeGate(caller, request.GateID, gates)
	if err != nil {
		return Verdict{}, err
	}

	verdict := Verdict{Gate: gate, Scan: postgres.CardScan{
		ID:             request.ID,
		OrganizationID: caller.Organization.ID,
		GuardID:        caller.UserID,
		GateID:         gate.ID,
		SiteID:         gate.SiteID,
		Method:         request.Method,
		At:             tx.Now,
	}}
	if isKnownCard {
		verdict.Holder, verdict.Scan.CardID, verdict.Scan.UserID = &holder, &holder.Card.ID, &holder.Card.UserID
	}
	return verdict, nil
}

// loadVerdict repeats a stored verdict, but only to the same guard, at the same gate, for the same card.
func (s *Service) loadVerdict(ctx context.Context, tx *postgres.Tx, caller identity.Caller, request ScanRequest) (Verdict, error) {
	verdict, err := beginVerdict(ctx, tx, caller, request)
	if err != nil {
		return Verdict{}, err
	}
	verdict.Scan, err = tx.GetRepeatedCardScan(ctx, postgres.GetRepeatedCardScanParams{
		OrganizationID: caller.Organization.ID, ID: request.ID, GuardID: caller.UserID, GateID: request.GateID, CardID: verdict.Scan.CardID,
	})
	if postgres.IsNoRows(err) {
		return Verdict{}, problem.NewIDConflict(request.ID)
	}
	if err != nil {
		return Verdict{}, fmt.Errorf("get scan id=%s: %w", request.ID, err)
	}
	if verdict.Scan.Direction == nil {
		return verdict, nil
	}
	punch, err := s.attendance.GetScanPunch(ctx, tx, caller.Organization.ID, *verdict.Scan.UserID, request.ID)
	verdict.Punch = &punch
	return verdict, err
}
