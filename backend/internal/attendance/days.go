package attendance

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/internal/attendance/workday"
	"lintel/internal/calendar"
	"lintel/internal/postgres"
)

// Day is a date as people see it: a stored day, a day of leave or an absence. The last two have
// only UserID, Date and Status in AttendanceDay.
type Day struct {
	postgres.AttendanceDay
	// LeaveDays is 0, 0.5 or 1, also on a date that was worked.
	LeaveDays     float64
	LeaveTypeName string
}

// DayInputs are one person's records for the dates From to To inclusive.
type DayInputs struct {
	UserID     uuid.UUID
	From, To   time.Time
	StoredDays []postgres.AttendanceDay
	LeaveDays  []postgres.ApprovedLeaveDay
	Holidays   []time.Time
	WorkWeek   []int16
	// FirstDate is the person's first stored day ever, or zero when they have none.
	FirstDate time.Time
	// LastDate is the date of deactivation, or zero for an active person. Later leave does not count.
	LastDate time.Time
	// AbsenceEndDate is the first date that cannot be an absence: see GetAbsenceEndDate.
	AbsenceEndDate time.Time
}

// Totals sums a person's days.
type Totals struct {
	// PresentDays includes the corrected and the automatically closed days.
	PresentDays   int
	AbsentDays    int
	AutoOutDays   int
	LeaveDays     float64
	WorkedMinutes int
}

// GetLastDate returns the date of deactivatedAt, or zero when it is nil.
func GetLastDate(deactivatedAt *time.Time, location *time.Location) time.Time {
	if deactivatedAt == nil {
		return time.Time{}
	}
	return calendar.GetDate(*deactivatedAt, location)
}

// GetAbsenceEndDate returns today, or the date of deactivation for a person who has left.
func GetAbsenceEndDate(now time.Time, deactivatedAt *time.Time, location *time.Location) time.Time {
	if deactivatedAt != nil {
		return calendar.GetDate(*deactivatedAt, location)
	}
	return calendar.GetDate(now, location)
}

// BuildDays adds leave and absence to the stored days, in date order. Screens and timesheets both
// use it, so their totals agree.
func BuildDays(inputs DayInputs) []Day {
	daysByDate := make(map[time.Time]Day, len(inputs.StoredDays))
	for _, storedDay := range inputs.StoredDays {
		daysByDate[storedDay.Date] = Day{AttendanceDay: storedDay}
	}
	for _, leaveDay := range inputs.LeaveDays {
		if !inputs.LastDate.IsZero() && leaveDay.Date.After(inputs.LastDate) {
			continue
		}
		day, isStored := daysByDate[leaveDay.Date]
		if !isStored {
			day = inputs.buildUnworkedDay(leaveDay.Date, workday.StatusLeave)
		}
		day.LeaveDays, day.LeaveTypeName = leaveDay.Days, leaveDay.TypeName
		daysByDate[leaveDay.Date] = day
	}

	days := make([]Day, 0, len(daysByDate))
	for date := inputs.From; !date.After(inputs.To); date = date.AddDate(0, 0, 1) {
		if day, ok := daysByDate[date]; ok {
			days = append(days, day)
		} else if inputs.isExpectedOn(date) {
			days = append(days, inputs.buildUnworkedDay(date, workday.StatusAbsent))
		}
	}
	return days
}

func (inputs DayInputs) buildUnworkedDay(date time.Time, status workday.Status) Day {
	return Day{AttendanceDay: postgres.AttendanceDay{UserID: inputs.UserID, Date: date, Status: string(status)}}
}

func (inputs DayInputs) isExpectedOn(date time.Time) bool {
	isEmployed := !inputs.FirstDate.IsZero() && date.After(inputs.FirstDate) && date.Before(inputs.AbsenceEndDate)
	return isEmployed && calendar.IsInWorkWeek(date, inputs.WorkWeek) && !slices.ContainsFunc(inputs.Holidays, date.Equal)
}

// SumTotals returns the totals of days.
func SumTotals(days []Day) Totals {
	var totals Totals
	for _, day := range days {
		totals.WorkedMinutes += day.WorkedMinutes
		totals.LeaveDays += day.LeaveDays
		switch workday.Status(day.Status) {
		case workday.StatusPresent, workday.StatusCorrected:
			totals.PresentDays++
		case workday.StatusAutoOut:
			totals.PresentDays++
			totals.AutoOutDays++
		case workday.StatusAbsent:
			totals.AbsentDays++
		case workday.StatusLeave:
		}
	}
	return totals
}
