package attendance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/attendance/workday"
	"lintel/internal/calendar"
	"lintel/internal/guardpost"
	"lintel/internal/identity"
	"lintel/internal/optional"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// Scan is a card scan that a guard has granted.
type Scan struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Gate      guardpost.Gate
	Method    string
	Direction workday.Direction
	// IsOwnCard means that the guard is the holder.
	IsOwnCard bool
}

// RecordScan records scan as its holder's punch in tx. The guard vouches for the holder's presence,
// so there is no geofence check. The writes are deferred: see postgres.Tx.Deferred.
func (s *Service) RecordScan(ctx context.Context, tx *postgres.Tx, organization identity.Organization, scan Scan) (PunchResult, error) {
	w, err := lockLatestWindow(ctx, tx, organization, scan.UserID)
	if err != nil {
		return PunchResult{}, err
	}
	punch := Event{
		AccessEvent: postgres.AccessEvent{
			ID: scan.ID, GateID: scan.Gate.ID, SiteID: scan.Gate.SiteID, Method: scan.Method,
			RequestedDirection: optional.OmitZero(string(scan.Direction)), CardScan: true, ReviewReasons: []string{},
		},
		GateName: scan.Gate.Name, SiteName: scan.Gate.SiteName,
	}
	// A guard can type their own code anywhere, so that scan equals a punch without a fix.
	if scan.IsOwnCard {
		punch.LocationStatus = new(string(locationUnverified))
		if organization.GeofenceRequired {
			punch.ReviewReasons = []string{reasonLocationUnverified}
		}
	}
	return s.recordPunch(ctx, tx, organization, w, punch)
}

// recordPunch appends a validated punch to w and saves it. A zero punch.At takes the server's time.
func (s *Service) recordPunch(
	ctx context.Context, tx *postgres.Tx, organization identity.Organization, w *window, punch Event,
) (result PunchResult, err error) {
	if w.findEvent(punch.ID) != nil {
		return PunchResult{}, problem.NewIDConflict(punch.ID)
	}
	if punch.RequestedDirection == nil {
		if autoOutAt, isAmbiguous := w.derive(tx.Now).GetAmbiguousAutoOut(tx.Now); isAmbiguous {
			return PunchResult{}, problem.New(problem.Conflict, "directionRequired", "Leaving now, or starting a shift?",
				"direction is required after the automatic out at %s", autoOutAt.Format(time.RFC3339))
		}
	}

	if punch.At.IsZero() {
		punch.At = w.getNextInstant(tx.Now)
	}
	punch.OrganizationID, punch.UserID, punch.Source = w.organizationID, w.userID, string(workday.SourceSelf)
	punch.LocalDate, punch.LimitHours = calendar.GetDate(punch.At, organization.Location), organization.AutoPunchOutHours
	if len(punch.ReviewReasons) > 0 {
		punch.ReviewStatus = new(string(approval.StatusPending))
	}
	if punch.Position != nil {
		if punch.LocationEncrypted, err = s.encryptPosition(*punch.Position); err != nil {
			return PunchResult{}, err
		}
	}

	w.events = append(w.events, punch.AccessEvent)
	if err := s.saveWindow(ctx, tx, w); err != nil {
		return PunchResult{}, err
	}
	punch.AccessEvent = *w.findEvent(punch.ID)
	if workday.Outcome(punch.Outcome) == workday.OutcomeDuplicate {
		return s.getDuplicateResult(ctx, tx.Queries, w.organizationID, w.userID, punch.ID)
	}
	return PunchResult{Status: PunchAccepted, Event: punch}, nil
}

// getDuplicateResult answers the stored punch id with itself, or with the punch that it repeats.
func (s *Service) getDuplicateResult(
	ctx context.Context, queries *postgres.Queries, organizationID, userID, id uuid.UUID,
) (PunchResult, error) {
	originalID, err := queries.GetOriginalPunchID(ctx, postgres.GetOriginalPunchIDParams{OrganizationID: organizationID, UserID: userID, ID: id})
	if err != nil {
		return PunchResult{}, fmt.Errorf("get original of punch id=%s: %w", id, err)
	}
	event, err := s.getEvent(ctx, queries, postgres.GetAccessEventParams{OrganizationID: organizationID, UserID: userID, ID: originalID})
	return PunchResult{Status: PunchDuplicate, Event: event}, err
}
