package card_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func TestGrantedScanNamesTheHolder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := f.requireGrant(f.buildScan()).Holder

	expected := &generated.CardHolder{
		UserID:            f.holder.ID,
		FullName:          "Daniel Kim",
		Roles:             []identity.Role{identity.RoleEmployee},
		ReportingHeadName: new("Mira Okafor"),
		CardNumber:        f.card.CardNumber,
		CardExpiresAt:     f.card.ExpiresAt,
	}
	assert.Equal(t, expected, actual)
}

func TestGrantedScansAreTheHoldersPunches(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	entry := f.requireGrant(f.buildScan())
	f.server.Clock.Advance(8 * time.Hour)
	exit := f.requireGrant(f.buildScan())

	assert.EqualValues(t, "in", entry.Event.Direction)
	assert.EqualValues(t, "out", exit.Event.Direction)
	assert.Equal(t, 480, servertest.Decode[generated.AttendanceDayList](f.holder.Get("/attendance")).Totals.WorkedMinutes)
}

func TestEnteringTwiceIsGrantedAsADuplicatePunch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first := f.requireGrant(f.buildScan())
	f.server.Clock.Advance(time.Hour)
	request := f.buildScan()
	request.Direction = new(generated.Direction("in"))

	second := f.requireGrant(request)

	assert.EqualValues(t, "duplicate", *second.PunchStatus)
	assert.Equal(t, first.Event.At, second.Event.At)
}

func TestDuplicatePunchHidesTheHoldersCoordinatesFromTheGuard(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.holder.Post("/punch", servertest.JSON{
		"id": f.buildScan().ID, "method": "qr", "qrPayload": f.org.Gate.QrPayload,
		"location": servertest.JSON{"lat": servertest.SiteLat, "lng": servertest.SiteLng, "accuracyM": 10},
	}).RequireSuccess()

	verdict := f.requireGrant(f.buildScan())

	assert.EqualValues(t, "duplicate", *verdict.PunchStatus)
	assert.True(t, verdict.Event.Lat.IsNull())
}

func TestVerifyOnlyRecordsNoPunch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.buildScan()
	request.VerifyOnly = new(true)

	verdict := f.requireGrant(request)

	assert.Nil(t, verdict.Event)
	assert.Zero(t, f.countPunches())
}

func TestTypedCodeMayContainSeparators(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.buildScan()
	request.Method = "manual"
	request.CardNumber = request.CardNumber[:4] + "-" + request.CardNumber[4:8] + " " + request.CardNumber[8:]
	request.TotpCode = " " + request.TotpCode[:4] + " " + request.TotpCode[4:]

	verdict := f.requireGrant(request)

	assert.EqualValues(t, "manual", verdict.Event.Method)
}

func TestDirectionRequiredLeavesTheCodeUsable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.requireGrant(f.buildScan())
	f.server.Clock.Advance(13 * time.Hour)
	request := f.buildScan()
	f.sendScan(request).RequireProblem(http.StatusConflict, "directionRequired")
	request.Direction = new(generated.Direction("in"))

	verdict := f.requireGrant(request)

	assert.EqualValues(t, "accepted", *verdict.PunchStatus)
}

func TestGuardOfAnotherSiteCannotScan(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	guard := f.org.AddUser(identity.RoleGuard, servertest.AtSites(f.org.AddSite("Depot")))

	response := guard.Post("/cards/scan", f.buildScan())

	response.RequireProblem(http.StatusForbidden, "forbidden")
	assert.Empty(t, f.listScans())
}

func TestAdminScansAtEverySite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.buildScan()
	request.GateID = f.org.AddGate(f.org.AddSite("Depot"), "Dock gate").ID

	verdict := servertest.Decode[generated.CardVerdict](f.org.Admin.Post("/cards/scan", request))

	assert.Equal(t, "Dock gate", verdict.GateName)
}

func TestArchivedGateAcceptsNoScan(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.org.Admin.Post("/gates/"+f.org.Gate.ID.String()+"/archive", nil).RequireSuccess()

	f.sendScan(f.buildScan()).RequireProblem(http.StatusNotFound, "gateNotFound")
}

func TestOnlyAGuardsScanOfTheirOwnCardGoesToReview(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.requireGrant(f.buildScan())
	f.requireGrant(f.org.BuildCardScan(f.org.IssueCard(f.guard)))

	requests := f.org.Admin.ListApprovals()
	require.Len(t, requests, 1)
	assert.Equal(t, f.guard.ID, requests[0].Attendance.UserID)
}
