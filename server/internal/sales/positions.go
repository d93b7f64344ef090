package sales

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// positionsSQL returns every input of CalculateAvailability, and at least one row for each product.
// The condition on products.id is appended to it.
const positionsSQL = `
SELECT products.id, coalesce(totals.source, ''), coalesce(totals.week, ''), coalesce(totals.ready_week, ''), coalesce(totals.qty, 0)
FROM products LEFT JOIN LATERAL (
	SELECT 'batch' AS source, ready_week AS week, NULL::text COLLATE "C" AS ready_week, sum(quantity) AS qty
	FROM batches WHERE product_id = products.id AND quantity > 0 AND ready_week IS NOT NULL GROUP BY batches.ready_week
	UNION ALL
	SELECT 'forecast', week, NULL, qty
	FROM forecasts WHERE product_id = products.id AND week >= ? AND qty > 0
	UNION ALL
	SELECT type, week, NULL, sum(qty - dispatched_qty)
	FROM commitments WHERE product_id = products.id AND status = 'open' AND type <> 'commitment' GROUP BY type, week
	UNION ALL
	SELECT commitments.type, commitments.week, batches.ready_week, sum(allocations.qty)
	FROM commitments JOIN allocations ON allocations.commitment_id = commitments.id JOIN batches ON batches.id = allocations.batch_id
	WHERE commitments.product_id = products.id AND commitments.status = 'open' AND batches.ready_week IS NOT NULL GROUP BY 1, 2, 3
) totals ON true
WHERE products.org_id = ? AND `

// loadPosition loads one product's position in one statement.
func (s *Service) loadPosition(ctx context.Context, actor *access.Principal, productID uuid.UUID) (Position, error) {
	positions, err := s.queryPositions(ctx, actor, "products.id = ?", productID)
	if err == nil && len(positions) == 0 {
		err = apperror.ErrNotFound
	}
	return positions[productID], err
}

func (s *Service) loadPositions(ctx context.Context, actor *access.Principal, productIDs database.UUIDArray) (map[uuid.UUID]Position, error) {
	return s.queryPositions(ctx, actor, "products.id = ANY(?)", productIDs)
}

func (s *Service) queryPositions(ctx context.Context, actor *access.Principal, condition string, argument any) (map[uuid.UUID]Position, error) {
	rows, err := s.db.Use(ctx).Raw(positionsSQL+condition, actor.Today().Week(), actor.OrgID, argument).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	positions := map[uuid.UUID]Position{}
	var productID uuid.UUID
	var source, week, readyWeek string
	var qty int
	for rows.Next() {
		if err := rows.Scan(&productID, &source, &week, &readyWeek, &qty); err != nil {
			return nil, err
		}
		position, exists := positions[productID]
		if !exists {
			position.Totals = map[calendar.Week]WeekTotals{}
		}
		switch {
		case source == "batch":
			position.AddTotals(calendar.Week(week), WeekTotals{Ready: qty})
		case source == "forecast":
			position.AddTotals(calendar.Week(week), WeekTotals{Forecast: qty})
		case readyWeek != "":
			position.Allocations = append(position.Allocations, AllocationTotal{calendar.Week(readyWeek), calendar.Week(week), CommitmentType(source), qty})
		default:
			position.addDemand(calendar.Week(week), CommitmentType(source), qty)
		}
		positions[productID] = position
	}
	return positions, rows.Err()
}

// addDemand adds an open quantity. The type commitment holds nothing but its allocations.
func (p Position) addDemand(week calendar.Week, commitmentType CommitmentType, qty int) {
	switch commitmentType {
	case TypeReservation:
		p.AddTotals(week, WeekTotals{Reserved: qty})
	case TypeOrder:
		p.AddTotals(week, WeekTotals{Ordered: qty})
	}
}

// loadOpenCommitments returns a product's open commitments with their allocations, in the order in which stock serves
// them: earliest week first, then orders before reservations before commitments, then oldest first.
func (s *Service) loadOpenCommitments(ctx context.Context, actor *access.Principal, productID uuid.UUID) ([]openCommitment, error) {
	var rows []struct {
		Commitment
		BatchID      *uuid.UUID
		ReadyWeek    *calendar.Week
		AllocatedQty int
	}
	err := s.db.Use(ctx).Raw(`SELECT commitments.*, allocations.batch_id, batches.ready_week, allocations.qty AS allocated_qty
		FROM commitments LEFT JOIN allocations ON allocations.commitment_id = commitments.id LEFT JOIN batches ON batches.id = allocations.batch_id
		WHERE commitments.org_id = ? AND commitments.product_id = ? AND status = 'open'
		ORDER BY week, array_position(ARRAY['order', 'reservation'], type), commitments.created_at, commitments.id`, actor.OrgID, productID).Scan(&rows).Error
	var commitments []openCommitment
	for index, row := range rows {
		if index == 0 || rows[index-1].ID != row.ID {
			commitments = append(commitments, openCommitment{Commitment: row.Commitment})
		}
		if last := &commitments[len(commitments)-1]; row.BatchID != nil {
			last.allocations = append(last.allocations, datedAllocation{*row.BatchID, row.ReadyWeek, row.AllocatedQty})
		}
	}
	return commitments, err
}
