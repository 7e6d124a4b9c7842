package attendance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"lintel/internal/attendance"
	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

func TestJobRecordsOneAutoOutAtTheLimitAfterDowntime(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(12, 9, 0))

	f.runJobsAt(getMarchTime(15, 8, 0))
	f.runJobsAt(getMarchTime(15, 8, 1))

	assert.Equal(t, "autoOut 720", f.formatDay(12))
	assert.Equal(t, []string{"self in 09:00", "auto out 21:00"}, f.formatEvents(12))
}

func TestJobClosesAnOldIntervalAfterThePersonPunchedAgain(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 9, 0))
	f.punchAt(in, getMarchTime(22, 9, 0))

	f.RunJobs()

	assert.Equal(t, "autoOut 720", f.formatDay(8))
	assert.True(t, f.employee.GetPunchState().PunchedIn)
}

func TestJobLeavesAnIntervalWithinTheLimitOpen(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 9, 0))

	f.runJobsAt(getMarchTime(8, 21, 0))

	assert.Equal(t, []string{"self in 09:00"}, f.formatEvents(8))
}

func TestAutoOutNotificationOpensAPrefilledCorrection(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 9, 5))

	f.runJobsAt(getMarchTime(8, 22, 0))

	notifications := f.employee.ListNotifications()
	require.Len(t, notifications, 1)
	assert.Equal(t, "Punched out automatically", notifications[0].Title)
	assert.JSONEq(t, `{"type": "correction", "date": "2027-03-08", "inTime": "09:05"}`, string(notifications[0].Subject))
}

func TestJobOnTwoServersAtOnceHasOneEffect(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 9, 0))
	f.Clock.Set(getMarchTime(8, 22, 0))

	var group errgroup.Group
	for _, server := range []*servertest.Server{f.Server, f.StartReplica()} {
		group.Go(func() error { return server.App.Attendance.RecordAutoOuts(t.Context()) })
	}

	require.NoError(t, group.Wait())
	assert.Equal(t, 2, f.countStoredEvents())
	assert.Len(t, f.employee.ListNotifications(), 1)
}

func TestDirectionIsRequiredSoonAfterAnAutoOut(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 18, 50))
	f.Clock.Set(getMarchTime(9, 7, 5))

	f.employee.Post("/punch", servertest.BuildPunch(f.org.Gate)).RequireProblem(http.StatusConflict, "directionRequired")

	assert.True(t, f.employee.GetPunchState().DirectionRequired)
}

func TestExplicitOutAfterAnAutoOutOpensNoInterval(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 18, 50))
	f.runJobsAt(getMarchTime(9, 6, 51))

	f.punchAt(out, getMarchTime(9, 7, 5))

	assert.Equal(t, "autoOut 720", f.formatDay(8))
	assert.Equal(t, "none", f.formatDay(9))
}

func TestChangedLimitAppliesToOpenIntervals(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 9, 0))

	f.org.UpdatePolicy(generated.OrganizationUpdate{AutoPunchOutHours: new(16)})
	f.runJobsAt(getMarchTime(8, 10, 0))
	f.punchAt(out, getMarchTime(8, 23, 0))

	assert.Equal(t, "present 840", f.formatDay(8))
}

func TestPolicyChangeDoesNotRewriteFinishedDays(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 9, 0))
	f.punchAt(out, getMarchTime(8, 19, 0))

	f.org.UpdatePolicy(generated.OrganizationUpdate{AutoPunchOutHours: new(8), Timezone: new("Pacific/Honolulu")})
	f.punchAt(in, getMarchTime(9, 19, 0))
	f.RunJobs()

	assert.Equal(t, "present 600", f.formatDay(8))
}

func TestVerifyDaysReportsAnAlteredDay(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 9, 0))
	f.punchAt(out, getMarchTime(8, 17, 0))

	servertest.QueryValue[int](f.Server, "UPDATE attendance_days SET worked_minutes = 481 RETURNING worked_minutes")

	assert.Equal(t, []attendance.Mismatch{{UserID: f.employee.ID, Date: getMarchDate(8)}}, f.listMismatches())
}
