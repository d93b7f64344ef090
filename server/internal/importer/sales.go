package importer

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/crop"
	"growbench/server/internal/sales"
)

var commitmentTypes = []sales.CommitmentType{sales.TypeCommitment, sales.TypeReservation, sales.TypeOrder}

type forecastKey struct {
	productID uuid.UUID
	week      calendar.Week
}

func (p *plan) loadForecasts(ctx context.Context) (map[forecastKey]int, error) {
	var forecasts []sales.Forecast
	err := p.db.Use(ctx).Table("forecasts").Where("org_id = ?", p.actor.OrgID).Find(&forecasts).Error
	quantities := make(map[forecastKey]int, len(forecasts))
	for _, forecast := range forecasts {
		quantities[forecastKey{forecast.ProductID, forecast.Week}] = forecast.Qty
	}
	return quantities, err
}

// planForecastReductions lists the forecasts that new batches take from, and marks those batches unless the user declined.
func (p *plan) planForecastReductions(ctx context.Context, inputs []crop.CreateBatchInput) error {
	remaining, err := p.loadForecasts(ctx)
	var keys []forecastKey
	previous := map[forecastKey]int{}
	for index, input := range inputs {
		key := forecastKey{input.ProductID, *cmp.Or(input.ReadyWeek, new(calendar.Week))}
		if remaining[key] == 0 {
			continue
		}
		if previous[key] == 0 {
			keys, previous[key] = append(keys, key), remaining[key]
		}
		remaining[key] = max(0, remaining[key]-input.Quantity)
		inputs[index].IsInForecast = !p.options.KeepsForecasts
	}
	for _, key := range keys {
		p.summary.ReducedForecasts.add(ImportChange{Label: p.productsByID[key.productID].FormatName(), Week: &key.week, Qty: new(remaining[key]), PreviousQty: new(previous[key])})
	}
	return err
}

// readForecasts returns a row's forecasts: one, or one for each week column that has a value.
func (p *plan) readForecasts(r *record) (forecasts []sales.Forecast) {
	if !slices.Contains(p.fields, weekColumnField) {
		return []sales.Forecast{{Week: requireValue(r, "week", r.readWeek("week")), Qty: r.readRequiredInteger("quantity", 0, crop.MaxQuantity)}}
	}
	for index, field := range p.fields {
		if field != weekColumnField {
			continue
		}
		if qty := readValue(r, index, func(text string) (int, error) { return p.parser.parseInteger(text, 0, crop.MaxQuantity) }); qty != nil {
			week, err := p.parser.parseWeek(p.header.GetCell(index).Value)
			r.refuseColumn(index, err)
			if slices.ContainsFunc(forecasts, func(forecast sales.Forecast) bool { return forecast.Week == week }) {
				r.refuseColumn(index, errRepeatedRow.WithParameters(apperror.Parameters{"firstRow": r.row.Number}))
			}
			forecasts = append(forecasts, sales.Forecast{Week: week, Qty: *qty})
		}
	}
	return forecasts
}

func (p *plan) planForecasts(ctx context.Context, records []*record) error {
	stored, err := p.loadForecasts(ctx)
	var changed []sales.Forecast
	for _, r := range records {
		product, forecasts := p.readProduct(r), p.readForecasts(r)
		if r.refusal != nil {
			continue
		}
		// No earlier row can have claimed a product that this row creates.
		product = p.ensureProduct(r, product, &p.summary.NewProducts)
		keys := make([]string, len(forecasts))
		for index, forecast := range forecasts {
			keys[index] = fmt.Sprint(product.ID, forecast.Week)
		}
		if !r.claim("product", keys...) {
			continue
		}
		for _, forecast := range forecasts {
			forecast.ProductID = product.ID
			change := ImportChange{Row: r.row.Number, Label: product.FormatName(), Week: &forecast.Week, Qty: &forecast.Qty}
			switch previousQty := stored[forecastKey{product.ID, forecast.Week}]; previousQty {
			case forecast.Qty:
				p.summary.UnchangedCount++
				continue
			case 0:
				p.summary.Created.add(change)
			default:
				change.PreviousQty = &previousQty
				p.summary.Changed.add(change)
			}
			changed = append(changed, forecast)
		}
	}
	for chunk := range slices.Chunk(changed, bulkSize) {
		p.steps = append(p.steps, func(ctx context.Context) error { return p.sales.SetForecasts(ctx, p.actor, chunk) })
	}
	return err
}

