package vehicle

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// View selects a list of logs. The zero value selects the whole history.
type View string

// The views that show part of the history.
const (
	ViewInside  View = "inside"
	ViewPending View = "pending"
)

// Filter narrows the logs that the caller may read.
type Filter struct {
	View   View
	SiteID *uuid.UUID
	// Search matches part of a plate or of a driver's name.
	Search string
	Page   pagination.Request
}

// GetLog returns a log that the caller may read.
func (s *Service) GetLog(ctx context.Context, caller identity.Caller, id uuid.UUID) (Log, error) {
	scope, err := s.db.LoadReadScope(ctx, caller)
	if err != nil {
		return Log{}, err
	}
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (Log, error) {
		log, err := s.loadLog(ctx, tx, caller, id)
		if err != nil {
			return Log{}, err
		}
		if !caller.IsAdmin() && !slices.Contains(scope.GuardedSiteIDs, log.SiteID) && !slices.Contains(scope.TeamUserIDs, log.ResponsibleUserID) {
			return Log{}, problem.NewForbidden("vehicle log id=%s is outside the sites and team of userId=%s", id, caller.UserID)
		}
		return log, nil
	})
}

// ListLogs returns logs, newest first.
func (s *Service) ListLogs(ctx context.Context, caller identity.Caller, filter Filter) (pagination.Page[Log], error) {
	if postgres.IsOnlyPunctuation(filter.Search) {
		return pagination.Page[Log]{}, nil
	}
	cursor, err := pagination.DecodeCursor[int64](filter.Page, math.MaxInt64)
	if err != nil {
		return pagination.Page[Log]{}, err
	}
	scope, err := s.db.LoadReadScope(ctx, caller)
	if err != nil {
		return pagination.Page[Log]{}, err
	}
	platePattern, namePattern := buildSearchPatterns(filter)
	rows, err := s.db.WithCustomPlans().ListVehicleLogs(ctx, postgres.ListVehicleLogsParams{
		OrganizationID:       caller.Organization.ID,
		IsAdmin:              caller.IsAdmin(),
		SiteIDs:              scope.GuardedSiteIDs,
		UserIDs:              scope.TeamUserIDs,
		SiteID:               filter.SiteID,
		InsideOnly:           filter.View == ViewInside,
		PendingOnly:          filter.View == ViewPending,
		PlatePattern:         platePattern,
		NamePattern:          namePattern,
		CursorSequenceNumber: cursor,
		RowLimit:             filter.Page.GetQueryLimit(),
	})
	if err != nil {
		return pagination.Page[Log]{}, fmt.Errorf("list vehicle logs: %w", err)
	}
	logs, err := postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) ([]Log, error) {
		return s.buildLogs(ctx, tx, caller.Organization.ID, rows)
	})
	if err != nil {
		return pagination.Page[Log]{}, err
	}
	return pagination.NewPage(filter.Page, logs, func(log Log) int64 { return log.SequenceNumber })
}

// CountLogs returns the lengths of the caller's inside and pending views. siteID may be nil.
func (s *Service) CountLogs(ctx context.Context, caller identity.Caller, siteID *uuid.UUID) (postgres.CountVehicleLogsRow, error) {
	scope, err := s.db.LoadReadScope(ctx, caller)
	if err != nil {
		return postgres.CountVehicleLogsRow{}, err
	}
	return s.db.CountVehicleLogs(ctx, postgres.CountVehicleLogsParams{
		OrganizationID: caller.Organization.ID,
		IsAdmin:        caller.IsAdmin(),
		SiteIDs:        scope.GuardedSiteIDs,
		UserIDs:        scope.TeamUserIDs,
		SiteID:         siteID,
	})
}
