package attendance

import (
	"context"
	"fmt"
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

// openReviews gives the work date of each flagged event a pending review, unless it has one.
func (s *Service) openReviews(ctx context.Context, tx *postgres.Tx, events []postgres.AccessEvent) error {
	for _, event := range events {
		if !isAwaitingReview(event) {
			continue
		}
		newID := uuid.Must(uuid.NewV7())
		reviewID, err := tx.UpsertPunchReview(ctx, postgres.UpsertPunchReviewParams{
			ID: newID, OrganizationID: event.OrganizationID, UserID: event.UserID,
			Date: event.WorkDate, ReviewReasons: event.ReviewReasons, CreatedAt: tx.Now,
		})
		if err != nil {
			return fmt.Errorf("upsert review of punch id=%s: %w", event.ID, err)
		}
		if reviewID != newID {
			continue
		}
		err = s.approvals.Open(ctx, tx, approval.Request{
			ID: reviewID, OrganizationID: event.OrganizationID, Kind: approval.KindAttendance,
			RequesterID: event.UserID, RoutingUserID: event.UserID,
			Summary: "Punch review for " + event.WorkDate.Format(calendar.WeekdayDateLayout),
		})
		if err != nil {
			return err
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
