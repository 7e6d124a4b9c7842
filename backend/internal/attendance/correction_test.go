package attendance_test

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

// buildFridayCorrection returns a correction of Friday 5 March to 480 minutes.
func buildFridayCorrection() generated.CorrectionInput {
	return servertest.BuildCorrection(getMarchDate(5), "09:00", "17:00")
}

func listRequests(user *servertest.User, query string) generated.AttendanceRequestList {
	return servertest.Decode[generated.AttendanceRequestList](user.Get("/attendance/requests" + query))
}

func TestPendingCorrectionIsNotedButChangesNoHours(t *testing.T) {
	f := newFixture(t)
	f.supervisor.CreateMark(servertest.BuildMark(f.employee, getMarchDate(4)))

	f.employee.CreateCorrection(buildFridayCorrection())

	assert.Equal(t, "absent 0", f.formatDay(5))
	assert.Equal(t, new(generated.AttendanceRequestKindCorrection), f.employee.GetTimeline(getMarchDate(5)).Day.PendingRequestKind)
}

func TestApprovedOvernightCorrectionUsesTheOrganizationsTimeZone(t *testing.T) {
	f := newFixture(t)
	f.org.UpdatePolicy(generated.OrganizationUpdate{Timezone: new("Asia/Kolkata")})
	f.employee.CreateCorrection(servertest.BuildCorrection(getMarchDate(5), "23:00", "05:30"))

	f.approvePendingRequest()

	assert.Equal(t, "corrected 390", f.formatDay(5))
	assert.Equal(t, getMarchTime(5, 17, 30), f.employee.GetTimeline(getMarchDate(5)).Day.FirstIn.MustGet())
}

func TestApprovedCorrectionReplacesAnAutoOutAndKeepsItsPunchesVisible(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 17, 1))
	f.runJobsAt(getMarchTime(9, 8, 0))
	f.employee.CreateCorrection(servertest.BuildCorrection(getMarchDate(8), "09:00", "17:00"))

	f.approvePendingRequest()

	assert.Equal(t, "corrected 480", f.formatDay(8))
	assert.Equal(t, []string{"self in 17:01", "auto out 05:01"}, f.formatEvents(8))
}

func TestRequestShowsTheRecordedDayBeforeAndAfterItsApproval(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 10, 20))
	f.punchAt(out, getMarchTime(8, 18, 0))

	pending := f.employee.CreateCorrection(servertest.BuildCorrection(getMarchDate(8), "09:00", "18:00"))
	f.approvePendingRequest()

	expected := &generated.RecordedDay{
		Status: generated.AttendanceStatusPresent, FirstIn: new(getMarchTime(8, 10, 20)), LastOut: new(getMarchTime(8, 18, 0)), WorkedMinutes: 460,
	}
	assert.Equal(t, expected, pending.Recorded)
	assert.Equal(t, expected, listRequests(f.employee, "").Items[0].Recorded)
}

func TestRejectedCorrectionShowsTheCommentAndChangesNothing(t *testing.T) {
	f := newFixture(t)
	f.employee.CreateCorrection(buildFridayCorrection())

	f.rejectPendingRequest()

	assert.Equal(t, new("You were not on site."), listRequests(f.employee, "").Items[0].Comment)
	assert.Equal(t, "none", f.formatDay(5))
}

func TestInvalidCorrectionIsRefused(t *testing.T) {
	t.Parallel()
	blankReason := buildFridayCorrection()
	blankReason.Reason = "  "
	tests := map[string]generated.CorrectionInput{
		"fieldRequired":    blankReason,
		"futureDate":       servertest.BuildCorrection(getMarchDate(9), "09:00", "17:00"),
		"futureTime":       servertest.BuildCorrection(getMarchDate(8), "08:00", "09:01"),
		"dateTooOld":       servertest.BuildCorrection(getMarchDate(1).AddDate(-1, 0, 0), "09:00", "17:00"),
		"emptyInterval":    servertest.BuildCorrection(getMarchDate(5), "09:00", "09:00"),
		"intervalOpen":     servertest.BuildCorrection(getMarchDate(8), "01:00", "02:00"),
		"overlapsOtherDay": servertest.BuildCorrection(getMarchDate(7), "22:00", "06:01"),
	}
	for expectedCode, correction := range tests {
		t.Run(expectedCode, func(t *testing.T) {
			f := newFixture(t)
			f.employee.SyncPunches(f.queuePunch(in, getMarchTime(8, 6, 0)))

			f.employee.Post("/attendance/corrections", correction).RequireProblem(http.StatusUnprocessableEntity, expectedCode)
		})
	}
}

