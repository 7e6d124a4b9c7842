package user_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func TestSearchMatchesTextAsTyped(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	asha := org.AddUser(identity.RoleEmployee, servertest.WithName("Asha K. Rao"))
	org.AddUser(identity.RoleEmployee, servertest.WithName("Diego Álvarez"))
	org.AddUser(identity.RoleEmployee, servertest.WithName("Liam O'Connor"))
	expectedNamesBySearch := map[string][]string{
		"ASHA  rao": {"Asha K. Rao"},
		asha.Email:  {"Asha K. Rao"},
		"alvarez":   {"Diego Álvarez"},
		"ÁLVAREZ":   {"Diego Álvarez"},
		"o’connor":  {"Liam O'Connor"},
		"%":         nil,
		"_":         nil,
		`\`:         nil,
	}

	for search, expected := range expectedNamesBySearch {
		assert.Equal(t, expected, listNames(org.Admin, "/users?search="+url.QueryEscape(search)), "search=%q", search)
	}
}

func TestPeopleAreFilteredByRoleAndStatus(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	org.AddUser(identity.RoleGuard, servertest.WithName("Omar"))
	org.Admin.Post("/users", org.BuildUserRequest(identity.RoleEmployee, servertest.WithName("Ivy"))).RequireSuccess()
	leaver := org.AddUser(identity.RoleGuard, servertest.WithName("Leo"))
	updateUser(org, leaver, servertest.JSON{"active": false}).RequireSuccess()
	expectedNamesByQuery := map[string][]string{
		"":                        {"Ivy", "Mira Okafor", "Omar"},
		"roles=guard&roles=admin": {"Mira Okafor", "Omar"},
		"status=invited":          {"Ivy"},
		"status=deactivated":      {"Leo"},
	}

	for query, expected := range expectedNamesByQuery {
		assert.Equal(t, expected, listNames(org.Admin, "/users?"+query), "query=%q", query)
	}
}

func TestPagesCoverPeopleWithTheSameNameOnce(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	expected := []uuid.UUID{org.Admin.ID}
	for range 3 {
		expected = append(expected, org.AddUser(identity.RoleEmployee, servertest.WithName("Asha Rao")).ID)
	}

	for _, path := range []string{"/users?limit=2", "/directory?limit=2"} {
		first := servertest.Decode[generated.DirectoryPage](org.Admin.Get(path))
		require.NotNil(t, first.NextCursor)
		second := servertest.Decode[generated.DirectoryPage](org.Admin.Get(path + "&cursor=" + *first.NextCursor))

		var actual []uuid.UUID
		for _, entry := range append(first.Items, second.Items...) {
			actual = append(actual, entry.ID)
		}
		assert.ElementsMatch(t, expected, actual)
		assert.Nil(t, second.NextCursor)
	}
}

func TestDirectoryRevealsNoEmails(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	guard := org.AddUser(identity.RoleGuard)

	assert.NotContains(t, string(guard.Get("/directory").Body), org.Admin.Email)
	assert.Empty(t, listNames(guard, "/directory?search="+org.Admin.Email))
}

func TestDirectoryOmitsDeactivatedPeople(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()

	updateUser(org, org.AddUser(identity.RoleEmployee), servertest.JSON{"active": false}).RequireSuccess()

	assert.Equal(t, []string{"Mira Okafor"}, listNames(org.Admin, "/directory"))
}

func TestProfileIsReadableByOwnerAndReportingHeadOnly(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	head := org.AddUser(identity.RoleSupervisor)
	employee := org.AddUser(identity.RoleEmployee, servertest.ReportsTo(head))
	path := "/users/" + employee.ID.String()

	employee.Get(path).RequireSuccess()
	head.Get(path).RequireSuccess()
	org.AddUser(identity.RoleSupervisor).Get(path).RequireProblem(http.StatusForbidden, "forbidden")
	org.AddUser(identity.RoleEmployee).Get(path).RequireProblem(http.StatusForbidden, "forbidden")
}
