package user_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func TestUserUpdateKeepsOmittedFields(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	guard := org.AddUser(identity.RoleGuard, servertest.ReportsTo(org.Admin))
	expected := getUser(org, guard)
	expected.FullName = "Omar Haddad"

	actual := servertest.Decode[generated.User](updateUser(org, guard, servertest.JSON{"fullName": " Omar  Haddad"}))

	assert.Equal(t, expected, actual)
}

func TestRoleChangeAppliesToTheNextCall(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	secondAdmin := org.AddUser(identity.RoleAdmin)

	updateUser(org, secondAdmin, servertest.JSON{"roles": []string{"employee"}}).RequireSuccess()

	secondAdmin.Get("/users").RequireProblem(http.StatusForbidden, "forbidden")
}

func TestEmailChangeEndsSessionsAndInvitesNewAddress(t *testing.T) {
	server := servertest.Start(t)
	org := server.CreateEmptyOrganization()
	employee := org.AddUser(identity.RoleEmployee)

	updateUser(org, employee, servertest.JSON{"email": "corrected@example.com"}).RequireSuccess()

	employee.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	assert.Len(t, server.ListMail("corrected@example.com"), 1)
}

func TestGuardSitesAreReplaced(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	guard, depot := org.AddUser(identity.RoleGuard), org.AddSite("Depot")

	updateUser(org, guard, servertest.JSON{"siteIds": []uuid.UUID{depot.ID, depot.ID}}).RequireSuccess()

	assert.Equal(t, []uuid.UUID{depot.ID}, guard.LoadCaller().SiteIDs)
}

func TestRemovingGuardRoleClearsSites(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	guard := org.AddUser(identity.RoleGuard)

	updateUser(org, guard, servertest.JSON{"roles": []string{"employee"}}).RequireSuccess()

	assert.Empty(t, getUser(org, guard).SiteIDs)
}

func TestNullWorkWeekRemovesOverride(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	updateUser(org, org.Admin, servertest.JSON{"workWeek": []int{6, 2}}).RequireSuccess()
	assert.Equal(t, &[]int16{2, 6}, getUser(org, org.Admin).WorkWeek)

	updateUser(org, org.Admin, servertest.JSON{"workWeek": nil}).RequireSuccess()

	assert.Nil(t, getUser(org, org.Admin).WorkWeek)
}

func TestDeactivationEndsSessionsPermanently(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	employee := org.AddUser(identity.RoleEmployee)

	updateUser(org, employee, servertest.JSON{"active": false}).RequireSuccess()
	updateUser(org, employee, servertest.JSON{"active": true}).RequireSuccess()

	employee.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestReactivatedUserCanSignIn(t *testing.T) {
	server := servertest.Start(t)
	org := server.CreateEmptyOrganization()
	employee := org.AddUser(identity.RoleEmployee)
	updateUser(org, employee, servertest.JSON{"active": false}).RequireSuccess()

	updateUser(org, employee, servertest.JSON{"active": true}).RequireSuccess()

	server.SignIn(employee.Email).Get("/me").RequireSuccess()
}

func TestLastAdminCannotBeDeactivatedOrDemoted(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()

	for _, update := range []servertest.JSON{{"active": false}, {"roles": []string{"supervisor"}}} {
		updateUser(org, org.Admin, update).RequireProblem(http.StatusUnprocessableEntity, "lastAdmin")
	}
}

func TestConcurrentSelfDemotionsLeaveOneAdmin(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	admins := []*servertest.User{org.Admin, org.AddUser(identity.RoleAdmin), org.AddUser(identity.RoleAdmin)}

	responses := servertest.SendConcurrently(len(admins), func(index int) *servertest.Response {
		return admins[index].Patch("/users/"+admins[index].ID.String(), servertest.JSON{"roles": []string{"employee"}})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 2, http.StatusUnprocessableEntity: 1}, servertest.CountStatuses(responses))
}

func TestUserIsIsolatedFromOtherOrganizations(t *testing.T) {
	server := servertest.Start(t)
	org, otherOrg := server.CreateEmptyOrganization(), server.CreateEmptyOrganization()
	employee := org.AddUser(identity.RoleEmployee, servertest.WithName("Asha Rao"))
	path, expected := "/users/"+employee.ID.String(), getUser(org, employee)
	request := otherOrg.BuildUserRequest(identity.RoleEmployee)
	request.ID = employee.ID

	otherOrg.Admin.Get(path).RequireProblem(http.StatusNotFound, "userNotFound")
	otherOrg.Admin.Patch(path, servertest.JSON{"active": false}).RequireProblem(http.StatusNotFound, "userNotFound")
	otherOrg.Admin.Post(path+"/invite", nil).RequireProblem(http.StatusNotFound, "userNotFound")
	otherOrg.Admin.Post("/users", request).RequireProblem(http.StatusConflict, "idConflict")

	assert.Empty(t, listNames(otherOrg.Admin, "/users?search=asha"))
	assert.Empty(t, listNames(otherOrg.Admin, "/directory?search=asha"))
	assert.Equal(t, expected, getUser(org, employee))
}

func TestGuardCannotBeAssignedToSiteOfAnotherOrganization(t *testing.T) {
	server := servertest.Start(t)
	org, foreignSite := server.CreateEmptyOrganization(), server.CreateOrganization().Site

	response := org.Admin.Post("/users", org.BuildUserRequest(identity.RoleGuard, servertest.AtSites(foreignSite)))

	response.RequireProblem(http.StatusUnprocessableEntity, "invalidSite")
}
