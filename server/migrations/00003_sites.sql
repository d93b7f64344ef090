-- +goose Up
CREATE TABLE sites (
    id          uuid PRIMARY KEY,
    org_id      uuid NOT NULL REFERENCES organizations,
    area_id     uuid NOT NULL,
    name        text NOT NULL,
    qr_secret   text NOT NULL,
    rotated_at  timestamptz,
    archived_at timestamptz,
    archived_by uuid,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, area_id) REFERENCES areas (org_id, id),
    FOREIGN KEY (org_id, archived_by) REFERENCES members (org_id, id)
);
CREATE UNIQUE INDEX sites_name_unique ON sites (org_id, lower(name)) WHERE archived_at IS NULL;

-- Each row keeps the secret that a rotation retired, to verify scans that were queued before it.
CREATE TABLE site_rotations (
    id             uuid PRIMARY KEY,
    org_id         uuid NOT NULL,
    site_id        uuid NOT NULL,
    retired_secret text NOT NULL,
    actor_id       uuid NOT NULL,
    at             timestamptz NOT NULL,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id),
    FOREIGN KEY (org_id, actor_id) REFERENCES members (org_id, id)
);
CREATE INDEX site_rotations_site_index ON site_rotations (site_id, at);

-- +goose Down
DROP TABLE site_rotations, sites;
