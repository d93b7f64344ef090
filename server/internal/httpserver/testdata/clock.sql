-- The timesheet is only read: it needs a write for the week's first event, and after an approval.
BEGIN;
SELECT FROM members WHERE id = :member_id FOR NO KEY UPDATE;
SELECT CASE kind WHEN 'in' THEN 'out' ELSE 'in' END AS next_kind,
    (SELECT status FROM timesheets WHERE member_id = :member_id ORDER BY week_start DESC LIMIT 1)
FROM clock_events WHERE member_id = :member_id AND voided_at IS NULL ORDER BY at DESC, sequence DESC LIMIT 1 \gset
INSERT INTO clock_events (id, org_id, member_id, kind, at, received_at, manual, flags, reason, void_reason)
VALUES (gen_random_uuid(), :org_id, :member_id, :next_kind, now(), now(), true, '{}', '', '');
COMMIT;
