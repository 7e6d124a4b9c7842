package acceptance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func TestCheck01LeaveRequestReachesOnlyTheReportingHead(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	supervisor, otherSupervisor := org.AddUser(identity.RoleSupervisor), org.AddUser(identity.RoleSupervisor)
	employee := org.AddUser(identity.RoleEmployee, servertest.ReportsTo(supervisor))

	response := employee.ApplyForLeave(org.AddLeaveType("Annual", 20), "2027-03-15", "2027-03-16")

	approvals := supervisor.ListApprovals()
	require.Len(t, approvals, 1)
	assert.Equal(t, servertest.Decode[generated.LeaveRequest](response), approvals[0].Leave.Request)
	assert.Empty(t, otherSupervisor.ListApprovals())
	assert.Empty(t, org.Admin.ListApprovals())
}

func TestCheck02LeaveBeyondTheBalanceIsBlocked(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	employee := org.AddUser(identity.RoleEmployee)

	response := employee.ApplyForLeave(org.AddLeaveType("Annual", 1), "2027-03-15", "2027-03-16")

	actual := response.RequireProblem(http.StatusUnprocessableEntity, "insufficientBalance")
	assert.Equal(t, "Insufficient balance", actual.UserMessage)
	assert.Empty(t, org.Admin.ListApprovals())
}
