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
	listIDs := s.listCurrentIDs
	if filter.View == viewPast {
		listIDs = s.listPastIDs
	}
	ids, err := listIDs(ctx, caller, filter, s.db.Now())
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

func (s *Service) listCurrentIDs(ctx context.Context, caller identity.Caller, filter Filter, now time.Time) ([]uuid.UUID, error) {
	cursor, err := pagination.DecodeCursor(filter.Page, listKey{})
	if err != nil {
		return nil, err
	}
	supervisorID, guardedSiteIDs := getRoleScope(caller)
	return s.db.WithCustomPlans().ListCurrentVisitorIDs(ctx, postgres.ListCurrentVisitorIDsParams{
		OrganizationID: caller.Organization.ID, UserID: caller.UserID, IsAdmin: caller.IsAdmin(),
		SupervisorID: supervisorID, SiteIDs: guardedSiteIDs,
		ViewName: filter.View, SiteID: filter.SiteID, Pattern: postgres.BuildSearchPattern(filter.Search),
		StartOfToday: getStartOfDay(caller, now, 0), EndOfToday: getStartOfDay(caller, now, 1),
		CursorRank: cursor.Rank, CursorAt: cursor.At, CursorID: cursor.ID, RowLimit: filter.Page.GetQueryLimit(),
	})
}

func (s *Service) listPastIDs(ctx context.Context, caller identity.Caller, filter Filter, now time.Time) ([]uuid.UUID, error) {
	cursor, err := pagination.DecodeCursor(filter.Page, pagination.MaxTimeKey)
	if err != nil {
		return nil, err
	}
	supervisorID, guardedSiteIDs := getRoleScope(caller)
	return s.db.WithCustomPlans().ListPastVisitorIDs(ctx, postgres.ListPastVisitorIDsParams{
		OrganizationID: caller.Organization.ID, UserID: caller.UserID, IsAdmin: caller.IsAdmin(),
		SupervisorID: supervisorID, SiteIDs: guardedSiteIDs,
		SiteID: filter.SiteID, Pattern: postgres.BuildSearchPattern(filter.Search),
		StartOfToday: getStartOfDay(caller, now, 0),
		CursorAt:     cursor.At, CursorID: cursor.ID, RowLimit: filter.Page.GetQueryLimit(),
	})
}

func getRoleScope(caller identity.Caller) (supervisorID *uuid.UUID, guardedSiteIDs []uuid.UUID) {
	if caller.HasRole(identity.RoleSupervisor) {
		supervisorID = &caller.UserID
	}
	if caller.HasRole(identity.RoleGuard) {
		guardedSiteIDs = caller.SiteIDs
	}
	return supervisorID, guardedSiteIDs
}

func getStartOfDay(caller identity.Caller, now time.Time, dayOffset int) time.Time {
	location := caller.Organization.Location
	return calendar.GetStartOfDay(calendar.GetDate(now, location).AddDate(0, 0, dayOffset), location)
}
