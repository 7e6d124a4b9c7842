-- name: ListTimesheetUsers :many
SELECT users.id, full_name, email, active, deactivated_at, work_week,
    -- Year 1 is read as the zero time.
    coalesce((SELECT min(date) FROM attendance_days WHERE user_id = users.id), '0001-01-01')::date AS first_date
FROM users
WHERE users.organization_id = @organization_id
    AND (sqlc.narg(reporting_head_id)::uuid IS NULL OR reporting_head_id = sqlc.narg(reporting_head_id))
    AND (active OR deactivated_at >= @period_start::timestamptz)
    AND search_name LIKE fold_text(@name_pattern)
    AND (full_name, users.id) > (@cursor_name::text, @cursor_id::uuid)
ORDER BY full_name, users.id
LIMIT @row_limit::int;

-- name: ListTimesheetStoredDays :many
SELECT * FROM attendance_days
WHERE organization_id = @organization_id AND user_id = ANY (@user_ids::uuid[])
    AND date BETWEEN @from_date::date AND @to_date::date;

-- name: ListTimesheetLeaveDays :many
SELECT * FROM approved_leave_days
WHERE organization_id = @organization_id AND user_id = ANY (@user_ids::uuid[])
    AND date BETWEEN @from_date::date AND @to_date::date;

-- name: ListTimesheetPendingDays :many
SELECT DISTINCT user_id, date FROM pending_request_days
WHERE organization_id = @organization_id AND user_id = ANY (@user_ids::uuid[])
    AND date BETWEEN @from_date::date AND @to_date::date;

-- name: SumTimesheets :one
WITH members AS NOT MATERIALIZED (
    SELECT id FROM users
    WHERE users.organization_id = @organization_id
        AND (sqlc.narg(reporting_head_id)::uuid IS NULL OR reporting_head_id = sqlc.narg(reporting_head_id))
        AND (active OR deactivated_at >= @period_start::timestamptz)
)
SELECT
    (SELECT count(*) FROM members)::int AS user_count,
    (
        SELECT coalesce(sum(worked_minutes), 0) FROM attendance_days AS days
        WHERE days.organization_id = @organization_id AND days.user_id IN (SELECT id FROM members)
            AND days.date BETWEEN @from_date::date AND @to_date::date
    )::bigint AS worked_minutes,
    (
        SELECT count(DISTINCT (days.user_id, days.date)) FROM pending_request_days AS days
        WHERE days.organization_id = @organization_id AND days.user_id IN (SELECT id FROM members)
            AND days.date BETWEEN @from_date::date AND @to_date::date
    )::int AS pending_days;
