// Package mailtest provides a mail.Sender for tests.
package mailtest

import (
	"context"
	"sync"

	"lintel/internal/mail"
)

// Recorder keeps messages instead of sending them. Its zero value is ready to use.
type Recorder struct {
	mutex    sync.Mutex
	messages []mail.Message
	sendErr  error
}

// Send records message, unless SetError has made delivery fail.
func (r *Recorder) Send(_ context.Context, message mail.Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.sendErr == nil {
		r.messages = append(r.messages, message)
	}
	return r.sendErr
}

// SetError makes Send return err. Nil restores delivery.
func (r *Recorder) SetError(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.sendErr = err
}

// ListMessages returns the messages sent to recipient, oldest first.
func (r *Recorder) ListMessages(recipient string) []mail.Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	var messages []mail.Message
	for _, message := range r.messages {
		if message.To == recipient {
			messages = append(messages, message)
		}
	}
	return messages
}
