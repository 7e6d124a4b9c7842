package servertest

import (
	"context"
	"sync"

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
