-- name: FindGateByProof :many
SELECT
    gates.id, gates.name, gates.qr_secret_encrypted,
    gates.site_id, sites.name AS site_name, sites.lat, sites.lng, sites.radius_m
FROM gates
JOIN sites ON sites.id = gates.site_id
WHERE gates.organization_id = @organization_id AND gates.archived_at IS NULL AND (
    gates.id = sqlc.narg(gate_id)
    OR gates.nfc_tag_id = @nfc_tag_id
    OR (gates.beacon_uuid = @beacon_uuid AND gates.beacon_major = @beacon_major AND gates.beacon_minor = @beacon_minor)
);

-- name: ListPunchSites :many
SELECT * FROM sites WHERE organization_id = @organization_id AND archived_at IS NULL ORDER BY name;

-- name: ListPunchGates :many
SELECT id, site_id, name, beacon_uuid, beacon_major, beacon_minor
FROM gates
WHERE organization_id = @organization_id AND archived_at IS NULL
ORDER BY name;

-- name: ListAccessEventsSince :many
-- The bound on at selects the index range. No time zone is more than 14 hours ahead of UTC.
SELECT * FROM access_events
WHERE organization_id = @organization_id AND user_id = @user_id
    AND work_date >= @from_date::date AND at >= (SELECT timezone('UTC', sqlc.arg(from_date)::date - interval '14 hours'));

-- name: ListLatestAccessEvents :many
-- The events of the work date of the user's last punch.
SELECT events.*
FROM (
    SELECT punches.work_date FROM access_events AS punches
    WHERE punches.organization_id = @organization_id AND punches.user_id = @user_id
        AND punches.source <> 'auto' AND punches.review_status IS DISTINCT FROM 'rejected'
    ORDER BY punches.at DESC
    LIMIT 1
) AS latest
JOIN access_events AS events ON events.user_id = @user_id AND events.work_date >= latest.work_date
    AND events.at >= timezone('UTC', latest.work_date - interval '14 hours');

-- name: GetAccessEvent :one
SELECT sqlc.embed(access_events), gates.name AS gate_name, sites.name AS site_name
FROM access_events
JOIN gates ON gates.id = access_events.gate_id
JOIN sites ON sites.id = access_events.site_id
WHERE access_events.organization_id = @organization_id AND access_events.user_id = @user_id AND access_events.id = @id;

-- name: ListAccessEventsOnDate :many
SELECT sqlc.embed(access_events), gates.name AS gate_name, sqlc.embed(sites)
FROM access_events
JOIN gates ON gates.id = access_events.gate_id
JOIN sites ON sites.id = access_events.site_id
WHERE access_events.organization_id = @organization_id AND access_events.user_id = @user_id
    AND access_events.work_date = @date::date
    AND access_events.at >= timezone('UTC', sqlc.arg(date)::date - interval '14 hours')
    AND access_events.at < timezone('UTC', sqlc.arg(date)::date + interval '4 days')
    AND access_events.outcome IN ('counted', 'missingIn')
ORDER BY access_events.at, access_events.id;

-- name: GetOriginalPunchID :one
-- Returns the punch with the given id, or the earlier punch that it duplicates.
SELECT originals.id
FROM access_events AS punches
JOIN access_events AS originals ON originals.user_id = punches.user_id AND originals.at <= punches.at
WHERE punches.organization_id = @organization_id AND punches.user_id = @user_id AND punches.id = @id
    AND (originals.at, originals.id) <= (punches.at, punches.id)
    AND originals.outcome <> 'duplicate' AND originals.source <> 'auto'
    AND (originals.review_status IS DISTINCT FROM 'rejected' OR punches.review_status = 'rejected')
ORDER BY originals.at DESC, originals.id DESC
LIMIT 1;

-- name: InsertAccessEvent :exec
INSERT INTO access_events (
    id, organization_id, user_id, gate_id, site_id, at, local_date, limit_hours, method, source,
    requested_direction, offline_queued, card_scan, location_encrypted, location_status,
    review_reasons, review_status, direction, outcome, work_date
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20);

-- name: UpdateAccessEvent :exec
UPDATE access_events
SET limit_hours = @limit_hours, review_status = @review_status,
    direction = @direction, outcome = @outcome, work_date = @work_date
WHERE organization_id = @organization_id AND id = @id;

-- name: ErasePunchLocations :execrows
UPDATE access_events SET location_encrypted = NULL
WHERE id = ANY (ARRAY(
    SELECT expired.id
    FROM organizations, LATERAL (
        SELECT events.id FROM access_events AS events
        WHERE events.organization_id = organizations.id AND events.location_encrypted IS NOT NULL
            AND events.at < sqlc.arg(now)::timestamptz - make_interval(days => organizations.retention_days)
        ORDER BY events.at
        LIMIT @row_limit::int
    ) AS expired
));
