-- +goose Up
CREATE TABLE leave_types (
    id          uuid PRIMARY KEY,
    org_id      uuid NOT NULL REFERENCES organizations,
    sort_order  bigint GENERATED ALWAYS AS IDENTITY,
    name        jsonb NOT NULL,
    icon_name   text NOT NULL,
    is_toil     boolean NOT NULL,
    -- An unpaid type has no balance and no ledger.
    is_unpaid   boolean NOT NULL,
    archived_at timestamptz,
    archived_by uuid,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, archived_by) REFERENCES members (org_id, id),
    CHECK (NOT is_toil OR (NOT is_unpaid AND archived_at IS NULL))
);
CREATE UNIQUE INDEX leave_types_toil_unique ON leave_types (org_id) WHERE is_toil;

CREATE TABLE holidays (
    id          uuid PRIMARY KEY,
    org_id      uuid NOT NULL REFERENCES organizations,
    date        date NOT NULL,
    name        text NOT NULL,
    archived_at timestamptz,
    archived_by uuid,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, archived_by) REFERENCES members (org_id, id)
);
CREATE UNIQUE INDEX holidays_date_unique ON holidays (org_id, date) WHERE archived_at IS NULL;

CREATE TABLE leave_requests (
    id                  uuid PRIMARY KEY,
    org_id              uuid NOT NULL,
    member_id           uuid NOT NULL,
    leave_type_id       uuid NOT NULL,
    from_date           date NOT NULL,
    to_date             date NOT NULL CHECK (to_date >= from_date),
    part_day_min        integer CHECK (part_day_min IS NULL OR (part_day_min = minutes AND from_date = to_date)),
    -- The cost when the request was made; later changes to holidays or the working week do not alter it.
    minutes             integer NOT NULL CHECK (minutes > 0),
    reason              text NOT NULL,
    status              text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
    created_by          uuid NOT NULL,
    created_at          timestamptz NOT NULL,
    decider_id          uuid CHECK (decider_id <> member_id),
    decided_at          timestamptz,
    rejection_reason    text NOT NULL,
    cancelled_by        uuid,
    cancelled_at        timestamptz,
    cancellation_reason text NOT NULL,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, leave_type_id) REFERENCES leave_types (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, decider_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, cancelled_by) REFERENCES members (org_id, id)
);
CREATE INDEX leave_requests_member_index ON leave_requests (member_id, from_date, id);
CREATE INDEX leave_requests_pending_index ON leave_requests (org_id, from_date, id) WHERE status = 'pending';
CREATE INDEX leave_requests_absence_index ON leave_requests (org_id, to_date, from_date) WHERE status IN ('pending', 'approved');

-- One row per working date of a request, whatever the request's status.
CREATE TABLE leave_request_days (
    request_id uuid NOT NULL,
    org_id     uuid NOT NULL,
    date       date NOT NULL,
    minutes    integer NOT NULL CHECK (minutes > 0),
    PRIMARY KEY (request_id, date),
    FOREIGN KEY (org_id, request_id) REFERENCES leave_requests (org_id, id)
);
CREATE INDEX leave_request_days_date_index ON leave_request_days (org_id, date);

CREATE TABLE leave_ledger_entries (
    id            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    org_id        uuid NOT NULL,
    member_id     uuid NOT NULL,
    leave_type_id uuid NOT NULL,
    kind          text NOT NULL,
    minutes       integer NOT NULL,
    balance_min   integer NOT NULL,
    -- The first date of the leave, the start of the week that earned time off in lieu, or the date of an adjustment.
    -- A reversal has the date of the entry that it reverses.
    date          date NOT NULL,
    note          text NOT NULL,
    request_id    uuid,
    client_id     uuid,
    reversed_id   bigint CHECK ((reversed_id IS NOT NULL) = (kind = 'reversal')),
    actor_id      uuid NOT NULL,
    at            timestamptz NOT NULL,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, reversed_id) REFERENCES leave_ledger_entries (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, leave_type_id) REFERENCES leave_types (org_id, id),
    FOREIGN KEY (org_id, request_id) REFERENCES leave_requests (org_id, id),
    FOREIGN KEY (org_id, actor_id) REFERENCES members (org_id, id),
    CHECK ((kind IN ('grant', 'cancellation') AND minutes > 0)
        OR (kind IN ('leave', 'expiry', 'payout') AND minutes < 0)
        OR (kind IN ('toil', 'correction', 'reversal') AND minutes <> 0))
);
CREATE INDEX leave_ledger_entries_member_index ON leave_ledger_entries (member_id, leave_type_id, id);
CREATE INDEX leave_ledger_entries_payout_index ON leave_ledger_entries (org_id, date) WHERE kind = 'payout';
CREATE UNIQUE INDEX leave_ledger_entries_client_unique ON leave_ledger_entries (client_id, member_id) WHERE client_id IS NOT NULL;
CREATE UNIQUE INDEX leave_ledger_entries_request_unique ON leave_ledger_entries (request_id, kind) WHERE request_id IS NOT NULL;
CREATE UNIQUE INDEX leave_ledger_entries_reversed_unique ON leave_ledger_entries (reversed_id) WHERE reversed_id IS NOT NULL;

-- The sum of the ledger, written in the same transaction as each entry.
CREATE TABLE leave_balances (
    member_id     uuid NOT NULL,
    leave_type_id uuid NOT NULL,
    org_id        uuid NOT NULL,
    minutes       integer NOT NULL,
    -- The balance directly after the latest grant.
    granted_min   integer NOT NULL,
    PRIMARY KEY (member_id, leave_type_id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, leave_type_id) REFERENCES leave_types (org_id, id)
);

-- +goose Down
DROP TABLE leave_balances, leave_ledger_entries, leave_request_days, leave_requests, holidays, leave_types;
