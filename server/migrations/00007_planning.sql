-- +goose Up
CREATE TABLE activity_types (
    id              uuid PRIMARY KEY,
    org_id          uuid NOT NULL REFERENCES organizations,
    name            jsonb NOT NULL,
    -- An empty object when the work is not counted.
    unit            jsonb NOT NULL,
    icon_name       text NOT NULL,
    safety_item_ids uuid[] NOT NULL,
    archived_at     timestamptz,
    archived_by     uuid,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, archived_by) REFERENCES members (org_id, id)
);

CREATE TABLE crews (
    id          uuid PRIMARY KEY,
    org_id      uuid NOT NULL REFERENCES organizations,
    name        text NOT NULL,
    member_ids  uuid[] NOT NULL,
    archived_at timestamptz,
    archived_by uuid,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, archived_by) REFERENCES members (org_id, id)
);
CREATE UNIQUE INDEX crews_name_unique ON crews (org_id, lower(name)) WHERE archived_at IS NULL;

CREATE TABLE plans (
    id           uuid PRIMARY KEY,
    org_id       uuid NOT NULL,
    area_id      uuid NOT NULL,
    date         date NOT NULL,
    status       text NOT NULL CHECK (status IN ('draft', 'published')),
    -- 0 for a draft, 1 at publication, then one more per edit.
    version      integer NOT NULL CHECK ((status = 'draft') = (version = 0)),
    -- Counts every edit, a draft's too, so that publishing can detect a colleague's unseen edit.
    revision     integer NOT NULL,
    published_at timestamptz,
    published_by uuid,
    UNIQUE (org_id, id),
    UNIQUE (org_id, area_id, date),
    FOREIGN KEY (org_id, area_id) REFERENCES areas (org_id, id),
    FOREIGN KEY (org_id, published_by) REFERENCES members (org_id, id)
);
CREATE INDEX plans_date_index ON plans (org_id, date);

CREATE TABLE assignments (
    id               uuid PRIMARY KEY,
    org_id           uuid NOT NULL,
    plan_id          uuid NOT NULL,
    activity_type_id uuid NOT NULL,
    -- Everyone who does the work. A crew's members are copied here when it is assigned.
    member_ids       uuid[] NOT NULL,
    crew_id          uuid,
    -- Local time in the organization's zone.
    start            time NOT NULL,
    duration_min     integer NOT NULL CHECK (duration_min BETWEEN 1 AND 1440),
    -- For all the members together.
    target_qty       numeric(12, 3) CHECK (target_qty > 0),
    batch_id         uuid,
    location_id      uuid,
    note             text NOT NULL,
    revision         integer NOT NULL,
    updated_by       uuid NOT NULL,
    cancelled_at     timestamptz,
    cancel_reason    text NOT NULL DEFAULT '',
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, plan_id) REFERENCES plans (org_id, id),
    FOREIGN KEY (org_id, activity_type_id) REFERENCES activity_types (org_id, id),
    FOREIGN KEY (org_id, crew_id) REFERENCES crews (org_id, id),
    FOREIGN KEY (org_id, batch_id) REFERENCES batches (org_id, id),
    FOREIGN KEY (org_id, location_id) REFERENCES locations (org_id, id),
    FOREIGN KEY (org_id, updated_by) REFERENCES members (org_id, id)
);
CREATE INDEX assignments_plan_index ON assignments (plan_id);

-- The member_ids of each assignment that is not cancelled, so that a member's days are found without reading
-- other members' work or other dates.
CREATE TABLE assignment_members (
    assignment_id uuid NOT NULL REFERENCES assignments ON DELETE CASCADE,
    member_id     uuid NOT NULL,
    date          date NOT NULL,
    PRIMARY KEY (assignment_id, member_id)
);
CREATE INDEX assignment_members_date_index ON assignment_members (member_id, date);

-- The work that members have been told about. Each of member_ids is planned for duration_min.
CREATE VIEW published_assignments AS
SELECT assignments.*, plans.date, plans.area_id
FROM assignments
JOIN plans ON plans.org_id = assignments.org_id AND plans.id = assignments.plan_id
WHERE plans.status = 'published' AND assignments.cancelled_at IS NULL;

-- One row per member whom an edit of a published plan affected.
CREATE TABLE plan_changes (
    id               bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    org_id           uuid NOT NULL,
    member_id        uuid NOT NULL,
    assignment_id    uuid NOT NULL,
    date             date NOT NULL,
    version          integer NOT NULL,
    kind             text NOT NULL CHECK (kind IN ('added', 'removed', 'rescheduled', 'edited')),
    activity_type_id uuid NOT NULL,
    start            time NOT NULL,
    actor_id         uuid NOT NULL,
    at               timestamptz NOT NULL,
    seen_at          timestamptz,
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, assignment_id) REFERENCES assignments (org_id, id),
    FOREIGN KEY (org_id, activity_type_id) REFERENCES activity_types (org_id, id),
    FOREIGN KEY (org_id, actor_id) REFERENCES members (org_id, id)
);
CREATE INDEX plan_changes_unseen_index ON plan_changes (member_id, date) WHERE seen_at IS NULL;
CREATE INDEX plan_changes_assignment_index ON plan_changes (assignment_id);

-- +goose Down
DROP VIEW published_assignments;
DROP TABLE plan_changes, assignment_members, assignments, plans, crews, activity_types;
