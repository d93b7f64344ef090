package sales

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"

	"growbench/server/internal/access"
	"growbench/server/internal/crop"
	"growbench/server/internal/database"
)

// PickingLine is a quantity of one batch for one commitment.
type PickingLine struct {
	Allocation
	ProductID    uuid.UUID `json:"productId"`
	BatchCode    string    `json:"batchCode"`
	LocationID   uuid.UUID `json:"locationId"`
	LocationCode string    `json:"locationCode"`
	LocationName string    `json:"locationName"`
	IsLate       bool      `json:"isLate" doc:"The batch is not ready by the delivery week."`
}

// DeliveryNoteLine is a dispatched quantity of one batch.
type DeliveryNoteLine struct {
	DispatchID     uuid.UUID `json:"-"`
	ProductID      uuid.UUID `json:"productId"`
	BatchCode      string    `json:"batchCode"`
	Qty            int       `json:"qty"`
	IsCountedSince bool      `json:"isCountedSince,omitempty" doc:"The batch has been counted since, so a reversal leaves its quantity unchanged."`
}

// DeliveryNote is a dispatch with its lines.
type DeliveryNote struct {
	Dispatch
	Lines []DeliveryNoteLine `json:"lines" gorm:"-"`
}

// Delivery holds the commitments that share customer, week and reference.
type Delivery struct {
	Commitments  []CommitmentSummary `json:"commitments"`
	PickingLines []PickingLine       `json:"pickingLines" doc:"The allocations, in location order."`
	Dispatches   []DeliveryNote      `json:"dispatches" doc:"Newest first."`
}

// GetDelivery returns the delivery that a commitment belongs to.
func (s *Service) GetDelivery(ctx context.Context, actor *access.Principal, commitmentID uuid.UUID) (delivery Delivery, err error) {
	query := s.db.Use(ctx)
	commitment, err := database.Find[Commitment](query, actor.OrgID, commitmentID)
	if err != nil {
		return delivery, err
	}
	err = s.selectSummaries(ctx, actor).Where("customer_name = ? AND week = ? AND reference = ?", commitment.CustomerName, commitment.Week, commitment.Reference).
		Order("(SELECT lower(name) FROM products WHERE id = product_id), created_at, id").Find(&delivery.Commitments).Error
	if err != nil {
		return delivery, err
	}
	var commitmentIDs database.UUIDArray
	for _, summary := range delivery.Commitments {
		commitmentIDs = append(commitmentIDs, summary.ID)
	}
	err = query.Raw(`SELECT commitment_id, batch_id, qty, product_id, batches.code AS batch_code, location_id, locations.code AS location_code,
			locations.name AS location_name, coalesce(ready_week > ?, true) AS is_late
		FROM allocations JOIN batches ON batches.id = batch_id JOIN locations ON locations.id = location_id
		WHERE commitment_id = ANY(?) ORDER BY commitment_id`, commitment.getDueWeek(actor.Today().Week()), commitmentIDs).Scan(&delivery.PickingLines).Error
	if err != nil {
		return delivery, err
	}
	// Numeric collation puts "T2" before "T10".
	collator := collate.New(language.Und, collate.Numeric)
	slices.SortStableFunc(delivery.PickingLines, func(left, right PickingLine) int {
		return cmp.Or(collator.CompareString(left.LocationCode, right.LocationCode), collator.CompareString(left.BatchCode, right.BatchCode))
	})
	delivery.Dispatches, err = s.loadDeliveryNotes(ctx, commitmentIDs)
	return delivery, err
}

func (s *Service) loadDeliveryNotes(ctx context.Context, commitmentIDs database.UUIDArray) (notes []DeliveryNote, err error) {
	query := s.db.Use(ctx)
	err = query.Table("dispatches").Where("id IN (SELECT dispatch_id FROM dispatch_lines WHERE commitment_id = ANY(?))", commitmentIDs).Order("number DESC").Find(&notes).Error
	if err != nil || len(notes) == 0 {
		return notes, err
	}
	var dispatchIDs database.UUIDArray
	for _, note := range notes {
		dispatchIDs = append(dispatchIDs, note.ID)
	}
	var lines []DeliveryNoteLine
	err = query.Raw(`SELECT dispatch_id, product_id, batches.code AS batch_code, sum(qty) AS qty, bool_and(`+crop.HasLaterCountSQL+`) AS is_counted_since
		FROM dispatch_lines JOIN batches ON batches.id = dispatch_lines.batch_id JOIN products ON products.id = product_id
			JOIN batch_events ON batch_events.id = batch_event_id
		WHERE dispatch_id = ANY(?) GROUP BY dispatch_id, batches.id, products.id ORDER BY lower(products.name), products.size, batches.code`, dispatchIDs).Scan(&lines).Error
	for _, line := range lines {
		note := &notes[slices.Index(dispatchIDs, line.DispatchID)]
		note.Lines = append(note.Lines, line)
	}
	return notes, err
}
