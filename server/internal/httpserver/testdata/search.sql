\set genus random(1, :genus_count)
SELECT id, product_id, code, quantity, location_id, stage, ready_week, photo_key,
    (SELECT coalesce(sum(qty), 0) FROM allocations WHERE batch_id = batches.id) AS allocated_qty
FROM batches WHERE org_id = :org_id AND quantity > 0 AND search_text LIKE '%' || split_part(:genus_list, ',', :genus) || '%'
ORDER BY normalized_code LIMIT 51;
