package payroll

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/leave"
	"growbench/server/internal/timeclock"
	"growbench/server/internal/timesheet"
)

// computeFigures returns the current figures of weeks, and the adjustments to paidWeeks, which are earlier and in order.
func (s *Service) computeFigures(ctx context.Context, actor *access.Principal, weeks dateRange, paidWeeks []dateRange) ([]figure, error) {
	query := s.db.Use(ctx)
	coveredRanges := append(slices.Clone(paidWeeks), weeks)
	span := dateRange{coveredRanges[0].first, weeks.last}
	paidFigures, err := sumPaidFigures(query, actor, span, adjustableKinds...)
	if err != nil {
		return nil, err
	}
	sheetFigures, err := listSheetFigures(query, actor, span)
	if err != nil {
		return nil, err
	}
	leaveFigures, err := s.listLeaveFigures(ctx, actor, span)
	if err != nil {
		return nil, err
	}
	holidayFigures, err := listHolidayFigures(query, actor, span, leaveFigures, paidFigures)
	if err != nil {
		return nil, err
	}
	figures := subtractFigures(slices.Concat(sheetFigures, leaveFigures, holidayFigures), paidFigures)
	// Weeks in a gap between periods have not been paid, so they are not adjusted.
	figures = slices.DeleteFunc(figures, func(item figure) bool {
		return !slices.ContainsFunc(coveredRanges, func(covered dateRange) bool { return covered.containsDate(item.Date) })
	})
	recordedFigures, err := listRecordedFigures(query, actor, weeks, sheetFigures)
	if err != nil {
		return nil, err
	}
	recordedAdjustments, err := listRecordedAdjustments(query, actor, weeks.first, figures)
	return slices.Concat(figures, recordedFigures, recordedAdjustments), err
}

// sumPaidFigures returns what all periods together have paid for each member, date and kind, adjustments included.
func sumPaidFigures(query *gorm.DB, actor *access.Principal, span dateRange, kinds ...figureKind) (figures []figure, err error) {
	err = query.Select("member_id, date, kind, leave_type_id, sum(minutes) AS minutes").
		Where("period_id IN (?)", selectPaidPeriods(query, actor).Select("id")).
		Where("kind IN ? AND date BETWEEN ? AND ?", kinds, span.first, span.last).
		Group("member_id, date, kind, leave_type_id").Having("sum(minutes) <> 0").Find(&figures).Error
	return figures, err
}

// storeFigures sends one array per column, so that any number of figures takes one statement.
func storeFigures(query *gorm.DB, period PayrollPeriod, figures []figure) error {
	var memberIDs, leaveTypeIDs database.UUIDArray
	var dates, kinds, shiftTimes pq.StringArray
	var minutes pq.Int64Array
	for _, item := range figures {
		memberIDs, leaveTypeIDs = append(memberIDs, item.MemberID), append(leaveTypeIDs, item.LeaveTypeID.UUID)
		dates, kinds, shiftTimes = append(dates, string(item.Date)), append(kinds, string(item.Kind)), append(shiftTimes, item.ShiftTimes)
		minutes = append(minutes, int64(item.Minutes))
	}
	return query.Exec(`INSERT INTO payroll_figures (org_id, period_id, member_id, date, kind, leave_type_id, minutes, shift_times)
		SELECT ?, ?, member_id, date, kind, nullif(leave_type_id, ?), minutes, shift_times
		FROM unnest(CAST(? AS uuid[]), CAST(? AS date[]), CAST(? AS text[]), CAST(? AS uuid[]), CAST(? AS integer[]), CAST(? AS text[]))
			AS figures (member_id, date, kind, leave_type_id, minutes, shift_times)`,
		period.OrgID, period.ID, uuid.Nil, memberIDs, dates, kinds, leaveTypeIDs, minutes, shiftTimes).Error
}

// subtractFigures returns current less paid, leaving out amounts of 0.
func subtractFigures(current, paid []figure) (differences []figure) {
	minutesByKey := make(map[figure]int, len(current))
	addFigures := func(figures []figure, sign int) {
		for _, item := range figures {
			minutesByKey[figure{MemberID: item.MemberID, Date: item.Date, Kind: item.Kind, LeaveTypeID: item.LeaveTypeID}] += sign * item.Minutes
		}
	}
	addFigures(current, 1)
	addFigures(paid, -1)
	for difference, minutes := range minutesByKey {
		if minutes != 0 || !slices.Contains(adjustableKinds, difference.Kind) {
			difference.Minutes = minutes
			differences = append(differences, difference)
		}
	}
	return differences
}

