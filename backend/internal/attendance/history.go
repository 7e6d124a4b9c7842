package attendance

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/calendar"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

const maxRangeDays = 366

// HistoryQuery selects a person's days. UserID defaults to the caller, From to the start of To's
// month or the current one, and To to the end of From's month.
type HistoryQuery struct {
	UserID   *uuid.UUID
	From, To *time.Time
}

// HistoryDay is a day with the notes that the history shows beside it.
type HistoryDay struct {
	Day
	EditorName         *string
	PendingRequestKind *RequestKind
}

// History is a person's days in date order.
type History struct {
	User   postgres.User
	Days   []HistoryDay
	Totals Totals
}

// GetHistory returns the days that query selects.
func (s *Service) GetHistory(ctx context.Context, caller identity.Caller, query HistoryQuery) (History, error) {
	from, to, err := query.resolveRange(calendar.GetDate(s.db.Now(), caller.Organization.Location))
	if err != nil {
		return History{}, err
	}
	user, err := GetReadableUser(ctx, s.db.Queries, caller, query.UserID)
	if err != nil {
		return History{}, err
	}
	inputs, editorNames, err := s.readDayInputs(ctx, caller.Organization, user, from, to)
	if err != nil {
		return History{}, fmt.Errorf("read days of userId=%s: %w", user.ID, err)
	}
	pendingRequests, err := s.db.ListPendingAttendanceRequests(ctx, postgres.ListPendingAttendanceRequestsParams{
		OrganizationID: user.OrganizationID, UserID: user.ID,
	})
	if err != nil {
		return History{}, fmt.Errorf("list pending requests of userId=%s: %w", user.ID, err)
	}
	pendingKinds := map[time.Time]*RequestKind{}
	for _, request := range pendingRequests {
		if kind := RequestKind(request.Kind); kind == KindCorrection || pendingKinds[request.Date] == nil {
			pendingKinds[request.Date] = &kind
		}
	}

	days := BuildDays(inputs)
	history := History{User: user, Days: make([]HistoryDay, len(days)), Totals: SumTotals(days)}
	for index, day := range days {
		history.Days[index] = HistoryDay{Day: day, EditorName: editorNames[day.Date], PendingRequestKind: pendingKinds[day.Date]}
	}
	return history, nil
}

func (q HistoryQuery) resolveRange(today time.Time) (from, to time.Time, err error) {
	anchor := *cmp.Or(q.From, q.To, &today)
	monthStart := calendar.NewDate(anchor.Year(), anchor.Month(), 1)
	from, to = *cmp.Or(q.From, &monthStart), *cmp.Or(q.To, new(monthStart.AddDate(0, 1, -1)))
	return from, to, ValidateDateRange(from, to)
}

// ValidateDateRange accepts an inclusive range of at most a year.
func ValidateDateRange(from, to time.Time) error {
	if to.Before(from) || !to.Before(from.AddDate(0, 0, maxRangeDays)) {
		return problem.New(problem.Invalid, "invalidDateRange", "Choose a period of up to a year.",
			"from=%s to=%s is not a range of 1 to %d dates", from.Format(time.DateOnly), to.Format(time.DateOnly), maxRangeDays).WithField("to")
	}
	return nil
}

// readDayInputs also returns the name of each date's editor.
func (s *Service) readDayInputs(
	ctx context.Context, organization identity.Organization, user postgres.User, from, to time.Time,
) (DayInputs, map[time.Time]*string, error) {
	inputs := DayInputs{
		UserID: user.ID, From: from, To: to, WorkWeek: organization.ResolveWorkWeek(user.WorkWeek),
		LastDate:       GetLastDate(user.DeactivatedAt, organization.Location),
		AbsenceEndDate: GetAbsenceEndDate(s.db.Now(), user.DeactivatedAt, organization.Location),
	}

	scope := postgres.ListAttendanceDaysParams{OrganizationID: organization.ID, UserID: user.ID, FromDate: from, ToDate: to}
	rows, err := s.db.ListAttendanceDays(ctx, scope)
	if err != nil {
		return inputs, nil, err
	}
	editorNames := map[time.Time]*string{}
	for _, row := range rows {
		inputs.StoredDays = append(inputs.StoredDays, row.AttendanceDay)
		editorNames[row.AttendanceDay.Date] = row.EditorName
	}

	inputs.LeaveDays, err = s.db.ListApprovedLeaveDays(ctx, postgres.ListApprovedLeaveDaysParams(scope))
	if err != nil {
		return inputs, nil, err
	}
	inputs.Holidays, err = s.db.ListHolidayDatesBetween(ctx, postgres.ListHolidayDatesBetweenParams{
		OrganizationID: organization.ID, FromDate: from, ToDate: to,
	})
	if err != nil {
		return inputs, nil, err
	}
	inputs.FirstDate, err = s.db.GetFirstAttendanceDate(ctx, postgres.GetFirstAttendanceDateParams{
		OrganizationID: organization.ID, UserID: user.ID,
	})
	if err != nil && !postgres.IsNoRows(err) {
		return inputs, nil, err
	}
	return inputs, editorNames, nil
}
