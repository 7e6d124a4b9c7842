package workday

import (
	"bytes"
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
)

const (
	repeatWindow = 60 * time.Second
	// A re-entry continues the work date when it is within both of these.
	maxBreak     = 4 * time.Hour
	maxShiftSpan = 16 * time.Hour
)

// Outcome is the effect of a punch.
type Outcome string

// The outcomes.
const (
	// OutcomeCounted opens or closes an interval.
	OutcomeCounted Outcome = "counted"
	// OutcomeMissingIn is an out while no interval is open.
	OutcomeMissingIn Outcome = "missingIn"
	// OutcomeDuplicate is a repeat, or an in while an interval is open.
	OutcomeDuplicate Outcome = "duplicate"
)

// ResolvedPunch is a punch interpreted in the context of the punches before it.
type ResolvedPunch struct {
	ID        uuid.UUID
	At        time.Time
	Direction Direction
	Outcome   Outcome
	WorkDate  time.Time
	// GroupID is shared by both ends of an interval and their duplicates. It is the ID of the in,
	// or of the out when that has no in.
	GroupID uuid.UUID
}

// pairing is the state of reading punches in order.
type pairing struct {
	punches   []ResolvedPunch
	intervals []Interval
	// firstIn is the start of the first interval of the latest work date.
	firstIn time.Time
}

func pairPunches(punches []Punch, now time.Time) ([]ResolvedPunch, []Interval) {
	sorted := slices.Clone(punches)
	slices.SortFunc(sorted, func(a, b Punch) int {
		return cmp.Or(a.At.Compare(b.At), bytes.Compare(a.ID[:], b.ID[:]))
	})

	state := pairing{punches: make([]ResolvedPunch, 0, len(sorted))}
	for _, punch := range sorted {
		state.closeIfPastLimit(punch.At)
		resolved := state.resolvePunch(punch)
		resolved.ID, resolved.At = punch.ID, punch.At
		state.punches = append(state.punches, resolved)
	}
	state.closeIfPastLimit(now)
	return state.punches, state.intervals
}

func (p *pairing) closeIfPastLimit(now time.Time) {
	if last := getLast(p.intervals); last.Kind == KindOpen && now.After(last.End) {
		p.intervals[len(p.intervals)-1].Kind = KindAutoClosed
	}
}

func (p *pairing) resolvePunch(punch Punch) ResolvedPunch {
	isOpen := getLast(p.intervals).Kind == KindOpen
	switch {
	case p.isRepeat(punch), isOpen && punch.Direction == DirectionIn:
		duplicate := getLast(p.punches)
		duplicate.Outcome = OutcomeDuplicate
		return duplicate
	case isOpen:
		return p.closeInterval(punch)
	case punch.Direction == DirectionOut:
		return p.resolveMissingIn(punch)
	default:
		return p.openInterval(punch)
	}
}

func (p *pairing) isRepeat(punch Punch) bool {
	previous := getLast(p.punches)
	isReversal := punch.Direction != DirectionAuto && punch.Direction != previous.Direction
	// An in that follows an automatic out starts a new interval, however recent the last punch was.
	isAutoClosedSince := previous.Direction == DirectionIn && getLast(p.intervals).Kind == KindAutoClosed
	return len(p.punches) > 0 && punch.At.Sub(previous.At) <= repeatWindow && !isReversal && !isAutoClosedSince
}

func (p *pairing) openInterval(punch Punch) ResolvedPunch {
	workDate := p.getWorkDate(punch)
	if !workDate.Equal(getLast(p.intervals).Date) {
		p.firstIn = punch.At
	}
	p.intervals = append(p.intervals, Interval{
		Kind: KindOpen, Date: workDate, Start: punch.At, End: punch.At.Add(punch.Limit),
		InID: punch.ID, SiteID: punch.SiteID,
	})
	return ResolvedPunch{Direction: DirectionIn, Outcome: OutcomeCounted, WorkDate: workDate, GroupID: punch.ID}
}

func (p *pairing) closeInterval(punch Punch) ResolvedPunch {
	interval := &p.intervals[len(p.intervals)-1]
	interval.Kind, interval.End = KindPunched, punch.At
	return ResolvedPunch{Direction: DirectionOut, Outcome: OutcomeCounted, WorkDate: interval.Date, GroupID: interval.InID}
}

func (p *pairing) resolveMissingIn(punch Punch) ResolvedPunch {
	workDate := p.getWorkDate(punch)
	if last := getLast(p.intervals); last.isRecentAutoOut(punch.At) {
		workDate = last.Date
	}
	return ResolvedPunch{Direction: DirectionOut, Outcome: OutcomeMissingIn, WorkDate: workDate, GroupID: punch.ID}
}

// getWorkDate returns the work date of a punch made while no interval is open.
func (p *pairing) getWorkDate(punch Punch) time.Time {
	last := getLast(p.intervals)
	if last.Kind == KindPunched && punch.At.Sub(last.End) < maxBreak && punch.At.Sub(p.firstIn) < maxShiftSpan {
		return last.Date
	}
	// Local dates go backwards when the organization moves its time zone to the west.
	if previousDate := getLast(p.punches).WorkDate; previousDate.After(punch.LocalDate) {
		return previousDate
	}
	return punch.LocalDate
}
