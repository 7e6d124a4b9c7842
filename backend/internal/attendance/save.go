package attendance

import (
	"context"
	"errors"
	"fmt"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/internal/attendance/workday"
	"lintel/internal/optional"
	"lintel/internal/postgres"
	"lintel/internal/realtime"
)

// rowChanges are the writes that make the stored rows of a window equal to their derivation.
type rowChanges struct {
	insertedEvents []postgres.AccessEvent
	updatedEvents  []postgres.AccessEvent
	upsertedDays   []postgres.AttendanceDay
	deletedDays    []postgres.AttendanceDay
	// latestSite is nil unless the site of the latest in has changed.
	latestSite *postgres.UpsertLatestPunchSiteParams
}

// RecomputeDays locks the user and derives their days again from fromDate on. Package leave calls
// it when approved leave changes, because full-day leave suspends a mark.
func (s *Service) RecomputeDays(ctx context.Context, tx *postgres.Tx, organizationID, userID uuid.UUID, fromDate time.Time) error {
	w, err := lockWindow(ctx, tx, organizationID, userID, fromDate)
	if err != nil {
		return err
	}
	return s.saveWindow(ctx, tx, w)
}

// saveWindow derives the window's days and writes what changed. The writes are deferred, so they
// share a round trip with the transaction's next statement, which is usually COMMIT.
func (s *Service) saveWindow(ctx context.Context, tx *postgres.Tx, w *window) error {
	changes := w.computeChanges(tx.Now)
	if err := writeChanges(ctx, tx.Deferred, changes); err != nil {
		return fmt.Errorf("write attendance records of userId=%s: %w", w.userID, err)
	}
	if err := s.saveReviews(ctx, tx, w); err != nil {
		return err
	}
	s.publishChange(tx, w.organizationID, w.userID)
	return nil
}

func (s *Service) publishChange(tx *postgres.Tx, organizationID, userID uuid.UUID) {
	audience := realtime.NewUserAudience(organizationID, userID)
	s.hub.Publish(tx, audience, realtime.TopicAttendance, realtime.TopicDashboard, realtime.TopicActivity)
}

func writeChanges(ctx context.Context, queries *postgres.Queries, changes rowChanges) error {
	var err error
	for _, event := range changes.insertedEvents {
		err = errors.Join(err, queries.InsertAccessEvent(ctx, postgres.InsertAccessEventParams(event)))
	}
	for _, event := range changes.updatedEvents {
		err = errors.Join(err, queries.UpdateAccessEvent(ctx, buildEventUpdate(event)))
	}
	for _, day := range changes.upsertedDays {
		err = errors.Join(err, queries.UpsertAttendanceDay(ctx, postgres.UpsertAttendanceDayParams(day)))
	}
	for _, day := range changes.deletedDays {
		err = errors.Join(err, queries.DeleteAttendanceDay(ctx, postgres.DeleteAttendanceDayParams{
			OrganizationID: day.OrganizationID, UserID: day.UserID, Date: day.Date,
		}))
	}
	if changes.latestSite != nil {
		err = errors.Join(err, queries.UpsertLatestPunchSite(ctx, *changes.latestSite))
	}
	return err
}

// buildEventUpdate selects the only columns of an event that ever change.
func buildEventUpdate(event postgres.AccessEvent) postgres.UpdateAccessEventParams {
	return postgres.UpdateAccessEventParams{
		OrganizationID: event.OrganizationID, ID: event.ID, LimitHours: event.LimitHours, ReviewStatus: event.ReviewStatus,
		Direction: event.Direction, Outcome: event.Outcome, WorkDate: event.WorkDate,
	}
}

