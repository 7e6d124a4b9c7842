package httpapi

import (
	"context"

	"lintel/internal/httpapi/generated"
	"lintel/internal/notification"
	"lintel/internal/pagination"
)

// ListNotifications handles GET /notifications.
func (s *Server) ListNotifications(
	ctx context.Context, request generated.ListNotificationsRequestObject,
) (generated.ListNotificationsResponseObject, error) {
	caller := getCaller(ctx)
	page, err := s.Notifications.ListEntries(ctx, caller, pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	unreadCount, err := s.Notifications.CountUnread(ctx, caller)
	if err != nil {
		return nil, err
	}
	items := mapItems(page.Items, func(entry notification.Entry) generated.Notification {
		return toAPINotification(entry, request.Params.ClockFormat)
	})
	return generated.ListNotifications200JSONResponse{Items: items, UnreadCount: unreadCount, NextCursor: page.NextCursor}, nil
}

// MarkNotificationRead handles POST /notifications/{id}/read.
func (s *Server) MarkNotificationRead(
	ctx context.Context, request generated.MarkNotificationReadRequestObject,
) (generated.MarkNotificationReadResponseObject, error) {
	return generated.MarkNotificationRead204Response{}, s.Notifications.MarkRead(ctx, getCaller(ctx), request.ID)
}

// MarkAllNotificationsRead handles POST /notifications/read.
func (s *Server) MarkAllNotificationsRead(
	ctx context.Context, _ generated.MarkAllNotificationsReadRequestObject,
) (generated.MarkAllNotificationsReadResponseObject, error) {
	return generated.MarkAllNotificationsRead204Response{}, s.Notifications.MarkAllRead(ctx, getCaller(ctx))
}

// RegisterPushToken handles PUT /me/push-token.
func (s *Server) RegisterPushToken(
	ctx context.Context, request generated.RegisterPushTokenRequestObject,
) (generated.RegisterPushTokenResponseObject, error) {
	err := s.Notifications.RegisterPushToken(ctx, getCaller(ctx), request.Body.Token, string(request.Body.Platform))
	return generated.RegisterPushToken204Response{}, err
}

func toAPINotification(entry notification.Entry, format *generated.ClockFormat) generated.Notification {
	return generated.Notification{
		ID:        entry.ID,
		Kind:      generated.NotificationKind(entry.Kind),
		Title:     entry.Title,
		Body:      renderText(entry.Body, format),
		Subject:   entry.Subject,
		CreatedAt: entry.CreatedAt,
		ReadAt:    entry.ReadAt,
	}
}
