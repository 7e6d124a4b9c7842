package vehicle_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func TestEachRoleListsAndCountsOnlyItsScope(t *testing.T) {
	f := newFixture(t)
	head := f.AddUser(identity.RoleSupervisor)
	f.logEntry(f.registerPlate("PLANT 1").Plate)
	atDepot := f.buildLog(f.registerPlate("DEPOT 2").Plate, generated.DirectionIn)
	atDepot.GateID = f.AddGate(f.AddSite("Depot"), "Depot gate").ID
	atDepot.LinkedUserID = &f.AddUser(identity.RoleEmployee, servertest.ReportsTo(head)).ID
	f.Admin.LogVehicle(atDepot)

	for user, expected := range map[*servertest.User][]string{
		f.Admin:                             {"DEPOT 2", "PLANT 1"},
		f.guard:                             {"PLANT 1"},
		head:                                {"DEPOT 2"},
		f.AddUser(identity.RoleSupervisor):  {},
		f.server.CreateOrganization().Admin: {},
	} {
		counts := servertest.Decode[generated.VehicleCounts](user.Get("/vehicles/counts"))

		assert.Equal(t, expected, listPlates(user, "view=inside"), user.FullName)
		assert.Equal(t, generated.VehicleCounts{InsideCount: len(expected)}, counts, user.FullName)
	}
}

func TestLogOutsideTheCallersScopeCannotBeRead(t *testing.T) {
	f := newFixture(t)
	path := "/vehicles/" + f.logEntry("AA 1").ID.String()

	f.guard.Get(path).RequireSuccess()
	f.AddUser(identity.RoleGuard, servertest.AtSites(f.AddSite("Depot"))).Get(path).RequireProblem(http.StatusForbidden, "forbidden")
	f.AddUser(identity.RoleSupervisor).Get(path).RequireProblem(http.StatusForbidden, "forbidden")
	f.server.CreateOrganization().Admin.Get(path).RequireProblem(http.StatusNotFound, "vehicleLogNotFound")
}

func TestSiteFiltersTheList(t *testing.T) {
	f := newFixture(t)
	f.logEntry("AA 1")

	assert.Len(t, listPlates(f.Admin, "siteId="+f.Site.ID.String()), 1)
	assert.Empty(t, listPlates(f.Admin, "siteId="+f.AddSite("Depot").ID.String()))
}

func TestSearchMatchesPartOfAPlateOrOfTheDriversName(t *testing.T) {
	f := newFixture(t)
	f.logEntry("KA 05 MX 2291")
	f.logEntry("KA 01 AB 4410")

	assert.Equal(t, []string{"KA 05 MX 2291"}, listPlates(f.guard, "search=mx-22"))
	assert.Len(t, listPlates(f.guard, "search=imran"), 2)
	assert.Empty(t, listPlates(f.guard, "search=%25"))
}

func TestShortHistorySearchMatchesOnlyTheStartOfAPlateOrName(t *testing.T) {
	f := newFixture(t)
	f.logEntry("KA 05 MX 2291")

	for search, expectedCount := range map[string]int{"ka": 1, "im": 1, "sh": 1, "91": 0, "ra": 0} {
		assert.Len(t, listPlates(f.guard, "view=history&search="+search), expectedCount, search)
	}
}

func TestShortSearchOfWaitingVehiclesMatchesAnyPartOfAPlate(t *testing.T) {
	f := newFixture(t)
	f.logEntry("KA 05 MX 2291")

	assert.Len(t, listPlates(f.guard, "view=pending&search=91"), 1)
}

func TestDriverIsFoundWithoutAccents(t *testing.T) {
	f := newFixture(t)
	entry := f.BuildVehicleEntry()
	entry.Driver = "José Núñez"
	f.guard.LogVehicle(entry)

	assert.Len(t, listPlates(f.guard, "search=nunez"), 1)
}

func TestHistoryIsPagedNewestFirst(t *testing.T) {
	f := newFixture(t)
	for _, plate := range []string{"AA 1", "BB 2", "CC 3"} {
		f.logExit(plate)
	}

	first := servertest.Decode[generated.VehicleLogPage](f.guard.Get("/vehicles?limit=1"))

	assert.Equal(t, "CC 3", first.Items[0].Plate)
	assert.Equal(t, []string{"BB 2", "AA 1"}, listPlates(f.guard, "cursor="+*first.NextCursor))
}

func TestLookupReturnsTheRegisterEntryAndTheLatestLog(t *testing.T) {
	f := newFixture(t)
	registered := f.registerPlate("KA 01 AB 4410")
	log := f.logEntry(registered.Plate)

	actual := servertest.Decode[generated.PlateLookup](f.guard.Get("/vehicles/lookup?plate=ka01ab4410"))

	assert.Equal(t, generated.PlateLookup{RegisteredVehicle: &registered, LatestLog: &log}, actual)
}

func TestLookupHidesALogAtASiteThatTheCallerDoesNotGuard(t *testing.T) {
	f := newFixture(t)
	f.logEntry("AA1")
	otherGuard := f.AddUser(identity.RoleGuard, servertest.AtSites(f.AddSite("Depot")))

	assert.Zero(t, servertest.Decode[generated.PlateLookup](otherGuard.Get("/vehicles/lookup?plate=AA1")))
}
