package card

import (
	"context"
	"time"

	"lintel/internal/calendar"
	"lintel/internal/notification"
	"lintel/internal/postgres"
	"lintel/internal/realtime"
)

// notifyHolders sends message about their card to its recipients, and refreshes the screens on
// which they and the admins see that card.
func (s *Service) notifyHolders(ctx context.Context, tx *postgres.Tx, message notification.Message) error {
	audience := realtime.Audience{OrganizationID: message.OrganizationID, UserIDs: message.RecipientIDs, Admins: true}
	s.hub.Publish(tx, audience, realtime.TopicCards, realtime.TopicDashboard)

	message.Subject = notification.Subject{Type: notification.SubjectCard}
	return s.notifications.Send(ctx, tx, message)
}

func formatExpiryDate(expiresAt time.Time, location *time.Location) string {
	return calendar.FormatDateWithYear(expiresAt.In(location))
}
