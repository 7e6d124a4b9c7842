package leave

import (
	"slices"
	"time"

	"lintel/internal/calendar"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

const maxPeriodDays = 366

// Period is the time that a request asks for. Both dates are inclusive.
type Period struct {
	StartDate time.Time
	EndDate   time.Time
	// Half is "first" or "second", or nil for whole days.
	Half *string
}

// YearCost is the part of a request that falls in one calendar year.
type YearCost struct {
	Year int
	Days float64
	// RemainingDays is the year's balance after the request.
	RemainingDays float64
}

func (p Period) validate(currentYear int) *problem.Error {
	start, end := p.StartDate.Format(time.DateOnly), p.EndDate.Format(time.DateOnly)
	switch {
	case p.EndDate.Before(p.StartDate):
		return problem.New(problem.Invalid, "endBeforeStart", "The end date can't be before the start date.",
			"endDate=%s is before startDate=%s", end, start).WithField("endDate")
	case p.Half != nil && !p.EndDate.Equal(p.StartDate):
		return problem.New(problem.Invalid, "halfDaySpansDates", "A half day covers only one date.",
			"halfDay=true requires equal dates, got startDate=%s and endDate=%s", start, end).WithField("endDate")
	case !p.EndDate.Before(p.StartDate.AddDate(0, 0, maxPeriodDays)):
		return problem.New(problem.Invalid, "periodTooLong", "One request can cover at most a year.",
			"startDate=%s to endDate=%s exceeds %d days", start, end, maxPeriodDays).WithField("endDate")
	}
	if violation := validateYear(p.StartDate.Year(), currentYear, "startDate"); violation != nil {
		return violation
	}
	return validateYear(p.EndDate.Year(), currentYear, "endDate")
}

func validateYear(year, currentYear int, field string) *problem.Error {
	if year < currentYear-1 || year > currentYear+1 {
		return problem.New(problem.Invalid, "yearOutOfRange", "Choose last year, this year or next year.",
			"%s has year=%d, expected %d to %d", field, year, currentYear-1, currentYear+1).WithField(field)
	}
	return nil
}

func (p Period) getDaysPerDate() float64 {
	if p.Half != nil {
		return 0.5
	}
	return 1
}

func (p Period) listWorkingDates(workWeek []int16, holidays []postgres.Holiday) []time.Time {
	var dates []time.Time
	for date := p.StartDate; !date.After(p.EndDate); date = date.AddDate(0, 0, 1) {
		isHoliday := slices.ContainsFunc(holidays, func(holiday postgres.Holiday) bool { return holiday.Date.Equal(date) })
		if calendar.IsInWorkWeek(date, workWeek) && !isHoliday {
			dates = append(dates, date)
		}
	}
	return dates
}

// splitByYear sums dates, which are in ascending order, per calendar year.
func splitByYear(dates []time.Time, daysPerDate float64) []YearCost {
	var costs []YearCost
	for _, date := range dates {
		if len(costs) == 0 || costs[len(costs)-1].Year != date.Year() {
			costs = append(costs, YearCost{Year: date.Year()})
		}
		costs[len(costs)-1].Days += daysPerDate
	}
	return costs
}