func listSheetFigures(query *gorm.DB, actor *access.Principal, span dateRange) (figures []figure, err error) {
	var records []timesheet.Record
	err = query.Select("member_id, week_start, status, approved_min, banked_min").
		Where("org_id = ? AND week_start BETWEEN ? AND ?", actor.OrgID, span.first, span.last).Find(&records).Error
	for _, record := range records {
		addFigure := func(kind figureKind, minutes int) {
			figures = append(figures, figure{MemberID: record.MemberID, Date: record.WeekStart, Kind: kind, Minutes: minutes})
		}
		if record.ApprovedMin == nil {
			addFigure(unapprovedFigure, 0)
			continue
		}
		addFigure(approvedFigure, *record.ApprovedMin)
		addFigure(bankedFigure, record.BankedMin)
		if record.Status != timesheet.Approved {
			addFigure(changedFigure, 0)
		}
	}
	return figures, err
}

// listLeaveFigures does not check the leave module: turning it off must not reverse leave that was paid.
func (s *Service) listLeaveFigures(ctx context.Context, actor *access.Principal, span dateRange) (figures []figure, err error) {
	leaveDays, err := s.leave.ListApprovedLeave(ctx, actor.OrgID, span.first, span.last)
	if err != nil {
		return nil, err
	}
	payouts, err := s.leave.ListPayouts(ctx, actor.OrgID, span.first, span.last)
	for kind, days := range map[figureKind][]leave.MemberLeaveDay{leaveFigure: leaveDays, payoutFigure: payouts} {
		for _, day := range days {
			figures = append(figures, figure{MemberID: day.MemberID, Date: day.Date, Kind: kind, LeaveTypeID: uuid.NullUUID{UUID: day.LeaveTypeID, Valid: true}, Minutes: day.Minutes})
		}
	}
	return figures, err
}

// listRecordedFigures returns the worked minutes per day of the weeks that have an approved figure.
func listRecordedFigures(query *gorm.DB, actor *access.Principal, weeks dateRange, sheetFigures []figure) (figures []figure, err error) {
	isApproved := map[memberDate]bool{}
	var memberIDs database.UUIDArray
	for _, item := range sheetFigures {
		if item.Kind == approvedFigure && weeks.containsDate(item.Date) {
			isApproved[item.getMemberDate()], memberIDs = true, append(memberIDs, item.MemberID)
		}
	}
	days, err := timeclock.LoadWorkedDays(query, actor, memberIDs.Unique(), weeks.first, weeks.last)
	for _, day := range days {
		if isApproved[memberDate{day.MemberID, day.Date.StartOfWeek(actor.WeekStartsOn)}] {
			figures = append(figures, figure{MemberID: day.MemberID, Date: day.Date, Kind: recordedFigure, Minutes: day.Minutes, ShiftTimes: strings.Join(day.ShiftTimes, ", ")})
		}
	}
	return figures, err
}

// listRecordedAdjustments explains the adjusted approvals before firstDate: it returns each day whose worked minutes
// differ from those that earlier periods recorded, with the difference and the day's current shifts.
func listRecordedAdjustments(query *gorm.DB, actor *access.Principal, firstDate calendar.Date, figures []figure) ([]figure, error) {
	span, isAdjusted := dateRange{first: firstDate}, map[memberDate]bool{}
	for _, item := range figures {
		if item.Kind == approvedFigure && item.Date < firstDate {
			span = dateRange{min(span.first, item.Date), max(span.last, timesheet.GetWeekEnd(item.Date))}
			isAdjusted[item.getMemberDate()] = true
		}
	}
	if len(isAdjusted) == 0 {
		return nil, nil
	}
	currentFigures, err := listRecordedFigures(query, actor, span, figures)
	if err != nil {
		return nil, err
	}
	paidFigures, err := sumPaidFigures(query, actor, span, recordedFigure)
	differences := slices.DeleteFunc(subtractFigures(currentFigures, paidFigures), func(item figure) bool {
		return item.Minutes == 0 || !isAdjusted[memberDate{item.MemberID, item.Date.StartOfWeek(actor.WeekStartsOn)}]
	})
	shiftTimesByDay := map[memberDate]string{}
	for _, item := range currentFigures {
		shiftTimesByDay[item.getMemberDate()] = item.ShiftTimes
	}
	for index, item := range differences {
		differences[index].ShiftTimes = shiftTimesByDay[item.getMemberDate()]
	}
	return differences, err
}
