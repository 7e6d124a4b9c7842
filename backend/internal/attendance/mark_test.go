package attendance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func (f fixture) buildMarkForToday() generated.MarkInput {
	return servertest.BuildMark(f.employee, getMarchDate(8))
}

func TestMarkWithoutTimesCountsThePolicysStandardDay(t *testing.T) {
	f := newFixture(t)
	f.org.UpdatePolicy(generated.OrganizationUpdate{StandardDayMinutes: new(450)})

	f.supervisor.CreateMark(f.buildMarkForToday())

	assert.Equal(t, "present 450", f.formatDay(8))
}

func TestMarkWithTimesCountsThem(t *testing.T) {
	f := newFixture(t)
	mark := f.buildMarkForToday()
	mark.InTime, mark.OutTime = new("08:00"), new("13:00")

	f.supervisor.CreateMark(mark)

	assert.Equal(t, "present 300", f.formatDay(8))
}

func TestMarkWithOneTimeIsRefused(t *testing.T) {
	f := newFixture(t)
	mark := f.buildMarkForToday()
	mark.InTime = new("08:00")

	f.supervisor.Post("/attendance/marks", mark).RequireProblem(http.StatusUnprocessableEntity, "incompleteTimes")
}

func TestMarkNamesItsAuthorInHistory(t *testing.T) {
	f := newFixture(t)

	f.supervisor.CreateMark(f.buildMarkForToday())

	assert.Equal(t, new("Ravi Shah"), f.employee.GetTimeline(getMarchDate(8)).Day.EditorName)
}

func TestMarkNamesItsAuthorInTheInbox(t *testing.T) {
	f := newFixture(t)

	f.supervisor.CreateMark(f.buildMarkForToday())

	assert.Equal(t, "Mon, 8 Mar, by Ravi Shah", f.employee.ListNotifications()[0].Body)
}

func TestMarkNamesItsAuthorInTheAuditLog(t *testing.T) {
	f := newFixture(t)

	f.supervisor.CreateMark(f.buildMarkForToday())

	assert.Equal(t, "Marked Asha Rao present on Mon, 8 Mar",
		servertest.QueryValue[string](f.Server, "SELECT summary FROM audit_entries WHERE actor_id = $1", f.supervisor.ID))
}

func TestSupervisorCannotMarkOutsideTheirTeam(t *testing.T) {
	f := newFixture(t)
	otherSupervisor := f.org.AddUser(identity.RoleSupervisor)

	otherSupervisor.Post("/attendance/marks", f.buildMarkForToday()).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestAdminCannotMarkThemselves(t *testing.T) {
	f := newFixture(t)

	f.org.Admin.Post("/attendance/marks", servertest.BuildMark(f.org.Admin, getMarchDate(8))).RequireProblem(http.StatusForbidden, "ownMark")
}

func TestMarkOfADayWithPunchesIsRefused(t *testing.T) {
	f := newFixture(t)
	f.employee.Punch(f.org.Gate, in)

	f.supervisor.Post("/attendance/marks", f.buildMarkForToday()).RequireProblem(http.StatusUnprocessableEntity, "alreadyRecorded")
}

func TestSecondMarkOfADayIsAConflict(t *testing.T) {
	f := newFixture(t)
	f.org.Admin.CreateMark(f.buildMarkForToday())

	f.supervisor.Post("/attendance/marks", f.buildMarkForToday()).RequireProblem(http.StatusConflict, "alreadyMarked")
}

func TestBulkMarkHasAResultPerPerson(t *testing.T) {
	f := newFixture(t)
	marks := []generated.MarkInput{servertest.BuildMark(f.org.Admin, getMarchDate(8)), f.buildMarkForToday()}

	actual := servertest.Decode[generated.BulkMarkResult](f.supervisor.Post("/attendance/marks/bulk", generated.BulkMarkInput{Marks: marks}))

	assert.Equal(t, "forbidden", actual.Items[0].Problem.ErrorCode)
	assert.Equal(t, generated.ApprovalStatusApproved, actual.Items[1].Request.Status)
}

func TestWithdrawnMarkRemovesTheDay(t *testing.T) {
	f := newFixture(t)
	mark := f.supervisor.CreateMark(f.buildMarkForToday())

	withdrawRequest(f.supervisor, mark).RequireSuccess()

	assert.Equal(t, "none", f.formatDay(8))
}

func TestRepeatedWithdrawalNotifiesOnce(t *testing.T) {
	f := newFixture(t)
	mark := f.supervisor.CreateMark(f.buildMarkForToday())
	withdrawRequest(f.supervisor, mark).RequireSuccess()
	expected := f.employee.ListNotifications()

	withdrawRequest(f.supervisor, mark).RequireSuccess()

	assert.Equal(t, expected, f.employee.ListNotifications())
}

func TestEmployeeCannotWithdrawTheirMark(t *testing.T) {
	f := newFixture(t)
	mark := f.supervisor.CreateMark(f.buildMarkForToday())

	withdrawRequest(f.employee, mark).RequireProblem(http.StatusForbidden, "forbidden")
}
