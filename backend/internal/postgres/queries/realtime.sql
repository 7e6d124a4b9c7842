-- name: ListReportingLines :many
SELECT id AS user_id, reporting_head_id::uuid AS reporting_head_id
FROM users
WHERE id = ANY (@user_ids::uuid[]) AND reporting_head_id IS NOT NULL;

-- name: NotifyChannel :exec
SELECT pg_notify(@channel::text, unnest(@payloads::text[]));
