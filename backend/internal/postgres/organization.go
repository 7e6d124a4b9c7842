package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/calendar"
	"lintel/internal/identity"
)

// LoadPolicy returns the organization as feature code reads it, with its time zone loaded.
func (o Organization) LoadPolicy() (identity.Organization, error) {
	location, err := calendar.LoadLocation(o.Timezone)
	if err != nil {
		return identity.Organization{}, err
	}
	return identity.Organization{
		ID:                 o.ID,
		Name:               o.Name,
		Location:           location,
		AutoPunchOutHours:  o.AutoPunchOutHours,
		GeofenceRequired:   o.GeofenceRequired,
		StandardDayMinutes: o.StandardDayMinutes,
		RetentionDays:      o.RetentionDays,
		WorkWeek:           o.WorkWeek,
	}, nil
}

// WithOrganizationLock is InTransactionResult for administration. It runs one change at a time per
// organization, because rules such as the last admin and reporting cycles span several rows.
func WithOrganizationLock[T any](
	ctx context.Context, db *DB, organizationID uuid.UUID, run func(tx *Tx) (T, error),
) (T, error) {
	return InTransactionResult(ctx, db, func(tx *Tx) (result T, err error) {
		if _, err := tx.LockOrganization(ctx, organizationID); err != nil {
			return result, fmt.Errorf("lock organization: %w", err)
		}
		return run(tx)
	})
}
