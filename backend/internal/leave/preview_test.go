package leave_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

func (f fixture) getPreview(startDate, endDate string) generated.LeavePreview {
	path := fmt.Sprintf("/leave/preview?typeId=%s&startDate=%s&endDate=%s", f.annual.ID, startDate, endDate)
	return servertest.Decode[generated.LeavePreview](f.employee.Get(path))
}

func TestPreviewShowsTheBalanceAfterForEachYear(t *testing.T) {
	f := newFixture(t, 10)
	f.createPending("2027-03-15", "2027-03-15")

	actual := f.getPreview("2027-12-29", "2028-01-04")

	expected := generated.LeavePreview{
		Days:     5,
		Costs:    []generated.LeaveYearCost{{Year: 2027, Days: 3, RemainingDays: 6}, {Year: 2028, Days: 2, RemainingDays: 8}},
		Holidays: []generated.Holiday{},
	}
	assert.Equal(t, expected, actual)
}

func TestPreviewReportsTheProblemBesideTheCost(t *testing.T) {
	f := newFixture(t, 1)

	actual := f.getPreview("2027-03-15", "2027-03-16")

	require.NotNil(t, actual.Problem)
	assert.Equal(t, "insufficientBalance", actual.Problem.ErrorCode)
	assert.Equal(t, 2.0, actual.Days)
}

func TestPreviewReservesNothing(t *testing.T) {
	f := newFixture(t, 10)

	f.getPreview("2027-03-15", "2027-03-16")

	assert.Equal(t, 10.0, f.getAvailableDays(2027))
}
