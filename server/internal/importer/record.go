package importer

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/spreadsheet"
)

var truncatedCodePattern = regexp.MustCompile(`^\d([.,]\d+)?E\+\d+$`)

// ImportRefusal says why a row cannot be imported.
type ImportRefusal struct {
	Row     int               `json:"row"`
	Column  string            `json:"column"`
	Value   string            `json:"value"`
	Problem *apperror.Problem `json:"problem"`
}

// record reads the cells of one row by field. It keeps the first refusal, so a caller reads every field and then checks once.
// Each read function returns a zero value for an empty cell.
type record struct {
	plan    *plan
	row     spreadsheet.Row
	refusal *ImportRefusal
}

func (r *record) findColumn(field Field) int { return slices.Index(r.plan.fields, field) }

func (r *record) refuseColumn(index int, err error) {
	if err != nil && r.refusal == nil {
		r.refusal = &ImportRefusal{
			Row: r.row.Number, Column: shortenText(r.plan.header.GetCell(index).Text), Value: shortenText(r.row.GetCell(index).Text), Problem: apperror.Convert(err),
		}
		r.plan.addRefusal(*r.refusal)
	}
}

// refuse does nothing when err is nil.
func (r *record) refuse(field Field, err error) { r.refuseColumn(r.findColumn(field), err) }

func (r *record) checkLength(field Field, text string, maxLength int) {
	if utf8.RuneCountInString(text) > maxLength {
		r.refuse(field, apperror.ErrTooLong.WithParameters(apperror.Parameters{"limit": maxLength}))
	}
}

// getText returns a cell without checking it.
func (r *record) getText(field Field) string { return r.row.GetCell(r.findColumn(field)).Text }

func (r *record) readText(field Field) string {
	text := r.getText(field)
	r.checkLength(field, text, cmp.Or(maxLengthsByField[field], defaultMaxLength))
	return text
}

// readCode is readText for an identifier. Saving as CSV cuts a long number down to "8.71235E+12", which loses its digits.
func (r *record) readCode(field Field) string {
	code := r.readText(field)
	if !r.plan.parser.isWorkbook && truncatedCodePattern.MatchString(code) {
		r.refuse(field, errTruncatedCode)
	}
	return code
}

// readName is readText for the cell that names a record, which a total, a repeated header or a rule such as "-----" must not become.
// None of those has a value for one of recordOnlyFields, so a person named Suma or a customer named Total passes.
func (r *record) readName(field Field, recordOnlyFields ...Field) string {
	name := r.readText(field)
	isSummary := name != "" && (r.repeatsHeader(field) || isTotal(name) || normalizeWord(name) == "")
	if isSummary && !slices.ContainsFunc(recordOnlyFields, func(other Field) bool { return r.getText(other) != "" && !r.repeatsHeader(other) }) {
		r.refuse(field, errSummaryRow)
	}
	return name
}

func (r *record) repeatsHeader(field Field) bool {
	return r.getText(field) == r.plan.header.GetCell(r.findColumn(field)).Text
}

func isTotal(name string) bool {
	_, isFound := matchKey(name, "total")
	return isFound
}

func (r *record) readList(field Field) []string { return parseList(r.readText(field)) }

func readValue[Value any](r *record, index int, parse func(text string) (Value, error)) *Value {
	text := r.row.GetCell(index).Value
	if text == "" || text == "-" {
		return nil
	}
	value, err := parse(text)
	r.refuseColumn(index, err)
	return &value
}

func (r *record) readInteger(field Field, minimum, maximum int) *int {
	return readValue(r, r.findColumn(field), func(text string) (int, error) { return r.plan.parser.parseInteger(text, minimum, maximum) })
}

func (r *record) readRequiredInteger(field Field, minimum, maximum int) int {
	return requireValue(r, field, r.readInteger(field, minimum, maximum))
}

func (r *record) readDate(field Field) *calendar.Date {
	return readValue(r, r.findColumn(field), r.plan.parser.parseDate)
}

func (r *record) readWeek(field Field) *calendar.Week {
	return readValue(r, r.findColumn(field), r.plan.parser.parseWeek)
}

func requireValue[Value any](r *record, field Field, value *Value) (result Value) {
	if value == nil {
		r.refuse(field, apperror.ErrRequired)
		return result
	}
	return *value
}

// readChoices returns the keys that the cell's items name, in any language.
func readChoices[Key ~string](r *record, field Field, keys []Key) (chosen []Key) {
	for _, item := range r.readList(field) {
		key, isFound := matchKey(item, keys...)
		if !isFound {
			titles := make([]string, len(keys))
			for index, key := range keys {
				titles[index] = FormatTitle(r.plan.actor.Language, string(key))
			}
			r.refuse(field, errUnknownChoice.WithParameters(apperror.Parameters{"choices": strings.Join(titles, ", ")}))
		}
		if !slices.Contains(chosen, key) {
			chosen = append(chosen, key)
		}
	}
	return chosen
}

// claim refuses the row when an earlier one had any of the keys. It reports whether the row is still accepted.
func (r *record) claim(field Field, keys ...string) bool {
	for _, key := range keys {
		if firstRow, isClaimed := r.plan.rowsByKey[key]; isClaimed {
			r.refuse(field, errRepeatedRow.WithParameters(apperror.Parameters{"firstRow": firstRow}))
		}
	}
	if r.refusal == nil {
		for _, key := range keys {
			r.plan.rowsByKey[key] = r.row.Number
		}
	}
	return r.refusal == nil
}
