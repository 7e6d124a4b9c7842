-- name: GetUser :one
SELECT * FROM users WHERE organization_id = @organization_id AND id = @id;

-- name: LockUser :one
-- Serializes changes to one user's records without blocking foreign key checks.
SELECT * FROM users WHERE organization_id = @organization_id AND id = @id FOR NO KEY UPDATE;

-- name: GetUserProfile :one
SELECT * FROM user_profiles WHERE organization_id = @organization_id AND id = @id;

-- name: ListUserProfiles :many
SELECT * FROM user_profiles
WHERE organization_id = @organization_id
    AND (CASE WHEN sqlc.arg(status)::text = '' THEN active ELSE status = sqlc.arg(status) END)
    AND (sqlc.arg(any_role)::boolean OR roles && sqlc.arg(roles))
    AND (search_name LIKE fold_text(@search_pattern) OR email LIKE lower(@search_pattern))
    AND (full_name, id) > (sqlc.arg(cursor_name)::text, sqlc.arg(cursor_id)::uuid)
ORDER BY full_name, id
LIMIT sqlc.arg(row_limit)::int;

-- name: ListDirectoryEntries :many
SELECT id, full_name FROM users
WHERE organization_id = @organization_id AND active
    AND search_name LIKE fold_text(@search_pattern)
    AND (full_name, id) > (sqlc.arg(cursor_name)::text, sqlc.arg(cursor_id)::uuid)
ORDER BY full_name, id
LIMIT sqlc.arg(row_limit)::int;

-- name: InsertUser :exec
INSERT INTO users (
    id, organization_id, full_name, email, roles, reporting_head_id, work_week, created_by, created_at
) VALUES (
    @id, @organization_id, @full_name, @email, @roles, @reporting_head_id, @work_week, @created_by, @created_at
);

-- name: UpdateUser :exec
UPDATE users
SET full_name = @full_name, email = @email, roles = @roles, reporting_head_id = @reporting_head_id,
    work_week = @work_week, active = @active,
    deactivated_at = CASE WHEN @active THEN NULL ELSE coalesce(deactivated_at, sqlc.arg(now)::timestamptz) END
WHERE organization_id = @organization_id AND id = @id;

-- name: MarkUserInvited :exec
UPDATE users SET invited_at = sqlc.arg(now)::timestamptz WHERE organization_id = @organization_id AND id = @id;

-- name: HasActiveAdmin :one
SELECT EXISTS (SELECT 1 FROM users WHERE organization_id = @organization_id AND active AND 'admin' = ANY (roles));

-- name: HasReportingCycle :one
-- Follows reporting heads upward from the user. The chain ends at an admin.
WITH RECURSIVE heads AS (
    SELECT origin.reporting_head_id AS head_id FROM users AS origin
    WHERE origin.organization_id = @organization_id AND origin.id = sqlc.arg(id)::uuid
        AND NOT 'admin' = ANY (origin.roles)
    UNION
    SELECT users.reporting_head_id FROM users
    JOIN heads ON users.id = heads.head_id
    WHERE NOT 'admin' = ANY (users.roles)
)
SELECT EXISTS (SELECT 1 FROM heads WHERE heads.head_id = sqlc.arg(id)::uuid);

-- name: DeleteUserSites :exec
DELETE FROM user_sites WHERE organization_id = @organization_id AND user_id = @user_id;

-- name: InsertUserSites :many
INSERT INTO user_sites (organization_id, user_id, site_id)
SELECT sites.organization_id, @user_id, sites.id FROM sites
WHERE sites.organization_id = @organization_id AND sites.id = ANY (sqlc.arg(site_ids)::uuid[])
    AND sites.archived_at IS NULL
RETURNING site_id;
