package calendar

import "time"

// WallClockLayout is the layout of a wall-clock time in the API.
const WallClockLayout = "15:04"

// ClockFormat selects the 12- or 24-hour clock. The zero value is the 12-hour clock.
type ClockFormat string

// The clock formats, as the API names them.
const (
	Clock12Hour ClockFormat = "12h"
	Clock24Hour ClockFormat = "24h"
)

// FormatWallClock returns the time of instant in location, in WallClockLayout.
func FormatWallClock(instant time.Time, location *time.Location) string {
	return instant.In(location).Format(WallClockLayout)
}

// The functions below write text that users read, in the wording of app/utils/format.ts. Each reads
// its argument in that argument's own location.

// FormatTime returns "3:04 PM", with a no-break space, or "15:04".
func FormatTime(instant time.Time, format ClockFormat) string {
	if format == Clock24Hour {
		return instant.Format(WallClockLayout)
	}
	return instant.Format("3:04\u00a0PM")
}

// FormatDate returns "Mon, 8 Mar".
func FormatDate(date time.Time) string {
	return date.Format("Mon, 2 Jan")
}

// FormatDateWithYear returns "8 Mar 2027".
func FormatDateWithYear(date time.Time) string {
	return date.Format("2 Jan 2006")
}

// FormatLongDate returns "Monday, 8 March 2027".
func FormatLongDate(date time.Time) string {
	return date.Format("Monday, 2 January 2006")
}

// FormatDateRange returns "Mon, 8 Mar", "8 – 9 Mar", "29 Mar – 2 Apr" or "29 Dec 2027 – 4 Jan 2028".
func FormatDateRange(startDate, endDate time.Time) string {
	switch {
	case startDate.Equal(endDate):
		return FormatDate(startDate)
	case startDate.Year() != endDate.Year():
		return FormatDateWithYear(startDate) + " – " + FormatDateWithYear(endDate)
	case startDate.Month() == endDate.Month():
		return startDate.Format("2") + " – " + endDate.Format("2 Jan")
	default:
		return startDate.Format("2 Jan") + " – " + endDate.Format("2 Jan")
	}
}
