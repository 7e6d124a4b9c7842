-- name: GetGate :one
SELECT sqlc.embed(gates), sqlc.embed(sites)
FROM gates
JOIN sites ON sites.id = gates.site_id
WHERE gates.organization_id = @organization_id AND gates.id = @id;
