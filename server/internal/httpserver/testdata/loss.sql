-- The product's lock and its totals are what the job needs to notice a shortage.
\set batch :batches / 2 + random(1, :batches / 2)
BEGIN;
SELECT *, id AS batch_id FROM batches
WHERE org_id = :org_id AND id = md5('batch' || :batch)::uuid
    AND EXISTS (SELECT FROM products WHERE id = (SELECT product_id FROM batches WHERE id = md5('batch' || :batch)::uuid) FOR NO KEY UPDATE)
FOR NO KEY UPDATE \gset
WITH updated AS (UPDATE batches SET quantity = quantity - 1, updated_at = now() WHERE id = :batch_id RETURNING quantity)
INSERT INTO batch_events (id, org_id, batch_id, kind, delta, quantity_after, reason, batch_updated_at, member_id, at)
SELECT gen_random_uuid(), :org_id, :batch_id, 'loss', -1, quantity, 'Frost', now(), :member_id, now() FROM updated
RETURNING (SELECT coalesce(sum(qty), 0) FROM allocations WHERE batch_id = :batch_id),
    (SELECT coalesce(sum(qty - dispatched_qty), 0) FROM commitments WHERE product_id = :product_id AND status = 'open'),
    (SELECT coalesce(sum(quantity), 0) FROM batches WHERE product_id = :product_id AND ready_week <= to_char(now(), 'IYYY-"W"IW'));
COMMIT;
