package calendar

import "time"

// WallClockLayout is the layout of a wall-clock time in the API.
const WallClockLayout = "15:04"

// The layouts of a date in text that users read.
const (
	FullDateLayout    = "2 Jan 2006"
	WeekdayDateLayout = "Mon, 2 Jan"
)

// FormatWallClock returns the time of instant in location, in WallClockLayout.
func FormatWallClock(instant time.Time, location *time.Location) string {
	return instant.In(location).Format(WallClockLayout)
}
