package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/calendar"
)

func loadLocation(t *testing.T, name string) *time.Location {
	t.Helper()
	location, err := calendar.LoadLocation(name)
	require.NoError(t, err)
	return location
}

func TestDateFollowsTheLocation(t *testing.T) {
	instant := time.Date(2027, time.March, 8, 20, 0, 0, 0, time.UTC)

	actual := calendar.GetDate(instant, loadLocation(t, "Asia/Kolkata"))

	assert.Equal(t, calendar.NewDate(2027, time.March, 9), actual)
}

func TestStartOfDayIsItsFirstInstantAcrossMidnightTransitions(t *testing.T) {
	for _, name := range []string{"America/Santiago", "America/Havana", "Asia/Beirut", "Europe/Berlin"} {
		location := loadLocation(t, name)
		for date := calendar.NewDate(2027, time.January, 1); date.Year() == 2027; date = date.AddDate(0, 0, 1) {
			start := calendar.GetStartOfDay(date, location)

			require.Equal(t, date, calendar.GetDate(start, location), name)
			require.Equal(t, date.AddDate(0, 0, -1), calendar.GetDate(start.Add(-time.Second), location), name)
		}
	}
}

func TestSundayIsISOWeekdaySeven(t *testing.T) {
	sunday := calendar.NewDate(2027, time.March, 14)

	assert.True(t, calendar.IsInWorkWeek(sunday, []int16{7}))
	assert.False(t, calendar.IsInWorkWeek(sunday, []int16{1, 2, 3, 4, 5, 6}))
}
