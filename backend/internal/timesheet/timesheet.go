// Package timesheet totals attendance over a period, and exports it as CSV. Its days come from
// attendance.BuildDays, so its figures equal those of the attendance screens.
package timesheet

import (
	"context"
	"fmt"
	"time"

	"lintel/internal/attendance"
	"lintel/internal/calendar"
	"lintel/internal/identity"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
)

// Period is the calendar dates From to To inclusive.
type Period struct {
	From, To time.Time
}

// Timesheet is one person's attendance in a period.
type Timesheet struct {
	User   postgres.ListTimesheetUsersRow
	Days   []attendance.Day
	Totals attendance.Totals
	// PendingDates have a correction, punch review or leave request that awaits a decision.
	PendingDates []time.Time
}

// Service reads timesheets: everyone's for an admin, and their direct reports' for a supervisor.
type Service struct {
	db *postgres.DB
}

// NewService returns a Service.
func NewService(db *postgres.DB) *Service {
	return &Service{db: db}
}

// List returns the timesheets of the people whose name matches search, by name.
func (s *Service) List(
	ctx context.Context, caller identity.Caller, period Period, search string, page pagination.Request,
) (pagination.Page[Timesheet], error) {
	if err := attendance.ValidateDateRange(period.From, period.To); err != nil {
		return pagination.Page[Timesheet]{}, err
	}
	cursor, err := pagination.DecodeCursor(page, pagination.NameKey{})
	if err != nil {
		return pagination.Page[Timesheet]{}, err
	}
	users, err := s.db.WithCustomPlans().ListTimesheetUsers(ctx, postgres.ListTimesheetUsersParams{
		OrganizationID:  caller.Organization.ID,
		ReportingHeadID: caller.GetReportingHeadFilter(),
		PeriodStart:     calendar.GetStartOfDay(period.From, caller.Organization.Location),
		NamePattern:     postgres.BuildSearchPattern(search),
		CursorName:      cursor.Name,
		CursorID:        cursor.ID,
		RowLimit:        page.GetQueryLimit(),
	})
	if err != nil {
		return pagination.Page[Timesheet]{}, fmt.Errorf("list timesheet users: %w", err)
	}
	timesheets, err := s.loadTimesheets(ctx, caller.Organization, period, users)
	if err != nil {
		return pagination.Page[Timesheet]{}, err
	}
	return pagination.NewPage(page, timesheets, func(timesheet Timesheet) pagination.NameKey {
		return pagination.NameKey{Name: timesheet.User.FullName, ID: timesheet.User.ID}
	})
}

// GetSummary sums every timesheet that List would return.
func (s *Service) GetSummary(ctx context.Context, caller identity.Caller, period Period) (postgres.SumTimesheetsRow, error) {
	if err := attendance.ValidateDateRange(period.From, period.To); err != nil {
		return postgres.SumTimesheetsRow{}, err
	}
	summary, err := s.db.WithCustomPlans().SumTimesheets(ctx, postgres.SumTimesheetsParams{
		OrganizationID:  caller.Organization.ID,
		ReportingHeadID: caller.GetReportingHeadFilter(),
		PeriodStart:     calendar.GetStartOfDay(period.From, caller.Organization.Location),
		FromDate:        period.From,
		ToDate:          period.To,
	})
	if err != nil {
		return summary, fmt.Errorf("sum timesheets: %w", err)
	}
	return summary, nil
}
