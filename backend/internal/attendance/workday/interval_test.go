package workday

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestDaysWithCorrections(t *testing.T) {
	requestedAtNoon := newCorrection("10 Mar 06:00", "10 Mar 08:00")
	requestedAtNoon.RequestedAt = parseTime("10 Mar 12:00")

	tests := map[string]struct {
		punches     []Punch
		corrections []Correction
		expected    []string
	}{
		"a correction may end on the next date": {
			nil,
			[]Correction{newCorrection("10 Mar 23:00", "11 Mar 05:30")},
			[]string{"10 Mar corrected 390"},
		},
		"it replaces an interval that it overlaps": {
			[]Punch{newIn("10 Mar 10:20"), newOut("10 Mar 18:00")},
			[]Correction{newCorrection("10 Mar 09:00", "10 Mar 17:00")},
			[]string{"10 Mar corrected 480"},
		},
		"it replaces an interval that was auto-closed before the request": {
			[]Punch{newIn("10 Mar 17:01")},
			[]Correction{newCorrection("10 Mar 09:00", "10 Mar 17:00")},
			[]string{"10 Mar corrected 480"},
		},
		"it keeps an interval that was auto-closed after the request": {
			[]Punch{newIn("10 Mar 17:01")},
			[]Correction{requestedAtNoon},
			[]string{"10 Mar autoOut 720"},
		},
		"it adds to an interval that it does not overlap": {
			[]Punch{newIn("10 Mar 08:00"), newOut("10 Mar 12:00")},
			[]Correction{newCorrection("10 Mar 13:00", "10 Mar 17:00")},
			[]string{"10 Mar corrected 480"},
		},
		"it adds to an interval that ends in the minute in which it starts": {
			[]Punch{newIn("10 Mar 08:00"), newPunch(DirectionOut, parseTime("10 Mar 12:00").Add(40*time.Second))},
			[]Correction{newCorrection("10 Mar 12:00", "10 Mar 17:00")},
			[]string{"10 Mar corrected 540"},
		},
		"it replaces an earlier correction that it overlaps": {
			nil,
			[]Correction{newCorrection("10 Mar 08:00", "10 Mar 18:00"), newCorrection("10 Mar 09:00", "10 Mar 17:00")},
			[]string{"10 Mar corrected 480"},
		},
		"a minute shared with another date counts for the interval that starts first": {
			[]Punch{newIn("11 Mar 05:00"), newOut("11 Mar 09:00")},
			[]Correction{newCorrection("10 Mar 23:00", "11 Mar 05:30")},
			[]string{"10 Mar corrected 390", "11 Mar present 210"},
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			actual := Derive(Input{Punches: test.punches, Corrections: test.corrections, Now: endOfYear})

			assert.Equal(t, test.expected, formatDays(actual))
		})
	}
}

func TestDaysWithMarks(t *testing.T) {
	date := parseDate("10 Mar")
	untimed := []Mark{{Date: date, Minutes: 480}}
	timed := []Mark{{Date: date, Start: parseTime("10 Mar 09:00"), End: parseTime("10 Mar 13:00")}}

	tests := map[string]struct {
		input    Input
		expected []string
	}{
		"a mark without times counts the standard day": {Input{Marks: untimed}, []string{"10 Mar present 480"}},
		"a mark with times counts them":                {Input{Marks: timed}, []string{"10 Mar present 240"}},
		"full-day leave suspends a mark":               {Input{Marks: untimed, FullLeaveDates: []time.Time{date}}, nil},
		"punches replace a mark": {
			Input{Marks: untimed, Punches: []Punch{newIn("10 Mar 09:00"), newOut("10 Mar 15:00")}},
			[]string{"10 Mar present 360"},
		},
		"a correction replaces a mark": {
			Input{Marks: timed, Corrections: []Correction{newCorrection("10 Mar 14:00", "10 Mar 15:00")}},
			[]string{"10 Mar corrected 60"},
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			test.input.Now = endOfYear

			assert.Equal(t, test.expected, formatDays(Derive(test.input)))
		})
	}
}

func TestSupervisorsCorrectionNamesItsEditor(t *testing.T) {
	correction := newCorrection("10 Mar 09:00", "10 Mar 17:00")
	correction.EditorID = uuid.New()

	actual := Derive(Input{Corrections: []Correction{correction}, Now: endOfYear}).Days[0]

	assert.Equal(t, SourceSupervisor, actual.Source)
	assert.Equal(t, correction.EditorID, actual.EditorID)
}
