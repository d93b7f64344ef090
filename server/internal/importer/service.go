// Package importer reads spreadsheets of members, products, locations, batches, forecasts and commitments.
// It writes through the same services as the screens.
package importer

import (
	"context"
	"slices"

	"github.com/danielgtaylor/huma/v2"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/crop"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
	"growbench/server/internal/realtime"
	"growbench/server/internal/sales"
	"growbench/server/internal/spreadsheet"
)

var kindRules = map[Kind]struct {
	permission access.Permission
	planRows   func(*plan, context.Context, []*record) error
}{
	"members":     {access.Administer, (*plan).planMembers},
	"products":    {access.AdministerCrop, (*plan).planProducts},
	"locations":   {access.AdministerCrop, (*plan).planLocations},
	"batches":     {access.AdministerCrop, (*plan).planBatches},
	"forecasts":   {access.ManageSales, (*plan).planForecasts},
	"commitments": {access.ManageSales, (*plan).planCommitments},
}

// ImportOptions are the user's answers in the preview.
type ImportOptions struct {
	Kind             Kind          `query:"kind" required:"true"`
	Encoding         string        `query:"encoding" enum:"utf-8,windows-1252,windows-1250,windows-1251"`
	Sheet            string        `query:"sheet" maxLength:"100"`
	Columns          []string      `query:"columns" maxItems:"200" doc:"The field of each column. Absent accepts the proposal."`
	DateOrder        string        `query:"dateOrder" enum:"dayFirst,monthFirst" doc:"Absent means day first, unless a date in the file can only be month first."`
	ReadsDecimals    bool          `query:"readsDecimals" doc:"Read 1.250 as one and a quarter."`
	WeekYear         int           `query:"weekYear" minimum:"2000" maximum:"2199" doc:"The year of weeks that have none."`
	DefaultLocation  string        `query:"defaultLocation" maxLength:"120"`
	DefaultReadyWeek calendar.Week `query:"defaultReadyWeek" doc:"Absent means this week, or none when the file has a column of ready weeks."`
	ClearsReadyWeek  bool          `query:"clearsReadyWeek" doc:"New batches without a ready week get none."`
	Forecasts        string        `query:"forecasts" enum:"reduce,keep" doc:"What new batches do to forecasts. Absent means reduce, unless the workbook has a sheet of forecasts."`
	SkipsRefusedRows bool          `query:"skipsRefusedRows"`
}

// Upload is a file as the user picked it.
type Upload struct {
	Name    string
	Content []byte
}

// Service implements the import.
type Service struct {
	db            *database.DB
	organizations *organization.Service
	crop          *crop.Service
	sales         *sales.Service
}

// NewService creates the service.
func NewService(db *database.DB, organizations *organization.Service, cropService *crop.Service, salesService *sales.Service) *Service {
	return &Service{db: db, organizations: organizations, crop: cropService, sales: salesService}
}

// Preview returns what Import would do.
func (s *Service) Preview(ctx context.Context, actor *access.Principal, upload Upload, options ImportOptions) (ImportSummary, error) {
	planned, err := s.buildPlan(ctx, actor, upload, options)
	return planned.summary, err
}

// Import stores all of the accepted rows or none. Repeating it changes nothing.
func (s *Service) Import(ctx context.Context, actor *access.Principal, upload Upload, options ImportOptions) (summary ImportSummary, err error) {
	// Progress goes out on another connection, because the transaction's own events wait for its commit.
	outsideTransaction := s.db.Use(ctx)
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		// A retry that overlaps the first attempt must see its records.
		if err := s.db.Use(ctx).Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "import:"+actor.OrgID.String()).Error; err != nil {
			return err
		}
		planned, err := s.buildPlan(ctx, actor, upload, options)
		switch summary = planned.summary; {
		case err != nil:
			return err
		case len(summary.MissingFields) > 0:
			return errMissingColumns
		case summary.RefusedCount > 0 && !options.SkipsRefusedRows:
			return errRefusedRows
		}
		err = runSteps(ctx, planned.steps, func(percent int) {
			// Waiting for a free connection here could deadlock, and a lost progress event does no harm.
			go func() {
				_ = realtime.Publish(outsideTransaction, realtime.FormatRoom(realtime.SessionRoom, actor.SessionID), "import:progress", map[string]int{"percent": percent})
			}()
		})
		if err != nil {
			return err
		}
		return realtime.PublishChange(s.db.Use(ctx), realtime.FormatRoom(realtime.OrganizationRoom, actor.OrgID), changedTags...)
	})
	return summary, err
}

