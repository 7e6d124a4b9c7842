package attendance_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

func listTeam(reader *servertest.User, query string) generated.TeamAttendanceList {
	return servertest.Decode[generated.TeamAttendanceList](reader.Get("/attendance/team" + query))
}

func formatTeam(team generated.TeamAttendanceList) []string {
	var lines []string
	for _, member := range team.Items {
		lines = append(lines, fmt.Sprintf("%s %s", member.UserName, member.Status))
	}
	return lines
}

func TestSupervisorsTeamIsTheirDirectReports(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, []string{"Asha Rao notIn"}, formatTeam(listTeam(f.supervisor, "")))
}

func TestAdminsTeamIsEveryonePagedByName(t *testing.T) {
	f := newFixture(t)
	f.employee.Punch(f.org.Gate, in)

	firstPage := listTeam(f.org.Admin, "?limit=2")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := listTeam(f.org.Admin, "?limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"Asha Rao present", "Mira Okafor notIn"}, formatTeam(firstPage))
	assert.Equal(t, []string{"Ravi Shah notIn"}, formatTeam(secondPage))
}

func TestTeamSearchIgnoresCaseAndAccentsAndTakesWildcardsLiterally(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, []string{"Asha Rao notIn"}, formatTeam(listTeam(f.org.Admin, "?search=+ASHA++r%C3%A1o")))
	assert.Empty(t, listTeam(f.org.Admin, "?search=%25").Items)
}

func TestNightShiftIsOnSiteAfterMidnight(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 22, 0))
	f.Clock.Set(getMarchTime(9, 2, 0))

	actual := listTeam(f.supervisor, "?status=onSite")

	assert.Equal(t, []string{"Asha Rao present"}, formatTeam(actual))
	assert.Equal(t, getMarchDate(8), actual.Items[0].WorkDate.Time)
	assert.Equal(t, new(getMarchTime(8, 22, 0)), actual.Items[0].OpenSince)
}

func TestOpenIntervalStaysOnSiteWhenTheTimeZoneMovesToAnEarlierDate(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(9, 1, 0))

	f.org.UpdatePolicy(generated.OrganizationUpdate{Timezone: new("America/Los_Angeles")})

	assert.Equal(t, []string{"Asha Rao present"}, formatTeam(listTeam(f.supervisor, "?status=onSite")))
}

func TestNobodyIsExpectedOnAHoliday(t *testing.T) {
	f := newFixture(t)

	f.org.Admin.Post("/holidays", servertest.JSON{"id": uuid.New(), "date": "2027-03-08", "name": "Founders' Day"}).RequireSuccess()

	assert.Equal(t, []string{"Asha Rao dayOff"}, formatTeam(listTeam(f.supervisor, "")))
}

func (f fixture) approveHalfDayOfLeave(date string) {
	f.t.Helper()
	body := servertest.BuildLeaveRequest(f.org.AddLeaveType("Annual", 20), date, date)
	body["halfDay"] = true
	request := servertest.Decode[generated.LeaveRequest](f.employee.Post("/leave", body))
	f.supervisor.Approve(generated.ApprovalKindLeave, request.ID).RequireSuccess()
}

func TestPersonWithAHalfDayIsOnLeaveAndStillExpectedToday(t *testing.T) {
	f := newFixture(t)

	f.approveHalfDayOfLeave("2027-03-08")

	assert.Equal(t, []string{"Asha Rao notIn"}, formatTeam(listTeam(f.supervisor, "?status=leave")))
}

func TestFinishedDateWithAHalfDayIsNotAnAbsence(t *testing.T) {
	f := newFixture(t)
	f.approveHalfDayOfLeave("2027-03-08")

	f.Clock.Set(getMarchTime(9, 9, 0))

	assert.Equal(t, []string{"Asha Rao leave"}, formatTeam(listTeam(f.supervisor, "?date=2027-03-08")))
}

func TestIntervalPastItsLimitIsNotOnSiteBeforeTheJobRuns(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 9, 0))
	f.Clock.Set(getMarchTime(8, 21, 1))

	assert.Empty(t, listTeam(f.supervisor, "?status=onSite").Items)
}

func TestTeamAbsenceAgreesWithHistory(t *testing.T) {
	f := newFixture(t)
	f.org.UpdateUser(f.employee, servertest.JSON{"workWeek": []int{2, 3, 4, 6}})
	f.supervisor.CreateMark(servertest.BuildMark(f.employee, getMarchDate(3)))

	var actual []string
	for day := 8; day >= 1; day-- {
		member := listTeam(f.supervisor, fmt.Sprintf("?date=2027-03-%02d", day)).Items[0]
		if member.Status != generated.TeamStatusDayOff {
			actual = append(actual, fmt.Sprintf("%d %s", day, member.Status))
		}
	}

	assert.Equal(t, []string{"6 absent", "4 absent", "3 present"}, actual)
	assert.Equal(t, formatHistory(f.employee, ""), actual)
}

func TestSiteFilterFollowsEachPersonsLatestPunch(t *testing.T) {
	f := newFixture(t)
	depot := f.org.AddSite("North Depot")
	f.employee.Punch(f.org.AddGate(depot, "Dock"), in)
	f.runJobsAt(getMarchTime(9, 9, 0))
	f.supervisor.Punch(f.org.Gate, in)

	assert.Equal(t, []string{"Asha Rao notIn"}, formatTeam(listTeam(f.org.Admin, "?siteId="+depot.ID.String())))
	assert.Equal(t, []string{"Ravi Shah present"}, formatTeam(listTeam(f.org.Admin, "?siteId="+f.org.Site.ID.String())))
}

func TestEachTeamCountEqualsTheLengthOfItsList(t *testing.T) {
	f := newFixture(t)
	f.employee.Punch(f.org.Gate, in)
	f.runJobsAt(getMarchTime(8, 22, 0))
	f.org.Admin.Punch(f.org.Gate, in)

	counts := listTeam(f.org.Admin, "").Counts

	assert.Equal(t, &generated.TeamCounts{All: 3, Present: 2, OnSite: 1, NotIn: 1, AutoOut: 1}, counts)
	for filter, expected := range map[string]int{
		"present": counts.Present, "onSite": counts.OnSite, "notIn": counts.NotIn, "leave": counts.Leave,
		"absent": counts.Absent, "autoOut": counts.AutoOut, "corrected": counts.Corrected,
	} {
		assert.Len(t, listTeam(f.org.Admin, "?status="+filter).Items, expected, "status=%s", filter)
	}
}
