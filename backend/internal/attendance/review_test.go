package attendance_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

func (f fixture) punchWithoutLocationAt(at time.Time) generated.PunchResult {
	f.t.Helper()
	f.Clock.Set(at)
	punch := servertest.BuildPunch(f.org.Gate)
	punch.Location.SetUnspecified()
	return servertest.Decode[generated.PunchResult](f.employee.Post("/punch", punch))
}

// getPendingRequest returns the only request that waits for the supervisor.
func (f fixture) getPendingRequest() generated.AttendanceRequest {
	f.t.Helper()
	approvals := f.supervisor.ListApprovals()
	require.Len(f.t, approvals, 1)
	return *approvals[0].Attendance
}

func (f fixture) approvePendingRequest() {
	f.t.Helper()
	f.supervisor.Approve(generated.ApprovalKindAttendance, f.getPendingRequest().ID).RequireSuccess()
}

func (f fixture) rejectPendingRequest() {
	f.t.Helper()
	f.supervisor.Reject(generated.ApprovalKindAttendance, f.getPendingRequest().ID, "You were not on site.").RequireSuccess()
}

func TestUnverifiedPunchesOfADateShareOneReviewAndCountMeanwhile(t *testing.T) {
	f := newFixture(t)

	f.punchWithoutLocationAt(getMarchTime(8, 9, 0))
	f.punchWithoutLocationAt(getMarchTime(8, 17, 0))

	review := f.getPendingRequest()
	assert.Equal(t, generated.AttendanceRequestKindPunchReview, review.Kind)
	assert.Equal(t, []generated.ReviewReason{generated.ReviewReasonLocationUnverified}, review.ReviewReasons)
	assert.Equal(t, "present 480", f.formatDay(8))
}

func TestUnverifiedPunchIsOnlyLabelledWhereTheGeofenceIsOptional(t *testing.T) {
	f := newFixture(t)
	f.org.UpdatePolicy(generated.OrganizationUpdate{GeofenceRequired: new(false)})

	actual := f.punchWithoutLocationAt(getMarchTime(8, 9, 0))

	assert.Equal(t, new(generated.LocationStatusUnverified), actual.Event.LocationStatus)
	assert.Empty(t, f.supervisor.ListApprovals())
}

func TestQueuedPunchReviewReasons(t *testing.T) {
	t.Parallel()
	tests := map[string]struct {
		clockOffset, age time.Duration
		expected         []generated.ReviewReason
	}{
		"within both limits": {5 * time.Minute, 72 * time.Hour, []generated.ReviewReason{}},
		"slow device clock":  {-6 * time.Minute, time.Hour, []generated.ReviewReason{generated.ReviewReasonClockSkew}},
		"fast device clock":  {6 * time.Minute, time.Hour, []generated.ReviewReason{generated.ReviewReasonClockSkew}},
		"over 72 h old":      {0, 73 * time.Hour, []generated.ReviewReason{generated.ReviewReasonLateSync}},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			batch := generated.PunchSyncInput{
				SentAt:  f.Clock.Now().Add(test.clockOffset),
				Punches: []generated.QueuedPunchInput{f.queuePunch(in, f.Clock.Now().Add(-test.age))},
			}

			actual := servertest.Decode[generated.PunchSyncResult](f.employee.Post("/punch/sync", batch))

			assert.Equal(t, test.expected, actual.Items[0].Event.ReviewReasons)
			assert.Len(t, f.supervisor.ListApprovals(), len(test.expected))
		})
	}
}

func TestRejectedReviewVoidsBothEndsOfTheFlaggedIntervalOnly(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 9, 0))
	f.punchWithoutLocationAt(getMarchTime(8, 12, 0))
	f.punchAt(in, getMarchTime(8, 13, 0))
	f.punchAt(out, getMarchTime(8, 17, 0))

	f.rejectPendingRequest()

	var voided []bool
	for _, event := range f.employee.GetTimeline(getMarchDate(8)).Events {
		voided = append(voided, event.Voided)
	}
	assert.Equal(t, []bool{true, true, false, false}, voided)
	assert.Equal(t, "present 240", f.formatDay(8))
}

func TestRepeatOfAVoidedPunchDoesNotOpenAnInterval(t *testing.T) {
	f := newFixture(t)
	f.punchWithoutLocationAt(getMarchTime(8, 9, 0))
	f.punchWithoutLocationAt(getMarchTime(8, 9, 1))

	f.rejectPendingRequest()

	assert.False(t, f.employee.GetPunchState().PunchedIn)
	assert.Equal(t, "none", f.formatDay(8))
}

func TestDuplicateIsNotAnsweredWithAVoidedPunch(t *testing.T) {
	f := newFixture(t)
	f.punchWithoutLocationAt(getMarchTime(8, 9, 0))
	f.punchAt(out, getMarchTime(8, 10, 0))
	f.rejectPendingRequest()
	lateIn := f.queuePunch(in, getMarchTime(8, 8, 0))
	f.employee.SyncPunches(lateIn)

	actual := f.punchAt(in, getMarchTime(8, 11, 0))

	assert.Equal(t, lateIn.ID, actual.Event.ID)
}

func TestSecondReviewDoesNotVoidAnApprovedInterval(t *testing.T) {
	f := newFixture(t)
	f.punchWithoutLocationAt(getMarchTime(8, 9, 0))
	f.punchAt(out, getMarchTime(8, 12, 0))
	f.approvePendingRequest()
	f.punchWithoutLocationAt(getMarchTime(8, 13, 0))
	f.punchAt(out, getMarchTime(8, 17, 0))

	f.rejectPendingRequest()

	assert.Equal(t, "present 180", f.formatDay(8))
}

func TestReviewCannotBeWithdrawn(t *testing.T) {
	f := newFixture(t)
	f.punchWithoutLocationAt(getMarchTime(8, 9, 0))

	withdrawRequest(f.employee, f.getPendingRequest()).RequireProblem(http.StatusForbidden, "forbidden")
}
