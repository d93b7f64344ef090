-- +goose Up
CREATE TABLE updates (
    id                uuid PRIMARY KEY,
    org_id            uuid NOT NULL REFERENCES organizations,
    sender_id         uuid NOT NULL,
    title             jsonb NOT NULL,
    body              jsonb NOT NULL,
    target_roles      text[] NOT NULL,
    target_area_ids   uuid[] NOT NULL,
    requires_ack      boolean NOT NULL,
    allows_reply      boolean NOT NULL,
    created_at        timestamptz NOT NULL,
    -- The counts change with the receipts, under this row's lock, so that no list counts rows.
    recipient_count   integer NOT NULL,
    read_count        integer NOT NULL CHECK (read_count BETWEEN 0 AND recipient_count),
    ack_count         integer NOT NULL CHECK (ack_count BETWEEN 0 AND read_count),
    reply_count       integer NOT NULL CHECK (reply_count BETWEEN 0 AND read_count),
    reminded_at       timestamptz,
    withdrawn_at      timestamptz,
    withdrawn_by      uuid,
    withdrawal_reason text NOT NULL,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, sender_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, withdrawn_by) REFERENCES members (org_id, id)
);
CREATE INDEX updates_organization_index ON updates (org_id, created_at, id);
CREATE INDEX updates_sender_index ON updates (sender_id, created_at, id);

CREATE TABLE update_receipts (
    org_id       uuid NOT NULL,
    update_id    uuid NOT NULL,
    member_id    uuid NOT NULL,
    -- The member's name at sending, for the indexes that list receipts by name.
    display_name text NOT NULL,
    -- The update's created_at, repeated for the index of a member's Inbox.
    created_at   timestamptz NOT NULL,
    -- True until the member has read the update, or acknowledged it where that is required.
    is_open      boolean NOT NULL,
    read_at      timestamptz,
    ack_at       timestamptz,
    reply        text NOT NULL,
    replied_at   timestamptz,
    PRIMARY KEY (update_id, member_id),
    FOREIGN KEY (org_id, update_id) REFERENCES updates (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
);
CREATE INDEX update_receipts_member_index ON update_receipts (member_id, is_open, created_at, update_id);
CREATE INDEX update_receipts_missing_index ON update_receipts (update_id, display_name, member_id) WHERE is_open;
CREATE INDEX update_receipts_done_index ON update_receipts (update_id, display_name, member_id) WHERE NOT is_open;
CREATE INDEX update_receipts_replied_index ON update_receipts (update_id, display_name, member_id) WHERE replied_at IS NOT NULL;

-- +goose Down
DROP TABLE update_receipts, updates;
