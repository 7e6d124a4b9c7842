package leave

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/calendar"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/realtime"
	"lintel/internal/textinput"
)

// HolidayInput describes a new holiday.
type HolidayInput struct {
	ID   uuid.UUID
	Date time.Time
	Name string
}

// ListHolidays returns the holidays of year, or of the current year, by date.
func (s *Service) ListHolidays(ctx context.Context, caller identity.Caller, year *int) ([]postgres.Holiday, error) {
	firstDate := calendar.NewDate(s.resolveYear(caller, year), time.January, 1)
	return loadHolidays(ctx, s.db.Queries, caller, firstDate, firstDate.AddDate(1, 0, -1))
}

// CreateHoliday makes a date a day off for everyone. Existing requests keep the dates that they
// were counted on. Its creator's retry returns the stored holiday.
func (s *Service) CreateHoliday(ctx context.Context, caller identity.Caller, input HolidayInput) (postgres.Holiday, error) {
	return postgres.WithOrganizationLock(ctx, s.db, caller.Organization.ID, func(tx *postgres.Tx) (postgres.Holiday, error) {
		stored, err := tx.GetHoliday(ctx, postgres.GetHolidayParams{OrganizationID: caller.Organization.ID, ID: input.ID})
		switch {
		case postgres.IsNoRows(err):
			return s.insertHoliday(ctx, tx, caller, input)
		case err != nil:
			return postgres.Holiday{}, fmt.Errorf("get holiday id=%s: %w", input.ID, err)
		case !caller.IsUser(stored.CreatedBy):
			return postgres.Holiday{}, problem.NewIDConflict(input.ID)
		default:
			return stored, nil
		}
	})
}

func (s *Service) insertHoliday(ctx context.Context, tx *postgres.Tx, caller identity.Caller, input HolidayInput) (postgres.Holiday, error) {
	name, err := textinput.RequireLine(input.Name, "name", "Enter the holiday's name.")
	if err != nil {
		return postgres.Holiday{}, err
	}
	if violation := validateYear(input.Date.Year(), s.getCurrentYear(caller), "date"); violation != nil {
		return postgres.Holiday{}, violation
	}
	holiday, err := tx.InsertHoliday(ctx, postgres.InsertHolidayParams{
		ID: input.ID, OrganizationID: caller.Organization.ID, Date: input.Date, Name: name, CreatedBy: &caller.UserID,
	})
	switch {
	case postgres.IsConstraintViolation(err, "holidays_pkey"):
		return holiday, problem.NewIDConflict(input.ID)
	case postgres.IsConstraintViolation(err, "holidays_date_key"):
		return holiday, problem.New(problem.Conflict, "holidayDateTaken", "This date is already a holiday.",
			"date=%s belongs to another holiday", input.Date.Format(time.DateOnly)).WithField("date")
	case err != nil:
		return holiday, fmt.Errorf("insert holiday id=%s: %w", input.ID, err)
	default:
		return holiday, s.recordHolidayChange(ctx, tx, caller, holiday, "holidayCreated", "Added")
	}
}

// DeleteHoliday removes a holiday. An ID that the organization does not have changes nothing.
func (s *Service) DeleteHoliday(ctx context.Context, caller identity.Caller, id uuid.UUID) error {
	return s.db.InTransaction(ctx, func(tx *postgres.Tx) error {
		holiday, err := tx.DeleteHoliday(ctx, postgres.DeleteHolidayParams{OrganizationID: caller.Organization.ID, ID: id})
		if postgres.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("delete holiday id=%s: %w", id, err)
		}
		return s.recordHolidayChange(ctx, tx, caller, holiday, "holidayDeleted", "Removed")
	})
}

func (s *Service) recordHolidayChange(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, holiday postgres.Holiday, action, verb string,
) error {
	// Attendance changes too, because nobody is absent on a holiday.
	s.publishToEveryone(tx, caller, realtime.TopicLeave, realtime.TopicAttendance)
	summary := fmt.Sprintf("%s the holiday %s on %s", verb, holiday.Name, calendar.FormatDateWithYear(holiday.Date))
	return recordAudit(ctx, tx, caller, holiday.ID, action, summary)
}

func loadHolidays(
	ctx context.Context, queries *postgres.Queries, caller identity.Caller, fromDate, toDate time.Time,
) ([]postgres.Holiday, error) {
	holidays, err := queries.ListHolidaysInRange(ctx, postgres.ListHolidaysInRangeParams{
		OrganizationID: caller.Organization.ID, FromDate: fromDate, ToDate: toDate,
	})
	if err != nil {
		return nil, fmt.Errorf("list holidays: %w", err)
	}
	return holidays, nil
}
