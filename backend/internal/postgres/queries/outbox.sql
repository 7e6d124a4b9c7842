-- name: InsertOutboxMessages :exec
INSERT INTO outbox_messages (recipient, subject, body_encrypted, is_bulk, next_attempt_at, created_at)
SELECT unnest(@recipients::text[]), unnest(@subjects::text[]), unnest(@encrypted_bodies::bytea[]), @is_bulk, @now, @now;

-- name: ClaimOutboxMessage :one
-- Schedules the retry before the attempt, so a crash loses nothing and other replicas skip the row.
UPDATE outbox_messages
SET attempt_count = attempt_count + 1,
    next_attempt_at = sqlc.arg(now)::timestamptz + least(10 * power(2, attempt_count), 3600) * interval '1 second'
WHERE id = (
    SELECT due.id FROM outbox_messages AS due
    WHERE due.next_attempt_at <= sqlc.arg(now)::timestamptz
    ORDER BY due.is_bulk, due.next_attempt_at, due.id
    LIMIT 1
    FOR UPDATE SKIP LOCKED
)
RETURNING *;

-- name: DeleteOutboxMessage :exec
DELETE FROM outbox_messages WHERE id = @id;

-- name: CountOutboxMessages :one
SELECT count(*) FROM outbox_messages;
