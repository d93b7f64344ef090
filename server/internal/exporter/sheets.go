package exporter

import (
	"cmp"
	"embed"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/importer"
	"growbench/server/internal/spreadsheet"
	"growbench/server/internal/translation"
)

var (
	//go:embed messages.json
	messageFiles embed.FS
	messages     = translation.MustLoadCatalog(messageFiles, "messages.json")
)

// cellKind says what a column's SQL expression yields, and so how it is shown.
type cellKind int

const (
	plainCell      cellKind = iota // Text or an integer.
	decimalCell                    // A numeric.
	hoursCell                      // Minutes, shown as hours.
	dateCell                       // A date.
	instantCell                    // A timestamptz, shown in the organization's time zone.
	flagCell                       // A boolean, shown as "Yes" or left empty.
	translatedCell                 // A translation.Text.
	choiceCell                     // An enum value, or an array of them.
	nameCell                       // An id, or an array of them, shown as names.
	listCell                       // An array of texts.
	tagCell                        // An id, shown as its tag when the record is a namesake.
)

var sqlFormatsByKind = map[cellKind]string{
	decimalCell: "(%s)::float",
	hoursCell:   "round((%s) / 60.0, 2)::float",
	dateCell:    "to_char(%s, 'YYYY-MM-DD')",
	instantCell: "to_char((%s) AT TIME ZONE @zone, 'YYYY-MM-DD HH24:MI')",
	flagCell:    "CASE WHEN %s THEN 'yes' END",
}

type column struct {
	titleKey   string
	expression string
	kind       cellKind
}

// sheetQuery selects the rows of one sheet from the organization's rows of table.
type sheetQuery struct {
	titleKey                       string
	table, joins, condition, order string
	columns                        []column
}

func (q sheetQuery) buildStatement() string {
	expressions := make([]string, len(q.columns))
	for index, column := range q.columns {
		expressions[index] = fmt.Sprintf(cmp.Or(sqlFormatsByKind[column.kind], "%s"), column.expression)
	}
	return fmt.Sprintf("SELECT %s FROM %s %s WHERE %s.org_id = @orgID AND (%s) ORDER BY %s",
		strings.Join(expressions, ", "), q.table, q.joins, q.table, cmp.Or(q.condition, "true"), q.order)
}

// sheetBuilder turns queries into sheets in the actor's language.
type sheetBuilder struct {
	query      *gorm.DB
	actor      *access.Principal
	namesByID  map[string]string
	isNamesake map[uuid.UUID]bool
}

func (b *sheetBuilder) selectRaw(statement string) *gorm.DB {
	return b.query.Raw(statement, map[string]any{"orgID": b.actor.OrgID, "zone": b.actor.Zone.String(), "currentWeek": b.actor.Today().Week()})
}

// formatTitle falls back to the importer's titles, so that a sheet reads as the importer expects it.
func (b *sheetBuilder) formatTitle(key string) string {
	return cmp.Or(messages[key].Pick(b.actor.Language), importer.FormatTitle(b.actor.Language, key))
}

func (b *sheetBuilder) buildSheet(source sheetQuery) spreadsheet.Sheet {
	sheet := spreadsheet.Sheet{Name: b.formatTitle(source.titleKey)}
	for _, column := range source.columns {
		sheet.Header = append(sheet.Header, b.formatTitle(column.titleKey))
	}
	sheet.StreamRows = func(addRow func([]any) error) error {
		rows, err := b.selectRaw(source.buildStatement()).Rows()
		if err != nil {
			return err
		}
		defer rows.Close()
		for rows.Next() {
			cells, err := b.scanCells(rows.Scan, source.columns)
			if err != nil {
				return err
			}
			if err := addRow(cells); err != nil {
				return err
			}
		}
		return rows.Err()
	}
	return sheet
}

func (b *sheetBuilder) scanCells(scan func(targets ...any) error, columns []column) (cells []any, err error) {
	cells = make([]any, len(columns))
	targets := make([]any, len(columns))
	for index := range cells {
		targets[index] = &cells[index]
	}
	err = scan(targets...)
	for index := 0; index < len(cells) && err == nil; index++ {
		if cells[index] != nil {
			cells[index], err = b.formatCell(columns[index].kind, cells[index])
		}
	}
	return cells, err
}

func (b *sheetBuilder) formatCell(kind cellKind, value any) (any, error) {
	switch kind {
	case translatedCell:
		var text translation.Text
		err := text.Scan(value)
		return b.actor.Localize(text), err
	case choiceCell, flagCell:
		return formatKeys(value, func(key string) string { return cmp.Or(b.formatTitle("choice."+key), b.formatTitle(key), key) }), nil
	case nameCell:
		return formatKeys(value, func(id string) string { return b.namesByID[id] }), nil
	case listCell:
		var items database.TextArray[string]
		err := items.Scan(value)
		return importer.FormatList(items), err
	case tagCell:
		id, err := uuid.Parse(fmt.Sprint(value))
		if err != nil || !b.isNamesake[id] {
			return nil, err
		}
		return importer.FormatNamesakeTag(id), nil
	default:
		return value, nil
	}
}

// formatKeys formats an id or an enum value, or a PostgreSQL array of them, which never needs quotes.
func formatKeys(value any, format func(key string) string) string {
	keys := strings.Split(strings.Trim(fmt.Sprint(value), "{}"), ",")
	for index, key := range keys {
		keys[index] = format(key)
	}
	return strings.Join(keys, ", ")
}
