package dashboard_test

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/realtime"
	"lintel/internal/servertest"
)

// mapCountsByListPath returns the counts that dashboard has, by the path of the list each one opens.
func mapCountsByListPath(dashboard generated.Dashboard) map[string]int {
	counts := map[string]int{}
	for path, count := range map[string]*int{
		"/attendance/team?":               dashboard.Headcount,
		"/attendance/team?status=present": dashboard.PresentCount,
		"/attendance/team?status=onSite":  dashboard.OnSiteCount,
		"/attendance/team?status=leave":   dashboard.OnLeaveCount,
		"/attendance/team?status=notIn":   dashboard.NotInCount,
		"/visitors?view=inside":           dashboard.VisitorsInsideCount,
		"/vehicles?view=inside":           dashboard.VehiclesInsideCount,
		"/vehicles?view=pending":          dashboard.PendingVehicleCount,
		"/approvals?":                     dashboard.PendingApprovalCount,
	} {
		if count != nil {
			counts[path] = *count
		}
	}
	return counts
}

func listFiveCounts(dashboard generated.Dashboard) []int {
	return []int{
		*dashboard.PresentCount, *dashboard.OnLeaveCount, *dashboard.VisitorsInsideCount,
		*dashboard.VehiclesInsideCount, *dashboard.PendingApprovalCount,
	}
}

func TestEachRoleGetsOnlyItsSections(t *testing.T) {
	f := newFixture(t)
	personal := []string{"date", "personal", "unreadNotificationCount"}
	gate := []string{"visitorsInsideCount", "vehiclesInsideCount", "pendingVehicleCount", "recentActivity"}
	team := []string{"headcount", "presentCount", "onSiteCount", "onLeaveCount", "notInCount", "pendingApprovalCount"}

	for user, expected := range map[*servertest.User][]string{
		f.plant.employee:   personal,
		f.plant.guard:      slices.Concat(personal, gate, []string{"expectedVisitors"}),
		f.plant.supervisor: slices.Concat(personal, gate, team, []string{"notInYet"}),
		f.org.Admin:        slices.Concat(personal, gate, team, []string{"arrivalsByHour", "presenceTrend", "setup"}),
	} {
		actual := maps.Keys(servertest.Decode[servertest.JSON](user.Get("/dashboard")))

		assert.ElementsMatch(t, expected, slices.Collect(actual), user.FullName)
	}
}

func TestEachCountEqualsTheLengthOfItsList(t *testing.T) {
	f := newPopulatedFixture(t)
	supervisingGuard := f.org.AddUser(identity.RoleGuard, servertest.WithExtraRole(identity.RoleSupervisor), servertest.AtSites(f.depot.site))

	for _, user := range []*servertest.User{f.org.Admin, f.plant.supervisor, f.plant.guard, supervisingGuard} {
		for _, siteQuery := range []string{"", "&siteId=" + f.plant.site.ID.String(), "&siteId=" + f.depot.site.ID.String()} {
			for path, expected := range mapCountsByListPath(getDashboard(user, siteQuery)) {
				list := servertest.Decode[servertest.JSON](user.Get(path + siteQuery))

				assert.Len(t, list["items"], expected, "%s reads %s", user.FullName, path+siteQuery)
			}
		}
	}
}

func TestSupervisorCountsTheirReportsAndAdminEveryone(t *testing.T) {
	f := newPopulatedFixture(t)

	assert.Equal(t, []int{1, 1, 1, 1, 1}, listFiveCounts(getDashboard(f.plant.supervisor, "")))
	// Only the plant's pending vehicle has waited long enough to escalate to the admin.
	assert.Equal(t, []int{2, 2, 2, 2, 1}, listFiveCounts(getDashboard(f.org.Admin, "")))
}

func TestAnotherOrganizationsSiteRevealsNothing(t *testing.T) {
	f := newPopulatedFixture(t)

	actual := getDashboard(f.CreateOrganization().Admin, "siteId="+f.plant.site.ID.String())

	assert.Equal(t, []int{0, 0, 0, 0, 0}, listFiveCounts(actual))
	assert.Empty(t, *actual.RecentActivity)
}

