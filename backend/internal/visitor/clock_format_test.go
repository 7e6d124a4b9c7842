package visitor_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

const (
	summaryIn12Hours = "Yuki Mori (Mori Design) at Riverside Plant, Mon, 8 Mar, 9:00\u00a0AM – 11:00\u00a0AM"
	summaryIn24Hours = "Yuki Mori (Mori Design) at Riverside Plant, Mon, 8 Mar, 09:00 – 11:00"
)

func use24HourClock(user *servertest.User) {
	user.Client = user.WithHeader(http.Header{"Clock-Format": {"24h"}})
}

func TestNotificationUses12HourClockByDefault(t *testing.T) {
	f := newFixture(t)

	f.createWalkIn()

	assert.Equal(t, summaryIn12Hours, f.host.ListNotifications()[0].Body)
}

func TestNotificationFollowsClockFormat(t *testing.T) {
	f := newFixture(t)
	use24HourClock(f.host)

	f.createCheckedInVisit()

	assert.Equal(t, "Yuki Mori (Mori Design) checked in at Main gate, Riverside Plant, at 09:00.", f.host.ListNotifications()[0].Body)
}

func TestApprovalSummaryFollowsClockFormat(t *testing.T) {
	f := newFixture(t)
	use24HourClock(f.head)
	visit := f.createWalkIn()

	pending := f.head.ListApprovals()[0]
	decided := servertest.Decode[generated.ApprovalItem](f.head.Approve(generated.ApprovalKindVisitor, visit.ID))

	assert.Equal(t, summaryIn24Hours, pending.Summary)
	assert.Equal(t, summaryIn24Hours, decided.Summary)
}

func TestAuditSummaryFollowsClockFormat(t *testing.T) {
	f := newFixture(t)
	use24HourClock(f.org.Admin)

	f.createWalkIn()

	actual := servertest.Decode[generated.AuditEntryPage](f.org.Admin.Get("/audit-entries?category=visitors"))
	assert.Equal(t, "Registered a visit for Asha Rao: "+summaryIn24Hours, actual.Items[0].Summary)
}

func TestCommentThatResemblesTimeMarkupStaysAsTyped(t *testing.T) {
	f := newFixture(t)
	visit := f.createWalkIn()
	comment := "Try 9:00 AM, 15:00 or \x1f16:00"

	f.head.Reject(generated.ApprovalKindVisitor, visit.ID, comment).RequireSuccess()

	assert.Equal(t, summaryIn12Hours+"\nRejected by Daniel Kim: "+comment, f.guard.ListNotifications()[0].Body)
}

func TestPushUses12HourClock(t *testing.T) {
	f := newFixture(t)
	f.host.RegisterPushToken("host-phone")

	f.createWalkIn()

	actual := f.server.Push.ListMessages(f.host.ID)
	require.Len(t, actual, 1)
	assert.Equal(t, summaryIn12Hours, actual[0].Body)
}

func TestEmailUses12HourClock(t *testing.T) {
	f := newFixture(t)
	f.createWalkIn()

	f.server.Clock.Advance(2 * time.Minute)
	f.server.RunJobs()

	actual := f.server.ListMail(f.host.Email)
	assert.Contains(t, actual[len(actual)-1].Text, summaryIn12Hours)
}
