-- name: ListSessionCallers :many
-- The one query that authenticates and authorizes requests. The subquery hides the number of IDs
-- from the planner, which would otherwise plan the statement again for every call.
SELECT
    sessions.id AS session_id, users.id AS user_id, users.full_name, users.email, users.roles, users.reporting_head_id,
    ARRAY(
        SELECT site_id FROM user_sites WHERE 'guard' = ANY (users.roles) AND user_sites.user_id = users.id
    )::uuid[] AS site_ids,
    sqlc.embed(organizations)
FROM sessions
JOIN users ON users.id = sessions.user_id
JOIN organizations ON organizations.id = sessions.organization_id
WHERE sessions.id = ANY ((SELECT @ids::uuid[])::uuid[]) AND sessions.expires_at > @now AND users.active;

-- name: RecordSignIn :one
-- The row lock orders a sign-in against a deactivation, which deletes the user's sessions.
UPDATE users SET first_signed_in_at = coalesce(first_signed_in_at, sqlc.arg(now)::timestamptz)
WHERE email = @email AND active
RETURNING id, organization_id;

-- name: InsertSession :exec
INSERT INTO sessions (id, organization_id, user_id, created_at, expires_at)
VALUES (@id, @organization_id, @user_id, @created_at, @expires_at);

-- name: ExtendSession :exec
UPDATE sessions SET expires_at = @expires_at WHERE id = @id;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;

-- name: DeleteUserSessions :exec
DELETE FROM sessions WHERE organization_id = @organization_id AND user_id = @user_id;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;
