package sales

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// typicalWeekCount sizes Position.Totals, so that it seldom grows while it is loaded.
const typicalWeekCount = 26

// positionTotal is one row of the SQL function list_position_totals.
type positionTotal struct {
	source, week, readyWeek string
	qty                     int
}

func (t *positionTotal) listScanTargets() []any {
	return []any{&t.source, &t.week, &t.readyWeek, &t.qty}
}

// loadPosition loads one product's position in one statement.
func (s *Service) loadPosition(ctx context.Context, actor *access.Principal, productID uuid.UUID) (Position, error) {
	query := s.db.Use(ctx).Raw("SELECT totals.* FROM products, list_position_totals(id, ?) totals WHERE org_id = ? AND id = ?",
		actor.Today().Week(), actor.OrgID, productID)
	var position Position
	var total positionTotal
	err := database.ScanEachRow(query, total.listScanTargets(), func() { position.add(total) })
	if err == nil && position.Totals == nil {
		err = apperror.ErrNotFound
	}
	return position, err
}

func (s *Service) loadPositions(ctx context.Context, actor *access.Principal, productIDs database.UUIDArray) (map[uuid.UUID]Position, error) {
	query := s.db.Use(ctx).Raw("SELECT totals.*, id FROM products, list_position_totals(id, ?) totals WHERE org_id = ? AND id = ANY(?)",
		actor.Today().Week(), actor.OrgID, productIDs)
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
		p.Totals = make(map[calendar.Week]WeekTotals, typicalWeekCount)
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
