package leave_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

func TestRequestCountsWeekdaysOnly(t *testing.T) {
	f := newFixture(t, 20)

	request := f.createPending("2027-03-12", "2027-03-15")

	assert.Equal(t, 2.0, request.Days)
}

func TestPendingRequestReservesItsDays(t *testing.T) {
	f := newFixture(t, 3)
	f.createPending("2027-03-15", "2027-03-16")

	response := f.sendRequest("2027-03-22", "2027-03-23")

	response.RequireProblem(http.StatusUnprocessableEntity, "insufficientBalance")
}

func TestRequestMayUseTheWholeBalance(t *testing.T) {
	f := newFixture(t, 2)

	f.createPending("2027-03-15", "2027-03-16")

	assert.Zero(t, f.getAvailableDays(2027))
}

func TestOnlyOneOfTwoConcurrentRequestsFitsTheBalance(t *testing.T) {
	f := newFixture(t, 3)
	periods := [][2]string{{"2027-03-15", "2027-03-16"}, {"2027-03-22", "2027-03-23"}}

	responses := servertest.SendConcurrently(2, func(index int) *servertest.Response {
		return f.sendRequest(periods[index][0], periods[index][1])
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusUnprocessableEntity: 1}, servertest.CountStatuses(responses))
	assert.Equal(t, 1.0, f.getAvailableDays(2027))
}

func TestRequestAcrossNewYearIsChargedToBothYears(t *testing.T) {
	f := newFixture(t, 10)

	f.createPending("2027-12-29", "2028-01-04")

	assert.Equal(t, 10.0-3, f.getAvailableDays(2027))
	assert.Equal(t, 10.0-2, f.getAvailableDays(2028))
}

func TestNextYearsBalanceDoesNotCoverThisYearsDays(t *testing.T) {
	f := newFixture(t, 2.5)

	response := f.sendRequest("2027-12-29", "2028-01-04")

	response.RequireProblem(http.StatusUnprocessableEntity, "insufficientBalance")
}

func TestOneDateHasTwoHalves(t *testing.T) {
	f := newFixture(t, 20)
	firstHalf := servertest.Decode[generated.LeaveRequest](f.sendHalfDay("2027-03-17", "first"))
	f.supervisor.Approve(generated.ApprovalKindLeave, firstHalf.ID).RequireSuccess()

	f.sendHalfDay("2027-03-17", "second").RequireSuccess()
	f.sendHalfDay("2027-03-17", "first").RequireProblem(http.StatusUnprocessableEntity, "leaveOverlap")

	assert.Equal(t, 19.0, f.getAvailableDays(2027))
}

func TestWholeDayOverlapsPendingHalfDay(t *testing.T) {
	f := newFixture(t, 20)
	f.sendHalfDay("2027-03-17", "second").RequireSuccess()

	actual := f.sendRequest("2027-03-16", "2027-03-18").RequireProblem(http.StatusUnprocessableEntity, "leaveOverlap")

	assert.Equal(t, "You already have pending leave on Wed, 17 Mar.", actual.UserMessage)
}

func TestHalfDayOverlapsApprovedWholeDay(t *testing.T) {
	f := newFixture(t, 20)
	f.createApproved("2027-03-16", "2027-03-18")

	f.sendHalfDay("2027-03-18", "second").RequireProblem(http.StatusUnprocessableEntity, "leaveOverlap")
}

func TestPersonalWorkWeekCountsSaturday(t *testing.T) {
	f := newFixture(t, 20)
	f.UpdateUser(f.employee, servertest.JSON{"workWeek": []int{2, 3, 4, 5, 6}})

	assert.Equal(t, 1.0, f.createPending("2027-03-13", "2027-03-13").Days)
}

func TestOrganizationWorkWeekCountsSunday(t *testing.T) {
	f := newFixture(t, 20)
	f.Admin.Patch("/organization", servertest.JSON{"workWeek": []int{7, 1, 2, 3, 4}}).RequireSuccess()

	assert.Equal(t, 1.0, f.createPending("2027-03-13", "2027-03-14").Days)
}

func TestInvalidPeriodIsRejected(t *testing.T) {
	f := newFixture(t, 20)
	periodsByErrorCode := map[string][2]string{
		"endBeforeStart": {"2027-03-16", "2027-03-15"},
		"noWorkingDays":  {"2027-03-13", "2027-03-14"},
		"periodTooLong":  {"2027-03-15", "9999-12-31"},
		"yearOutOfRange": {"2029-03-15", "2029-03-16"},
	}

	for errorCode, period := range periodsByErrorCode {
		f.sendRequest(period[0], period[1]).RequireProblem(http.StatusUnprocessableEntity, errorCode)
	}
}

func TestHalfDayOverTwoDatesIsRejected(t *testing.T) {
	f := newFixture(t, 20)
	body := servertest.BuildLeaveRequest(f.annual, "2027-03-15", "2027-03-16")
	body["halfDay"] = true

	f.employee.Post("/leave", body).RequireProblem(http.StatusUnprocessableEntity, "halfDaySpansDates")
}

func TestConcurrentRetriesCreateOneRequest(t *testing.T) {
	f := newFixture(t, 20)
	body := servertest.BuildLeaveRequest(f.annual, "2027-03-15", "2027-03-16")

	responses := servertest.SendConcurrently(5, func(int) *servertest.Response { return f.employee.Post("/leave", body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5}, servertest.CountStatuses(responses))
	assert.Equal(t, 18.0, f.getAvailableDays(2027))
}

func TestRequestIDOfAnotherPersonConflicts(t *testing.T) {
	f := newFixture(t, 20)
	body := servertest.BuildLeaveRequest(f.annual, "2027-03-15", "2027-03-16")
	f.employee.Post("/leave", body).RequireSuccess()

	f.supervisor.Post("/leave", body).RequireProblem(http.StatusConflict, "idConflict")
}

func TestReasonIsEncryptedAtRest(t *testing.T) {
	f := newFixture(t, 20)
	body := servertest.BuildLeaveRequest(f.annual, "2027-03-15", "2027-03-16")
	body["reason"] = "Knee surgery"

	request := servertest.Decode[generated.LeaveRequest](f.employee.Post("/leave", body))

	stored := servertest.QueryValue[[]byte](f.server, "SELECT reason_encrypted FROM leave_requests")
	assert.NotContains(t, string(stored), "Knee")
	assert.Equal(t, new("Knee surgery"), request.Reason)
}
