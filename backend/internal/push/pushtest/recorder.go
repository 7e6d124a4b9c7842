// Package pushtest provides a push.Sender for tests.
package pushtest

import (
	"context"
	"sync"

	"github.com/google/uuid"

	"lintel/internal/push"
)

// Recorder is a push.Sender that keeps every message. The zero value is ready to use.
type Recorder struct {
	mutex    sync.Mutex
	messages []push.Message
}

// Send implements push.Sender.
func (r *Recorder) Send(_ context.Context, messages []push.Message) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, messages...)
}

// ListMessages returns the messages sent to the devices of userID, oldest first.
func (r *Recorder) ListMessages(userID uuid.UUID) []push.Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	var messages []push.Message
	for _, message := range r.messages {
		if message.UserID == userID {
			messages = append(messages, message)
		}
	}
	return messages
}
