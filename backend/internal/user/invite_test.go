package user_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func TestInviteMailHasInstallLinkAndSignInAddress(t *testing.T) {
	server := servertest.Start(t)

	employee := server.CreateEmptyOrganization().AddUser(identity.RoleEmployee)

	messages := server.ListMail(employee.Email)
	require.Len(t, messages, 1)
	assert.Equal(t, "You're invited to Northfield Works on Lintel", messages[0].Subject)
	assert.Contains(t, messages[0].Text, servertest.InstallURL)
	assert.Contains(t, messages[0].Text, "Sign in with "+employee.Email)
}

func TestUserIsInvitedUntilFirstSignIn(t *testing.T) {
	server := servertest.Start(t)
	org := server.CreateEmptyOrganization()

	invited := servertest.Decode[generated.User](org.Admin.Post("/users", org.BuildUserRequest(identity.RoleEmployee)))

	assert.Equal(t, generated.UserStatusInvited, invited.Status)
	assert.Equal(t, generated.UserStatusActive, getUser(org, server.SignIn(invited.Email)).Status)
}

func TestRetriedInviteSendsOneMail(t *testing.T) {
	server := servertest.Start(t)
	org := server.CreateEmptyOrganization()
	request := org.BuildUserRequest(identity.RoleEmployee)

	responses := servertest.SendConcurrently(3, func(int) *servertest.Response { return org.Admin.Post("/users", request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 3}, servertest.CountStatuses(responses))
	assert.Len(t, server.ListMail(request.Email), 1)
}

func TestInviteSurvivesMailOutage(t *testing.T) {
	server := servertest.Start(t)
	server.Mailer.SetError(errors.New("connection refused"))
	employee := server.CreateEmptyOrganization().AddUser(identity.RoleEmployee)
	require.Empty(t, server.ListMail(employee.Email))

	server.Mailer.SetError(nil)
	server.Clock.Advance(time.Minute)

	assert.Len(t, server.ListMail(employee.Email), 1)
}

func TestEmailIsUniquePerServerIgnoringCase(t *testing.T) {
	server := servertest.Start(t)
	org, otherOrg := server.CreateEmptyOrganization(), server.CreateEmptyOrganization()
	updateUser(otherOrg, otherOrg.Admin, servertest.JSON{"email": "asha@example.com"}).RequireSuccess()
	request := org.BuildUserRequest(identity.RoleEmployee)
	request.Email = " Asha@Example.COM "

	actual := org.Admin.Post("/users", request).RequireProblem(http.StatusConflict, "emailTaken")

	assert.Equal(t, new("email"), actual.Field)
}

func TestResendingInviteSendsAnotherMail(t *testing.T) {
	server := servertest.Start(t)
	org := server.CreateEmptyOrganization()
	employee := org.AddUser(identity.RoleEmployee)
	server.Clock.Advance(time.Hour)

	actual := servertest.Decode[generated.User](org.Admin.Post("/users/"+employee.ID.String()+"/invite", nil))

	assert.Equal(t, new(server.Clock.Now()), actual.InvitedAt)
	assert.Len(t, server.ListMail(employee.Email), 2)
}

func TestDeactivatedUserCannotBeInvited(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	employee := org.AddUser(identity.RoleEmployee)
	updateUser(org, employee, servertest.JSON{"active": false}).RequireSuccess()

	response := org.Admin.Post("/users/"+employee.ID.String()+"/invite", nil)

	response.RequireProblem(http.StatusConflict, "userDeactivated")
}
