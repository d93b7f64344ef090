-- +goose Up
-- Recorded minutes are not stored: they are derived from the clock events on every read.
CREATE TABLE timesheets (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id            uuid NOT NULL,
    member_id         uuid NOT NULL,
    week_start        date NOT NULL,
    status            text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'submitted', 'approved', 'rejected')),
    -- NULL until the first approval. It stands while the sheet waits for another.
    approved_min      integer CHECK (approved_min BETWEEN 0 AND 10080),
    -- The part of approved_min that was posted as time off in lieu.
    banked_min        integer NOT NULL DEFAULT 0 CHECK (banked_min BETWEEN 0 AND coalesce(approved_min, 0)),
    -- Fixed at the first approval. NULL means that the week earns no time off in lieu.
    contract_min      integer,
    approver_id       uuid,
    reason            text NOT NULL DEFAULT '',
    is_changed        boolean NOT NULL DEFAULT false,
    open_report_count integer NOT NULL DEFAULT 0 CHECK (open_report_count >= 0),
    UNIQUE (org_id, id),
    UNIQUE (member_id, week_start),
    CHECK (status <> 'approved' OR approved_min IS NOT NULL),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, approver_id) REFERENCES members (org_id, id)
);
CREATE INDEX timesheets_week_index ON timesheets (org_id, week_start);
CREATE INDEX timesheets_undecided_index ON timesheets (org_id, week_start) WHERE status <> 'approved' OR open_report_count > 0;

-- History and reports name a date rather than a sheet, so they outlive a change of week_starts_on.
CREATE TABLE timesheet_events (
    id           bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    org_id       uuid NOT NULL,
    member_id    uuid NOT NULL,
    week_start   date NOT NULL,
    kind         text NOT NULL CHECK (kind IN ('submitted', 'approved', 'rejected', 'changed')),
    approved_min integer,
    reason       text NOT NULL DEFAULT '',
    actor_id     uuid NOT NULL,
    at           timestamptz NOT NULL,
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, actor_id) REFERENCES members (org_id, id)
);
CREATE INDEX timesheet_events_week_index ON timesheet_events (member_id, week_start);

CREATE TABLE time_reports (
    id          uuid PRIMARY KEY,
    org_id      uuid NOT NULL,
    member_id   uuid NOT NULL,
    date        date NOT NULL,
    kind        text NOT NULL CHECK (kind IN ('missing_in', 'missing_out', 'wrong_time', 'missing_shift')),
    message     text NOT NULL,
    created_at  timestamptz NOT NULL,
    resolved_at timestamptz,
    resolver_id uuid,
    reply       text NOT NULL,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, resolver_id) REFERENCES members (org_id, id)
);
CREATE INDEX time_reports_member_index ON time_reports (member_id, date);

-- A row exists only once a period has been marked as paid.
CREATE TABLE payroll_periods (
    id          uuid PRIMARY KEY,
    org_id      uuid NOT NULL,
    from_date   date NOT NULL,
    to_date     date NOT NULL CHECK (to_date >= from_date),
    payable_min integer NOT NULL,
    paid_at     timestamptz NOT NULL,
    payer_id    uuid NOT NULL,
    voided_at   timestamptz,
    voider_id   uuid,
    void_reason text NOT NULL,
    sequence    bigint GENERATED ALWAYS AS IDENTITY,
    UNIQUE (org_id, id),
    EXCLUDE USING gist (org_id WITH =, daterange(from_date, to_date, '[]') WITH &&) WHERE (voided_at IS NULL),
    FOREIGN KEY (org_id, payer_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, voider_id) REFERENCES members (org_id, id)
);
CREATE INDEX payroll_periods_sequence_index ON payroll_periods (org_id, sequence);

-- A figure whose week ends before its period is an adjustment.
CREATE TABLE payroll_figures (
    id            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    org_id        uuid NOT NULL,
    period_id     uuid NOT NULL,
    member_id     uuid NOT NULL,
    date          date NOT NULL,
    kind          text NOT NULL CHECK (kind IN ('recorded', 'approved', 'banked', 'holiday', 'leave', 'payout', 'unapproved', 'changed')),
    leave_type_id uuid,
    minutes       integer NOT NULL,
    shift_times   text NOT NULL,
    FOREIGN KEY (org_id, period_id) REFERENCES payroll_periods (org_id, id),
    FOREIGN KEY (org_id, leave_type_id) REFERENCES leave_types (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
);
CREATE INDEX payroll_figures_period_index ON payroll_figures (period_id);

-- +goose Down
DROP TABLE payroll_figures, payroll_periods, time_reports, timesheet_events, timesheets;
