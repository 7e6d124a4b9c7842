-- name: GetGate :one
SELECT sqlc.embed(gates), sqlc.embed(sites)
FROM gates
JOIN sites ON sites.id = gates.site_id
WHERE gates.organization_id = @organization_id AND gates.id = @id;

-- name: ListGates :many
SELECT sqlc.embed(gates), sqlc.embed(sites)
FROM gates
JOIN sites ON sites.id = gates.site_id
WHERE gates.organization_id = @organization_id AND gates.archived_at IS NULL
    AND (sqlc.narg(site_id)::uuid IS NULL OR gates.site_id = sqlc.narg(site_id))
ORDER BY lower(sites.name), gates.created_at, lower(gates.name);

-- name: InsertGate :exec
INSERT INTO gates (
    id, organization_id, site_id, name, nfc_tag_id, qr_secret_encrypted,
    beacon_uuid, beacon_major, beacon_minor, created_by, created_at
) VALUES (
    @id, @organization_id, @site_id, @name, @nfc_tag_id, @qr_secret_encrypted,
    @beacon_uuid, @beacon_major, @beacon_minor, @created_by, @created_at
);

-- name: UpdateGate :exec
UPDATE gates
SET name = @name, nfc_tag_id = @nfc_tag_id,
    beacon_uuid = @beacon_uuid, beacon_major = @beacon_major, beacon_minor = @beacon_minor,
    qr_secret_encrypted = @qr_secret_encrypted, qr_rotated_at = @qr_rotated_at, archived_at = @archived_at
WHERE organization_id = @organization_id AND id = @id;

-- name: GetAnyGateSecret :one
SELECT qr_secret_encrypted FROM gates LIMIT 1;
