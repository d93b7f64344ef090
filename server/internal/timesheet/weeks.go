package timesheet

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
	"growbench/server/internal/timeclock"
	"growbench/server/internal/translation"
)

// TimesheetDetail is a week with everything that explains its figures.
type TimesheetDetail struct {
	Timesheet   Timesheet        `json:"timesheet"`
	ContractMin *int             `json:"contractMin,omitempty" doc:"Approved minutes above it are banked. Absent when the week earns no time off in lieu."`
	Days        []TimesheetDay   `json:"days"`
	Reports     []TimeReport     `json:"reports"`
	History     []TimesheetEvent `json:"history" doc:"Newest first."`
}

// TimesheetDay is one date of a week.
type TimesheetDay struct {
	Date         calendar.Date          `json:"date"`
	PlannedMin   int                    `json:"plannedMin"`
	RecordedMin  int                    `json:"recordedMin"`
	Shifts       []timeclock.ClockShift `json:"shifts"`
	VoidedEvents []timeclock.ClockEvent `json:"voidedEvents"`
	Absences     []TimesheetAbsence     `json:"absences"`
}

// TimesheetAbsence is approved leave or a holiday.
type TimesheetAbsence struct {
	Date    calendar.Date    `json:"-"`
	Name    translation.Text `json:"name"`
	Minutes *int             `json:"minutes,omitempty" doc:"Absent for a holiday."`
}

// ListWeeks returns a member's weeks, from the current one back to their first sheet. Weeks without hours are included.
func (s *Service) ListWeeks(ctx context.Context, actor *access.Principal, memberID uuid.UUID, page database.PageRequest) (result database.Page[Timesheet], err error) {
	query := s.db.Use(ctx)
	if _, err := findReadableMember(query, actor, memberID); err != nil {
		return result, err
	}
	weekStart := actor.Today().StartOfWeek(actor.WeekStartsOn)
	var firstWeekStart calendar.Date
	err = query.Model(&Record{}).Select("least(min(week_start), ?)", weekStart).Where("member_id = ?", memberID).Row().Scan(&firstWeekStart)
	if err != nil {
		return result, err
	}
	var previousWeekStart calendar.Date
	hasCursor, err := page.DecodeCursor(&previousWeekStart)
	if err != nil {
		return result, err
	}
	if hasCursor {
		if _, err := time.Parse(time.DateOnly, string(previousWeekStart)); err != nil {
			return result, apperror.ErrInvalid.WithField("cursor")
		}
		weekStart = previousWeekStart.AddDays(-1).StartOfWeek(actor.WeekStartsOn)
	}
	var keys []sheetKey
	for ; weekStart >= firstWeekStart && len(keys) <= page.Limit; weekStart = weekStart.AddDays(-daysPerWeek) {
		keys = append(keys, sheetKey{memberID, weekStart})
	}
	records, err := findRecords(query, actor.OrgID, keys...)
	if err != nil {
		return result, err
	}
	sheets, err := summarizeRecords(query, actor, records)
	if err != nil {
		return result, err
	}
	return database.NewPage(page, sheets, func(sheet Timesheet) calendar.Date { return sheet.WeekStart })
}

// GetWeek returns the member's week that contains date.
func (s *Service) GetWeek(ctx context.Context, actor *access.Principal, memberID uuid.UUID, date calendar.Date) (detail TimesheetDetail, err error) {
	query := s.db.Use(ctx)
	member, err := findReadableMember(query, actor, memberID)
	if err != nil {
		return detail, err
	}
	weekStart := date.StartOfWeek(actor.WeekStartsOn)
	records, err := findRecords(query, actor.OrgID, sheetKey{memberID, weekStart})
	if err != nil {
		return detail, err
	}
	if detail.Days, err = loadDays(query, actor, memberID, weekStart); err != nil {
		return detail, err
	}
	var shifts []timeclock.ClockShift
	var plannedMin int
	for _, day := range detail.Days {
		shifts, plannedMin = append(shifts, day.Shifts...), plannedMin+day.PlannedMin
	}
	detail.Timesheet, detail.ContractMin = summarizeWeek(actor, records[0], shifts), getContractMin(actor, records[0], member)
	detail.Timesheet.PlannedMin = plannedMin
	err = query.Where("member_id = ? AND date BETWEEN ? AND ?", memberID, weekStart, GetWeekEnd(weekStart)).Order("created_at, id").Find(&detail.Reports).Error
	if err != nil {
		return detail, err
	}
	err = query.Where("member_id = ? AND week_start = ?", memberID, weekStart).Order("id DESC").Find(&detail.History).Error
	return detail, err
}

// getContractMin returns the threshold of time off in lieu. The first approval fixes it for the week.
func getContractMin(actor *access.Principal, record Record, member organization.Member) *int {
	switch {
	case record.ApprovedMin != nil:
		return record.ContractMin
	case actor.HasModule(access.LeaveModule):
		return member.ContractMin
	}
	return nil
}

func loadDays(query *gorm.DB, actor *access.Principal, memberID uuid.UUID, weekStart calendar.Date) ([]TimesheetDay, error) {
	filter := timeclock.ShiftFilter{MemberIDs: database.UUIDArray{memberID}, From: weekStart, To: GetWeekEnd(weekStart), IncludeVoided: true}
	shiftsByMember, err := timeclock.LoadShifts(query, actor, filter)
	if err != nil {
		return nil, err
	}
	plannedDays, err := listPlannedDays(query, actor, filter)
	if err != nil {
		return nil, err
	}
	absences, err := listAbsences(query, actor, memberID, weekStart)
	if err != nil {
		return nil, err
	}
	days := make([]TimesheetDay, daysPerWeek)
	for index := range days {
		days[index].Date = weekStart.AddDays(index)
	}
	getDay := func(date calendar.Date) *TimesheetDay { return &days[weekStart.DaysUntil(date)] }
	for _, shift := range shiftsByMember[memberID].Shifts {
		day := getDay(shift.WorkDate)
		day.Shifts, day.RecordedMin = append(day.Shifts, shift), day.RecordedMin+shift.Minutes
	}
	for _, event := range shiftsByMember[memberID].VoidedEvents {
		day := getDay(calendar.DateOf(event.At, actor.Zone))
		day.VoidedEvents = append(day.VoidedEvents, event)
	}
	for _, planned := range plannedDays {
		getDay(planned.Date).PlannedMin = planned.Minutes
	}
	for _, absence := range absences {
		day := getDay(absence.Date)
		day.Absences = append(day.Absences, absence)
	}
	return days, nil
}

func listAbsences(query *gorm.DB, actor *access.Principal, memberID uuid.UUID, weekStart calendar.Date) (absences []TimesheetAbsence, err error) {
	if !actor.HasModule(access.LeaveModule) {
		return nil, nil
	}
	err = query.Raw(`SELECT date, jsonb_build_object(CAST(@language AS text), name) AS name, NULL AS minutes
		FROM holidays WHERE org_id = @orgID AND date BETWEEN @first AND @last AND archived_at IS NULL
		UNION ALL
		SELECT days.date, types.name, days.minutes
		FROM leave_requests requests
		JOIN leave_request_days days ON days.request_id = requests.id
		JOIN leave_types types ON types.id = requests.leave_type_id
		WHERE requests.member_id = @memberID AND requests.status = 'approved' AND days.date BETWEEN @first AND @last`,
		map[string]any{"language": actor.DefaultLanguage, "orgID": actor.OrgID, "memberID": memberID, "first": weekStart, "last": GetWeekEnd(weekStart)}).
		Scan(&absences).Error
	return absences, err
}
