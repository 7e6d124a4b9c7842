-- name: LockPlate :exec
-- A plate's first log has no row to lock.
SELECT pg_advisory_xact_lock(hashtextextended(concat('plate:', @organization_id::uuid, @plate_key::text), 0));

-- name: GetVehicleLog :one
SELECT * FROM named_vehicle_logs WHERE organization_id = @organization_id AND id = @id;

-- name: GetLatestVehicleLog :one
SELECT * FROM named_vehicle_logs WHERE organization_id = @organization_id AND plate_key = @plate_key AND is_latest;

-- name: ListVehicleLogsByID :many
SELECT * FROM named_vehicle_logs WHERE organization_id = @organization_id AND id = ANY (@ids::uuid[]);

-- name: InsertVehicleLog :one
INSERT INTO vehicle_logs (
    id, organization_id, site_id, gate_id, plate, plate_key, type, driver, linked_user_id,
    linked_visitor_id, responsible_user_id, direction, at, status, logged_by
) VALUES (
    @id, @organization_id, @site_id, @gate_id, @plate, @plate_key, @type, @driver, @linked_user_id,
    @linked_visitor_id, @responsible_user_id, @direction, sqlc.arg('at'), @status, @logged_by
)
ON CONFLICT (id) DO NOTHING
RETURNING *;

-- name: SupersedeVehicleLog :one
UPDATE vehicle_logs
SET is_latest = false, status = CASE status WHEN 'pending' THEN 'cancelled' ELSE status END
WHERE organization_id = @organization_id AND id = @id
RETURNING *;

-- name: SetPendingVehicleLogStatus :many
UPDATE vehicle_logs SET status = @status
WHERE organization_id = @organization_id AND id = ANY (@ids::uuid[]) AND status = 'pending'
RETURNING *;

-- name: ListPendingVehicleLogIDs :many
SELECT id FROM vehicle_logs WHERE organization_id = @organization_id AND status = 'pending' AND logged_by = @logged_by;

-- name: GetLinkedVisitorHostID :one
SELECT host_id FROM visitors
WHERE organization_id = @organization_id AND site_id = @site_id AND id = @id
    AND (@is_exit::boolean OR status NOT IN ('rejected', 'cancelled', 'expired'));

-- name: ListVehicleLogs :many
SELECT * FROM named_vehicle_logs AS logs
WHERE logs.organization_id = @organization_id
    AND (@is_admin::boolean OR logs.site_id = ANY (@site_ids::uuid[]) OR logs.responsible_user_id = ANY (@user_ids::uuid[]))
    AND (sqlc.narg('site_id')::uuid IS NULL OR logs.site_id = sqlc.narg('site_id'))
    AND (NOT @inside_only::boolean OR logs.is_inside)
    AND (NOT @pending_only::boolean OR logs.status = 'pending')
    AND (logs.plate_key LIKE @plate_pattern::text OR (' ' || fold_text(logs.driver)) LIKE fold_text(@name_pattern::text))
    AND logs.sequence_number < @cursor_sequence_number::bigint
ORDER BY logs.sequence_number DESC
LIMIT @row_limit::int;

-- name: CountVehicleLogs :one
SELECT
    (count(*) FILTER (WHERE is_inside))::int AS inside_count,
    (count(*) FILTER (WHERE status = 'pending'))::int AS pending_count
FROM vehicle_logs
WHERE organization_id = @organization_id
    AND (@is_admin::boolean OR site_id = ANY (@site_ids::uuid[]) OR responsible_user_id = ANY (@user_ids::uuid[]))
    AND (sqlc.narg('site_id')::uuid IS NULL OR site_id = sqlc.narg('site_id'))
    AND (is_inside OR status = 'pending');

-- name: ListSelfAndDirectReportIDs :many
SELECT id FROM users WHERE organization_id = @organization_id AND (id = @user_id OR reporting_head_id = @user_id);
