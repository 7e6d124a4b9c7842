-- name: ListAuditEntries :many
SELECT entries.*, actors.full_name AS actor_name
FROM audit_entries AS entries
LEFT JOIN users AS actors ON actors.id = entries.actor_id
WHERE entries.organization_id = @organization_id
    AND (sqlc.narg(category)::text IS NULL OR entries.category = sqlc.narg(category))
    AND (sqlc.narg(actor_id)::uuid IS NULL OR entries.actor_id = sqlc.narg(actor_id))
    AND (sqlc.narg(subject_id)::uuid IS NULL OR entries.subject_id = sqlc.narg(subject_id))
    AND entries.at >= @earliest_at
    AND (entries.at, entries.id) < (sqlc.arg(cursor_at)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY entries.at DESC, entries.id DESC
LIMIT sqlc.arg(row_limit)::int;
