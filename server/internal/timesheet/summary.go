package timesheet

import (
	"slices"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/timeclock"
)

// Issue is a reason why a sheet is not clean.
type Issue string

// The issues. The first two also block approval.
const (
	UnpairedEvent Issue = "unpaired"
	OpenShift     Issue = "open_shift"
	LongShift     Issue = "long_shift"
	TypedTime     Issue = "typed_time"
	OpenReport    Issue = "open_report"
	Changed       Issue = "changed"
)

var allIssues = []Issue{UnpairedEvent, OpenShift, LongShift, TypedTime, OpenReport, Changed}

// Schema implements huma.SchemaProvider.
func (Issue) Schema(huma.Registry) *huma.Schema {
	schema := &huma.Schema{Type: huma.TypeString}
	for _, issue := range allIssues {
		schema.Enum = append(schema.Enum, string(issue))
	}
	return schema
}

// Timesheet is one member's week.
type Timesheet struct {
	MemberID    uuid.UUID     `json:"memberId"`
	WeekStart   calendar.Date `json:"weekStart"`
	Status      Status        `json:"status"`
	PlannedMin  int           `json:"plannedMin"`
	RecordedMin int           `json:"recordedMin"`
	ApprovedMin *int          `json:"approvedMin,omitempty" doc:"Stands until the next approval, whatever the status."`
	BankedMin   int           `json:"bankedMin" doc:"The part of approvedMin that became time off in lieu."`
	ApproverID  *uuid.UUID    `json:"approverId,omitempty" doc:"Who last approved or rejected the sheet."`
	Reason      string        `json:"reason,omitempty" doc:"Why it was rejected, or why approvedMin differs from recordedMin."`
	Issues      []Issue       `json:"issues" doc:"Empty for a clean sheet."`
	ManualCount int           `json:"manualCount" doc:"Events recorded without a scan."`
	LateCount   int           `json:"lateCount" doc:"Events received late."`
}

// summarizeWeek totals the shifts of the record's week.
func summarizeWeek(actor *access.Principal, record Record, shifts []timeclock.ClockShift) Timesheet {
	sheet := Timesheet{
		MemberID: record.MemberID, WeekStart: record.WeekStart, Status: record.GetStatus(actor.Today()), RecordedMin: timeclock.SumMinutes(shifts),
		ApprovedMin: record.ApprovedMin, BankedMin: record.BankedMin, ApproverID: record.ApproverID, Reason: record.Reason,
	}
	hasIssue := map[Issue]bool{OpenReport: record.OpenReportCount > 0, Changed: record.IsChanged}
	for _, shift := range shifts {
		hasIssue[OpenShift] = hasIssue[OpenShift] || shift.IsOpen
		hasIssue[UnpairedEvent] = hasIssue[UnpairedEvent] || (!shift.IsOpen && !shift.IsComplete())
		hasIssue[LongShift] = hasIssue[LongShift] || shift.IsTooLong(actor.Now)
		for _, event := range shift.ListEvents() {
			hasIssue[TypedTime] = hasIssue[TypedTime] || event.HasFlag(timeclock.FlagTypedTime)
			if event.Manual {
				sheet.ManualCount++
			}
			if event.HasFlag(timeclock.FlagLate) {
				sheet.LateCount++
			}
		}
	}
	sheet.Issues = slices.DeleteFunc(slices.Clone(allIssues), func(issue Issue) bool { return !hasIssue[issue] })
	return sheet
}

func (t Timesheet) hasIncompleteShift() bool {
	return slices.Contains(t.Issues, UnpairedEvent) || slices.Contains(t.Issues, OpenShift)
}

// listShiftFilters covers the records' weeks with one filter per run of consecutive weeks,
// so that one old sheet on a page does not load everyone's shifts since then.
func listShiftFilters(records []Record) (filters []timeclock.ShiftFilter) {
	memberIDsByWeek := map[calendar.Date]database.UUIDArray{}
	var weekStarts []calendar.Date
	for _, record := range records {
		memberIDsByWeek[record.WeekStart] = append(memberIDsByWeek[record.WeekStart], record.MemberID)
		weekStarts = append(weekStarts, record.WeekStart)
	}
	slices.Sort(weekStarts)
	for _, weekStart := range slices.Compact(weekStarts) {
		if len(filters) == 0 || filters[len(filters)-1].To.AddDays(1) != weekStart {
			filters = append(filters, timeclock.ShiftFilter{From: weekStart})
		}
		filter := &filters[len(filters)-1]
		filter.To, filter.MemberIDs = GetWeekEnd(weekStart), append(filter.MemberIDs, memberIDsByWeek[weekStart]...).Unique()
	}
	return filters
}

// summarizeRecords returns the sheet of each record, in order.
func summarizeRecords(query *gorm.DB, actor *access.Principal, records []Record) ([]Timesheet, error) {
	shiftsByWeek, plannedMinByWeek := map[sheetKey][]timeclock.ClockShift{}, map[sheetKey]int{}
	for _, filter := range listShiftFilters(records) {
		shiftsByMember, err := timeclock.LoadShifts(query, actor, filter)
		if err != nil {
			return nil, err
		}
		for memberID, memberShifts := range shiftsByMember {
			for _, shift := range memberShifts.Shifts {
				key := sheetKey{memberID, shift.WorkDate.StartOfWeek(actor.WeekStartsOn)}
				shiftsByWeek[key] = append(shiftsByWeek[key], shift)
			}
		}
		plannedDays, err := listPlannedDays(query, actor, filter)
		if err != nil {
			return nil, err
		}
		for _, day := range plannedDays {
			plannedMinByWeek[sheetKey{day.MemberID, day.Date.StartOfWeek(actor.WeekStartsOn)}] += day.Minutes
		}
	}
	sheets := make([]Timesheet, len(records))
	for index, record := range records {
		sheets[index] = summarizeWeek(actor, record, shiftsByWeek[record.getKey()])
		sheets[index].PlannedMin = plannedMinByWeek[record.getKey()]
	}
	return sheets, nil
}

type plannedDay struct {
	MemberID uuid.UUID
	Date     calendar.Date
	Minutes  int
}

func listPlannedDays(query *gorm.DB, actor *access.Principal, filter timeclock.ShiftFilter) (days []plannedDay, err error) {
	if !actor.HasModule(access.PlanningModule) {
		return nil, nil
	}
	err = query.Table("assignment_members own").Joins("JOIN published_assignments ON id = own.assignment_id").
		Select("member_id, own.date, sum(duration_min) AS minutes").
		Where("member_id = ANY(?) AND own.date BETWEEN ? AND ?", filter.MemberIDs, filter.From, filter.To).Group("member_id, own.date").Scan(&days).Error
	return days, err
}
