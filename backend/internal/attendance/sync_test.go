package attendance_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

func TestEachQueuedPunchGetsItsOwnVerdict(t *testing.T) {
	f := newFixture(t)
	stored, unknown, valid := f.queuePunch(in, getMarchTime(8, 6, 0)), f.queuePunch(out, getMarchTime(8, 7, 0)), f.queuePunch(out, getMarchTime(8, 8, 0))
	unknown.QrPayload = new("https://example.com/menu")
	f.employee.SyncPunches(stored)

	first := f.employee.SyncPunches(stored, unknown, valid)
	second := f.employee.SyncPunches(stored, unknown, valid)

	assert.Equal(t, []generated.PunchStatus{duplicate, rejected, accepted}, listPunchStatuses(first))
	assert.Equal(t, []generated.PunchStatus{duplicate, rejected, duplicate}, listPunchStatuses(second))
	assert.Equal(t, "unknownGate", first[1].Problem.ErrorCode)
}

func TestPunchWhoseReplyWasLostIsNotStoredAgainBySync(t *testing.T) {
	f := newFixture(t)
	online := f.employee.Punch(f.org.Gate, in)
	queued := f.queuePunch(in, servertest.StartTime.Add(-time.Second))
	queued.ID = online.Event.ID

	actual := f.employee.SyncPunches(queued)

	assert.Equal(t, []generated.PunchSyncItem{{ID: queued.ID, PunchStatus: duplicate, Event: &online.Event}}, actual)
	assert.Equal(t, 1, f.countStoredEvents())
}

func TestBatchIsReadInTimeOrder(t *testing.T) {
	f := newFixture(t)

	actual := f.employee.SyncPunches(f.queuePunch(out, getMarchTime(8, 8, 0)), f.queuePunch(in, getMarchTime(8, 6, 0)))

	assert.False(t, actual[0].Event.MissingIn)
	assert.Equal(t, "present 120", f.formatDay(8))
}

func TestQueuedPunchOutsideTheGeofenceIsRejected(t *testing.T) {
	f := newFixture(t)
	punch := f.queuePunch(in, getMarchTime(8, 8, 0))
	punch.Location = servertest.BuildLocation(2000, 8)

	actual := f.employee.SyncPunches(punch)

	assert.Equal(t, "Outside site area", actual[0].Problem.UserMessage)
}

func TestLateOutSupersedesTheAutoOut(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(9, 8, 0))
	f.runJobsAt(getMarchTime(9, 21, 0))

	f.employee.SyncPunches(f.queuePunch(out, getMarchTime(9, 17, 0)))

	assert.Equal(t, "present 540", f.formatDay(9))
	assert.Equal(t, []string{"self in 08:00", "self out 17:00"}, f.formatEvents(9))
}

func TestQueuedSplitShiftIsTheSameBeforeOrAfterTheJob(t *testing.T) {
	t.Parallel()
	for name, isJobFirst := range map[string]bool{"before": false, "after": true} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.punchAt(in, getMarchTime(9, 8, 0))
			f.Clock.Set(getMarchTime(9, 23, 0))
			if isJobFirst {
				f.RunJobs()
			}

			f.employee.SyncPunches(
				f.queuePunch(out, getMarchTime(9, 12, 0)), f.queuePunch(in, getMarchTime(9, 18, 0)), f.queuePunch(out, getMarchTime(9, 22, 0)))
			f.RunJobs()

			assert.Equal(t, "present 480", f.formatDay(9))
		})
	}
}

func TestQueuedPunchesReplaceAMark(t *testing.T) {
	f := newFixture(t)
	f.supervisor.CreateMark(servertest.BuildMark(f.employee, getMarchDate(8)))

	f.employee.SyncPunches(f.queuePunch(in, getMarchTime(8, 2, 0)), f.queuePunch(out, getMarchTime(8, 8, 0)))

	assert.Equal(t, "present 360", f.formatDay(8))
}

func TestFutureTimesAreClampedAndKeepTheirOrder(t *testing.T) {
	f := newFixture(t)

	f.employee.SyncPunches(f.queuePunch(in, getMarchTime(8, 12, 0)), f.queuePunch(out, getMarchTime(8, 20, 0)))

	assert.Equal(t, []string{"self in 09:00", "self out 09:00"}, f.formatEvents(8))
}

func TestPunchDatedOverAYearAgoIsRejected(t *testing.T) {
	f := newFixture(t)

	actual := f.employee.SyncPunches(f.queuePunch(in, time.Unix(0, 0)))

	assert.Equal(t, "punchTooOld", actual[0].Problem.ErrorCode)
}

func TestStoredPunchResentWithATimeOverAYearAgoIsADuplicate(t *testing.T) {
	f := newFixture(t)
	resent := f.queuePunch(in, time.Unix(0, 0))
	resent.ID = f.employee.Punch(f.org.Gate, in).Event.ID

	actual := f.employee.SyncPunches(resent)

	assert.Equal(t, duplicate, actual[0].PunchStatus)
}

func TestBatchOf200PunchesIsAccepted(t *testing.T) {
	f := newFixture(t)
	var punches []generated.QueuedPunchInput
	for dayOffset := range 100 {
		start := getMarchTime(7, 9, 0).AddDate(0, 0, -dayOffset)
		punches = append(punches, f.queuePunch(in, start), f.queuePunch(out, start.Add(8*time.Hour)))
	}

	actual := f.employee.SyncPunches(punches...)

	assert.Equal(t, slices.Repeat([]generated.PunchStatus{accepted}, 200), listPunchStatuses(actual))
}

func TestBatchOver200PunchesIsRefused(t *testing.T) {
	f := newFixture(t)
	punches := slices.Repeat([]generated.QueuedPunchInput{f.queuePunch(in, getMarchTime(8, 8, 0))}, 201)

	response := f.employee.Post("/punch/sync", generated.PunchSyncInput{SentAt: f.Clock.Now(), Punches: punches})

	refusal := response.RequireProblem(http.StatusBadRequest, "malformedRequest")
	assert.Contains(t, refusal.Detail, "200")
	assert.Equal(t, "That's too many. The limit is 200 at a time.", refusal.UserMessage)
	assert.Zero(t, f.countStoredEvents())
}
