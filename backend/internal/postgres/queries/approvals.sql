-- name: InsertApproval :execrows
INSERT INTO approvals (
    id, organization_id, kind, requester_id, routing_user_id, summary, is_urgent, created_at, escalates_at
) VALUES (
    @id, @organization_id, @kind, @requester_id, @routing_user_id, @summary, @is_urgent, @created_at, @escalates_at
)
ON CONFLICT (id) DO NOTHING;

-- name: LockApprovalRequester :exec
SELECT FROM users
JOIN approvals ON approvals.requester_id = users.id
WHERE approvals.organization_id = @organization_id AND approvals.id = @id
FOR NO KEY UPDATE OF users;

-- name: LockApproval :one
SELECT sqlc.embed(approvals), routing_users.full_name AS routing_user_name
FROM approvals
JOIN users AS routing_users ON routing_users.id = approvals.routing_user_id
WHERE approvals.organization_id = @organization_id AND approvals.id = @id
FOR NO KEY UPDATE OF approvals;

-- name: ListApprovers :many
SELECT approval_routes.approval_id, users.id AS user_id, users.full_name
FROM approval_routes
JOIN users ON users.id = approval_routes.user_id
WHERE approval_routes.organization_id = @organization_id
    AND approval_routes.approval_id = ANY (@ids::uuid[])
    AND approval_routes.routed_at <= @now::timestamptz
ORDER BY approval_routes.routed_at, users.full_name;

-- name: ListApprovalsToNotify :many
SELECT DISTINCT organization_id, approval_id
FROM approval_routes
WHERE status = 'pending' AND routed_at <= @now::timestamptz AND user_id <> ALL (notified_user_ids);

-- name: SetNotifiedApprovers :exec
UPDATE approvals SET notified_user_ids = @user_ids::uuid[]
WHERE organization_id = @organization_id AND id = @id;

-- name: DecideApproval :exec
UPDATE approvals
SET status = @status, approver_id = @approver_id::uuid, decided_at = @decided_at::timestamptz,
    comment_encrypted = @comment_encrypted
WHERE organization_id = @organization_id AND id = @id;

-- name: CancelApprovals :many
UPDATE approvals SET status = 'cancelled'
WHERE organization_id = @organization_id AND id = ANY (@ids::uuid[]) AND status = 'pending'
RETURNING id;

-- name: ListApprovalsByID :many
SELECT
    sqlc.embed(approvals),
    requesters.full_name AS requester_name,
    routing_users.full_name AS routing_user_name,
    coalesce(approvers.full_name, '')::text AS approver_name
FROM approvals
JOIN users AS requesters ON requesters.id = approvals.requester_id
JOIN users AS routing_users ON routing_users.id = approvals.routing_user_id
LEFT JOIN users AS approvers ON approvers.id = approvals.approver_id
WHERE approvals.organization_id = @organization_id AND approvals.id = ANY (@ids::uuid[]);

-- name: ListPendingApprovals :many
SELECT approval_id
FROM approval_routes
WHERE organization_id = @organization_id AND user_id = @user_id::uuid
    AND status = 'pending' AND routed_at <= @now::timestamptz
    AND @kind::text IN ('', kind)
    AND (created_at, approval_id) < (@cursor_at::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, approval_id DESC
LIMIT @row_limit::int;

-- name: CountPendingApprovals :many
SELECT kind, count(*)::int AS pending_count
FROM approval_routes
WHERE organization_id = @organization_id AND user_id = @user_id::uuid
    AND status = 'pending' AND routed_at <= @now::timestamptz
GROUP BY kind;

-- name: ListDecidedApprovals :many
SELECT id
FROM approvals
WHERE organization_id = @organization_id AND approver_id = @user_id::uuid
    AND @kind::text IN ('', kind)
    AND (decided_at, id) < (@cursor_at::timestamptz, @cursor_id::uuid)
ORDER BY decided_at DESC, id DESC
LIMIT @row_limit::int;
