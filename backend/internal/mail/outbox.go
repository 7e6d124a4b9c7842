package mail

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"lintel/internal/encryption"
	"lintel/internal/postgres"
)

const (
	pollInterval = 5 * time.Second
	// The delay doubles from 10 seconds to one hour, so these attempts span about two days.
	maxDeliveryAttempts = 60
)

// Outbox stores mail in the transaction that causes it, and delivers it at least once afterwards.
type Outbox struct {
	db      *postgres.DB
	keyring *encryption.Keyring
	sender  Sender
	logger  *slog.Logger

	enqueued      chan struct{}
	deliveryMutex sync.Mutex
}

// NewOutbox returns an outbox that delivers through sender while Run runs.
func NewOutbox(db *postgres.DB, keyring *encryption.Keyring, sender Sender, logger *slog.Logger) *Outbox {
	return &Outbox{db: db, keyring: keyring, sender: sender, logger: logger, enqueued: make(chan struct{}, 1)}
}

// Enqueue stores messages, in one statement, for delivery after tx commits.
func (o *Outbox) Enqueue(ctx context.Context, tx *postgres.Tx, messages ...Message) error {
	return o.storeMessages(ctx, tx, messages, false)
}

// EnqueueBulk is Enqueue for a mass mailing, which is delivered after all other mail that is due.
func (o *Outbox) EnqueueBulk(ctx context.Context, tx *postgres.Tx, messages []Message) error {
	return o.storeMessages(ctx, tx, messages, true)
}

func (o *Outbox) storeMessages(ctx context.Context, tx *postgres.Tx, messages []Message, isBulk bool) error {
	params := postgres.InsertOutboxMessagesParams{Now: tx.Now, IsBulk: isBulk}
	for _, message := range messages {
		params.Recipients = append(params.Recipients, message.To)
		params.Subjects = append(params.Subjects, message.Subject)
		params.EncryptedBodies = append(params.EncryptedBodies, o.keyring.EncryptString(message.Text))
	}
	if err := tx.InsertOutboxMessages(ctx, params); err != nil {
		return fmt.Errorf("enqueue mail: %w", err)
	}
	tx.AfterCommit(func() {
		select {
		case o.enqueued <- struct{}{}:
		default: // Run already has a pending signal.
		}
	})
	return nil
}

// Run delivers new mail at once and polls for retries, until ctx is done.
func (o *Outbox) Run(ctx context.Context) {
	for {
		if err := o.DeliverDue(ctx); err != nil && ctx.Err() == nil {
			o.logger.ErrorContext(ctx, "outbox delivery failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-o.enqueued:
		case <-time.After(pollInterval):
		}
	}
}

// DeliverDue returns once every message that is due has been attempted.
func (o *Outbox) DeliverDue(ctx context.Context) error {
	o.deliveryMutex.Lock()
	defer o.deliveryMutex.Unlock()
	for {
		message, err := o.db.ClaimOutboxMessage(ctx, o.db.Now())
		if postgres.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("claim outbox message: %w", err)
		}
		if err := o.sendMessage(ctx, message); err != nil {
			willRetry := message.AttemptCount < maxDeliveryAttempts
			o.logger.WarnContext(ctx, "mail was not delivered",
				"messageId", message.ID, "attemptCount", message.AttemptCount, "willRetry", willRetry, "error", err)
			if willRetry {
				continue
			}
		}
		if err := o.db.DeleteOutboxMessage(ctx, message.ID); err != nil {
			return fmt.Errorf("delete outbox message id=%d: %w", message.ID, err)
		}
	}
}

func (o *Outbox) sendMessage(ctx context.Context, message postgres.OutboxMessage) error {
	text, err := o.keyring.DecryptString(message.BodyEncrypted)
	if err != nil {
		return err
	}
	return o.sender.Send(ctx, Message{To: message.Recipient, Subject: message.Subject, Text: text})
}
