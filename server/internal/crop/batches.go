package crop

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// codeNumberOffset makes the first generated code B-1001.
const codeNumberOffset = 1000

// CreateBatchInput is the request to create a batch.
type CreateBatchInput struct {
	ClientID     uuid.UUID      `json:"clientId"`
	ProductID    uuid.UUID      `json:"productId"`
	LocationID   uuid.UUID      `json:"locationId"`
	Stage        uuid.UUID      `json:"stage"`
	Quantity     int            `json:"quantity" minimum:"1" maximum:"100000000"`
	Code         string         `json:"code,omitempty" maxLength:"60" doc:"Generated when blank."`
	SownOn       *calendar.Date `json:"sownOn,omitempty"`
	PottedOn     *calendar.Date `json:"pottedOn,omitempty"`
	ReadyWeek    *calendar.Week `json:"readyWeek,omitempty"`
	IsInForecast bool           `json:"isInForecast" doc:"True reduces the forecast of readyWeek."`
}

// UpdateBatchInput is the request to correct a batch's code and dates. Everything else changes through events.
type UpdateBatchInput struct {
	BaseUpdatedAt string         `json:"baseUpdatedAt" maxLength:"60"`
	Code          string         `json:"code" maxLength:"60"`
	SownOn        *calendar.Date `json:"sownOn,omitempty"`
	PottedOn      *calendar.Date `json:"pottedOn,omitempty"`
}

// CreateBatch stores a batch with its create event. A repeated clientId returns the stored batch.
func (s *Service) CreateBatch(ctx context.Context, actor *access.Principal, input CreateBatchInput) (Batch, error) {
	batches, err := s.CreateBatches(ctx, actor, []CreateBatchInput{input})
	if err == nil {
		return batches[0], nil
	}
	if stored, findErr := s.GetBatch(ctx, actor.OrgID, input.ClientID); findErr == nil {
		return stored, nil
	}
	return Batch{}, err
}

// CreateBatches stores all of the batches or none, in bulk. It joins the transaction in ctx, and refuses a stored clientId.
func (s *Service) CreateBatches(ctx context.Context, actor *access.Principal, inputs []CreateBatchInput) (batches []Batch, err error) {
	if len(inputs) == 0 {
		return nil, nil
	}
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		if batches, err = s.buildBatches(ctx, actor, inputs); err != nil {
			return err
		}
		if err := s.insertCreatedBatches(ctx, actor, batches); err != nil {
			return err
		}
		for index, input := range inputs {
			if input.IsInForecast {
				if err := s.consumeForecast(ctx, actor, batches[index]); err != nil {
					return err
				}
			}
		}
		return nil
	})
	return batches, err
}

// UpdateBatch corrects a batch's code and dates.
func (s *Service) UpdateBatch(ctx context.Context, actor *access.Principal, batchID uuid.UUID, input UpdateBatchInput) (batch Batch, err error) {
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		if batch, err = s.lockBatch(ctx, actor.OrgID, batchID); err != nil {
			return err
		}
		if err := requireCurrentBase(batch, input.BaseUpdatedAt); err != nil {
			return err
		}
		code, err := apperror.TrimRequired("code", input.Code)
		if err != nil {
			return err
		}
		if err := batch.setDates(input.SownOn, input.PottedOn); err != nil {
			return err
		}
		batch.setCode(code)
		batch.advanceUpdatedAt(actor.Now)
		batch.Revision++
		if err := s.refreshSearchText(ctx, &batch); err != nil {
			return err
		}
		return mapBatchError(s.db.Use(ctx).Select("code", "normalized_code", "sown_on", "potted_on", "search_text", "updated_at").Updates(&batch).Error)
	})
	return batch, err
}

