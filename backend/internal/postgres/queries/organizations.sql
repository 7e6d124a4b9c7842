-- name: CreateOrganization :one
INSERT INTO organizations (id, name, timezone, created_at)
VALUES (@id, @name, @timezone, @created_at)
RETURNING *;

-- name: GetOrganization :one
SELECT * FROM organizations WHERE id = @id;

-- name: LockOrganization :one
SELECT * FROM organizations WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateOrganization :exec
UPDATE organizations
SET name = @name, timezone = @timezone, auto_punch_out_hours = @auto_punch_out_hours,
    geofence_required = @geofence_required, standard_day_minutes = @standard_day_minutes,
    retention_days = @retention_days, work_week = @work_week
WHERE id = @id;

-- name: GetOrganizationSummary :one
SELECT
    (SELECT count(*) FROM sites WHERE organization_id = organizations.id AND archived_at IS NULL)::int AS site_count,
    (SELECT count(*) FROM gates WHERE organization_id = organizations.id AND archived_at IS NULL)::int AS gate_count,
    (SELECT count(*) FROM users WHERE organization_id = organizations.id AND active)::int AS user_count,
    (SELECT count(*) FROM cards WHERE organization_id = organizations.id AND status = 'active')::int AS card_count,
    (SELECT count(*) FROM leave_types WHERE organization_id = organizations.id AND archived_at IS NULL)::int
        AS leave_type_count
FROM organizations
WHERE organizations.id = @id;
