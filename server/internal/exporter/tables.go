package exporter

import (
	"net/http"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/xuri/excelize/v2"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/spreadsheet"
)

const tableSheetPrefix = "db."

var errTooLarge = apperror.Define(http.StatusUnprocessableEntity, "transfer.history_too_large", "A table has more rows than the limit of a sheet")

// listColumnsSQL finds every table that belongs to organizations, so that a new feature's records are never left out.
// It omits credentials, a badge's id among them, and what only serves searching and syncing.
const listColumnsSQL = `SELECT table_name::text AS name,
		array_agg(column_name::text ORDER BY ordinal_position) AS columns, array_agg(data_type::text ORDER BY ordinal_position) AS types
	FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
	WHERE table_schema = current_schema() AND table_type = 'BASE TABLE'
		AND table_name IN (SELECT table_name FROM information_schema.columns WHERE table_schema = current_schema() AND column_name = 'org_id')
		AND table_name !~ 'invitations|secret|notifications|counters'
		AND column_name !~ '^org_id$|secret|hash|search_text|normalized_|change_xid'
		AND (table_name, column_name) <> ('badges', 'id')
	GROUP BY table_name ORDER BY table_name`

// buildTableSheets returns a sheet for each table that has rows, with the table's own column names.
func buildTableSheets(query *gorm.DB, actor *access.Principal) (sheets []spreadsheet.Sheet, err error) {
	var tables []struct {
		Name           string
		Columns, Types database.TextArray[string]
	}
	if err := query.Raw(listColumnsSQL).Scan(&tables).Error; err != nil {
		return nil, err
	}
	if err := query.Exec("SELECT set_config('TimeZone', ?, true)", actor.Zone.String()).Error; err != nil {
		return nil, err
	}
	for _, table := range tables {
		var rowCount int64
		if err := query.Table(table.Name).Where("org_id = ?", actor.OrgID).Count(&rowCount).Error; err != nil {
			return nil, err
		}
		if rowCount >= excelize.TotalRows {
			return nil, errTooLarge.WithParameters(apperror.Parameters{"limit": excelize.TotalRows})
		}
		if rowCount == 0 {
			continue
		}
		expressions := make([]string, len(table.Columns))
		for index, column := range table.Columns {
			expressions[index] = pgx.Identifier{column}.Sanitize() + "::text"
			if slices.Contains([]string{"integer", "bigint", "numeric"}, table.Types[index]) {
				expressions[index] = pgx.Identifier{column}.Sanitize() + "::float"
			}
		}
		statement := "SELECT " + strings.Join(expressions, ", ") + " FROM " + pgx.Identifier{table.Name}.Sanitize() + " WHERE org_id = ?"
		name := tableSheetPrefix + table.Name
		sheets = append(sheets, spreadsheet.Sheet{
			Name: name[:min(len(name), excelize.MaxSheetNameLength)], Header: table.Columns, StreamRows: streamRows(query, len(expressions), statement, actor.OrgID),
		})
	}
	return sheets, nil
}
