package main

import (
	"context"
	"fmt"
	"io"
	"slices"
	"strings"
	"sync"
	"time"

	"lintel/internal/mail"
)

const maxListedMessages = 100

type sentMessage struct {
	To      string    `json:"to"`
	Subject string    `json:"subject"`
	Text    string    `json:"text"`
	SentAt  time.Time `json:"sentAt"`
}

// mailbox is the development mail.Sender. It prints each message and keeps it in memory.
type mailbox struct {
	output io.Writer

	mutex    sync.Mutex
	messages []sentMessage
}

func (m *mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, sentMessage{
		To: message.To, Subject: message.Subject, Text: message.Text, SentAt: time.Now(),
	})
	_, err := fmt.Fprintf(m.output, "\nMail to %s: %s\n%s\n", message.To, message.Subject, message.Text)
	return err
}

// listMessages returns the latest mail to recipient, or to anyone when that is empty, newest first.
func (m *mailbox) listMessages(recipient string) []sentMessage {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	matches := []sentMessage{}
	for _, message := range slices.Backward(m.messages) {
		if len(matches) < maxListedMessages && (recipient == "" || strings.EqualFold(message.To, recipient)) {
			matches = append(matches, message)
		}
	}
	return matches
}
