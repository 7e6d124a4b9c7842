package attendance_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

// flagOutOfNightShift records an unverified out on 9 March, and returns the review of that date.
// The shift's in, on 8 March, is still queued on another phone.
func (f fixture) flagOutOfNightShift() generated.AttendanceRequest {
	f.t.Helper()
	f.Clock.Set(getMarchTime(9, 6, 0))
	punch := servertest.BuildPunch(f.org.Gate)
	punch.Direction = new(out)
	punch.Location.SetUnspecified()
	f.employee.Post("/punch", punch).RequireSuccess()
	return f.getPendingRequest()
}

func (f fixture) syncInOfNightShift() *servertest.Response {
	return f.employee.Post("/punch/sync", generated.PunchSyncInput{
		SentAt: f.Clock.Now(), Punches: []generated.QueuedPunchInput{f.queuePunch(in, getMarchTime(8, 22, 0))},
	})
}

// syncWithClockSkew syncs a punch that is flagged as clockSkew.
func (f fixture) syncWithClockSkew(direction generated.Direction, at time.Time) {
	f.t.Helper()
	f.employee.Post("/punch/sync", generated.PunchSyncInput{
		SentAt: f.Clock.Now().Add(time.Hour), Punches: []generated.QueuedPunchInput{f.queuePunch(direction, at)},
	}).RequireSuccess()
}

func TestReviewFollowsItsPunchToAnotherWorkDate(t *testing.T) {
	f := newFixture(t)
	f.flagOutOfNightShift()

	f.syncInOfNightShift().RequireSuccess()

	assert.Equal(t, getMarchDate(8), f.getPendingRequest().Date.Time)
}

func TestRejectionVoidsAPunchOnItsNewWorkDate(t *testing.T) {
	f := newFixture(t)
	f.flagOutOfNightShift()
	f.syncInOfNightShift().RequireSuccess()

	f.rejectPendingRequest()

	assert.Equal(t, "none", f.formatDay(8))
}

func TestReviewKeepsOnlyTheReasonsOfThePunchesLeftOnItsDate(t *testing.T) {
	f := newFixture(t)
	review := f.flagOutOfNightShift()
	f.Clock.Set(getMarchTime(9, 23, 0))
	f.syncWithClockSkew(in, getMarchTime(9, 22, 0))

	f.syncInOfNightShift().RequireSuccess()

	timeline := f.employee.GetTimeline(getMarchDate(9))
	assert.Equal(t, review.ID, timeline.Requests[0].ID)
	assert.Equal(t, generated.ApprovalStatusPending, timeline.Requests[0].Status)
	assert.Equal(t, []generated.ReviewReason{generated.ReviewReasonClockSkew}, timeline.Requests[0].ReviewReasons)
}

func TestReviewIsCancelledWhenItsPunchBecomesADuplicate(t *testing.T) {
	f := newFixture(t)
	f.Clock.Set(getMarchTime(8, 10, 0))
	f.syncWithClockSkew(in, getMarchTime(8, 9, 0))

	f.employee.SyncPunches(f.queuePunch(in, getMarchTime(8, 8, 0)))

	assert.Empty(t, f.supervisor.ListApprovals())
}

func TestFlaggedDuplicateGoesToReviewOnceItCounts(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 9, 0))
	f.Clock.Set(getMarchTime(8, 14, 0))
	f.syncWithClockSkew(in, getMarchTime(8, 13, 0))

	f.employee.SyncPunches(f.queuePunch(out, getMarchTime(8, 12, 0)))

	assert.Equal(t, []generated.ReviewReason{generated.ReviewReasonClockSkew}, f.getPendingRequest().ReviewReasons)
}

func TestDecisionThatWaitsForTheMoveOfItsPunchIsRefused(t *testing.T) {
	f := newFixture(t)
	review := f.flagOutOfNightShift()
	unlock := f.LockTable("notifications")
	syncResponse := f.SendUntilBlocked(f.syncInOfNightShift)
	decisionResponse := f.SendUntilBlocked(func() *servertest.Response {
		return f.supervisor.Approve(generated.ApprovalKindAttendance, review.ID)
	})

	unlock()

	(<-syncResponse).RequireSuccess()
	(<-decisionResponse).RequireProblem(http.StatusConflict, "requestCancelled")
	assert.Equal(t, getMarchDate(8), f.getPendingRequest().Date.Time)
}

func TestPunchApprovedJustBeforeItsMoveIsNotReviewedAgain(t *testing.T) {
	f := newFixture(t)
	review := f.flagOutOfNightShift()
	unlock := f.LockTable("notifications")
	decisionResponse := f.SendUntilBlocked(func() *servertest.Response {
		return f.supervisor.Approve(generated.ApprovalKindAttendance, review.ID)
	})
	syncResponse := f.SendUntilBlocked(f.syncInOfNightShift)

	unlock()

	(<-decisionResponse).RequireSuccess()
	(<-syncResponse).RequireSuccess()
	assert.Empty(t, f.supervisor.ListApprovals())
	assert.Equal(t, "present 480", f.formatDay(8))
}
