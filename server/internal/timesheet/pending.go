package timesheet

import (
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/organization"
)

// selectUndecided selects the sheets, other than the actor's own, that the actor may still have to act on.
// Its last condition is the predicate of timesheets_undecided_index.
func selectUndecided(query *gorm.DB, actor *access.Principal) *gorm.DB {
	return query.Model(&Record{}).Joins("JOIN members ON members.id = timesheets.member_id").Scopes(organization.SupervisedBy(actor)).
		Where("timesheets.org_id = ? AND timesheets.member_id <> ?", actor.OrgID, actor.MemberID).
		Where("timesheets.status <> 'approved' OR timesheets.open_report_count > 0")
}

func selectPending(query *gorm.DB, actor *access.Principal) *gorm.DB {
	return selectUndecided(query, actor).
		Where("timesheets.status = 'submitted' OR timesheets.open_report_count > 0 OR (timesheets.status = 'open' AND timesheets.week_start < ?)",
			actor.Today().StartOfWeek(actor.WeekStartsOn))
}

// CountPending returns the number of sheets that wait for the actor's decision or have an unresolved report.
// It is 0 for an actor who cannot manage time.
func CountPending(query *gorm.DB, actor *access.Principal) (int, error) {
	if !actor.Can(access.ManageTime) {
		return 0, nil
	}
	var count int64
	err := selectPending(query, actor).Count(&count).Error
	return int(count), err
}
