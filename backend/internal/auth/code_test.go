package auth_test

import (
	"errors"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// signInFlow drives the sign-in operations for one address.
type signInFlow struct {
	*servertest.Server
	email string
}

func startSignInFlow(t *testing.T) signInFlow {
	t.Helper()
	server := servertest.Start(t)
	return signInFlow{Server: server, email: server.CreateEmptyOrganization().Admin.Email}
}

func (f signInFlow) requestCode() *servertest.Response {
	return f.Anonymous.Post("/auth/code", generated.SignInCodeRequest{Email: f.email})
}

func (f signInFlow) receiveCode() string {
	f.requestCode().RequireSuccess()
	messages := f.Mailer.ListMessages(f.email)
	return codePattern.FindString(messages[len(messages)-1].Text)
}

func (f signInFlow) verifyCode(code string) *servertest.Response {
	return f.Anonymous.Post("/auth/verify", generated.SignInRequest{Email: f.email, Code: code})
}

func TestEmailedCodeStartsSession(t *testing.T) {
	flow := startSignInFlow(t)

	session := servertest.Decode[generated.Session](flow.verifyCode(flow.receiveCode()))

	me := servertest.Decode[generated.Me](flow.NewClient(session.Token).Get("/me"))
	assert.Equal(t, flow.email, me.User.Email)
}

func TestSignInIgnoresCaseSpacesAndDashes(t *testing.T) {
	flow := startSignInFlow(t)
	code := flow.receiveCode()
	flow.email = " " + strings.ToUpper(flow.email) + " "

	flow.verifyCode(" " + code[:3] + " - " + code[3:]).RequireSuccess()
}

func TestInvalidEmailIsRejected(t *testing.T) {
	flow := signInFlow{Server: servertest.Start(t), email: "asha@example.com\r\nBcc: eve@example.com"}

	flow.requestCode().RequireProblem(http.StatusUnprocessableEntity, "invalidEmail")
}

func TestUnknownAddressIsRevealedOnlyAfterVerification(t *testing.T) {
	flow := signInFlow{Server: servertest.Start(t), email: "stranger@example.com"}
	code := flow.receiveCode()
	flow.verifyCode("wrong").RequireProblem(http.StatusUnprocessableEntity, "wrongCode")

	actual := flow.verifyCode(code).RequireProblem(http.StatusForbidden, "noOrganization")

	assert.Equal(t, "Ask your admin for an invite", actual.UserMessage)
}

func TestDeactivatedUserCannotSignIn(t *testing.T) {
	server := servertest.Start(t)
	org := server.CreateEmptyOrganization()
	employee := org.AddUser(identity.RoleEmployee)
	org.DeactivateUser(employee)
	flow := signInFlow{Server: server, email: employee.Email}

	flow.verifyCode(flow.receiveCode()).RequireProblem(http.StatusForbidden, "noOrganization")
}

func TestCodeIsStoredAsBcryptHash(t *testing.T) {
	flow := startSignInFlow(t)

	code := flow.receiveCode()

	codeHash := servertest.QueryValue[[]byte](flow.Server, "SELECT code_hash FROM sign_in_codes")
	require.NoError(t, bcrypt.CompareHashAndPassword(codeHash, []byte(code)))
}

func TestCodeWorksOnce(t *testing.T) {
	flow := startSignInFlow(t)
	code := flow.receiveCode()

	responses := servertest.SendConcurrently(4, func(int) *servertest.Response { return flow.verifyCode(code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 3}, servertest.CountStatuses(responses))
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	flow := startSignInFlow(t)
	code := flow.receiveCode()

	flow.Clock.Advance(10 * time.Minute)

	flow.verifyCode(code).RequireProblem(http.StatusUnprocessableEntity, "codeExpired")
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	flow := startSignInFlow(t)
	code := flow.receiveCode()

	for range 5 {
		flow.verifyCode("wrong").RequireProblem(http.StatusUnprocessableEntity, "wrongCode")
	}

	flow.verifyCode(code).RequireProblem(http.StatusUnprocessableEntity, "codeExpired")
}

func TestNewCodeInvalidatesPreviousOne(t *testing.T) {
	flow := startSignInFlow(t)
	previousCode := flow.receiveCode()

	flow.verifyCode(flow.receiveCode()).RequireSuccess()

	flow.verifyCode(previousCode).RequireProblem(http.StatusUnprocessableEntity, "codeExpired")
}

func TestConcurrentCodeRequestsAreLimitedPerAddress(t *testing.T) {
	flow := startSignInFlow(t)

	responses := servertest.SendConcurrently(8, func(int) *servertest.Response { return flow.requestCode() })

	expected := map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 3}
	assert.Equal(t, expected, servertest.CountStatuses(responses))
}

func TestUndeliveredCodeKeepsPreviousOneValid(t *testing.T) {
	flow := startSignInFlow(t)
	code := flow.receiveCode()
	flow.Mailer.SetError(errors.New("connection refused"))

	flow.requestCode().RequireProblem(http.StatusServiceUnavailable, "mailUnavailable")

	flow.verifyCode(code).RequireSuccess()
}
