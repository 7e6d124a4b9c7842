package visitor_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

func TestVisitorWhoLeavesLateCountsInsideUntilThenAndIsLabelledOverstay(t *testing.T) {
	f := newFixture(t)
	f.server.Clock.Set(time.Date(2027, time.March, 8, 10, 0, 0, 0, time.UTC))
	visit := f.createApprovedVisit()
	f.server.Clock.Advance(15 * time.Minute)
	f.scanPass(visit)
	f.server.Clock.Set(time.Date(2027, time.March, 8, 12, 40, 0, 0, time.UTC))
	f.server.RunJobs()
	require.Len(t, listVisitorNames(f.guard, "view=inside"), 1)

	actual := f.scanPass(visit)

	assert.Equal(t, generated.VisitorStatusCheckedOut, actual.Status)
	assert.True(t, actual.Overstay)
	assert.Empty(t, listVisitorNames(f.guard, "view=inside"))
}

func TestTypedPassCodeWorksInLowerCaseWithoutDash(t *testing.T) {
	f := newFixture(t)
	typedCode := strings.ToLower(strings.ReplaceAll(*f.createApprovedVisit().PassCode, "-", ""))

	response := f.guard.Post("/visitors/scan", generated.VisitorScanInput{ID: uuid.New(), PassCode: typedCode, GateID: f.org.Gate.ID})

	assert.Equal(t, generated.VisitorStatusCheckedIn, decodeVisit(response).Status)
}

func TestConcurrentScansCheckInOnce(t *testing.T) {
	f := newFixture(t)
	visit := f.createApprovedVisit()

	responses := servertest.SendConcurrently(4, func(int) *servertest.Response { return f.guard.ScanPass(visit, f.org.Gate) })

	assert.Equal(t, map[int]int{http.StatusOK: 4}, servertest.CountStatuses(responses))
	assert.Equal(t, generated.VisitorStatusCheckedIn, f.host.GetVisit(visit.ID).Status)
	assert.Len(t, f.host.ListNotifications(), 1)
}

func TestLateRetryOfScanRepeatsItsOutcome(t *testing.T) {
	f := newFixture(t)
	scan := generated.VisitorScanInput{ID: uuid.New(), PassCode: *f.createApprovedVisit().PassCode, GateID: f.org.Gate.ID}
	expected := decodeVisit(f.guard.Post("/visitors/scan", scan))
	f.server.Clock.Advance(5 * time.Minute)

	actual := decodeVisit(f.guard.Post("/visitors/scan", scan))

	assert.Equal(t, expected, actual)
}

func TestScanIDOfAnotherGuardConflicts(t *testing.T) {
	f := newFixture(t)
	scan := generated.VisitorScanInput{ID: uuid.New(), PassCode: *f.createApprovedVisit().PassCode, GateID: f.org.Gate.ID}
	f.guard.Post("/visitors/scan", scan).RequireSuccess()

	f.org.Admin.Post("/visitors/scan", scan).RequireProblem(http.StatusConflict, "idConflict")
}

func TestVerifyOnlyChangesNothing(t *testing.T) {
	f := newFixture(t)

	actual := decodeVisit(f.guard.Post("/visitors/scan", generated.VisitorScanInput{
		ID: uuid.New(), PassCode: *f.createApprovedVisit().PassCode, GateID: f.org.Gate.ID, VerifyOnly: new(true),
	}))

	assert.Equal(t, new(generated.VisitorScanOutcomeVerified), actual.ScanOutcome)
	assert.Equal(t, generated.VisitorStatusApproved, actual.Status)
}

func TestReentryClearsCheckOutTime(t *testing.T) {
	f := newFixture(t)
	visit := decodeVisit(recordEvent(f.guard, f.createCheckedInVisit(), "out"))
	f.server.Clock.Advance(time.Hour)

	actual := f.scanPass(visit)

	assert.Equal(t, new(f.server.Clock.Now()), actual.InAt)
	assert.Nil(t, actual.OutAt)
}

