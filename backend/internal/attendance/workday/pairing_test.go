package workday

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/calendar"
)

func TestDaysFromPunches(t *testing.T) {
	tests := map[string]struct {
		punches  []Punch
		expected []string
	}{
		"a night shift belongs to the date of its in": {
			[]Punch{newIn("8 Mar 21:45"), newOut("9 Mar 06:10")},
			[]string{"8 Mar present 505"},
		},
		"an in without an out closes at the limit": {
			[]Punch{newIn("12 Mar 09:00")},
			[]string{"12 Mar autoOut 720"},
		},
		"an out exactly at the limit is a real out": {
			[]Punch{newIn("8 Mar 08:00"), newOut("8 Mar 20:00")},
			[]string{"8 Mar present 720"},
		},
		"an out after an automatic out opens no interval": {
			[]Punch{newIn("8 Mar 18:50"), newOut("9 Mar 07:05")},
			[]string{"8 Mar autoOut 720"},
		},
		"a forgotten out does not affect the next day": {
			[]Punch{newIn("8 Mar 18:00"), newIn("9 Mar 09:00"), newOut("9 Mar 17:00")},
			[]string{"8 Mar autoOut 720", "9 Mar present 480"},
		},
		"a split shift sums its intervals": {
			[]Punch{newIn("8 Mar 08:00"), newOut("8 Mar 12:00"), newIn("8 Mar 18:00"), newOut("8 Mar 22:00")},
			[]string{"8 Mar present 480"},
		},
		"an in while open adds no time": {
			[]Punch{newIn("8 Mar 09:00"), newIn("8 Mar 13:00"), newOut("8 Mar 17:00")},
			[]string{"8 Mar present 480"},
		},
		"an out while closed makes no day": {
			[]Punch{newOut("8 Mar 17:00")},
			nil,
		},
		"a re-entry after a short break continues the date": {
			[]Punch{newIn("8 Mar 22:00"), newOut("9 Mar 02:00"), newIn("9 Mar 02:30"), newOut("9 Mar 06:00")},
			[]string{"8 Mar present 450"},
		},
		"a re-entry 4 h after the out starts a new date": {
			[]Punch{newIn("8 Mar 22:00"), newOut("9 Mar 02:00"), newIn("9 Mar 06:00"), newOut("9 Mar 07:00")},
			[]string{"8 Mar present 240", "9 Mar present 60"},
		},
		"a re-entry 16 h after the first in starts a new date": {
			[]Punch{newIn("8 Mar 10:00"), newOut("8 Mar 14:00"), newIn("8 Mar 20:00"), newOut("9 Mar 01:00"), newIn("9 Mar 02:00"), newOut("9 Mar 03:00")},
			[]string{"8 Mar present 540", "9 Mar present 60"},
		},
		"a re-entry after an automatic out starts a new date": {
			[]Punch{newIn("8 Mar 18:00"), newIn("9 Mar 07:00"), newOut("9 Mar 08:00")},
			[]string{"8 Mar autoOut 720", "9 Mar present 60"},
		},
		"an autoOut day totals at most the limit": {
			[]Punch{newIn("8 Mar 08:00"), newOut("8 Mar 12:00"), newIn("8 Mar 13:00")},
			[]string{"8 Mar autoOut 720"},
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, formatDays(derivePunches(test.punches...)))
		})
	}
}

func TestShiftAcrossDaylightSavingCountsElapsedTime(t *testing.T) {
	berlin, err := calendar.LoadLocation("Europe/Berlin")
	require.NoError(t, err)

	actual := derivePunches(
		newPunch(DirectionIn, parseTimeIn("27 Mar 22:00", berlin)), newPunch(DirectionOut, parseTimeIn("28 Mar 06:00", berlin)),
		newPunch(DirectionIn, parseTimeIn("30 Oct 22:00", berlin)), newPunch(DirectionOut, parseTimeIn("31 Oct 06:00", berlin)),
	)

	assert.Equal(t, []string{"27 Mar present 420", "30 Oct present 540"}, formatDays(actual))
}

func TestMinutesAreRoundedOncePerDay(t *testing.T) {
	var punches []Punch
	for _, start := range []string{"8 Mar 08:00", "8 Mar 10:00", "8 Mar 12:00"} {
		punches = append(punches, newIn(start), newPunch(DirectionOut, parseTime(start).Add(10*time.Minute+20*time.Second)))
	}

	assert.Equal(t, []string{"8 Mar present 31"}, formatDays(derivePunches(punches...)))
}

func TestSecondPunchOutcome(t *testing.T) {
	tests := map[string]struct {
		first, second Direction
		delay         time.Duration
		expected      Outcome
	}{
		"no direction within 60 s is a repeat":    {DirectionAuto, DirectionAuto, 60 * time.Second, OutcomeDuplicate},
		"no direction after 60 s flips":           {DirectionAuto, DirectionAuto, 61 * time.Second, OutcomeCounted},
		"an explicit reversal within 60 s counts": {DirectionIn, DirectionOut, time.Second, OutcomeCounted},
		"an in while open is a duplicate":         {DirectionIn, DirectionIn, time.Hour, OutcomeDuplicate},
		"a second out within 60 s is a repeat":    {DirectionOut, DirectionOut, time.Second, OutcomeDuplicate},
		"a later second out lacks its in":         {DirectionOut, DirectionOut, time.Hour, OutcomeMissingIn},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			start := parseTime("8 Mar 09:00")

			actual := derivePunches(newPunch(test.first, start), newPunch(test.second, start.Add(test.delay)))

			assert.Equal(t, test.expected, listOutcomes(actual)[1])
		})
	}
}

func TestOpenIntervalHasNoMinutesOrLastOut(t *testing.T) {
	punches := []Punch{newIn("8 Mar 08:00"), newOut("8 Mar 12:00"), newIn("8 Mar 13:00")}

	actual := Derive(Input{Punches: punches, Now: parseTime("8 Mar 15:00")})

	expected := Day{
		Date: parseDate("8 Mar"), Status: StatusPresent, Source: SourceSelf, FirstIn: parseTime("8 Mar 08:00"),
		WorkedMinutes: 240, OpenSince: parseTime("8 Mar 13:00"), AutoOutAt: parseTime("9 Mar 01:00"),
	}
	assert.Equal(t, []Day{expected}, actual.Days)
}

func TestExitAfterAutoOutBelongsToThatShift(t *testing.T) {
	actual := derivePunches(newIn("8 Mar 18:50"), newOut("9 Mar 07:05"))

	assert.Equal(t, parseDate("8 Mar"), actual.Punches[1].WorkDate)
}

func TestAutoOutAmbiguity(t *testing.T) {
	in := newIn("8 Mar 18:50")
	tests := map[string]struct {
		punches  []Punch
		now      string
		expected bool
	}{
		"before the limit":         {[]Punch{in}, "9 Mar 06:50", false},
		"just after the limit":     {[]Punch{in}, "9 Mar 07:05", true},
		"4 h after the limit":      {[]Punch{in}, "9 Mar 10:50", false},
		"after a subsequent punch": {[]Punch{in, newOut("9 Mar 07:05")}, "9 Mar 08:00", false},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			now := parseTime(test.now)

			_, actual := Derive(Input{Punches: test.punches, Now: now}).GetAmbiguousAutoOut(now)

			assert.Equal(t, test.expected, actual)
		})
	}
}
