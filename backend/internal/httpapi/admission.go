package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"time"

	"golang.org/x/sync/semaphore"

	"lintel/internal/problem"
)

// Each class of request has its own limit, so that sign-ins or uploads cannot crowd out punches.
const (
	maxConcurrentRequests       = 512
	maxConcurrentPublicRequests = 128
	maxConcurrentUploads        = 16
	overloadRetryDelay          = 2 * time.Second
)

var errOverloaded = problem.New(problem.Unavailable, "overloaded", "The server is busy. Try again in a moment.",
	"the limit of concurrent requests is reached").WithRetryAfter(overloadRetryDelay)

// admissionController refuses excess requests at once, instead of letting every request time out.
type admissionController struct {
	requests       *semaphore.Weighted
	publicRequests *semaphore.Weighted
	uploads        *semaphore.Weighted
	clients        *clientRateLimiter
}

func newAdmissionController(trustedProxies []netip.Prefix, clock func() time.Time) *admissionController {
	return &admissionController{
		requests:       semaphore.NewWeighted(maxConcurrentRequests),
		publicRequests: semaphore.NewWeighted(maxConcurrentPublicRequests),
		uploads:        semaphore.NewWeighted(maxConcurrentUploads),
		clients:        &clientRateLimiter{trustedProxies: trustedProxies, clock: clock},
	}
}

// admitRequest reserves capacity for r, which release returns.
func (a *admissionController) admitRequest(operation Operation, r *http.Request) (release func(), err error) {
	capacity := a.requests
	switch {
	case slices.Contains(operation.Route.Operation.Tags, "health"):
		// A refused probe would get a busy but healthy server restarted.
		return func() {}, nil
	case operation.IsPublic():
		if err := a.clients.countRequest(r); err != nil {
			return nil, err
		}
		capacity = a.publicRequests
	case operation.IsUpload():
		capacity = a.uploads
	}
	if !capacity.TryAcquire(1) {
		return nil, errOverloaded
	}
	return func() { capacity.Release(1) }, nil
}
