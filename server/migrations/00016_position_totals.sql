-- +goose Up
-- Returns every input of sales.CalculateAvailability for one product. source is 'batch', 'forecast' or a commitment type,
-- and only a total of allocations has a ready_week. A STABLE function in SQL is inlined into the statement that calls it.
-- +goose StatementBegin
CREATE FUNCTION list_position_totals(position_product_id uuid, current_week text)
RETURNS TABLE (source text, week text, ready_week text, qty bigint) LANGUAGE sql STABLE AS $$
    SELECT 'batch', ready_week, '', sum(quantity)
    FROM batches WHERE product_id = position_product_id AND quantity > 0 AND ready_week IS NOT NULL GROUP BY ready_week
    UNION ALL
    SELECT 'forecast', week, '', qty
    FROM forecasts WHERE product_id = position_product_id AND week >= current_week AND qty > 0
    UNION ALL
    SELECT type, week, '', sum(qty - dispatched_qty)
    FROM commitments WHERE product_id = position_product_id AND status = 'open' AND type <> 'commitment' GROUP BY type, week
    UNION ALL
    SELECT commitments.type, commitments.week, batches.ready_week, sum(allocations.qty)
    FROM commitments JOIN allocations ON allocations.commitment_id = commitments.id JOIN batches ON batches.id = allocations.batch_id
    WHERE commitments.product_id = position_product_id AND commitments.status = 'open' AND batches.ready_week IS NOT NULL GROUP BY 1, 2, 3
    UNION ALL
    -- A blank row, so that a product without totals stays in a join.
    SELECT '', '', '', 0
$$;
-- +goose StatementEnd

-- +goose Down
DROP FUNCTION list_position_totals;
