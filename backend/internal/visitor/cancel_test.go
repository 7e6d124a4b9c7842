package visitor_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
)

func TestCancelledPassIsDenied(t *testing.T) {
	f := newFixture(t)
	visit := f.createApprovedVisit()

	cancelVisit(f.host, visit).RequireSuccess()

	f.guard.ScanPass(visit, f.org.Gate).RequireProblem(http.StatusUnprocessableEntity, "visitCancelled")
}

func TestCancelledVisitLeavesApprovals(t *testing.T) {
	f := newFixture(t)

	cancelVisit(f.host, f.createWalkIn()).RequireSuccess()

	assert.Empty(t, f.head.ListApprovals())
}

func TestRepeatedCancellationNotifiesCreatorOnce(t *testing.T) {
	f := newFixture(t)
	visit := f.createWalkIn()

	cancelVisit(f.host, visit).RequireSuccess()
	cancelVisit(f.host, visit).RequireSuccess()

	assert.Equal(t, []string{"Visit cancelled"}, listNotificationTitles(f.guard))
}

func TestVisitCannotBeCancelledWhileCheckedIn(t *testing.T) {
	f := newFixture(t)

	cancelVisit(f.host, f.createCheckedInVisit()).RequireProblem(http.StatusConflict, "visitorInside")
}

func TestCancellationAfterCheckOutPreventsReentry(t *testing.T) {
	f := newFixture(t)
	visit := decodeVisit(recordEvent(f.guard, f.createCheckedInVisit(), "out"))

	cancelVisit(f.host, visit).RequireSuccess()

	recordEvent(f.guard, visit, "in").RequireProblem(http.StatusUnprocessableEntity, "visitCancelled")
}

func TestVisitCannotBeCancelledAfterItsWindow(t *testing.T) {
	f := newFixture(t)
	visit := f.createApprovedVisit()
	f.server.Clock.Advance(3 * time.Hour)

	cancelVisit(f.host, visit).RequireProblem(http.StatusConflict, "visitEnded")
}

func TestGuardCannotCancelVisitThatHostBooked(t *testing.T) {
	f := newFixture(t)

	cancelVisit(f.guard, f.createApprovedVisit()).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestDeactivatingHostCancelsFutureVisitsAndKeepsVisitorInside(t *testing.T) {
	f := newFixture(t)
	pending, approved, inside := f.createWalkIn(), f.createApprovedVisit(), f.createCheckedInVisit()

	f.org.DeactivateUser(f.host)

	assert.Equal(t, generated.VisitorStatusCancelled, f.guard.GetVisit(pending.ID).Status)
	assert.Equal(t, generated.VisitorStatusCancelled, f.guard.GetVisit(approved.ID).Status)
	assert.Equal(t, generated.VisitorStatusCheckedIn, f.guard.GetVisit(inside.ID).Status)
}

func TestVisitorOfADeactivatedHostCannotReenter(t *testing.T) {
	f := newFixture(t)
	visit := f.createCheckedInVisit()
	f.org.DeactivateUser(f.host)
	recordEvent(f.guard, visit, "out").RequireSuccess()
	f.server.Clock.Advance(5 * time.Minute)

	f.guard.ScanPass(visit, f.org.Gate).RequireProblem(http.StatusUnprocessableEntity, "passNotValidNow")
}
