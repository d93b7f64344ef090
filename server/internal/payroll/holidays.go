package payroll

import (
	"slices"

	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// listHolidayFigures returns each employed member's working minutes on each holiday.
// A holiday that has been paid keeps its paid figures, because a member's working week has no history.
// It is recomputed only for a member whose leave on that date differs from the leave that was paid.
func listHolidayFigures(query *gorm.DB, actor *access.Principal, span dateRange, leaveFigures, paidFigures []figure) (figures []figure, err error) {
	var dates []calendar.Date
	err = query.Table("holidays").Where("org_id = ? AND date BETWEEN ? AND ? AND archived_at IS NULL", actor.OrgID, span.first, span.last).Pluck("date", &dates).Error
	if err != nil {
		return nil, err
	}
	hasChangedLeave := map[memberDate]bool{}
	var changedDates []calendar.Date
	for _, item := range subtractFigures(leaveFigures, paidFigures) {
		if item.Kind == leaveFigure && slices.Contains(dates, item.Date) {
			hasChangedLeave[item.getMemberDate()], changedDates = true, append(changedDates, item.Date)
		}
	}
	isPaid := map[calendar.Date]bool{}
	for _, item := range paidFigures {
		if item.Kind == holidayFigure && slices.Contains(dates, item.Date) {
			isPaid[item.Date] = true
			if !hasChangedLeave[item.getMemberDate()] {
				figures = append(figures, item)
			}
		}
	}
	computedDates := slices.DeleteFunc(dates, func(date calendar.Date) bool { return isPaid[date] && !slices.Contains(changedDates, date) })
	if len(computedDates) == 0 {
		return figures, nil
	}
	computedFigures, err := computeHolidayFigures(query, actor, computedDates)
	computedFigures = slices.DeleteFunc(computedFigures, func(item figure) bool { return isPaid[item.Date] && !hasChangedLeave[item.getMemberDate()] })
	return append(figures, computedFigures...), err
}

// computeHolidayFigures counts a member from their start date until the day before their deactivation.
// Reactivation overwrites start_date, so an earlier spell of work is taken to start with the member's first timesheet.
// Leave that was approved before the date became a holiday already accounts for its minutes.
func computeHolidayFigures(query *gorm.DB, actor *access.Principal, dates database.TextArray[calendar.Date]) (figures []figure, err error) {
	err = query.Raw(`SELECT * FROM (
			SELECT members.id AS member_id, holiday AS date, 'holiday' AS kind, working_minutes[extract(isodow FROM holiday)] - (
				SELECT coalesce(sum(days.minutes), 0) FROM leave_requests requests JOIN leave_request_days days ON days.request_id = requests.id
				WHERE requests.member_id = members.id AND requests.status = 'approved' AND days.date = holiday
			) AS minutes
			FROM members, unnest(CAST(@dates AS date[])) AS holiday
			WHERE members.org_id = @orgID AND members.roles <> '{sales}'
			AND 'deactivation' IS DISTINCT FROM (
				SELECT kind FROM member_changes WHERE member_id = members.id AND kind <> 'contract' AND (at AT TIME ZONE @zone)::date <= holiday
				ORDER BY id DESC LIMIT 1
			)
			AND (members.start_date <= holiday OR (
				EXISTS (SELECT FROM member_changes WHERE member_id = members.id AND kind = 'reactivation' AND (at AT TIME ZONE @zone)::date > holiday)
				AND EXISTS (SELECT FROM timesheets WHERE member_id = members.id AND week_start <= holiday)
			))
		) figures WHERE minutes > 0`,
		map[string]any{"dates": dates, "orgID": actor.OrgID, "zone": actor.Zone.String()}).Scan(&figures).Error
	return figures, err
}
