-- +goose Up
CREATE TABLE clock_events (
    -- The request's clientId.
    id          uuid PRIMARY KEY,
    -- Arrival order, which breaks ties in "at".
    sequence    bigint GENERATED ALWAYS AS IDENTITY,
    org_id      uuid NOT NULL,
    member_id   uuid NOT NULL,
    kind        text NOT NULL CHECK (kind IN ('in', 'out')),
    at          timestamptz NOT NULL,
    -- The time that the phone sent, when it differs from "at".
    raw_at      timestamptz,
    received_at timestamptz NOT NULL,
    site_id     uuid,
    manual      boolean NOT NULL,
    flags       text[] NOT NULL,
    -- NULL when the member recorded the event.
    entered_by  uuid,
    -- Empty unless a correction added the event.
    reason      text NOT NULL,
    voided_at   timestamptz,
    voided_by   uuid,
    void_reason text NOT NULL,
    resolved_at timestamptz,
    resolved_by uuid,
    CHECK ((voided_at IS NULL) = (voided_by IS NULL) AND (voided_at IS NULL) = (void_reason = '')),
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id),
    FOREIGN KEY (org_id, entered_by) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, voided_by) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, resolved_by) REFERENCES members (org_id, id)
);
CREATE INDEX clock_events_member_index ON clock_events (member_id, at, sequence);
-- The condition is timeclock.UnresolvedCondition.
CREATE INDEX clock_events_unresolved_index ON clock_events (org_id, at)
    WHERE voided_at IS NULL AND ('unpaired' = ANY(flags) OR (resolved_at IS NULL AND flags && '{typed_time,retired_code}'));

-- Locks a member and reads their latest event in one round trip. A plain statement would read with the snapshot
-- that it took before waiting for the lock; each statement of a function takes a new one.
-- +goose StatementBegin
CREATE FUNCTION lock_clock_state(locked_member_id uuid, client_id uuid, OUT is_duplicate boolean, OUT latest_kind text, OUT latest_at timestamptz)
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM FROM members WHERE id = locked_member_id FOR NO KEY UPDATE;
    is_duplicate := EXISTS (SELECT FROM clock_events WHERE id = client_id AND member_id = locked_member_id);
    SELECT kind, at INTO latest_kind, latest_at FROM clock_events
    WHERE member_id = locked_member_id AND voided_at IS NULL ORDER BY at DESC, sequence DESC LIMIT 1;
END
$$;
-- +goose StatementEnd

CREATE TABLE badges (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL,
    member_id     uuid NOT NULL,
    issued_at     timestamptz NOT NULL,
    issued_by     uuid NOT NULL,
    revoked_at    timestamptz,
    revoked_by    uuid,
    revoke_reason text NOT NULL,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, issued_by) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, revoked_by) REFERENCES members (org_id, id)
);
CREATE UNIQUE INDEX badges_member_unique ON badges (member_id) WHERE revoked_at IS NULL;

-- +goose Down
DROP FUNCTION lock_clock_state;
DROP TABLE badges, clock_events;
