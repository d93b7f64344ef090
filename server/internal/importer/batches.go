package importer

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/calendar"
	"growbench/server/internal/crop"
	"growbench/server/internal/database"
)

// batchRow is an accepted row. Its location and stage ids are uuid.Nil when the cells are empty.
type batchRow struct {
	*record
	input  crop.CreateBatchInput
	change ImportChange
	stored *crop.Batch
}

// planBatches reads a stock list: a row that matches a stored batch corrects it, and any other row creates one.
func (p *plan) planBatches(ctx context.Context, records []*record) error {
	if err := p.loadStages(ctx); err != nil {
		return err
	}
	batches, err := p.loadCandidateBatches(ctx, records)
	if err != nil {
		return err
	}
	batchesByCode := make(map[string]*crop.Batch, len(batches))
	for index, batch := range batches {
		batchesByCode[batch.NormalizedCode] = &batches[index]
	}
	var rows []*batchRow
	for _, r := range records {
		if row := p.readBatch(r, batchesByCode); r.refusal == nil {
			rows = append(rows, row)
		}
	}
	matchRowsWithoutCode(rows, batches)

	var inputs []crop.CreateBatchInput
	for _, row := range rows {
		if row.stored != nil {
			p.addBatchUpdate(row)
		} else if row.input.Quantity == 0 {
			p.summary.UnchangedCount++
		} else if p.applyBatchDefaults(row); row.refusal == nil {
			p.summary.Created.add(row.change)
			inputs = append(inputs, row.input)
		}
	}
	if err := p.planForecastReductions(ctx, inputs); err != nil {
		return err
	}
	// Batches with a code go first, so that no generated code takes one of theirs.
	slices.SortStableFunc(inputs, func(left, right crop.CreateBatchInput) int { return min(len(right.Code), 1) - min(len(left.Code), 1) })
	for chunk := range slices.Chunk(inputs, bulkSize) {
		p.addStep(estimateCreationCost(chunk), func(ctx context.Context) error {
			_, err := p.crop.CreateBatches(ctx, p.actor, chunk)
			return err
		})
	}
	return nil
}

func estimateCreationCost(inputs []crop.CreateBatchInput) (cost int) {
	for _, input := range inputs {
		if cost++; input.IsInForecast {
			cost += updateCost
		}
	}
	return cost
}

// loadCandidateBatches returns the batches that a row could match: by its code or, when it has none, by its product.
func (p *plan) loadCandidateBatches(ctx context.Context, records []*record) (batches []crop.Batch, err error) {
	var codes database.TextArray[string]
	var productIDs database.UUIDArray
	for _, r := range records {
		if code := r.getText("batchCode"); code != "" {
			codes = append(codes, crop.NormalizeSearchText(code))
			continue
		}
		if product := p.productsBySKU[strings.ToLower(r.getText("sku"))]; product != nil {
			productIDs = append(productIDs, product.ID)
		}
		for _, product := range p.productsByName[normalizeName(r.getText("product"), r.getText("size"))] {
			productIDs = append(productIDs, product.ID)
		}
	}
	err = p.db.Use(ctx).Omit("org_id", "ancestor_ids", "photo_key", "search_text", "last_event_id", "allocated_qty").
		Where("org_id = ? AND (normalized_code = ANY(?) OR product_id = ANY(?))", p.actor.OrgID, codes, productIDs.Unique()).
		Order("normalized_code").Find(&batches).Error
	return batches, err
}

func (p *plan) readBatch(r *record, batchesByCode map[string]*crop.Batch) *batchRow {
	product := p.readProduct(r)
	row := &batchRow{record: r, input: crop.CreateBatchInput{
		ClientID: uuid.New(), Code: r.readCode("batchCode"), Quantity: r.readRequiredInteger("quantity", 0, crop.MaxQuantity),
		SownOn: r.readDate("sownOn"), PottedOn: r.readDate("pottedOn"), ReadyWeek: r.readWeek("readyWeek"),
	}}
	r.checkDateOrder(row.input.SownOn, row.input.PottedOn)
	var location crop.Location
	if name, code := r.readText("location"), r.readCode("locationCode"); name != "" || code != "" {
		location = p.findLocation(r, name, code)
	}
	code := crop.NormalizeSearchText(row.input.Code)
	if row.stored = batchesByCode[code]; row.stored != nil && row.stored.ProductID != product.ID {
		r.refuse("batchCode", errDifferentProduct)
	}
	stageID := p.findStage(r, row.stored)
	if code != "" {
		r.claim("batchCode", code)
	}
	if r.refusal != nil {
		return row
	}
	row.input.ProductID, row.input.Stage = p.ensureProduct(r, product, &p.summary.NewProducts).ID, p.ensureStage(r, stageID)
	if location.Name != "" {
		row.input.LocationID = p.ensureLocation(r, location, &p.summary.NewLocations).ID
	}
	row.change = ImportChange{
		Row: r.row.Number, Label: product.FormatName(), Detail: strings.Trim(row.input.Code+" · "+location.Name, " ·"), Week: row.input.ReadyWeek, Qty: &row.input.Quantity,
	}
	return row
}

// checkDateOrder reports whether the row is still accepted.
func (r *record) checkDateOrder(sownOn, pottedOn *calendar.Date) bool {
	if sownOn != nil && pottedOn != nil && *pottedOn < *sownOn {
		r.refuse("pottedOn", crop.ErrPottedTooEarly)
	}
	return r.refusal == nil
}

