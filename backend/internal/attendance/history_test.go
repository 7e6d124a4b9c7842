package attendance_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func formatHistory(reader *servertest.User, query string) []string {
	var lines []string
	for _, day := range servertest.Decode[generated.AttendanceDayList](reader.Get("/attendance" + query)).Items {
		lines = append(lines, fmt.Sprintf("%d %s", day.Date.Day(), day.Status))
	}
	return lines
}

func listPersonalPaths(user *servertest.User) []string {
	query := "?userId=" + user.ID.String()
	return []string{"/attendance" + query, "/attendance/days/2027-03-08" + query, "/attendance/requests" + query}
}

func TestHistoryListsAbsenceOnFinishedWorkingDatesAfterTheFirstDay(t *testing.T) {
	f := newFixture(t)
	f.supervisor.CreateMark(servertest.BuildMark(f.employee, getMarchDate(3)))

	actual := formatHistory(f.employee, "")

	assert.Equal(t, []string{"5 absent", "4 absent", "3 present"}, actual)
}

func TestHistoryHasNoAbsenceAfterDeactivation(t *testing.T) {
	f := newFixture(t)
	f.supervisor.CreateMark(servertest.BuildMark(f.employee, getMarchDate(5)))
	f.org.DeactivateUser(f.employee)
	f.Clock.Set(getMarchTime(12, 9, 0))

	actual := formatHistory(f.org.Admin, "?userId="+f.employee.ID.String())

	assert.Equal(t, []string{"5 present"}, actual)
}

func TestHistoryTotalsCoverOnlyTheRange(t *testing.T) {
	f := newFixture(t)
	for _, day := range []int{1, 2, 4, 5} {
		f.supervisor.CreateMark(servertest.BuildMark(f.employee, getMarchDate(day)))
	}

	actual := servertest.Decode[generated.AttendanceDayList](f.employee.Get("/attendance?from=2027-03-02&to=2027-03-04"))

	assert.Equal(t, generated.AttendanceTotals{PresentDays: 2, AbsentDays: 1, WorkedMinutes: 960}, actual.Totals)
}

func TestReversedOrOverlongRangeIsRefused(t *testing.T) {
	f := newFixture(t)

	for _, query := range []string{"from=2027-03-08&to=2027-03-07", "from=2026-01-01&to=2027-01-02"} {
		f.employee.Get("/attendance?"+query).RequireProblem(http.StatusUnprocessableEntity, "invalidDateRange")
	}
}

func TestReportingHeadAndAdminReadAPersonsAttendance(t *testing.T) {
	f := newFixture(t)

	for _, path := range listPersonalPaths(f.employee) {
		f.supervisor.Get(path).RequireSuccess()
		f.org.Admin.Get(path).RequireSuccess()
	}
}

func TestOthersCannotReadAPersonsAttendance(t *testing.T) {
	f := newFixture(t)

	for _, role := range []identity.Role{identity.RoleEmployee, identity.RoleGuard, identity.RoleSupervisor} {
		reader := f.org.AddUser(role)
		for _, path := range listPersonalPaths(f.employee) {
			reader.Get(path).RequireProblem(http.StatusForbidden, "forbidden")
		}
	}
}

func TestAnotherOrganizationsIDsRevealAndChangeNothing(t *testing.T) {
	f := newFixture(t)
	mark := f.supervisor.CreateMark(servertest.BuildMark(f.employee, getMarchDate(8)))
	otherAdmin := f.CreateOrganization().Admin

	for _, path := range listPersonalPaths(f.employee) {
		otherAdmin.Get(path).RequireProblem(http.StatusNotFound, "userNotFound")
	}
	otherAdmin.Post("/attendance/marks", servertest.BuildMark(f.employee, getMarchDate(5))).RequireProblem(http.StatusNotFound, "userNotFound")
	withdrawRequest(otherAdmin, mark).RequireProblem(http.StatusNotFound, "requestNotFound")

	assert.Empty(t, listTeam(otherAdmin, "?siteId="+f.org.Site.ID.String()).Items)
	assert.Equal(t, []string{"8 present"}, formatHistory(f.employee, ""))
}