func TestDenialOutsideWindowCarriesWindow(t *testing.T) {
	f := newFixture(t)
	visit := f.createApprovedVisit()
	f.server.Clock.Advance(3 * time.Hour)

	response := f.guard.ScanPass(visit, f.org.Gate)

	var actual generated.VisitorScanProblem
	require.NoError(t, json.Unmarshal(response.Body, &actual))
	require.NotNil(t, actual.Visitor)
	assert.Equal(t, visit.WindowEnd, actual.Visitor.WindowEnd)
}

func TestDenialAtAnotherSiteNamesSiteButNotVisitor(t *testing.T) {
	f := newFixture(t)
	otherGuard, otherGate := f.addGuardAtOtherSite()

	response := otherGuard.ScanPass(f.createApprovedVisit(), otherGate)

	actual := response.RequireProblem(http.StatusUnprocessableEntity, "passForAnotherSite")
	assert.Equal(t, "This pass is for Riverside Plant", actual.UserMessage)
	assert.NotContains(t, string(response.Body), "Yuki")
}

func TestGuardCannotScanAtUnassignedSite(t *testing.T) {
	f := newFixture(t)
	otherGuard, _ := f.addGuardAtOtherSite()

	otherGuard.ScanPass(f.createApprovedVisit(), f.org.Gate).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestEveryChangeAndDenialIsAudited(t *testing.T) {
	f := newFixture(t)
	visit := decodeVisit(recordEvent(f.guard, f.createCheckedInVisit(), "out"))
	cancelVisit(f.host, visit).RequireSuccess()
	f.guard.ScanPass(visit, f.org.Gate)

	actual := servertest.QueryValue[[]string](f.server,
		"SELECT array_agg(action ORDER BY id) FROM audit_entries WHERE subject_id = $1", visit.ID)

	assert.Equal(t, []string{"visitorApproved", "visitorCheckedIn", "visitorCheckedOut", "visitorCancelled", "passDenied"}, actual)
}

func TestUnknownPassIsAudited(t *testing.T) {
	f := newFixture(t)

	f.guard.ScanPass(generated.Visitor{PassCode: new("K7MD-4QXP")}, f.org.Gate).RequireProblem(http.StatusUnprocessableEntity, "unknownPass")

	actual := servertest.QueryValue[string](f.server, "SELECT summary FROM audit_entries WHERE action = 'passDenied'")
	assert.Equal(t, "Denied an unknown pass at Main gate", actual)
}

func TestPendingVisitorCannotBeCheckedIn(t *testing.T) {
	f := newFixture(t)

	recordEvent(f.guard, f.createWalkIn(), "in").RequireProblem(http.StatusUnprocessableEntity, "visitNotApproved")
}

func TestHostChecksVisitorOutWithoutPass(t *testing.T) {
	f := newFixture(t)

	actual := decodeVisit(recordEvent(f.host, f.createCheckedInVisit(), "out"))

	assert.Equal(t, generated.VisitorStatusCheckedOut, actual.Status)
}

func TestHostCannotCheckVisitorIn(t *testing.T) {
	f := newFixture(t)

	recordEvent(f.host, f.createApprovedVisit(), "in").RequireProblem(http.StatusForbidden, "forbidden")
}

func TestUnreadArrivalIsEmailedWithNameAsPlainText(t *testing.T) {
	f := newFixture(t)
	earlierMailCount := len(f.server.ListMail(f.host.Email))
	request := f.org.BuildVisit()
	request.Name = "<script>\r\nBcc: x"
	f.scanPass(f.host.CreateApprovedVisit(request))

	f.server.Clock.Advance(2 * time.Minute)
	f.server.RunJobs()

	actual := f.server.ListMail(f.host.Email)[earlierMailCount:]
	require.Len(t, actual, 1)
	assert.Equal(t, "<script> Bcc: x has arrived", actual[0].Subject)
	assert.Contains(t, actual[0].Text, "<script> Bcc: x (Mori Design) checked in at Main gate")
}
