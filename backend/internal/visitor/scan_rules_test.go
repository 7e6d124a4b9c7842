package visitor

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/internal/postgres"
)

var testSiteID = uuid.New()

func newTime(hour, minute int) time.Time {
	return time.Date(2027, time.March, 8, hour, minute, 0, 0, time.UTC)
}

// newVisit returns a visit from 10:00 to 12:00, with its check-in at 10:15 and check-out at 11:00.
func newVisit(status string) postgres.Visitor {
	visit := postgres.Visitor{SiteID: testSiteID, Status: status, WindowStart: newTime(10, 0), WindowEnd: newTime(12, 0)}
	if status == StatusCheckedIn || status == StatusCheckedOut {
		visit.InAt = new(newTime(10, 15))
	}
	if status == StatusCheckedOut {
		visit.OutAt = new(newTime(11, 0))
	}
	return visit
}

func TestEvaluateScan(t *testing.T) {
	checkedIn, checkedOut := verdict{outcome: OutcomeCheckedIn}, verdict{outcome: OutcomeCheckedOut}
	unchanged, verified := verdict{outcome: OutcomeUnchanged}, verdict{outcome: OutcomeVerified}
	outsideWindow := newDenial(denialOutsideWindow)
	testCases := map[string]struct {
		status   string
		mode     ScanMode
		now      time.Time
		expected verdict
	}{
		"check-in at the window's start":   {StatusApproved, ScanAuto, newTime(10, 0), checkedIn},
		"check-in at the window's end":     {StatusApproved, ScanIn, newTime(12, 0), checkedIn},
		"check-in before the window":       {StatusApproved, ScanAuto, newTime(9, 59), outsideWindow},
		"check-in after the window":        {StatusApproved, ScanAuto, newTime(12, 1), outsideWindow},
		"expired visit":                    {StatusExpired, ScanAuto, newTime(12, 5), outsideWindow},
		"cancelled visit":                  {StatusCancelled, ScanAuto, newTime(11, 0), newDenial(denialCancelled)},
		"auto within 60 s of a check-in":   {StatusCheckedIn, ScanAuto, newTime(10, 16), unchanged},
		"auto within 60 s of a check-out":  {StatusCheckedOut, ScanAuto, newTime(11, 1), unchanged},
		"auto after 60 s":                  {StatusCheckedIn, ScanAuto, newTime(10, 17), checkedOut},
		"explicit check-out within 60 s":   {StatusCheckedIn, ScanOut, newTime(10, 15), checkedOut},
		"check-in twice":                   {StatusCheckedIn, ScanIn, newTime(11, 0), unchanged},
		"check-out twice":                  {StatusCheckedOut, ScanOut, newTime(13, 0), unchanged},
		"check-out after the window":       {StatusCheckedIn, ScanAuto, newTime(12, 40), checkedOut},
		"check-out without a check-in":     {StatusApproved, ScanOut, newTime(11, 0), newDenial(denialNotCheckedIn)},
		"re-entry inside the window":       {StatusCheckedOut, ScanAuto, newTime(11, 30), checkedIn},
		"re-entry after the window":        {StatusCheckedOut, ScanAuto, newTime(12, 30), outsideWindow},
		"verification inside the window":   {StatusApproved, ScanVerify, newTime(11, 0), verified},
		"verification outside the window":  {StatusApproved, ScanVerify, newTime(9, 0), outsideWindow},
		"verification of a visitor inside": {StatusCheckedIn, ScanVerify, newTime(11, 30), verified},
		"verification of an overstay":      {StatusCheckedIn, ScanVerify, newTime(12, 30), outsideWindow},
		"late entry without a check-out":   {StatusCheckedIn, ScanIn, newTime(12, 30), outsideWindow},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := evaluateScan(newVisit(testCase.status), testSiteID, testCase.mode, testCase.now)

			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestScanAtAnotherSiteIsDenied(t *testing.T) {
	actual := evaluateScan(newVisit(StatusApproved), uuid.New(), ScanAuto, newTime(11, 0))

	assert.Equal(t, newDenial(denialWrongSite), actual)
}

func TestOverstayStartsWhenWindowEnds(t *testing.T) {
	assert.False(t, isOverstay(newVisit(StatusCheckedIn), newTime(12, 0)))
	assert.True(t, isOverstay(newVisit(StatusCheckedIn), newTime(12, 1)))
}

func TestVisitorWhoLeftInTimeOrNeverCameIsNoOverstay(t *testing.T) {
	assert.False(t, isOverstay(newVisit(StatusCheckedOut), newTime(13, 0)))
	assert.False(t, isOverstay(newVisit(StatusApproved), newTime(13, 0)))
}
