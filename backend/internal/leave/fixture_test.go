package leave_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

// fixture is an organization with one leave type and an employee who reports to a supervisor.
// The clock stands at Monday, 8 March 2027.
type fixture struct {
	*servertest.Organization
	server     *servertest.Server
	supervisor *servertest.User
	employee   *servertest.User
	annual     generated.LeaveType
}

func newFixture(t *testing.T, annualDays float64) fixture {
	t.Helper()
	f := fixture{server: servertest.Start(t)}
	f.Organization = f.server.CreateEmptyOrganization()
	f.supervisor = f.AddUser(identity.RoleSupervisor)
	f.employee = f.AddUser(identity.RoleEmployee, servertest.ReportsTo(f.supervisor), servertest.WithName("Asha Rao"))
	f.annual = f.AddLeaveType("Annual", annualDays)
	return f
}

func (f fixture) sendRequest(startDate, endDate string) *servertest.Response {
	return f.employee.ApplyForLeave(f.annual, startDate, endDate)
}

func (f fixture) sendHalfDay(date, half string) *servertest.Response {
	body := servertest.BuildLeaveRequest(f.annual, date, date)
	body["halfDay"], body["half"] = true, half
	return f.employee.Post("/leave", body)
}

func (f fixture) createPending(startDate, endDate string) generated.LeaveRequest {
	return servertest.Decode[generated.LeaveRequest](f.sendRequest(startDate, endDate))
}

func (f fixture) createApproved(startDate, endDate string) generated.LeaveRequest {
	request := f.createPending(startDate, endDate)
	f.supervisor.Approve(generated.ApprovalKindLeave, request.ID).RequireSuccess()
	return request
}

func (f fixture) getAvailableDays(year int) float64 {
	response := f.employee.Get(fmt.Sprintf("/leave/balances?year=%d", year))
	return servertest.Decode[generated.LeaveBalanceList](response).Items[0].AvailableDays
}

func (f fixture) getRequest(id uuid.UUID) generated.LeaveRequest {
	return servertest.Decode[generated.LeaveRequest](f.Admin.Get("/leave/" + id.String()))
}

func (f fixture) sendHoliday(date string) *servertest.Response {
	return f.Admin.Post("/holidays", servertest.JSON{"id": uuid.New(), "date": date, "name": "Founders' Day"})
}

func (f fixture) buildAdjustment(days float64) generated.LeaveAdjustmentCreate {
	return generated.LeaveAdjustmentCreate{
		ID: uuid.New(), UserID: f.employee.ID, TypeID: f.annual.ID, Year: 2027, Days: days, Reason: "Carried over",
	}
}

func (f fixture) getTypePath() string {
	return "/leave-types/" + f.annual.ID.String()
}

func (f fixture) getAuditSummary(action string) string {
	return servertest.QueryValue[string](f.server, "SELECT summary FROM audit_entries WHERE action = $1", action)
}

func sendCancellation(user *servertest.User, id uuid.UUID) *servertest.Response {
	return user.Post("/leave/"+id.String()+"/cancel", nil)
}
