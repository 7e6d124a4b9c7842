-- name: InsertNotifications :exec
INSERT INTO notifications (
    id, user_id, organization_id, kind, title, body_encrypted, subject, created_at, email_due_at
)
SELECT
    unnest(@ids::uuid[]), unnest(@user_ids::uuid[]), @organization_id, @kind, @title, @body_encrypted,
    @subject, @created_at, sqlc.narg('email_due_at');

-- name: ListNotifications :many
SELECT * FROM notifications
WHERE organization_id = @organization_id AND user_id = @user_id
    AND (created_at, id) < (@cursor_at::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::int;

-- name: CountUnreadNotifications :one
SELECT count(*)::int FROM notifications
WHERE organization_id = @organization_id AND user_id = @user_id AND read_at IS NULL;

-- name: MarkNotificationRead :execrows
UPDATE notifications SET read_at = coalesce(read_at, @now::timestamptz), email_due_at = NULL
WHERE organization_id = @organization_id AND user_id = @user_id AND id = @id;

-- name: MarkAllNotificationsRead :exec
UPDATE notifications SET read_at = @now::timestamptz, email_due_at = NULL
WHERE organization_id = @organization_id AND user_id = @user_id AND read_at IS NULL;

-- name: MarkRequestNotificationsRead :many
UPDATE notifications SET read_at = @now::timestamptz, email_due_at = NULL
WHERE organization_id = @organization_id AND read_at IS NULL AND kind = 'approvalRequested'
    AND subject ->> 'id' = ANY (@ids::text[])
RETURNING user_id;

-- name: ClaimDueNotificationEmails :many
UPDATE notifications SET email_due_at = NULL
FROM users
WHERE users.id = notifications.user_id AND notifications.email_due_at <= @now::timestamptz
RETURNING notifications.title, notifications.body_encrypted, users.email, users.active;

-- name: DeleteNotificationsBefore :exec
DELETE FROM notifications
WHERE id = ANY (ARRAY(
    SELECT expired.id FROM notifications AS expired
    WHERE expired.created_at < @cutoff::timestamptz
    ORDER BY expired.created_at
    LIMIT @row_limit::int
));

-- name: DeletePushTokensByHMAC :exec
DELETE FROM push_tokens WHERE token_hmac = @token_hmac;

-- name: UpsertPushToken :exec
INSERT INTO push_tokens (session_id, organization_id, user_id, token_hmac, token_encrypted, platform)
VALUES (@session_id, @organization_id, @user_id, @token_hmac, @token_encrypted, @platform)
ON CONFLICT (session_id) DO UPDATE
SET token_hmac = excluded.token_hmac, token_encrypted = excluded.token_encrypted, platform = excluded.platform;

-- name: ListPushTokens :many
SELECT push_tokens.user_id, push_tokens.token_encrypted, push_tokens.platform
FROM push_tokens
JOIN sessions ON sessions.id = push_tokens.session_id
WHERE push_tokens.organization_id = @organization_id AND push_tokens.user_id = ANY (@user_ids::uuid[])
    AND sessions.expires_at > @now::timestamptz;
