// Package realtime tells connected clients which queries to refetch. An event carries only topic
// names, and reaches the clients of every server process through PostgreSQL's LISTEN/NOTIFY.
package realtime

import (
	"log/slog"
	"sync"

	"github.com/google/uuid"

	"lintel/internal/postgres"
)

// Hub collects the events of committed transactions and delivers them while Run is running.
type Hub struct {
	db          *postgres.DB
	logger      *slog.Logger
	subscribers *registry

	mutex   sync.Mutex
	pending batch
}

// NewHub returns a hub that relays events through db.
func NewHub(db *postgres.DB, logger *slog.Logger) *Hub {
	return &Hub{db: db, logger: logger, subscribers: newRegistry(), pending: newBatch()}
}

// Publish sends topics to audience after tx commits. It runs no SQL and waits for no client.
func (h *Hub) Publish(tx *postgres.Tx, audience Audience, topics ...Topic) {
	channels := audience.listChannels()
	tx.AfterCommit(func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		for _, name := range channels {
			h.pending.addEvent(event{Channel: name, Topics: topics})
		}
		for _, userID := range audience.ReportingHeadsOf {
			h.pending.addReportingHeadTopics(userID, topics)
		}
	})
}

// Disconnect closes every connection of userID after tx commits. A client whose session is still
// valid reconnects with its current roles and sites.
func (h *Hub) Disconnect(tx *postgres.Tx, userID uuid.UUID) {
	tx.AfterCommit(func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		h.pending.addEvent(event{Channel: getUserChannel(userID), Disconnect: true})
	})
}

func (h *Hub) takePending() batch {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	taken := h.pending
	h.pending = newBatch()
	return taken
}

func (h *Hub) restorePending(taken batch) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.pending.addBatch(taken)
}
