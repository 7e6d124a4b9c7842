//go:build faults

package faults

import (
	"encoding/json"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/attendance"
	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

const (
	defaultClientCount = 32
	retryDelay         = 100 * time.Millisecond
	// progressPunchCount is the number of acknowledged punches that shows a working server.
	progressPunchCount = 300
)

// punchLoad is a set of clients that punch in and out. Like the app, each repeats a punch with the
// same ID until it gets a verdict.
type punchLoad struct {
	*deployment
	clients    sync.WaitGroup
	isStopping atomic.Bool

	networkErrorCount atomic.Int64
	refusalCount      atomic.Int64

	mutex           sync.Mutex
	acknowledgedIDs []uuid.UUID
	acceptedCount   int
}

// startPunchLoad returns once punches are flowing.
func (d *deployment) startPunchLoad(clientCount int) *punchLoad {
	load := &punchLoad{deployment: d}
	for clientIndex := range clientCount {
		load.clients.Go(func() { load.runClient(clientIndex, clientCount) })
	}
	d.t.Cleanup(load.stopClients)
	load.waitForProgress()
	return load
}

func (l *punchLoad) runClient(clientIndex, clientCount int) {
	for index := clientIndex; !l.isStopping.Load(); index += clientCount {
		employee := l.employees[index%len(l.employees)]
		l.punchUntilAcknowledged(employee, generated.DirectionIn)
		l.punchUntilAcknowledged(employee, generated.DirectionOut)
	}
}

func (l *punchLoad) punchUntilAcknowledged(employee *servertest.User, direction generated.Direction) {
	punch := servertest.BuildPunch(l.org.Gate)
	punch.Direction = &direction
	for ctx := l.t.Context(); ctx.Err() == nil; time.Sleep(retryDelay) {
		response, err := l.postJSON(ctx, employee.Token, "/punch", punch)
		switch {
		case err != nil:
			l.networkErrorCount.Add(1)
		case response.isRetryable():
			l.refusalCount.Add(1)
		case response.status == http.StatusOK:
			l.recordAcknowledgement(punch.ID, response.body)
			return
		default:
			l.t.Errorf("POST /punch returned status=%d, expected 200, or 429 or 503 with Retry-After: %s",
				response.status, response.body)
		}
	}
}

func (l *punchLoad) recordAcknowledgement(punchID uuid.UUID, body []byte) {
	var result generated.PunchResult
	if err := json.Unmarshal(body, &result); err != nil {
		l.t.Errorf("decode body=%s: %v", body, err)
	}
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.acknowledgedIDs = append(l.acknowledgedIDs, punchID)
	if result.PunchStatus == generated.PunchStatusAccepted {
		l.acceptedCount++
	}
}

func (l *punchLoad) countAcknowledged() int {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return len(l.acknowledgedIDs)
}

func (l *punchLoad) countRetries() int64 {
	return l.networkErrorCount.Load() + l.refusalCount.Load()
}

func (l *punchLoad) waitForProgress() {
	l.t.Helper()
	expectedCount := l.countAcknowledged() + progressPunchCount
	waitUntil(l.t, "more punches are acknowledged", func() bool { return l.countAcknowledged() >= expectedCount })
}

func (l *punchLoad) stopClients() {
	l.isStopping.Store(true)
	l.clients.Wait()
}

// verifyExactlyOnce stops the clients and compares what they were told with what is stored.
func (l *punchLoad) verifyExactlyOnce() {
	l.t.Helper()
	l.stopClients()
	countEvents := func(condition string, ids []uuid.UUID) int {
		return servertest.QueryValue[int](l.inspector, "SELECT count(*) FROM access_events WHERE "+condition, ids)
	}
	lostCount := len(l.acknowledgedIDs) - countEvents("id = ANY ($1)", l.acknowledgedIDs)
	// Every punch was repeated until acknowledged, so any other row is a copy.
	doubledCount := countEvents("id <> ALL ($1)", l.acknowledgedIDs)
	l.inspector.Clock.Set(time.Now())
	mismatchedDays, err := attendance.VerifyDays(l.t.Context(), l.inspector.App.DB)
	require.NoError(l.t, err)

	l.t.Logf("acknowledged=%d accepted=%d networkErrors=%d refusals=%d lost=%d doubled=%d mismatchedDays=%d",
		len(l.acknowledgedIDs), l.acceptedCount, l.networkErrorCount.Load(), l.refusalCount.Load(),
		lostCount, doubledCount, len(mismatchedDays))
	assert.Positive(l.t, l.acceptedCount)
	assert.Zero(l.t, lostCount, "acknowledged punches that are not stored")
	assert.Zero(l.t, doubledCount, "stored punches that no client sent")
	assert.Empty(l.t, mismatchedDays, "stored days that differ from their recomputation")
}
