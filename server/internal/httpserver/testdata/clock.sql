BEGIN;
SELECT FROM members WHERE id = :member_id FOR NO KEY UPDATE;
SELECT CASE kind WHEN 'in' THEN 'out' ELSE 'in' END AS next_kind
FROM clock_events WHERE member_id = :member_id AND voided_at IS NULL ORDER BY at DESC, sequence DESC LIMIT 1 \gset
WITH sheet AS (
    INSERT INTO timesheets (org_id, member_id, week_start) VALUES (:org_id, :member_id, date_trunc('week', now()))
    ON CONFLICT (member_id, week_start) DO UPDATE SET status = 'submitted', is_changed = true WHERE timesheets.status = 'approved')
INSERT INTO clock_events (id, org_id, member_id, kind, at, received_at, manual, flags, reason, void_reason)
VALUES (gen_random_uuid(), :org_id, :member_id, :next_kind, now(), now(), true, '{}', '', '');
COMMIT;
