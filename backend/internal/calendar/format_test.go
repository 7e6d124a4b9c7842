package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/internal/calendar"
)

func TestDateRangeOmitsRepeatedParts(t *testing.T) {
	startDate := calendar.NewDate(2027, time.November, 29)
	expectedByLength := map[int]string{0: "Mon, 29 Nov", 1: "29 – 30 Nov", 2: "29 Nov – 1 Dec", 33: "29 Nov 2027 – 1 Jan 2028"}

	for length, expected := range expectedByLength {
		assert.Equal(t, expected, calendar.FormatDateRange(startDate, startDate.AddDate(0, 0, length)))
	}
}
