package timesheet

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/attendance"
	"lintel/internal/identity"
	"lintel/internal/postgres"
)

// periodRecords holds what is stored for a group of users in one period.
type periodRecords struct {
	holidays     []time.Time
	storedDays   map[uuid.UUID][]postgres.AttendanceDay
	leaveDays    map[uuid.UUID][]postgres.ApprovedLeaveDay
	pendingDates map[uuid.UUID][]time.Time
}

// loadTimesheets returns the timesheet of each of users, with the same few queries for any number.
func (s *Service) loadTimesheets(
	ctx context.Context, organization identity.Organization, period Period, users []postgres.ListTimesheetUsersRow,
) ([]Timesheet, error) {
	scope := postgres.ListTimesheetStoredDaysParams{OrganizationID: organization.ID, FromDate: period.From, ToDate: period.To}
	for _, user := range users {
		scope.UserIDs = append(scope.UserIDs, user.ID)
	}
	records, err := readRecords(ctx, s.db.WithCustomPlans(), scope)
	if err != nil {
		return nil, fmt.Errorf("read the timesheet records of %d users: %w", len(users), err)
	}

	now := s.db.Now()
	timesheets := make([]Timesheet, len(users))
	for index, user := range users {
		inputs := attendance.DayInputs{
			UserID:         user.ID,
			From:           period.From,
			To:             period.To,
			StoredDays:     records.storedDays[user.ID],
			LeaveDays:      records.leaveDays[user.ID],
			Holidays:       records.holidays,
			WorkWeek:       organization.ResolveWorkWeek(user.WorkWeek),
			FirstDate:      user.FirstDate,
			LastDate:       attendance.GetLastDate(user.DeactivatedAt, organization.Location),
			AbsenceEndDate: attendance.GetAbsenceEndDate(now, user.DeactivatedAt, organization.Location),
		}
		days := attendance.BuildDays(inputs)
		timesheets[index] = Timesheet{
			User: user, Days: days, Totals: attendance.SumTotals(days), PendingDates: records.pendingDates[user.ID],
		}
	}
	return timesheets, nil
}

func readRecords(ctx context.Context, queries *postgres.Queries, scope postgres.ListTimesheetStoredDaysParams) (periodRecords, error) {
	records := periodRecords{
		storedDays:   map[uuid.UUID][]postgres.AttendanceDay{},
		leaveDays:    map[uuid.UUID][]postgres.ApprovedLeaveDay{},
		pendingDates: map[uuid.UUID][]time.Time{},
	}

	storedDays, err := queries.ListTimesheetStoredDays(ctx, scope)
	if err != nil {
		return records, err
	}
	for _, day := range storedDays {
		records.storedDays[day.UserID] = append(records.storedDays[day.UserID], day)
	}

	leaveDays, err := queries.ListTimesheetLeaveDays(ctx, postgres.ListTimesheetLeaveDaysParams(scope))
	if err != nil {
		return records, err
	}
	for _, day := range leaveDays {
		records.leaveDays[day.UserID] = append(records.leaveDays[day.UserID], day)
	}

	pendingDays, err := queries.ListTimesheetPendingDays(ctx, postgres.ListTimesheetPendingDaysParams(scope))
	if err != nil {
		return records, err
	}
	for _, day := range pendingDays {
		records.pendingDates[day.UserID] = append(records.pendingDates[day.UserID], day.Date)
	}

	records.holidays, err = queries.ListHolidayDatesBetween(ctx, postgres.ListHolidayDatesBetweenParams{
		OrganizationID: scope.OrganizationID, FromDate: scope.FromDate, ToDate: scope.ToDate,
	})
	return records, err
}
