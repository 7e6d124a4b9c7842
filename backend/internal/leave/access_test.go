package leave_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

// listEmployeePaths returns every path that reads the employee's leave.
func (f fixture) listEmployeePaths() []string {
	query := "?userId=" + f.employee.ID.String()
	request := f.createPending("2027-03-15", "2027-03-16")
	return []string{"/leave" + query, "/leave/balances" + query, "/leave/adjustments" + query, "/leave/" + request.ID.String()}
}

func TestReportingHeadAndAdminReadAPersonsLeave(t *testing.T) {
	f := newFixture(t, 20)

	for _, path := range f.listEmployeePaths() {
		f.supervisor.Get(path).RequireSuccess()
		f.Admin.Get(path).RequireSuccess()
	}
}

func TestColleaguesCannotReadAPersonsLeave(t *testing.T) {
	f := newFixture(t, 20)
	teammate := f.AddUser(identity.RoleEmployee, servertest.ReportsTo(f.supervisor))
	otherSupervisor := f.AddUser(identity.RoleSupervisor)

	for _, path := range f.listEmployeePaths() {
		teammate.Get(path).RequireProblem(http.StatusForbidden, "forbidden")
		otherSupervisor.Get(path).RequireProblem(http.StatusForbidden, "forbidden")
	}
}

func TestAnotherOrganizationReadsNothing(t *testing.T) {
	f := newFixture(t, 20)
	otherAdmin := f.server.CreateEmptyOrganization().Admin

	for _, path := range f.listEmployeePaths() {
		assert.Equal(t, http.StatusNotFound, otherAdmin.Get(path).Status, path)
	}
	assert.Empty(t, listTypes(otherAdmin))
}

func TestAnotherOrganizationChangesNothing(t *testing.T) {
	f := newFixture(t, 20)
	request := f.createPending("2027-03-15", "2027-03-16")
	otherAdmin := f.server.CreateEmptyOrganization().Admin

	responses := []*servertest.Response{
		sendCancellation(otherAdmin, request.ID),
		otherAdmin.ApplyForLeave(f.annual, "2027-03-15", "2027-03-16"),
		otherAdmin.Post("/leave/adjustments", f.buildAdjustment(5)),
		otherAdmin.Patch(f.getTypePath(), servertest.JSON{"annualDays": 1}),
		otherAdmin.Post(f.getTypePath()+"/archive", nil),
	}

	assert.Equal(t, map[int]int{http.StatusNotFound: len(responses)}, servertest.CountStatuses(responses))
	assert.Equal(t, 18.0, f.getAvailableDays(2027))
}

func TestHistoryIsPagedFromTheLatestStartDate(t *testing.T) {
	f := newFixture(t, 20)
	later, earlier := f.createPending("2027-04-05", "2027-04-05"), f.createPending("2027-03-15", "2027-03-15")

	firstPage := servertest.Decode[generated.LeaveRequestPage](f.employee.Get("/leave?limit=1"))
	secondPage := servertest.Decode[generated.LeaveRequestPage](f.employee.Get("/leave?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []generated.LeaveRequest{later}, firstPage.Items)
	assert.Equal(t, generated.LeaveRequestPage{Items: []generated.LeaveRequest{earlier}}, secondPage)
}