// batchKey matches a row without a code to a stored batch. uuid.Nil matches any location, and anyQuantity any quantity.
type batchKey struct {
	productID, locationID uuid.UUID
	quantity              int
}

const anyQuantity = -1

// matchRowsWithoutCode pairs each such row with an active batch of its product and, when the row names one, its location.
// Rows whose quantity is unchanged choose first, so that reordering a file changes nothing.
func matchRowsWithoutCode(rows []*batchRow, batches []crop.Batch) {
	candidates := newPool[batchKey, crop.Batch]()
	for index, batch := range batches {
		// An empty batch matches only a row of 0, which would otherwise empty another batch on each import.
		candidates.add(&batches[index], batchKey{batch.ProductID, batch.LocationID, batch.Quantity}, batchKey{batch.ProductID, uuid.Nil, batch.Quantity})
		if batch.Quantity > 0 {
			candidates.add(&batches[index], batchKey{batch.ProductID, batch.LocationID, anyQuantity}, batchKey{batch.ProductID, uuid.Nil, anyQuantity})
		}
	}
	for _, row := range rows {
		candidates.isTaken[row.stored] = true
	}
	for _, pass := range []struct{ isExact, hasLocation bool }{{true, true}, {true, false}, {false, true}, {false, false}} {
		for _, row := range rows {
			if row.stored != nil || row.input.Code != "" || pass.hasLocation != (row.input.LocationID != uuid.Nil) {
				continue
			}
			quantity := anyQuantity
			if pass.isExact {
				quantity = row.input.Quantity
			}
			row.stored = candidates.take(batchKey{row.input.ProductID, row.input.LocationID, quantity})
		}
	}
}

func (p *plan) applyBatchDefaults(row *batchRow) {
	if row.input.LocationID == uuid.Nil {
		location := p.findLocation(row.record, cmp.Or(strings.TrimSpace(p.options.DefaultLocation), FormatTitle(p.actor.DefaultLanguage, "defaultPlace")), "")
		p.summary.DefaultLocation, row.input.LocationID = location.Name, p.ensureLocation(row.record, location, &p.summary.NewLocations).ID
	}
	if row.input.ReadyWeek == nil {
		week := p.chooseDefaultReadyWeek()
		p.summary.NeedsReadyWeek, p.summary.DefaultReadyWeek, row.input.ReadyWeek, row.change.Week = true, week, week, week
	}
	row.input.Stage = cmp.Or(row.input.Stage, p.chooseDefaultStage(row.input.ReadyWeek))
}

// chooseDefaultReadyWeek takes a plain stock list for plants that are ready now.
// In a file that has ready weeks, an empty cell means that the week is not known.
func (p *plan) chooseDefaultReadyWeek() *calendar.Week {
	switch {
	case p.options.DefaultReadyWeek != "":
		return &p.options.DefaultReadyWeek
	case p.options.ClearsReadyWeek || p.hasColumn("readyWeek"):
		return nil
	default:
		return &p.parser.currentWeek
	}
}

// addBatchUpdate records each difference in the batch's history, as the screens would.
func (p *plan) addBatchUpdate(row *batchRow) {
	stored, input := *row.stored, row.input
	sownOn, pottedOn := cmp.Or(input.SownOn, stored.SownOn), cmp.Or(input.PottedOn, stored.PottedOn)
	if !row.checkDateOrder(sownOn, pottedOn) {
		return
	}
	var events []crop.BatchEventInput
	if input.Quantity != stored.Quantity {
		events = append(events, crop.BatchEventInput{Kind: crop.AdjustEvent, Qty: &input.Quantity, Reason: FormatTitle(p.actor.DefaultLanguage, "importReason")})
		row.change.PreviousQty = &stored.Quantity
	}
	if input.LocationID != uuid.Nil && input.LocationID != stored.LocationID {
		events = append(events, crop.BatchEventInput{Kind: crop.MoveEvent, ToLocationID: &input.LocationID})
	}
	if stage := cmp.Or(input.Stage, stored.Stage); stage != stored.Stage || isReplaced(stored.ReadyWeek, input.ReadyWeek) {
		events = append(events, crop.BatchEventInput{Kind: crop.GrowthEvent, Stage: &stage, ReadyWeek: input.ReadyWeek})
	}
	hasNewDates := isReplaced(stored.SownOn, input.SownOn) || isReplaced(stored.PottedOn, input.PottedOn)
	if len(events) == 0 && !hasNewDates {
		p.summary.UnchangedCount++
		return
	}
	row.change.Detail = stored.Code
	p.summary.Changed.add(row.change)
	p.addStep(updateCost*max(len(events), 1), func(ctx context.Context) error {
		for _, event := range events {
			event.ClientID, event.BaseUpdatedAt = uuid.New(), formatVersion(stored)
			result, err := p.crop.RecordEvent(ctx, p.actor, stored.ID, event)
			if err != nil {
				return err
			}
			stored = result.Batch
		}
		if !hasNewDates {
			return nil
		}
		_, err := p.crop.UpdateBatch(ctx, p.actor, stored.ID, crop.UpdateBatchInput{
			BaseUpdatedAt: formatVersion(stored), Code: stored.Code, SownOn: sownOn, PottedOn: pottedOn,
		})
		return err
	})
}

func formatVersion(batch crop.Batch) string { return batch.UpdatedAt.Format(time.RFC3339Nano) }

// isReplaced reports whether a cell holds a value other than the stored one.
func isReplaced[Value calendar.Week | calendar.Date](stored, cell *Value) bool {
	return cell != nil && (stored == nil || *stored != *cell)
}
