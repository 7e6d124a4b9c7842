CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Text as searches compare it: without case, accents or typographic apostrophes.
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
    AS $$ SELECT lower(public.unaccent('public.unaccent', value)) $$;

CREATE TABLE organizations (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    timezone text NOT NULL,
    auto_punch_out_hours integer NOT NULL DEFAULT 12 CHECK (auto_punch_out_hours BETWEEN 1 AND 24),
    geofence_required boolean NOT NULL DEFAULT true,
    standard_day_minutes integer NOT NULL DEFAULT 480 CHECK (standard_day_minutes BETWEEN 30 AND 1440),
    -- Visitor photos and punch coordinates are erased after this many days.
    retention_days integer NOT NULL DEFAULT 90 CHECK (retention_days BETWEEN 1 AND 3650),
    -- ISO weekdays: 1 is Monday, 7 is Sunday.
    work_week smallint[] NOT NULL DEFAULT '{1,2,3,4,5}'
        CHECK (cardinality(work_week) > 0 AND work_week <@ '{1,2,3,4,5,6,7}'),
    created_at timestamptz NOT NULL
);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id),
    full_name text NOT NULL,
    search_name text NOT NULL GENERATED ALWAYS AS (fold_text(full_name)) STORED,
    email text NOT NULL CONSTRAINT users_email_key UNIQUE CHECK (email = lower(btrim(email))),
    roles text[] NOT NULL
        CHECK (cardinality(roles) > 0 AND roles <@ '{employee,supervisor,guard,admin}'),
    reporting_head_id uuid CHECK (reporting_head_id <> id),
    -- NULL follows the organization's work week.
    work_week smallint[] CHECK (cardinality(work_week) > 0 AND work_week <@ '{1,2,3,4,5,6,7}'),
    active boolean NOT NULL DEFAULT true,
    invited_at timestamptz,
    first_signed_in_at timestamptz,
    deactivated_at timestamptz,
    created_by uuid,
    created_at timestamptz NOT NULL,
    UNIQUE (organization_id, id),
    FOREIGN KEY (organization_id, reporting_head_id) REFERENCES users (organization_id, id) DEFERRABLE,
    FOREIGN KEY (organization_id, created_by) REFERENCES users (organization_id, id) DEFERRABLE
);
CREATE INDEX users_name_idx ON users (organization_id, full_name, id);
CREATE INDEX users_reporting_head_idx ON users (reporting_head_id, full_name, id);
CREATE INDEX users_search_idx ON users USING gin (search_name gin_trgm_ops, email gin_trgm_ops);
CREATE INDEX users_approver_idx ON users (id) WHERE active AND roles && '{supervisor,admin}';
CREATE INDEX users_admin_idx ON users (organization_id) WHERE active AND 'admin' = ANY (roles);

CREATE TABLE sites (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id),
    name text NOT NULL,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    radius_m integer NOT NULL DEFAULT 150 CHECK (radius_m > 0),
    archived_at timestamptz,
    created_by uuid,
    created_at timestamptz NOT NULL,
    UNIQUE (organization_id, id),
    FOREIGN KEY (organization_id, created_by) REFERENCES users (organization_id, id)
);
CREATE UNIQUE INDEX sites_name_key ON sites (organization_id, lower(name)) WHERE archived_at IS NULL;

-- Archiving a site archives its gates, so a gate that is not archived is always usable.
CREATE TABLE gates (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    site_id uuid NOT NULL,
    name text NOT NULL,
    -- Upper-case hexadecimal without separators.
    nfc_tag_id text CHECK (nfc_tag_id ~ '^([0-9A-F]{2})+$'),
    qr_secret_encrypted bytea NOT NULL,
    beacon_uuid uuid,
    beacon_major integer CHECK (beacon_major BETWEEN 0 AND 65535),
    beacon_minor integer CHECK (beacon_minor BETWEEN 0 AND 65535),
    qr_rotated_at timestamptz,
    archived_at timestamptz,
    created_by uuid,
    created_at timestamptz NOT NULL,
    UNIQUE (organization_id, id),
    CHECK (num_nulls(beacon_uuid, beacon_major, beacon_minor) IN (0, 3)),
    FOREIGN KEY (organization_id, site_id) REFERENCES sites (organization_id, id),
    FOREIGN KEY (organization_id, created_by) REFERENCES users (organization_id, id)
);
CREATE UNIQUE INDEX gates_name_key ON gates (site_id, lower(name)) WHERE archived_at IS NULL;
CREATE UNIQUE INDEX gates_nfc_tag_key ON gates (organization_id, nfc_tag_id) WHERE archived_at IS NULL;
CREATE UNIQUE INDEX gates_beacon_key ON gates (organization_id, beacon_uuid, beacon_major, beacon_minor)
    WHERE archived_at IS NULL;

-- The sites at which a guard may act.
CREATE TABLE user_sites (
    organization_id uuid NOT NULL,
    user_id uuid NOT NULL,
    site_id uuid NOT NULL,
    PRIMARY KEY (user_id, site_id),
    FOREIGN KEY (organization_id, user_id) REFERENCES users (organization_id, id),
    FOREIGN KEY (organization_id, site_id) REFERENCES sites (organization_id, id)
);
CREATE INDEX user_sites_site_idx ON user_sites (site_id);

-- A user as screens show them. A reporting head who was deactivated or lost their role is hidden
-- rather than erased, so restoring the head restores their team.
CREATE VIEW user_profiles AS
SELECT
    users.id, users.organization_id, users.full_name, users.email, users.roles, users.work_week,
    users.search_name, users.active, users.invited_at, users.created_by, users.created_at,
    heads.id AS reporting_head_id,
    heads.full_name AS reporting_head_name,
    (CASE
        WHEN NOT users.active THEN 'deactivated'
        WHEN users.first_signed_in_at IS NULL THEN 'invited'
        ELSE 'active'
    END)::text AS status,
    ARRAY(SELECT site_id FROM user_sites WHERE user_id = users.id ORDER BY site_id)::uuid[] AS site_ids
FROM users
LEFT JOIN users AS heads
    ON heads.id = users.reporting_head_id AND heads.active AND heads.roles && '{supervisor,admin}';

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (organization_id, user_id) REFERENCES users (organization_id, id)
);
CREATE INDEX sessions_user_idx ON sessions (user_id);
CREATE INDEX sessions_expiry_idx ON sessions (expires_at);

-- Keyed by address, not by user: unknown addresses get a code too, so no reply reveals who is known.
CREATE TABLE sign_in_codes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email text NOT NULL,
    -- The IPv4 address or the IPv6 /64 that requested the code.
    client_network cidr NOT NULL,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    used_at timestamptz
);
CREATE INDEX sign_in_codes_email_idx ON sign_in_codes (email, id);

-- Mail is queued in the transaction that causes it, and its row is deleted on delivery.
CREATE TABLE outbox_messages (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    recipient text NOT NULL,
    subject text NOT NULL,
    body_encrypted bytea NOT NULL,
    is_bulk boolean NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX outbox_messages_due_idx ON outbox_messages (is_bulk, next_attempt_at, id);
