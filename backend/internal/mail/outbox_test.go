package mail_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/mail"
	"lintel/internal/postgres"
	"lintel/internal/servertest"
)

var errSMTPDown = errors.New("connection refused")

// enqueueMessage queues message in a transaction that ends with transactionErr.
func enqueueMessage(t *testing.T, server *servertest.Server, transactionErr error) {
	t.Helper()
	err := server.App.DB.InTransaction(t.Context(), func(tx *postgres.Tx) error {
		require.NoError(t, server.App.Outbox.Enqueue(t.Context(), tx, message))
		return transactionErr
	})
	require.ErrorIs(t, err, transactionErr)
}

func TestCommittedMailIsDeliveredOnce(t *testing.T) {
	server := servertest.Start(t)
	enqueueMessage(t, server, nil)

	server.ListMail(message.To)
	server.Clock.Advance(time.Hour)

	assert.Equal(t, []mail.Message{message}, server.ListMail(message.To))
}

func TestRolledBackMailIsNotDelivered(t *testing.T) {
	server := servertest.Start(t)

	enqueueMessage(t, server, errors.New("rollback requested"))

	assert.Empty(t, server.ListMail(message.To))
}

func TestFailedMailWaitsForItsRetryDelay(t *testing.T) {
	server := servertest.Start(t)
	enqueueMessage(t, server, nil)
	server.Mailer.SetError(errSMTPDown)
	server.ListMail(message.To)
	server.Mailer.SetError(nil)

	assert.Empty(t, server.ListMail(message.To))
	server.Clock.Advance(10 * time.Second)
	assert.Len(t, server.ListMail(message.To), 1)
}

func TestUndeliverableMailIsDiscardedAfterSixtyAttempts(t *testing.T) {
	server := servertest.Start(t)
	enqueueMessage(t, server, nil)
	server.Mailer.SetError(errSMTPDown)

	for range 60 {
		require.Equal(t, 1, servertest.QueryValue[int](server, "SELECT count(*) FROM outbox_messages"))
		server.ListMail(message.To)
		server.Clock.Advance(time.Hour)
	}

	assert.Zero(t, servertest.QueryValue[int](server, "SELECT count(*) FROM outbox_messages"))
}
