package workday

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// recentAutoOutWindow is how long after an automatic out a punch may still be that shift's exit.
const recentAutoOutWindow = 4 * time.Hour

// IntervalKind tells how an interval got its end.
type IntervalKind int

// The kinds of interval.
const (
	KindOpen IntervalKind = iota + 1
	KindPunched
	KindAutoClosed
	KindCorrection
	KindMark
)

// Interval is a continuous period of work that belongs to one work date.
type Interval struct {
	Kind  IntervalKind
	Date  time.Time
	Start time.Time
	// End of an open interval is the time at which it will close automatically.
	End time.Time
	// InID and SiteID come from the opening punch. They are uuid.Nil for corrections and marks.
	InID     uuid.UUID
	SiteID   uuid.UUID
	EditorID uuid.UUID
}

// Overlaps reports whether the interval shares any time with the period from start to end.
func (i Interval) Overlaps(start, end time.Time) bool {
	return i.Start.Before(end) && start.Before(i.End)
}

// OverlapsEdit is Overlaps for the whole minutes of a correction or mark. People see punches without
// their seconds, so an edit from 12:00 follows an out at 12:00:40.
func (i Interval) OverlapsEdit(start, end time.Time) bool {
	i.End = i.End.Truncate(time.Minute)
	return i.Overlaps(start, end)
}

func (i Interval) isRecentAutoOut(now time.Time) bool {
	return i.Kind == KindAutoClosed && now.Sub(i.End) < recentAutoOutWindow
}

func (i Interval) isReplacedBy(correction Correction) bool {
	// An open interval has no minutes yet, and the person must still be able to punch out of it.
	if !i.Date.Equal(correction.Date) || i.Kind == KindOpen {
		return false
	}
	isEarlierAutoOut := i.Kind == KindAutoClosed && i.End.Before(correction.RequestedAt)
	return isEarlierAutoOut || i.OverlapsEdit(correction.Start, correction.End)
}

func applyCorrections(punchedIntervals []Interval, corrections []Correction) []Interval {
	intervals := slices.Clone(punchedIntervals)
	for _, correction := range corrections {
		intervals = slices.DeleteFunc(intervals, func(interval Interval) bool {
			return interval.isReplacedBy(correction)
		})
		intervals = append(intervals, Interval{
			Kind: KindCorrection, Date: correction.Date,
			Start: correction.Start, End: correction.End, EditorID: correction.EditorID,
		})
	}
	return intervals
}

// applyMarks appends the applicable marks that have times to intervals, and returns the applicable
// marks without times separately.
func applyMarks(intervals []Interval, marks []Mark, fullLeaveDates []time.Time) ([]Interval, []Mark) {
	var untimedMarks []Mark
	for _, mark := range marks {
		hasInterval := slices.ContainsFunc(intervals, func(interval Interval) bool {
			return interval.Date.Equal(mark.Date)
		})
		if hasInterval || slices.ContainsFunc(fullLeaveDates, mark.Date.Equal) {
			continue
		}
		if mark.Start.IsZero() {
			untimedMarks = append(untimedMarks, mark)
			continue
		}
		intervals = append(intervals, Interval{
			Kind: KindMark, Date: mark.Date, Start: mark.Start, End: mark.End, EditorID: mark.EditorID,
		})
	}
	return intervals, untimedMarks
}

func sortByStart(intervals []Interval) {
	slices.SortStableFunc(intervals, func(a, b Interval) int { return a.Start.Compare(b.Start) })
}
