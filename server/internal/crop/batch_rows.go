package crop

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
)

const allocatedQtyColumn = "(SELECT coalesce(sum(qty), 0) FROM allocations WHERE batch_id = batches.id) AS allocated_qty"

// batchColumns and listScanTargets must stay in the same order.
const batchColumns = `id, org_id, product_id, code, normalized_code, quantity, location_id, stage, sown_on, potted_on, ready_week, ancestor_ids,
	photo_key, search_text, updated_at, last_event_id, revision, ` + allocatedQtyColumn

func (b *Batch) listScanTargets() []any {
	return []any{
		&b.ID, &b.OrgID, &b.ProductID, &b.Code, &b.NormalizedCode, &b.Quantity, &b.LocationID, &b.Stage, &b.SownOn, &b.PottedOn, &b.ReadyWeek, &b.AncestorIDs,
		&b.PhotoKey, &b.SearchText, &b.UpdatedAt, &b.LastEventID, &b.Revision,
		&b.AllocatedQty,
	}
}

// productLockSQL locks the product of a batch. A change that can cause a shortage takes this lock first,
// so that it sees concurrent changes to the product's other batches.
const productLockSQL = `SELECT id FROM products WHERE id = (SELECT product_id FROM batches WHERE org_id = ? AND id = ?) FOR NO KEY UPDATE`

func (s *Service) selectBatches(ctx context.Context, orgID uuid.UUID) *gorm.DB {
	return s.db.Use(ctx).Table("batches").Select(batchColumns).Where("org_id = ?", orgID)
}

func findBatches(query *gorm.DB, maxRowCount int) ([]Batch, error) {
	return database.ScanRows(query, maxRowCount, (*Batch).listScanTargets)
}

func findBatch(query *gorm.DB, batchID uuid.UUID) (Batch, error) {
	batches, err := findBatches(query.Where("id = ?", batchID), 1)
	if err != nil {
		return Batch{}, err
	}
	if len(batches) == 0 {
		return Batch{}, apperror.ErrNotFound
	}
	return batches[0], nil
}

// GetBatch returns one batch.
func (s *Service) GetBatch(ctx context.Context, orgID, batchID uuid.UUID) (Batch, error) {
	return findBatch(s.selectBatches(ctx, orgID), batchID)
}

func (s *Service) lockBatch(ctx context.Context, orgID, batchID uuid.UUID) (Batch, error) {
	return findBatch(s.selectBatches(ctx, orgID).Clauses(database.ForUpdate), batchID)
}

func (s *Service) lockProductAndBatch(ctx context.Context, orgID, batchID uuid.UUID) (Batch, error) {
	return findBatch(s.selectBatches(ctx, orgID).Clauses(database.ForUpdate).Where("EXISTS ("+productLockSQL+")", orgID, batchID), batchID)
}