// commitmentRow is an accepted row. Its type is empty when the cell is.
type commitmentRow struct {
	sales.NewCommitment
	source *record
	change ImportChange
	key    string
	stored *sales.Commitment
}

func formatCommitmentKey(customerName string, productID uuid.UUID, week calendar.Week, reference string) string {
	return fmt.Sprintf("%s %s %s %q", normalizeName(customerName), productID, week, strings.ToLower(reference))
}

func (p *plan) readCommitment(r *record) (row commitmentRow) {
	if row.CustomerName = r.readName("customer"); row.CustomerName == "" {
		r.refuse("customer", apperror.ErrRequired)
	}
	product := p.readProduct(r)
	row.source, row.ID, row.Reference = r, uuid.New(), r.readText("reference")
	row.Week, row.Qty = requireValue(r, "week", r.readWeek("week")), r.readRequiredInteger("quantity", 1, crop.MaxQuantity)
	if types := readChoices(r, "type", commitmentTypes); len(types) > 0 {
		row.Type = types[0]
	}
	if r.refusal == nil {
		row.ProductID = p.ensureProduct(r, product, &p.summary.NewProducts).ID
		row.key = formatCommitmentKey(row.CustomerName, row.ProductID, row.Week, row.Reference)
		row.change = ImportChange{Row: r.row.Number, Label: row.CustomerName, Detail: product.FormatName(), Week: new(row.Week), Qty: new(row.Qty)}
	}
	return row
}

// planCommitments matches rows by customer, product, week and reference. A fulfilled or cancelled match stays as it is.
func (p *plan) planCommitments(ctx context.Context, records []*record) error {
	var commitments []sales.Commitment
	if err := p.db.Use(ctx).Where("org_id = ?", p.actor.OrgID).Order("status <> 'open', created_at, id").Find(&commitments).Error; err != nil {
		return err
	}
	candidates := newPool[sales.Commitment]()
	for index, stored := range commitments {
		key := formatCommitmentKey(stored.CustomerName, stored.ProductID, stored.Week, stored.Reference)
		// An export lists the open quantity, and the customer's own list the whole one.
		candidates.add(&commitments[index], key, fmt.Sprint(key, stored.Qty), fmt.Sprint(key, stored.GetOpenQty()))
	}
	var rows []commitmentRow
	for _, r := range records {
		if row := p.readCommitment(r); r.refusal == nil {
			if row.stored = candidates.take(fmt.Sprint(row.key, row.Qty)); row.stored != nil {
				row.Qty = row.stored.Qty
			}
			rows = append(rows, row)
		}
	}
	var created []sales.NewCommitment
	for _, row := range rows {
		if row.stored == nil {
			row.stored = candidates.take(row.key)
		}
		if stored := row.stored; stored != nil {
			row.Type, row.change.PreviousQty = cmp.Or(row.Type, stored.Type), &stored.Qty
			isChanged := stored.Status == sales.StatusOpen && (row.Qty != stored.Qty || row.Type != stored.Type)
			if isChanged && row.Qty < stored.DispatchedQty {
				row.source.refuse("quantity", sales.ErrBelowDispatched.WithParameters(apperror.Parameters{"dispatchedQty": stored.DispatchedQty}))
				continue
			}
			addUpdate(p, isChanged, row.change, p.sales.UpdateCommitment, stored.ID, sales.UpdateCommitmentInput{CommitmentTerms: row.CommitmentTerms, Qty: row.Qty})
			continue
		}
		row.Type = cmp.Or(row.Type, sales.TypeOrder)
		row.change.Detail += " · " + FormatTitle(p.actor.Language, string(row.Type))
		p.summary.Created.add(row.change)
		created = append(created, row.NewCommitment)
	}
	for chunk := range slices.Chunk(created, bulkSize) {
		p.steps = append(p.steps, func(ctx context.Context) error { return p.sales.InsertCommitments(ctx, p.actor, chunk) })
	}
	return nil
}
