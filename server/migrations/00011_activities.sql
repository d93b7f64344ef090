-- +goose Up
CREATE TABLE activity_entries (
    id                 uuid PRIMARY KEY,
    org_id             uuid NOT NULL,
    -- Work logged for a crew is one row per member, all with the request's client_id.
    client_id          uuid NOT NULL,
    member_id          uuid NOT NULL,
    assignment_id      uuid,
    activity_type_id   uuid NOT NULL,
    batch_id           uuid,
    location_id        uuid,
    start_at           timestamptz NOT NULL,
    end_at             timestamptz NOT NULL CHECK (end_at > start_at),
    -- The local date of start_at.
    date               date NOT NULL,
    -- This member's share, so that the rows of a crew add up to the quantity entered.
    qty                numeric(12, 3) CHECK (qty >= 0),
    crew_size          integer NOT NULL CHECK (crew_size > 0),
    note               text NOT NULL,
    is_safety_outdated boolean NOT NULL,
    is_safety_missing  boolean NOT NULL DEFAULT false,
    entered_by         uuid NOT NULL,
    created_at         timestamptz NOT NULL,
    voided_at          timestamptz,
    voided_by          uuid,
    void_reason        text NOT NULL DEFAULT '',
    UNIQUE (org_id, id),
    UNIQUE (org_id, client_id, member_id),
    CONSTRAINT activity_entries_no_overlap EXCLUDE USING gist (member_id WITH =, tstzrange(start_at, end_at) WITH &&) WHERE (voided_at IS NULL),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, assignment_id) REFERENCES assignments (org_id, id),
    FOREIGN KEY (org_id, activity_type_id) REFERENCES activity_types (org_id, id),
    FOREIGN KEY (org_id, batch_id) REFERENCES batches (org_id, id),
    FOREIGN KEY (org_id, location_id) REFERENCES locations (org_id, id),
    FOREIGN KEY (org_id, entered_by) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, voided_by) REFERENCES members (org_id, id)
);
CREATE INDEX activity_entries_member_index ON activity_entries (member_id, date, start_at, id);
CREATE INDEX activity_entries_date_index ON activity_entries (org_id, date, start_at, id);
CREATE INDEX activity_entries_assignment_index ON activity_entries (assignment_id) WHERE assignment_id IS NOT NULL;
CREATE INDEX activity_entries_batch_index ON activity_entries (batch_id) WHERE batch_id IS NOT NULL;

-- +goose Down
DROP TABLE activity_entries;
