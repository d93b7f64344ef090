-- The part of dataset.sql that gives the members a history of plans, work, leave and messages.

-- Each area has a plan for the last 100 days, today and tomorrow, with five assignments of five members.
CREATE TEMPORARY TABLE work AS
SELECT md5('plan' || area || '/' || day)::uuid AS plan_id, md5('assignment' || area || '/' || day || '/' || crew)::uuid AS assignment_id,
    md5('area' || area)::uuid AS area_id, md5('member' || n)::uuid AS member_id, current_date - day AS date,
    md5('batch' || (area * 613 + (day + 1) * 5 + crew) % :batches + 1)::uuid AS batch_id, activity_type_ids[1 + crew] AS activity_type_id
FROM generate_series(100, -1, -1) day, (SELECT n, n % :areas + 1 AS area, (n - 1) / :areas % 5 AS crew FROM generate_series(1, :members) n) crews,
    (SELECT array_agg(id) AS activity_type_ids FROM activity_types WHERE org_id = :'org') types;
INSERT INTO plans (id, org_id, area_id, date, status, version, revision, published_at, published_by)
SELECT plan_id, :'org', area_id, date, 'published', 1, 1, now(), :'admin' FROM work GROUP BY 1, 3, 4 ORDER BY date;
INSERT INTO assignments (id, org_id, plan_id, activity_type_id, member_ids, start, duration_min, target_qty, batch_id, note, revision, updated_by)
SELECT assignment_id, :'org', plan_id, activity_type_id, array_agg(member_id), '07:00', 240, 1000, batch_id, '', 1, :'admin'
FROM work GROUP BY assignment_id, plan_id, activity_type_id, batch_id, date ORDER BY date;
INSERT INTO assignment_members (assignment_id, member_id, date) SELECT assignment_id, member_id, date FROM work;
INSERT INTO activity_entries (id, org_id, client_id, member_id, assignment_id, activity_type_id, batch_id, start_at, end_at, date, qty, crew_size,
    note, is_safety_outdated, entered_by, created_at)
SELECT gen_random_uuid(), :'org', gen_random_uuid(), member_id, assignment_id, activity_type_id, batch_id,
    date + interval '6 hours', date + interval '10 hours', date, 200, 1, '', false, member_id, now()
FROM work WHERE date < current_date;
INSERT INTO notifications (org_id, member_id, kind, parameters, created_at, read_at)
SELECT :'org', member_id, 'planner.published', jsonb_build_object('date', date), date - 1, CASE WHEN date < current_date THEN date END FROM work;

-- Each member has a grant and eight approved days of leave. Every tenth has a pending request.
SELECT id AS leave_type FROM leave_types WHERE org_id = :'org' ORDER BY sort_order LIMIT 1 \gset
INSERT INTO leave_requests (id, org_id, member_id, leave_type_id, from_date, to_date, minutes, reason, status, created_by, created_at,
    decider_id, rejection_reason, cancellation_reason)
SELECT gen_random_uuid(), :'org', member_id, :'leave_type', date, date, 480, '', CASE WHEN step > 0 THEN 'approved' ELSE 'pending' END, member_id, now(),
    CASE WHEN step > 0 THEN :'admin'::uuid END, '', ''
FROM generate_series(8, 0, -1) step, generate_series(1, :members) n,
    LATERAL (SELECT md5('member' || n)::uuid AS member_id, current_date + 40 - step * 30 - n % 30 AS date) request
