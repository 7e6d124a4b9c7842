package dashboard_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"lintel/internal/calendar"
	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

var monday = types.Date{Time: calendar.GetDate(servertest.StartTime, time.UTC)}

func (f fixture) getPersonalSummary() generated.PersonalSummary {
	return getDashboard(f.plant.employee, "").Personal
}

// missPunchOut has the plant's employee punch in at 09:00, and runs the jobs at 22:00.
func (f fixture) missPunchOut() {
	f.plant.employee.Punch(f.plant.gate, generated.DirectionIn)
	f.Clock.Advance(13 * time.Hour)
	f.RunJobs()
}

func TestWeekRunsFromMondayToSunday(t *testing.T) {
	f := newFixture(t)
	f.Clock.Set(servertest.StartTime.AddDate(0, 0, 6))
	for _, dayOffset := range []int{-1, 0, 6} {
		f.plant.supervisor.CreateMark(servertest.BuildMark(f.plant.employee, monday.AddDate(0, 0, dayOffset)))
	}

	actual := f.getPersonalSummary()

	assert.Equal(t, 960, actual.WeekWorkedMinutes)
	assert.Equal(t, generated.DailyMinutes{Date: monday, WorkedMinutes: 480}, actual.WeekDays[0])
}

func TestCardAndLeaveAreOmittedUntilTheyExist(t *testing.T) {
	f := newFixture(t)

	actual := f.getPersonalSummary()

	assert.Nil(t, actual.CardStatus)
	assert.Nil(t, actual.LeaveDaysLeft)
}

func TestLeaveLeftSumsEveryTypeLessPendingRequests(t *testing.T) {
	f := newFixture(t)
	f.org.AddLeaveType("Sick", 7.5)
	f.plant.employee.ApplyForLeave(f.org.AddLeaveType("Annual", 12), "2027-03-10", "2027-03-11").RequireSuccess()

	assert.Equal(t, new(17.5), f.getPersonalSummary().LeaveDaysLeft)
}

func TestAutoOutAndTheLateExitPrefillOneCorrection(t *testing.T) {
	f := newFixture(t)
	f.missPunchOut()

	f.plant.employee.Punch(f.plant.gate, generated.DirectionOut)

	expected := generated.AttentionItem{Kind: generated.AttentionKindAutoOut, Date: monday, InTime: new("09:00"), OutTime: new("22:00")}
	assert.Equal(t, []generated.AttentionItem{expected}, f.getPersonalSummary().AttentionItems)
}

func TestAutoOutNeedsNoAttentionOnceACorrectionIsRequested(t *testing.T) {
	f := newFixture(t)
	f.missPunchOut()

	f.plant.employee.CreateCorrection(servertest.BuildCorrection(monday.Time, "09:00", "17:00"))

	assert.Empty(t, f.getPersonalSummary().AttentionItems)
}

func TestOutWithoutAnInNeedsAttention(t *testing.T) {
	f := newFixture(t)

	f.plant.employee.Punch(f.plant.gate, generated.DirectionOut)

	expected := generated.AttentionItem{Kind: generated.AttentionKindMissingIn, Date: monday, OutTime: new("09:00")}
	assert.Equal(t, []generated.AttentionItem{expected}, f.getPersonalSummary().AttentionItems)
}

func TestNightShiftsLoneOutNeedsNoAttentionOnceItsCorrectionIsRequested(t *testing.T) {
	f := newFixture(t)
	f.plant.employee.Punch(f.plant.gate, generated.DirectionOut)

	f.plant.employee.CreateCorrection(servertest.BuildCorrection(monday.AddDate(0, 0, -1), "23:00", "08:55"))

	assert.Empty(t, f.getPersonalSummary().AttentionItems)
}

func TestPendingVisitIsExpectedAndNeedsItsHostsAttention(t *testing.T) {
	f := newFixture(t)
	visit := f.plant.employee.CreateVisit(f.buildVisit(f.plant, time.Hour))

	actual := f.getPersonalSummary()

	expected := generated.AttentionItem{Kind: generated.AttentionKindVisitApproval, Date: monday, VisitorID: &visit.ID, VisitorName: &visit.Name}
	assert.Equal(t, []generated.AttentionItem{expected}, actual.AttentionItems)
	assert.Equal(t, 1, actual.ExpectedVisitorCount)
}

func TestCardCloseToExpiryNeedsAttention(t *testing.T) {
	f := newFixture(t)
	expiryDate := types.Date{Time: monday.AddDate(0, 0, 10)}
	f.org.Admin.Post("/cards", servertest.JSON{"id": uuid.New(), "userId": f.plant.employee.ID, "expiryDate": expiryDate}).RequireSuccess()

	actual := f.getPersonalSummary()

	assert.Equal(t, new(generated.CardStatusActive), actual.CardStatus)
	assert.Equal(t, []generated.AttentionItem{{Kind: generated.AttentionKindCardExpiring, Date: expiryDate}}, actual.AttentionItems)
}
