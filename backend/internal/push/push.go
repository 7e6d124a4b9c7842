// Package push defines how the server hands a notification to a push vendor.
package push

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
)

// Message is one notification for one device. The app reads NotificationID and Subject from the
// push's data, as strings under the keys notificationId and subject.
type Message struct {
	NotificationID uuid.UUID
	UserID         uuid.UUID
	Token          string
	// Platform is ios or android.
	Platform string
	Title    string
	Body     string
	// Subject is the API's NotificationSubject, which the app opens on a tap.
	Subject json.RawMessage
}

// Sender delivers messages to devices.
type Sender interface {
	// Send runs in the request that caused messages, after its commit. It must queue them and
	// return; delivery and retries belong to the implementation.
	Send(ctx context.Context, messages []Message)
}

// DiscardSender is the Sender of a deployment without a push vendor. The app then learns of
// notifications from live events and the inbox.
type DiscardSender struct{}

// Send implements Sender.
func (DiscardSender) Send(context.Context, []Message) {}