func (s *Service) buildBatches(ctx context.Context, actor *access.Principal, inputs []CreateBatchInput) ([]Batch, error) {
	var productIDs, locationIDs database.UUIDArray
	codes := make([]string, len(inputs))
	for index, input := range inputs {
		productIDs, locationIDs = append(productIDs, input.ProductID), append(locationIDs, input.LocationID)
		codes[index] = strings.TrimSpace(input.Code)
	}
	products, err := shareUnarchived[Product](ctx, s.db, actor.OrgID, "productId", productIDs...)
	if err != nil {
		return nil, err
	}
	locations, err := shareUnarchived[Location](ctx, s.db, actor.OrgID, "locationId", locationIDs...)
	if err != nil {
		return nil, err
	}
	if err := s.fillBlankCodes(ctx, actor.OrgID, codes); err != nil {
		return nil, err
	}
	batches := make([]Batch, len(inputs))
	for index, input := range inputs {
		if input.ClientID == uuid.Nil {
			return nil, apperror.ErrInvalid.WithField("clientId")
		}
		batch := Batch{
			ID: input.ClientID, OrgID: actor.OrgID, ProductID: input.ProductID, LocationID: input.LocationID, Stage: input.Stage,
			Quantity: input.Quantity, ReadyWeek: input.ReadyWeek, UpdatedAt: actor.Now, LastEventID: new(uuid.New()), Revision: 1,
		}
		if err := batch.setDates(input.SownOn, input.PottedOn); err != nil {
			return nil, err
		}
		batch.setCode(codes[index])
		batch.setSearchText(products[input.ProductID], locations[input.LocationID])
		batches[index] = batch
	}
	return batches, nil
}

// fillBlankCodes numbers the blank codes, and skips numbers that a stored or listed code already uses.
func (s *Service) fillBlankCodes(ctx context.Context, orgID uuid.UUID, codes []string) error {
	var blankIndexes []int
	isListed := map[string]bool{}
	for index, code := range codes {
		isListed[NormalizeSearchText(code)] = true
		if code == "" {
			blankIndexes = append(blankIndexes, index)
		}
	}
	for skippedCount := 0; len(blankIndexes) > 0; {
		// Reserving more after each miss passes a long run of imported codes in few statements.
		reservedCount := len(blankIndexes) + skippedCount
		var numbers []int
		err := s.db.Use(ctx).Raw(`WITH counter AS (
				INSERT INTO batch_code_counters VALUES (@orgID, @offset ::int + @count ::int)
				ON CONFLICT (org_id) DO UPDATE SET last_number = batch_code_counters.last_number + @count RETURNING last_number)
			SELECT number FROM counter, generate_series(last_number - @count + 1, last_number) AS number
			WHERE NOT EXISTS (SELECT FROM batches WHERE org_id = @orgID AND normalized_code = 'b-' || number) ORDER BY number`,
			map[string]any{"orgID": orgID, "offset": codeNumberOffset, "count": reservedCount}).Scan(&numbers).Error
		if err != nil {
			return err
		}
		numbers = slices.DeleteFunc(numbers, func(number int) bool { return isListed[fmt.Sprintf("b-%d", number)] })
		skippedCount += reservedCount - len(numbers)
		for _, number := range numbers[:min(len(numbers), len(blankIndexes))] {
			codes[blankIndexes[0]], blankIndexes = fmt.Sprintf("B-%d", number), blankIndexes[1:]
		}
	}
	return nil
}

// insertCreatedBatches stores batches with their create events. It binds one array per column,
// because binding each value of each row was most of the cost of an import.
func (s *Service) insertCreatedBatches(ctx context.Context, actor *access.Principal, batches []Batch) error {
	var ids, eventIDs, productIDs, locationIDs, stageIDs database.UUIDArray
	var codes, normalizedCodes, searchTexts database.TextArray[string]
	var quantities pq.Int64Array
	var sownDates, pottedDates []*calendar.Date
	var readyWeeks []*calendar.Week
	for _, batch := range batches {
		ids, eventIDs, productIDs = append(ids, batch.ID), append(eventIDs, *batch.LastEventID), append(productIDs, batch.ProductID)
		locationIDs, stageIDs, quantities = append(locationIDs, batch.LocationID), append(stageIDs, batch.Stage), append(quantities, int64(batch.Quantity))
		codes, normalizedCodes, searchTexts = append(codes, batch.Code), append(normalizedCodes, batch.NormalizedCode), append(searchTexts, batch.SearchText)
		sownDates, pottedDates, readyWeeks = append(sownDates, batch.SownOn), append(pottedDates, batch.PottedOn), append(readyWeeks, batch.ReadyWeek)
	}
	return mapBatchError(s.db.Use(ctx).Exec(`WITH created AS (
			INSERT INTO batches (org_id, updated_at, id, last_event_id, product_id, location_id, stage, quantity,
				code, normalized_code, search_text, sown_on, potted_on, ready_week)
			SELECT ?, ?, input.* FROM unnest(?::uuid[], ?::uuid[], ?::uuid[], ?::uuid[], ?::uuid[], ?::integer[],
				?::text[], ?::text[], ?::text[], ?::date[], ?::date[], ?::text[]) AS input
			RETURNING *
		)
		INSERT INTO batch_events (id, org_id, batch_id, kind, delta, quantity_after, to_location_id, stage, ready_week, batch_updated_at, member_id, at)
		SELECT last_event_id, org_id, id, 'create', quantity, quantity, location_id, stage, ready_week, updated_at, ?, updated_at FROM created`,
		actor.OrgID, actor.Now, ids, eventIDs, productIDs, locationIDs, stageIDs, quantities,
		codes, normalizedCodes, searchTexts, pq.Array(sownDates), pq.Array(pottedDates), pq.Array(readyWeeks), actor.MemberID).Error)
}

