-- One row per request that needs a decision. The id is that of the request in its own table.
CREATE TABLE approvals (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id),
    kind text NOT NULL CHECK (kind IN ('attendance', 'leave', 'visitor', 'vehicle')),
    requester_id uuid NOT NULL,
    -- The user whose reporting line the request follows.
    routing_user_id uuid NOT NULL,
    summary text NOT NULL,
    is_urgent boolean NOT NULL,
    status text NOT NULL DEFAULT 'pending'
        CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
    created_at timestamptz NOT NULL,
    escalates_at timestamptz NOT NULL,
    notified_user_ids uuid[] NOT NULL DEFAULT '{}',
    approver_id uuid,
    decided_at timestamptz,
    comment_encrypted bytea,
    CHECK ((status IN ('approved', 'rejected')) = (approver_id IS NOT NULL AND decided_at IS NOT NULL)),
    -- The subject of a visit is the visitor, so its host may be both requester and approver.
    CHECK (approver_id <> requester_id OR (kind = 'visitor' AND approver_id = routing_user_id)),
    FOREIGN KEY (organization_id, requester_id) REFERENCES users (organization_id, id),
    FOREIGN KEY (organization_id, routing_user_id) REFERENCES users (organization_id, id),
    FOREIGN KEY (organization_id, approver_id) REFERENCES users (organization_id, id)
);

CREATE INDEX approvals_pending_idx ON approvals (organization_id, kind, created_at, id)
    WHERE status = 'pending';
CREATE INDEX approvals_pending_routing_idx ON approvals (routing_user_id) WHERE status = 'pending';
CREATE INDEX approvals_decided_idx ON approvals (approver_id, decided_at, id)
    WHERE approver_id IS NOT NULL;

-- The routing of every kind of request, computed from the current reporting line: the active
-- reporting head, or else the admins, never the requester. A user may decide from routed_at on,
-- which for the admins behind a reporting head is the time of escalation.
CREATE VIEW approval_routes AS
WITH lines AS NOT MATERIALIZED (
    SELECT approvals.*, heads.id AS head_id
    FROM approvals
    JOIN users AS routing_users ON routing_users.id = approvals.routing_user_id
    LEFT JOIN users AS heads
        ON heads.id = routing_users.reporting_head_id
        AND heads.active
        AND heads.roles && ARRAY['supervisor', 'admin']
        AND heads.id <> approvals.requester_id
)
SELECT
    lines.id AS approval_id, lines.organization_id, lines.kind, lines.status, lines.created_at,
    lines.notified_user_ids, admins.id AS user_id,
    (CASE WHEN lines.head_id IS NULL THEN '-infinity' ELSE lines.escalates_at END)::timestamptz AS routed_at
FROM lines
JOIN users AS admins
    ON admins.organization_id = lines.organization_id
    AND admins.active
    AND 'admin' = ANY (admins.roles)
    AND admins.id <> lines.requester_id
    AND admins.id IS DISTINCT FROM lines.head_id
UNION ALL
SELECT
    lines.id, lines.organization_id, lines.kind, lines.status, lines.created_at,
    lines.notified_user_ids, lines.head_id, '-infinity'::timestamptz
FROM lines
WHERE lines.head_id IS NOT NULL;

CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    title text NOT NULL,
    -- A body can quote a comment.
    body_encrypted bytea NOT NULL,
    subject jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    read_at timestamptz,
    -- Cleared when the notification is read or its email is queued.
    email_due_at timestamptz,
    FOREIGN KEY (organization_id, user_id) REFERENCES users (organization_id, id)
);

CREATE INDEX notifications_inbox_idx ON notifications (user_id, created_at, id);
CREATE INDEX notifications_created_idx ON notifications (created_at);
CREATE INDEX notifications_unread_idx ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX notifications_unread_request_idx ON notifications ((subject ->> 'id'))
    WHERE read_at IS NULL AND kind = 'approvalRequested';
CREATE INDEX notifications_email_due_idx ON notifications (email_due_at) WHERE email_due_at IS NOT NULL;

-- A token lives as long as the session that registered it.
CREATE TABLE push_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    organization_id uuid NOT NULL,
    user_id uuid NOT NULL,
    token_hmac bytea NOT NULL,
    token_encrypted bytea NOT NULL,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    FOREIGN KEY (organization_id, user_id) REFERENCES users (organization_id, id)
);

CREATE INDEX push_tokens_user_idx ON push_tokens (user_id);
CREATE INDEX push_tokens_hmac_idx ON push_tokens (token_hmac);

CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id),
    at timestamptz NOT NULL,
    -- Null when the server or its command line acted.
    actor_id uuid,
    category text NOT NULL,
    action text NOT NULL,
    subject_id uuid,
    summary text NOT NULL,
    FOREIGN KEY (organization_id, actor_id) REFERENCES users (organization_id, id)
);

CREATE INDEX audit_entries_time_idx ON audit_entries (organization_id, at, id);
CREATE INDEX audit_entries_category_idx ON audit_entries (organization_id, category, at, id);
CREATE INDEX audit_entries_actor_idx ON audit_entries (actor_id, at, id);
CREATE INDEX audit_entries_subject_idx ON audit_entries (subject_id, at, id);

CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% is not allowed on append-only table %', TG_OP, TG_TABLE_NAME;
END;
$$;

CREATE TRIGGER audit_entries_append_only
    BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();
