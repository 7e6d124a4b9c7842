package auth

import (
	"context"
	"runtime"
	"time"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"

	"lintel/internal/problem"
)

const hasherQueueTimeout = 3 * time.Second

// codeHasher confines bcrypt to a quarter of the cores, so a burst of sign-ins cannot starve punches.
type codeHasher struct {
	cost    int
	workers *semaphore.Weighted
}

func newCodeHasher(cost int) *codeHasher {
	return &codeHasher{cost: cost, workers: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/4)))}
}

// acquireWorker waits for a turn to run bcrypt. The caller must call release afterwards.
func (h *codeHasher) acquireWorker(ctx context.Context) (release func(), err error) {
	ctx, cancel := context.WithTimeout(ctx, hasherQueueTimeout)
	defer cancel()
	if err := h.workers.Acquire(ctx, 1); err != nil {
		return nil, problem.New(problem.Unavailable, "signInBusy", "Many people are signing in. Try again in a moment.",
			"no bcrypt worker was free within %s", hasherQueueTimeout).WithRetryAfter(hasherQueueTimeout)
	}
	return func() { h.workers.Release(1) }, nil
}

func (h *codeHasher) hashCode(ctx context.Context, code string) ([]byte, error) {
	release, err := h.acquireWorker(ctx)
	if err != nil {
		return nil, err
	}
	defer release()
	return bcrypt.GenerateFromPassword([]byte(code), h.cost)
}