func TestCorrectionMayStartInTheMinuteInWhichAnotherDatesShiftEnded(t *testing.T) {
	f := newFixture(t)
	f.punchAt(in, getMarchTime(8, 22, 0))
	f.punchAt(out, getMarchTime(9, 6, 0).Add(20*time.Second))
	f.Clock.Set(getMarchTime(9, 15, 0))

	f.employee.CreateCorrection(servertest.BuildCorrection(getMarchDate(9), "06:00", "14:00"))
	f.approvePendingRequest()

	assert.Equal(t, "corrected 480", f.formatDay(9))
}

func TestDateHasOnePendingCorrection(t *testing.T) {
	f := newFixture(t)
	f.employee.CreateCorrection(buildFridayCorrection())

	f.employee.Post("/attendance/corrections", buildFridayCorrection()).RequireProblem(http.StatusConflict, "correctionPending")
}

func TestCorrectionSentTwiceAtOnceIsStoredOnce(t *testing.T) {
	f := newFixture(t)
	correction := buildFridayCorrection()

	responses := servertest.SendConcurrently(2, func(int) *servertest.Response {
		return f.employee.Post("/attendance/corrections", correction)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 2}, servertest.CountStatuses(responses))
	assert.Len(t, f.supervisor.ListApprovals(), 1)
}

func TestCorrectionWithAnotherUsersIDIsAConflict(t *testing.T) {
	f := newFixture(t)
	correction := buildFridayCorrection()
	f.employee.CreateCorrection(correction)

	f.supervisor.Post("/attendance/corrections", correction).RequireProblem(http.StatusConflict, "idConflict")
	f.CreateOrganization().Admin.Post("/attendance/corrections", correction).RequireProblem(http.StatusConflict, "idConflict")
}

func TestSupervisorsCorrectionsApplyAtOnceAndTheLatestWins(t *testing.T) {
	f := newFixture(t)

	for _, outTime := range []string{"18:00", "16:00"} {
		correction := servertest.BuildCorrection(getMarchDate(5), "09:00", outTime)
		correction.UserID = &f.employee.ID
		f.supervisor.CreateCorrection(correction)
	}

	assert.Equal(t, "corrected 420", f.formatDay(5))
}

func TestEmployeeCannotCorrectAColleague(t *testing.T) {
	f := newFixture(t)
	correction := buildFridayCorrection()
	correction.UserID = &f.org.AddUser(identity.RoleEmployee).ID

	f.employee.Post("/attendance/corrections", correction).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestWithdrawnCorrectionLeavesApprovals(t *testing.T) {
	f := newFixture(t)
	request := f.employee.CreateCorrection(buildFridayCorrection())

	actual := servertest.Decode[generated.AttendanceRequest](withdrawRequest(f.employee, request))

	assert.Equal(t, generated.ApprovalStatusCancelled, actual.Status)
	assert.Empty(t, f.supervisor.ListApprovals())
}

func TestDecidedCorrectionCannotBeWithdrawn(t *testing.T) {
	f := newFixture(t)
	request := f.employee.CreateCorrection(buildFridayCorrection())
	f.approvePendingRequest()

	withdrawRequest(f.employee, request).RequireProblem(http.StatusConflict, "alreadyDecided")
}

func TestDeactivationCancelsPendingRequests(t *testing.T) {
	f := newFixture(t)
	f.employee.CreateCorrection(buildFridayCorrection())

	f.org.DeactivateUser(f.employee)

	assert.Equal(t, generated.ApprovalStatusCancelled, listRequests(f.org.Admin, "?userId="+f.employee.ID.String()).Items[0].Status)
	assert.Empty(t, f.supervisor.ListApprovals())
}

func TestRequestsArePagedNewestFirst(t *testing.T) {
	f := newFixture(t)
	older := f.employee.CreateCorrection(buildFridayCorrection())
	f.Clock.Set(getMarchTime(8, 10, 0))
	newer := f.employee.CreateCorrection(servertest.BuildCorrection(getMarchDate(4), "09:00", "17:00"))

	firstPage := listRequests(f.employee, "?limit=1")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := listRequests(f.employee, "?limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []generated.AttendanceRequest{newer}, firstPage.Items)
	assert.Equal(t, generated.AttendanceRequestList{Items: []generated.AttendanceRequest{older}}, secondPage)
}
