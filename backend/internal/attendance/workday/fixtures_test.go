package workday

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/calendar"
)

const limit = 12 * time.Hour

var endOfYear = parseTime("31 Dec 00:00")

// parseTime parses a UTC time of 2027, such as "8 Mar 21:45".
func parseTime(value string) time.Time {
	return parseTimeIn(value, time.UTC)
}

func parseTimeIn(value string, location *time.Location) time.Time {
	instant, err := time.ParseInLocation("2006 2 Jan 15:04", "2027 "+value, location)
	if err != nil {
		panic(err)
	}
	return instant
}

func parseDate(value string) time.Time {
	return parseTime(value + " 00:00")
}

func newPunch(direction Direction, at time.Time) Punch {
	return Punch{ID: uuid.New(), At: at.UTC(), LocalDate: calendar.GetDate(at, at.Location()), Direction: direction, Limit: limit}
}

func newIn(at string) Punch {
	return newPunch(DirectionIn, parseTime(at))
}

func newOut(at string) Punch {
	return newPunch(DirectionOut, parseTime(at))
}

func newCorrection(start, end string) Correction {
	return Correction{
		Date: calendar.GetDate(parseTime(start), time.UTC), Start: parseTime(start), End: parseTime(end), RequestedAt: endOfYear,
	}
}

func derivePunches(punches ...Punch) Result {
	return Derive(Input{Punches: punches, Now: endOfYear})
}

// formatDays returns each day's date, status and minutes, such as "8 Mar present 505".
func formatDays(result Result) []string {
	var lines []string
	for _, day := range result.Days {
		lines = append(lines, fmt.Sprintf("%s %s %d", day.Date.Format("2 Jan"), day.Status, day.WorkedMinutes))
	}
	return lines
}

func listOutcomes(result Result) []Outcome {
	var outcomes []Outcome
	for _, punch := range result.Punches {
		outcomes = append(outcomes, punch.Outcome)
	}
	return outcomes
}
