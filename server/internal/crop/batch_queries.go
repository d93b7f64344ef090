package crop

import (
	"context"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

const (
	eventColumns = `batch_events.*, (SELECT display_name FROM members WHERE id = member_id) AS member_name,
		EXISTS (SELECT FROM batch_events AS reversals WHERE reversals.reversed_event_id = batch_events.id) AS is_reversed`
	maxRelatedBatches = 200
	maxChartPoints    = 100
	// A shorter search word matches only the start of a word, so that the 4 of "tunnel 4" does not find B-2416.
	minInfixLength = 3
)

var likeEscaper = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)

// BatchFilter selects batches. Empty fields match everything.
type BatchFilter struct {
	Query      string        `query:"q" maxLength:"200" doc:"Words that must all occur in searchText."`
	Code       string        `query:"code" maxLength:"200" doc:"An exact code, such as a scanned barcode."`
	ProductID  uuid.UUID     `query:"productId"`
	LocationID uuid.UUID     `query:"locationId"`
	Stage      uuid.UUID     `query:"stage"`
	SownFrom   calendar.Date `query:"sownFrom"`
	SownTo     calendar.Date `query:"sownTo"`
	Status     string        `query:"status" enum:"active,empty,all" default:"active"`
}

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

// Apply adds the filter's conditions to a query on the batches table.
func (f BatchFilter) Apply(query *gorm.DB) *gorm.DB {
	for word := range strings.FieldsSeq(buildSearchText(f.Query)) {
		pattern := likeEscaper.Replace(word) + "%"
		if utf8.RuneCountInString(word) < minInfixLength {
			query = query.Where("' ' || batches.search_text LIKE ?", "% "+pattern)
		} else {
			query = query.Where("batches.search_text LIKE ?", "%"+pattern)
		}
	}
	for _, condition := range []struct {
		isSet bool
		sql   string
		value any
	}{
		{f.Code != "", "batches.normalized_code = ?", NormalizeSearchText(strings.TrimSpace(f.Code))},
		{f.ProductID != uuid.Nil, "batches.product_id = ?", f.ProductID},
		{f.LocationID != uuid.Nil, "batches.location_id = ?", f.LocationID},
		{f.Stage != uuid.Nil, "batches.stage = ?", f.Stage},
		{f.SownFrom != "", "batches.sown_on >= ?", f.SownFrom},
		{f.SownTo != "", "batches.sown_on <= ?", f.SownTo},
	} {
		if condition.isSet {
			query = query.Where(condition.sql, condition.value)
		}
	}
	switch f.Status {
	case "all":
		return query
	case "empty":
		return query.Where("batches.quantity = 0")
	default:
		return query.Where("batches.quantity > 0")
	}
}

// SearchBatches returns a page of the matching batches, by code.
func (s *Service) SearchBatches(ctx context.Context, actor *access.Principal, filter BatchFilter, page database.PageRequest) (database.Page[Batch], error) {
	query := filter.Apply(s.selectBatches(ctx, actor.OrgID))
	var lastCode string
	if hasCursor, err := page.DecodeCursor(&lastCode); err != nil {
		return database.Page[Batch]{}, err
	} else if hasCursor {
		query = query.Where("normalized_code > ?", lastCode)
	}
	batches, err := findBatches(query.Order("normalized_code"), page.Limit+1)
	if err != nil {
		return database.Page[Batch]{}, err
	}
	return database.NewPage(page, batches, func(batch Batch) string { return batch.NormalizedCode })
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
