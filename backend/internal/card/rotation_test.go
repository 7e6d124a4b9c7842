package card_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/internal/servertest"
)

func signOutEverywhere(admin, user *servertest.User) *servertest.Response {
	return admin.Post("/users/"+user.ID.String()+"/sign-out", nil)
}

func TestEmailChangeInvalidatesTheSecretOnThePreviousOwnersPhone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.org.UpdateUser(f.holder, servertest.JSON{"email": "corrected@example.com"})

	f.requireDenial(f.buildScan(), "cardCodeInvalid")
}

func TestSignOutEverywhereInvalidatesTheStoredSecret(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	signOutEverywhere(f.org.Admin, f.holder).RequireSuccess()

	f.requireDenial(f.buildScan(), "cardCodeInvalid")
}

func TestCardWorksAgainAfterTheNextSignIn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	signOutEverywhere(f.org.Admin, f.holder).RequireSuccess()

	f.holder = f.server.SignIn(f.holder.Email)

	f.requireGrant(f.org.BuildCardScan(f.getOwnCard()))
}

func TestSignOutEverywhereEndsTheSessionsOfAUserWithoutACard(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	signOutEverywhere(f.org.Admin, f.guard).RequireSuccess()

	f.guard.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutEverywhereIsAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	signOutEverywhere(f.org.Admin, f.holder).RequireSuccess()

	assert.Contains(t, f.listAuditSummaries("people"), "Signed Daniel Kim out everywhere")
}

func TestAdminOfAnotherOrganizationCannotSignTheHolderOut(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := signOutEverywhere(f.server.CreateEmptyOrganization().Admin, f.holder)

	response.RequireProblem(http.StatusNotFound, "userNotFound")
	assert.Equal(t, f.card, f.getOwnCard())
}
