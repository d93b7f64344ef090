package sales

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// totalColumns and positionTotal.listScanTargets must stay in the same order.
const totalColumns = "coalesce(totals.source, ''), coalesce(totals.week, ''), coalesce(totals.ready_week, ''), coalesce(totals.qty, 0)"

// totalsSQL yields every input of CalculateAvailability, and at least one row for each product.
// The condition on products.id is appended to it.
const totalsSQL = `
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

// positionTotal is one row of totalsSQL. Its source is "batch", "forecast" or a commitment type.
type positionTotal struct {
	source, week, readyWeek string
	qty                     int
}

func (t *positionTotal) listScanTargets() []any {
	return []any{&t.source, &t.week, &t.readyWeek, &t.qty}
}

// loadPosition loads one product's position in one statement.
func (s *Service) loadPosition(ctx context.Context, actor *access.Principal, productID uuid.UUID) (Position, error) {
	query := s.db.Use(ctx).Raw("SELECT "+totalColumns+totalsSQL+"products.id = ?", actor.Today().Week(), actor.OrgID, productID)
	var position Position
	var total positionTotal
	err := database.ScanEachRow(query, total.listScanTargets(), func() { position.add(total) })
	if err == nil && position.Totals == nil {
		err = apperror.ErrNotFound
	}
	return position, err
}

func (s *Service) loadPositions(ctx context.Context, actor *access.Principal, productIDs database.UUIDArray) (map[uuid.UUID]Position, error) {
	query := s.db.Use(ctx).Raw("SELECT "+totalColumns+", products.id"+totalsSQL+"products.id = ANY(?)", actor.Today().Week(), actor.OrgID, productIDs)
	positions := map[uuid.UUID]Position{}
	var productID uuid.UUID
	var total positionTotal
	err := database.ScanEachRow(query, append(total.listScanTargets(), &productID), func() {
		position := positions[productID]
		position.add(total)
		positions[productID] = position
	})
	return positions, err
}

func (p *Position) add(total positionTotal) {
	if p.Totals == nil {
		p.Totals = map[calendar.Week]WeekTotals{}
	}
	week := calendar.Week(total.week)
	switch {
	case total.source == "batch":
		p.AddTotals(week, WeekTotals{Ready: total.qty})
	case total.source == "forecast":
		p.AddTotals(week, WeekTotals{Forecast: total.qty})
	case total.readyWeek != "":
		p.Allocations = append(p.Allocations, AllocationTotal{calendar.Week(total.readyWeek), week, CommitmentType(total.source), total.qty})
	default:
		p.addDemand(week, CommitmentType(total.source), total.qty)
	}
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
