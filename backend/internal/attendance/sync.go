package attendance

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/problem"
)

const (
	maxClockSkew      = 5 * time.Minute
	maxUnreviewedAge  = 72 * time.Hour
	maxRecordAgeDays  = 366
	maxQueuedPunchAge = maxRecordAgeDays * 24 * time.Hour
)

// QueuedPunch is a punch that waited on the phone. At is the device time.
type QueuedPunch struct {
	PunchInput
	At time.Time
}

// SyncResult is the verdict on one queued punch. Problem is set when it is rejected.
type SyncResult struct {
	PunchResult
	ID      uuid.UUID
	Problem *problem.Error
}

// Sync records queued punches oldest first, and returns their verdicts in the order given. Each
// punch commits separately, so after an error the phone resends the batch and nothing is doubled.
func (s *Service) Sync(ctx context.Context, caller identity.Caller, sentAt time.Time, punches []QueuedPunch) ([]SyncResult, error) {
	receivedAt := s.db.Now()
	indexes := make([]int, len(punches))
	for index := range indexes {
		indexes[index] = index
	}
	slices.SortStableFunc(indexes, func(a, b int) int { return punches[a].At.Compare(punches[b].At) })

	results := make([]SyncResult, len(punches))
	for _, index := range indexes {
		result, err := s.syncPunch(ctx, caller, punches[index], sentAt, receivedAt)
		refusal, isRefusal := problem.From(err)
		if isRefusal {
			result.Status = PunchRejected
		} else if err != nil {
			return nil, err
		}
		results[index] = SyncResult{PunchResult: result, ID: punches[index].ID, Problem: refusal}
	}
	return results, nil
}

func (s *Service) syncPunch(ctx context.Context, caller identity.Caller, punch QueuedPunch, sentAt, receivedAt time.Time) (PunchResult, error) {
	age := receivedAt.Sub(punch.At)
	if age > maxQueuedPunchAge {
		return s.refuseUnlessStored(ctx, caller, punch.ID, problem.New(problem.Invalid, "punchTooOld",
			"This punch is dated more than a year ago. Check your phone's date and time.",
			"at=%s is more than %d days old", punch.At.Format(time.RFC3339), maxRecordAgeDays))
	}

	origin := delivery{isQueued: true}
	// A punch that is not in the past keeps the zero time, and so takes the server's.
	if age > 0 {
		origin.at = punch.At.UTC().Truncate(time.Microsecond)
	}
	if receivedAt.Sub(sentAt).Abs() > maxClockSkew {
		origin.reviewReasons = append(origin.reviewReasons, reasonClockSkew)
	}
	if age > maxUnreviewedAge {
		origin.reviewReasons = append(origin.reviewReasons, reasonLateSync)
	}
	return s.submitPunch(ctx, caller, punch.PunchInput, origin)
}
