package timesheet

import (
	"slices"
	"strconv"
	"time"

	"lintel/internal/attendance"
	"lintel/internal/attendance/workday"
	"lintel/internal/postgres"
)

// dateTimeLayout includes the date, because a night shift ends after its work date.
const dateTimeLayout = "2006-01-02 15:04"

type table struct {
	header    []string
	buildRows func(timesheet Timesheet, l locale) [][]string
}

var tablesByLayout = map[Layout]table{
	// A day has no hours column: a sum of rounded hours would differ from the person's total.
	LayoutDay: {
		header: []string{
			"Name", "Email", "Date", "Status", "First in", "Last out", "Worked minutes",
			"Leave days", "Leave type", "Awaiting decision",
		},
		buildRows: buildDayRows,
	},
	LayoutPerson: {
		header: []string{
			"Name", "Email", "Worked minutes", "Worked hours", "Present days", "Leave days", "Absent days",
			"Auto out days", "Days awaiting decision", "Left on",
		},
		buildRows: buildPersonRows,
	},
}

var statusLabels = map[workday.Status]string{
	workday.StatusPresent:   "Present",
	workday.StatusCorrected: "Edited",
	workday.StatusAutoOut:   "Auto out",
	workday.StatusLeave:     "Leave",
	workday.StatusAbsent:    "Absent",
}

func buildPersonRows(timesheet Timesheet, l locale) [][]string {
	totals := timesheet.Totals
	return [][]string{{
		escapeFormula(timesheet.User.FullName),
		escapeFormula(timesheet.User.Email),
		strconv.Itoa(totals.WorkedMinutes),
		l.formatHours(totals.WorkedMinutes),
		strconv.Itoa(totals.PresentDays),
		l.formatDayCount(totals.LeaveDays),
		strconv.Itoa(totals.AbsentDays),
		strconv.Itoa(totals.AutoOutDays),
		strconv.Itoa(len(timesheet.PendingDates)),
		l.formatOptionalTime(timesheet.User.DeactivatedAt, time.DateOnly),
	}}
}

func buildDayRows(timesheet Timesheet, l locale) [][]string {
	name, email := escapeFormula(timesheet.User.FullName), escapeFormula(timesheet.User.Email)
	days := listExportedDays(timesheet)
	rows := make([][]string, len(days))
	for index, day := range days {
		rows[index] = []string{
			name,
			email,
			day.Date.Format(time.DateOnly),
			describeStatus(day),
			l.formatOptionalTime(day.FirstIn, dateTimeLayout),
			l.formatOptionalTime(day.LastOut, dateTimeLayout),
			strconv.Itoa(day.WorkedMinutes),
			l.formatDayCount(day.LeaveDays),
			escapeFormula(day.LeaveTypeName),
			formatFlag(slices.ContainsFunc(timesheet.PendingDates, day.Date.Equal)),
		}
	}
	return rows
}

// listExportedDays adds an empty day for each pending date that has no other record, such as a
// Saturday with a requested correction.
func listExportedDays(timesheet Timesheet) []attendance.Day {
	days := slices.Clone(timesheet.Days)
	for _, date := range timesheet.PendingDates {
		index, found := slices.BinarySearchFunc(days, date, func(day attendance.Day, date time.Time) int {
			return day.Date.Compare(date)
		})
		if !found {
			days = slices.Insert(days, index, attendance.Day{AttendanceDay: postgres.AttendanceDay{Date: date}})
		}
	}
	return days
}

func describeStatus(day attendance.Day) string {
	status := workday.Status(day.Status)
	switch {
	case day.OpenSince != nil:
		return "Still punched in"
	case status == workday.StatusPresent && workday.Source(day.Source) == workday.SourceSupervisor:
		return "Marked present"
	default:
		return statusLabels[status]
	}
}
