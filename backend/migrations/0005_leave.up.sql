CREATE TABLE leave_types (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id),
    name text NOT NULL,
    annual_days double precision NOT NULL CHECK (annual_days BETWEEN 0 AND 366),
    archived_at timestamptz,
    created_by uuid,
    created_at timestamptz NOT NULL,
    UNIQUE (organization_id, id),
    FOREIGN KEY (organization_id, created_by) REFERENCES users (organization_id, id)
);
CREATE UNIQUE INDEX leave_types_name_key ON leave_types (organization_id, lower(name))
    WHERE archived_at IS NULL;

-- The decision is in the approvals row with the same id.
CREATE TABLE leave_requests (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    user_id uuid NOT NULL,
    type_id uuid NOT NULL,
    start_date date NOT NULL,
    end_date date NOT NULL CHECK (end_date >= start_date),
    -- NULL for whole days.
    half text CHECK (half IN ('first', 'second')),
    days double precision NOT NULL CHECK (days > 0),
    reason_encrypted bytea,
    status text NOT NULL DEFAULT 'pending'
        CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
    cancelled_by uuid,
    cancellation_reason_encrypted bytea,
    created_at timestamptz NOT NULL,
    UNIQUE (organization_id, id),
    CHECK (half IS NULL OR start_date = end_date),
    FOREIGN KEY (organization_id, cancelled_by) REFERENCES users (organization_id, id),
    FOREIGN KEY (organization_id, user_id) REFERENCES users (organization_id, id),
    FOREIGN KEY (organization_id, type_id) REFERENCES leave_types (organization_id, id)
);
CREATE INDEX leave_requests_user_idx ON leave_requests (user_id, start_date, id);
CREATE INDEX leave_requests_end_date_idx ON leave_requests (organization_id, end_date)
    WHERE status IN ('pending', 'approved');

-- The dates a request was counted on, which later holidays and work weeks do not change.
CREATE TABLE leave_dates (
    organization_id uuid NOT NULL,
    request_id uuid NOT NULL,
    user_id uuid NOT NULL,
    date date NOT NULL,
    days double precision NOT NULL CHECK (days IN (0.5, 1)),
    PRIMARY KEY (request_id, date),
    FOREIGN KEY (organization_id, request_id) REFERENCES leave_requests (organization_id, id),
    FOREIGN KEY (organization_id, user_id) REFERENCES users (organization_id, id)
);
CREATE INDEX leave_dates_user_idx ON leave_dates (user_id, date);
CREATE INDEX leave_dates_date_idx ON leave_dates (organization_id, date);

-- One row per person and date with approved leave. Two halves add up to a full day.
CREATE VIEW approved_leave_days AS
SELECT
    leave_dates.organization_id, leave_dates.user_id, leave_dates.date,
    sum(leave_dates.days)::double precision AS days,
    string_agg(DISTINCT (
        SELECT leave_types.name
        FROM leave_requests JOIN leave_types ON leave_types.id = leave_requests.type_id
        WHERE leave_requests.id = leave_dates.request_id
    ), ', ')::text AS type_name
FROM leave_dates
-- Unlike a join, a subquery reads only the requests of the selected dates.
WHERE (SELECT status FROM leave_requests WHERE leave_requests.id = leave_dates.request_id) = 'approved'
GROUP BY leave_dates.organization_id, leave_dates.user_id, leave_dates.date;

CREATE TABLE leave_adjustments (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    user_id uuid NOT NULL,
    type_id uuid NOT NULL,
    year integer NOT NULL,
    days double precision NOT NULL CHECK (days <> 0),
    reason_encrypted bytea NOT NULL,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (organization_id, user_id) REFERENCES users (organization_id, id),
    FOREIGN KEY (organization_id, type_id) REFERENCES leave_types (organization_id, id),
    FOREIGN KEY (organization_id, created_by) REFERENCES users (organization_id, id)
);
CREATE INDEX leave_adjustments_user_idx ON leave_adjustments (user_id, created_at, id);

CREATE VIEW leave_adjustment_details AS
SELECT leave_adjustments.*, leave_types.name AS type_name, users.full_name AS created_by_name
FROM leave_adjustments
JOIN leave_types ON leave_types.id = leave_adjustments.type_id
JOIN users ON users.id = leave_adjustments.created_by;

CREATE TABLE holidays (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id),
    date date NOT NULL,
    name text NOT NULL,
    created_by uuid,
    CONSTRAINT holidays_date_key UNIQUE (organization_id, date),
    FOREIGN KEY (organization_id, created_by) REFERENCES users (organization_id, id)
);
