package approval_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func TestDecidedRequestMovesToItsApproversHistory(t *testing.T) {
	f := newFixture(t)
	id := f.openRequest()

	f.head.Reject(kind, id, "  No delivery is booked ").RequireSuccess()

	history := servertest.Decode[generated.ApprovalPage](f.head.Get("/approvals?view=decided&kind=vehicle")).Items
	require.Len(t, history, 1)
	assert.Equal(t, generated.ApprovalProgress{
		Status: generated.ApprovalStatusRejected, WaitingOn: []string{}, ApproverID: &f.head.ID,
		ApproverName: new("Sam Ortega"), DecidedAt: &servertest.StartTime, Comment: new("No delivery is booked"),
	}, history[0].Approval)
	assert.Empty(t, f.head.ListApprovals())
}

func TestRejectionNeedsAComment(t *testing.T) {
	f := newFixture(t)

	f.head.Reject(kind, f.openRequest(), " \n").RequireProblem(http.StatusUnprocessableEntity, "commentRequired")

	assert.Len(t, f.head.ListApprovals(), 1)
}

func TestRequesterIsNotifiedOfTheDecisionAndItsComment(t *testing.T) {
	f := newFixture(t)

	f.head.Reject(kind, f.openRequest(), "No delivery is booked").RequireSuccess()

	notifications := f.requester.ListNotifications()
	require.Len(t, notifications, 1)
	assert.Equal(t, "Vehicle entry rejected", notifications[0].Title)
	assert.Contains(t, notifications[0].Body, "Rejected by Sam Ortega: No delivery is booked")
}

func TestCommentIsStoredOnlyEncrypted(t *testing.T) {
	f := newFixture(t)

	f.head.Reject(kind, f.openRequest(), "confidential").RequireSuccess()

	stored := servertest.QueryValue[string](f.server, `SELECT concat(
		(SELECT string_agg(summary || encode(comment_encrypted, 'escape'), '') FROM approvals),
		(SELECT string_agg(title || encode(body_encrypted, 'escape'), '') FROM notifications),
		(SELECT string_agg(summary, '') FROM audit_entries))`)
	assert.NotContains(t, stored, "confidential")
}

func TestDecisionIsAudited(t *testing.T) {
	f := newFixture(t)
	id := f.openRequest()

	f.head.Approve(kind, id).RequireSuccess()

	entries := servertest.Decode[generated.ListAuditEntries200JSONResponse](f.Admin.Get("/audit-entries?category=decisions")).Items
	require.Len(t, entries, 1)
	assert.Equal(t, "vehicleApproved", entries[0].Action)
	assert.Equal(t, &f.head.ID, entries[0].ActorID)
	assert.Equal(t, &id, entries[0].SubjectID)
}

func TestLaterDecisionIsToldWhoDecided(t *testing.T) {
	f := newFixture(t)
	id := f.openRequest()
	f.server.Clock.Advance(time.Hour)
	f.head.Approve(kind, id).RequireSuccess()

	refusal := f.Admin.Reject(kind, id, "Too late").RequireProblem(http.StatusConflict, "alreadyDecided")

	assert.Equal(t, "Already approved by Sam Ortega.", refusal.UserMessage)
}

func TestApproversRetrySucceedsWithoutASecondNotification(t *testing.T) {
	f := newFixture(t)
	id := f.openRequest()
	f.head.Approve(kind, id).RequireSuccess()

	f.head.Approve(kind, id).RequireSuccess()

	assert.Len(t, f.requester.ListNotifications(), 1)
}

func TestApproverCannotReverseTheirDecision(t *testing.T) {
	f := newFixture(t)
	id := f.openRequest()
	f.head.Approve(kind, id).RequireSuccess()

	f.head.Reject(kind, id, "Changed my mind").RequireProblem(http.StatusConflict, "alreadyDecided")
}

func TestOneOfConcurrentDecisionsWins(t *testing.T) {
	f := newFixture(t)
	approvers := []*servertest.User{f.head, f.Admin, f.AddUser(identity.RoleAdmin)}
	id := f.openRequest()
	f.server.Clock.Advance(time.Hour)

	responses := servertest.SendConcurrently(len(approvers), func(index int) *servertest.Response {
		return approvers[index].Approve(kind, id)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 2}, servertest.CountStatuses(responses))
	assert.Len(t, f.requester.ListNotifications(), 1)
}

func TestBulkDecisionGivesAResultForEachRequest(t *testing.T) {
	f := newFixture(t)
	ids := []uuid.UUID{f.openRequest(), uuid.New(), f.openRequest()}
	f.head.Reject(kind, ids[0], "Not today").RequireSuccess()

	results := servertest.Decode[generated.DecisionResultList](f.head.Post("/approvals/decisions",
		generated.BulkDecision{IDs: ids, Kind: kind, Decision: generated.DecisionApproved})).Items

	require.Len(t, results, 3)
	assert.Equal(t, "alreadyDecided", results[0].Problem.ErrorCode)
	assert.Equal(t, "requestNotFound", results[1].Problem.ErrorCode)
	assert.Equal(t, generated.DecisionResult{ID: ids[2], Status: new(generated.ApprovalStatusApproved)}, results[2])
	assert.Empty(t, f.head.ListApprovals())
}

func TestDecisionWithAnotherKindFindsNoRequest(t *testing.T) {
	f := newFixture(t)

	f.head.Approve(generated.ApprovalKindLeave, f.openRequest()).RequireProblem(http.StatusNotFound, "requestNotFound")
}

func TestAnotherOrganizationNeitherSeesNorDecidesARequest(t *testing.T) {
	f := newFixture(t)
	outsider := f.server.CreateOrganization().Admin
	id := f.openRequest()
	f.server.Clock.Advance(time.Hour)

	outsider.Approve(kind, id).RequireProblem(http.StatusNotFound, "requestNotFound")

	assert.Empty(t, outsider.ListApprovals())
	assert.Len(t, f.head.ListApprovals(), 1)
}

func TestKindFiltersTheList(t *testing.T) {
	f := newFixture(t)
	f.openRequest()

	assert.Empty(t, servertest.Decode[generated.ApprovalPage](f.head.Get("/approvals?kind=leave")).Items)
	assert.Len(t, servertest.Decode[generated.ApprovalPage](f.head.Get("/approvals?kind=vehicle")).Items, 1)
}

func TestPagesHoldEachRequestOfOneInstantOnce(t *testing.T) {
	f := newFixture(t)
	expected := []uuid.UUID{f.openRequest(), f.openRequest(), f.openRequest()}

	first := servertest.Decode[generated.ApprovalPage](f.head.Get("/approvals?limit=2"))
	second := servertest.Decode[generated.ApprovalPage](f.head.Get("/approvals?limit=2&cursor=" + *first.NextCursor))

	assert.ElementsMatch(t, expected, []uuid.UUID{first.Items[0].ID, first.Items[1].ID, second.Items[0].ID})
	assert.Nil(t, second.NextCursor)
}
