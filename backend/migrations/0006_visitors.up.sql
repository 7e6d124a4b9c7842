-- A photo is uploaded before its visit is created, so a rejected file creates no visit.
CREATE TABLE visitor_photos (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id),
    uploaded_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (organization_id, id),
    FOREIGN KEY (organization_id, uploaded_by) REFERENCES users (organization_id, id)
);

-- One row per visit. Unless the host approved it on creation, it has an approvals row with its id.
CREATE TABLE visitors (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id),
    site_id uuid NOT NULL,
    host_id uuid NOT NULL,
    created_by uuid NOT NULL,
    name text NOT NULL,
    phone_encrypted bytea NOT NULL,
    company text NOT NULL,
    purpose text NOT NULL,
    -- The leading space lets one pattern match the start of any word.
    search_text text NOT NULL GENERATED ALWAYS AS (fold_text(' ' || name || ' ' || company)) STORED,
    photo_id uuid CONSTRAINT visitors_photo_key UNIQUE,
    walk_in boolean NOT NULL,
    window_start timestamptz NOT NULL,
    window_end timestamptz NOT NULL,
    status text NOT NULL CHECK (status IN (
        'pending', 'approved', 'rejected', 'cancelled', 'checkedIn', 'checkedOut', 'expired'
    )),
    -- Lists show visitors inside first, then expected ones, then the rest.
    list_rank smallint NOT NULL GENERATED ALWAYS AS (
        CASE WHEN status = 'checkedIn' THEN 1 WHEN status IN ('pending', 'approved') THEN 2 ELSE 3 END
    ) STORED,
    pass_code_encrypted bytea,
    pass_code_hmac bytea,
    pass_token_encrypted bytea,
    pass_token_hmac bytea UNIQUE,
    -- The latest check-in, and the check-out that followed it.
    in_at timestamptz,
    out_at timestamptz,
    overstay_alerted_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK (window_end > window_start),
    CHECK ((status = 'checkedIn') = (in_at IS NOT NULL AND out_at IS NULL)),
    UNIQUE (organization_id, id),
    UNIQUE (organization_id, pass_code_hmac),
    FOREIGN KEY (organization_id, site_id) REFERENCES sites (organization_id, id),
    FOREIGN KEY (organization_id, host_id) REFERENCES users (organization_id, id),
    FOREIGN KEY (organization_id, created_by) REFERENCES users (organization_id, id),
    FOREIGN KEY (organization_id, photo_id) REFERENCES visitor_photos (organization_id, id)
);

CREATE INDEX visitors_window_start_idx ON visitors (organization_id, window_start, id);
CREATE INDEX visitors_window_end_idx ON visitors (organization_id, window_end);
CREATE INDEX visitors_host_idx ON visitors (host_id, window_start, id);
CREATE INDEX visitors_creator_idx ON visitors (created_by, window_start, id);
CREATE INDEX visitors_site_idx ON visitors (site_id, window_start, id);
CREATE INDEX visitors_search_idx ON visitors USING gin (search_text gin_trgm_ops);
CREATE INDEX visitors_inside_idx ON visitors (organization_id, site_id) WHERE status = 'checkedIn';
CREATE INDEX visitors_expiry_idx ON visitors (window_end) WHERE status IN ('pending', 'approved');

-- One row per scan or check-out, keyed by the client's id so that a retry repeats the outcome.
CREATE TABLE visitor_events (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id),
    visitor_id uuid NOT NULL,
    site_id uuid NOT NULL,
    -- Null for a check-out from the list.
    gate_id uuid,
    recorded_by uuid NOT NULL,
    outcome text NOT NULL CHECK (outcome IN ('checkedIn', 'checkedOut', 'unchanged', 'verified', 'denied')),
    denial_reason text,
    at timestamptz NOT NULL,
    CHECK ((denial_reason IS NOT NULL) = (outcome = 'denied')),
    FOREIGN KEY (organization_id, visitor_id) REFERENCES visitors (organization_id, id),
    FOREIGN KEY (organization_id, site_id) REFERENCES sites (organization_id, id),
    FOREIGN KEY (organization_id, gate_id) REFERENCES gates (organization_id, id),
    FOREIGN KEY (organization_id, recorded_by) REFERENCES users (organization_id, id)
);

CREATE INDEX visitor_events_feed_idx ON visitor_events (organization_id, at DESC, id DESC);
CREATE INDEX visitor_events_visitor_idx ON visitor_events (visitor_id, at);
