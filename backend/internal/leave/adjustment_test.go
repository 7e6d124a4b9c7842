package leave_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

func TestAdjustmentChangesOnlyItsYear(t *testing.T) {
	f := newFixture(t, 20)

	f.Admin.Post("/leave/adjustments", f.buildAdjustment(2.5)).RequireSuccess()

	assert.Equal(t, 22.5, f.getAvailableDays(2027))
	assert.Equal(t, 20.0, f.getAvailableDays(2028))
}

func TestConcurrentRetriesAdjustOnce(t *testing.T) {
	f := newFixture(t, 20)
	body := f.buildAdjustment(-3)

	responses := servertest.SendConcurrently(3, func(int) *servertest.Response { return f.Admin.Post("/leave/adjustments", body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 3}, servertest.CountStatuses(responses))
	assert.Equal(t, 17.0, f.getAvailableDays(2027))
}

func TestAdjustmentRetrySucceedsAfterThePersonIsDeactivated(t *testing.T) {
	f := newFixture(t, 20)
	body := f.buildAdjustment(2)
	expected := servertest.Decode[generated.LeaveAdjustment](f.Admin.Post("/leave/adjustments", body))
	f.DeactivateUser(f.employee)

	assert.Equal(t, expected, servertest.Decode[generated.LeaveAdjustment](f.Admin.Post("/leave/adjustments", body)))
}

func TestAdjustmentCannotRemoveReservedDays(t *testing.T) {
	f := newFixture(t, 3)
	f.createPending("2027-03-15", "2027-03-16")

	actual := f.Admin.Post("/leave/adjustments", f.buildAdjustment(-2)).RequireProblem(http.StatusUnprocessableEntity, "negativeBalance")

	assert.Equal(t, "You can remove at most 1 day.", actual.UserMessage)
}

func TestAdjustmentOfZeroDaysIsRejected(t *testing.T) {
	f := newFixture(t, 20)

	f.Admin.Post("/leave/adjustments", f.buildAdjustment(0)).RequireProblem(http.StatusUnprocessableEntity, "zeroAdjustment")
}

func TestAdjustmentNeedsAReason(t *testing.T) {
	f := newFixture(t, 20)
	body := f.buildAdjustment(1)
	body.Reason = "  "

	assert.Equal(t, http.StatusUnprocessableEntity, f.Admin.Post("/leave/adjustments", body).Status)
}

func TestPersonSeesWhoAdjustedTheirBalanceAndWhy(t *testing.T) {
	f := newFixture(t, 20)
	f.Admin.Post("/leave/adjustments", f.buildAdjustment(2)).RequireSuccess()

	actual := servertest.Decode[generated.LeaveAdjustmentPage](f.employee.Get("/leave/adjustments")).Items

	require.Len(t, actual, 1)
	assert.Equal(t, "Carried over", actual[0].Reason)
	assert.Equal(t, f.Admin.FullName, actual[0].CreatedByName)
}

func TestAdjustmentNotifiesThePerson(t *testing.T) {
	f := newFixture(t, 20)

	f.Admin.Post("/leave/adjustments", f.buildAdjustment(2)).RequireSuccess()

	assert.Equal(t, "Annual for 2027, from 20 to 22 days", f.employee.ListNotifications()[0].Body)
}
