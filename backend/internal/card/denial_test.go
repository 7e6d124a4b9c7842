package card_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

func TestCodeThatIs61SecondsOldIsDenied(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.buildScan()
	f.server.Clock.Advance(61 * time.Second)

	f.requireDenial(request, "cardCodeInvalid")

	assert.Zero(t, f.countPunches())
}

func TestCodeOfThePreviousStepIsGranted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.buildScan()
	f.server.Clock.Advance(45 * time.Second)

	f.requireGrant(request)
}

func TestReusedCodeIsDenied(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.requireGrant(f.buildScan())

	denial := f.requireDenial(f.buildScan(), "cardCodeReused")

	assert.Equal(t, "Already used, wait for the next code", denial.UserMessage)
}

func TestUnusedCodeOlderThanTheLastAcceptedIsDenied(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	olderRequest := f.buildScan()
	f.server.Clock.Advance(30 * time.Second)
	f.requireGrant(f.buildScan())

	f.requireDenial(olderRequest, "cardCodeReused")
}

func TestVerifyOnlyUsesUpTheCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.buildScan()
	request.VerifyOnly = new(true)
	f.requireGrant(request)

	f.requireDenial(f.buildScan(), "cardCodeReused")
}

func TestOneCodeScannedConcurrentlyIsGrantedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	responses := servertest.SendConcurrently(6, func(int) *servertest.Response { return f.sendScan(f.buildScan()) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 5}, servertest.CountStatuses(responses))
}

func TestCodeOfAnotherCardIsDenied(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.org.BuildCardScan(f.org.IssueCard(f.guard))
	request.CardNumber = f.card.CardNumber

	f.requireDenial(request, "cardCodeInvalid")
}

func TestCardOfAnotherOrganizationIsUnknown(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.server.CreateOrganization()

	denial := f.requireDenial(f.org.BuildCardScan(other.IssueCard(other.Admin)), "cardUnknown")

	assert.Nil(t, denial.Verdict.Holder)
}

func TestDeactivatedHolderIsDenied(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setHolderActive(false)

	f.requireDenial(f.buildScan(), "holderDeactivated")
}

func TestFiveWrongCodesLockTheCard(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendWrongCodes(5)

	f.requireDenial(f.buildScan(), "cardLocked")
}

func TestConcurrentGuessesCannotExceedTheLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	servertest.SendConcurrently(12, func(int) *servertest.Response { return f.sendScan(f.buildWrongScan()) })

	actual := servertest.QueryValue[int](f.server, "SELECT count(*) FROM card_scans WHERE denial_reason = 'cardCodeInvalid'")
	assert.Equal(t, 5, actual)
}

func TestLockEndsFiveMinutesAfterTheLastCountedCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendWrongCodes(5)
	f.server.Clock.Advance(4 * time.Minute)
	f.requireDenial(f.buildWrongScan(), "cardLocked")

	f.server.Clock.Advance(time.Minute)

	f.requireGrant(f.buildScan())
}

func TestGrantResetsTheWrongCodeCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendWrongCodes(4)
	f.requireGrant(f.buildScan())
	f.server.Clock.Advance(30 * time.Second)

	f.sendWrongCodes(4)

	f.requireGrant(f.buildScan())
}

func TestDenialIsInTheCardsHistory(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.buildWrongScan()

	f.requireDenial(request, "cardCodeInvalid")

	expected := []generated.CardScan{{
		ID: request.ID, At: servertest.StartTime, Method: "qr", GateName: "Main gate", GuardName: "Omar Haddad",
		DenialReason: new(generated.CardDenialReason("cardCodeInvalid")),
	}}
	assert.Equal(t, expected, f.listScans())
}

func TestDenialsAreAuditedWithHolderGateAndReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.sendWrongCodes(1)
	f.requireDenial(generated.CardScanRequest{
		ID: uuid.New(), CardNumber: "0", TotpCode: "0", GateID: f.org.Gate.ID, Method: "manual",
	}, "cardUnknown")

	expected := []string{
		"Denied Daniel Kim at Main gate: This code is wrong or too old",
		"Denied an unknown card at Main gate: This card isn't recognized",
	}
	assert.Equal(t, expected, f.listAuditSummaries("deniedScans"))
}