type archivable interface {
	getIdentity() (id uuid.UUID, isArchived bool)
}

func (p Product) getIdentity() (uuid.UUID, bool)  { return p.ID, p.ArchivedAt != nil }
func (l Location) getIdentity() (uuid.UUID, bool) { return l.ID, l.ArchivedAt != nil }

// shareUnarchived share-locks products or locations. It refuses an archived one with an error for field.
func shareUnarchived[Record archivable](ctx context.Context, db *database.DB, orgID uuid.UUID, field string, ids ...uuid.UUID) (map[uuid.UUID]Record, error) {
	uniqueIDs := database.UUIDArray(ids).Unique()
	var records []Record
	if err := db.Use(ctx).Clauses(forShare).Where("org_id = ? AND id = ANY(?)", orgID, uniqueIDs).Order("id").Find(&records).Error; err != nil {
		return nil, err
	}
	if len(records) != len(uniqueIDs) {
		return nil, apperror.ErrNotFound
	}
	recordsByID := make(map[uuid.UUID]Record, len(records))
	for _, record := range records {
		id, isArchived := record.getIdentity()
		if isArchived {
			return nil, ErrArchived.WithField(field)
		}
		recordsByID[id] = record
	}
	return recordsByID, nil
}

func (s *Service) refreshSearchText(ctx context.Context, batch *Batch) error {
	var product Product
	var location Location
	err := s.db.Use(ctx).Raw("SELECT products.search_text, locations.search_text FROM products, locations WHERE products.id = ? AND locations.id = ?",
		batch.ProductID, batch.LocationID).Row().Scan(&product.SearchText, &location.SearchText)
	batch.setSearchText(product, location)
	return err
}

func (b *Batch) setCode(code string) { b.Code, b.NormalizedCode = code, NormalizeSearchText(code) }

func (b *Batch) setDates(sownOn, pottedOn *calendar.Date) error {
	if sownOn != nil && pottedOn != nil && *pottedOn < *sownOn {
		return ErrPottedTooEarly.WithField("pottedOn")
	}
	b.SownOn, b.PottedOn = sownOn, pottedOn
	return nil
}

// advanceUpdatedAt always gives a later value, whatever the clocks of the server instances say.
func (b *Batch) advanceUpdatedAt(now time.Time) {
	b.UpdatedAt = b.UpdatedAt.Add(time.Microsecond)
	if now.After(b.UpdatedAt) {
		b.UpdatedAt = now
	}
	b.UpdatedAt = b.UpdatedAt.UTC().Truncate(time.Microsecond)
}

func requireCurrentBase(batch Batch, baseUpdatedAt string) error {
	if baseUpdatedAt == "" {
		return apperror.ErrRequired.WithField("baseUpdatedAt")
	}
	if base, err := time.Parse(time.RFC3339Nano, baseUpdatedAt); err != nil || !base.Equal(batch.UpdatedAt) {
		return ErrStaleBatch.WithParameters(apperror.Parameters{"batch": batch})
	}
	return nil
}

func mapBatchError(err error) error {
	return database.MapConstraint(err, "batches_code_unique", apperror.ErrDuplicate.WithField("code"))
}
