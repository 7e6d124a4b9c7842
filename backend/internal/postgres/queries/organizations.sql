-- name: CreateOrganization :one
INSERT INTO organizations (id, name, timezone, created_at)
VALUES (@id, @name, @timezone, @created_at)
RETURNING *;

-- name: GetOrganization :one
SELECT * FROM organizations WHERE id = @id;
