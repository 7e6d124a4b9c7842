package servertest

import (
	"context"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// LockTable stalls every query of the table until unlock is called or the test ends.
func (s *Server) LockTable(tableName string) (unlock func()) {
	s.t.Helper()
	ctx := context.WithoutCancel(s.t.Context())
	tx, err := s.App.DB.Pool.Begin(ctx)
	require.NoError(s.t, err)
	unlock = sync.OnceFunc(func() { require.NoError(s.t, tx.Rollback(ctx)) })
	s.t.Cleanup(unlock)

	_, err = tx.Exec(ctx, "LOCK TABLE "+pgx.Identifier{tableName}.Sanitize())
	require.NoError(s.t, err)
	return unlock
}

// SendUntilBlocked calls send in the background, and returns once its query waits for a lock.
func (s *Server) SendUntilBlocked(send func() *Response) <-chan *Response {
	s.t.Helper()
	initialCount := s.countBlockedQueries()
	response := make(chan *Response, 1)
	go func() { response <- send() }()
	require.Eventually(s.t, func() bool { return s.countBlockedQueries() > initialCount }, 10*time.Second, 5*time.Millisecond)
	return response
}

func (s *Server) countBlockedQueries() int {
	return QueryValue[int](s, "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
}
