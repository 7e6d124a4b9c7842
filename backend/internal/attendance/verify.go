package attendance

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/internal/postgres"
)

// Mismatch names a day whose stored row is missing, surplus or different from its derivation.
type Mismatch struct {
	UserID uuid.UUID
	Date   time.Time
}

// VerifyDays derives every user's whole history again and compares it with the stored days. It
// writes nothing. An interval that is past its limit differs until RecordAutoOuts has run.
func VerifyDays(ctx context.Context, db *postgres.DB) ([]Mismatch, error) {
	users, err := db.ListAllUserIDs(ctx)
	if err != nil {
		return nil, fmt.Errorf("list users: %w", err)
	}
	var mismatches []Mismatch
	for _, user := range users {
		err := db.InTransaction(ctx, func(tx *postgres.Tx) error {
			w, err := lockWindow(ctx, tx, user.OrganizationID, user.ID, time.Unix(0, 0).UTC())
			if err != nil {
				return err
			}
			changes := w.computeChanges(tx.Now)
			for _, day := range slices.Concat(changes.upsertedDays, changes.deletedDays) {
				mismatches = append(mismatches, Mismatch{UserID: day.UserID, Date: day.Date})
			}
			return nil
		})
		if err != nil {
			return nil, err
		}
	}
	return mismatches, nil
}
