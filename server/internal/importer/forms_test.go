package importer_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"growbench/server/internal/importer"
)

// currentWeek is the week of apitest.StartTime, which a plain stock list gets as its ready week.
const currentWeek = "2027-W05"

const cleanStockList = "Batch code,Product,Quantity,Ready week\n00417,Salvia,1200,2027-W14\n00418,Érica,80,2027-W15\n"

func encodeText(t *testing.T, textEncoding encoding.Encoding, text string) string {
	encoded, err := textEncoding.NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestResavedFilesReadLikeTheCleanOne(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)
	replace := func(pairs ...string) string { return strings.NewReplacer(pairs...).Replace(cleanStockList) }
	replaceHeader := func(header string) string { return replace("Batch code,Product,Quantity,Ready week", header) }
	header, secondRow := []any{"Batch code", "Product", "Quantity", "Ready week"}, []any{"00418", "Érica", 80, "2027-W15"}
	readyDate := time.Date(2027, time.April, 7, 0, 0, 0, 0, time.UTC)

	for name, content := range map[string]string{
		"clean":                    cleanStockList,
		"semicolons":               replace(",", ";"),
		"tabs":                     replace(",", "\t"),
		"BOM and CRLF":             "\uFEFF" + replace("\n", "\r\n"),
		"CR":                       replace("\n", "\r"),
		"UTF-16LE":                 encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), replace(",", "\t")),
		"UTF-16BE":                 encodeText(t, unicode.UTF16(unicode.BigEndian, unicode.UseBOM), cleanStockList),
		"title":                    "Green & Co, spring 2027\n\n" + replace(",", ";"),
		"title that is a header":   "Stock,,,\n" + cleanStockList,
		"separator line":           "sep=;\n" + replace(",", ";"),
		"empty rows":               replace("\n", "\n\n,,,\n"),
		"empty columns":            "," + replace("\n", ",,\n,"),
		"case and spaces":          replace("Product", " PRODUCT ", "Quantity", "quantity\u00A0", "Salvia", "  Salvia ", "1200", " 1200 "),
		"quoted cells":             replace("00417,Salvia,1200", `"00417", "Salvia","1200"`),
		"protected zeros":          replace("00417", `="00417"`),
		"Spanish":                  replaceHeader("Lote,Planta,Cant.,Sem."),
		"Dutch":                    replaceHeader("Partijnr,Artikel,Aantal (st),Wk"),
		"Polish":                   replaceHeader("Nr partii,Roślina,Ilość,Tydz."),
		"Romanian":                 replaceHeader("Lot,Produs,Buc.,Săpt."),
		"Ukrainian":                replaceHeader("Партія,Рослина,К-сть,Тиждень"),
		"thousands comma":          replace("1200", `"1,200"`),
		"thousands point":          replace("1200", "1.200"),
		"thousands space":          replace("1200", "1\u202F200"),
		"thousands apostrophe":     replace("1200", "1'200"),
		"zero decimals":            replace(",", ";", "1200", "1.200,00"),
		"week number":              replace("2027-W", ""),
		"week with wk":             replace("2027-W", "wk "),
		"week with W":              replace("2027-W", "W"),
		"week with the word last":  replace("2027-W14", "14 tydz."),
		"week with a short year":   replace("2027-W", "27"),
		"week as an ISO date":      replace("2027-W14", "2027-04-07"),
		"week as a day-first date": replace("2027-W14", "07/04/2027"),
		"week as a US date":        replace("2027-W14", "4/7/2027", "2027-W15", "4/14/2027"),
		"XLSX text":                buildWorkbook(t, header, []any{"00417", "Salvia", "1,200", "wk 14"}, secondRow),
		"XLSX title and gaps":      buildWorkbook(t, []any{"Stock"}, nil, header, nil, []any{"00417", " Salvia", 1200, 2714}, nil, secondRow),
		"XLSX number formats":      buildWorkbook(t, header, []any{formattedCell{417, "00000"}, "Salvia", formattedCell{1200, "#,##0.00"}, formattedCell{14, `"wk "0`}}, secondRow),
		"XLSX date":                buildWorkbook(t, header, []any{"00417", "Salvia", 1200, formattedCell{readyDate, "mm/dd/yy"}}, secondRow),
	} {
		summary := organization.PreviewImport("batches", content)

		assert.Empty(t, formatRefusals(summary), name)
		if assert.Equal(t, []string{"Salvia|2027-W14|1200", "Érica|2027-W15|80"}, formatChanges(summary.Created), name) {
			assert.Equal(t, "00417", summary.Created.Items[0].Detail, name)
		}
	}
}

