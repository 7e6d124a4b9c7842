package notification

import (
	"context"
	"fmt"

	"lintel/internal/calendar"
	"lintel/internal/mail"
	"lintel/internal/postgres"
	"lintel/internal/timetext"
)

// EmailUnread is the job that emails each urgent notification that is still unread. Without a push
// vendor, it is the only thing that reaches someone whose app is closed.
func (s *Service) EmailUnread(ctx context.Context) error {
	return s.db.InTransaction(ctx, func(tx *postgres.Tx) error {
		rows, err := tx.ClaimDueNotificationEmails(ctx, tx.Now)
		if err != nil {
			return fmt.Errorf("claim due notification emails: %w", err)
		}
		for _, row := range rows {
			if !row.Active {
				continue
			}
			body, err := s.keyring.DecryptString(row.BodyEncrypted)
			if err != nil {
				return fmt.Errorf("decrypt notification body: %w", err)
			}
			text := fmt.Sprintf("%s\n\n%s\n\nOpen Lintel to see it. You got this email because "+
				"the notification was still unread after 2 minutes.\n", row.Title, timetext.Render(body, calendar.Clock12Hour))
			if err := s.outbox.Enqueue(ctx, tx, mail.Message{To: row.Email, Subject: row.Title, Text: text}); err != nil {
				return err
			}
		}
		return nil
	})
}
