package exporter

import (
	"maps"
	"slices"

	"github.com/google/uuid"

	"growbench/server/internal/importer"
	"growbench/server/internal/spreadsheet"
)

const (
	joinProducts = "JOIN products ON products.id = product_id"
	// An archived product stays current while a forecast or an open commitment needs it.
	isCurrentProduct = `products.archived_at IS NULL
		OR EXISTS (SELECT FROM forecasts WHERE product_id = products.id AND qty > 0 AND week >= @currentWeek)
		OR EXISTS (SELECT FROM commitments WHERE product_id = products.id AND status = 'open')`
)

var (
	productNameColumns = []column{{"product", "products.name", plainCell}, {"size", "size", plainCell}, {"sku", "sku", plainCell}}
	productTagColumn   = column{"namesakeTag", "products.id", tagCell}

	memberColumns = []column{
		{"name", "display_name", plainCell}, {"roles", "roles", choiceCell},
		{"area", "ARRAY(SELECT name FROM areas WHERE id = ANY(area_ids) AND archived_at IS NULL ORDER BY name)", listCell},
		{"startDate", "start_date", dateCell}, {"language", "language", choiceCell}, {"contractHours", "contract_min", hoursCell},
		{"workingHours", "(SELECT string_agg(trim_scale(round(minutes / 60.0, 2))::text, ' ') FROM unnest(working_minutes) minutes)", plainCell},
		{"payrollNumber", "payroll_number", plainCell},
	}
	productColumns = slices.Concat(productNameColumns, []column{
		{"botanicalName", "botanical_name", plainCell}, {"unitsPerTray", "units_per_tray", plainCell}, {"picture", "icon_name", plainCell},
	})
	locationColumns = []column{
		{"location", "name", plainCell}, {"locationCode", "code", plainCell}, {"area", "(SELECT name FROM areas WHERE id = area_id)", plainCell},
	}
	batchJoins   = joinProducts + " JOIN locations ON locations.id = location_id JOIN growth_stages ON growth_stages.id = stage"
	batchColumns = slices.Concat([]column{{"batchCode", "batches.code", plainCell}}, productNameColumns, []column{
		{"quantity", "quantity", plainCell}, {"location", "locations.name", plainCell}, {"locationCode", "locations.code", plainCell},
		{"stage", "growth_stages.name", translatedCell}, {"sownOn", "sown_on", dateCell}, {"pottedOn", "potted_on", dateCell}, {"readyWeek", "ready_week", plainCell},
	})
	forecastColumns = slices.Concat(productNameColumns, []column{{"week", "week", plainCell}, {"quantity", "qty", plainCell}})
)

// importableQueries select the current records of each importer.Kind. Their title keys are the importer's kinds and fields.
var importableQueries = []sheetQuery{
	{
		titleKey: "members", table: "members", condition: "active", order: "display_name, id",
		columns: slices.Concat(memberColumns, []column{{"namesakeTag", "id", tagCell}}),
	},
	{
		titleKey: "products", table: "products", condition: isCurrentProduct, order: "search_text, id",
		columns: slices.Concat(productColumns, []column{productTagColumn}),
	},
	{titleKey: "locations", table: "locations", condition: "archived_at IS NULL", order: "code", columns: locationColumns},
	{
		titleKey: "batches", table: "batches", joins: batchJoins, condition: "quantity > 0", order: "normalized_code",
		columns: slices.Concat(batchColumns, []column{productTagColumn}),
	},
	{
		titleKey: "forecasts", table: "forecasts", joins: joinProducts, condition: "qty > 0 AND (" + isCurrentProduct + ")", order: "search_text, products.id, week",
		columns: slices.Concat(forecastColumns, []column{productTagColumn}),
	},
	{
		titleKey: "commitments", table: "commitments", joins: joinProducts, condition: "status = 'open'", order: "week, customer_name, reference, search_text, commitments.id",
		columns: slices.Concat([]column{{"customer", "customer_name", plainCell}}, productNameColumns, []column{
			{"week", "week", plainCell}, {"quantity", "qty - dispatched_qty", plainCell}, {"type", "type", choiceCell}, {"reference", "reference", plainCell},
			{"assignedBatches", `ARRAY(SELECT code || ' × ' || qty FROM allocations JOIN batches ON batches.id = batch_id
				WHERE commitment_id = commitments.id ORDER BY normalized_code)`, listCell},
			productTagColumn,
		}),
	},
}

// buildImportableSheets leaves out the column of tags when no record needs one.
func (b *sheetBuilder) buildImportableSheets() (sheets []spreadsheet.Sheet, err error) {
	b.isNamesake = map[uuid.UUID]bool{}
	for _, statement := range []string{
		"SELECT id, display_name AS name, payroll_number AS code FROM members WHERE org_id = @orgID AND active",
		"SELECT id, name || size AS name, sku AS code FROM products WHERE org_id = @orgID AND (" + isCurrentProduct + ")",
	} {
		var identities []importer.Identity
		if err := b.selectRaw(statement).Scan(&identities).Error; err != nil {
			return nil, err
		}
		maps.Copy(b.isNamesake, importer.FindNamesakes(identities))
	}
	for _, source := range importableQueries {
		source.columns = slices.DeleteFunc(slices.Clone(source.columns), func(column column) bool { return column.kind == tagCell && len(b.isNamesake) == 0 })
		sheets = append(sheets, b.buildSheet(source))
	}
	return sheets, nil
}
