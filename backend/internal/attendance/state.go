package attendance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/attendance/workday"
	"lintel/internal/calendar"
	"lintel/internal/identity"
	"lintel/internal/postgres"
)

// PunchState is what a person needs to know before their next punch.
type PunchState struct {
	IsPunchedIn         bool
	IsDirectionRequired bool
	// LastEvent is the latest listed event of the last few days.
	LastEvent *Event
	// AutoOutAt is set while the person is punched in, or a direction is required.
	AutoOutAt *time.Time
	// WorkedMinutes is that of the shift that is open or ended today, or else of today.
	WorkedMinutes int
}

// PunchSite is a site with its gates, without any secret or tag ID.
type PunchSite struct {
	postgres.Site
	Gates []postgres.ListPunchGatesRow
}

// GetPunchState returns the caller's state. It is derived, so it does not wait for the job.
func (s *Service) GetPunchState(ctx context.Context, caller identity.Caller) (PunchState, error) {
	now := s.db.Now()
	workDate := calendar.GetDate(now, caller.Organization.Location)
	scope := postgres.ListAccessEventsSinceParams{
		OrganizationID: caller.Organization.ID, UserID: caller.UserID, FromDate: workDate.AddDate(0, 0, -maxSpanDays),
	}
	events, err := s.db.ListAccessEventsSince(ctx, scope)
	if err != nil {
		return PunchState{}, fmt.Errorf("list access events of userId=%s: %w", caller.UserID, err)
	}
	days, err := s.db.ListAttendanceDaysSince(ctx, postgres.ListAttendanceDaysSinceParams(scope))
	if err != nil {
		return PunchState{}, fmt.Errorf("list attendance days of userId=%s: %w", caller.UserID, err)
	}

	var state PunchState
	result := (&window{events: events}).derive(now)
	lastListed := getLastListedEvent(events)
	lastEventID := lastListed.ID
	if lastListed.LocalDate.Equal(workDate) {
		workDate = lastListed.WorkDate
	}
	if interval, isOpen := result.GetOpenInterval(); isOpen {
		state.IsPunchedIn, state.AutoOutAt = true, &interval.End
		workDate, lastEventID = interval.Date, interval.InID
	}
	if autoOutAt, isAmbiguous := result.GetAmbiguousAutoOut(now); isAmbiguous {
		state.IsDirectionRequired, state.AutoOutAt = true, &autoOutAt
	}
	if day, ok := findDayRow(days, workDate); ok {
		state.WorkedMinutes = day.WorkedMinutes
	}
	if lastEventID == uuid.Nil {
		return state, nil
	}
	lastEvent, err := s.getEvent(ctx, s.db.Queries, postgres.GetAccessEventParams{
		OrganizationID: caller.Organization.ID, UserID: caller.UserID, ID: lastEventID,
	})
	state.LastEvent = &lastEvent
	return state, err
}

// getLastListedEvent returns the zero value when none of events is listed.
func getLastListedEvent(events []postgres.AccessEvent) postgres.AccessEvent {
	var last postgres.AccessEvent
	for _, event := range events {
		outcome := workday.Outcome(event.Outcome)
		isListed := outcome == workday.OutcomeCounted || outcome == workday.OutcomeMissingIn
		if isListed && !IsVoided(event) && event.At.After(last.At) {
			last = event
		}
	}
	return last
}

// ListPunchSites returns the sites at which the caller may punch.
func (s *Service) ListPunchSites(ctx context.Context, caller identity.Caller) ([]PunchSite, error) {
	sites, err := s.db.ListPunchSites(ctx, caller.Organization.ID)
	if err != nil {
		return nil, fmt.Errorf("list sites: %w", err)
	}
	gates, err := s.db.ListPunchGates(ctx, caller.Organization.ID)
	if err != nil {
		return nil, fmt.Errorf("list gates: %w", err)
	}
	gatesBySiteID := map[uuid.UUID][]postgres.ListPunchGatesRow{}
	for _, gate := range gates {
		gatesBySiteID[gate.SiteID] = append(gatesBySiteID[gate.SiteID], gate)
	}
	punchSites := make([]PunchSite, len(sites))
	for index, site := range sites {
		punchSites[index] = PunchSite{Site: site, Gates: gatesBySiteID[site.ID]}
	}
	return punchSites, nil
}