func TestQuotedDelimiterAndLeadingZerosAreKept(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)

	organization.Import("batches", "\uFEFFcode;product;quantity\r\n00417;\"Salvia; blue\";1200\r\n")

	batches := listBatches(t, organization)
	require.Len(t, batches, 1)
	assert.Equal(t, "00417", batches[0].Code)
	assert.Equal(t, 1200, batches[0].Quantity)
	assert.Equal(t, "Salvia; blue", listProducts(organization)[0].Name)
}

func TestGroupedQuantityIsReadAndFractionIsRefused(t *testing.T) {
	t.Parallel()

	summary := createOrganization(t).PreviewImport("batches", "product;quantity\nSalvia;1.250\nThyme;12,5\n")

	assert.Equal(t, []string{"Salvia|" + currentWeek + "|1250"}, formatChanges(summary.Created))
	assert.Equal(t, []string{"3|quantity|12,5|transfer.not_whole"}, formatRefusals(summary))
}

func TestDoubtfulRowsAreRefused(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)

	for _, test := range []struct{ content, expected string }{
		{"product,qty\nSalvia,1,200", "2||200|transfer.extra_cells"},
		{"product,qty\nSalvia,-5", "2|qty|-5|transfer.not_a_number"},
		{"product,qty\nSalvia,", "2|qty||common.required"},
		{"product,qty\nSalvia,5\nTotal,5", "3|product|Total|transfer.summary_row"},
		{"product,qty\n-----,5", "2|product|-----|transfer.summary_row"},
		{"lot,product,qty\nA,Salvia,5\nlot,product,qty", "3|product|product|transfer.summary_row"},
		{"lot,product,qty\n8.71235E+12,Salvia,5", "2|lot|8.71235E+12|transfer.truncated_code"},
		{"product,qty,ready\nSalvia,5,2027-W53", "2|ready|2027-W53|transfer.not_a_week"},
		{"product,qty,ready\nSalvia,5,2027", "2|ready|2027|transfer.not_a_week"},
		{"product,qty,ready\nSalvia,5,14 weeks", "2|ready|14 weeks|transfer.not_a_week"},
		{"product,qty,sown\nSalvia,5,31/02/2027", "2|sown|31/02/2027|transfer.not_a_date"},
		{"lot,product,qty\nA,Salvia,5\na,Salvia,6", "3|lot|a|transfer.repeated_row"},
		{"sku,product,qty\nA,Salvia,5\nA,Thyme,6", "3|sku|A|transfer.different_name"},
		{"product,size,qty\nSalvia," + strings.Repeat("x", 41) + ",5", "2|size|" + strings.Repeat("x", 41) + "|common.too_long"},
		{buildWorkbook(t, []any{"product", "qty"}, []any{"Salvia", 1.125}), "2|qty|1.125|transfer.not_whole"},
		{buildWorkbook(t, []any{"product", "qty", "ready"}, []any{"Salvia", 5, 2027.10}), "2|ready|2027.1|transfer.not_a_week"},
	} {
		assert.Equal(t, []string{test.expected}, formatRefusals(organization.PreviewImport("batches", test.content)))
	}
}

