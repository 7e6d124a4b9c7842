package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/calendar"
	"lintel/internal/postgres"
	"lintel/internal/push"
	"lintel/internal/timetext"
)

const unreadEmailDelay = 2 * time.Minute

// Message is a notification for one or more users of an organization.
type Message struct {
	OrganizationID uuid.UUID
	// RecipientIDs may be empty or repeat a user.
	RecipientIDs []uuid.UUID
	Kind         Kind
	// Title is stored unencrypted, so a reason or comment belongs in Body.
	Title string
	// Body is timetext markup.
	Body    string
	Subject Subject
	// EmailWhenUnread also emails each recipient who has not read the message after 2 minutes.
	EmailWhenUnread bool
}

// Send writes message to its recipients' inboxes in tx. Pushes and live events follow the commit.
func (s *Service) Send(ctx context.Context, tx *postgres.Tx, message Message) error {
	if len(message.RecipientIDs) == 0 {
		return nil
	}
	subject, err := json.Marshal(message.Subject)
	if err != nil {
		return fmt.Errorf("encode notification subject: %w", err)
	}
	params := postgres.InsertNotificationsParams{
		OrganizationID: message.OrganizationID,
		Kind:           string(message.Kind),
		Title:          message.Title,
		BodyEncrypted:  s.keyring.EncryptString(message.Body),
		Subject:        subject,
		CreatedAt:      tx.Now,
	}
	if message.EmailWhenUnread {
		params.EmailDueAt = new(tx.Now.Add(unreadEmailDelay))
	}
	idsByRecipient := map[uuid.UUID]uuid.UUID{}
	for _, userID := range message.RecipientIDs {
		// Version 7 keeps the notifications of one instant in insertion order.
		idsByRecipient[userID] = uuid.Must(uuid.NewV7())
	}
	for userID, id := range idsByRecipient {
		params.UserIDs = append(params.UserIDs, userID)
		params.IDs = append(params.IDs, id)
	}
	if err := tx.InsertNotifications(ctx, params); err != nil {
		return fmt.Errorf("insert notifications: %w", err)
	}

	s.publishInboxChange(tx, message.OrganizationID, params.UserIDs...)
	return s.pushAfterCommit(ctx, tx, message, subject, idsByRecipient)
}

func (s *Service) pushAfterCommit(
	ctx context.Context, tx *postgres.Tx, message Message, subject []byte, idsByRecipient map[uuid.UUID]uuid.UUID,
) error {
	devices, err := tx.ListPushTokens(ctx, postgres.ListPushTokensParams{
		OrganizationID: message.OrganizationID, UserIDs: message.RecipientIDs, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("list push tokens: %w", err)
	}
	pushes := make([]push.Message, len(devices))
	for index, device := range devices {
		token, err := s.keyring.DecryptString(device.TokenEncrypted)
		if err != nil {
			return fmt.Errorf("decrypt push token of userId=%s: %w", device.UserID, err)
		}
		pushes[index] = push.Message{
			NotificationID: idsByRecipient[device.UserID],
			UserID:         device.UserID,
			Token:          token,
			Platform:       device.Platform,
			Title:          message.Title,
			Body:           timetext.Render(message.Body, calendar.Clock12Hour),
			Subject:        subject,
		}
	}
	tx.AfterCommit(func() { s.pushSender.Send(ctx, pushes) })
	return nil
}
