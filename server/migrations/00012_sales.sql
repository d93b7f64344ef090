-- +goose Up
-- The view of all products pages in this order.
CREATE INDEX products_availability_index ON products (org_id, lower(name), size, id);

CREATE TABLE forecasts (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id     uuid NOT NULL,
    product_id uuid NOT NULL,
    week       text COLLATE "C" NOT NULL,
    qty        integer NOT NULL CHECK (qty BETWEEN 0 AND 100000000),
    updated_by uuid NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (org_id, id),
    UNIQUE (product_id, week, org_id),
    FOREIGN KEY (org_id, product_id) REFERENCES products (org_id, id),
    FOREIGN KEY (org_id, updated_by) REFERENCES members (org_id, id)
);

-- One spelling for each customer, so that "green & co" and "Green & Co" share their commitments.
CREATE TABLE customers (
    org_id          uuid NOT NULL REFERENCES organizations,
    normalized_name text COLLATE "C" NOT NULL,
    name            text NOT NULL,
    PRIMARY KEY (org_id, normalized_name),
    UNIQUE (org_id, name)
);

CREATE TABLE commitments (
    id             uuid PRIMARY KEY,
    org_id         uuid NOT NULL,
    customer_name  text NOT NULL,
    product_id     uuid NOT NULL,
    week           text COLLATE "C" NOT NULL,
    qty            integer NOT NULL CHECK (qty BETWEEN 1 AND 100000000),
    dispatched_qty integer NOT NULL CHECK (dispatched_qty BETWEEN 0 AND qty),
    type           text NOT NULL CHECK (type IN ('commitment', 'reservation', 'order')),
    status         text NOT NULL CHECK (status IN ('open', 'fulfilled', 'cancelled')),
    reference      text NOT NULL,
    created_at     timestamptz NOT NULL,
    UNIQUE (org_id, id),
    CHECK (status = 'cancelled' OR (status = 'fulfilled') = (dispatched_qty = qty)),
    FOREIGN KEY (org_id, customer_name) REFERENCES customers (org_id, name),
    FOREIGN KEY (org_id, product_id) REFERENCES products (org_id, id)
);
CREATE INDEX commitments_week_index ON commitments (org_id, status, week, customer_name, reference, id);
CREATE INDEX commitments_product_index ON commitments (product_id, status, week);
CREATE INDEX commitments_customer_index ON commitments (org_id, customer_name, week, reference, id);

-- qty is what is assigned now: a dispatch or a release lowers it, and a row that reaches 0 is removed.
CREATE TABLE allocations (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id        uuid NOT NULL,
    commitment_id uuid NOT NULL,
    batch_id      uuid NOT NULL,
    qty           integer NOT NULL CHECK (qty BETWEEN 1 AND 100000000),
    UNIQUE (org_id, id),
    UNIQUE (commitment_id, batch_id),
    FOREIGN KEY (org_id, commitment_id) REFERENCES commitments (org_id, id),
    FOREIGN KEY (org_id, batch_id) REFERENCES batches (org_id, id)
);
CREATE INDEX allocations_batch_index ON allocations (batch_id) INCLUDE (qty);

CREATE TABLE dispatches (
    id              uuid PRIMARY KEY,
    org_id          uuid NOT NULL,
    number          integer NOT NULL,
    customer_name   text NOT NULL,
    week            text COLLATE "C" NOT NULL,
    reference       text NOT NULL,
    member_id       uuid NOT NULL,
    at              timestamptz NOT NULL,
    reversed_at     timestamptz,
    reversed_by     uuid,
    reversal_reason text NOT NULL,
    UNIQUE (org_id, id),
    UNIQUE (org_id, number),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, reversed_by) REFERENCES members (org_id, id)
);

CREATE TABLE dispatch_lines (
    org_id         uuid NOT NULL,
    dispatch_id    uuid NOT NULL,
    commitment_id  uuid NOT NULL,
    batch_id       uuid NOT NULL,
    qty            integer NOT NULL CHECK (qty BETWEEN 1 AND 100000000),
    batch_event_id uuid NOT NULL,
    PRIMARY KEY (dispatch_id, commitment_id, batch_id),
    FOREIGN KEY (org_id, dispatch_id) REFERENCES dispatches (org_id, id),
    FOREIGN KEY (org_id, commitment_id) REFERENCES commitments (org_id, id),
    FOREIGN KEY (org_id, batch_id) REFERENCES batches (org_id, id),
    FOREIGN KEY (org_id, batch_event_id) REFERENCES batch_events (org_id, id)
);
CREATE INDEX dispatch_lines_commitment_index ON dispatch_lines (commitment_id);

CREATE TABLE commitment_changes (
    id             bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    org_id         uuid NOT NULL,
    commitment_id  uuid NOT NULL,
    kind           text NOT NULL CHECK (kind IN ('create', 'quantity', 'week', 'type', 'customer', 'reference', 'cancel',
                                                 'assign', 'release', 'transfer', 'shortage', 'dispatch', 'reversal')),
    qty            integer NOT NULL,
    previous_value text NOT NULL,
    value          text NOT NULL,
    batch_id       uuid,
    cause          text NOT NULL,
    reason         text NOT NULL,
    -- True for a shortage that sales has not dealt with.
    is_unresolved  boolean NOT NULL CHECK (kind = 'shortage' OR NOT is_unresolved),
    member_id      uuid NOT NULL,
    at             timestamptz NOT NULL,
    FOREIGN KEY (org_id, commitment_id) REFERENCES commitments (org_id, id),
    FOREIGN KEY (org_id, batch_id) REFERENCES batches (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
);
CREATE INDEX commitment_changes_commitment_index ON commitment_changes (commitment_id, id);
CREATE INDEX commitment_changes_unresolved_index ON commitment_changes (org_id, commitment_id) WHERE is_unresolved;

-- +goose Down
DROP TABLE commitment_changes, dispatch_lines, dispatches, allocations, commitments, customers, forecasts;
DROP INDEX products_availability_index;
