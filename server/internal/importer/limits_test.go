package importer_test

import (
	"bytes"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/apitest"
	"growbench/server/internal/spreadsheet"
)

// buildStockList returns rowCount batches of 500 products in 50 locations.
func buildStockList(rowCount int) string {
	var content strings.Builder
	content.WriteString("lot,plant,qty,location,ready\n")
	for index := range rowCount {
		fmt.Fprintf(&content, "B%06d,Plant %d,%d,Tunnel %d,2027-W%02d\n", index, index%500, 100+index, index%50, 1+index%52)
	}
	return content.String()
}

func TestRowLimit(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)
	buildContent := func(rowCount int) string { return "plant,qty\n" + strings.Repeat("Salvia,10\n", rowCount) }

	assert.Equal(t, 50_000, organization.PreviewImport("batches", buildContent(50_000)).Created.Count)
	assert.Equal(t, "transfer.too_many_rows", organization.SendImport("batches", buildContent(50_001)).ProblemCode())
}

func TestFileOverTenMegabytesIsRefused(t *testing.T) {
	t.Parallel()

	problem := createOrganization(t).SendImport("batches", strings.Repeat("x", 10<<20+1)).Problem()

	assert.EqualValues(t, "common.body_too_large", problem.Code)
	assert.EqualValues(t, 10, problem.Parameters["limitMb"])
}

func TestTooManyColumnsAreRefused(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "transfer.too_many_columns", createOrganization(t).SendImport("batches", strings.Repeat("x,", 201)).ProblemCode())
}

func TestWorkbookThatUnpacksFarBeyondItsSizeIsRefused(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "transfer.unpacks_too_large", createOrganization(t).SendImport("batches", string(apitest.BuildZipBomb(101))).ProblemCode())
}

func TestWorkbookThatRepeatsOneLongTextIsRefused(t *testing.T) {
	t.Parallel()
	row := slices.Repeat([]any{strings.Repeat("x", 30_000)}, 100)

	response := createOrganization(t).SendImport("batches", buildWorkbook(t, slices.Repeat([][]any{row}, 40)...))

	assert.Equal(t, "transfer.unpacks_too_large", response.ProblemCode())
}

func TestDamagedWorkbookIsRefused(t *testing.T) {
	t.Parallel()
	content := buildWorkbook(t, []any{"plant", "qty"}, []any{"Salvia", 10})

	assert.Equal(t, "transfer.unsupported_file", createOrganization(t).SendImport("batches", content[:len(content)/2]).ProblemCode())
}

func convertToWorkbook(b *testing.B, content string) string {
	var sheet spreadsheet.Sheet
	for line := range strings.Lines(content) {
		var row []any
		for cell := range strings.SplitSeq(strings.TrimSpace(line), ",") {
			row = append(row, cell)
		}
		sheet.Rows = append(sheet.Rows, row)
	}
	sheet.Name = "Stock"
	file, err := spreadsheet.WriteXLSX("stock", sheet)
	require.NoError(b, err)
	return string(file.Content)
}

// importWithoutTimeout bypasses the test client, whose timeout a slow machine would exceed.
func importWithoutTimeout(b *testing.B, organization *apitest.Organization, content string) {
	body := apitest.BuildFileBody("stock", []byte(content))
	request, err := http.NewRequestWithContext(b.Context(), http.MethodPost, organization.Server.URL+"/imports?kind=batches", bytes.NewReader(body.Content))
	require.NoError(b, err)
	request.Header.Set("Content-Type", body.ContentType)
	request.Header.Set("Authorization", "Bearer "+organization.Admin.Token)
	response, err := http.DefaultClient.Do(request)
	require.NoError(b, err)
	require.NoError(b, response.Body.Close())
}

func BenchmarkImportBatches(b *testing.B) {
	for _, rowCount := range []int{5_000, 50_000} {
		content := buildStockList(rowCount)
		for format, content := range map[string]string{"csv": content, "xlsx": convertToWorkbook(b, content)} {
			b.Run(fmt.Sprintf("%s/%d", format, rowCount), func(b *testing.B) {
				server := apitest.NewServer(b)
				b.ReportAllocs()
				for b.Loop() {
					b.StopTimer()
					organization := server.CreateOrganization()
					b.StartTimer()
					importWithoutTimeout(b, organization, content)
					b.StopTimer()
					require.Len(b, listBatches(b, organization), rowCount)
					b.StartTimer()
				}
			})
		}
	}
}
