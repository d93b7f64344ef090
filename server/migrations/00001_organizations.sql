-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE accounts (
    id            uuid PRIMARY KEY,
    -- NULL once the username is released; the row stays for the audit trail.
    username      text CONSTRAINT accounts_username_unique UNIQUE CHECK (username = lower(username)),
    email         text,
    password_hash text NOT NULL,
    created_at    timestamptz NOT NULL
);
CREATE INDEX accounts_email_index ON accounts (lower(email));

CREATE TABLE organizations (
    id                   uuid PRIMARY KEY,
    name                 text NOT NULL,
    modules              text[] NOT NULL,
    default_language     text NOT NULL,
    time_zone            text NOT NULL,
    week_starts_on       integer NOT NULL CHECK (week_starts_on BETWEEN 0 AND 6),
    is_week_start_locked boolean NOT NULL DEFAULT false
);

CREATE TABLE areas (
    id          uuid PRIMARY KEY,
    org_id      uuid NOT NULL REFERENCES organizations,
    name        text NOT NULL,
    archived_at timestamptz,
    archived_by uuid,
    UNIQUE (org_id, id)
);
CREATE UNIQUE INDEX areas_name_unique ON areas (org_id, lower(name)) WHERE archived_at IS NULL;

CREATE TABLE members (
    id              uuid PRIMARY KEY,
    org_id          uuid NOT NULL REFERENCES organizations,
    user_id         uuid REFERENCES accounts,
    display_name    text NOT NULL,
    roles           text[] NOT NULL CHECK (cardinality(roles) > 0),
    area_ids        uuid[] NOT NULL,
    start_date      date NOT NULL,
    language        text,
    active          boolean NOT NULL,
    -- Acknowledgements and onboarding progress from before this instant no longer count.
    activated_at    timestamptz NOT NULL,
    contract_min    integer CHECK (contract_min BETWEEN 1 AND 10080),
    -- Monday first.
    working_minutes integer[] NOT NULL CHECK (cardinality(working_minutes) = 7),
    payroll_number  text NOT NULL,
    UNIQUE (org_id, id),
    CONSTRAINT members_account_unique UNIQUE (user_id, org_id)
);
CREATE INDEX members_name_index ON members (org_id, display_name, id);
-- The condition is that of organization.SelectManagers.
CREATE INDEX members_managers_index ON members (org_id) WHERE active AND roles && '{admin,supervisor}';
ALTER TABLE areas ADD FOREIGN KEY (org_id, archived_by) REFERENCES members (org_id, id);

CREATE TABLE member_changes (
    id           bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    org_id       uuid NOT NULL,
    member_id    uuid NOT NULL,
    kind         text NOT NULL CHECK (kind IN ('contract', 'deactivation', 'reactivation')),
    contract_min integer,
    reason       text NOT NULL,
    actor_id     uuid NOT NULL,
    at           timestamptz NOT NULL,
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, actor_id) REFERENCES members (org_id, id)
);
CREATE INDEX member_changes_member_index ON member_changes (member_id, id);

-- A member has at most one invitation: issuing another replaces it, and redeeming deletes it.
CREATE TABLE invitations (
    member_id  uuid PRIMARY KEY,
    org_id     uuid NOT NULL,
    code_hash  bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
);

CREATE TABLE sessions (
    id           uuid PRIMARY KEY,
    account_id   uuid NOT NULL REFERENCES accounts,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_index ON sessions (account_id);

CREATE TABLE authorization_codes (
    code_hash      bytea PRIMARY KEY,
    account_id     uuid NOT NULL REFERENCES accounts,
    code_challenge text NOT NULL,
    redirect_uri   text NOT NULL,
    expires_at     timestamptz NOT NULL
);

CREATE TABLE password_resets (
    token_hash bytea PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts,
    expires_at timestamptz NOT NULL
);

CREATE TABLE attempt_counters (
    subject_hash  bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE notifications (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    org_id     uuid NOT NULL,
    member_id  uuid NOT NULL,
    kind       text NOT NULL,
    parameters jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    read_at    timestamptz,
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
);
CREATE INDEX notifications_member_index ON notifications (member_id, created_at, id);
CREATE INDEX notifications_unread_index ON notifications (member_id) WHERE read_at IS NULL;

-- +goose Down
DROP TABLE notifications, attempt_counters, password_resets, authorization_codes, sessions, invitations,
    member_changes, members, areas, organizations, accounts;
