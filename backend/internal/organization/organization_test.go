package organization_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func getOrganization(user *servertest.User) generated.Organization {
	return servertest.Decode[generated.Me](user.Get("/me")).Organization
}

func TestNewOrganizationHasDefaultPolicy(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()

	expected := generated.Organization{
		ID:                 org.ID,
		Name:               "Northfield Works",
		Timezone:           "UTC",
		AutoPunchOutHours:  12,
		GeofenceRequired:   true,
		StandardDayMinutes: 480,
		RetentionDays:      90,
		WorkWeek:           []int16{1, 2, 3, 4, 5},
	}
	assert.Equal(t, expected, getOrganization(org.Admin))
}

func TestPolicyChangeReachesEmployees(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	employee := org.AddUser(identity.RoleEmployee)
	expected := generated.Organization{
		ID:                 org.ID,
		Name:               "Northfield GmbH",
		Timezone:           "Europe/Berlin",
		AutoPunchOutHours:  10,
		GeofenceRequired:   false,
		StandardDayMinutes: 450,
		RetentionDays:      30,
		WorkWeek:           []int16{2, 3, 4, 5, 6},
	}

	org.Admin.Patch("/organization", expected).RequireSuccess()

	assert.Equal(t, expected, getOrganization(employee))
}

func TestPolicyChangeLeavesOtherOrganizationsUnchanged(t *testing.T) {
	server := servertest.Start(t)
	org, otherOrg := server.CreateEmptyOrganization(), server.CreateEmptyOrganization()
	expected := getOrganization(otherOrg.Admin)

	org.Admin.Patch("/organization", servertest.JSON{"id": otherOrg.ID, "retentionDays": 1}).RequireSuccess()

	assert.Equal(t, expected, getOrganization(otherOrg.Admin))
}

func TestTimezoneMustBeIANAName(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()

	for _, timezone := range []string{"", "Local", "Berlin", "+05:30", "Europe", "localtime", "posix/Europe/Berlin"} {
		response := org.Admin.Patch("/organization", generated.OrganizationUpdate{Timezone: &timezone})

		response.RequireProblem(http.StatusUnprocessableEntity, "invalidTimezone")
	}
}

func TestSummaryCountsOnlyActiveRecordsOfTheOrganization(t *testing.T) {
	server := servertest.Start(t)
	server.CreateOrganization()
	org := server.CreateOrganization()
	org.AddGate(org.Site, "Loading dock")
	org.Admin.Post("/sites/"+org.AddSite("Depot").ID.String()+"/archive", nil).RequireSuccess()
	leaver := org.AddUser(identity.RoleEmployee)
	org.DeactivateUser(leaver)

	actual := servertest.Decode[generated.OrganizationSummary](org.Admin.Get("/organization/summary"))

	assert.Equal(t, generated.OrganizationSummary{SiteCount: 1, GateCount: 2, UserCount: 1}, actual)
}
