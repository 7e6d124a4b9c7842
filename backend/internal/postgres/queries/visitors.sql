-- name: InsertVisitor :execrows
INSERT INTO visitors (
    id, organization_id, site_id, host_id, created_by, name, phone_encrypted, company, purpose,
    photo_id, walk_in, window_start, window_end, status, created_at
) VALUES (
    @id, @organization_id, @site_id, @host_id, @created_by, @name, @phone_encrypted, @company, @purpose,
    @photo_id, @walk_in, @window_start, @window_end, 'pending', @created_at
)
ON CONFLICT DO NOTHING;

-- name: ListVisitorsByID :many
SELECT
    sqlc.embed(visitors), sites.name AS site_name, creators.full_name AS creator_name,
    hosts.full_name AS host_name, hosts.reporting_head_id AS host_reporting_head_id
FROM visitors
JOIN sites ON sites.id = visitors.site_id
JOIN users AS hosts ON hosts.id = visitors.host_id
JOIN users AS creators ON creators.id = visitors.created_by
WHERE visitors.organization_id = @organization_id AND visitors.id = ANY (@ids::uuid[])
ORDER BY array_position(@ids::uuid[], visitors.id);

-- name: ListCurrentVisitorIDs :many
SELECT visitors.id
FROM visitors
WHERE visitors.organization_id = @organization_id
    AND (visitors.status = 'checkedIn' OR visitors.window_end > @start_of_today)
    AND CASE @view_name::text
        WHEN 'inside' THEN visitors.status = 'checkedIn'
        WHEN 'upcoming' THEN visitors.window_start >= @end_of_today::timestamptz
        ELSE visitors.window_start < @end_of_today::timestamptz
    END
    AND (
        @is_admin::boolean OR visitors.host_id = ANY (@readable_hosts::uuid[]) OR visitors.created_by = @user_id
        OR visitors.site_id = ANY (@site_ids::uuid[])
    )
    AND (sqlc.narg(site_id)::uuid IS NULL OR visitors.site_id = sqlc.narg(site_id))
    AND (visitors.search_text LIKE fold_text(@pattern) OR visitors.host_id = ANY (@matching_hosts::uuid[]))
    AND (visitors.list_rank, visitors.window_start, visitors.id)
        > (@cursor_rank::smallint, @cursor_at::timestamptz, @cursor_id::uuid)
ORDER BY visitors.list_rank, visitors.window_start, visitors.id
LIMIT @row_limit::int;

-- name: ListPastVisitorIDs :many
SELECT visitors.id
FROM visitors
WHERE visitors.organization_id = @organization_id
    AND visitors.status <> 'checkedIn' AND visitors.window_end <= @start_of_today
    AND (
        @is_admin::boolean OR visitors.host_id = ANY (@readable_hosts::uuid[]) OR visitors.created_by = @user_id
        OR visitors.site_id = ANY (@site_ids::uuid[])
    )
    AND (sqlc.narg(site_id)::uuid IS NULL OR visitors.site_id = sqlc.narg(site_id))
    AND (visitors.search_text LIKE fold_text(@pattern) OR visitors.host_id = ANY (@matching_hosts::uuid[]))
    AND (visitors.window_start, visitors.id) < (@cursor_at::timestamptz, @cursor_id::uuid)
ORDER BY visitors.window_start DESC, visitors.id DESC
LIMIT @row_limit::int;

-- name: ListMatchingHostIDs :many
SELECT id FROM users WHERE organization_id = @organization_id AND search_name LIKE fold_text(@pattern);

-- name: LockVisitor :exec
SELECT FROM visitors WHERE organization_id = @organization_id AND id = @id FOR NO KEY UPDATE;

-- name: LockVisitorByPassCode :one
SELECT id FROM visitors
WHERE organization_id = @organization_id AND pass_code_hmac = @pass_code_hmac
FOR NO KEY UPDATE;

-- name: GetVisitorByPassToken :one
-- The token is the only credential of the public pass page, so no organization scopes this query.
SELECT
    sqlc.embed(visitors), sites.name AS site_name, hosts.full_name AS host_name,
    organizations.name AS organization_name, organizations.timezone
FROM visitors
JOIN organizations ON organizations.id = visitors.organization_id
JOIN sites ON sites.id = visitors.site_id
JOIN users AS hosts ON hosts.id = visitors.host_id
WHERE visitors.pass_token_hmac = @pass_token_hmac;

-- name: IsPassCodeUsed :one
SELECT EXISTS (SELECT FROM visitors WHERE organization_id = @organization_id AND pass_code_hmac = @pass_code_hmac);

-- name: DecideVisitor :one
UPDATE visitors
SET status = @status,
    pass_code_encrypted = @pass_code_encrypted, pass_code_hmac = @pass_code_hmac,
    pass_token_encrypted = @pass_token_encrypted, pass_token_hmac = @pass_token_hmac
WHERE organization_id = @organization_id AND id = @id AND status = 'pending' AND window_end >= @now
RETURNING *;

-- name: ChangeVisitorStatuses :many
UPDATE visitors SET status = @status
WHERE organization_id = @organization_id AND id = ANY (@ids::uuid[]) AND status = ANY (@previous_statuses::text[])
RETURNING *;

-- name: SetVisitorPresence :exec
UPDATE visitors SET status = @status, in_at = @in_at, out_at = @out_at
WHERE organization_id = @organization_id AND id = @id;

-- name: ListFutureVisitorIDs :many
SELECT id FROM visitors WHERE organization_id = @organization_id AND host_id = @host_id AND window_end >= @now;

-- name: EndHostedVisitorWindows :many
UPDATE visitors SET window_end = greatest(@now::timestamptz, window_start + interval '1 microsecond')
WHERE organization_id = @organization_id AND host_id = @host_id
    AND status IN ('checkedIn', 'checkedOut') AND window_end > @now::timestamptz
RETURNING *;

-- name: ListVisitorsToExpire :many
SELECT organization_id, array_agg(id)::uuid[] AS ids
FROM visitors
WHERE status IN ('pending', 'approved') AND window_end < @now
GROUP BY organization_id;

-- name: ClaimOverstayingVisitors :many
UPDATE visitors SET overstay_alerted_at = @now::timestamptz
WHERE status = 'checkedIn' AND overstay_alerted_at IS NULL AND window_end < @now::timestamptz
RETURNING *;

-- name: ListSiteGuardIDs :many
SELECT users.id
FROM user_sites
JOIN users ON users.id = user_sites.user_id
WHERE user_sites.organization_id = @organization_id AND user_sites.site_id = @site_id
    AND users.active AND 'guard' = ANY (users.roles);

-- name: InsertVisitorEvent :execrows
INSERT INTO visitor_events (id, organization_id, visitor_id, site_id, gate_id, recorded_by, outcome, denial_reason, at)
VALUES (@id, @organization_id, @visitor_id, @site_id, @gate_id, @recorded_by, @outcome, @denial_reason, @at)
ON CONFLICT DO NOTHING;

-- name: GetVisitorEvent :one
SELECT * FROM visitor_events
WHERE organization_id = @organization_id AND id = @id AND visitor_id = @visitor_id AND recorded_by = @recorded_by;
