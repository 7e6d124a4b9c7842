package vehicle_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/realtime"
	"lintel/internal/servertest"
)

const kind = generated.ApprovalKindVehicle

// fixture has a guard without a reporting head, so the admin approves their entries.
type fixture struct {
	*servertest.Organization
	server *servertest.Server
	guard  *servertest.User
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := servertest.Start(t)
	org := server.CreateOrganization()
	return fixture{org, server, org.AddUser(identity.RoleGuard)}
}

func (f fixture) buildLog(plate string, direction generated.Direction) generated.VehicleLogCreate {
	request := f.BuildVehicleEntry()
	request.Plate, request.Direction = plate, direction
	return request
}

func (f fixture) logEntry(plate string) generated.VehicleLog {
	return f.guard.LogVehicle(f.buildLog(plate, generated.DirectionIn))
}

func (f fixture) logExit(plate string) generated.VehicleLog {
	return f.guard.LogVehicle(f.buildLog(plate, generated.DirectionOut))
}

func (f fixture) getLog(id uuid.UUID) generated.VehicleLog {
	return servertest.Decode[generated.VehicleLog](f.Admin.Get("/vehicles/" + id.String()))
}

func (f fixture) registerPlate(plate string) generated.RegisteredVehicle {
	return servertest.Decode[generated.RegisteredVehicle](f.Admin.Post("/registered-vehicles", buildRegistration(plate)))
}

func buildRegistration(plate string) generated.RegisteredVehicleCreate {
	return generated.RegisteredVehicleCreate{ID: uuid.New(), Plate: plate, Type: generated.VehicleTypeCar, Driver: "Asha Rao"}
}

func listPlates(user *servertest.User, query string) []string {
	plates := []string{}
	for _, log := range servertest.Decode[generated.VehicleLogPage](user.Get("/vehicles?" + query)).Items {
		plates = append(plates, log.Plate)
	}
	return plates
}

func TestKnownPlateEntersWithoutApprovalAndIsShownAsTyped(t *testing.T) {
	f := newFixture(t)
	f.registerPlate("KA 01 AB 4410")

	log := f.logEntry("ka-01-ab-4410")

	assert.Equal(t, generated.ApprovalStatusApproved, log.Status)
	assert.Equal(t, []string{"ka-01-ab-4410"}, listPlates(f.guard, "view=inside"))
	assert.Empty(t, f.Admin.ListApprovals())
}

func TestUnknownPlateIsInsideOnlyOnceApproved(t *testing.T) {
	f := newFixture(t)
	approved, rejected := f.logEntry("AA 1"), f.logEntry("BB 2")
	f.logEntry("CC 3")

	f.Admin.Approve(kind, approved.ID).RequireSuccess()
	f.Admin.Reject(kind, rejected.ID, "Not expected").RequireSuccess()

	assert.Equal(t, []string{"AA 1"}, listPlates(f.guard, "view=inside"))
	assert.Equal(t, []string{"CC 3"}, listPlates(f.guard, "view=pending"))
}

func TestEntryFollowsTheLinkedEmployeesReportingLine(t *testing.T) {
	f := newFixture(t)
	head := f.AddUser(identity.RoleSupervisor)
	entry := f.BuildVehicleEntry()
	entry.LinkedUserID = &f.AddUser(identity.RoleEmployee, servertest.ReportsTo(head)).ID

	log := f.guard.LogVehicle(entry)

	assert.Equal(t, []string{head.FullName}, log.Approval.WaitingOn)
	assert.Equal(t, f.guard.ID, head.ListApprovals()[0].RequesterID)
}

func TestDecisionReachesOnlyTheGuardsOfThatSiteLive(t *testing.T) {
	f := newFixture(t)
	otherGuard := f.AddUser(identity.RoleGuard, servertest.AtSites(f.AddSite("Depot")))
	log := f.logEntry("AA 1")
	connection, otherConnection := f.guard.OpenLiveConnection(), otherGuard.OpenLiveConnection()

	f.Admin.Approve(kind, log.ID).RequireSuccess()

	assert.Contains(t, connection.ReadTopics(), realtime.TopicVehicles)
	assert.Empty(t, otherConnection.ReadTopics())
}

func TestExitOfAnUnknownPlateNeverWaits(t *testing.T) {
	f := newFixture(t)

	log := f.logExit("AA 1")

	assert.Equal(t, generated.ApprovalStatusApproved, log.Status)
	assert.Empty(t, f.Admin.ListApprovals())
}

func TestExitTypedDifferentlyEndsTheStay(t *testing.T) {
	f := newFixture(t)
	f.logEntry(f.registerPlate("А 123 ВС 77").Plate)

	f.logExit("а123вс-77")

	assert.Empty(t, listPlates(f.guard, "view=inside"))
}

