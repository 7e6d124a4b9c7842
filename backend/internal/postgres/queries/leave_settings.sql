-- name: GetLeaveType :one
SELECT * FROM leave_types WHERE organization_id = @organization_id AND id = @id;

-- name: ListLeaveTypes :many
SELECT * FROM leave_types WHERE organization_id = @organization_id AND archived_at IS NULL
ORDER BY annual_days DESC, lower(name);

-- name: InsertLeaveType :one
INSERT INTO leave_types (id, organization_id, name, annual_days, created_by, created_at)
VALUES (@id, @organization_id, @name, @annual_days, @created_by, @created_at)
RETURNING *;

-- name: UpdateLeaveType :exec
UPDATE leave_types SET name = @name, annual_days = @annual_days, archived_at = @archived_at
WHERE organization_id = @organization_id AND id = @id;

-- name: GetHoliday :one
SELECT * FROM holidays WHERE organization_id = @organization_id AND id = @id;

-- name: ListHolidaysInRange :many
SELECT * FROM holidays
WHERE organization_id = @organization_id AND date >= @from_date AND date <= @to_date
ORDER BY date;

-- name: InsertHoliday :one
INSERT INTO holidays (id, organization_id, date, name, created_by)
VALUES (@id, @organization_id, @date, @name, @created_by)
RETURNING *;

-- name: DeleteHoliday :one
DELETE FROM holidays WHERE organization_id = @organization_id AND id = @id RETURNING *;
