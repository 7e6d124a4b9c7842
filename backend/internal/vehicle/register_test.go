package vehicle_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func listRegister(user *servertest.User, query string) []generated.RegisteredVehicle {
	return servertest.Decode[generated.RegisteredVehiclePage](user.Get("/registered-vehicles?" + query)).Items
}

func changePlate(user *servertest.User, vehicle generated.RegisteredVehicle, plate string) *servertest.Response {
	return user.SendJSON(http.MethodPut, "/registered-vehicles/"+vehicle.ID.String(), generated.VehicleDetails{Plate: plate, Type: vehicle.Type})
}

func removeVehicle(user *servertest.User, vehicle generated.RegisteredVehicle) *servertest.Response {
	return user.SendJSON(http.MethodDelete, "/registered-vehicles/"+vehicle.ID.String(), nil)
}

func TestSupervisorCanMakeAPlateKnownWhenApproving(t *testing.T) {
	f := newFixture(t)
	head := f.AddUser(identity.RoleSupervisor)
	entry := f.AddUser(identity.RoleGuard, servertest.ReportsTo(head)).LogVehicle(f.BuildVehicleEntry())

	head.Decide(entry.ID, generated.ApprovalDecision{Kind: kind, Decision: generated.DecisionApproved, AddToRegister: new(true)}).RequireSuccess()

	assert.Equal(t, generated.ApprovalStatusApproved, f.logEntry(entry.Plate).Status)
}

func TestApprovalAloneLeavesAPlateUnknown(t *testing.T) {
	f := newFixture(t)

	f.Admin.Approve(kind, f.logEntry("AA 1").ID).RequireSuccess()

	assert.Equal(t, generated.ApprovalStatusPending, f.logEntry("AA 1").Status)
}

func TestRejectionNeverAddsToTheRegister(t *testing.T) {
	f := newFixture(t)

	f.Admin.Decide(f.logEntry("AA 1").ID, generated.ApprovalDecision{
		Kind: kind, Decision: generated.DecisionRejected, Comment: new("No"), AddToRegister: new(true),
	}).RequireSuccess()

	assert.Empty(t, listRegister(f.Admin, ""))
}

func TestPlateIsRegisteredOnceHoweverItIsTyped(t *testing.T) {
	f := newFixture(t)
	f.registerPlate("KA 01 AB 4410")

	f.Admin.Post("/registered-vehicles", buildRegistration("ka01-ab4410")).RequireProblem(http.StatusConflict, "plateAlreadyRegistered")
	changePlate(f.Admin, f.registerPlate("BB 2"), "ka01-ab4410").RequireProblem(http.StatusConflict, "plateAlreadyRegistered")
}

func TestRegistrationRetryReturnsTheStoredVehicle(t *testing.T) {
	f := newFixture(t)
	request := buildRegistration("AA 1")
	f.Admin.Post("/registered-vehicles", request).RequireSuccess()

	retried := servertest.Decode[generated.RegisteredVehicle](f.Admin.Post("/registered-vehicles", request))

	assert.Equal(t, []generated.RegisteredVehicle{retried}, listRegister(f.Admin, ""))
}

func TestRegistrationRetrySucceedsAfterItsOwnerIsDeactivated(t *testing.T) {
	f := newFixture(t)
	owner, request := f.AddUser(identity.RoleEmployee), buildRegistration("AA 1")
	request.LinkedUserID = &owner.ID
	f.Admin.Post("/registered-vehicles", request).RequireSuccess()
	f.DeactivateUser(owner)

	retried := servertest.Decode[generated.RegisteredVehicle](f.Admin.Post("/registered-vehicles", request))

	assert.Equal(t, request.ID, retried.ID)
}

func TestRegistrationRetrySucceedsAfterItsPlateIsChanged(t *testing.T) {
	f := newFixture(t)
	request := buildRegistration("AA 1")
	vehicle := servertest.Decode[generated.RegisteredVehicle](f.Admin.Post("/registered-vehicles", request))
	changePlate(f.Admin, vehicle, "BB 2").RequireSuccess()

	retried := servertest.Decode[generated.RegisteredVehicle](f.Admin.Post("/registered-vehicles", request))

	assert.Equal(t, "BB 2", retried.Plate)
}

