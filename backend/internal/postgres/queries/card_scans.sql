-- name: LockCardByNumber :one
-- Locks the holder before the card, as an issue or a revocation does. A scan that waits here for a
-- revocation reads both rows as that revocation left them.
SELECT sqlc.embed(cards), holders.full_name, holders.roles, holders.active,
    heads.full_name AS reporting_head_name
FROM users AS holders
JOIN cards ON cards.user_id = holders.id
LEFT JOIN users AS heads ON heads.id = holders.reporting_head_id
WHERE cards.organization_id = @organization_id AND cards.card_number = @card_number
FOR NO KEY UPDATE OF holders, cards;

-- name: AcceptCardCode :exec
UPDATE cards SET last_accepted_step = @step, wrong_code_count = 0
WHERE organization_id = @organization_id AND id = @id;

-- name: CountWrongCardCode :exec
UPDATE cards SET wrong_code_count = @wrong_code_count, last_wrong_code_at = @now::timestamptz
WHERE organization_id = @organization_id AND id = @id;

-- name: InsertCardScan :exec
INSERT INTO card_scans (
    id, organization_id, card_id, user_id, guard_id, gate_id, site_id, method, at, denial_reason, direction
) VALUES (
    @id, @organization_id, @card_id, @user_id, @guard_id, @gate_id, @site_id, @method, @at,
    @denial_reason, @direction
);

-- name: GetRepeatedCardScan :one
SELECT * FROM card_scans
WHERE organization_id = @organization_id AND id = @id AND guard_id = @guard_id AND gate_id = @gate_id
    AND card_id IS NOT DISTINCT FROM sqlc.narg(card_id)::uuid;

-- name: ListCardScans :many
SELECT card_scans.id, at, method, denial_reason, direction, gates.name AS gate_name,
    guards.full_name AS guard_name
FROM card_scans
JOIN gates ON gates.id = card_scans.gate_id
JOIN users AS guards ON guards.id = card_scans.guard_id
WHERE card_scans.organization_id = @organization_id AND card_id = @card_id::uuid
    AND (at, card_scans.id) < (@cursor_at::timestamptz, @cursor_id::uuid)
ORDER BY at DESC, card_scans.id DESC
LIMIT @row_limit::int;
