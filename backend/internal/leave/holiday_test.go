package leave_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

func listHolidays(user *servertest.User) []generated.Holiday {
	return servertest.Decode[generated.HolidayList](user.Get("/holidays")).Items
}

func deleteHoliday(user *servertest.User, holiday generated.Holiday) {
	user.SendJSON(http.MethodDelete, "/holidays/"+holiday.ID.String(), nil).RequireSuccess()
}

func TestHolidayCostsNoLeave(t *testing.T) {
	f := newFixture(t, 20)
	f.sendHoliday("2027-03-16").RequireSuccess()

	assert.Equal(t, 2.0, f.createPending("2027-03-15", "2027-03-17").Days)
}

func TestRequestKeepsItsDatesWhenAHolidayIsAddedLater(t *testing.T) {
	f := newFixture(t, 20)
	f.createApproved("2027-03-15", "2027-03-17")

	f.sendHoliday("2027-03-16").RequireSuccess()

	assert.Equal(t, 17.0, f.getAvailableDays(2027))
}

func TestDateHasAtMostOneHoliday(t *testing.T) {
	f := newFixture(t, 20)
	f.sendHoliday("2027-03-16").RequireSuccess()

	f.sendHoliday("2027-03-16").RequireProblem(http.StatusConflict, "holidayDateTaken")
}

func TestRetriedHolidayIsReturnedUnchanged(t *testing.T) {
	f := newFixture(t, 20)
	holiday := servertest.Decode[generated.Holiday](f.sendHoliday("2027-03-16"))

	assert.Equal(t, holiday, servertest.Decode[generated.Holiday](f.Admin.Post("/holidays", holiday)))
}

func TestHolidayListDefaultsToTheCurrentYear(t *testing.T) {
	f := newFixture(t, 20)
	expected := servertest.Decode[generated.Holiday](f.sendHoliday("2027-12-31"))
	f.sendHoliday("2028-01-01").RequireSuccess()

	assert.Equal(t, []generated.Holiday{expected}, listHolidays(f.employee))
}

func TestDeletedHolidayIsAWorkingDateAgain(t *testing.T) {
	f := newFixture(t, 20)

	deleteHoliday(f.Admin, servertest.Decode[generated.Holiday](f.sendHoliday("2027-03-16")))

	assert.Equal(t, 1.0, f.createPending("2027-03-16", "2027-03-16").Days)
}

func TestAnotherOrganizationCannotDeleteAHoliday(t *testing.T) {
	f := newFixture(t, 20)
	holiday := servertest.Decode[generated.Holiday](f.sendHoliday("2027-03-16"))

	deleteHoliday(f.server.CreateEmptyOrganization().Admin, holiday)

	assert.Len(t, listHolidays(f.Admin), 1)
}
