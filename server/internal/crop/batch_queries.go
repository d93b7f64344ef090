package crop

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
)

const (
	eventColumns = `batch_events.*, (SELECT display_name FROM members WHERE id = member_id) AS member_name,
		EXISTS (SELECT FROM batch_events AS reversals WHERE reversals.reversed_event_id = batch_events.id) AS is_reversed`
	maxRelatedBatches = 200
	maxChartPoints    = 100
)

// QuantityPoint is a batch's quantity after one change.
type QuantityPoint struct {
	At       time.Time `json:"at"`
	Quantity int       `json:"quantity"`
}

// BatchDetail is a batch with its relatives and its latest changes of quantity, oldest first.
type BatchDetail struct {
	Batch          Batch           `json:"batch"`
	RelatedBatches []Batch         `json:"relatedBatches" doc:"The other batches that descend from the same root."`
	QuantityPoints []QuantityPoint `json:"quantityPoints"`
}

// BatchChanges is a batch with the events that changed it since a version, oldest first.
type BatchChanges struct {
	Batch      Batch        `json:"batch"`
	Events     []BatchEvent `json:"events"`
	ServerTime time.Time    `json:"serverTime" doc:"Lets the device compare its own times with those of the events."`
}

func (s *Service) selectEvents(ctx context.Context, orgID uuid.UUID) *gorm.DB {
	return s.db.Use(ctx).Table("batch_events").Select(eventColumns).Where("org_id = ?", orgID)
}

// GetBatchDetail returns a batch with its relatives and the points of its quantity chart.
func (s *Service) GetBatchDetail(ctx context.Context, actor *access.Principal, batchID uuid.UUID) (detail BatchDetail, err error) {
	if detail.Batch, err = s.GetBatch(ctx, actor.OrgID, batchID); err != nil {
		return detail, err
	}
	rootID := detail.Batch.getRootID()
	detail.RelatedBatches, err = findBatches(s.selectBatches(ctx, actor.OrgID).
		Where("(id = ? OR ancestor_ids[1] = ?) AND id <> ?", rootID, rootID, batchID).Order("quantity = 0, normalized_code"), maxRelatedBatches)
	if err != nil {
		return detail, err
	}
	err = s.db.Use(ctx).Table("batch_events").Select("at, quantity_after AS quantity").Where("batch_id = ? AND delta IS NOT NULL", batchID).
		Order("sequence DESC").Limit(maxChartPoints).Find(&detail.QuantityPoints).Error
	slices.Reverse(detail.QuantityPoints)
	return detail, err
}

// ListEvents returns a page of a batch's history, newest first.
func (s *Service) ListEvents(ctx context.Context, actor *access.Principal, batchID uuid.UUID, page database.PageRequest) (database.Page[BatchEvent], error) {
	query := s.selectEvents(ctx, actor.OrgID).Where("batch_id = ?", batchID)
	var lastSequence int64
	hasCursor, err := page.DecodeCursor(&lastSequence)
	if err != nil {
		return database.Page[BatchEvent]{}, err
	}
	if hasCursor {
		query = query.Where("sequence < ?", lastSequence)
	}
	var events []BatchEvent
	if err := query.Order("sequence DESC").Limit(page.Limit + 1).Find(&events).Error; err != nil {
		return database.Page[BatchEvent]{}, err
	}
	// Every batch has a first event, and a cursor is issued only when more follow.
	if len(events) == 0 {
		return database.Page[BatchEvent]{}, apperror.ErrNotFound
	}
	return database.NewPage(page, events, func(event BatchEvent) int64 { return event.Sequence })
}

// GetBatchChanges returns what an edit based on baseUpdatedAt did not see.
func (s *Service) GetBatchChanges(ctx context.Context, actor *access.Principal, batchID uuid.UUID, baseUpdatedAt string) (changes BatchChanges, err error) {
	if changes.Batch, err = s.GetBatch(ctx, actor.OrgID, batchID); err != nil {
		return changes, err
	}
	changes.ServerTime = actor.Now
	// An unreadable base leaves the zero time, which lists every change.
	base, _ := time.Parse(time.RFC3339Nano, baseUpdatedAt)
	err = s.selectEvents(ctx, actor.OrgID).
		Where("batch_id = ? AND kind <> ? AND batch_updated_at > ? AND batch_updated_at <= ?", batchID, NoteEvent, base, changes.Batch.UpdatedAt).
		Order("sequence").Find(&changes.Events).Error
	return changes, err
}

func (b Batch) getRootID() uuid.UUID {
	if len(b.AncestorIDs) == 0 {
		return b.ID
	}
	return b.AncestorIDs[0]
}
