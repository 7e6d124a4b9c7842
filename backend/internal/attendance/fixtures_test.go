package attendance_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lintel/internal/attendance"
	"lintel/internal/calendar"
	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

const (
	in  = generated.DirectionIn
	out = generated.DirectionOut

	accepted  = generated.PunchStatusAccepted
	duplicate = generated.PunchStatusDuplicate
	rejected  = generated.PunchStatusRejected
)

// fixture is an organization in which employee reports to supervisor, on Monday 8 March at 09:00.
type fixture struct {
	*servertest.Server
	t          *testing.T
	org        *servertest.Organization
	supervisor *servertest.User
	employee   *servertest.User
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := servertest.Start(t)
	org := server.CreateOrganization()
	supervisor := org.AddUser(identity.RoleSupervisor, servertest.WithName("Ravi Shah"))
	employee := org.AddUser(identity.RoleEmployee, servertest.WithName("Asha Rao"), servertest.ReportsTo(supervisor))
	return fixture{Server: server, t: t, org: org, supervisor: supervisor, employee: employee}
}

func getMarchDate(day int) time.Time {
	return calendar.NewDate(2027, time.March, day)
}

func getMarchTime(day, hour, minute int) time.Time {
	return time.Date(2027, time.March, day, hour, minute, 0, 0, time.UTC)
}

// punchAt moves the clock to at, and punches as the employee.
func (f fixture) punchAt(direction generated.Direction, at time.Time) generated.PunchResult {
	f.t.Helper()
	f.Clock.Set(at)
	return f.employee.Punch(f.org.Gate, direction)
}

func (f fixture) queuePunch(direction generated.Direction, at time.Time) generated.QueuedPunchInput {
	return servertest.BuildQueuedPunch(f.org.Gate, direction, at)
}

func (f fixture) runJobsAt(now time.Time) {
	f.t.Helper()
	f.Clock.Set(now)
	f.RunJobs()
}

// formatDay returns the status and minutes of the employee's day in March, such as "present 480".
func (f fixture) formatDay(dayOfMarch int) string {
	f.t.Helper()
	day := f.employee.GetTimeline(getMarchDate(dayOfMarch)).Day
	if day == nil {
		return "none"
	}
	return fmt.Sprintf("%s %d", day.Status, day.WorkedMinutes)
}

// formatEvents returns the employee's timeline of a day in March, such as "self in 09:00".
func (f fixture) formatEvents(dayOfMarch int) []string {
	f.t.Helper()
	var lines []string
	for _, event := range f.employee.GetTimeline(getMarchDate(dayOfMarch)).Events {
		lines = append(lines, fmt.Sprintf("%s %s %s", event.Source, event.Direction, event.At.Format("15:04")))
	}
	return lines
}

func (f fixture) countStoredEvents() int {
	f.t.Helper()
	return servertest.QueryValue[int](f.Server, "SELECT count(*) FROM access_events")
}

func (f fixture) listMismatches() []attendance.Mismatch {
	f.t.Helper()
	mismatches, err := attendance.VerifyDays(f.t.Context(), f.App.DB)
	require.NoError(f.t, err)
	return mismatches
}

func listPunchStatuses(items []generated.PunchSyncItem) []generated.PunchStatus {
	var statuses []generated.PunchStatus
	for _, item := range items {
		statuses = append(statuses, item.PunchStatus)
	}
	return statuses
}

func withdrawRequest(user *servertest.User, request generated.AttendanceRequest) *servertest.Response {
	return user.Post("/attendance/requests/"+request.ID.String()+"/withdraw", nil)
}
