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
