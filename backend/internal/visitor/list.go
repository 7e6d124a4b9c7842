package visitor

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

const viewPast = "past"

// Filter selects visits.
type Filter struct {
	// View is today, upcoming, past or inside. Empty means today.
	View   string
	Search string
	SiteID *uuid.UUID
	Page   pagination.Request
}

type listKey struct {
	pagination.TimeKey
	Rank int16 `json:"rank"`
}

// ListVisits returns the visits that the caller may read.
func (s *Service) ListVisits(ctx context.Context, caller identity.Caller, filter Filter) (pagination.Page[Visit], error) {
	if postgres.IsOnlyPunctuation(filter.Search) {
		return pagination.Page[Visit]{}, nil
	}
	ids, err := s.listVisitIDs(ctx, caller, filter)
	if err != nil {
		return pagination.Page[Visit]{}, fmt.Errorf("list visitors for view=%q: %w", filter.View, err)
	}
	visits, err := postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) ([]Visit, error) {
		return s.LoadVisits(ctx, tx, caller, ids)
	})
	if err != nil {
		return pagination.Page[Visit]{}, err
	}
	return pagination.NewPage(filter.Page, visits, func(visit Visit) listKey {
		return listKey{pagination.TimeKey{At: visit.WindowStart, ID: visit.ID}, visit.ListRank}
	})
}

func (s *Service) listVisitIDs(ctx context.Context, caller identity.Caller, filter Filter) ([]uuid.UUID, error) {
	queries, now := s.db.WithCustomPlans(), s.db.Now()
	scope, err := loadListScope(ctx, queries, caller, filter.Search)
	if err != nil {
		return nil, err
	}
	if filter.View == viewPast {
		cursor, err := pagination.DecodeCursor(filter.Page, pagination.MaxTimeKey)
		if err != nil {
			return nil, err
		}
		return queries.ListPastVisitorIDs(ctx, postgres.ListPastVisitorIDsParams{
			OrganizationID: caller.Organization.ID, UserID: caller.UserID, IsAdmin: caller.IsAdmin(),
			ReadableHosts: scope.UserIDs, SiteIDs: scope.GuardedSiteIDs,
			SiteID: filter.SiteID, Pattern: postgres.BuildHistorySearchPattern(filter.Search), MatchingHosts: scope.matchingHostIDs,
			StartOfToday: getStartOfDay(caller, now, 0),
			CursorAt:     cursor.At, CursorID: cursor.ID, RowLimit: filter.Page.GetQueryLimit(),
		})
	}
	cursor, err := pagination.DecodeCursor(filter.Page, listKey{})
	if err != nil {
		return nil, err
	}
	return queries.ListCurrentVisitorIDs(ctx, postgres.ListCurrentVisitorIDsParams{
		OrganizationID: caller.Organization.ID, UserID: caller.UserID, IsAdmin: caller.IsAdmin(),
		ReadableHosts: scope.UserIDs, SiteIDs: scope.GuardedSiteIDs,
		SiteID: filter.SiteID, Pattern: scope.pattern, MatchingHosts: scope.matchingHostIDs,
		ViewName: filter.View, StartOfToday: getStartOfDay(caller, now, 0), EndOfToday: getStartOfDay(caller, now, 1),
		CursorRank: cursor.Rank, CursorAt: cursor.At, CursorID: cursor.ID, RowLimit: filter.Page.GetQueryLimit(),
	})
}

// listScope narrows what the caller may read by a search.
type listScope struct {
	postgres.ReadScope
	pattern         string
	matchingHostIDs []uuid.UUID
}

func loadListScope(ctx context.Context, queries *postgres.Queries, caller identity.Caller, search string) (listScope, error) {
	readScope, err := queries.LoadReadScope(ctx, caller)
	if err != nil {
		return listScope{}, err
	}
	scope := listScope{ReadScope: readScope, pattern: postgres.BuildSearchPattern(search)}
	if search != "" {
		scope.matchingHostIDs, err = queries.ListMatchingHostIDs(ctx, postgres.ListMatchingHostIDsParams{
			OrganizationID: caller.Organization.ID, Pattern: scope.pattern,
		})
	}
	return scope, err
}

func getStartOfDay(caller identity.Caller, now time.Time, dayOffset int) time.Time {
	location := caller.Organization.Location
	return calendar.GetStartOfDay(calendar.GetDate(now, location).AddDate(0, 0, dayOffset), location)
}
