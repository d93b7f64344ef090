-- Fills one organization for the benchmark. psql variables: org, admin, seed, scale (1 or 10), genera.
-- An id is md5(<kind> || <number>), so that the load generators can name any record.
SET session_replication_role = replica; -- The rows are consistent by construction; skipping foreign key checks saves minutes.
SELECT setseed(:seed % 1000 / 1000.0);
SELECT 200 * :scale AS members, 500 * :scale AS products, 200 * :scale AS locations, 5000 * :scale AS batches,
    6000 * :scale AS commitments, 8 * :scale AS areas \gset

INSERT INTO areas (id, org_id, name) SELECT md5('area' || n)::uuid, :'org', 'Area ' || n FROM generate_series(1, :areas) n;

INSERT INTO accounts SELECT md5('account' || n)::uuid, 'user' || n, NULL, '', now() FROM generate_series(1, :members) n;
INSERT INTO sessions SELECT md5('session' || n)::uuid, md5('account' || n)::uuid, now() FROM generate_series(1, :members) n;
INSERT INTO members (id, org_id, user_id, display_name, roles, area_ids, start_date, active, activated_at, contract_min, working_minutes, payroll_number)
SELECT md5('member' || n)::uuid, :'org', md5('account' || n)::uuid, 'Worker ' || left(md5(random()::text), 8), '{worker,sales}',
    ARRAY[md5('area' || n % :areas + 1)::uuid], current_date - 400, true, now() - interval '400 days', 2400, '{480,480,480,480,480,0,0}', n
FROM generate_series(1, :members) n;

-- 250 shifts per member, one a day, up to yesterday. Every week before last week is approved.
INSERT INTO clock_events (id, org_id, member_id, kind, at, received_at, manual, flags, reason, void_reason)
SELECT gen_random_uuid(), :'org', md5('member' || n)::uuid, kind, at, at, false, '{}', '', ''
FROM generate_series(250, 1, -1) day, (VALUES ('in', 5), ('out', 11)) event (kind, hour), generate_series(1, :members) n,
    LATERAL (SELECT date_trunc('day', now(), 'UTC') - day * interval '1 day' + (hour + (n * day % 30) / 60.0) * interval '1 hour' AS at) instant;
INSERT INTO timesheets (org_id, member_id, week_start, status, approved_min, contract_min)
SELECT :'org', md5('member' || n)::uuid, date_trunc('week', current_date)::date - 7 * week,
    CASE WHEN week > 1 THEN 'approved' ELSE 'open' END, CASE WHEN week > 1 THEN 2400 END, CASE WHEN week > 1 THEN 2400 END
FROM generate_series(36, 0, -1) week, generate_series(1, :members) n;

INSERT INTO products (id, org_id, name, sku, size, botanical_name, icon_name, search_text)
SELECT md5('product' || n)::uuid, :'org', name, n, '2 L', '', 'herb', lower(name) || ' 2 l ' || n
FROM (SELECT n, initcap((:'genera'::text[])[1 + floor(random() * cardinality(:'genera'::text[]))]) || ' ' || left(md5(random()::text), 7) AS name
    FROM generate_series(1, :products) n) names;
INSERT INTO locations (id, org_id, area_id, code, name, search_text)
SELECT md5('location' || n)::uuid, :'org', md5('area' || n % :areas + 1)::uuid, 'T' || n, 'Tunnel ' || n, 't' || n || ' tunnel ' || n
FROM generate_series(1, :locations) n;

-- Batch n belongs to product (n - 1) % products + 1. Each has 20 events: its creation and 19 losses of 5.
INSERT INTO batches (id, org_id, product_id, code, normalized_code, quantity, location_id, stage, sown_on, ready_week, search_text, updated_at)
SELECT md5('batch' || n)::uuid, :'org', products.id, 'G-' || n, 'g-' || n, 5000, locations.id,
    (SELECT id FROM growth_stages WHERE org_id = :'org' ORDER BY position LIMIT 1), current_date - (random() * 300)::int,
    to_char(current_date + 7 * (random() * 20 - 8)::int, 'IYYY-"W"IW'), concat_ws(' ', 'g-' || n, products.search_text, locations.search_text), now()
FROM (SELECT n, 1 + floor(random() * :locations) AS location FROM generate_series(1, :batches) n) numbers
JOIN products ON products.id = md5('product' || (n - 1) % :products + 1)::uuid
JOIN locations ON locations.id = md5('location' || location)::uuid;
INSERT INTO batch_events (id, org_id, batch_id, kind, delta, quantity_after, reason_id, batch_updated_at, member_id, at)
SELECT gen_random_uuid(), :'org', md5('batch' || n)::uuid, CASE WHEN step = 0 THEN 'create' ELSE 'loss' END,
    CASE WHEN step = 0 THEN 5095 ELSE -5 END, 5095 - 5 * step, CASE WHEN step > 0 THEN reason.id END, now(),
    md5('member' || n % :members + 1)::uuid, now() - (20 - step - n::float / :batches) * interval '12 days'
FROM (SELECT id FROM batch_reasons WHERE org_id = :'org' AND kind = 'loss' LIMIT 1) reason, generate_series(0, 19) step, generate_series(1, :batches) n;

INSERT INTO forecasts (org_id, product_id, week, qty, updated_by, updated_at)
SELECT :'org', md5('product' || n)::uuid, to_char(current_date + 7 * week, 'IYYY-"W"IW'), (random() * 1000)::int, :'admin', now()
FROM generate_series(1, :products) n, generate_series(0, 11) week;
INSERT INTO customers SELECT :'org', 'garden centre ' || n, 'Garden centre ' || n FROM generate_series(1, 100 * :scale) n;
INSERT INTO commitments (id, org_id, customer_name, product_id, week, qty, dispatched_qty, type, status, reference, created_at)
SELECT md5('commitment' || n)::uuid, :'org', 'Garden centre ' || 1 + floor(random() * 100 * :scale), md5('product' || (n - 1) % :products + 1)::uuid,
    to_char(current_date + 7 * (random() * 11)::int, 'IYYY-"W"IW'), 100 + (random() * 900)::int, 0,
    (ARRAY['commitment', 'reservation', 'order'])[1 + floor(random() * 3)], 'open', '', now()
FROM generate_series(1, :commitments) n;
INSERT INTO allocations (org_id, commitment_id, batch_id, qty)
SELECT :'org', md5('commitment' || n)::uuid, md5('batch' || n)::uuid, 100 FROM generate_series(1, :batches) n WHERE random() < 0.4;

\ir dataset_history.sql

VACUUM ANALYZE;
CHECKPOINT;