// computeChanges sets the derived columns of w.events, and compares events and days with w.stored.
func (w *window) computeChanges(now time.Time) rowChanges {
	result := w.derive(now)
	w.resolveEvents(result)

	changes := rowChanges{insertedEvents: w.events[len(w.stored.Events):]}
	for index, storedEvent := range w.stored.Events {
		if buildEventUpdate(storedEvent) != buildEventUpdate(w.events[index]) {
			changes.updatedEvents = append(changes.updatedEvents, w.events[index])
		}
	}

	days := w.buildDayRows(result)
	for _, day := range days {
		if storedDay, _ := findDayRow(w.stored.Days, day.Date); !reflect.DeepEqual(storedDay, day) {
			changes.upsertedDays = append(changes.upsertedDays, day)
		}
	}
	for _, storedDay := range w.stored.Days {
		if _, isDerived := findDayRow(days, storedDay.Date); !isDerived && !storedDay.Date.Before(w.firstDate) {
			changes.deletedDays = append(changes.deletedDays, storedDay)
		}
	}
	if siteID := getLatestSiteID(days); siteID != uuid.Nil && siteID != getLatestSiteID(w.stored.Days) {
		changes.latestSite = &postgres.UpsertLatestPunchSiteParams{OrganizationID: w.organizationID, UserID: w.userID, SiteID: siteID}
	}
	return changes
}

// getLatestSiteID returns the site of the latest of days that has one, or uuid.Nil.
func getLatestSiteID(days []postgres.AttendanceDay) uuid.UUID {
	var latest postgres.AttendanceDay
	for _, day := range days {
		if day.SiteID != nil && day.Date.After(latest.Date) {
			latest = day
		}
	}
	return optional.GetOrZero(latest.SiteID)
}

func (w *window) resolveEvents(result workday.Result) {
	punchesByID := make(map[uuid.UUID]*workday.ResolvedPunch, len(result.Punches))
	for index, punch := range result.Punches {
		punchesByID[punch.ID] = &result.Punches[index]
	}
	for index := range w.events {
		event := &w.events[index]
		if punch, isInput := punchesByID[event.ID]; isInput {
			event.Direction, event.Outcome, event.WorkDate = string(punch.Direction), string(punch.Outcome), punch.WorkDate
		} else if isAutoOut(*event) {
			resolveAutoOut(event, result.PunchedIntervals)
		}
	}
}

func resolveAutoOut(event *postgres.AccessEvent, intervals []workday.Interval) {
	event.Outcome = string(outcomeSuperseded)
	for _, interval := range intervals {
		if isAutoOutOf(*event, interval) {
			event.Outcome, event.WorkDate = string(workday.OutcomeCounted), interval.Date
		}
	}
}

func (w *window) buildDayRows(result workday.Result) []postgres.AttendanceDay {
	unrecordedAutoOuts := w.listUnrecordedAutoOuts(result)
	rows := make([]postgres.AttendanceDay, 0, len(result.Days))
	for _, day := range result.Days {
		if day.Date.Before(w.firstDate) {
			continue
		}
		rows = append(rows, postgres.AttendanceDay{
			OrganizationID: w.organizationID,
			UserID:         w.userID,
			Date:           day.Date,
			Status:         string(day.Status),
			Source:         string(day.Source),
			FirstIn:        optional.OmitZero(day.FirstIn),
			LastOut:        optional.OmitZero(day.LastOut),
			WorkedMinutes:  day.WorkedMinutes,
			OpenSince:      optional.OmitZero(day.OpenSince),
			AutoOutAt:      optional.OmitZero(day.AutoOutAt),
			SiteID:         optional.OmitZero(day.SiteID),
			EditorID:       optional.OmitZero(day.EditorID),
			HasUnrecordedAutoOut: slices.ContainsFunc(unrecordedAutoOuts, func(interval workday.Interval) bool {
				return interval.Date.Equal(day.Date)
			}),
		})
	}
	return rows
}

func findDayRow(rows []postgres.AttendanceDay, date time.Time) (postgres.AttendanceDay, bool) {
	for _, row := range rows {
		if row.Date.Equal(date) {
			return row, true
		}
	}
	return postgres.AttendanceDay{}, false
}
