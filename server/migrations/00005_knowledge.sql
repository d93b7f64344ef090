-- +goose Up
CREATE TABLE knowledge_items (
    id             uuid PRIMARY KEY,
    org_id         uuid NOT NULL REFERENCES organizations,
    title          jsonb NOT NULL,
    body           jsonb NOT NULL,
    photo_keys     text[] NOT NULL,
    icon_name      text NOT NULL,
    is_safety      boolean NOT NULL,
    -- Acknowledgements count for one version. A correction increments only revision.
    version        integer NOT NULL CHECK (version >= 1),
    revision       integer NOT NULL CHECK (revision >= version),
    change_note    text NOT NULL,
    updated_at     timestamptz NOT NULL,
    archived_at    timestamptz,
    archived_by    uuid,
    archive_reason text NOT NULL,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, archived_by) REFERENCES members (org_id, id)
);

-- Every saved text, so that an acknowledgement can be traced to the words that were shown.
CREATE TABLE knowledge_revisions (
    org_id      uuid NOT NULL,
    item_id     uuid NOT NULL,
    revision    integer NOT NULL,
    version     integer NOT NULL,
    title       jsonb NOT NULL,
    body        jsonb NOT NULL,
    photo_keys  text[] NOT NULL,
    change_note text NOT NULL,
    author_id   uuid NOT NULL,
    at          timestamptz NOT NULL,
    PRIMARY KEY (item_id, revision),
    FOREIGN KEY (org_id, item_id) REFERENCES knowledge_items (org_id, id),
    FOREIGN KEY (org_id, author_id) REFERENCES members (org_id, id)
);

-- The rows of one crew briefing share a client_id.
CREATE TABLE acknowledgements (
    org_id     uuid NOT NULL,
    client_id  uuid NOT NULL,
    item_id    uuid NOT NULL,
    member_id  uuid NOT NULL,
    version    integer NOT NULL CHECK (version >= 1),
    at         timestamptz NOT NULL,
    entered_by uuid NOT NULL,
    PRIMARY KEY (org_id, client_id, member_id),
    FOREIGN KEY (org_id, item_id) REFERENCES knowledge_items (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, entered_by) REFERENCES members (org_id, id)
);
CREATE INDEX acknowledgements_member_index ON acknowledgements (member_id, item_id, version DESC, at DESC);
CREATE INDEX acknowledgements_item_index ON acknowledgements (item_id, version);

CREATE TABLE onboarding_items (
    id                uuid PRIMARY KEY,
    org_id            uuid NOT NULL,
    knowledge_item_id uuid NOT NULL,
    "order"           integer NOT NULL,
    -- A removed item keeps its row, so that progress returns when it is added again.
    removed_at        timestamptz,
    removed_by        uuid,
    UNIQUE (org_id, id),
    UNIQUE (org_id, knowledge_item_id),
    FOREIGN KEY (org_id, knowledge_item_id) REFERENCES knowledge_items (org_id, id),
    FOREIGN KEY (org_id, removed_by) REFERENCES members (org_id, id)
);

CREATE TABLE onboarding_progress (
    org_id    uuid NOT NULL,
    member_id uuid NOT NULL,
    item_id   uuid NOT NULL,
    done_at   timestamptz NOT NULL,
    PRIMARY KEY (member_id, item_id, done_at),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, item_id) REFERENCES onboarding_items (org_id, id)
);

-- +goose Down
DROP TABLE onboarding_progress, onboarding_items, acknowledgements, knowledge_revisions, knowledge_items;
