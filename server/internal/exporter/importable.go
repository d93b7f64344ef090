package exporter

import (
	"encoding/json"

	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/importer"
	"growbench/server/internal/spreadsheet"
)

// queriesByKind select the current records, in the columns of the kind's template. @titles translates roles and types.
var queriesByKind = map[importer.Kind]string{
	"members": `SELECT display_name,
			(SELECT string_agg(@titles ::jsonb ->> role, ', ') FROM unnest(roles) role),
			(SELECT string_agg(name, ', ' ORDER BY name) FROM areas WHERE id = ANY(area_ids) AND archived_at IS NULL),
			start_date::text, language, round(contract_min / 60.0, 2)::float,
			(SELECT string_agg(trim_scale(round(minutes / 60.0, 2))::text, ' ') FROM unnest(working_minutes) minutes), payroll_number
		FROM members WHERE org_id = @org AND active ORDER BY display_name, id`,
	"products": `SELECT name, size, sku, botanical_name, units_per_tray, icon_name
		FROM products WHERE org_id = @org AND archived_at IS NULL ORDER BY search_text, id`,
	"locations": `SELECT locations.name, code, areas.name FROM locations JOIN areas ON areas.id = area_id
		WHERE locations.org_id = @org AND locations.archived_at IS NULL ORDER BY code`,
	"batches": `SELECT batches.code, products.name, size, sku, quantity, locations.name, locations.code,
			coalesce(stages.name ->> @language, stages.name ->> @defaultLanguage), sown_on::text, potted_on::text, ready_week
		FROM batches JOIN products ON products.id = product_id JOIN locations ON locations.id = location_id JOIN growth_stages stages ON stages.id = stage
		WHERE batches.org_id = @org AND quantity > 0 ORDER BY normalized_code`,
	"forecasts": `SELECT name, size, sku, week, qty FROM forecasts JOIN products ON products.id = product_id
		WHERE forecasts.org_id = @org AND qty > 0 ORDER BY search_text, products.id, week`,
	"commitments": `SELECT customer_name, name, size, sku, week, qty - dispatched_qty, @titles ::jsonb ->> type, reference
		FROM commitments JOIN products ON products.id = product_id
		WHERE commitments.org_id = @org AND status = 'open' ORDER BY week, customer_name, reference, search_text, qty, type`,
}

func buildImportableSheets(query *gorm.DB, actor *access.Principal) (sheets []spreadsheet.Sheet) {
	titlesByKey := map[string]string{}
	for _, key := range []string{"worker", "supervisor", "sales", "admin", "commitment", "reservation", "order"} {
		titlesByKey[key] = importer.FormatTitle(actor.Language, key)
	}
	titles, _ := json.Marshal(titlesByKey) // A map of strings always encodes.
	arguments := map[string]any{"org": actor.OrgID, "titles": string(titles), "language": actor.Language, "defaultLanguage": actor.DefaultLanguage}
	for _, kind := range importer.Kinds {
		sheet := importer.BuildTemplate(kind, actor.Language)
		sheet.StreamRows = streamRows(query, len(sheet.Header), queriesByKind[kind], arguments)
		sheets = append(sheets, sheet)
	}
	return sheets
}

// streamRows passes on the rows of a query whose columns are text, integers and floats.
func streamRows(query *gorm.DB, columnCount int, statement string, arguments ...any) func(addRow func([]any) error) error {
	return func(addRow func([]any) error) error {
		rows, err := query.Raw(statement, arguments...).Rows()
		if err != nil {
			return err
		}
		defer rows.Close()
		cells, targets := make([]any, columnCount), make([]any, columnCount)
		for index := range cells {
			targets[index] = &cells[index]
		}
		for rows.Next() {
			if err := rows.Scan(targets...); err != nil {
				return err
			}
			if err := addRow(cells); err != nil {
				return err
			}
		}
		return rows.Err()
	}
}
