package attendance

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/internal/calendar"
	"lintel/internal/postgres"
)

func getMarchDate(day int) time.Time {
	return calendar.NewDate(2027, time.March, day)
}

// newWeekInputs covers Monday 8 to Sunday 14 March, after the week has ended, with no records.
func newWeekInputs() DayInputs {
	return DayInputs{
		From: getMarchDate(8), To: getMarchDate(14), WorkWeek: []int16{1, 2, 3, 4, 5},
		FirstDate: getMarchDate(1), AbsenceEndDate: getMarchDate(15),
	}
}

func TestAbsentDates(t *testing.T) {
	tests := map[string]struct {
		arrange  func(inputs *DayInputs)
		expected []int
	}{
		"every working date":                 {func(*DayInputs) {}, []int{8, 9, 10, 11, 12}},
		"none without a first punch or mark": {func(inputs *DayInputs) { inputs.FirstDate = time.Time{} }, nil},
		"only after the first punch or mark": {func(inputs *DayInputs) { inputs.FirstDate = getMarchDate(10) }, []int{11, 12}},
		"only finished dates":                {func(inputs *DayInputs) { inputs.AbsenceEndDate = getMarchDate(10) }, []int{8, 9}},
		"no holiday":                         {func(inputs *DayInputs) { inputs.Holidays = []time.Time{getMarchDate(8)} }, []int{9, 10, 11, 12}},
		"the person's own work week":         {func(inputs *DayInputs) { inputs.WorkWeek = []int16{6, 7} }, []int{13, 14}},
		"no date with leave": {
			func(inputs *DayInputs) {
				inputs.LeaveDays = []postgres.ApprovedLeaveDay{{Date: getMarchDate(9), Days: 0.5}}
			},
			[]int{8, 10, 11, 12},
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			inputs := newWeekInputs()
			test.arrange(&inputs)

			var actual []int
			for _, day := range BuildDays(inputs) {
				if day.Status == "absent" {
					actual = append(actual, day.Date.Day())
				}
			}

			assert.Equal(t, test.expected, actual)
		})
	}
}

func TestTotalsSumEveryKindOfDay(t *testing.T) {
	inputs := newWeekInputs()
	inputs.StoredDays = []postgres.AttendanceDay{
		{Date: getMarchDate(8), Status: "present", WorkedMinutes: 240},
		{Date: getMarchDate(9), Status: "autoOut", WorkedMinutes: 720},
		{Date: getMarchDate(10), Status: "corrected", WorkedMinutes: 480},
	}
	inputs.LeaveDays = []postgres.ApprovedLeaveDay{{Date: getMarchDate(8), Days: 0.5}, {Date: getMarchDate(11), Days: 1}}

	actual := SumTotals(BuildDays(inputs))

	assert.Equal(t, Totals{PresentDays: 3, AbsentDays: 1, AutoOutDays: 1, LeaveDays: 1.5, WorkedMinutes: 1440}, actual)
}
