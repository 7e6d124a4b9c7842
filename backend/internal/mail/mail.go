// Package mail sends plain-text email by SMTP, directly or through a transactional outbox.
package mail

import "context"

// Message is a plain-text email to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Sender delivers a message, or returns why it could not.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
