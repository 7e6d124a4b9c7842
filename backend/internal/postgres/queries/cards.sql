-- name: GetCard :one
SELECT * FROM card_details WHERE organization_id = @organization_id AND id = @id;

-- name: GetCurrentCard :one
SELECT * FROM cards
WHERE organization_id = @organization_id AND user_id = @user_id
ORDER BY status = 'active' DESC, issued_at DESC
LIMIT 1;

-- name: ListCards :many
SELECT * FROM card_details
WHERE organization_id = @organization_id
    AND (sqlc.narg(status)::text IS NULL OR status = sqlc.narg(status))
    AND (sqlc.narg(user_id)::uuid IS NULL OR user_id = sqlc.narg(user_id))
    AND (user_search_name LIKE fold_text(@name_pattern) OR card_number LIKE @number_pattern)
    -- The name and the id are in different tables, so only this comparison can use an index.
    AND user_name >= @cursor_name::text
    AND (user_name, id) > (@cursor_name::text, @cursor_id::uuid)
ORDER BY user_name, id
LIMIT @row_limit::int;

-- name: CountCards :one
SELECT
    count(*) FILTER (WHERE status = 'active')::int AS active_count,
    count(*) FILTER (WHERE status = 'revoked')::int AS revoked_count,
    count(*) FILTER (WHERE status = 'expired')::int AS expired_count,
    -- Each active card belongs to a different active user.
    (
        (SELECT count(*) FROM users WHERE users.organization_id = @organization_id AND active)
        - count(*) FILTER (WHERE status = 'active')
    )::int AS missing_count
FROM cards
WHERE cards.organization_id = @organization_id;

-- name: ListUsersWithoutCard :many
SELECT users.id, full_name, email FROM users
WHERE users.organization_id = @organization_id AND active
    AND NOT EXISTS (SELECT FROM cards WHERE cards.user_id = users.id AND cards.status = 'active')
    AND search_name LIKE fold_text(@name_pattern)
    AND (full_name, users.id) > (@cursor_name::text, @cursor_id::uuid)
ORDER BY full_name, users.id
LIMIT @row_limit::int;

-- name: LockUsersWithoutCard :many
SELECT users.id FROM users
WHERE users.organization_id = @organization_id AND active
    AND NOT EXISTS (SELECT FROM cards WHERE cards.user_id = users.id AND cards.status = 'active')
ORDER BY users.id
FOR NO KEY UPDATE;

-- name: InsertCards :many
-- Skips a card whose id or number is taken or whose user has an active card, and returns the
-- users of the others.
INSERT INTO cards (
    id, user_id, card_number, totp_secret_encrypted, organization_id, issued_at, issued_by, expires_at,
    expiry_warning_sent
)
SELECT
    unnest(@ids::uuid[]), unnest(@user_ids::uuid[]), unnest(@card_numbers::text[]),
    unnest(@totp_secrets_encrypted::bytea[]), @organization_id, @issued_at, @issued_by, @expires_at,
    @expiry_warning_sent
ON CONFLICT DO NOTHING
RETURNING user_id;

-- name: RevokeActiveCard :one
UPDATE cards
SET status = 'revoked', revoked_at = @now::timestamptz, revoked_by = @revoked_by::uuid,
    revocation_reason = @reason::text
WHERE organization_id = @organization_id AND user_id = @user_id AND status = 'active'
RETURNING id;

-- name: SetActiveCardSecret :exec
UPDATE cards SET totp_secret_encrypted = @totp_secret_encrypted
WHERE organization_id = @organization_id AND user_id = @user_id AND status = 'active';

-- name: ExpireCards :many
UPDATE cards SET status = 'expired'
WHERE status = 'active' AND expires_at < @now
RETURNING organization_id, user_id;

-- name: MarkCardExpiryWarningsSent :many
UPDATE cards SET expiry_warning_sent = true
FROM organizations
WHERE organizations.id = cards.organization_id
    AND status = 'active' AND expires_at < @expires_before AND NOT expiry_warning_sent
RETURNING cards.organization_id, cards.user_id, cards.expires_at, organizations.timezone;