WHERE step > 0 OR n % 10 = 0;
INSERT INTO leave_request_days (request_id, org_id, date, minutes) SELECT id, org_id, from_date, minutes FROM leave_requests;
INSERT INTO leave_ledger_entries (org_id, member_id, leave_type_id, kind, minutes, balance_min, date, note, actor_id, at)
SELECT :'org', md5('member' || n)::uuid, :'leave_type', 'grant', 12000, 12000, current_date - 300, '', :'admin', now() FROM generate_series(1, :members) n;
INSERT INTO leave_ledger_entries (org_id, member_id, leave_type_id, kind, minutes, balance_min, date, note, request_id, actor_id, at)
SELECT org_id, member_id, leave_type_id, 'leave', -minutes, 12000 - sum(minutes) OVER (PARTITION BY member_id ORDER BY from_date), from_date, '', id, :'admin', now()
FROM leave_requests WHERE status = 'approved' ORDER BY from_date;
INSERT INTO leave_balances (member_id, leave_type_id, org_id, minutes, granted_min)
SELECT member_id, leave_type_id, org_id, sum(minutes), 12000 FROM leave_ledger_entries GROUP BY 1, 2, 3;

-- Every member has acknowledged 20 safety items and 20 updates.
INSERT INTO knowledge_items (id, org_id, title, body, photo_keys, icon_name, is_safety, version, revision, change_note, updated_at, archive_reason)
SELECT md5('item' || n)::uuid, :'org', jsonb_build_object('en', 'Instruction ' || n), jsonb_build_object('en', repeat('Wear gloves. ', 50)), '{}', 'books',
    true, 1, 1, '', now(), ''
FROM generate_series(1, 20) n;
INSERT INTO acknowledgements (org_id, client_id, item_id, member_id, version, at, entered_by)
SELECT :'org', gen_random_uuid(), knowledge_items.id, members.id, 1, now(), members.id FROM knowledge_items, members;
INSERT INTO updates (id, org_id, sender_id, title, body, target_roles, target_area_ids, requires_ack, allows_reply, created_at,
    recipient_count, read_count, ack_count, reply_count, withdrawal_reason)
SELECT gen_random_uuid(), :'org', :'admin', jsonb_build_object('en', 'Update ' || n), '{"en": "Frost tonight."}', '{}', '{}', true, false,
    now() - n * interval '1 week', :members, :members, :members, 0, ''
FROM generate_series(1, 20) n;
INSERT INTO update_receipts (org_id, update_id, member_id, display_name, created_at, is_open, read_at, ack_at, reply)
SELECT :'org', updates.id, members.id, display_name, created_at, false, created_at, created_at, '' FROM updates, members WHERE members.id <> :'admin';

-- Every tenth batch has a discussion of five messages, and each 100 batches have a review list.
INSERT INTO threads (id, org_id, context_type, context_id, external_id, message_count)
SELECT md5('thread' || n)::uuid, :'org', 'batch', md5('batch' || n)::uuid, 'thread:' || md5('thread' || n)::uuid, 5 FROM generate_series(1, :batches, 10) n;
INSERT INTO thread_messages (id, org_id, thread_id, sequence, member_id, text, photo_keys, created_at)
SELECT gen_random_uuid(), :'org', md5('thread' || n)::uuid, sequence, md5('member' || (n + sequence) % :members + 1)::uuid, 'Aphids?', '{}', now()
FROM generate_series(1, :batches, 10) n, generate_series(1, 5) sequence;
INSERT INTO thread_participants (org_id, thread_id, member_id, unread_count, last_activity_at)
SELECT org_id, thread_id, member_id, 0, created_at FROM thread_messages;
INSERT INTO review_lists (id, org_id, name, status, area_ids, item_count, done_count, skipped_count, created_by, created_at, closed_at, cancel_reason)
SELECT md5('list' || n)::uuid, :'org', 'Count ' || n, 'completed', '{}', 100, 100, 0, :'admin', now(), now() - n * interval '1 hour', ''
FROM generate_series(0, :batches / 100 - 1) n;
INSERT INTO review_items (org_id, review_list_id, batch_id, status, member_id, at, version)
SELECT :'org', md5('list' || (n - 1) / 100)::uuid, md5('batch' || n)::uuid, 'done', :'admin', now(), 1 FROM generate_series(1, :batches) n;
