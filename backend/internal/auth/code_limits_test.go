package auth_test

import (
	"context"
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"lintel/internal/auth"
	"lintel/internal/mail"
	"lintel/internal/servertest"
)

func (f signInFlow) requestCodeFrom(clientIndex int) *servertest.Response {
	request := httptest.NewRequest(http.MethodPost, "/auth/code", strings.NewReader(fmt.Sprintf(`{"email":%q}`, f.email)))
	request.Header.Set("Content-Type", "application/json")
	request.RemoteAddr = fmt.Sprintf("198.51.100.%d:443", clientIndex)
	return f.Anonymous.SendRequest(request)
}

func (f signInFlow) exhaustDailyLimitOf(clientIndex int) {
	for range 10 {
		f.requestCodeFrom(clientIndex).RequireSuccess()
		f.Clock.Advance(30 * time.Minute)
	}
}

// guessingSender submits a wrong code while the message is being sent, and then fails to send it.
type guessingSender struct {
	flow signInFlow
}

func (s guessingSender) Send(context.Context, mail.Message) error {
	s.flow.verifyCode("wrong").RequireProblem(http.StatusUnprocessableEntity, "wrongCode")
	return context.Canceled
}

func TestCodeRequestsOfOneNetworkAreLimitedPerDay(t *testing.T) {
	flow := startSignInFlow(t)
	flow.exhaustDailyLimitOf(1)

	response := flow.requestCodeFrom(1)

	response.RequireProblem(http.StatusTooManyRequests, "tooManyCodes")
	assert.Equal(t, "68400", response.Header.Get("Retry-After"))
}

func TestRequestsOfAnotherNetworkDoNotBlockSignIn(t *testing.T) {
	flow := startSignInFlow(t)
	for range 40 {
		flow.Clock.Advance(5 * time.Minute)
		flow.requestCodeFrom(1)
	}

	flow.verifyCode(flow.receiveCode()).RequireSuccess()
}

func TestCodeRequestsOfAllNetworksAreLimitedPerDay(t *testing.T) {
	flow := startSignInFlow(t)
	for clientIndex := range 3 {
		flow.exhaustDailyLimitOf(clientIndex)
	}

	flow.requestCode().RequireProblem(http.StatusTooManyRequests, "tooManyCodes")
}

func TestUsedCodesDoNotCountTowardTheLimits(t *testing.T) {
	flow := startSignInFlow(t)
	for range 5 {
		flow.verifyCode(flow.receiveCode()).RequireSuccess()
	}

	flow.requestCode().RequireSuccess()
}

func TestUndeliveredCodesThatWereGuessedAtCountTowardTheLimits(t *testing.T) {
	flow := startSignInFlow(t)
	service := auth.NewService(flow.App.DB, flow.Keyring, flow.App.Hub, guessingSender{flow}, auth.Settings{BcryptCost: bcrypt.MinCost})
	clientNetwork := netip.MustParsePrefix("198.51.100.1/32")
	for range 5 {
		require.ErrorContains(t, service.RequestCode(t.Context(), flow.email, clientNetwork), "mailUnavailable")
	}

	err := service.RequestCode(t.Context(), flow.email, clientNetwork)

	require.ErrorContains(t, err, "tooManyCodes")
}
