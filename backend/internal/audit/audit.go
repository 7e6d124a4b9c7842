// Package audit writes the organization's append-only record of who did what.
package audit

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/optional"
	"lintel/internal/postgres"
)

// Category groups entries for the audit log's filter.
type Category string

// The categories of audit entries.
const (
	CategoryPeople      Category = "people"
	CategorySites       Category = "sites"
	CategoryGates       Category = "gates"
	CategoryPolicy      Category = "policy"
	CategoryCards       Category = "cards"
	CategoryDeniedScans Category = "deniedScans"
	CategoryDecisions   Category = "decisions"
	CategoryAttendance  Category = "attendance"
	CategoryLeave       Category = "leave"
	CategoryVisitors    Category = "visitors"
	CategoryVehicles    Category = "vehicles"
)

// Entry describes one action.
type Entry struct {
	OrganizationID uuid.UUID
	// ActorID is uuid.Nil when the server or its command line acted.
	ActorID  uuid.UUID
	Category Category
	// Action is a stable identifier, such as cardRevoked.
	Action string
	// SubjectID identifies the affected record, or is uuid.Nil.
	SubjectID uuid.UUID
	// Summary is the sentence that admins read, such as "Revoked Daniel Kim's card". It is timetext
	// markup and stored unencrypted, so it must not quote a reason, a comment or a secret.
	Summary string
}

// Record writes entry in the transaction that performs its action.
func Record(ctx context.Context, tx *postgres.Tx, entry Entry) error {
	err := tx.InsertAuditEntry(ctx, postgres.InsertAuditEntryParams{
		// Version 7 keeps the entries of one instant in insertion order.
		ID:             uuid.Must(uuid.NewV7()),
		OrganizationID: entry.OrganizationID,
		At:             tx.Now,
		ActorID:        optional.OmitZero(entry.ActorID),
		Category:       string(entry.Category),
		Action:         entry.Action,
		SubjectID:      optional.OmitZero(entry.SubjectID),
		Summary:        entry.Summary,
	})
	if err != nil {
		return fmt.Errorf("insert audit entry for action %s: %w", entry.Action, err)
	}
	return nil
}
