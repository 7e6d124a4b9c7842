-- name: GetSite :one
SELECT * FROM sites WHERE organization_id = @organization_id AND id = @id;

-- name: ListSites :many
SELECT * FROM sites WHERE organization_id = @organization_id AND archived_at IS NULL ORDER BY lower(name);

-- name: ListSiteGates :many
SELECT id, site_id, name FROM gates
WHERE organization_id = @organization_id AND site_id = ANY (sqlc.arg(site_ids)::uuid[]) AND archived_at IS NULL
ORDER BY created_at, lower(name);

-- name: InsertSite :one
INSERT INTO sites (id, organization_id, name, lat, lng, radius_m, created_by, created_at)
VALUES (@id, @organization_id, @name, @lat, @lng, @radius_m, @created_by, @created_at)
RETURNING *;

-- name: UpdateSite :exec
UPDATE sites SET name = @name, lat = @lat, lng = @lng, radius_m = @radius_m
WHERE organization_id = @organization_id AND id = @id;

-- name: ArchiveSite :one
WITH archived_gates AS (
    UPDATE gates SET archived_at = sqlc.arg(now)::timestamptz
    WHERE gates.organization_id = @organization_id AND gates.site_id = @id AND gates.archived_at IS NULL
), removed_assignments AS (
    DELETE FROM user_sites WHERE user_sites.organization_id = @organization_id AND user_sites.site_id = @id
)
UPDATE sites SET archived_at = sqlc.arg(now)::timestamptz
WHERE sites.organization_id = @organization_id AND sites.id = @id
RETURNING sites.*;
