-- name: InsertLeaveRequest :exec
WITH request AS (
    INSERT INTO leave_requests (
        id, organization_id, user_id, type_id, start_date, end_date, half, days, reason_encrypted, created_at
    ) VALUES (
        @id, @organization_id, @user_id, @type_id, @start_date, @end_date, @half, @days, @reason_encrypted, @created_at
    )
    RETURNING id, organization_id, user_id
)
INSERT INTO leave_dates (organization_id, request_id, user_id, date, days)
SELECT request.organization_id, request.id, request.user_id, unnest(sqlc.arg(dates)::date[]), sqlc.arg(days_per_date)::float8
FROM request;

-- name: LockLeaveRequest :one
SELECT * FROM leave_requests WHERE organization_id = @organization_id AND id = @id FOR NO KEY UPDATE;

-- name: SetLeaveRequestStatus :exec
UPDATE leave_requests SET status = @status WHERE organization_id = @organization_id AND id = @id;

-- name: CancelLeaveRequests :exec
UPDATE leave_requests
SET status = 'cancelled', cancelled_by = @cancelled_by, cancellation_reason_encrypted = @reason_encrypted
WHERE organization_id = @organization_id AND id = ANY (sqlc.arg(ids)::uuid[]) AND status IN ('pending', 'approved');

-- name: ListPendingLeaveRequestIDs :many
SELECT id FROM leave_requests WHERE organization_id = @organization_id AND user_id = @user_id AND status = 'pending';

-- name: ListLeaveRequestIDs :many
SELECT id FROM leave_requests
WHERE organization_id = @organization_id AND user_id = @user_id
    AND (start_date, id) < (sqlc.arg(cursor_date)::date, sqlc.arg(cursor_id)::uuid)
ORDER BY start_date DESC, id DESC
LIMIT sqlc.arg(row_limit)::int;

-- name: ListLeaveRequestsByID :many
SELECT sqlc.embed(leave_requests), requester.full_name AS user_name, leave_types.name AS type_name,
    canceller.full_name AS cancelled_by_name
FROM leave_requests
JOIN users requester ON requester.id = leave_requests.user_id
JOIN leave_types ON leave_types.id = leave_requests.type_id
LEFT JOIN users canceller ON canceller.id = leave_requests.cancelled_by
WHERE leave_requests.organization_id = @organization_id AND leave_requests.id = ANY (sqlc.arg(ids)::uuid[])
ORDER BY leave_requests.start_date DESC, leave_requests.id DESC;

-- name: FindOverlappingLeave :one
-- Opposite halves of one date do not overlap. A NULL half is the whole day, which overlaps both.
SELECT leave_requests.* FROM leave_dates
JOIN leave_requests ON leave_requests.id = leave_dates.request_id
WHERE leave_dates.organization_id = @organization_id AND leave_dates.user_id = @user_id
    AND leave_dates.date = ANY (sqlc.arg(dates)::date[])
    AND leave_requests.status IN ('pending', 'approved')
    AND coalesce(leave_requests.half = sqlc.narg(half)::text, true)
ORDER BY leave_dates.date
LIMIT 1;

-- name: ListTeammateLeave :many
-- People without a reporting head count as one team, since the admins decide for all of them.
SELECT request.id AS request_id, away.full_name AS user_name, away.start_date, away.end_date, away.status
FROM leave_requests request
JOIN users requester ON requester.id = request.user_id
CROSS JOIN LATERAL (
    SELECT teammate.full_name, other.start_date, other.end_date, other.status
    FROM leave_requests other
    JOIN users teammate ON teammate.id = other.user_id
    WHERE other.organization_id = request.organization_id AND other.status IN ('pending', 'approved')
        AND other.end_date >= request.start_date AND other.start_date <= request.end_date
        AND teammate.active AND teammate.id <> requester.id
        AND (teammate.reporting_head_id = requester.reporting_head_id
            OR (teammate.reporting_head_id IS NULL AND requester.reporting_head_id IS NULL))
    ORDER BY other.start_date, teammate.full_name
    LIMIT 20
) away
WHERE request.organization_id = @organization_id AND request.id = ANY (sqlc.arg(ids)::uuid[])
    AND request.status = 'pending'
ORDER BY away.start_date, away.full_name;

-- name: ListLeaveBalances :many
-- Returns one row for every combination of the users, the years and the organization's types.
SELECT users.id AS user_id, years.year::int AS year, leave_types.id AS type_id, leave_types.name AS type_name,
    leave_types.archived_at, leave_types.annual_days,
    coalesce(adjusted.days, 0)::float8 AS adjustment_days,
    coalesce(requested.approved_days, 0)::float8 AS approved_days,
    coalesce(requested.pending_days, 0)::float8 AS pending_days
FROM users
JOIN leave_types ON leave_types.organization_id = users.organization_id
CROSS JOIN (SELECT generate_series(sqlc.arg(from_year)::int, sqlc.arg(to_year)::int) AS year) years
CROSS JOIN LATERAL (
    SELECT sum(leave_adjustments.days) AS days FROM leave_adjustments
    WHERE leave_adjustments.user_id = users.id AND leave_adjustments.type_id = leave_types.id
        AND leave_adjustments.year = years.year
) adjusted
CROSS JOIN LATERAL (
    SELECT sum(leave_dates.days) FILTER (WHERE leave_requests.status = 'approved') AS approved_days,
        sum(leave_dates.days) FILTER (WHERE leave_requests.status = 'pending') AS pending_days
    FROM leave_requests
    JOIN leave_dates ON leave_dates.request_id = leave_requests.id
    WHERE leave_requests.user_id = users.id AND leave_requests.type_id = leave_types.id
        AND extract(YEAR FROM leave_dates.date) = years.year
) requested
WHERE users.organization_id = @organization_id AND users.id = ANY (sqlc.arg(user_ids)::uuid[])
ORDER BY leave_types.annual_days DESC, lower(leave_types.name);

-- name: InsertLeaveAdjustment :exec
INSERT INTO leave_adjustments (id, organization_id, user_id, type_id, year, days, reason_encrypted, created_by, created_at)
VALUES (@id, @organization_id, @user_id, @type_id, @year, @days, @reason_encrypted, @created_by, @created_at);

-- name: GetLeaveAdjustment :one
SELECT * FROM leave_adjustment_details WHERE organization_id = @organization_id AND id = @id;

-- name: ListLeaveAdjustments :many
SELECT * FROM leave_adjustment_details
WHERE organization_id = @organization_id AND user_id = @user_id
    AND (created_at, id) < (sqlc.arg(cursor_at)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY created_at DESC, id DESC
LIMIT sqlc.arg(row_limit)::int;

-- name: ListPendingLeaveCosts :many
SELECT leave_requests.id AS request_id, leave_requests.user_id, leave_requests.type_id,
    extract(YEAR FROM leave_dates.date)::int AS year, sum(leave_dates.days)::float8 AS days
FROM leave_requests
JOIN leave_dates ON leave_dates.request_id = leave_requests.id
WHERE leave_requests.organization_id = @organization_id AND leave_requests.id = ANY (sqlc.arg(ids)::uuid[])
    AND leave_requests.status = 'pending'
GROUP BY leave_requests.id, year
ORDER BY year;
