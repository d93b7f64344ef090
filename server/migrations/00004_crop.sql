-- +goose Up
CREATE TABLE products (
    id             uuid PRIMARY KEY,
    org_id         uuid NOT NULL REFERENCES organizations,
    name           text NOT NULL,
    sku            text NOT NULL,
    size           text NOT NULL,
    botanical_name text NOT NULL,
    units_per_tray integer CHECK (units_per_tray > 0),
    icon_name      text NOT NULL,
    search_text    text NOT NULL,
    archived_at    timestamptz,
    archived_by    uuid,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, archived_by) REFERENCES members (org_id, id)
);
CREATE UNIQUE INDEX products_sku_unique ON products (org_id, lower(sku)) WHERE sku <> '';

CREATE TABLE locations (
    id                     uuid PRIMARY KEY,
    org_id                 uuid NOT NULL,
    area_id                uuid NOT NULL,
    code                   text NOT NULL,
    name                   text NOT NULL,
    search_text            text NOT NULL,
    restriction_id         uuid,
    restricted_entry_until timestamptz,
    restricted_entry_note  text NOT NULL DEFAULT '',
    archived_at            timestamptz,
    archived_by            uuid,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, area_id) REFERENCES areas (org_id, id),
    FOREIGN KEY (org_id, archived_by) REFERENCES members (org_id, id)
);
CREATE UNIQUE INDEX locations_code_unique ON locations (org_id, lower(code));

CREATE TABLE entry_restrictions (
    id                     uuid PRIMARY KEY,
    org_id                 uuid NOT NULL,
    location_id            uuid NOT NULL,
    -- NULL lifts the restriction.
    restricted_entry_until timestamptz,
    note                   text NOT NULL,
    member_id              uuid NOT NULL,
    at                     timestamptz NOT NULL,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, location_id) REFERENCES locations (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
);
ALTER TABLE locations ADD FOREIGN KEY (org_id, restriction_id) REFERENCES entry_restrictions (org_id, id);

CREATE TABLE growth_stages (
    id          uuid PRIMARY KEY,
    org_id      uuid NOT NULL REFERENCES organizations,
    name        jsonb NOT NULL,
    position    integer NOT NULL,
    archived_at timestamptz,
    archived_by uuid,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, archived_by) REFERENCES members (org_id, id)
);

CREATE TABLE batch_reasons (
    id          uuid PRIMARY KEY,
    org_id      uuid NOT NULL REFERENCES organizations,
    -- The kind of batch event that may cite this reason.
    kind        text NOT NULL CHECK (kind IN ('loss', 'adjust')),
    name        jsonb NOT NULL,
    position    integer NOT NULL,
    archived_at timestamptz,
    archived_by uuid,
    UNIQUE (org_id, id),
    UNIQUE (org_id, id, kind),
    FOREIGN KEY (org_id, archived_by) REFERENCES members (org_id, id)
);

CREATE TABLE batch_code_counters (
    org_id      uuid PRIMARY KEY REFERENCES organizations,
    last_number integer NOT NULL
);

CREATE TABLE batches (
    id              uuid PRIMARY KEY,
    org_id          uuid NOT NULL,
    product_id      uuid NOT NULL,
    code            text NOT NULL,
    normalized_code text COLLATE "C" NOT NULL,
    quantity        integer NOT NULL CHECK (quantity BETWEEN 0 AND 100000000),
    location_id     uuid NOT NULL,
    stage           uuid NOT NULL,
    sown_on         date,
    potted_on       date,
    ready_week      text COLLATE "C",
    -- The batches that this one was split from: the root first and the parent last.
    ancestor_ids    uuid[] NOT NULL DEFAULT '{}',
    photo_key       text NOT NULL DEFAULT '',
    search_text     text NOT NULL,
    updated_at      timestamptz NOT NULL,
    last_event_id   uuid,
    -- The trigger below maintains these two for incremental sync.
    revision        integer NOT NULL DEFAULT 1,
    change_xid      xid8 NOT NULL DEFAULT pg_current_xact_id(),
    UNIQUE (org_id, id),
    CONSTRAINT batches_code_unique UNIQUE (org_id, normalized_code),
    FOREIGN KEY (org_id, product_id) REFERENCES products (org_id, id),
    FOREIGN KEY (org_id, location_id) REFERENCES locations (org_id, id),
    FOREIGN KEY (org_id, stage) REFERENCES growth_stages (org_id, id)
);
CREATE INDEX batches_product_index ON batches (product_id, normalized_code);
CREATE INDEX batches_location_index ON batches (location_id, normalized_code);
CREATE INDEX batches_sown_index ON batches (org_id, sown_on);
CREATE INDEX batches_root_index ON batches ((ancestor_ids[1])) WHERE ancestor_ids[1] IS NOT NULL;
CREATE INDEX batches_change_index ON batches (org_id, change_xid, id);
-- Every search reads the whole pending list, so it is kept short.
CREATE INDEX batches_search_index ON batches USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 128);

