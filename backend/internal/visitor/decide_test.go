package visitor_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/realtime"
	"lintel/internal/servertest"
)

func TestHostsHeadApprovesVisitInApprovals(t *testing.T) {
	f := newFixture(t)
	visit := f.createWalkIn()
	items := f.head.ListApprovals()
	require.Len(t, items, 1)
	require.Equal(t, "Yuki Mori", items[0].Visitor.Name)

	f.head.Approve(generated.ApprovalKindVisitor, items[0].ID).RequireSuccess()

	assert.NotNil(t, f.host.GetVisit(visit.ID).PassCode)
}

func TestGuardHearsHostsAnswerLive(t *testing.T) {
	f := newFixture(t)
	visit := f.createWalkIn()
	colleague := f.org.AddUser(identity.RoleEmployee)
	guardConnection, colleagueConnection := f.guard.OpenLiveConnection(), colleague.OpenLiveConnection()

	approveVisit(f.host, visit).RequireSuccess()

	assert.Contains(t, guardConnection.ReadTopics(), realtime.TopicVisitors)
	assert.NotContains(t, colleagueConnection.ReadTopics(), realtime.TopicVisitors)
}

func TestRejectionShowsItsCommentAndIssuesNoPass(t *testing.T) {
	f := newFixture(t)
	visit := f.createWalkIn()

	f.host.Post(buildPath(visit, "/decision"), servertest.JSON{"decision": "rejected", "comment": "I am away"}).RequireSuccess()

	actual := f.guard.GetVisit(visit.ID)
	assert.Equal(t, generated.VisitorStatusRejected, actual.Status)
	assert.Equal(t, new("I am away"), actual.Approval.Comment)
	assert.Nil(t, actual.PassCode)
}

func TestGuardCannotDecideOwnWalkIn(t *testing.T) {
	f := newFixture(t)

	approveVisit(f.guard, f.createWalkIn()).RequireProblem(http.StatusForbidden, "ownRequest")
}

func TestWalkInEscalatesToAdminsAfterFiveMinutes(t *testing.T) {
	f := newFixture(t)
	visit := f.createWalkIn()
	require.False(t, f.org.Admin.GetVisit(visit.ID).CanDecide)

	f.server.Clock.Advance(5 * time.Minute)

	assert.True(t, f.org.Admin.GetVisit(visit.ID).CanDecide)
}

func TestRepeatedApprovalKeepsPassCode(t *testing.T) {
	f := newFixture(t)
	for _, expected := range []generated.Visitor{decodeVisit(approveVisit(f.host, f.createWalkIn())), f.createApprovedVisit()} {
		actual := decodeVisit(approveVisit(f.host, expected))

		assert.Equal(t, expected.PassCode, actual.PassCode)
	}
}

func TestSecondDecisionNamesFirstApprover(t *testing.T) {
	f := newFixture(t)
	for _, visit := range []generated.Visitor{decodeVisit(approveVisit(f.host, f.createWalkIn())), f.createApprovedVisit()} {
		actual := approveVisit(f.head, visit).RequireProblem(http.StatusConflict, "alreadyDecided")

		assert.Equal(t, "Already approved by Asha Rao.", actual.UserMessage)
	}
}

func TestVisitCannotBeApprovedAfterItsWindow(t *testing.T) {
	f := newFixture(t)
	visit := f.createWalkIn()
	f.server.Clock.Advance(3 * time.Hour)

	approveVisit(f.host, visit).RequireProblem(http.StatusConflict, "visitEnded")
}
