package leave_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/realtime"
	"lintel/internal/servertest"
)

func (f fixture) getAttendanceStatus(date string) generated.AttendanceStatus {
	response := f.employee.Get("/attendance?from=" + date + "&to=" + date)
	return servertest.Decode[generated.AttendanceDayList](response).Items[0].Status
}

func TestConcurrentApprovalsDeductAndNotifyOnce(t *testing.T) {
	f := newFixture(t, 20)
	f.employee = f.AddUser(identity.RoleEmployee)
	admins := []*servertest.User{f.Admin, f.AddUser(identity.RoleAdmin)}
	request := f.createPending("2027-03-15", "2027-03-16")

	responses := servertest.SendConcurrently(2, func(index int) *servertest.Response {
		return admins[index].Approve(generated.ApprovalKindLeave, request.ID)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, servertest.CountStatuses(responses))
	assert.Equal(t, 18.0, f.getAvailableDays(2027))
	assert.Len(t, f.employee.ListNotifications(), 1)
}

func TestRejectionFreesTheDaysAndTheDates(t *testing.T) {
	f := newFixture(t, 2)
	request := f.createPending("2027-03-15", "2027-03-16")

	f.supervisor.Reject(generated.ApprovalKindLeave, request.ID, "Stock count").RequireSuccess()

	f.sendRequest("2027-03-15", "2027-03-16").RequireSuccess()
}

func TestApproverSeesTheBalanceAfterTheRequest(t *testing.T) {
	f := newFixture(t, 20)
	f.createApproved("2027-03-01", "2027-03-03")
	f.createPending("2027-03-15", "2027-03-16")

	actual := f.supervisor.ListApprovals()[0].Leave.Costs

	assert.Equal(t, []generated.LeaveYearCost{{Year: 2027, Days: 2, RemainingDays: 15}}, actual)
}

func TestApproverSeesOnlyTeammatesWhoAreAwayThen(t *testing.T) {
	f := newFixture(t, 20)
	teammate := f.AddUser(identity.RoleEmployee, servertest.ReportsTo(f.supervisor), servertest.WithName("Daniel Kim"))
	teammate.ApplyForLeave(f.annual, "2027-03-16", "2027-03-18").RequireSuccess()
	teammate.ApplyForLeave(f.annual, "2027-03-22", "2027-03-23").RequireSuccess()
	f.AddUser(identity.RoleEmployee).ApplyForLeave(f.annual, "2027-03-15", "2027-03-16").RequireSuccess()
	f.server.Clock.Advance(time.Minute)
	f.createPending("2027-03-15", "2027-03-16")

	actual := f.supervisor.ListApprovals()[0].Leave.TeammatesAway

	require.Len(t, actual, 1)
	assert.Equal(t, "Daniel Kim", actual[0].UserName)
	assert.Equal(t, "2027-03-16", actual[0].StartDate.String())
}

func TestLoweredAllowanceLimitsWhatCanBeApproved(t *testing.T) {
	f := newFixture(t, 20)
	first, second := f.createPending("2027-03-15", "2027-03-16"), f.createPending("2027-03-22", "2027-03-23")

	f.Admin.Patch(f.getTypePath(), servertest.JSON{"annualDays": 3}).RequireSuccess()

	f.supervisor.Approve(generated.ApprovalKindLeave, first.ID).RequireSuccess()
	f.supervisor.Approve(generated.ApprovalKindLeave, second.ID).RequireProblem(http.StatusUnprocessableEntity, "insufficientBalance")
}

func TestApprovedLeaveAppearsInAttendance(t *testing.T) {
	f := newFixture(t, 20)

	f.createApproved("2027-03-08", "2027-03-08")

	assert.Equal(t, generated.AttendanceStatusLeave, f.getAttendanceStatus("2027-03-08"))
}

func TestLeaveSuspendsAMarkUntilItIsCancelled(t *testing.T) {
	f := newFixture(t, 20)
	mark := servertest.JSON{"id": uuid.New(), "userId": f.employee.ID, "date": "2027-03-05", "reason": "Site visit"}
	f.supervisor.Post("/attendance/marks", mark).RequireSuccess()

	request := f.createApproved("2027-03-05", "2027-03-05")
	assert.Equal(t, generated.AttendanceStatusLeave, f.getAttendanceStatus("2027-03-05"))

	sendCancellation(f.Admin, request.ID).RequireSuccess()
	assert.Equal(t, generated.AttendanceStatusPresent, f.getAttendanceStatus("2027-03-05"))
}

func TestDecisionReachesTheRequesterLive(t *testing.T) {
	f := newFixture(t, 20)
	request := f.createPending("2027-03-15", "2027-03-16")
	connection := f.employee.OpenLiveConnection()

	f.supervisor.Approve(generated.ApprovalKindLeave, request.ID).RequireSuccess()

	assert.Contains(t, connection.ReadTopics(), realtime.TopicLeave)
}
