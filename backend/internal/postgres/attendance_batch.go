package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// AttendanceRecords are one user's rows from some date on.
type AttendanceRecords struct {
	Events []AccessEvent
	Edits  []ListAttendanceEditsSinceRow
	Days   []AttendanceDay
}

// LockAttendanceRecords locks the user's row and reads their records from fromDate on, in one round
// trip. The reads are separate statements, so they see what the lock's previous holder committed.
// Each has fromDate in a subquery, which hides its value from the planner; PostgreSQL would
// otherwise plan the statement again for every punch.
func (tx *Tx) LockAttendanceRecords(
	ctx context.Context, organizationID, userID uuid.UUID, fromDate time.Time,
) (AttendanceRecords, error) {
	var records AttendanceRecords
	tx.pipeline.pending.Queue(lockAttendanceUser, organizationID, userID)
	queueRows(tx, &records.Events, listAccessEventsSince, organizationID, userID, fromDate)
	queueRows(tx, &records.Edits, listAttendanceEditsSince, organizationID, userID, fromDate)
	queueRows(tx, &records.Days, listAttendanceDaysSince, organizationID, userID, fromDate)
	err := tx.pipeline.flush(ctx)
	return records, err
}

// LockLatestAttendanceRecords is LockAttendanceRecords with only the events of the latest work date,
// and without days.
func (tx *Tx) LockLatestAttendanceRecords(
	ctx context.Context, organizationID, userID uuid.UUID, fromDate time.Time,
) (AttendanceRecords, error) {
	var records AttendanceRecords
	tx.pipeline.pending.Queue(lockAttendanceUser, organizationID, userID)
	queueRows(tx, &records.Events, listLatestAccessEvents, organizationID, userID)
	queueRows(tx, &records.Edits, listAttendanceEditsSince, organizationID, userID, fromDate)
	err := tx.pipeline.flush(ctx)
	return records, err
}

// QueueFindGateByProof is FindGateByProof without a round trip of its own. gates is set once the
// transaction's next statement has run.
func (tx *Tx) QueueFindGateByProof(gates *[]FindGateByProofRow, params FindGateByProofParams) {
	queueRows(tx, gates, findGateByProof,
		params.OrganizationID, params.GateID, params.NfcTagID, params.BeaconUuid, params.BeaconMajor, params.BeaconMinor)
}

func queueRows[T any](tx *Tx, destination *[]T, sql string, args ...any) {
	tx.pipeline.pending.Queue(sql, args...).Query(func(rows pgx.Rows) (err error) {
		*destination, err = pgx.CollectRows(rows, pgx.RowToStructByPos[T])
		return err
	})
}
