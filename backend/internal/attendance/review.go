package attendance

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/attendance/workday"
	"lintel/internal/calendar"
	"lintel/internal/postgres"
)

// The reasons for which a punch goes to review.
const (
	reasonLocationUnverified = "locationUnverified"
	reasonClockSkew          = "clockSkew"
	reasonLateSync           = "lateSync"
)

// isAwaitingReview is false for a flagged duplicate, which adds no time unless a late punch makes
// it count.
func isAwaitingReview(event postgres.AccessEvent) bool {
	return getReviewStatus(event) == approval.StatusPending && workday.Outcome(event.Outcome) != workday.OutcomeDuplicate
}

// listReviewChanges returns the work dates on which an event has begun or ceased to await review.
// A late punch can move an event to another work date, or change whether it is a duplicate.
func (w *window) listReviewChanges() []time.Time {
	var dates []time.Time
	for index, event := range w.events {
		var stored postgres.AccessEvent
		if index < len(w.stored.Events) {
			stored = w.stored.Events[index]
		}
		if isAwaitingReview(stored) == isAwaitingReview(event) && stored.WorkDate.Equal(event.WorkDate) {
			continue
		}
		if isAwaitingReview(stored) {
			dates = append(dates, stored.WorkDate)
		}
		if isAwaitingReview(event) {
			dates = append(dates, event.WorkDate)
		}
	}
	slices.SortFunc(dates, time.Time.Compare)
	return slices.CompactFunc(dates, time.Time.Equal)
}

// listReviewReasons returns the reasons of the events that await review on date.
func (w *window) listReviewReasons(date time.Time) []string {
	var reasons []string
	for _, event := range w.events {
		if isAwaitingReview(event) && event.WorkDate.Equal(date) {
			reasons = append(reasons, event.ReviewReasons...)
		}
	}
	slices.Sort(reasons)
	return slices.Compact(reasons)
}

// saveReviews keeps a pending review on exactly the work dates that have an event awaiting one. It
// cannot deadlock with a decision, which also locks the user before the approval.
func (s *Service) saveReviews(ctx context.Context, tx *postgres.Tx, w *window) (err error) {
	for _, date := range w.listReviewChanges() {
		if reasons := w.listReviewReasons(date); len(reasons) > 0 {
			err = s.upsertReview(ctx, tx, w, date, reasons)
		} else {
			err = s.cancelReview(ctx, tx, w, date)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) upsertReview(ctx context.Context, tx *postgres.Tx, w *window, date time.Time, reasons []string) error {
	newID := uuid.Must(uuid.NewV7())
	reviewID, err := tx.UpsertPunchReview(ctx, postgres.UpsertPunchReviewParams{
		ID: newID, OrganizationID: w.organizationID, UserID: w.userID, Date: date, ReviewReasons: reasons, CreatedAt: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("upsert review of userId=%s on date=%s: %w", w.userID, date.Format(time.DateOnly), err)
	}
	if reviewID != newID {
		return nil
	}
	return s.approvals.Open(ctx, tx, approval.Request{
		ID: reviewID, OrganizationID: w.organizationID, Kind: approval.KindAttendance, RequesterID: w.userID, RoutingUserID: w.userID,
		Summary: "Punch review for " + calendar.FormatDate(date),
	})
}

// cancelReview cancels the pending review of date, if there is one.
func (s *Service) cancelReview(ctx context.Context, tx *postgres.Tx, w *window, date time.Time) error {
	requests, err := listPendingRequests(ctx, tx, w.organizationID, w.userID)
	if err != nil {
		return err
	}
	for _, request := range requests {
		if RequestKind(request.Kind) == KindPunchReview && request.Date.Equal(date) {
			return s.cancelRequest(ctx, tx, w.organizationID, w.userID, request.ID)
		}
	}
	return nil
}

// applyReview gives status to the flagged punches of date. Rejection also voids the other end of
// each flagged interval, and the duplicates of both ends, which would otherwise take their place.
func (w *window) applyReview(date time.Time, status approval.Status, now time.Time) {
	punches := w.derive(now).Punches
	flaggedGroupIDs := map[uuid.UUID]bool{}
	for _, punch := range punches {
		if event := w.findEvent(punch.ID); punch.WorkDate.Equal(date) && isAwaitingReview(*event) {
			event.ReviewStatus = new(string(status))
			flaggedGroupIDs[punch.GroupID] = true
		}
	}
	if status != approval.StatusRejected {
		return
	}
	for _, punch := range punches {
		if flaggedGroupIDs[punch.GroupID] {
			w.findEvent(punch.ID).ReviewStatus = new(string(status))
		}
	}
}
