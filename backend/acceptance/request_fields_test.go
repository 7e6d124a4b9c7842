package acceptance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func TestDecidedLeaveRequestHasApproverIDAndComment(t *testing.T) {
	t.Parallel()
	org := servertest.Start(t).CreateOrganization()
	response := org.AddUser(identity.RoleEmployee).ApplyForLeave(org.AddLeaveType("Annual", 20), "2027-03-15", "2027-03-16")
	id := servertest.Decode[generated.LeaveRequest](response).ID

	org.Admin.Reject(generated.ApprovalKindLeave, id, "Stock count").RequireSuccess()

	actual := servertest.Decode[servertest.JSON](org.Admin.Get("/leave/" + id.String()))
	assert.Subset(t, actual, servertest.JSON{"approverId": org.Admin.ID.String(), "comment": "Stock count"})
}

func TestDecidedVehicleLogHasApproverID(t *testing.T) {
	t.Parallel()
	org := servertest.Start(t).CreateOrganization()
	id := org.AddUser(identity.RoleGuard).LogVehicle(org.BuildVehicleEntry()).ID

	org.Admin.Approve(generated.ApprovalKindVehicle, id).RequireSuccess()

	actual := servertest.Decode[servertest.JSON](org.Admin.Get("/vehicles/" + id.String()))
	assert.Equal(t, org.Admin.ID.String(), actual["approverId"])
}

func TestLeaveTypeAndVisitorHaveOrgID(t *testing.T) {
	t.Parallel()
	org := servertest.Start(t).CreateOrganization()
	expected := org.Admin.LoadCaller().Organization.ID

	assert.Equal(t, expected, org.AddLeaveType("Annual", 20).OrgID)
	assert.Equal(t, expected, org.Admin.CreateVisit(org.BuildVisit()).OrgID)
}