func TestChangedPlateReplacesTheKnownOne(t *testing.T) {
	f := newFixture(t)

	changePlate(f.Admin, f.registerPlate("AA 1"), "BB 2").RequireSuccess()

	assert.Equal(t, generated.ApprovalStatusPending, f.logEntry("AA 1").Status)
	assert.Equal(t, generated.ApprovalStatusApproved, f.logEntry("BB 2").Status)
}

func TestRemovedVehicleNeedsApprovalAgainAndKeepsItsLogs(t *testing.T) {
	f := newFixture(t)
	vehicle := f.registerPlate("AA 1")
	f.logEntry("AA 1")

	removeVehicle(f.Admin, vehicle).RequireSuccess()

	assert.Equal(t, generated.ApprovalStatusPending, f.logEntry("AA 1").Status)
	assert.Len(t, listPlates(f.Admin, ""), 2)
}

func TestRegisterIsSearchedByPlate(t *testing.T) {
	f := newFixture(t)
	expected := f.registerPlate("KA 01 AB 4410")
	f.registerPlate("KA 05 MX 2291")

	assert.Equal(t, []generated.RegisteredVehicle{expected}, listRegister(f.Admin, "search=ab44"))
}

func TestRegisterChangesAreAudited(t *testing.T) {
	f := newFixture(t)
	vehicle := f.registerPlate("AA 1")
	changePlate(f.Admin, vehicle, "BB 2").RequireSuccess()
	removeVehicle(f.Admin, vehicle).RequireSuccess()

	entries := servertest.Decode[generated.ListAuditEntries200JSONResponse](f.Admin.Get("/audit-entries?category=vehicles")).Items

	require.Len(t, entries, 3)
	assert.Equal(t, "Removed BB 2 from the known vehicles", entries[0].Summary)
}

func TestAnotherOrganizationNeitherSeesNorChangesTheRegister(t *testing.T) {
	f := newFixture(t)
	vehicle := f.registerPlate("AA1")
	outsider := f.server.CreateOrganization().Admin

	changePlate(outsider, vehicle, "BB 2").RequireProblem(http.StatusNotFound, "registeredVehicleNotFound")
	removeVehicle(outsider, vehicle).RequireProblem(http.StatusNotFound, "registeredVehicleNotFound")

	assert.Empty(t, listRegister(outsider, ""))
	assert.Zero(t, servertest.Decode[generated.PlateLookup](outsider.Get("/vehicles/lookup?plate=AA1")))
	assert.Equal(t, []generated.RegisteredVehicle{vehicle}, listRegister(f.Admin, ""))
}

func (f fixture) registerPlateOfDeactivatedOwner(plate string) {
	request := buildRegistration(plate)
	request.LinkedUserID = &f.AddUser(identity.RoleEmployee).ID
	f.Admin.Post("/registered-vehicles", request).RequireSuccess()
	f.Admin.Patch("/users/"+request.LinkedUserID.String(), servertest.JSON{"active": false}).RequireSuccess()
}

func TestVehicleOfADeactivatedOwnerNeedsApproval(t *testing.T) {
	f := newFixture(t)
	f.registerPlateOfDeactivatedOwner("AA 1")

	assert.Equal(t, generated.ApprovalStatusPending, f.logEntry("AA 1").Status)
}

func TestApproverCanMakeTheVehicleOfADeactivatedOwnerKnownAgain(t *testing.T) {
	f := newFixture(t)
	f.registerPlateOfDeactivatedOwner("AA 1")

	f.Admin.Decide(f.logEntry("AA 1").ID, generated.ApprovalDecision{
		Kind: kind, Decision: generated.DecisionApproved, AddToRegister: new(true),
	}).RequireSuccess()

	assert.Equal(t, generated.ApprovalStatusApproved, f.logEntry("AA 1").Status)
}
