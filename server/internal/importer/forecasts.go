package importer

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/crop"
	"growbench/server/internal/sales"
)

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
		inputs[index].IsInForecast = !p.summary.KeepsForecasts
	}
	for _, key := range keys {
		p.summary.ReducedForecasts.add(ImportChange{Label: p.productsByID[key.productID].FormatName(), Week: &key.week, Qty: new(remaining[key]), PreviousQty: new(previous[key])})
	}
	return err
}

// readForecasts returns a row's forecasts: one, or one for each week column that has a value.
func (p *plan) readForecasts(r *record) (forecasts []sales.Forecast) {
	if !p.hasColumn(weekColumnField) {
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
		// A row without a figure, such as the heading "Perennials", must not become a product.
		if len(forecasts) == 0 {
			p.summary.UnchangedCount++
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
		p.addStep(len(chunk), func(ctx context.Context) error { return p.sales.SetForecasts(ctx, p.actor, chunk) })
	}
	return err
}
