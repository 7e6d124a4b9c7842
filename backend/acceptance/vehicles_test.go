package acceptance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func TestCheck08UnknownVehicleIsPendingAndItsApproverReceivesAPush(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	org := server.CreateOrganization()
	supervisor := org.AddUser(identity.RoleSupervisor)
	supervisor.RegisterPushToken("supervisor-phone")
	guard := org.AddUser(identity.RoleGuard, servertest.ReportsTo(supervisor))

	log := guard.LogVehicle(org.BuildVehicleEntry())

	assert.Equal(t, generated.ApprovalStatusPending, log.Status)
	pushes := server.Push.ListMessages(supervisor.ID)
	require.Len(t, pushes, 1)
	assert.Equal(t, "supervisor-phone", pushes[0].Token)
	assert.Contains(t, pushes[0].Body, log.Plate)
}
