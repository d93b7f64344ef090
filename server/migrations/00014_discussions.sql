-- +goose Up
CREATE TABLE threads (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL REFERENCES organizations,
    context_type  text NOT NULL CHECK (context_type IN ('batch', 'location')),
    context_id    uuid NOT NULL,
    -- The thread's Socket.IO room.
    external_id   text NOT NULL,
    message_count integer NOT NULL CHECK (message_count >= 0),
    UNIQUE (org_id, id),
    UNIQUE (org_id, context_type, context_id)
);

CREATE TABLE thread_messages (
    id         uuid PRIMARY KEY,
    org_id     uuid NOT NULL,
    thread_id  uuid NOT NULL,
    -- Counts from 1 without gaps, in commit order.
    sequence   integer NOT NULL,
    member_id  uuid NOT NULL,
    text       text NOT NULL,
    photo_keys text[] NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (org_id, id),
    UNIQUE (thread_id, sequence),
    FOREIGN KEY (org_id, thread_id) REFERENCES threads (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
);

-- The thread's latest activity is copied here, so that a member's Inbox reads one index.
CREATE TABLE thread_participants (
    org_id           uuid NOT NULL,
    thread_id        uuid NOT NULL,
    member_id        uuid NOT NULL,
    unread_count     integer NOT NULL CHECK (unread_count >= 0),
    last_activity_at timestamptz NOT NULL,
    PRIMARY KEY (thread_id, member_id),
    FOREIGN KEY (org_id, thread_id) REFERENCES threads (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
);
CREATE INDEX thread_participants_inbox_index ON thread_participants (member_id, last_activity_at, thread_id);
CREATE INDEX thread_participants_unread_index ON thread_participants (member_id) WHERE unread_count > 0;

-- +goose Down
DROP TABLE thread_participants, thread_messages, threads;
