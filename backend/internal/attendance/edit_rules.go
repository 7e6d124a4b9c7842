package attendance

import (
	"cmp"
	"context"
	"errors"
	"strings"
	"time"

	"lintel/internal/attendance/workday"
	"lintel/internal/calendar"
	"lintel/internal/identity"
	"lintel/internal/optional"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// validateEdit returns the interval that edit asks for. A mark without times has only its Date.
func validateEdit(ctx context.Context, tx *postgres.Tx, caller identity.Caller, w *window, edit Edit) (workday.Interval, error) {
	location := caller.Organization.Location
	if edit.Kind == KindSupervisorMark && w.userID == caller.UserID {
		return workday.Interval{}, problem.New(problem.Forbidden, "ownMark",
			"You can't mark your own attendance. Request a correction instead.", "userId=%s is the caller", w.userID)
	}
	if err := edit.checkFields(calendar.GetDate(tx.Now, location)); err != nil {
		return workday.Interval{}, err
	}
	requested, err := edit.resolveInterval(location)
	if err != nil {
		return requested, err
	}

	intervals := w.derive(tx.Now).CountedIntervals
	if edit.Kind == KindCorrection {
		return requested, cmp.Or(checkCorrection(requested, intervals, tx.Now), checkOverlap(requested, intervals))
	}
	fullLeaveDates, err := listFullLeaveDates(ctx, tx, postgres.ListApprovedLeaveDaysParams{
		OrganizationID: w.organizationID, UserID: w.userID, FromDate: edit.Date, ToDate: edit.Date,
	})
	if err != nil {
		return requested, err
	}
	return requested, cmp.Or(checkMark(edit.Date, intervals, len(fullLeaveDates) > 0), checkOverlap(requested, intervals))
}

func (e Edit) checkFields(today time.Time) error {
	date := e.Date.Format(time.DateOnly)
	switch {
	case strings.TrimSpace(e.Reason) == "":
		return problem.New(problem.Invalid, "fieldRequired", "Give a reason.", "reason is blank").WithField("reason")
	case e.Date.After(today):
		return problem.New(problem.Invalid, "futureDate", "Choose today or an earlier date.",
			"date=%s is after today=%s", date, today.Format(time.DateOnly)).WithField("date")
	case e.Date.Before(today.AddDate(0, 0, -maxRecordAgeDays)):
		return problem.New(problem.Invalid, "dateTooOld", "Choose a date within the last year.",
			"date=%s is more than %d days old", date, maxRecordAgeDays).WithField("date")
	default:
		return nil
	}
}

func (e Edit) resolveInterval(location *time.Location) (workday.Interval, error) {
	interval := workday.Interval{Date: e.Date}
	if e.InTime == nil && e.OutTime == nil {
		return interval, nil
	}
	inText, outText := optional.GetOrZero(e.InTime), optional.GetOrZero(e.OutTime)
	inTime, inErr := time.Parse(calendar.WallClockLayout, inText)
	outTime, outErr := time.Parse(calendar.WallClockLayout, outText)
	if errors.Join(inErr, outErr) != nil {
		return interval, problem.New(problem.Invalid, "incompleteTimes", "Give both an in time and an out time.",
			"inTime=%q and outTime=%q are not both HH:MM", inText, outText).WithField("outTime")
	}

	outDate := e.Date
	if outTime.Before(inTime) {
		outDate = e.Date.AddDate(0, 0, 1)
	}
	interval.Start, interval.End = combineDateAndTime(e.Date, inTime, location), combineDateAndTime(outDate, outTime, location)
	if !interval.End.After(interval.Start) {
		return interval, problem.New(problem.Invalid, "emptyInterval", "The out time must differ from the in time.",
			"inTime=%s to outTime=%s has no duration", inText, outText).WithField("outTime")
	}
	return interval, nil
}

func combineDateAndTime(date, wallClock time.Time, location *time.Location) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), wallClock.Hour(), wallClock.Minute(), 0, 0, location).UTC()
}

func checkCorrection(requested workday.Interval, intervals []workday.Interval, now time.Time) error {
	if requested.End.After(now) {
		return problem.New(problem.Invalid, "futureTime", "The out time can't be in the future.",
			"outTime is at %s, after now=%s", requested.End.Format(time.RFC3339), now.Format(time.RFC3339)).WithField("outTime")
	}
	for _, interval := range intervals {
		if interval.Kind == workday.KindOpen && interval.Date.Equal(requested.Date) {
			return problem.New(problem.Invalid, "intervalOpen", "This day can be corrected after punching out.",
				"date=%s has an open interval", requested.Date.Format(time.DateOnly)).WithField("date")
		}
	}
	return nil
}

// checkMark refuses a mark that would have no effect.
func checkMark(date time.Time, intervals []workday.Interval, isFullLeave bool) error {
	if isFullLeave {
		return problem.New(problem.Invalid, "onLeave", "This person is on leave that day.",
			"date=%s has full-day leave", date.Format(time.DateOnly)).WithField("date")
	}
	for _, interval := range intervals {
		if interval.Kind != workday.KindMark && interval.Date.Equal(date) {
			return problem.New(problem.Invalid, "alreadyRecorded", "This day already has hours. Correct it instead.",
				"date=%s has an interval", date.Format(time.DateOnly)).WithField("date")
		}
	}
	return nil
}

func checkOverlap(requested workday.Interval, intervals []workday.Interval) error {
	for _, interval := range intervals {
		if !interval.Date.Equal(requested.Date) && interval.OverlapsEdit(requested.Start, requested.End) {
			field := "outTime"
			if interval.Date.Before(requested.Date) {
				field = "inTime"
			}
			return problem.New(problem.Invalid, "overlapsOtherDay",
				"These times overlap the hours of "+calendar.FormatDate(interval.Date)+".",
				"inTime to outTime overlaps an interval of date=%s", interval.Date.Format(time.DateOnly)).WithField(field)
		}
	}
	return nil
}
