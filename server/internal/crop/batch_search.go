package crop

import (
	"context"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// A shorter search word matches only the start of a word, so that the 4 of "tunnel 4" does not find B-2416.
const minInfixLength = 3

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

// BatchSummary is what a list shows of a batch.
type BatchSummary struct {
	ID           uuid.UUID      `json:"id"`
	ProductID    uuid.UUID      `json:"productId"`
	Code         string         `json:"code"`
	Quantity     int            `json:"quantity"`
	LocationID   uuid.UUID      `json:"locationId"`
	Stage        uuid.UUID      `json:"stage" doc:"The id of a growth stage."`
	ReadyWeek    *calendar.Week `json:"readyWeek,omitempty"`
	PhotoKey     string         `json:"photoKey,omitempty" doc:"The latest photo."`
	AllocatedQty int            `json:"allocatedQty,omitempty" doc:"Plants assigned to commitments."`
}

// summaryColumns and listScanTargets must stay in the same order.
const summaryColumns = "id, product_id, code, quantity, location_id, stage, ready_week, photo_key, " + allocatedQtyColumn

func (b *BatchSummary) listScanTargets() []any {
	return []any{&b.ID, &b.ProductID, &b.Code, &b.Quantity, &b.LocationID, &b.Stage, &b.ReadyWeek, &b.PhotoKey, &b.AllocatedQty}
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
func (s *Service) SearchBatches(ctx context.Context, actor *access.Principal, filter BatchFilter, page database.PageRequest) (database.Page[BatchSummary], error) {
	query := filter.Apply(s.db.Use(ctx).Table("batches").Select(summaryColumns).Where("org_id = ?", actor.OrgID))
	var lastCode string
	if hasCursor, err := page.DecodeCursor(&lastCode); err != nil {
		return database.Page[BatchSummary]{}, err
	} else if hasCursor {
		query = query.Where("normalized_code > ?", lastCode)
	}
	batches, err := database.ScanRows(query.Order("normalized_code"), page.Limit+1, (*BatchSummary).listScanTargets)
	if err != nil {
		return database.Page[BatchSummary]{}, err
	}
	return database.NewPage(page, batches, func(batch BatchSummary) string { return NormalizeSearchText(batch.Code) })
}