-- +goose StatementBegin
CREATE FUNCTION mark_batch_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.revision := OLD.revision + 1;
    NEW.change_xid := pg_current_xact_id();
    RETURN NEW;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER batches_change_trigger BEFORE UPDATE ON batches FOR EACH ROW EXECUTE FUNCTION mark_batch_changed();

CREATE TABLE batch_events (
    id                  uuid PRIMARY KEY,
    -- Assigned under the batch's lock, so it orders one batch's events as they were applied.
    sequence            bigint GENERATED ALWAYS AS IDENTITY,
    org_id              uuid NOT NULL,
    batch_id            uuid NOT NULL,
    kind                text NOT NULL CHECK (kind IN ('create', 'loss', 'adjust', 'move', 'split', 'growth', 'note', 'dispatch', 'reversal')),
    delta               integer,
    quantity_after      integer NOT NULL CHECK (quantity_after >= 0),
    from_location_id    uuid,
    to_location_id      uuid,
    stage               uuid,
    ready_week          text COLLATE "C",
    previous_stage      uuid,
    previous_ready_week text COLLATE "C",
    reason_id           uuid,
    reason              text NOT NULL DEFAULT '',
    note                text NOT NULL DEFAULT '',
    photo_keys          text[] NOT NULL DEFAULT '{}',
    -- The other batch of a split.
    related_batch_id    uuid,
    is_potting_on       boolean NOT NULL DEFAULT false,
    -- What this event took from the forecast of ready_week; its reversal gives that back.
    forecast_qty        integer NOT NULL DEFAULT 0,
    reversed_event_id   uuid,
    batch_updated_at    timestamptz NOT NULL,
    member_id           uuid NOT NULL,
    at                  timestamptz NOT NULL,
    UNIQUE (org_id, id),
    CHECK (kind NOT IN ('loss', 'adjust') OR reason_id IS NOT NULL OR reason <> ''),
    FOREIGN KEY (org_id, batch_id) REFERENCES batches (org_id, id),
    FOREIGN KEY (org_id, related_batch_id) REFERENCES batches (org_id, id),
    FOREIGN KEY (org_id, from_location_id) REFERENCES locations (org_id, id),
    FOREIGN KEY (org_id, to_location_id) REFERENCES locations (org_id, id),
    FOREIGN KEY (org_id, stage) REFERENCES growth_stages (org_id, id),
    FOREIGN KEY (org_id, reason_id, kind) REFERENCES batch_reasons (org_id, id, kind),
    FOREIGN KEY (org_id, reversed_event_id) REFERENCES batch_events (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
);
CREATE INDEX batch_events_batch_index ON batch_events (batch_id, sequence);
CREATE INDEX batch_events_loss_index ON batch_events (org_id, at) WHERE kind = 'loss';
CREATE UNIQUE INDEX batch_events_reversal_unique ON batch_events (reversed_event_id) WHERE reversed_event_id IS NOT NULL;

-- +goose Down
DROP TABLE batch_events, batches, batch_code_counters, batch_reasons, growth_stages, entry_restrictions, locations, products;
DROP FUNCTION mark_batch_changed;
