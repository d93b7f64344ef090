package timesheet

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
)

// maxBadgeCount is the lowest count that the app shows as "99+".
const maxBadgeCount = 100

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
func CountPending(query *gorm.DB, actor *access.Principal) (int, error) {
	return countRows(query, selectPending(query, actor))
}

// countPendingForBadge is CountPending up to maxBadgeCount, so its cost does not grow with the organization.
func countPendingForBadge(query *gorm.DB, actor *access.Principal) (int, error) {
	return countRows(query, selectPending(query, actor).Order("timesheets.week_start").Limit(maxBadgeCount))
}

func countRows(query, selection *gorm.DB) (rowCount int, err error) {
	err = query.Table("(?) selection", selection.Select("1")).Select("count(*)").Row().Scan(&rowCount)
	return rowCount, err
}

// ListApprovals returns the pending sheets, or the rejected ones that wait for their member, by week and then name.
func (s *Service) ListApprovals(ctx context.Context, actor *access.Principal, isRejected bool, page database.PageRequest) (result database.Page[Timesheet], err error) {
	type sortKey struct {
		WeekStart   calendar.Date
		DisplayName string
		MemberID    uuid.UUID
	}
	type namedRecord struct {
		Record
		DisplayName string
	}
	query := s.db.Use(ctx)
	selection := selectPending(query, actor)
	if isRejected {
		selection = selectUndecided(query, actor).Where("timesheets.status = ?", Rejected)
	}
	var previous sortKey
	hasCursor, err := page.DecodeCursor(&previous)
	if err != nil {
		return result, err
	}
	if hasCursor {
		selection = selection.Where("(week_start, display_name, member_id) > (?, ?, ?)", previous.WeekStart, previous.DisplayName, previous.MemberID)
	}
	var rows []namedRecord
	if err := selection.Select("timesheets.*, display_name").Order("week_start, display_name, member_id").Limit(page.Limit + 1).Scan(&rows).Error; err != nil {
		return result, err
	}
	rowPage, err := database.NewPage(page, rows, func(row namedRecord) sortKey { return sortKey{row.WeekStart, row.DisplayName, row.MemberID} })
	if err != nil {
		return result, err
	}
	records := make([]Record, len(rowPage.Items))
	for index, row := range rowPage.Items {
		records[index] = row.Record
	}
	result.NextCursor = rowPage.NextCursor
	result.Items, err = summarizeRecords(query, actor, records)
	return result, err
}
