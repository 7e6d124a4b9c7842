package leave_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

func TestCancellingAPendingRequestRestoresTheBalance(t *testing.T) {
	f := newFixture(t, 20)
	request := f.createPending("2027-03-15", "2027-03-16")

	sendCancellation(f.employee, request.ID).RequireSuccess()

	assert.Equal(t, 20.0, f.getAvailableDays(2027))
}

func TestCancelledRequestLeavesTheApprovalQueue(t *testing.T) {
	f := newFixture(t, 20)
	request := f.createPending("2027-03-15", "2027-03-16")

	sendCancellation(f.employee, request.ID).RequireSuccess()

	assert.Empty(t, f.supervisor.ListApprovals())
}

func TestEmployeeCannotCancelApprovedLeave(t *testing.T) {
	f := newFixture(t, 20)
	request := f.createApproved("2027-03-15", "2027-03-16")

	sendCancellation(f.employee, request.ID).RequireProblem(http.StatusConflict, "leaveApproved")
}

func TestSupervisorCannotCancelAReportsRequest(t *testing.T) {
	f := newFixture(t, 20)
	request := f.createPending("2027-03-15", "2027-03-16")

	sendCancellation(f.supervisor, request.ID).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestRejectedRequestCannotBeCancelled(t *testing.T) {
	f := newFixture(t, 20)
	request := f.createPending("2027-03-15", "2027-03-16")
	f.supervisor.Reject(generated.ApprovalKindLeave, request.ID, "Stock count").RequireSuccess()

	sendCancellation(f.Admin, request.ID).RequireProblem(http.StatusConflict, "leaveRejected")
}

func TestAdminCancelsApprovedLeaveWithAReason(t *testing.T) {
	f := newFixture(t, 20)
	request := f.createApproved("2027-03-15", "2027-03-16")

	f.Admin.Post("/leave/"+request.ID.String()+"/cancel", servertest.JSON{"reason": "Trip postponed"}).RequireSuccess()

	actual := f.getRequest(request.ID)
	assert.Equal(t, generated.ApprovalStatusCancelled, actual.Status)
	assert.Equal(t, &f.Admin.FullName, actual.CancelledByName)
	assert.Equal(t, new("Trip postponed"), actual.CancellationReason)
}

func TestCancellationIsAudited(t *testing.T) {
	f := newFixture(t, 20)

	sendCancellation(f.Admin, f.createApproved("2027-03-15", "2027-03-16").ID).RequireSuccess()

	assert.Equal(t, "Cancelled Asha Rao's approved leave: Annual, 15 – 16 Mar (2 days)", f.getAuditSummary("leaveCancelled"))
}

func TestRepeatedCancellationByAdminNotifiesOnce(t *testing.T) {
	f := newFixture(t, 20)
	request := f.createPending("2027-03-15", "2027-03-16")

	sendCancellation(f.Admin, request.ID).RequireSuccess()
	sendCancellation(f.Admin, request.ID).RequireSuccess()

	assert.Len(t, f.employee.ListNotifications(), 1)
}

func TestOnlyOneOfAConcurrentCancellationAndApprovalSucceeds(t *testing.T) {
	f := newFixture(t, 20)
	request := f.createPending("2027-03-15", "2027-03-16")

	responses := servertest.SendConcurrently(2, func(index int) *servertest.Response {
		if index == 0 {
			return sendCancellation(f.employee, request.ID)
		}
		return f.supervisor.Approve(generated.ApprovalKindLeave, request.ID)
	})

	actual := f.getRequest(request.ID)
	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, servertest.CountStatuses(responses))
	assert.Equal(t, actual.Approval.Status, actual.Status)
}

func TestDeactivationCancelsOnlyPendingRequests(t *testing.T) {
	f := newFixture(t, 20)
	approved, pending := f.createApproved("2027-03-01", "2027-03-02"), f.createPending("2027-03-15", "2027-03-16")

	f.DeactivateUser(f.employee)

	assert.Equal(t, generated.ApprovalStatusApproved, f.getRequest(approved.ID).Status)
	assert.Equal(t, generated.ApprovalStatusCancelled, f.getRequest(pending.ID).Status)
}
