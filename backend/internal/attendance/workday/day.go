package workday

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
)

// Status is the status of an attendance day.
type Status string

// The statuses. Derive gives the first three; leave and absence are added when days are read.
const (
	StatusPresent   Status = "present"
	StatusAutoOut   Status = "autoOut"
	StatusCorrected Status = "corrected"
	StatusLeave     Status = "leave"
	StatusAbsent    Status = "absent"
)

// Source tells who produced an event or a day.
type Source string

// The sources.
const (
	SourceSelf       Source = "self"
	SourceSupervisor Source = "supervisor"
	SourceAuto       Source = "auto"
)

// Day is a worked or marked date. A time or an ID that does not apply is zero.
type Day struct {
	Date    time.Time
	Status  Status
	Source  Source
	FirstIn time.Time
	LastOut time.Time
	// WorkedMinutes excludes the open interval.
	WorkedMinutes int
	OpenSince     time.Time
	AutoOutAt     time.Time
	// SiteID is the site of the latest in.
	SiteID   uuid.UUID
	EditorID uuid.UUID
}

// buildDays groups intervals, which are in order of start, by work date.
func buildDays(intervals []Interval, untimedMarks []Mark) []Day {
	intervalsByDate := map[time.Time][]Interval{}
	for _, interval := range intervals {
		intervalsByDate[interval.Date] = append(intervalsByDate[interval.Date], interval)
	}
	durationsByDate := sumDurationsByDate(intervals)

	days := make([]Day, 0, len(intervalsByDate)+len(untimedMarks))
	for date, dateIntervals := range intervalsByDate {
		days = append(days, buildDay(dateIntervals, durationsByDate[date]))
	}
	for _, mark := range untimedMarks {
		days = append(days, Day{
			Date: mark.Date, Status: StatusPresent, Source: SourceSupervisor,
			WorkedMinutes: mark.Minutes, EditorID: mark.EditorID,
		})
	}
	slices.SortFunc(days, func(a, b Day) int { return a.Date.Compare(b.Date) })
	return days
}

// sumDurationsByDate counts each instant once, for the closed interval that starts first.
func sumDurationsByDate(intervals []Interval) map[time.Time]time.Duration {
	durations := map[time.Time]time.Duration{}
	var countedUntil time.Time
	for _, interval := range intervals {
		if interval.Kind == KindOpen || !interval.End.After(countedUntil) {
			continue
		}
		durations[interval.Date] += min(interval.End.Sub(interval.Start), interval.End.Sub(countedUntil))
		countedUntil = interval.End
	}
	return durations
}

func buildDay(intervals []Interval, worked time.Duration) Day {
	day := Day{Date: intervals[0].Date, Status: StatusPresent, Source: SourceSelf, FirstIn: intervals[0].Start}
	var autoOutLimit time.Duration
	for _, interval := range intervals {
		day.SiteID = cmp.Or(interval.SiteID, day.SiteID)
		day.EditorID = cmp.Or(interval.EditorID, day.EditorID)
		if interval.End.After(day.LastOut) {
			day.LastOut = interval.End
		}
		switch interval.Kind {
		case KindOpen:
			day.OpenSince, day.AutoOutAt = interval.Start, interval.End
		case KindAutoClosed:
			autoOutLimit = interval.End.Sub(interval.Start)
		case KindCorrection:
			day.Status = StatusCorrected
		case KindPunched, KindMark:
		}
	}

	if day.EditorID != uuid.Nil {
		day.Source = SourceSupervisor
	}
	if autoOutLimit > 0 {
		day.Status, day.Source = StatusAutoOut, SourceAuto
		worked = min(worked, autoOutLimit)
	}
	if !day.OpenSince.IsZero() {
		day.LastOut = time.Time{}
	}
	day.WorkedMinutes = RoundToMinutes(worked)
	return day
}

// RoundToMinutes returns duration as the nearest whole number of minutes.
func RoundToMinutes(duration time.Duration) int {
	return int(duration.Round(time.Minute) / time.Minute)
}
