package auth_test

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/identity"
	"lintel/internal/problem"
	"lintel/internal/servertest"
)

type authentication struct {
	caller identity.Caller
	err    error
}

// exhaustPool holds every connection until release is called or the test ends.
func exhaustPool(t *testing.T, server *servertest.Server) (release func()) {
	t.Helper()
	pool := server.App.DB.Pool
	var conns []*pgxpool.Conn
	release = sync.OnceFunc(func() {
		for _, conn := range conns {
			conn.Release()
		}
	})
	t.Cleanup(release)
	for range pool.Config().MaxConns {
		conn, err := pool.Acquire(t.Context())
		require.NoError(t, err)
		conns = append(conns, conn)
	}
	return release
}

// startAuthentication returns once the request of user has joined the waiting batch.
func startAuthentication(ctx context.Context, t *testing.T, server *servertest.Server, user *servertest.User) <-chan authentication {
	t.Helper()
	service := server.App.Auth
	initialCount := service.CountWaitingSessions()
	result := make(chan authentication, 1)
	go func() {
		caller, err := service.Authenticate(ctx, user.Token)
		result <- authentication{caller, err}
	}()
	require.Eventually(t, func() bool { return service.CountWaitingSessions() > initialCount }, 10*time.Second, time.Millisecond)
	return result
}

func TestEachRequestOfABatchGetsItsOwnCaller(t *testing.T) {
	server := servertest.Start(t)
	admin, outsider := server.CreateEmptyOrganization().Admin, server.CreateEmptyOrganization().Admin
	release := exhaustPool(t, server)
	first := startAuthentication(t.Context(), t, server, admin)
	second := startAuthentication(t.Context(), t, server, outsider)

	release()

	assert.Equal(t, admin.ID, (<-first).caller.UserID)
	assert.Equal(t, outsider.ID, (<-second).caller.UserID)
}

func TestEndedSessionIsRefusedInABatchWithAValidOne(t *testing.T) {
	server := servertest.Start(t)
	valid, signedOut := server.CreateEmptyOrganization().Admin, server.CreateEmptyOrganization().Admin
	signedOut.Post("/auth/sign-out", nil).RequireSuccess()
	release := exhaustPool(t, server)
	first := startAuthentication(t.Context(), t, server, valid)
	second := startAuthentication(t.Context(), t, server, signedOut)

	release()

	require.NoError(t, (<-first).err)
	assert.True(t, problem.HasKind((<-second).err, problem.Unauthenticated))
}

func TestCancelledRequestDoesNotFailItsBatch(t *testing.T) {
	server := servertest.Start(t)
	admin := server.CreateEmptyOrganization().Admin
	release := exhaustPool(t, server)
	ctx, cancel := context.WithCancel(t.Context())
	first := startAuthentication(ctx, t, server, admin)
	second := startAuthentication(t.Context(), t, server, admin)

	cancel()
	require.ErrorIs(t, (<-first).err, context.Canceled)
	release()

	assert.NoError(t, (<-second).err)
}

func TestRequestDoesNotJoinAQueryThatHasStarted(t *testing.T) {
	server := servertest.Start(t)
	admin := server.CreateEmptyOrganization().Admin
	unlock := server.LockTable("sessions")
	getMe := func() *servertest.Response { return admin.Get("/me") }
	first := server.SendUntilBlocked(getMe)

	// This call returns only if the second request blocks in a query of its own.
	second := server.SendUntilBlocked(getMe)
	unlock()

	assert.Equal(t, http.StatusOK, (<-first).Status)
	assert.Equal(t, http.StatusOK, (<-second).Status)
}
