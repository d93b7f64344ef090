package reviewlist

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// noDueDate sorts lists without a due date last. review_lists_open_index holds the same value.
const noDueDate = "9999-12-31"

// ListRequest selects a page of lists.
type ListRequest struct {
	database.PageRequest
	IsClosed bool `query:"isClosed" doc:"Lists the completed and cancelled lists, latest first, instead of the open ones by due date."`
}

type listSortKey struct {
	DueOn    calendar.Date
	ClosedAt *time.Time
	ID       uuid.UUID
}

// ListLists returns a page of the open or the closed lists.
func (s *Service) ListLists(ctx context.Context, actor *access.Principal, request *ListRequest) (page database.Page[ReviewList], err error) {
	var last listSortKey
	hasCursor, err := request.DecodeCursor(&last)
	if err != nil {
		return page, err
	}
	query := s.db.Use(ctx).Where("org_id = ?", actor.OrgID)
	if request.IsClosed {
		query = query.Where("status <> 'open'").Order("closed_at DESC, id DESC")
		if hasCursor {
			query = query.Where("(closed_at, id) < (?, ?)", last.ClosedAt, last.ID)
		}
	} else {
		const sortColumns = "coalesce(due_on, '" + noDueDate + "'), id"
		query = query.Where("status = 'open'").Order(sortColumns)
		if hasCursor {
			query = query.Where("("+sortColumns+") > (?, ?)", last.DueOn, last.ID)
		}
	}
	var lists []ReviewList
	if err := query.Limit(request.Limit + 1).Find(&lists).Error; err != nil {
		return page, err
	}
	return database.NewPage(request.PageRequest, lists, func(list ReviewList) listSortKey {
		return listSortKey{DueOn: *cmp.Or(list.DueOn, new(calendar.Date(noDueDate))), ClosedAt: list.ClosedAt, ID: list.ID}
	})
}

// GetList returns a list with its items, ordered by where each batch stands now.
func (s *Service) GetList(ctx context.Context, actor *access.Principal, listID uuid.UUID) (detail ReviewListDetail, err error) {
	query := s.db.Use(ctx)
	if detail.ReviewList, err = database.Find[ReviewList](query, actor.OrgID, listID); err != nil {
		return detail, err
	}
	err = query.Raw(`SELECT items.*, batches.code AS batch_code, batches.quantity, batches.location_id,
			locations.code AS location_code, locations.name AS location_name,
			trim(products.name || ' ' || products.size) AS product_name, products.icon_name
		FROM review_items items
		JOIN batches ON batches.id = items.batch_id
		JOIN products ON products.id = batches.product_id
		JOIN locations ON locations.id = batches.location_id
		WHERE items.review_list_id = ?`, listID).Scan(&detail.Items).Error
	// Numeric collation puts "T2" before "T10", the order in which one walks past them.
	collator := collate.New(language.Und, collate.Numeric)
	slices.SortFunc(detail.Items, func(left, right ReviewItemDetail) int {
		return cmp.Or(collator.CompareString(left.LocationCode, right.LocationCode), collator.CompareString(left.BatchCode, right.BatchCode))
	})
	return detail, err
}