func TestAmbiguousValuesAreReportedAndFollowTheOptions(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)
	const content = "product;qty;sown;ready\nSalvia;2.000;03/04/2026;14\n"
	buildAmbiguities := func(number, date, week string) importer.ImportAmbiguities {
		return importer.ImportAmbiguities{
			Number: &importer.ImportAmbiguity{Value: "2.000", ReadAs: number},
			Date:   &importer.ImportAmbiguity{Value: "03/04/2026", ReadAs: date},
			Week:   &importer.ImportAmbiguity{Value: "14", ReadAs: week},
		}
	}

	proposed := organization.PreviewImport("batches", content)
	changed := organization.PreviewImport("batches&readsDecimals=true&dateOrder=monthFirst&weekYear=2028", content)

	assert.Equal(t, buildAmbiguities("2000", "2026-04-03", "2027-W14"), proposed.Ambiguities)
	assert.Equal(t, buildAmbiguities("2", "2026-03-04", "2028-W14"), changed.Ambiguities)
	assert.Equal(t, []string{"Salvia|2028-W14|2"}, formatChanges(changed.Created))
}

func TestLegacyEncodingIsRefusedUntilItIsNamed(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)

	for encodingName, test := range map[string]struct {
		encoding encoding.Encoding
		name     string
	}{
		"windows-1252": {charmap.Windows1252, "José Núñez"},
		"windows-1250": {charmap.Windows1250, "Łucja Żak"},
		"windows-1251": {charmap.Windows1251, "Олена Їжак"},
	} {
		content := encodeText(t, test.encoding, "name\n"+test.name)

		assert.Equal(t, "transfer.invalid_encoding", organization.SendImport("members", content).ProblemCode())
		assert.Equal(t, test.name, organization.PreviewImport("members&encoding="+encodingName, content).Created.Items[0].Label)
	}
}

func TestQuoteInsideCellIsText(t *testing.T) {
	t.Parallel()

	summary := createOrganization(t).PreviewImport("batches", "product,size,qty\nSalvia,4\" pot,10\nThyme \"Silver\",,20\n")

	assert.Equal(t, []string{`Salvia 4" pot|` + currentWeek + "|10", `Thyme "Silver"|` + currentWeek + "|20"}, formatChanges(summary.Created))
}

func TestUnclosedQuoteRefusesTheFile(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)

	for _, content := range []string{"qty,product\n10,\"Salvia\n20,Thyme\n", "size,qty,product\n4\",10,\"Salvia\n5,20,Thyme\n"} {
		problem := organization.SendImport("batches", content).Problem()

		assert.EqualValues(t, "transfer.broken_quotes", problem.Code)
		assert.EqualValues(t, 2, problem.Parameters["line"])
	}
}

func TestUnknownHeadersBelowTitleCanBeMapped(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)
	const content = "Stock\nWhat;How many;Price\nSalvia;10;2,40\n"

	proposed := organization.PreviewImport("batches", content)
	mapped := organization.PreviewImport("batches&columns=product,quantity,ignored", content)

	assert.Equal(t, []importer.Field{"product", "quantity"}, proposed.MissingFields)
	assert.Equal(t, []string{"Salvia|" + currentWeek + "|10"}, formatChanges(mapped.Created))
}

func TestTitleAboveSingleColumnIsNotItsHeader(t *testing.T) {
	t.Parallel()

	summary := createOrganization(t).PreviewImport("members", "Staff\nName\nMarta\n")

	assert.Equal(t, []importer.ImportChange{{Row: 3, Label: "Marta", Detail: "Worker"}}, summary.Created.Items)
}

func TestHeadingAmongWeekColumnsIsNoProduct(t *testing.T) {
	t.Parallel()

	summary := createOrganization(t).PreviewImport("forecasts", "plant;wk 14;wk 15\nPerennials\nSalvia;100;\n")

	assert.Equal(t, []importer.ImportChange{{Row: 3, Label: "Salvia"}}, summary.NewProducts.Items)
}

func TestSpellingsOfOneNameAreOneProduct(t *testing.T) {
	t.Parallel()

	summary := createOrganization(t).PreviewImport("batches", "plant;qty\nÉrica 'Eva' 1,5 L;1\nerica ‘Eva’ 1.5L.;2\n")

	assert.Equal(t, 1, summary.NewProducts.Count)
}
