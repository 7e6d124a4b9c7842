package timesheet_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

// newMixedMonthFixture gives the employee every kind of day from 1 to 14 March.
func newMixedMonthFixture(t *testing.T) fixture {
	t.Helper()
	f := newFixture(t)
	f.org.Admin.Post("/holidays", servertest.JSON{"id": uuid.New(), "date": "2027-03-11", "name": "Founders' Day"}).RequireSuccess()
	leaveType := f.org.AddLeaveType("Annual leave", 20)
	leave := servertest.Decode[generated.LeaveRequest](f.employee.ApplyForLeave(leaveType, "2027-03-09", "2027-03-10"))
	f.supervisor.Approve("leave", leave.ID).RequireSuccess()

	f.workShift("03-01 21:45", "03-02 06:10")
	f.workShift("03-02 22:00", "03-03 06:01")
	f.setTime("03-04 09:00")
	f.employee.Punch(f.org.Gate, "in")

	f.setTime("03-15 08:00")
	f.server.RunJobs()
	f.supervisor.CreateMark(servertest.BuildMark(f.employee, getMarchDate(5)))
	f.supervisor.Approve("attendance", f.requestCorrection(8, "09:00", "15:30").ID).RequireSuccess()
	f.requestCorrection(13, "09:00", "12:00")
	return f
}

func TestExportTotalsEqualThoseOfTheAttendanceScreen(t *testing.T) {
	t.Parallel()
	f := newMixedMonthFixture(t)
	f.setTime("04-01 09:00")

	history := servertest.Decode[generated.AttendanceDayList](f.employee.Get("/attendance" + marchQuery))
	timesheets := listTimesheets(f.supervisor, marchQuery)
	rows := f.exportMarch(f.supervisor, "person")

	expected := generated.AttendanceTotals{WorkedMinutes: 2576, PresentDays: 5, LeaveDays: 2, AbsentDays: 15, AutoOutDays: 1}
	assert.Equal(t, expected, history.Totals)
	assert.Equal(t, expected, timesheets[0].Totals)
	assert.Equal(t, []csvRow{{
		"Name": "Asha Rao", "Email": f.employee.Email, "Worked minutes": "2576", "Worked hours": "42.93", "Present days": "5",
		"Leave days": "2", "Absent days": "15", "Auto out days": "1", "Days awaiting decision": "1", "Left on": "",
	}}, rows)
}

func TestExportByDayListsEveryKindOfDay(t *testing.T) {
	t.Parallel()
	f := newMixedMonthFixture(t)

	actual := selectColumns(f.exportMarch(f.supervisor, "day"),
		"Date", "Status", "First in", "Last out", "Worked minutes", "Leave days", "Leave type", "Awaiting decision")

	expected := []string{
		"2027-03-01|Present|2027-03-01 21:45|2027-03-02 06:10|505|0||",
		"2027-03-02|Present|2027-03-02 22:00|2027-03-03 06:01|481|0||",
		"2027-03-03|Absent|||0|0||",
		"2027-03-04|Auto out|2027-03-04 09:00|2027-03-04 21:00|720|0||",
		"2027-03-05|Marked present|||480|0||",
		"2027-03-08|Edited|2027-03-08 09:00|2027-03-08 15:30|390|0||",
		"2027-03-09|Leave|||0|1|Annual leave|",
		"2027-03-10|Leave|||0|1|Annual leave|",
		"2027-03-12|Absent|||0|0||",
		"2027-03-13||||0|0||Yes",
	}
	assert.Equal(t, expected, actual)
}

func TestSummaryAddsUpTheTimesheets(t *testing.T) {
	t.Parallel()
	f := newMixedMonthFixture(t)
	f.org.Admin.CreateMark(servertest.BuildMark(f.supervisor, getMarchDate(5)))

	assert.Equal(t, generated.TimesheetSummary{UserCount: 1, WorkedMinutes: 2576, PendingDays: 1}, getSummary(f.supervisor))
	assert.Equal(t, generated.TimesheetSummary{UserCount: 3, WorkedMinutes: 3056, PendingDays: 1}, getSummary(f.org.Admin))
}
