-- name: ListAttendanceEditsSince :many
-- The corrections and marks that apply, in order of approval.
SELECT kind, author_id, date, in_at, out_at, requested_minutes, created_at
FROM attendance_requests
WHERE organization_id = @organization_id AND user_id = @user_id AND date >= (SELECT @from_date::date)
    AND status = 'approved' AND kind <> 'punchReview'
ORDER BY resolution_order;

-- name: GetAttendanceRequest :one
SELECT * FROM attendance_requests WHERE organization_id = @organization_id AND id = @id;

-- name: InsertAttendanceRequest :exec
INSERT INTO attendance_requests (
    id, organization_id, user_id, author_id, kind, date, in_at, out_at, requested_minutes,
    reason_encrypted, created_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11);

-- name: UpsertPunchReview :one
-- Returns the given id only when the date had no pending review.
INSERT INTO attendance_requests (id, organization_id, user_id, author_id, kind, date, review_reasons, created_at)
VALUES (@id, @organization_id, @user_id, @user_id, 'punchReview', @date, @review_reasons, @created_at)
ON CONFLICT (user_id, date, kind) WHERE status = 'pending' AND author_id = user_id
DO UPDATE SET review_reasons = excluded.review_reasons
RETURNING id;

-- name: ResolveAttendanceRequest :exec
UPDATE attendance_requests AS requests
SET status = @status, resolution_order = nextval('attendance_resolution_order'),
    recorded_status = days.status, recorded_first_in = days.first_in,
    recorded_last_out = days.last_out, recorded_minutes = days.worked_minutes
FROM attendance_requests AS pending
LEFT JOIN attendance_days AS days ON days.user_id = pending.user_id AND days.date = pending.date
WHERE requests.organization_id = @organization_id AND requests.id = @id
    AND requests.status = 'pending' AND pending.id = requests.id;

-- name: WithdrawAttendanceEdit :execrows
UPDATE attendance_requests SET status = 'cancelled'
WHERE organization_id = @organization_id AND id = @id AND status = 'approved';

-- name: ListPendingAttendanceRequests :many
SELECT id, kind, date FROM attendance_requests
WHERE organization_id = @organization_id AND user_id = @user_id AND status = 'pending'
ORDER BY kind;

-- name: ListAttendanceRequestIDs :many
SELECT id FROM attendance_requests
WHERE organization_id = @organization_id AND user_id = @user_id
    AND (created_at, id) < (@cursor_at::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::int;

-- name: ListAttendanceRequestIDsOnDate :many
SELECT id FROM attendance_requests
WHERE organization_id = @organization_id AND user_id = @user_id AND date = @date;

-- name: ListAttendanceRequestsByID :many
SELECT
    sqlc.embed(attendance_requests),
    users.full_name AS user_name, users.reporting_head_id, authors.full_name AS author_name,
    days.status AS day_status, days.first_in, days.last_out, days.worked_minutes
FROM attendance_requests
JOIN users ON users.id = attendance_requests.user_id
JOIN users AS authors ON authors.id = attendance_requests.author_id
LEFT JOIN attendance_days AS days ON days.user_id = attendance_requests.user_id AND days.date = attendance_requests.date
WHERE attendance_requests.organization_id = @organization_id AND attendance_requests.id = ANY (@ids::uuid[])
ORDER BY attendance_requests.created_at DESC, attendance_requests.id DESC;
