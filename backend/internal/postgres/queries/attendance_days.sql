-- name: LockAttendanceUser :exec
SELECT FROM users WHERE organization_id = @organization_id AND id = @id FOR NO KEY UPDATE;

-- name: ListAttendanceDaysSince :many
SELECT * FROM attendance_days
WHERE organization_id = @organization_id AND user_id = @user_id AND date >= (SELECT @from_date::date);

-- name: UpsertAttendanceDay :exec
INSERT INTO attendance_days (
    organization_id, user_id, date, status, source, first_in, last_out, worked_minutes,
    open_since, auto_out_at, has_unrecorded_auto_out, site_id, editor_id
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
ON CONFLICT (user_id, date) DO UPDATE SET
    status = excluded.status, source = excluded.source, first_in = excluded.first_in,
    last_out = excluded.last_out, worked_minutes = excluded.worked_minutes,
    open_since = excluded.open_since, auto_out_at = excluded.auto_out_at,
    has_unrecorded_auto_out = excluded.has_unrecorded_auto_out,
    site_id = excluded.site_id, editor_id = excluded.editor_id;

-- name: DeleteAttendanceDay :exec
DELETE FROM attendance_days WHERE organization_id = @organization_id AND user_id = @user_id AND date = @date;

-- name: UpsertLatestPunchSite :exec
INSERT INTO latest_punch_sites (organization_id, user_id, site_id) VALUES ($1, $2, $3)
ON CONFLICT (user_id) DO UPDATE SET site_id = excluded.site_id;

-- name: ListUsersDueAutoOut :many
-- Also lists those whose open interval has a limit that the policy no longer has.
SELECT
    days.organization_id, days.user_id, min(days.date)::date AS date,
    organizations.timezone, organizations.auto_punch_out_hours
FROM attendance_days AS days
JOIN organizations ON organizations.id = days.organization_id
WHERE days.has_unrecorded_auto_out OR (days.open_since IS NOT NULL AND (
    days.auto_out_at < @now::timestamptz
    OR days.auto_out_at <> days.open_since + make_interval(hours => organizations.auto_punch_out_hours)
))
GROUP BY days.organization_id, days.user_id, organizations.id;

-- name: ListAllUserIDs :many
SELECT organization_id, id FROM users ORDER BY id;

-- name: ListAttendanceDays :many
SELECT sqlc.embed(attendance_days), editors.full_name AS editor_name
FROM attendance_days
LEFT JOIN users AS editors ON editors.id = attendance_days.editor_id
WHERE attendance_days.organization_id = @organization_id AND attendance_days.user_id = @user_id
    AND attendance_days.date BETWEEN @from_date AND @to_date;

-- name: GetFirstAttendanceDate :one
SELECT date FROM attendance_days
WHERE organization_id = @organization_id AND user_id = @user_id
ORDER BY date
LIMIT 1;

-- name: ListApprovedLeaveDays :many
SELECT * FROM approved_leave_days
WHERE organization_id = @organization_id AND user_id = @user_id AND date BETWEEN @from_date AND @to_date;

-- name: ListHolidayDatesBetween :many
SELECT date FROM holidays WHERE organization_id = @organization_id AND date BETWEEN @from_date AND @to_date;
