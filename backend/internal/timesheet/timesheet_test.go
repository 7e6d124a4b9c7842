package timesheet_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

const aprilQuery = "?from=2027-04-01&to=2027-04-30"

func listNames(reader *servertest.User, query string) []string {
	var names []string
	for _, timesheet := range listTimesheets(reader, query) {
		names = append(names, timesheet.UserName)
	}
	return names
}

func TestAdminReadsEveryoneAndASupervisorTheirReports(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, []string{"Asha Rao", "Mira Okafor", "Ravi Menon"}, listNames(f.org.Admin, marchQuery))
	assert.Equal(t, []string{"Asha Rao"}, listNames(f.supervisor, marchQuery))
}

func TestSearchNarrowsTheList(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, []string{"Ravi Menon"}, listNames(f.org.Admin, marchQuery+"&search=MENON"))
}

func TestAnotherOrganizationSeesNothingOfThisOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.workShift("03-01 09:00", "03-01 17:00")
	outsider := f.server.CreateOrganization().Admin

	assert.Equal(t, generated.TimesheetSummary{UserCount: 1}, getSummary(outsider))
	assert.Equal(t, []string{outsider.Email}, selectColumns(f.exportMarch(outsider, "person"), "Email"))
}

func TestNightShiftCountsWholeInThePeriodOfItsWorkDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.workShift("03-31 22:00", "04-01 06:00")

	assert.Equal(t, 480, listTimesheets(f.supervisor, marchQuery)[0].Totals.WorkedMinutes)
	assert.Zero(t, listTimesheets(f.supervisor, aprilQuery)[0].Totals.WorkedMinutes)
}

func TestPersonWhoLeftIsExportedWithoutLaterAbsences(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.workShift("03-01 09:00", "03-01 17:00")
	f.updateEmployee(servertest.JSON{"active": false})
	f.setTime("04-01 09:00")

	actual := selectColumns(f.exportMarch(f.supervisor, "person"), "Name", "Worked minutes", "Absent days", "Left on")

	assert.Equal(t, []string{"Asha Rao|480|0|2027-03-01"}, actual)
}

func TestLeaveAfterAPersonHasLeftIsNotCounted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	response := f.employee.ApplyForLeave(f.org.AddLeaveType("Annual leave", 20), "2027-03-01", "2027-03-05")
	f.supervisor.Approve(generated.ApprovalKindLeave, servertest.Decode[generated.LeaveRequest](response).ID).RequireSuccess()
	f.setTime("03-02 17:00")

	f.updateEmployee(servertest.JSON{"active": false})

	assert.Equal(t, 2.0, listTimesheets(f.supervisor, marchQuery)[0].Totals.LeaveDays)
}

func TestPersonWhoLeftBeforeThePeriodIsOmitted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.updateEmployee(servertest.JSON{"active": false})

	assert.Empty(t, listNames(f.supervisor, aprilQuery))
}

func TestAbsencesFollowThePersonsOwnWorkWeek(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.updateEmployee(servertest.JSON{"workWeek": []int{6}})
	f.workShift("03-06 09:00", "03-06 17:00")
	f.setTime("04-01 09:00")

	assert.Equal(t, 3, listTimesheets(f.supervisor, marchQuery)[0].Totals.AbsentDays)
}

func TestDateWithTwoPendingRequestsCountsOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.employee.ApplyForLeave(f.org.AddLeaveType("Annual leave", 20), "2027-03-30", "2027-04-02").RequireSuccess()
	f.setTime("03-31 09:00")
	f.requestCorrection(30, "09:00", "12:00")

	assert.Equal(t, 2, listTimesheets(f.supervisor, marchQuery)[0].PendingDays)
	assert.Equal(t, 2, getSummary(f.supervisor).PendingDays)
}

func TestPeriodThatIsReversedOrLongerThanAYearIsRejected(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, to := range []string{"2027-02-28", "2028-03-01"} {
		query := "?from=2027-03-01&to=" + to
		for _, response := range []*servertest.Response{
			f.supervisor.Get("/timesheets" + query),
			f.supervisor.Get("/timesheets/summary" + query),
			f.supervisor.Post("/timesheets/export-link", servertest.JSON{"from": "2027-03-01", "to": to, "layout": "day"}),
		} {
			response.RequireProblem(http.StatusUnprocessableEntity, "invalidDateRange")
		}
	}
}
