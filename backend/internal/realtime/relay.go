package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"

	"lintel/internal/postgres"
)

const (
	relayChannelName = "live_events"
	flushInterval    = 50 * time.Millisecond
	relayRetryDelay  = time.Second
	relayTimeout     = 5 * time.Second
)

// Run relays events until ctx is cancelled, then closes every client connection.
func (h *Hub) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { h.runSender(ctx) })
	group.Go(func() { h.runListener(ctx) })
	group.Wait()
}

func (h *Hub) runSender(ctx context.Context) {
	// The last iteration follows cancellation, so that other processes receive the final events.
	for ctx.Err() == nil {
		waitForDelay(ctx, flushInterval)
		taken := h.takePending()
		if taken.isEmpty() {
			continue
		}
		if err := h.sendBatch(context.WithoutCancel(ctx), taken); err != nil {
			h.logger.WarnContext(ctx, "live event batch not sent", "error", err)
			h.restorePending(taken)
			waitForDelay(ctx, relayRetryDelay)
		}
	}
}

func (h *Hub) sendBatch(ctx context.Context, taken batch) error {
	ctx, cancel := context.WithTimeout(ctx, relayTimeout)
	defer cancel()

	if len(taken.reportingHeadTopics) > 0 {
		lines, err := h.db.ListReportingLines(ctx, slices.Collect(maps.Keys(taken.reportingHeadTopics)))
		if err != nil {
			return fmt.Errorf("list reporting lines: %w", err)
		}
		for _, line := range lines {
			taken.addEvent(event{
				Channel: getUserChannel(line.ReportingHeadID),
				Topics:  taken.reportingHeadTopics[line.UserID],
			})
		}
	}

	payloads, err := encodePayloads(slices.Collect(maps.Values(taken.events)))
	if err != nil {
		return err
	}
	return h.db.NotifyChannel(ctx, postgres.NotifyChannelParams{Channel: relayChannelName, Payloads: payloads})
}

func (h *Hub) runListener(ctx context.Context) {
	for {
		err := h.listenForEvents(ctx)
		if ctx.Err() != nil {
			return
		}
		h.logger.WarnContext(ctx, "live event listener disconnected", "error", err)
		waitForDelay(ctx, relayRetryDelay)
	}
}

// listenForEvents returns when its connection fails. Events can be lost from then on, so it closes
// the clients, which refetch when they reconnect.
func (h *Hub) listenForEvents(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, h.db.Pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	defer func() { _ = connection.Close(ctx) }()
	if _, err := connection.Exec(ctx, "LISTEN "+relayChannelName); err != nil {
		return fmt.Errorf("listen on channel %s: %w", relayChannelName, err)
	}

	h.subscribers.open()
	defer h.subscribers.close()
	for {
		received, err := connection.WaitForNotification(ctx)
		if err != nil {
			return fmt.Errorf("wait on channel %s: %w", relayChannelName, err)
		}
		var events []event
		if err := json.Unmarshal([]byte(received.Payload), &events); err != nil {
			return fmt.Errorf("decode payload of channel %s: %w", relayChannelName, err)
		}
		h.subscribers.deliverEvents(events)
	}
}

// waitForDelay returns after delay, or earlier when ctx is cancelled.
func waitForDelay(ctx context.Context, delay time.Duration) {
	select {
	case <-time.After(delay):
	case <-ctx.Done():
	}
}
