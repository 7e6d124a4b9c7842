package organization

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/calendar"
	"lintel/internal/identity"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
)

// AuditEntry is an audit entry with its actor's name.
type AuditEntry = postgres.ListAuditEntriesRow

// AuditFilter narrows the audit log. Nil fields match everything.
type AuditFilter struct {
	Category  *string
	ActorID   *uuid.UUID
	SubjectID *uuid.UUID
	// FromDate and ToDate are inclusive calendar dates.
	FromDate *time.Time
	ToDate   *time.Time
}

// ListAuditEntries returns a page of the audit log, newest first.
func (s *Service) ListAuditEntries(
	ctx context.Context, caller identity.Caller, filter AuditFilter, page pagination.Request,
) (pagination.Page[AuditEntry], error) {
	var earliestAt time.Time
	if filter.FromDate != nil {
		earliestAt = calendar.GetStartOfDay(*filter.FromDate, caller.Organization.Location)
	}
	initialKey := pagination.MaxTimeKey
	if filter.ToDate != nil {
		nextDate := filter.ToDate.AddDate(0, 0, 1)
		initialKey = pagination.TimeKey{At: calendar.GetStartOfDay(nextDate, caller.Organization.Location)}
	}
	cursor, err := pagination.DecodeCursor(page, initialKey)
	if err != nil {
		return pagination.Page[AuditEntry]{}, err
	}

	entries, err := s.db.WithCustomPlans().ListAuditEntries(ctx, postgres.ListAuditEntriesParams{
		OrganizationID: caller.Organization.ID,
		Category:       filter.Category,
		ActorID:        filter.ActorID,
		SubjectID:      filter.SubjectID,
		EarliestAt:     earliestAt,
		CursorAt:       cursor.At,
		CursorID:       cursor.ID,
		RowLimit:       page.GetQueryLimit(),
	})
	if err != nil {
		return pagination.Page[AuditEntry]{}, fmt.Errorf("list audit entries: %w", err)
	}
	return pagination.NewPage(page, entries, func(entry AuditEntry) pagination.TimeKey {
		return pagination.TimeKey{At: entry.At, ID: entry.ID}
	})
}
