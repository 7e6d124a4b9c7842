// Package calendar converts between instants and calendar dates.
//
// A calendar date is a time.Time at midnight UTC. That is what pgx reads from a date column and
// what the API's date type wraps, and date.AddDate never meets a daylight saving transition.
package calendar

import (
	"fmt"
	"regexp"
	"slices"
	"sync"
	"time"
	_ "time/tzdata" // Work dates must be computable on a host without a zone database.
)

var locationsByName sync.Map

// zoneNamePattern excludes host files such as "localtime" and "posix/UTC", which a phone cannot load.
var zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// LoadLocation is time.LoadLocation for IANA names only, cached because every request needs one.
func LoadLocation(name string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(name); ok {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil || !zoneNamePattern.MatchString(name) || name == "Local" {
		return nil, fmt.Errorf("timezone=%q is not an IANA time zone name", name)
	}
	locationsByName.Store(name, location)
	return location, nil
}

// NewDate returns the calendar date with the given parts.
func NewDate(year int, month time.Month, day int) time.Time {
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetDate returns the calendar date of instant in location.
func GetDate(instant time.Time, location *time.Location) time.Time {
	return NewDate(instant.In(location).Date())
}

// GetStartOfDay returns the first instant of date in location.
func GetStartOfDay(date time.Time, location *time.Location) time.Time {
	start := time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, location)
	if start.Day() != date.Day() {
		// Daylight saving time skipped midnight, so the day starts at the transition.
		_, start = start.ZoneBounds()
	}
	return start
}

// IsInWorkWeek reports whether date falls on one of workWeek's ISO weekdays.
func IsInWorkWeek(date time.Time, workWeek []int16) bool {
	return slices.ContainsFunc(workWeek, func(isoWeekday int16) bool {
		return time.Weekday(isoWeekday%7) == date.Weekday()
	})
}
