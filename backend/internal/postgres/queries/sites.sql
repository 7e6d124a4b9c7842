-- name: GetSite :one
SELECT * FROM sites WHERE organization_id = @organization_id AND id = @id;
