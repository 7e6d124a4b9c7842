package leave

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/internal/calendar"
)

func TestEveryWholeWeekHasAsManyWorkingDatesAsTheWorkWeek(t *testing.T) {
	for offset := range 2 * 366 {
		startDate := calendar.NewDate(2027, time.January, 1+offset)
		period := Period{StartDate: startDate, EndDate: startDate.AddDate(0, 0, 13)}

		assert.Len(t, period.listWorkingDates([]int16{1, 6, 7}, nil), 6, "startDate=%s", startDate)
	}
}

func TestDateRangeOmitsRepeatedParts(t *testing.T) {
	startDate := calendar.NewDate(2027, time.November, 29)
	expectedByLength := map[int]string{0: "29 Nov", 1: "29 – 30 Nov", 2: "29 Nov – 1 Dec", 33: "29 Nov 2027 – 1 Jan 2028"}

	for length, expected := range expectedByLength {
		assert.Equal(t, expected, formatDateRange(startDate, startDate.AddDate(0, 0, length)))
	}
}
