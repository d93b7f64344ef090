package importer

import (
	"slices"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/spreadsheet"
)

// maxListedCount bounds each list in a preview. The counts are always complete.
const maxListedCount = 100

// ImportChange is a record that an import creates or changes.
type ImportChange struct {
	Row         int            `json:"row"`
	Label       string         `json:"label"`
	Detail      string         `json:"detail,omitempty"`
	Week        *calendar.Week `json:"week,omitempty"`
	Qty         *int           `json:"qty,omitempty"`
	PreviousQty *int           `json:"previousQty,omitempty"`
}

// ImportChangeList is a count with its first items.
type ImportChangeList struct {
	Count int            `json:"count"`
	Items []ImportChange `json:"items"`
}

func (l *ImportChangeList) add(change ImportChange) {
	if l.Count++; l.Count <= maxListedCount {
		l.Items = append(l.Items, change)
	}
}

// ImportSummary describes what an import would do, or did.
type ImportSummary struct {
	SheetName     string            `json:"sheetName,omitempty"`
	SheetNames    []string          `json:"sheetNames"`
	Columns       []ImportColumn    `json:"columns"`
	Fields        []Field           `json:"fields" doc:"The fields that a column can be mapped to."`
	MissingFields []Field           `json:"missingFields" doc:"Required fields without a column. No row is read until there are none."`
	Ambiguities   ImportAmbiguities `json:"ambiguities"`
	IsMonthFirst  bool              `json:"isMonthFirst"`

	Created        ImportChangeList `json:"created"`
	Changed        ImportChangeList `json:"changed"`
	UnchangedCount int              `json:"unchangedCount"`
	RefusedCount   int              `json:"refusedCount"`
	Refusals       []ImportRefusal  `json:"refusals"`

	NewProducts      ImportChangeList `json:"newProducts" doc:"Products that the rows name and that do not exist yet."`
	NewLocations     ImportChangeList `json:"newLocations"`
	NewAreas         ImportChangeList `json:"newAreas"`
	NewStages        ImportChangeList `json:"newStages"`
	ReducedForecasts ImportChangeList `json:"reducedForecasts"`
	KeepsForecasts   bool             `json:"keepsForecasts" doc:"True when reducedForecasts is not applied."`

	DefaultLocation  string         `json:"defaultLocation,omitempty" doc:"Present when a new batch has no location of its own."`
	NeedsReadyWeek   bool           `json:"needsReadyWeek" doc:"True when a new batch has no ready week of its own."`
	DefaultReadyWeek *calendar.Week `json:"defaultReadyWeek,omitempty" doc:"The ready week that such a batch gets."`
	CreatedMemberIDs []uuid.UUID    `json:"createdMemberIds"`
}

// plan turns rows into steps without writing anything, so that the preview and the import are the same code.
type plan struct {
	*Service
	actor   *access.Principal
	options ImportOptions
	parser  *valueParser
	header  spreadsheet.Row
	fields  []Field

	summary   ImportSummary
	steps     []step
	rowsByKey map[string]int
	stages    stageDirectory
	directory
}

func (p *plan) addRefusal(refusal ImportRefusal) {
	if p.summary.RefusedCount++; p.summary.RefusedCount <= maxListedCount {
		p.summary.Refusals = append(p.summary.Refusals, refusal)
	}
}

func (p *plan) hasColumn(field Field) bool { return slices.Contains(p.fields, field) }
