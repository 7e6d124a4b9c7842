package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// Entry is a notification in one user's inbox.
type Entry struct {
	ID    uuid.UUID
	Kind  Kind
	Title string
	// Body is timetext markup.
	Body string
	// Subject is the JSON of a Subject.
	Subject   json.RawMessage
	CreatedAt time.Time
	ReadAt    *time.Time
}

// ListEntries returns the caller's notifications, newest first.
func (s *Service) ListEntries(
	ctx context.Context, caller identity.Caller, request pagination.Request,
) (pagination.Page[Entry], error) {
	var empty pagination.Page[Entry]
	cursor, err := pagination.DecodeCursor(request, pagination.MaxTimeKey)
	if err != nil {
		return empty, err
	}
	rows, err := s.db.ListNotifications(ctx, postgres.ListNotificationsParams{
		OrganizationID: caller.Organization.ID,
		UserID:         caller.UserID,
		CursorAt:       cursor.At,
		CursorID:       cursor.ID,
		RowLimit:       request.GetQueryLimit(),
	})
	if err != nil {
		return empty, fmt.Errorf("list notifications: %w", err)
	}

	entries := make([]Entry, len(rows))
	for index, row := range rows {
		body, err := s.keyring.DecryptString(row.BodyEncrypted)
		if err != nil {
			return empty, fmt.Errorf("decrypt notification id=%s: %w", row.ID, err)
		}
		entries[index] = Entry{
			ID: row.ID, Kind: Kind(row.Kind), Title: row.Title, Body: body,
			Subject: row.Subject, CreatedAt: row.CreatedAt, ReadAt: row.ReadAt,
		}
	}
	return pagination.NewPage(request, entries, func(entry Entry) pagination.TimeKey {
		return pagination.TimeKey{At: entry.CreatedAt, ID: entry.ID}
	})
}

// CountUnread returns the number of the caller's unread notifications.
func (s *Service) CountUnread(ctx context.Context, caller identity.Caller) (int, error) {
	return s.db.CountUnreadNotifications(ctx, postgres.CountUnreadNotificationsParams{
		OrganizationID: caller.Organization.ID, UserID: caller.UserID,
	})
}

// MarkRead marks one of the caller's notifications as read.
func (s *Service) MarkRead(ctx context.Context, caller identity.Caller, id uuid.UUID) error {
	return s.db.InTransaction(ctx, func(tx *postgres.Tx) error {
		rowCount, err := tx.MarkNotificationRead(ctx, postgres.MarkNotificationReadParams{
			OrganizationID: caller.Organization.ID, UserID: caller.UserID, ID: id, Now: tx.Now,
		})
		if err != nil {
			return fmt.Errorf("mark notification id=%s read: %w", id, err)
		}
		if rowCount == 0 {
			return problem.NewNotFound("notification", id)
		}
		s.publishInboxChange(tx, caller.Organization.ID, caller.UserID)
		return nil
	})
}

// MarkAllRead marks every notification of the caller as read.
func (s *Service) MarkAllRead(ctx context.Context, caller identity.Caller) error {
	return s.db.InTransaction(ctx, func(tx *postgres.Tx) error {
		s.publishInboxChange(tx, caller.Organization.ID, caller.UserID)
		return tx.MarkAllNotificationsRead(ctx, postgres.MarkAllNotificationsReadParams{
			OrganizationID: caller.Organization.ID, UserID: caller.UserID, Now: tx.Now,
		})
	})
}

// MarkRequestsRead marks the notifications that ask for a decision on requestIDs as read, so that
// nobody is emailed about a request that no longer waits.
func (s *Service) MarkRequestsRead(
	ctx context.Context, tx *postgres.Tx, organizationID uuid.UUID, requestIDs []uuid.UUID,
) error {
	userIDs, err := tx.MarkRequestNotificationsRead(ctx, postgres.MarkRequestNotificationsReadParams{
		OrganizationID: organizationID, IDs: uuid.UUIDs(requestIDs).Strings(), Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("mark request notifications read: %w", err)
	}
	s.publishInboxChange(tx, organizationID, userIDs...)
	return nil
}
