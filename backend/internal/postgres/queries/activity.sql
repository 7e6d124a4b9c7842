-- name: ListSitePunchIDs :many
-- Takes a page from each site's index, so the cost does not depend on the length of the history.
SELECT events.id
FROM sites, LATERAL (
    SELECT candidates.id, candidates.at FROM access_events AS candidates
    WHERE candidates.site_id = sites.id AND candidates.at <= @cursor_at::timestamptz
        AND (candidates.at < @cursor_at::timestamptz OR candidates.id < @cursor_id::uuid)
        AND candidates.outcome IN ('counted', 'missingIn')
    ORDER BY candidates.at DESC, candidates.id DESC
    LIMIT @row_limit::int
) AS events
WHERE sites.organization_id = @organization_id AND (sqlc.narg(site_id)::uuid IS NULL OR sites.id = sqlc.narg(site_id))
ORDER BY events.at DESC, events.id DESC
LIMIT @row_limit::int;

-- name: ListUserPunchIDs :many
-- Takes a page from each user's index, for the same reason.
SELECT events.id
FROM unnest(@user_ids::uuid[]) AS readable_id, LATERAL (
    SELECT candidates.id, candidates.at FROM access_events AS candidates
    WHERE candidates.user_id = readable_id AND candidates.at <= @cursor_at::timestamptz
        AND (candidates.at < @cursor_at::timestamptz OR candidates.id < @cursor_id::uuid)
        AND candidates.outcome IN ('counted', 'missingIn')
        AND (sqlc.narg(site_id)::uuid IS NULL OR candidates.site_id = sqlc.narg(site_id))
    ORDER BY candidates.at DESC, candidates.id DESC
    LIMIT @row_limit::int
) AS events
ORDER BY events.at DESC, events.id DESC
LIMIT @row_limit::int;

-- name: ListPunchActivity :many
SELECT
    events.id, events.at, sites.name AS site_name, gates.name AS gate_name, events.user_id,
    users.full_name AS user_name, events.direction, events.method, events.source, events.card_scan, events.work_date
FROM access_events AS events
JOIN users ON users.id = events.user_id
JOIN gates ON gates.id = events.gate_id
JOIN sites ON sites.id = events.site_id
WHERE events.organization_id = @organization_id AND events.id = ANY (@ids::uuid[]);

-- name: ListVisitorActivity :many
SELECT
    events.id, events.at, sites.name AS site_name, gates.name AS gate_name,
    events.visitor_id, visitors.name, hosts.full_name AS host_name, events.outcome, events.denial_reason
FROM visitor_events AS events
JOIN visitors ON visitors.id = events.visitor_id
JOIN users AS hosts ON hosts.id = visitors.host_id
JOIN sites ON sites.id = events.site_id
LEFT JOIN gates ON gates.id = events.gate_id
WHERE events.organization_id = @organization_id AND events.outcome = ANY (@outcomes::text[])
    AND (
        @is_admin::boolean OR visitors.host_id = ANY (@user_ids::uuid[]) OR visitors.created_by = @user_id
        OR visitors.site_id = ANY (@site_ids::uuid[])
    )
    AND (sqlc.narg(site_id)::uuid IS NULL OR events.site_id = sqlc.narg(site_id))
    AND (events.at, events.id) < (@cursor_at::timestamptz, @cursor_id::uuid) AND events.at >= @since::timestamptz
ORDER BY events.at DESC, events.id DESC
LIMIT @row_limit::int;

-- name: ListVehicleActivity :many
SELECT logs.id, logs.at, sites.name AS site_name, gates.name AS gate_name, logs.plate, logs.type, logs.direction, logs.status
FROM vehicle_logs AS logs
JOIN sites ON sites.id = logs.site_id
JOIN gates ON gates.id = logs.gate_id
WHERE logs.organization_id = @organization_id
    AND (@is_admin::boolean OR logs.responsible_user_id = ANY (@user_ids::uuid[]) OR logs.site_id = ANY (@site_ids::uuid[]))
    AND (sqlc.narg(site_id)::uuid IS NULL OR logs.site_id = sqlc.narg(site_id))
    AND (logs.at, logs.id) < (@cursor_at::timestamptz, @cursor_id::uuid) AND logs.at >= @since::timestamptz
ORDER BY logs.at DESC, logs.id DESC
LIMIT @row_limit::int;

-- name: ListCardDenialActivity :many
SELECT
    scans.id, scans.at, sites.name AS site_name, gates.name AS gate_name,
    scans.card_id, holders.full_name AS holder_name, scans.denial_reason
FROM card_scans AS scans
JOIN sites ON sites.id = scans.site_id
JOIN gates ON gates.id = scans.gate_id
LEFT JOIN users AS holders ON holders.id = scans.user_id
WHERE scans.organization_id = @organization_id AND scans.denial_reason IS NOT NULL
    AND (@is_admin::boolean OR scans.user_id = ANY (@user_ids::uuid[]) OR scans.site_id = ANY (@site_ids::uuid[]))
    AND (sqlc.narg(site_id)::uuid IS NULL OR scans.site_id = sqlc.narg(site_id))
    AND (scans.at, scans.id) < (@cursor_at::timestamptz, @cursor_id::uuid) AND scans.at >= @since::timestamptz
ORDER BY scans.at DESC, scans.id DESC
LIMIT @row_limit::int;