func TestGuardExpectsTodaysVisitorsAtTheirSitesInOrder(t *testing.T) {
	f := newFixture(t)
	later := f.plant.employee.CreateApprovedVisit(f.buildVisit(f.plant, 3*time.Hour))
	sooner := f.plant.employee.CreateVisit(f.buildVisit(f.plant, time.Hour))
	f.plant.employee.CreateVisit(f.buildVisit(f.plant, 24*time.Hour))
	f.depot.employee.CreateVisit(f.buildVisit(f.depot, time.Hour))

	actual := *getDashboard(f.plant.guard, "").ExpectedVisitors

	require.Len(t, actual, 2)
	assert.Equal(t, sooner.ID, actual[0].ID)
	assert.Equal(t, later.ID, actual[1].ID)
}

func TestLocalMidnightEndsADayShiftsPresenceButNotANightShifts(t *testing.T) {
	f := newFixture(t)
	f.org.UpdatePolicy(generated.OrganizationUpdate{Timezone: new("Asia/Kolkata")})
	localMidnight := time.Date(2027, time.March, 8, 18, 30, 0, 0, time.UTC)
	f.plant.employee.Punch(f.plant.gate, generated.DirectionIn)
	f.Clock.Set(localMidnight.Add(-time.Minute))
	f.plant.employee.Punch(f.plant.gate, generated.DirectionOut)
	f.depot.employee.Punch(f.depot.gate, generated.DirectionIn)

	before := getDashboard(f.org.Admin, "")
	f.Clock.Set(localMidnight)
	after := getDashboard(f.org.Admin, "")

	assert.Equal(t, []int{2, 1}, []int{*before.PresentCount, *before.OnSiteCount})
	assert.Equal(t, []int{1, 1}, []int{*after.PresentCount, *after.OnSiteCount})
}

func TestFinishedNightShiftCountsOnItsWorkDateInTheTrend(t *testing.T) {
	f := newFixture(t)
	f.plant.employee.SyncPunches(
		servertest.BuildQueuedPunch(f.plant.gate, generated.DirectionIn, servertest.StartTime.Add(-11*time.Hour)),
		servertest.BuildQueuedPunch(f.plant.gate, generated.DirectionOut, servertest.StartTime.Add(-3*time.Hour)),
	)

	var actual []int
	for _, point := range *getDashboard(f.org.Admin, "").PresenceTrend {
		actual = append(actual, point.PresentCount)
	}

	assert.Equal(t, []int{0, 0, 0, 0, 0, 1, 0}, actual)
}

func TestArrivalsAreCountedByLocalHour(t *testing.T) {
	f := newFixture(t)
	// 09:00 UTC is 14:45 in Kathmandu.
	f.org.UpdatePolicy(generated.OrganizationUpdate{Timezone: new("Asia/Kathmandu")})
	f.plant.employee.Punch(f.plant.gate, generated.DirectionIn)
	f.Clock.Advance(15 * time.Minute)
	f.plant.guard.Punch(f.plant.gate, generated.DirectionIn)
	f.depot.employee.Punch(f.depot.gate, generated.DirectionIn)

	actual := *getDashboard(f.org.Admin, "").ArrivalsByHour

	assert.Equal(t, []int{14: 1, 15: 2, 23: 0}, actual)
}

func TestPunchOnOneServerReachesOnlyItsReadersOnAnother(t *testing.T) {
	f := newFixture(t)
	replica := f.StartReplica()
	topics := []realtime.Topic{realtime.TopicActivity, realtime.TopicAttendance, realtime.TopicDashboard}
	expectedByConnection := map[*servertest.LiveConnection][]realtime.Topic{}
	for user, expected := range map[*servertest.User][]realtime.Topic{
		f.plant.supervisor: topics, f.org.Admin: topics, f.plant.guard: nil, f.depot.supervisor: nil, f.depot.employee: nil,
	} {
		expectedByConnection[user.OpenLiveConnection()] = expected
	}
	ownConnection := f.plant.employee.OpenLiveConnection()

	replica.NewClient(f.plant.employee.Token).Punch(f.plant.gate, generated.DirectionIn)

	assert.ElementsMatch(t, topics, ownConnection.ReadMessage().Topics)
	for connection, expected := range expectedByConnection {
		assert.ElementsMatch(t, expected, connection.ReadTopics())
	}
}