func (s *Service) buildPlan(ctx context.Context, actor *access.Principal, upload Upload, options ImportOptions) (*plan, error) {
	p := &plan{Service: s, actor: actor, options: options, rowsByKey: map[string]int{}}
	rules := kindRules[options.Kind]
	if err := actor.Require(rules.permission); err != nil {
		return p, err
	}
	rows, err := p.readTable(upload)
	if err != nil || len(p.summary.MissingFields) > 0 {
		return p, err
	}
	if err := p.loadDirectory(ctx, rows); err != nil {
		return p, err
	}
	records := make([]*record, len(rows))
	for index, row := range rows {
		records[index] = &record{plan: p, row: row}
		// In CSV, an unquoted comma shifts the cells after it.
		if !p.parser.isWorkbook && len(row.Cells) > len(p.header.Cells) {
			records[index].refuseColumn(len(row.Cells)-1, errExtraCells)
		}
	}
	err = rules.planRows(p, ctx, records)
	slices.SortStableFunc(p.summary.Refusals, func(left, right ImportRefusal) int { return left.Row - right.Row })
	p.summary.Ambiguities = p.parser.ambiguities
	return p, err
}

// readTable finds the header and the columns' fields, and returns the rows below the header.
func (p *plan) readTable(upload Upload) ([]spreadsheet.Row, error) {
	options := p.options
	table, err := spreadsheet.Read(upload.Name, upload.Content, spreadsheet.ReadOptions{Encoding: options.Encoding, IsPreferredSheet: func(name string) bool {
		return name == options.Sheet || (options.Sheet == "" && isNamedAfter(name, options.Kind))
	}})
	if err != nil {
		return nil, err
	}
	p.parser = &valueParser{
		currentWeek: p.actor.Today().Week(), isWorkbook: table.SheetName != "", usesEpoch1904: table.UsesEpoch1904,
		readsDecimals: options.ReadsDecimals, weekYear: options.WeekYear,
	}
	var rows []spreadsheet.Row
	if len(table.Rows) > 0 {
		headerIndex := p.parser.findHeader(options.Kind, table.Rows)
		p.header, rows = table.Rows[headerIndex], table.Rows[headerIndex+1:]
	}
	// With several sheets, the summary lets the user pick another.
	if len(rows) == 0 && len(table.SheetNames) <= 1 {
		return nil, errEmptyFile
	}
	if len(rows) > spreadsheet.MaxRowCount {
		return nil, spreadsheet.ErrTooManyRows.WithParameters(apperror.Parameters{"limit": spreadsheet.MaxRowCount})
	}
	p.parser.isMonthFirst = options.DateOrder == "monthFirst" || (options.DateOrder == "" && slices.ContainsFunc(table.Rows, func(row spreadsheet.Row) bool {
		return slices.ContainsFunc(row.Cells, func(cell spreadsheet.Cell) bool { return isMonthFirstDate(cell.Value) })
	}))
	if err := p.chooseFields(); err != nil {
		return nil, err
	}
	p.summary.SheetName, p.summary.SheetNames, p.summary.IsMonthFirst = table.SheetName, table.SheetNames, p.parser.isMonthFirst
	// Forecasts that are listed beside the batches, as in an export, already leave those batches out.
	p.summary.KeepsForecasts = options.Forecasts == "keep" || (options.Forecasts == "" && slices.ContainsFunc(table.SheetNames, func(name string) bool {
		return isNamedAfter(name, "forecasts")
	}))
	p.summary.Columns, p.summary.MissingFields = describeColumns(p.header, rows, p.fields), listMissingFields(options.Kind, p.fields)
	return rows, nil
}

func isNamedAfter(sheetName string, kind Kind) bool {
	_, isFound := matchKey(sheetName, kind)
	return isFound
}

func (p *plan) chooseFields() error {
	p.summary.Fields = slices.Concat(fieldsByKind[p.options.Kind], []Field{ignoredField})
	if p.options.Kind == "forecasts" {
		p.summary.Fields = append(p.summary.Fields, weekColumnField)
	}
	p.fields = p.parser.proposeFields(p.options.Kind, p.header)
	for index, name := range p.options.Columns {
		if index >= len(p.fields) || !slices.Contains(p.summary.Fields, Field(name)) {
			return apperror.ErrInvalid.WithField("columns")
		}
		p.fields[index] = Field(name)
	}
	return nil
}

// Schema implements huma.SchemaProvider.
func (Kind) Schema(huma.Registry) *huma.Schema { return access.NewEnumSchema(Kinds) }

// Schema implements huma.SchemaProvider.
func (Field) Schema(huma.Registry) *huma.Schema {
	fields := []Field{ignoredField, weekColumnField}
	for _, kindFields := range fieldsByKind {
		fields = append(fields, kindFields...)
	}
	return access.NewEnumSchema(slices.Compact(slices.Sorted(slices.Values(fields))))
}
