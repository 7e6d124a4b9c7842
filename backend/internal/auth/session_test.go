package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

const day = 24 * time.Hour

func readClaims(t *testing.T, token string) jwt.MapClaims {
	t.Helper()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(token, claims)
	require.NoError(t, err)
	return claims
}

func TestTokenCarriesClaimsThatTheAppReadsOffline(t *testing.T) {
	admin := servertest.Start(t).CreateEmptyOrganization().Admin

	expected := map[string]any{
		"sub": admin.ID.String(),
		"iat": float64(servertest.StartTime.Unix()),
		"exp": float64(servertest.StartTime.Add(90 * day).Unix()),
	}
	assert.Subset(t, readClaims(t, admin.Token), expected)
}

func TestSessionExpiresAfterNinetyDays(t *testing.T) {
	server := servertest.Start(t)
	admin := server.CreateEmptyOrganization().Admin

	server.Clock.Advance(90 * day)

	admin.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestRenewalExtendsSession(t *testing.T) {
	server := servertest.Start(t)
	admin := server.CreateEmptyOrganization().Admin
	server.Clock.Advance(89 * day)

	renewed := servertest.Decode[generated.Session](admin.Post("/auth/renew", nil))

	server.Clock.Advance(89 * day)
	server.NewClient(renewed.Token).Get("/me").RequireSuccess()
}

func TestSignOutRevokesEveryTokenOfTheSession(t *testing.T) {
	server := servertest.Start(t)
	admin := server.CreateEmptyOrganization().Admin
	server.Clock.Advance(day)
	renewed := server.NewClient(servertest.Decode[generated.Session](admin.Post("/auth/renew", nil)).Token)

	renewed.Post("/auth/sign-out", nil).RequireSuccess()

	renewed.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	admin.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutKeepsOtherSessions(t *testing.T) {
	server := servertest.Start(t)
	admin := server.CreateEmptyOrganization().Admin

	server.SignIn(admin.Email).Post("/auth/sign-out", nil).RequireSuccess()

	admin.Get("/me").RequireSuccess()
}

func TestTokenWithoutTheServersSignatureIsRejected(t *testing.T) {
	server := servertest.Start(t)
	claims := readClaims(t, server.CreateEmptyOrganization().Admin.Token)
	keyByMethod := map[jwt.SigningMethod]any{
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
		jwt.SigningMethodHS256: []byte("another key"),
	}

	for method, key := range keyByMethod {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)

		server.NewClient(token).Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	}
}

func TestJobDeletesOnlyExpiredCredentials(t *testing.T) {
	flow := startSignInFlow(t)
	flow.receiveCode()
	flow.Clock.Advance(91 * day)
	flow.verifyCode(flow.receiveCode()).RequireSuccess()

	flow.RunJobs()

	assert.Equal(t, 1, servertest.QueryValue[int](flow.Server, "SELECT count(*) FROM sessions"))
	assert.Equal(t, 1, servertest.QueryValue[int](flow.Server, "SELECT count(*) FROM sign_in_codes"))
}
