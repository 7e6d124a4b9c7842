package approval

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
)

// Filter selects the requests of one approver.
type Filter struct {
	// Kind is empty for every kind.
	Kind Kind
	// IsDecided selects what the caller has decided, in place of what waits for them.
	IsDecided bool
	Page      pagination.Request
}

// ListRequests returns the requests that are routed to the caller, or that they decided, newest first.
func (s *Service) ListRequests(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, filter Filter,
) (pagination.Page[Progress], error) {
	ids, err := listRequestIDs(ctx, tx, caller, filter)
	if err != nil {
		return pagination.Page[Progress]{}, err
	}
	progressByID, err := s.GetProgress(ctx, tx, caller.Organization.ID, ids)
	if err != nil {
		return pagination.Page[Progress]{}, err
	}
	requests := make([]Progress, len(ids))
	for index, id := range ids {
		requests[index] = progressByID[id]
	}
	return pagination.NewPage(filter.Page, requests, func(request Progress) pagination.TimeKey {
		if filter.IsDecided {
			return pagination.TimeKey{At: *request.DecidedAt, ID: request.ID}
		}
		return pagination.TimeKey{At: request.CreatedAt, ID: request.ID}
	})
}

func listRequestIDs(ctx context.Context, tx *postgres.Tx, caller identity.Caller, filter Filter) ([]uuid.UUID, error) {
	cursor, err := pagination.DecodeCursor(filter.Page, pagination.MaxTimeKey)
	if err != nil {
		return nil, err
	}
	if filter.IsDecided {
		return tx.ListDecidedApprovals(ctx, postgres.ListDecidedApprovalsParams{
			OrganizationID: caller.Organization.ID, UserID: caller.UserID, Kind: string(filter.Kind),
			CursorAt: cursor.At, CursorID: cursor.ID, RowLimit: filter.Page.GetQueryLimit(),
		})
	}
	return tx.ListPendingApprovals(ctx, postgres.ListPendingApprovalsParams{
		OrganizationID: caller.Organization.ID, UserID: caller.UserID, Kind: string(filter.Kind), Now: tx.Now,
		CursorAt: cursor.At, CursorID: cursor.ID, RowLimit: filter.Page.GetQueryLimit(),
	})
}

// Counts holds the number of pending requests of each kind.
type Counts map[Kind]int

// GetTotal returns the sum over all kinds.
func (c Counts) GetTotal() int {
	total := 0
	for _, count := range c {
		total += count
	}
	return total
}

// CountPending counts the requests that wait for the caller.
func (s *Service) CountPending(ctx context.Context, caller identity.Caller) (Counts, error) {
	rows, err := s.db.CountPendingApprovals(ctx, postgres.CountPendingApprovalsParams{
		OrganizationID: caller.Organization.ID, UserID: caller.UserID, Now: s.db.Now(),
	})
	if err != nil {
		return nil, fmt.Errorf("count pending approvals: %w", err)
	}
	counts := Counts{}
	for _, row := range rows {
		counts[Kind(row.Kind)] = row.PendingCount
	}
	return counts, nil
}
