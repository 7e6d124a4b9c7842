package attendance

import (
	"context"
	"time"

	"github.com/google/uuid"

	"lintel/internal/attendance/workday"
	"lintel/internal/calendar"
	"lintel/internal/identity"
	"lintel/internal/optional"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// PunchStatus is the server's verdict on a punch.
type PunchStatus string

// The verdicts. Only a queued punch is answered as rejected; an online one gets an error.
const (
	PunchAccepted  PunchStatus = "accepted"
	PunchDuplicate PunchStatus = "duplicate"
	PunchRejected  PunchStatus = "rejected"
)

// PunchInput is a punch made on the person's own phone.
type PunchInput struct {
	ID        uuid.UUID
	Proof     Proof
	Direction workday.Direction
	Fix       *Fix
}

// PunchResult is the verdict on a stored punch. A duplicate's Event is the punch that counts.
type PunchResult struct {
	Status PunchStatus
	Event  Event
}

// Punch records the caller's punch at the server's time.
func (s *Service) Punch(ctx context.Context, caller identity.Caller, input PunchInput) (PunchResult, error) {
	return s.submitPunch(ctx, caller, input, delivery{})
}

// delivery says how a punch reached the server. Its zero value is an online punch.
type delivery struct {
	isQueued bool
	// at is zero when the punch takes the server's time.
	at            time.Time
	reviewReasons []string
}

func (d delivery) lockWindow(ctx context.Context, tx *postgres.Tx, caller identity.Caller) (*window, error) {
	if d.at.IsZero() {
		return lockLatestWindow(ctx, tx, caller.Organization, caller.UserID)
	}
	return lockWindow(ctx, tx, caller.Organization.ID, caller.UserID, calendar.GetDate(d.at, caller.Organization.Location))
}

// submitPunch stores a punch at most once. Its ID is looked up only after a failure: a new punch
// saves that query, and a retry still gets its record when the gate or policy has since changed.
func (s *Service) submitPunch(ctx context.Context, caller identity.Caller, input PunchInput, origin delivery) (PunchResult, error) {
	result, err := postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (PunchResult, error) {
		return s.validateAndRecord(ctx, tx, caller, input, origin)
	})
	if postgres.IsConstraintViolation(err, "access_events_pkey") {
		err = problem.NewIDConflict(input.ID)
	}
	if _, isRefusal := problem.From(err); isRefusal {
		return s.refuseUnlessStored(ctx, caller, input.ID, err)
	}
	return result, err
}

// refuseUnlessStored returns refusal, or the duplicate verdict when the caller's punch id is stored.
func (s *Service) refuseUnlessStored(ctx context.Context, caller identity.Caller, id uuid.UUID, refusal error) (PunchResult, error) {
	stored, err := s.getDuplicateResult(ctx, s.db.Queries, caller.Organization.ID, caller.UserID, id)
	if postgres.IsNoRows(err) {
		return PunchResult{}, refusal
	}
	return stored, err
}

func (s *Service) validateAndRecord(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, input PunchInput, origin delivery,
) (PunchResult, error) {
	organization := caller.Organization
	gateQuery, err := input.Proof.buildGateQuery(organization.ID)
	if err != nil {
		return PunchResult{}, err
	}
	position, err := getUsablePosition(input.Fix, input.Proof.Method)
	if err != nil {
		return PunchResult{}, err
	}

	var gates []postgres.FindGateByProofRow
	tx.QueueFindGateByProof(&gates, gateQuery)
	w, err := origin.lockWindow(ctx, tx, caller)
	if err != nil {
		return PunchResult{}, err
	}
	gate, err := s.verifyProof(input.Proof, gates)
	if err != nil {
		return PunchResult{}, err
	}

	fence := geofence{center: Position{Lat: gate.Lat, Lng: gate.Lng}, radiusM: float64(gate.RadiusM), isRequired: organization.GeofenceRequired}
	status, err := fence.checkPosition(position)
	if err != nil {
		return PunchResult{}, err
	}
	reviewReasons := append([]string{}, origin.reviewReasons...)
	if status == locationUnverified && fence.isRequired {
		reviewReasons = append(reviewReasons, reasonLocationUnverified)
	}

	return s.recordPunch(ctx, tx, organization, w, Event{
		AccessEvent: postgres.AccessEvent{
			ID: input.ID, GateID: gate.ID, SiteID: gate.SiteID, At: origin.at, Method: string(input.Proof.Method),
			RequestedDirection: optional.OmitZero(string(input.Direction)), OfflineQueued: origin.isQueued,
			LocationStatus: new(string(status)), ReviewReasons: reviewReasons,
		},
		GateName: gate.Name, SiteName: gate.SiteName, Position: position,
	})
}
