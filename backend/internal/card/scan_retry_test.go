package card_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func TestRetryRepeatsAGrantAfterItsCodeHasExpired(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.buildScan()
	expected := f.requireGrant(request)
	f.server.Clock.Advance(2 * time.Minute)

	actual := f.requireGrant(request)

	assert.Equal(t, expected, actual)
	assert.Len(t, f.listScans(), 1)
}

func TestConcurrentRetriesRecordOnePunch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.buildScan()

	responses := servertest.SendConcurrently(5, func(int) *servertest.Response { return f.sendScan(request) })

	assert.Equal(t, map[int]int{http.StatusOK: 5}, servertest.CountStatuses(responses))
	assert.Equal(t, 1, f.countPunches())
}

func TestRetriedWrongCodeCountsOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.buildWrongScan()

	for range 6 {
		f.requireDenial(request, "cardCodeInvalid")
	}

	f.requireGrant(f.buildScan())
}

func TestDeniedScanIDStaysDeniedWithAValidCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.buildWrongScan()
	f.requireDenial(request, "cardCodeInvalid")
	request.TotpCode = f.buildScan().TotpCode

	f.requireDenial(request, "cardCodeInvalid")

	assert.Zero(t, f.countPunches())
}

func TestScanIDOfAnotherGuardConflicts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.buildScan()
	f.requireGrant(request)

	response := f.org.AddUser(identity.RoleGuard).Post("/cards/scan", request)

	response.RequireProblem(http.StatusConflict, "idConflict")
}

func TestGrantedScanIDDoesNotGrantAnotherCard(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.buildScan()
	f.requireGrant(request)
	request.CardNumber = f.org.IssueCard(f.guard).CardNumber

	f.sendScan(request).RequireProblem(http.StatusConflict, "idConflict")
}
