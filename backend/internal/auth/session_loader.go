package auth

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"

	"lintel/internal/postgres"
)

// sessionBatchTimeout replaces the requests' own deadlines, so that one cancelled request does not
// fail the others in its batch.
const sessionBatchTimeout = 10 * time.Second

// sessionLoader lets the requests that are waiting for a pool connection share one query. It is not
// a cache: a batch is closed before its query starts, so each request reads the database as it
// stands after that request arrived. With a connection free, a request waits for no other.
type sessionLoader struct {
	db *postgres.DB

	mutex     sync.Mutex
	openBatch *sessionBatch
}

type sessionBatch struct {
	sessionIDs []uuid.UUID

	// done is closed once rows and err are set.
	done chan struct{}
	rows []postgres.ListSessionCallersRow
	err  error
}

// loadSession returns errUnauthenticated unless the session is unexpired and its user is active.
func (l *sessionLoader) loadSession(ctx context.Context, sessionID uuid.UUID) (postgres.ListSessionCallersRow, error) {
	batch := l.joinBatch(sessionID)
	select {
	case <-batch.done:
	case <-ctx.Done():
		return postgres.ListSessionCallersRow{}, fmt.Errorf("wait for session id=%s: %w", sessionID, ctx.Err())
	}
	if batch.err != nil {
		return postgres.ListSessionCallersRow{}, fmt.Errorf("list session callers: %w", batch.err)
	}
	for _, row := range batch.rows {
		if row.SessionID == sessionID {
			return row, nil
		}
	}
	return postgres.ListSessionCallersRow{}, errUnauthenticated
}

func (l *sessionLoader) joinBatch(sessionID uuid.UUID) *sessionBatch {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.openBatch == nil {
		l.openBatch = &sessionBatch{done: make(chan struct{})}
		go l.runBatch(l.openBatch)
	}
	l.openBatch.sessionIDs = append(l.openBatch.sessionIDs, sessionID)
	return l.openBatch
}

func (l *sessionLoader) closeBatch() {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.openBatch = nil
}

func (l *sessionLoader) runBatch(batch *sessionBatch) {
	defer close(batch.done)
	ctx, cancel := context.WithTimeout(context.Background(), sessionBatchTimeout)
	defer cancel()

	conn, err := l.db.Pool.Acquire(ctx)
	l.closeBatch()
	if err != nil {
		batch.err = err
		return
	}
	defer conn.Release()
	batch.rows, batch.err = postgres.New(conn).ListSessionCallers(ctx, postgres.ListSessionCallersParams{
		IDs: batch.sessionIDs, Now: l.db.Now(),
	})
}
