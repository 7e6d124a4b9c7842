// Package workday derives one person's attendance days from punches, corrections and marks.
// It is pure: the same Input gives the same Result, in whatever order the punches arrived.
package workday

import (
	"time"

	"github.com/google/uuid"
)

// Direction is the direction of a punch.
type Direction string

// The directions. A punch with DirectionAuto flips the state.
const (
	DirectionAuto Direction = ""
	DirectionIn   Direction = "in"
	DirectionOut  Direction = "out"
)

// Punch is a punch as it was received.
type Punch struct {
	ID uuid.UUID
	At time.Time
	// LocalDate is the organization's calendar date at At.
	LocalDate time.Time
	Direction Direction
	// Limit is the duration after which an interval that this punch opens closes automatically.
	Limit  time.Duration
	SiteID uuid.UUID
}

// Correction is an approved correction.
type Correction struct {
	Date        time.Time
	Start, End  time.Time
	RequestedAt time.Time
	// EditorID is the supervisor who made it, or uuid.Nil when the person requested it.
	EditorID uuid.UUID
}

// Mark is a supervisor's mark. One without times has a zero Start and End, and counts Minutes.
type Mark struct {
	Date       time.Time
	Start, End time.Time
	Minutes    int
	EditorID   uuid.UUID
}

// Input is everything that a person's days depend on.
type Input struct {
	Punches []Punch
	// Corrections are in order of approval.
	Corrections    []Correction
	Marks          []Mark
	FullLeaveDates []time.Time
	Now            time.Time
}

// Result is what Derive computes.
type Result struct {
	// Punches are in (At, ID) order. Their work dates never decrease, and nothing before the first
	// punch of a work date affects that punch or a later one, so Input may start at any work date.
	Punches []ResolvedPunch
	// PunchedIntervals are the intervals of the punches alone, in time order.
	PunchedIntervals []Interval
	// CountedIntervals remain after corrections and marks, in order of start.
	CountedIntervals []Interval
	// Days are in date order.
	Days []Day
}

// Derive computes the days of input.
func Derive(input Input) Result {
	punches, punchedIntervals := pairPunches(input.Punches, input.Now)
	intervals := applyCorrections(punchedIntervals, input.Corrections)
	intervals, untimedMarks := applyMarks(intervals, input.Marks, input.FullLeaveDates)
	sortByStart(intervals)
	return Result{
		Punches:          punches,
		PunchedIntervals: punchedIntervals,
		CountedIntervals: intervals,
		Days:             buildDays(intervals, untimedMarks),
	}
}

// GetOpenInterval returns the interval in which the person is punched in, if there is one.
func (r Result) GetOpenInterval() (Interval, bool) {
	last := getLast(r.PunchedIntervals)
	return last, last.Kind == KindOpen
}

// GetAmbiguousAutoOut returns the time of an automatic out so recent that a punch at now could be
// either the late exit or the start of a new shift.
func (r Result) GetAmbiguousAutoOut(now time.Time) (time.Time, bool) {
	last := getLast(r.PunchedIntervals)
	hasPunchSince := getLast(r.Punches).At.After(last.End)
	return last.End, last.isRecentAutoOut(now) && !hasPunchSince
}

// getLast returns the last element of values, or the zero value when there is none.
func getLast[T any](values []T) T {
	var last T
	if len(values) > 0 {
		last = values[len(values)-1]
	}
	return last
}
