-- In both tables, plate is shown as typed and plate_key is what is compared: the plate without
-- case, spaces or punctuation.
CREATE TABLE registered_vehicles (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id),
    plate text NOT NULL,
    plate_key text NOT NULL CHECK (plate_key <> ''),
    type text NOT NULL CHECK (type IN ('car', 'bike', 'truck', 'other')),
    driver text NOT NULL,
    linked_user_id uuid,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    CONSTRAINT registered_vehicles_plate_key UNIQUE (organization_id, plate_key),
    FOREIGN KEY (organization_id, linked_user_id) REFERENCES users (organization_id, id),
    FOREIGN KEY (organization_id, created_by) REFERENCES users (organization_id, id)
);

CREATE TABLE vehicle_logs (
    id uuid PRIMARY KEY,
    -- Orders the logs, also within one instant.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY NOT NULL,
    organization_id uuid NOT NULL,
    site_id uuid NOT NULL,
    gate_id uuid NOT NULL,
    plate text NOT NULL,
    plate_key text NOT NULL CHECK (plate_key <> ''),
    type text NOT NULL CHECK (type IN ('car', 'bike', 'truck', 'other')),
    driver text NOT NULL,
    linked_user_id uuid,
    linked_visitor_id uuid,
    -- The linked employee, else the linked visitor's host, else the guard. Approval follows this
    -- user's reporting line, and they and their reporting head may read the log.
    responsible_user_id uuid NOT NULL,
    direction text NOT NULL CHECK (direction IN ('in', 'out')),
    at timestamptz NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
    logged_by uuid NOT NULL,
    is_latest boolean NOT NULL DEFAULT true,
    -- A plate is inside when its latest log is an approved entry.
    is_inside boolean NOT NULL GENERATED ALWAYS AS (is_latest AND direction = 'in' AND status = 'approved') STORED,
    CHECK (num_nonnulls(linked_user_id, linked_visitor_id) <= 1),
    CHECK (direction = 'in' OR status = 'approved'),
    CHECK (is_latest OR status <> 'pending'),
    FOREIGN KEY (organization_id, site_id) REFERENCES sites (organization_id, id),
    FOREIGN KEY (organization_id, gate_id) REFERENCES gates (organization_id, id),
    FOREIGN KEY (organization_id, linked_user_id) REFERENCES users (organization_id, id),
    FOREIGN KEY (organization_id, linked_visitor_id) REFERENCES visitors (organization_id, id),
    FOREIGN KEY (organization_id, responsible_user_id) REFERENCES users (organization_id, id),
    FOREIGN KEY (organization_id, logged_by) REFERENCES users (organization_id, id)
);

CREATE UNIQUE INDEX vehicle_logs_latest_key ON vehicle_logs (organization_id, plate_key) WHERE is_latest;
CREATE INDEX vehicle_logs_inside_idx ON vehicle_logs (organization_id, sequence_number) WHERE is_inside;
CREATE INDEX vehicle_logs_pending_idx ON vehicle_logs (organization_id, sequence_number) WHERE status = 'pending';
CREATE INDEX vehicle_logs_history_idx ON vehicle_logs (organization_id, sequence_number);
CREATE INDEX vehicle_logs_time_idx ON vehicle_logs (organization_id, at, id);
CREATE INDEX vehicle_logs_site_idx ON vehicle_logs (site_id, at, id);
CREATE INDEX vehicle_logs_responsible_user_idx ON vehicle_logs (responsible_user_id, at, id);
-- The leading space lets one pattern match the start of any word of the name.
CREATE INDEX vehicle_logs_search_idx ON vehicle_logs
    USING gin (plate_key gin_trgm_ops, (' ' || fold_text(driver)) gin_trgm_ops);

-- These views add the names that screens show.
CREATE VIEW named_vehicle_logs AS
SELECT
    vehicle_logs.*,
    sites.name AS site_name,
    gates.name AS gate_name,
    guards.full_name AS logged_by_name,
    coalesce(linked_users.full_name, visitors.name, '')::text AS linked_name
FROM vehicle_logs
JOIN sites ON sites.id = vehicle_logs.site_id
JOIN gates ON gates.id = vehicle_logs.gate_id
JOIN users AS guards ON guards.id = vehicle_logs.logged_by
LEFT JOIN users AS linked_users ON linked_users.id = vehicle_logs.linked_user_id
LEFT JOIN visitors ON visitors.id = vehicle_logs.linked_visitor_id;

CREATE VIEW named_registered_vehicles AS
SELECT
    registered_vehicles.*,
    coalesce(users.full_name, '')::text AS linked_user_name,
    coalesce(users.active, false)::boolean AS linked_user_active
FROM registered_vehicles
LEFT JOIN users ON users.id = registered_vehicles.linked_user_id;
