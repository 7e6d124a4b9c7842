-- name: GetUser :one
SELECT * FROM users WHERE organization_id = @organization_id AND id = @id;

-- name: LockUser :one
-- Serializes changes to one user's records without blocking foreign key checks.
SELECT * FROM users WHERE organization_id = @organization_id AND id = @id FOR NO KEY UPDATE;
