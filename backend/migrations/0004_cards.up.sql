CREATE TABLE cards (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id),
    user_id uuid NOT NULL,
    card_number text NOT NULL CHECK (card_number ~ '^[0-9]{12}$'),
    totp_secret_encrypted bytea NOT NULL,
    status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'revoked', 'expired')),
    issued_at timestamptz NOT NULL,
    issued_by uuid NOT NULL,
    expires_at timestamptz NOT NULL,
    expiry_warning_sent boolean NOT NULL DEFAULT false,
    revoked_at timestamptz,
    revoked_by uuid,
    revocation_reason text
        CHECK (revocation_reason IN ('lostPhone', 'leftOrganization', 'replaced', 'other')),
    -- The TOTP time step of the last granted scan. Only a later step is accepted.
    last_accepted_step bigint NOT NULL DEFAULT 0,
    wrong_code_count integer NOT NULL DEFAULT 0,
    last_wrong_code_at timestamptz,
    UNIQUE (organization_id, id),
    UNIQUE (organization_id, card_number),
    FOREIGN KEY (organization_id, user_id) REFERENCES users (organization_id, id),
    FOREIGN KEY (organization_id, issued_by) REFERENCES users (organization_id, id),
    FOREIGN KEY (organization_id, revoked_by) REFERENCES users (organization_id, id),
    CHECK ((status = 'revoked') = (revoked_at IS NOT NULL AND revocation_reason IS NOT NULL))
-- Every scan updates its card. Free space in each page keeps those updates out of the indexes.
) WITH (fillfactor = 80);

CREATE UNIQUE INDEX cards_active_user_key ON cards (user_id) WHERE status = 'active';
CREATE INDEX cards_user_idx ON cards (user_id, issued_at DESC);
CREATE INDEX cards_expiry_idx ON cards (expires_at) WHERE status = 'active';

-- A card with the names that screens show, and without its secret.
CREATE VIEW card_details AS
SELECT
    cards.id, cards.organization_id, cards.user_id, cards.card_number, cards.status,
    cards.issued_at, cards.issued_by, cards.expires_at, cards.revoked_at, cards.revocation_reason,
    holders.full_name AS user_name, holders.search_name AS user_search_name, holders.active AS user_active,
    issuers.full_name AS issued_by_name, revokers.full_name AS revoked_by_name
FROM cards
JOIN users AS holders ON holders.organization_id = cards.organization_id AND holders.id = cards.user_id
JOIN users AS issuers ON issuers.id = cards.issued_by
LEFT JOIN users AS revokers ON revokers.id = cards.revoked_by;

CREATE TABLE card_scans (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    -- card_id and user_id are null when the organization has no card with the scanned number.
    card_id uuid,
    user_id uuid,
    guard_id uuid NOT NULL,
    gate_id uuid NOT NULL,
    site_id uuid NOT NULL,
    method text NOT NULL CHECK (method IN ('nfc', 'qr', 'manual')),
    at timestamptz NOT NULL,
    -- Null when access was granted.
    denial_reason text CHECK (denial_reason IN (
        'cardUnknown', 'cardRevoked', 'cardExpired', 'holderDeactivated',
        'cardLocked', 'cardCodeInvalid', 'cardCodeReused'
    )),
    -- The direction of the punch that has the same id. Null for a denied or a verify-only scan.
    direction text CHECK (direction IN ('in', 'out')),
    FOREIGN KEY (organization_id, card_id) REFERENCES cards (organization_id, id),
    FOREIGN KEY (organization_id, gate_id) REFERENCES gates (organization_id, id)
);

CREATE INDEX card_scans_card_idx ON card_scans (card_id, at DESC, id DESC);
CREATE INDEX card_scans_denied_idx ON card_scans (organization_id, at DESC, id DESC)
    WHERE denial_reason IS NOT NULL;
