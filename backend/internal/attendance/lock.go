package attendance

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/internal/calendar"
	"lintel/internal/identity"
	"lintel/internal/postgres"
)

// maxSpanDays is the most days by which a punch can follow its work date: a re-entry 16 h after a
// first in at midnight, open for the longest limit of 24 h, and an exit 4 h after that.
const maxSpanDays = 2

func newWindow(organizationID, userID uuid.UUID, changeDate time.Time, stored postgres.AttendanceRecords) *window {
	return &window{
		organizationID: organizationID, userID: userID, firstDate: changeDate.AddDate(0, 0, -maxSpanDays),
		stored: stored, events: slices.Clone(stored.Events),
	}
}

// getWindowStartDate returns the first work date to read. It precedes the window's firstDate,
// because the intervals of earlier dates can take minutes from that day.
func getWindowStartDate(changeDate time.Time) time.Time {
	return changeDate.AddDate(0, 0, -2*maxSpanDays)
}

// lockWindow locks the user and reads the records that a change on changeDate depends on.
func lockWindow(ctx context.Context, tx *postgres.Tx, organizationID, userID uuid.UUID, changeDate time.Time) (*window, error) {
	stored, err := tx.LockAttendanceRecords(ctx, organizationID, userID, getWindowStartDate(changeDate))
	if err != nil {
		return nil, fmt.Errorf("lock attendance records of userId=%s: %w", userID, err)
	}
	w := newWindow(organizationID, userID, changeDate, stored)

	var markedDates []time.Time
	for _, edit := range stored.Edits {
		if RequestKind(edit.Kind) == KindSupervisorMark {
			markedDates = append(markedDates, edit.Date)
		}
	}
	if len(markedDates) > 0 {
		w.fullLeaveDates, err = listFullLeaveDates(ctx, tx, postgres.ListApprovedLeaveDaysParams{
			OrganizationID: organizationID, UserID: userID,
			FromDate: slices.MinFunc(markedDates, time.Time.Compare), ToDate: slices.MaxFunc(markedDates, time.Time.Compare),
		})
	}
	return w, err
}

// lockLatestWindow is lockWindow for a punch at the server's time, and reads fewer rows. Such a punch
// follows all others, so unless a correction or mark is near, it depends only on the latest work date.
func lockLatestWindow(ctx context.Context, tx *postgres.Tx, organization identity.Organization, userID uuid.UUID) (*window, error) {
	today := calendar.GetDate(tx.Now, organization.Location)
	stored, err := tx.LockLatestAttendanceRecords(ctx, organization.ID, userID, getWindowStartDate(today))
	if err != nil {
		return nil, fmt.Errorf("lock latest attendance records of userId=%s: %w", userID, err)
	}
	if len(stored.Edits) > 0 {
		return lockWindow(ctx, tx, organization.ID, userID, today)
	}
	return newLatestWindow(organization.ID, userID, stored.Events, tx.Now), nil
}

// newLatestWindow derives the stored days instead of reading them. They can differ only by an
// interval that has passed its limit, which the job updates.
func newLatestWindow(organizationID, userID uuid.UUID, events []postgres.AccessEvent, now time.Time) *window {
	w := &window{organizationID: organizationID, userID: userID, events: slices.Clone(events)}
	w.stored = postgres.AttendanceRecords{Events: events, Days: w.buildDayRows(w.derive(now))}
	return w
}

func listFullLeaveDates(ctx context.Context, tx *postgres.Tx, params postgres.ListApprovedLeaveDaysParams) ([]time.Time, error) {
	leaveDays, err := tx.ListApprovedLeaveDays(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list leave days of userId=%s: %w", params.UserID, err)
	}
	var dates []time.Time
	for _, leaveDay := range leaveDays {
		if leaveDay.Days >= 1 {
			dates = append(dates, leaveDay.Date)
		}
	}
	return dates, nil
}
