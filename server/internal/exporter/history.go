package exporter

import (
	"fmt"
	"net/http"

	"github.com/xuri/excelize/v2"

	"growbench/server/internal/apperror"
	"growbench/server/internal/spreadsheet"
	"growbench/server/internal/translation"
)

var errTooLarge = apperror.Define(http.StatusUnprocessableEntity, "transfer.history_too_large", "A table has more rows than the limit of a sheet")

// nameExpressionsByTable name the records that a nameCell can refer to, each as a translation.Text.
var nameExpressionsByTable = map[string]string{
	"members": "jsonb_build_object('en', display_name)", "areas": "jsonb_build_object('en', name)", "sites": "jsonb_build_object('en', name)",
	"products": "jsonb_build_object('en', trim(name || ' ' || size))", "locations": "jsonb_build_object('en', name)",
	"batches": "jsonb_build_object('en', code)", "crews": "jsonb_build_object('en', name)",
	"growth_stages": "name", "batch_reasons": "name", "leave_types": "name", "activity_types": "name", "knowledge_items": "title", "updates": "title",
}

// buildHistorySheets returns the sheets of historyQueries that have rows.
func (b *sheetBuilder) buildHistorySheets() (sheets []spreadsheet.Sheet, err error) {
	for _, source := range historyQueries {
		var rowCount int
		if err := b.selectRaw(fmt.Sprintf("SELECT count(*) FROM (%s LIMIT %d) sheet", source.buildStatement(), excelize.TotalRows)).Scan(&rowCount).Error; err != nil {
			return nil, fmt.Errorf("count rows of sheet %s: %w", source.titleKey, err)
		}
		if rowCount == excelize.TotalRows {
			return nil, errTooLarge.WithParameters(apperror.Parameters{"limit": excelize.TotalRows})
		}
		if rowCount > 0 {
			sheets = append(sheets, b.buildSheet(source))
		}
	}
	return sheets, b.loadNames()
}

// loadNames reads each name once, which is far cheaper than a join for every id of every row.
func (b *sheetBuilder) loadNames() error {
	b.namesByID = map[string]string{}
	for table, expression := range nameExpressionsByTable {
		var records []struct {
			ID   string
			Name translation.Text
		}
		if err := b.selectRaw(fmt.Sprintf("SELECT id, %s AS name FROM %s WHERE org_id = @orgID", expression, table)).Scan(&records).Error; err != nil {
			return err
		}
		for _, record := range records {
			b.namesByID[record.ID] = b.actor.Localize(record.Name)
		}
	}
	return nil
}
