package attendance

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/postgres"
)

// Timeline is everything recorded for one person on one work date.
type Timeline struct {
	User postgres.User
	// Day is nil on a date with no work, leave or absence.
	Day      *HistoryDay
	Events   []Event
	Sites    []postgres.Site
	Requests []Request
}

// GetTimeline returns the timeline of date for userID, which defaults to the caller.
func (s *Service) GetTimeline(ctx context.Context, caller identity.Caller, userID *uuid.UUID, date time.Time) (Timeline, error) {
	history, err := s.GetHistory(ctx, caller, HistoryQuery{UserID: userID, From: &date, To: &date})
	if err != nil {
		return Timeline{}, err
	}
	timeline := Timeline{User: history.User}
	if len(history.Days) > 0 {
		timeline.Day = &history.Days[0]
	}

	scope := postgres.ListAccessEventsOnDateParams{OrganizationID: caller.Organization.ID, UserID: history.User.ID, Date: date}
	rows, err := s.db.ListAccessEventsOnDate(ctx, scope)
	if err != nil {
		return Timeline{}, fmt.Errorf("list access events of userId=%s: %w", scope.UserID, err)
	}
	for _, row := range rows {
		event, err := s.decryptEvent(row.AccessEvent, row.GateName, row.Site.Name)
		if err != nil {
			return Timeline{}, err
		}
		timeline.Events = append(timeline.Events, event)
		if !slices.ContainsFunc(timeline.Sites, func(site postgres.Site) bool { return site.ID == row.Site.ID }) {
			timeline.Sites = append(timeline.Sites, row.Site)
		}
	}

	timeline.Requests, err = postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) ([]Request, error) {
		ids, err := tx.ListAttendanceRequestIDsOnDate(ctx, postgres.ListAttendanceRequestIDsOnDateParams(scope))
		if err != nil {
			return nil, fmt.Errorf("list attendance requests of userId=%s: %w", scope.UserID, err)
		}
		return s.ListForApproval(ctx, tx, caller, ids)
	})
	return timeline, err
}
