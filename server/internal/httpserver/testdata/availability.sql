\set product random(1, :products)
SELECT totals.* FROM products, LATERAL (
    SELECT 'batch', ready_week, NULL::text COLLATE "C", sum(quantity) FROM batches WHERE product_id = products.id AND quantity > 0 GROUP BY 2
    UNION ALL
    SELECT 'forecast', week, NULL, qty FROM forecasts WHERE product_id = products.id
    UNION ALL
    SELECT type, week, NULL, sum(qty - dispatched_qty) FROM commitments WHERE product_id = products.id AND status = 'open' GROUP BY 1, 2
    UNION ALL
    SELECT type, week, ready_week, sum(allocations.qty)
    FROM commitments JOIN allocations ON commitment_id = commitments.id JOIN batches ON batches.id = batch_id
    WHERE commitments.product_id = products.id AND status = 'open' GROUP BY 1, 2, 3
) totals (source, week, ready_week, qty) WHERE org_id = :org_id AND id = md5('product' || :product)::uuid;
