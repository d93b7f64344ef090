-- +goose Up
CREATE TABLE photos (
    -- The key in a record's photoKeys. The phone generates it, so that a queued record can name it.
    id           uuid PRIMARY KEY,
    org_id       uuid NOT NULL,
    scope        text NOT NULL CHECK (scope IN ('crop', 'knowledge')),
    content_type text NOT NULL,
    byte_count   integer NOT NULL CHECK (byte_count > 0),
    member_id    uuid NOT NULL,
    created_at   timestamptz NOT NULL,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
);

-- +goose Down
DROP TABLE photos;
