\set batch :batches / 2 + random(1, :batches / 2)
BEGIN;
SELECT *, id AS batch_id, (SELECT coalesce(sum(qty), 0) FROM allocations WHERE batch_id = batches.id) AS allocated_qty
FROM batches WHERE org_id = :org_id AND id = md5('batch' || :batch)::uuid FOR NO KEY UPDATE \gset
WITH updated AS (UPDATE batches SET quantity = quantity - 1, updated_at = now() WHERE id = :batch_id RETURNING quantity)
INSERT INTO batch_events (id, org_id, batch_id, kind, delta, quantity_after, reason, batch_updated_at, member_id, at)
SELECT gen_random_uuid(), :org_id, :batch_id, 'loss', -1, quantity, 'Frost', now(), :member_id, now() FROM updated;
COMMIT;
