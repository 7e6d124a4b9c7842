-- name: ListUsersByEmail :many
-- Not scoped by organization, because an email is unique per server.
SELECT * FROM users WHERE email = ANY (@emails::text[]);

-- name: DeferUserReferenceChecks :exec
SET CONSTRAINTS ALL DEFERRED;

-- name: AnalyzeUserKeys :exec
ANALYZE users (organization_id, id);

-- name: InsertImportedUsers :exec
INSERT INTO users (id, organization_id, full_name, email, roles, reporting_head_id, invited_at, created_by, created_at)
SELECT
    imported.id, @organization_id, imported.full_name, imported.email, string_to_array(imported.role_list, ','),
    nullif(imported.reporting_head_id, '00000000-0000-0000-0000-000000000000'),
    @now::timestamptz, @created_by::uuid, @now::timestamptz
FROM (
    SELECT
        unnest(@ids::uuid[]) AS id, unnest(@full_names::text[]) AS full_name, unnest(@emails::text[]) AS email,
        unnest(@role_lists::text[]) AS role_list, unnest(@reporting_heads::uuid[]) AS reporting_head_id
) AS imported;

-- name: InsertImportedUserSites :exec
INSERT INTO user_sites (organization_id, user_id, site_id)
SELECT @organization_id, unnest(@user_ids::uuid[]), unnest(@site_ids::uuid[]);

-- name: InsertOpeningBalances :exec
-- Stores the adjustment that turns the type's annual days into each user's opening balance.
INSERT INTO leave_adjustments (id, organization_id, user_id, type_id, year, days, reason_encrypted, created_by, created_at)
SELECT
    gen_random_uuid(), leave_types.organization_id, opening.user_id, leave_types.id, @year,
    opening.days - leave_types.annual_days, @reason_encrypted, @created_by::uuid, @now::timestamptz
FROM leave_types, (SELECT unnest(@user_ids::uuid[]) AS user_id, unnest(@days::float8[]) AS days) AS opening
WHERE leave_types.organization_id = @organization_id AND leave_types.id = @type_id
    AND opening.days <> leave_types.annual_days;
