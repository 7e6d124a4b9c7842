package attendance

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/attendance/workday"
	"lintel/internal/optional"
	"lintel/internal/postgres"
)

// outcomeSuperseded hides an automatic out that a late punch has replaced.
const outcomeSuperseded workday.Outcome = "superseded"

// window holds the records of one locked user around a change. Its size depends on the age of the
// change, not on the length of the user's history.
type window struct {
	organizationID uuid.UUID
	userID         uuid.UUID
	// firstDate is the earliest day that the change can affect.
	firstDate      time.Time
	stored         postgres.AttendanceRecords
	fullLeaveDates []time.Time
	// events starts as a copy of stored.Events. A change edits it in place or appends to it.
	events []postgres.AccessEvent
}

func (w *window) derive(now time.Time) workday.Result {
	input := workday.Input{Punches: make([]workday.Punch, 0, len(w.events)), FullLeaveDates: w.fullLeaveDates, Now: now}
	for _, event := range w.events {
		if isAutoOut(event) || IsVoided(event) {
			continue
		}
		input.Punches = append(input.Punches, workday.Punch{
			ID: event.ID, At: event.At, LocalDate: event.LocalDate, SiteID: event.SiteID,
			Direction: workday.Direction(optional.GetOrZero(event.RequestedDirection)),
			Limit:     time.Duration(event.LimitHours) * time.Hour,
		})
	}
	for _, edit := range w.stored.Edits {
		start, end := optional.GetOrZero(edit.InAt), optional.GetOrZero(edit.OutAt)
		if RequestKind(edit.Kind) == KindSupervisorMark {
			input.Marks = append(input.Marks, workday.Mark{
				Date: edit.Date, Start: start, End: end, Minutes: *edit.RequestedMinutes, EditorID: edit.AuthorID,
			})
			continue
		}
		correction := workday.Correction{Date: edit.Date, Start: start, End: end, RequestedAt: edit.CreatedAt}
		if edit.AuthorID != w.userID {
			correction.EditorID = edit.AuthorID
		}
		input.Corrections = append(input.Corrections, correction)
	}
	return workday.Derive(input)
}

// findEvent returns the window's event with id, or nil. The pointer is valid until the next append.
func (w *window) findEvent(id uuid.UUID) *postgres.AccessEvent {
	for index := range w.events {
		if w.events[index].ID == id {
			return &w.events[index]
		}
	}
	return nil
}

// getNextInstant returns now, or the microsecond after the latest event if that is later. The clock
// is read before the lock is held, so without this a punch could sort before one that was already
// accepted, and both would be answered as accepted.
func (w *window) getNextInstant(now time.Time) time.Time {
	for _, event := range w.events {
		if !event.At.Before(now) {
			now = event.At.Add(time.Microsecond)
		}
	}
	return now
}

// listUnrecordedAutoOuts returns the automatically closed intervals that have no event yet.
func (w *window) listUnrecordedAutoOuts(result workday.Result) []workday.Interval {
	var intervals []workday.Interval
	for _, interval := range result.PunchedIntervals {
		isRecorded := func(event postgres.AccessEvent) bool { return isAutoOutOf(event, interval) }
		if interval.Kind == workday.KindAutoClosed && !slices.ContainsFunc(w.events, isRecorded) {
			intervals = append(intervals, interval)
		}
	}
	return intervals
}

func isAutoOut(event postgres.AccessEvent) bool {
	return workday.Source(event.Source) == workday.SourceAuto
}

func isAutoOutOf(event postgres.AccessEvent, interval workday.Interval) bool {
	return isAutoOut(event) && interval.Kind == workday.KindAutoClosed && interval.End.Equal(event.At)
}

// IsVoided reports whether a rejected review has removed event from the days.
func IsVoided(event postgres.AccessEvent) bool {
	return getReviewStatus(event) == approval.StatusRejected
}

func getReviewStatus(event postgres.AccessEvent) approval.Status {
	return approval.Status(optional.GetOrZero(event.ReviewStatus))
}
