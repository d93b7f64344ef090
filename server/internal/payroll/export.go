package payroll

import (
	"context"
	"embed"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/endpoint"
	"growbench/server/internal/spreadsheet"
	"growbench/server/internal/timesheet"
	"growbench/server/internal/translation"
)

//go:embed messages.json
var messageFiles embed.FS

var messages = translation.MustLoadCatalog(messageFiles, "messages.json")

// PayrollExportInput is the request for a payroll file.
type PayrollExportInput struct {
	PayrollDates
	Format string `json:"format" enum:"xlsx,weeks_csv,days_csv" doc:"The workbook holds the totals, the weeks and the days."`
}

// Export returns the period's statement as a file in the actor's language. It records nothing.
func (s *Service) Export(ctx context.Context, actor *access.Principal, input PayrollExportInput) (endpoint.File, error) {
	statement, err := s.GetStatement(ctx, actor, input.PayrollDates)
	if err != nil {
		return endpoint.File{}, err
	}
	builder := sheetBuilder{actor: actor, statement: statement}
	baseName := fmt.Sprintf("payroll-%s-%s", input.From, input.To)
	switch input.Format {
	case "weeks_csv":
		return spreadsheet.WriteCSV(baseName, actor.Language, builder.buildWeekSheet())
	case "days_csv":
		return spreadsheet.WriteCSV(baseName+"-days", actor.Language, builder.buildDaySheet())
	default:
		return spreadsheet.WriteXLSX(baseName, builder.buildTotalSheet(), builder.buildWeekSheet(), builder.buildDaySheet())
	}
}

type sheetBuilder struct {
	actor     *access.Principal
	statement PayrollStatement
}

// convertToHours keeps two decimals, which is finer than a minute. Totals are summed in minutes before conversion.
func convertToHours(minutes int) float64 { return math.Round(float64(minutes)*100/60) / 100 }

func (b sheetBuilder) translateKeys(keys ...string) (texts []string) {
	for _, key := range keys {
		texts = append(texts, b.translateKey(key))
	}
	return texts
}

func (b sheetBuilder) translateKey(key string) string { return messages.Format(b.actor.Language, key) }

// buildLeaveColumns returns the holiday column, and a column for each leave type that the period has leave or payouts of.
func (b sheetBuilder) buildLeaveColumns(amounts PayrollAmounts) (titles []string, cells []any) {
	titles, cells = b.translateKeys("holiday"), []any{convertToHours(amounts.HolidayMin)}
	addColumns := func(key string, periodMin, rowMin map[uuid.UUID]int) {
		for _, leaveType := range b.statement.LeaveTypes {
			if _, isUsed := periodMin[leaveType.ID]; isUsed {
				titles = append(titles, messages.Format(b.actor.Language, key, "{name}", b.actor.Localize(leaveType.Name)))
				cells = append(cells, convertToHours(rowMin[leaveType.ID]))
			}
		}
	}
	addColumns("leave", b.statement.Total.LeaveMin, amounts.LeaveMin)
	addColumns("payout", b.statement.Total.PayoutMin, amounts.PayoutMin)
	return titles, cells
}

func (b sheetBuilder) buildHeader(keys ...string) []string {
	leaveTitles, _ := b.buildLeaveColumns(PayrollAmounts{})
	return slices.Concat(b.translateKeys("payrollNumber", "name"), b.translateKeys(keys...), leaveTitles)
}

func (b sheetBuilder) buildRow(member PayrollMember, amounts PayrollAmounts, cells ...any) []any {
	_, leaveCells := b.buildLeaveColumns(amounts)
	return slices.Concat([]any{member.PayrollNumber, member.DisplayName}, cells, leaveCells)
}

func listHourCells(amounts PayrollAmounts) []any {
	return []any{convertToHours(amounts.RecordedMin), convertToHours(amounts.ApprovedMin), convertToHours(amounts.BankedMin), convertToHours(amounts.PayableMin)}
}

func (b sheetBuilder) groupUnapprovedWeeks() map[uuid.UUID][]UnapprovedWeek {
	groups := map[uuid.UUID][]UnapprovedWeek{}
	for _, week := range b.statement.UnapprovedWeeks {
		groups[week.MemberID] = append(groups[week.MemberID], week)
	}
	return groups
}

func (b sheetBuilder) buildTotalSheet() spreadsheet.Sheet {
	sheet := spreadsheet.Sheet{Name: b.translateKey("totals"), Header: b.buildHeader("unapprovedCount", "recorded", "approved", "banked", "payable")}
	unapprovedWeeks := b.groupUnapprovedWeeks()
	for _, member := range b.statement.Members {
		cells := append([]any{len(unapprovedWeeks[member.ID])}, listHourCells(member.Total)...)
		sheet.Rows = append(sheet.Rows, b.buildRow(member, member.Total, cells...))
	}
	return sheet
}

func (b sheetBuilder) buildWeekSheet() spreadsheet.Sheet {
	sheet := spreadsheet.Sheet{Name: b.translateKey("weeks"), Header: b.buildHeader("weekStart", "weekEnd", "line", "recorded", "approved", "banked", "payable")}
	describeWeek := func(weekStart calendar.Date, lineKey string) []any {
		return []any{string(weekStart), string(timesheet.GetWeekEnd(weekStart)), b.translateKey(lineKey)}
	}
	unapprovedWeeks := b.groupUnapprovedWeeks()
	for _, member := range b.statement.Members {
		for _, week := range member.Weeks {
			cells := append(describeWeek(week.WeekStart, getLineKey(week.IsAdjustment)), listHourCells(week.Amounts)...)
			sheet.Rows = append(sheet.Rows, b.buildRow(member, week.Amounts, cells...))
		}
		for _, week := range unapprovedWeeks[member.ID] {
			lineKey := "unapprovedLine"
			if week.HasEarlierApproval {
				lineKey = "changedLine"
			}
			sheet.Rows = append(sheet.Rows, append([]any{member.PayrollNumber, member.DisplayName}, describeWeek(week.WeekStart, lineKey)...))
		}
	}
	return sheet
}

func getLineKey(isAdjustment bool) string {
	if isAdjustment {
		return "adjustmentLine"
	}
	return "regularLine"
}

func (b sheetBuilder) buildDaySheet() spreadsheet.Sheet {
	sheet := spreadsheet.Sheet{Name: b.translateKey("days"), Header: b.buildHeader("date", "line", "shifts", "recorded")}
	figuresByMember := groupByMember(b.statement.figures)
	for _, member := range b.statement.Members {
		for _, day := range sumDays(figuresByMember[member.ID]) {
			line := b.translateKey(getLineKey(day.date < b.statement.FirstDate))
			sheet.Rows = append(sheet.Rows, b.buildRow(member, day.amounts, string(day.date), line, day.shiftTimes, convertToHours(day.amounts.RecordedMin)))
		}
	}
	return sheet
}

type dayTotal struct {
	date       calendar.Date
	shiftTimes string
	amounts    PayrollAmounts
}

// sumDays totals one member's figures, which are in date order, leaving out those that belong to a whole week.
func sumDays(figures []figure) (days []dayTotal) {
	for _, item := range figures {
		if !slices.Contains([]figureKind{recordedFigure, holidayFigure, leaveFigure, payoutFigure}, item.Kind) {
			continue
		}
		if len(days) == 0 || days[len(days)-1].date != item.Date {
			days = append(days, dayTotal{date: item.Date, amounts: newAmounts()})
		}
		day := &days[len(days)-1]
		day.amounts.addFigure(item)
		day.shiftTimes += item.ShiftTimes
	}
	return days
}
