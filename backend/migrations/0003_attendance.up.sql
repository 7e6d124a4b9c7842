-- Every valid punch, and the automatic outs. Rows are never deleted.
CREATE TABLE access_events (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    user_id uuid NOT NULL,
    gate_id uuid NOT NULL,
    site_id uuid NOT NULL,
    at timestamptz NOT NULL,
    -- The policy at the time of the punch, so that a later change of time zone or limit does not
    -- rewrite history.
    local_date date NOT NULL,
    limit_hours integer NOT NULL,
    method text NOT NULL,
    source text NOT NULL,
    -- NULL flips the state.
    requested_direction text,
    offline_queued boolean NOT NULL DEFAULT false,
    card_scan boolean NOT NULL DEFAULT false,
    location_encrypted bytea,
    location_status text,
    review_reasons text[] NOT NULL DEFAULT '{}',
    -- NULL, pending, approved or rejected. A rejected punch is void: no day is derived from it.
    review_status text,
    -- Derived with the days, and rewritten when a late punch changes them. The outcome is counted,
    -- missingIn, duplicate or superseded; lists show only the first two.
    direction text NOT NULL,
    outcome text NOT NULL,
    work_date date NOT NULL,
    FOREIGN KEY (organization_id, user_id) REFERENCES users (organization_id, id),
    FOREIGN KEY (organization_id, gate_id) REFERENCES gates (organization_id, id)
);
CREATE INDEX access_events_user_idx ON access_events (user_id, at);
CREATE INDEX access_events_site_idx ON access_events (site_id, at);
CREATE INDEX access_events_location_idx ON access_events (at) WHERE location_encrypted IS NOT NULL;

CREATE SEQUENCE attendance_resolution_order;

-- A request that needs a decision has an approvals row with the same id.
CREATE TABLE attendance_requests (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    user_id uuid NOT NULL,
    author_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('correction', 'supervisorMark', 'punchReview')),
    date date NOT NULL,
    in_at timestamptz,
    out_at timestamptz,
    -- From in_at to out_at, or the standard day for a mark without times.
    requested_minutes integer,
    reason_encrypted bytea,
    review_reasons text[] NOT NULL DEFAULT '{}',
    status text NOT NULL DEFAULT 'pending'
        CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
    -- Of two overlapping corrections, the one approved later wins.
    resolution_order bigint,
    -- The day as it stood when the request left the pending status.
    recorded_status text,
    recorded_first_in timestamptz,
    recorded_last_out timestamptz,
    recorded_minutes integer,
    created_at timestamptz NOT NULL,
    CHECK (out_at > in_at AND (in_at IS NULL) = (out_at IS NULL)),
    CHECK (kind <> 'correction' OR in_at IS NOT NULL),
    CHECK ((kind = 'punchReview') = (requested_minutes IS NULL)),
    FOREIGN KEY (organization_id, user_id) REFERENCES users (organization_id, id),
    FOREIGN KEY (organization_id, author_id) REFERENCES users (organization_id, id)
);
CREATE INDEX attendance_requests_user_idx ON attendance_requests (user_id, date);
CREATE UNIQUE INDEX attendance_requests_pending_key ON attendance_requests (user_id, date, kind)
    WHERE status = 'pending' AND author_id = user_id;
CREATE UNIQUE INDEX attendance_requests_mark_key ON attendance_requests (user_id, date)
    WHERE kind = 'supervisorMark' AND status <> 'cancelled';

-- The worked and marked days, derived from the two tables above. Leave and absence are added when
-- days are read.
CREATE TABLE attendance_days (
    organization_id uuid NOT NULL,
    user_id uuid NOT NULL,
    date date NOT NULL,
    -- present, autoOut or corrected.
    status text NOT NULL,
    source text NOT NULL,
    first_in timestamptz,
    last_out timestamptz,
    worked_minutes integer NOT NULL,
    -- The open interval's start, and the time after which it counts as closed.
    open_since timestamptz,
    auto_out_at timestamptz,
    -- An interval is past its limit, and the job has not recorded its automatic out yet.
    has_unrecorded_auto_out boolean NOT NULL DEFAULT false,
    -- The site of the latest in.
    site_id uuid,
    -- The supervisor or admin whose mark or correction applies.
    editor_id uuid,
    PRIMARY KEY (user_id, date),
    FOREIGN KEY (organization_id, user_id) REFERENCES users (organization_id, id)
);
CREATE INDEX attendance_days_date_idx ON attendance_days (organization_id, date, site_id);
CREATE INDEX attendance_days_open_idx ON attendance_days (organization_id, date)
    WHERE open_since IS NOT NULL OR has_unrecorded_auto_out;

-- The site of each person's latest in, under which site filters list them until they punch again.
CREATE TABLE latest_punch_sites (
    organization_id uuid NOT NULL,
    user_id uuid PRIMARY KEY,
    site_id uuid NOT NULL,
    FOREIGN KEY (organization_id, user_id) REFERENCES users (organization_id, id),
    FOREIGN KEY (organization_id, site_id) REFERENCES sites (organization_id, id)
);
