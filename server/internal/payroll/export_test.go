package payroll_test

import (
	"bytes"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"growbench/server/internal/apitest"
	"growbench/server/internal/endpoint"
)

var formulaWorker = apitest.Body{"displayName": "=2+3", "payrollNumber": "@007"}

func (f fixture) exportFile(from, to, format string) []byte {
	return apitest.Decode[endpoint.File](f.Admin.Post("/payroll/exports", apitest.Body{"from": from, "to": to, "format": format})).Content
}

func (f fixture) exportLines(from, to, format string) []string {
	return strings.Split(strings.Trim(string(f.exportFile(from, to, format)), "\uFEFF\r\n"), "\r\n")
}

func (f fixture) exportFebruaryLines(format string) []string {
	return f.exportLines("2027-02-01", "2027-02-28", format)
}

func (f fixture) createNegativeAdjustment() {
	f.approveWeek(firstWeek, 2300)
	f.payFebruary()
	f.approveWeek(firstWeek, 2270)
}

func TestWeekFileHasEveryFigureAndNamesUnapprovedWeeks(t *testing.T) {
	f := newFixture(t, apitest.Body{"displayName": "Marta", "payrollNumber": "0042"})
	f.worker.RecordWeek(firstWeek, 2530)
	f.approveWeek(firstWeek, 2520)
	f.worker.RecordShift("2027-02-09 07:00", "2027-02-09 15:00")
	f.worker.RecordLeave(apitest.SickLeave, "2027-02-15", "2027-02-15")

	assert.Equal(t, []string{
		"Payroll number,Name,Week from,Week to,Line,Recorded (h),Approved (h),Banked as time off in lieu (h),Payable (h),Public holidays (h),Sick leave (h)",
		"0042,Marta,2027-02-01,2027-02-07,Regular,42.17,42,2,40,0,0",
		"0042,Marta,2027-02-15,2027-02-21,Regular,0,0,0,0,0,8",
		`0042,Marta,2027-02-08,2027-02-14,"Hours not approved, not counted",,,,,,`,
	}, f.exportFebruaryLines("weeks_csv"))
}

func TestDayFileShowsShiftsOnTheDateThatTheyBegan(t *testing.T) {
	f := newFixture(t, apitest.Body{"displayName": "Marta"})
	f.worker.RecordShift("2027-02-28 08:00", "2027-02-28 09:00")
	f.worker.RecordShift("2027-02-28 22:00", "2027-03-01 02:30")
	f.approveWeek("2027-02-22", 330)

	assert.Equal(t, []string{`,Marta,2027-02-28,Regular,"08:00-09:00, 22:00-02:30",5.5,0`}, f.exportFebruaryLines("days_csv")[1:])
}

func TestDayFileShowsTheShiftsOfAWeekApprovedAfterItsPeriodWasPaid(t *testing.T) {
	f := newFixture(t, apitest.Body{"displayName": "Marta"})
	f.worker.RecordShift("2027-02-02 07:00", "2027-02-02 15:00")
	f.payFebruary()

	f.approveWeek(firstWeek, 480)

	assert.Equal(t, []string{",Marta,2027-02-02,Adjustment,07:00-15:00,8,0"}, f.exportLines("2027-03-01", "2027-03-31", "days_csv")[1:])
}

func TestDayFileShowsOnlyTheChangedDaysOfAnAdjustedWeek(t *testing.T) {
	f := newFixture(t, apitest.Body{"displayName": "Marta"})
	f.worker.RecordShift("2027-02-01 07:00", "2027-02-01 15:00")
	f.worker.RecordShift("2027-02-02 07:00", "2027-02-02 12:00")
	removedIn, removedOut := f.worker.RecordShift("2027-02-03 07:00", "2027-02-03 08:00")
	f.approveWeek(firstWeek, 840)
	f.payFebruary()

	f.worker.RecordShift("2027-02-02 13:00", "2027-02-02 15:00")
	f.Admin.CorrectClockEvents(f.worker.ID, []uuid.UUID{removedIn.ID, removedOut.ID}).RequireOK()
	f.approveWeek(firstWeek, 900)

	assert.Equal(t, []string{
		`,Marta,2027-02-02,Adjustment,"07:00-12:00, 13:00-15:00",2,0`,
		",Marta,2027-02-03,Adjustment,,-1,0",
	}, f.exportLines("2027-03-01", "2027-03-31", "days_csv")[1:])
}

func TestPaidPeriodExportsTheSameFileAfterALaterChange(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2300)
	f.approveWeek(firstWeek, 2300)
	expectedWeeks, expectedDays := f.exportFebruaryLines("weeks_csv"), f.exportFebruaryLines("days_csv")
	f.payFebruary()

	f.worker.RecordShift("2027-02-06 08:00", "2027-02-06 09:00")
	f.approveWeek(firstWeek, 2360)

	assert.Equal(t, expectedWeeks, f.exportFebruaryLines("weeks_csv"))
	assert.Equal(t, expectedDays, f.exportFebruaryLines("days_csv"))
}

func TestExportingRecordsNothing(t *testing.T) {
	f := newFixture(t)
	f.exportFebruaryLines("weeks_csv")

	f.approveWeek(firstWeek, 2300)

	assert.Equal(t, 2300, f.getFebruary().Total.PayableMin)
	assert.Empty(t, f.getMarch().Members)
}

func TestTextStaysTextInCSV(t *testing.T) {
	f := newFixture(t, formulaWorker)
	f.createNegativeAdjustment()

	content := string(f.exportFile("2027-03-01", "2027-03-31", "weeks_csv"))

	assert.Contains(t, content, "'@007,'=2+3,2027-02-01,2027-02-07,Adjustment,0,-0.5,0,-0.5,0")
}

func TestTextStaysTextInXLSX(t *testing.T) {
	f := newFixture(t, formulaWorker)
	f.createNegativeAdjustment()

	workbook, err := excelize.OpenReader(bytes.NewReader(f.exportFile("2027-03-01", "2027-03-31", "xlsx")))

	require.NoError(t, err)
	assert.Equal(t, []string{"Totals", "Weeks", "Days"}, workbook.GetSheetList())
	for cell, expected := range map[string][]any{"A2": {"@007", true}, "B2": {"=2+3", true}, "I2": {"-0.5", false}} {
		value, err := workbook.GetCellValue("Weeks", cell)
		require.NoError(t, err)
		cellType, err := workbook.GetCellType("Weeks", cell)
		require.NoError(t, err)
		assert.Equal(t, expected, []any{value, cellType == excelize.CellTypeInlineString}, cell)
	}
}
