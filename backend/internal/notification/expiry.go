package notification

import (
	"context"
	"fmt"
	"time"

	"lintel/internal/postgres"
)

const (
	retentionPeriod = 90 * 24 * time.Hour
	// maxDeletionsPerRun keeps a backlog from delaying the other jobs. Later runs delete the rest.
	maxDeletionsPerRun = 10_000
)

// DeleteExpired is the job that deletes the notifications older than retentionPeriod, read or not.
func (s *Service) DeleteExpired(ctx context.Context) error {
	cutoff := s.db.Now().Add(-retentionPeriod)
	err := s.db.DeleteNotificationsBefore(ctx, postgres.DeleteNotificationsBeforeParams{Cutoff: cutoff, RowLimit: maxDeletionsPerRun})
	if err != nil {
		return fmt.Errorf("delete notifications before cutoff=%s: %w", cutoff.Format(time.RFC3339), err)
	}
	return nil
}
