-- name: InsertAuditEntry :exec
INSERT INTO audit_entries (id, organization_id, at, actor_id, category, action, subject_id, summary)
VALUES (@id, @organization_id, sqlc.arg('at'), @actor_id, @category, @action, @subject_id, @summary);
