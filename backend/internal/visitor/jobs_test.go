package visitor_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
)

func TestOnlyPendingAndApprovedVisitsExpire(t *testing.T) {
	f := newFixture(t)
	pending, approved, inside := f.createWalkIn(), f.createApprovedVisit(), f.createCheckedInVisit()
	checkedOut := decodeVisit(recordEvent(f.guard, f.createCheckedInVisit(), "out"))

	f.server.Clock.Advance(3 * time.Hour)
	f.server.RunJobs()

	assert.Equal(t, generated.VisitorStatusExpired, f.host.GetVisit(pending.ID).Status)
	assert.Equal(t, generated.VisitorStatusExpired, f.host.GetVisit(approved.ID).Status)
	assert.Equal(t, generated.VisitorStatusCheckedIn, f.host.GetVisit(inside.ID).Status)
	assert.Equal(t, generated.VisitorStatusCheckedOut, f.host.GetVisit(checkedOut.ID).Status)
}

func TestExpiredVisitLeavesApprovals(t *testing.T) {
	f := newFixture(t)
	f.createWalkIn()

	f.server.Clock.Advance(3 * time.Hour)
	f.server.RunJobs()

	assert.Empty(t, f.head.ListApprovals())
}

func TestJobsLeaveVisitsInsideTheirWindowAlone(t *testing.T) {
	f := newFixture(t)
	approved := f.createApprovedVisit()
	f.createCheckedInVisit()

	f.server.Clock.Set(approved.WindowEnd)
	f.server.RunJobs()

	assert.Equal(t, generated.VisitorStatusApproved, f.host.GetVisit(approved.ID).Status)
	assert.Empty(t, f.guard.ListNotifications())
}

func TestOverstayAlertsHostAndGuardsOfSiteOnce(t *testing.T) {
	f := newFixture(t)
	otherGuard, _ := f.addGuardAtOtherSite()
	f.createCheckedInVisit()

	f.server.Clock.Advance(3 * time.Hour)
	f.server.RunJobs()
	f.server.RunJobs()

	assert.Equal(t, []string{"Yuki Mori is still inside", "Yuki Mori has arrived"}, listNotificationTitles(f.host))
	assert.Equal(t, []string{"Yuki Mori is still inside"}, listNotificationTitles(f.guard))
	assert.Empty(t, otherGuard.ListNotifications())
}
