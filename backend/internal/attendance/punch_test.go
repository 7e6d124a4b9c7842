package attendance_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func countPunchStatuses(responses []*servertest.Response) map[generated.PunchStatus]int {
	counts := map[generated.PunchStatus]int{}
	for _, response := range responses {
		counts[servertest.Decode[generated.PunchResult](response).PunchStatus]++
	}
	return counts
}

func TestPunchIsConfirmedWithTimeGateAndMethod(t *testing.T) {
	f := newFixture(t)

	actual := f.employee.Punch(f.org.Gate, in)

	assert.Equal(t, accepted, actual.PunchStatus)
	assert.Equal(t, servertest.StartTime, actual.Event.At)
	assert.Equal(t, "Main gate", actual.Event.GateName)
	assert.Equal(t, "Riverside Plant", actual.Event.SiteName)
	assert.Equal(t, generated.AccessMethodNfc, actual.Event.Method)
	assert.Equal(t, new(generated.LocationStatusInside), actual.Event.LocationStatus)
}

func TestPunchWithoutDirectionFlipsTheState(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 9, 0))
	f.Clock.Set(getMarchTime(8, 17, 0))

	actual := servertest.Decode[generated.PunchResult](f.employee.Post("/punch", servertest.BuildPunch(f.org.Gate)))

	assert.Equal(t, out, actual.Event.Direction)
	assert.Equal(t, "present 480", f.formatDay(8))
}

func TestWorkDateFollowsTheOrganizationsTimeZone(t *testing.T) {
	f := newFixture(t)
	f.org.UpdatePolicy(generated.OrganizationUpdate{Timezone: new("Pacific/Kiritimati")})

	f.punchAt(in, getMarchTime(8, 10, 30))
	f.punchAt(out, getMarchTime(8, 18, 30))

	assert.Equal(t, "present 480", f.formatDay(9))
	assert.Len(t, f.formatEvents(9), 2)
}

func TestInWhileOpenIsAnsweredWithTheFirstInAndNotListed(t *testing.T) {
	f := newFixture(t)
	first := f.punchAt(in, getMarchTime(8, 9, 0))

	actual := f.punchAt(in, getMarchTime(8, 11, 0))

	assert.Equal(t, generated.PunchResult{PunchStatus: duplicate, Event: first.Event}, actual)
	assert.Equal(t, []string{"self in 09:00"}, f.formatEvents(8))
}

func TestOutWithoutAnInIsLabelledAndAddsNoTime(t *testing.T) {
	f := newFixture(t)

	actual := f.employee.Punch(f.org.Gate, out)

	assert.True(t, actual.Event.MissingIn)
	assert.Equal(t, "none", f.formatDay(8))
}

func TestConcurrentPunchesWithoutDirectionCountOnce(t *testing.T) {
	f := newFixture(t)
	sendPunch := func(int) *servertest.Response { return f.employee.Post("/punch", servertest.BuildPunch(f.org.Gate)) }

	responses := servertest.SendConcurrently(5, sendPunch)
	f.Clock.Advance(40 * time.Second)
	responses = append(responses, sendPunch(5))

	assert.Equal(t, map[generated.PunchStatus]int{accepted: 1, duplicate: 5}, countPunchStatuses(responses))
	assert.Equal(t, []string{"self in 09:00"}, f.formatEvents(8))
}

func TestUsersWhoEachSendOnePunchTwiceHaveOneOpenIntervalEach(t *testing.T) {
	const userCount = 200
	f := newFixture(t)
	users, punches := make([]*servertest.User, userCount), make([]generated.PunchInput, userCount)
	for index := range userCount {
		users[index], punches[index] = f.org.AddUser(identity.RoleEmployee), servertest.BuildPunch(f.org.Gate)
	}

	responses := servertest.SendConcurrently(2*userCount, func(index int) *servertest.Response {
		return users[index/2].Post("/punch", punches[index/2])
	})

	assert.Equal(t, map[generated.PunchStatus]int{accepted: userCount, duplicate: userCount}, countPunchStatuses(responses))
	assert.Equal(t, userCount, f.countStoredEvents())
	assert.Equal(t, userCount, servertest.QueryValue[int](f.Server, "SELECT count(open_since) FROM attendance_days"))
}

func TestRetryReturnsTheStoredPunchAfterItsGateIsArchived(t *testing.T) {
	f := newFixture(t)
	punch := servertest.BuildPunch(f.org.Gate)
	first := servertest.Decode[generated.PunchResult](f.employee.Post("/punch", punch))
	f.org.Admin.Post("/gates/"+f.org.Gate.ID.String()+"/archive", nil).RequireSuccess()

	actual := servertest.Decode[generated.PunchResult](f.employee.Post("/punch", punch))

	assert.Equal(t, generated.PunchResult{PunchStatus: duplicate, Event: first.Event}, actual)
}

func TestRetryWeeksLaterStoresNothing(t *testing.T) {
	f := newFixture(t)
	punch := servertest.BuildPunch(f.org.Gate)
	f.employee.Post("/punch", punch).RequireSuccess()
	f.Clock.Set(getMarchTime(29, 9, 0))

	actual := servertest.Decode[generated.PunchResult](f.employee.Post("/punch", punch))

	assert.Equal(t, duplicate, actual.PunchStatus)
	assert.Equal(t, "none", f.formatDay(29))
}

func TestPunchWithAnotherUsersIDIsAConflict(t *testing.T) {
	f := newFixture(t)
	punch := servertest.BuildPunch(f.org.Gate)
	f.supervisor.Post("/punch", punch).RequireSuccess()

	f.employee.Post("/punch", punch).RequireProblem(http.StatusConflict, "idConflict")

	assert.Equal(t, "none", f.formatDay(8))
}

func TestPunchStateWhilePunchedInAfterABreak(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 22, 0))
	f.punchAt(out, getMarchTime(9, 1, 0))
	reentry := f.punchAt(in, getMarchTime(9, 2, 0))

	actual := f.employee.GetPunchState()

	expected := generated.PunchState{
		PunchedIn: true, LastEvent: &reentry.Event, AutoPunchOutAt: new(getMarchTime(9, 14, 0)), TodayWorkedMinutes: 180,
	}
	assert.Equal(t, expected, actual)
}

func TestPunchStateHasTheMinutesOfANightShiftThatEndedToday(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 21, 45))

	f.punchAt(out, getMarchTime(9, 6, 10))

	assert.Equal(t, 505, f.employee.GetPunchState().TodayWorkedMinutes)
}

func TestPunchStatusListsGatesWithoutTheirProofs(t *testing.T) {
	f := newFixture(t)

	response := f.employee.Get("/punch/status")

	assert.Equal(t, "Main gate", servertest.Decode[generated.PunchOverview](response).Sites[0].Gates[0].Name)
	assert.NotContains(t, string(response.Body), *f.org.Gate.NfcTagID)
	assert.NotContains(t, string(response.Body), f.org.Gate.QrPayload)
}
