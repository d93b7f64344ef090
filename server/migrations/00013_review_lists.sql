-- +goose Up
CREATE TABLE review_lists (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL,
    name          text NOT NULL,
    due_on        date,
    -- A list is completed while none of its items is open.
    status        text NOT NULL CHECK (status IN ('open', 'completed', 'cancelled')),
    -- The areas in which the batches stood when the list was created.
    area_ids      uuid[] NOT NULL,
    item_count    integer NOT NULL CHECK (item_count > 0),
    done_count    integer NOT NULL CHECK (done_count >= 0),
    skipped_count integer NOT NULL CHECK (skipped_count >= 0),
    created_by    uuid NOT NULL,
    created_at    timestamptz NOT NULL,
    closed_at     timestamptz,
    cancelled_by  uuid,
    cancel_reason text NOT NULL,
    UNIQUE (org_id, id),
    CHECK (done_count + skipped_count <= item_count),
    CHECK ((status = 'open') = (closed_at IS NULL)),
    FOREIGN KEY (org_id, created_by) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, cancelled_by) REFERENCES members (org_id, id)
);
CREATE INDEX review_lists_open_index ON review_lists (org_id, coalesce(due_on, '9999-12-31'), id) WHERE status = 'open';
CREATE INDEX review_lists_closed_index ON review_lists (org_id, closed_at, id) WHERE status <> 'open';

CREATE TABLE review_items (
    org_id         uuid NOT NULL,
    review_list_id uuid NOT NULL,
    batch_id       uuid NOT NULL,
    status         text NOT NULL CHECK (status IN ('open', 'done', 'skipped')),
    member_id      uuid,
    at             timestamptz,
    -- Rises with each change, so that a phone can ignore an event or response that arrives late.
    version        integer NOT NULL,
    PRIMARY KEY (review_list_id, batch_id),
    FOREIGN KEY (org_id, review_list_id) REFERENCES review_lists (org_id, id),
    FOREIGN KEY (org_id, batch_id) REFERENCES batches (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
);

-- Every mark that a phone sent. Its id is the clientId.
CREATE TABLE review_marks (
    id             uuid PRIMARY KEY,
    org_id         uuid NOT NULL,
    review_list_id uuid NOT NULL,
    batch_id       uuid NOT NULL,
    status         text NOT NULL CHECK (status IN ('open', 'done', 'skipped')),
    member_id      uuid NOT NULL,
    at             timestamptz NOT NULL,
    UNIQUE (org_id, id),
    FOREIGN KEY (review_list_id, batch_id) REFERENCES review_items,
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
);

-- +goose Down
DROP TABLE review_marks, review_items, review_lists;