func TestExitCancelsAPendingEntry(t *testing.T) {
	f := newFixture(t)
	entry := f.logEntry("AA 1")

	f.logExit("AA 1")

	assert.Equal(t, generated.ApprovalStatusCancelled, f.getLog(entry.ID).Status)
	assert.Empty(t, f.Admin.ListApprovals())
	f.Admin.Approve(kind, entry.ID).RequireProblem(http.StatusConflict, "requestCancelled")
}

func TestExitKeepsTheLinkOfItsEntry(t *testing.T) {
	f := newFixture(t)
	entry := f.BuildVehicleEntry()
	entry.LinkedUserID = &f.AddUser(identity.RoleEmployee, servertest.WithName("Daniel Kim")).ID
	f.guard.LogVehicle(entry)

	assert.Equal(t, "Daniel Kim", f.logExit(entry.Plate).LinkedName)
}

func TestExitDuringAnApprovalLeavesTheLogAndItsApprovalInAgreement(t *testing.T) {
	f := newFixture(t)
	for range 10 {
		entry := f.logEntry("AA 1")

		responses := servertest.SendConcurrently(2, func(index int) *servertest.Response {
			if index == 0 {
				return f.guard.Post("/vehicles", f.buildLog("AA 1", generated.DirectionOut))
			}
			return f.Admin.Approve(kind, entry.ID)
		})

		responses[0].RequireSuccess()
		assert.Contains(t, []int{http.StatusOK, http.StatusConflict}, responses[1].Status)
		actual := f.getLog(entry.ID)
		assert.Equal(t, actual.Approval.Status, actual.Status)
		assert.False(t, actual.Inside)
	}
}

func TestConcurrentEntriesOfOnePlateLeaveOnePendingRequest(t *testing.T) {
	f := newFixture(t)

	responses := servertest.SendConcurrently(4, func(int) *servertest.Response {
		return f.guard.Post("/vehicles", f.buildLog("AA 1", generated.DirectionIn))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, servertest.CountStatuses(responses))
	assert.Len(t, f.Admin.ListApprovals(), 1)
}

func TestConcurrentRetriesStoreOneLog(t *testing.T) {
	f := newFixture(t)
	entry := f.BuildVehicleEntry()

	responses := servertest.SendConcurrently(4, func(int) *servertest.Response { return f.guard.Post("/vehicles", entry) })

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, servertest.CountStatuses(responses))
	assert.Len(t, listPlates(f.guard, ""), 1)
	assert.Len(t, f.Admin.ListNotifications(), 1)
}

func TestAnotherGuardCannotReuseALogID(t *testing.T) {
	f := newFixture(t)
	entry := f.BuildVehicleEntry()
	f.guard.LogVehicle(entry)

	f.AddUser(identity.RoleGuard).Post("/vehicles", entry).RequireProblem(http.StatusConflict, "idConflict")
}

func TestGuardCannotLogAtAnotherSite(t *testing.T) {
	f := newFixture(t)
	entry := f.BuildVehicleEntry()
	entry.GateID = f.AddGate(f.AddSite("Depot"), "Depot gate").ID

	f.guard.Post("/vehicles", entry).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestPlateWithoutALetterOrDigitIsRefused(t *testing.T) {
	f := newFixture(t)

	refusal := f.guard.Post("/vehicles", f.buildLog(" -- ", generated.DirectionIn)).RequireProblem(http.StatusUnprocessableEntity, "invalidPlate")

	assert.Equal(t, new("plate"), refusal.Field)
}

func TestPlatePastTheLimitIsRefused(t *testing.T) {
	f := newFixture(t)

	response := f.guard.Post("/vehicles", f.buildLog(strings.Repeat("A", 25), generated.DirectionIn))

	assert.Equal(t, http.StatusBadRequest, response.Status)
}

func TestDeactivatingAGuardCancelsTheirPendingEntries(t *testing.T) {
	f := newFixture(t)
	entry := f.logEntry("AA 1")

	f.DeactivateUser(f.guard)

	assert.Equal(t, generated.ApprovalStatusCancelled, f.getLog(entry.ID).Status)
	assert.Empty(t, f.Admin.ListApprovals())
}

func TestLogCannotUseAnotherOrganizationsIDs(t *testing.T) {
	f := newFixture(t)
	other := f.server.CreateOrganization()
	withGate, withUser, withID := f.BuildVehicleEntry(), f.BuildVehicleEntry(), f.BuildVehicleEntry()
	withGate.GateID = other.Gate.ID
	withUser.LinkedUserID = &other.Admin.ID
	withID.ID = other.Admin.LogVehicle(other.BuildVehicleEntry()).ID

	f.guard.Post("/vehicles", withGate).RequireProblem(http.StatusNotFound, "gateNotFound")
	f.guard.Post("/vehicles", withUser).RequireProblem(http.StatusUnprocessableEntity, "linkedUserUnavailable")
	f.guard.Post("/vehicles", withID).RequireProblem(http.StatusConflict, "idConflict")

	require.Empty(t, listPlates(f.Admin, ""))
}
