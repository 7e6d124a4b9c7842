//go:build faults

package faults

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/mail/mailtest"
	"lintel/internal/servertest"
)

// faultRepetitionCount makes it likely that a fault lands between a commit and its response.
const faultRepetitionCount = 5

func TestKilledServerLosesNoPunch(t *testing.T) {
	d := startDeployment(t)
	load := d.startPunchLoad(defaultClientCount)

	for range faultRepetitionCount {
		d.process.Kill()
		require.NoError(t, d.process.Start(t.Context()))
		load.waitForProgress()
	}

	load.verifyExactlyOnce()
}

func TestTerminatedServerExitsCleanlyUnderLoad(t *testing.T) {
	d := startDeployment(t)
	load := d.startPunchLoad(defaultClientCount)

	require.NoError(t, d.process.Stop())

	require.NoError(t, d.process.Start(t.Context()))
	load.verifyExactlyOnce()
}

func TestServerRecoversFromDroppedDatabaseConnections(t *testing.T) {
	d := startDeployment(t)
	load := d.startPunchLoad(defaultClientCount)

	for range faultRepetitionCount {
		d.dropDatabaseConnections()
		load.waitForProgress()
	}

	load.verifyExactlyOnce()
}

func TestServerIsNotReadyUntilDatabaseAcceptsConnectionsAgain(t *testing.T) {
	d := startDeployment(t)
	load := d.startPunchLoad(defaultClientCount)

	d.setDatabaseConnectionLimit(0)
	d.dropDatabaseConnections()
	waitUntil(t, "the server is not ready", func() bool { return !d.process.IsReady(t.Context()) })
	waitUntil(t, "punches are refused", func() bool { return load.refusalCount.Load() > 3*defaultClientCount })
	d.setDatabaseConnectionLimit(-1)

	waitUntil(t, "the server is ready", func() bool { return d.process.IsReady(t.Context()) })
	load.waitForProgress()
	load.verifyExactlyOnce()
}

func TestMailOutageDelaysInviteAndSparesPunches(t *testing.T) {
	d := startDeployment(t)
	load := d.startPunchLoad(defaultClientCount)
	invite := d.org.BuildUserRequest(identity.RoleEmployee)

	d.smtp.Stop()
	response, err := d.postJSON(t.Context(), d.org.Admin.Token, "/users", invite)
	require.NoError(t, err)
	require.Equal(t, http.StatusCreated, response.status)
	waitUntil(t, "delivery has been attempted", func() bool {
		return servertest.QueryValue[bool](d.inspector, "SELECT EXISTS (SELECT FROM outbox_messages WHERE attempt_count > 0)")
	})
	load.waitForProgress()
	load.verifyExactlyOnce()
	restarted := mailtest.StartSMTPServer(t, mailtest.SMTPOptions{Address: d.smtp.Address})

	waitUntil(t, "the outbox is empty", func() bool {
		return servertest.QueryValue[int](d.inspector, "SELECT count(*) FROM outbox_messages") == 0
	})
	assert.Len(t, restarted.ListMessages(invite.Email), 1)
	assert.Zero(t, load.countRetries())
}

func TestOverloadIsRefusedWithRetryAfter(t *testing.T) {
	const clientCount = 640
	d := startDeployment(t)
	load := d.startPunchLoad(clientCount)

	unlock := d.inspector.LockTable("access_events")
	waitUntil(t, "punches are refused", func() bool { return load.refusalCount.Load() > clientCount })
	unlock()

	load.verifyExactlyOnce()
	assert.Zero(t, load.networkErrorCount.Load(), "requests that timed out or lost their connection")
}

func TestSignInBurstDoesNotStarvePunches(t *testing.T) {
	const signInCount = 600
	d := startDeployment(t)
	load := d.startPunchLoad(defaultClientCount)
	startedAt, initialPunchCount := time.Now(), load.countAcknowledged()

	var burst sync.WaitGroup
	for index := range signInCount {
		burst.Go(func() {
			request := generated.SignInCodeRequest{Email: fmt.Sprintf("burst%d@example.com", index)}
			response, err := d.postJSON(t.Context(), "", "/auth/code", request)
			assert.True(t, response.status == http.StatusNoContent || response.isRetryable(),
				"status=%d body=%s err=%v", response.status, response.body, err)
		})
	}
	burst.Wait()

	punchCount := load.countAcknowledged() - initialPunchCount
	t.Logf("punches during the burst: %d in %s", punchCount, time.Since(startedAt).Round(time.Millisecond))
	load.verifyExactlyOnce()
	assert.Greater(t, punchCount, defaultClientCount, "punches beyond those already in flight")
	assert.Zero(t, load.countRetries())
}
