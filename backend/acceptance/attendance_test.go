package acceptance_test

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

func getPresentCount(user *servertest.User) int {
	return *servertest.Decode[generated.Dashboard](user.Get("/dashboard")).PresentCount
}

func TestCheck03NFCPunchInRaisesThePresentCount(t *testing.T) {
	t.Parallel()
	org := servertest.Start(t).CreateOrganization()
	employee := org.AddUser(identity.RoleEmployee)
	expectedCount := getPresentCount(org.Admin) + 1

	employee.Post("/punch", servertest.BuildPunch(org.Gate)).RequireSuccess()

	events := employee.GetTimeline(servertest.StartTime).Events
	require.Len(t, events, 1)
	assert.Equal(t, generated.DirectionIn, events[0].Direction)
	assert.Equal(t, generated.AccessMethodNfc, events[0].Method)
	assert.Equal(t, expectedCount, getPresentCount(org.Admin))
}

func TestCheck04PunchOutsideTheGeofenceIsRefused(t *testing.T) {
	t.Parallel()
	org := servertest.Start(t).CreateOrganization()
	punch := servertest.BuildPunch(org.Gate)
	punch.Location = servertest.BuildLocation(2000, 10)

	response := org.AddUser(identity.RoleEmployee).Post("/punch", punch)

	assert.Equal(t, "Outside site area", response.RequireProblem(http.StatusUnprocessableEntity, "outsideGeofence").UserMessage)
}

func TestCheck05JobPunchesOutAutomaticallyAtTheLimit(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	org := server.CreateOrganization()
	employee := org.AddUser(identity.RoleEmployee)
	employee.Punch(org.Gate, generated.DirectionIn)
	server.Clock.Advance(13 * time.Hour)

	server.RunJobs()

	timeline := employee.GetTimeline(servertest.StartTime)
	require.Len(t, timeline.Events, 2)
	assert.Equal(t, generated.DirectionOut, timeline.Events[1].Direction)
	assert.Equal(t, generated.AttendanceSourceAuto, timeline.Events[1].Source)
	assert.Equal(t, generated.AttendanceStatusAutoOut, timeline.Day.Status)
	assert.Equal(t, 720, timeline.Day.WorkedMinutes)
}

func TestCheck09SupervisorsMarkAppearsInTheMembersHistory(t *testing.T) {
	t.Parallel()
	org := servertest.Start(t).CreateOrganization()
	supervisor := org.AddUser(identity.RoleSupervisor)
	member := org.AddUser(identity.RoleEmployee, servertest.ReportsTo(supervisor))

	supervisor.CreateMark(servertest.BuildMark(member, servertest.StartTime))

	days := servertest.Decode[generated.AttendanceDayList](member.Get("/attendance")).Items
	require.Len(t, days, 1)
	assert.Equal(t, generated.AttendanceStatusPresent, days[0].Status)
	assert.Equal(t, new(generated.AttendanceSourceSupervisor), days[0].Source)
}

func TestCheck11OfflinePunchIsSyncedOnceWithItsDeviceTime(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	org := server.CreateOrganization()
	employee := org.AddUser(identity.RoleEmployee)
	punch := servertest.BuildQueuedPunch(org.Gate, generated.DirectionIn, servertest.StartTime)
	server.Clock.Advance(time.Hour)

	employee.SyncPunches(punch)
	employee.SyncPunches(punch)

	events := employee.GetTimeline(servertest.StartTime).Events
	require.Len(t, events, 1)
	assert.True(t, events[0].OfflineQueued)
	assert.Equal(t, servertest.StartTime, events[0].At)
}
