package httpapi_test

import (
	"bytes"
	"encoding/base64"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"path"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi"
	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

func TestSchemaViolationNamesFieldAndLimit(t *testing.T) {
	admin := servertest.Start(t).CreateEmptyOrganization().Admin

	response := admin.Patch("/organization", servertest.JSON{"name": strings.Repeat("a", 121)})

	expected := generated.Problem{
		Title:       "Bad Request",
		Status:      http.StatusBadRequest,
		ErrorCode:   "malformedRequest",
		Detail:      "name: maximum string length is 120",
		UserMessage: "Use at most 120 characters.",
		Field:       new("name"),
	}
	assert.Equal(t, expected, response.RequireProblem(http.StatusBadRequest, "malformedRequest"))
}

func TestKeyInAnotherCaseCannotBypassValidation(t *testing.T) {
	admin := servertest.Start(t).CreateEmptyOrganization().Admin
	body := `{"name": "Acme", "NAME": "` + strings.Repeat("a", 500) + `", "RetentionDays": -1}`

	me := servertest.Decode[generated.Me](admin.SendBytes(http.MethodPatch, "/organization", "application/json", []byte(body)))

	assert.Equal(t, "Acme", me.Organization.Name)
}

func TestBodyOfUnknownLengthIsLimited(t *testing.T) {
	body := io.MultiReader(bytes.NewReader(make([]byte, 1<<20)))

	response := servertest.Start(t).Anonymous.SendRequest(httptest.NewRequest(http.MethodPost, "/auth/code", body))

	response.RequireProblem(http.StatusRequestEntityTooLarge, "bodyTooLarge")
}

func TestInvalidUTF8InQueryIsRejected(t *testing.T) {
	admin := servertest.Start(t).CreateEmptyOrganization().Admin

	admin.Get("/users?search=%ff").RequireProblem(http.StatusBadRequest, "malformedRequest")
}

func TestCursorWithEncodedNULIsRejected(t *testing.T) {
	admin := servertest.Start(t).CreateEmptyOrganization().Admin
	cursor := base64.RawURLEncoding.EncodeToString([]byte(`{"name":"\u0000"}`))

	admin.Get("/users?cursor="+cursor).RequireProblem(http.StatusBadRequest, "invalidCursor")
}

func TestUnknownRouteGetsProblemDocument(t *testing.T) {
	servertest.Start(t).Anonymous.Get("/dev/logins").RequireProblem(http.StatusNotFound, "routeNotFound")
}

func TestLogHasRoutePatternInsteadOfLinkToken(t *testing.T) {
	server := servertest.Start(t)
	org := server.CreateOrganization()
	link := servertest.Decode[generated.SignedLink](org.Admin.Post("/gates/"+org.Gate.ID.String()+"/poster-link", nil))
	var log bytes.Buffer
	server.App.Logger = slog.New(slog.NewJSONHandler(&log, nil))
	handler, err := httpapi.NewHandler(server.App, httpapi.Options{})
	require.NoError(t, err)

	handler.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest(http.MethodGet, link.URL, nil))

	assert.Contains(t, log.String(), `"route":"GET /posters/{token}","status":200`)
	assert.NotContains(t, log.String(), path.Base(link.URL))
}

func TestUnexpectedErrorRevealsNoCause(t *testing.T) {
	server := servertest.Start(t)
	org := server.CreateOrganization()
	servertest.QueryValue[string](server, "UPDATE gates SET qr_secret_encrypted = 'corrupt' RETURNING name")

	actual := org.Admin.Get("/gates").RequireProblem(http.StatusInternalServerError, "internalError")

	assert.Equal(t, "the server log has the cause", actual.Detail)
}

func TestPublicOperationsAreRateLimitedPerMinute(t *testing.T) {
	server := servertest.Start(t)
	for range 1200 {
		server.Anonymous.Get("/posters/unknown").RequireProblem(http.StatusNotFound, "linkExpired")
	}

	server.Anonymous.Get("/posters/unknown").RequireProblem(http.StatusTooManyRequests, "tooManyRequests")

	server.Clock.Advance(time.Minute)
	server.Anonymous.Get("/posters/unknown").RequireProblem(http.StatusNotFound, "linkExpired")
}

func TestRequestBeyondConcurrencyLimitIsRefusedAtOnce(t *testing.T) {
	const concurrencyLimit = 512
	server := servertest.Start(t)
	admin := server.CreateEmptyOrganization().Admin
	unlock := server.LockTable("sessions")
	responses := make(chan *servertest.Response)

	for range concurrencyLimit + 1 {
		go func() { responses <- admin.Get("/me") }()
	}
	refused := <-responses
	unlock()

	for range concurrencyLimit {
		assert.Equal(t, http.StatusOK, (<-responses).Status)
	}
	refused.RequireProblem(http.StatusServiceUnavailable, "overloaded")
	assert.Equal(t, "2", refused.Header.Get("Retry-After"))
}

func TestSlowClientsHoldNoCapacity(t *testing.T) {
	const publicConcurrencyLimit = 128
	server := servertest.Start(t)
	var slowRequests sync.WaitGroup
	t.Cleanup(slowRequests.Wait)
	for range publicConcurrencyLimit {
		reader, writer := io.Pipe()
		t.Cleanup(func() { require.NoError(t, writer.Close()) })
		slowRequests.Go(func() { server.Anonymous.SendRequest(httptest.NewRequest(http.MethodPost, "/auth/code", reader)) })
		_, err := writer.Write([]byte("{"))
		require.NoError(t, err)
	}

	server.Anonymous.Post("/auth/code", generated.SignInCodeRequest{Email: "asha@example.com"}).RequireSuccess()
}
