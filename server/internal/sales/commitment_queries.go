package sales

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

const maxChangeCount = 200

// CommitmentSummary is a commitment with its derived quantities.
type CommitmentSummary struct {
	Commitment
	AllocatedQty   int  `json:"allocatedQty"`
	LateQty        int  `json:"lateQty" doc:"The part of allocatedQty that is not ready by the delivery week."`
	OutstandingQty int  `json:"outstandingQty" doc:"Open, and not allocated."`
	ShortQty       int  `json:"shortQty" doc:"Above 0 while a shortage alert is unresolved."`
	IsOverdue      bool `json:"isOverdue"`
}

// CommitmentDetail is a commitment with its batches and history.
type CommitmentDetail struct {
	Commitment CommitmentSummary  `json:"commitment"`
	Batches    []AssignableBatch  `json:"batches" doc:"Oldest first. Empty unless the commitment is open."`
	Changes    []CommitmentChange `json:"changes" doc:"Newest first."`
}

// CommitmentFilter holds the query parameters of the commitment list.
type CommitmentFilter struct {
	Status       CommitmentStatus `query:"status" enum:"open,fulfilled,cancelled" doc:"Defaults to every status with customerName, and to open without."`
	Type         CommitmentType   `query:"type" enum:"commitment,reservation,order"`
	ProductID    uuid.UUID        `query:"productId"`
	CustomerName string           `query:"customerName" maxLength:"120"`
	Week         calendar.Week    `query:"week"`
	IsShort      bool             `query:"isShort" doc:"Only commitments with an unresolved shortage alert."`
	database.PageRequest
}

// DemandRow totals the open commitments of one product and week.
type DemandRow struct {
	Week            calendar.Week `json:"week"`
	ProductID       uuid.UUID     `json:"productId"`
	ProductName     string        `json:"-"`
	CommitmentCount int           `json:"commitmentCount"`
	OpenQty         int           `json:"openQty"`
	AllocatedQty    int           `json:"allocatedQty"`
	OutstandingQty  int           `json:"outstandingQty"`
	IsOverdue       bool          `json:"isOverdue"`
}

// selectSummaries returns a query for CommitmentSummary rows. A shortage never exceeds what lacks a timely batch.
func (s *Service) selectSummaries(ctx context.Context, actor *access.Principal) *gorm.DB {
	currentWeek := actor.Today().Week()
	return s.db.Use(ctx).Table("commitments").
		Select("commitments.*, figures.*, status = 'open' AND week < ? AS is_overdue", currentWeek).
		Joins(`CROSS JOIN LATERAL (
			SELECT allocated_qty, late_qty, open_qty - allocated_qty AS outstanding_qty, least(alerted_qty, open_qty - allocated_qty + late_qty) AS short_qty
			FROM (
				SELECT CASE WHEN commitments.status = 'open' THEN commitments.qty - commitments.dispatched_qty ELSE 0 END AS open_qty,
					coalesce(sum(allocations.qty), 0) AS allocated_qty,
					coalesce(sum(allocations.qty) FILTER (WHERE ready_week IS NULL OR ready_week > greatest(commitments.week, ?)), 0) AS late_qty,
					(SELECT coalesce(sum(qty), 0) FROM commitment_changes
						WHERE org_id = commitments.org_id AND commitment_id = commitments.id AND is_unresolved) AS alerted_qty
				FROM allocations JOIN batches ON batches.id = allocations.batch_id WHERE commitment_id = commitments.id
			) totals
		) figures`, currentWeek).
		Where("commitments.org_id = ?", actor.OrgID)
}

func (s *Service) loadSummary(ctx context.Context, actor *access.Principal, commitmentID uuid.UUID) (summary CommitmentSummary, err error) {
	err = s.selectSummaries(ctx, actor).Where("commitments.id = ?", commitmentID).Take(&summary).Error
	return summary, err
}

// ListCommitments returns a page of commitments: open ones earliest week first, any other selection latest week first.
func (s *Service) ListCommitments(ctx context.Context, actor *access.Principal, filter CommitmentFilter) (page database.Page[CommitmentSummary], err error) {
	type sortKey struct {
		Week                    calendar.Week
		CustomerName, Reference string
		ID                      uuid.UUID
	}
	if filter.Status == "" && filter.CustomerName == "" {
		filter.Status = StatusOpen
	}
	// A struct condition skips its zero fields, which are the filters that are not set.
	query := s.selectSummaries(ctx, actor).Limit(filter.Limit + 1).
		Where(&Commitment{Status: filter.Status, Type: filter.Type, ProductID: filter.ProductID, CustomerName: filter.CustomerName, Week: filter.Week})
	if filter.IsShort {
		query = query.Where("short_qty > 0 AND id = ANY(ARRAY(SELECT commitment_id FROM commitment_changes WHERE org_id = ? AND is_unresolved))", actor.OrgID)
	}
	order, comparison := "week, customer_name, reference, id", ">"
	if filter.Status != StatusOpen {
		order, comparison = "week DESC, customer_name DESC, reference DESC, id DESC", "<"
	}
	var cursor sortKey
	hasCursor, err := filter.DecodeCursor(&cursor)
	if err != nil {
		return page, err
	}
	if hasCursor {
		query = query.Where("(week, customer_name, reference, id) "+comparison+" (?, ?, ?, ?)", cursor.Week, cursor.CustomerName, cursor.Reference, cursor.ID)
	}
	var summaries []CommitmentSummary
	if err := query.Order(order).Find(&summaries).Error; err != nil {
		return page, err
	}
	return database.NewPage(filter.PageRequest, summaries, func(row CommitmentSummary) sortKey {
		return sortKey{row.Week, row.CustomerName, row.Reference, row.ID}
	})
}

// GetCommitment returns a commitment with its allocations, the proposal and its history.
func (s *Service) GetCommitment(ctx context.Context, actor *access.Principal, commitmentID uuid.UUID) (detail CommitmentDetail, err error) {
	if detail.Commitment, err = s.loadSummary(ctx, actor, commitmentID); err != nil {
		return detail, err
	}
	err = s.db.Use(ctx).Select("commitment_changes.*, members.display_name AS member_name, coalesce(batches.code, '') AS batch_code").
		Joins("JOIN members ON members.id = commitment_changes.member_id").Joins("LEFT JOIN batches ON batches.id = commitment_changes.batch_id").
		Where("commitment_id = ?", commitmentID).Order("commitment_changes.id DESC").Limit(maxChangeCount).Find(&detail.Changes).Error
	if err == nil && detail.Commitment.Status == StatusOpen {
		detail.Batches, err = s.listAssignableBatches(ctx, actor, detail.Commitment.Commitment)
	}
	return detail, err
}

func (s *Service) listAssignableBatches(ctx context.Context, actor *access.Principal, commitment Commitment) ([]AssignableBatch, error) {
	stock, err := s.loadStockBatches(ctx, actor, commitment.ProductID)
	if err != nil {
		return nil, err
	}
	position, err := s.loadPosition(ctx, actor, commitment.ProductID)
	if err != nil {
		return nil, err
	}
	commitments, err := s.loadOpenCommitments(ctx, actor, commitment.ProductID)
	if err != nil {
		return nil, err
	}
	currentWeek := actor.Today().Week()
	dueWeek := commitment.getDueWeek(currentWeek)
	allocatedQuantities, heldQty := map[uuid.UUID]int{}, 0
	for index, stockDemand := range listStockDemand(position, commitments, currentWeek, dueWeek) {
		if commitments[index].ID == commitment.ID {
			for _, allocation := range commitments[index].allocations {
				allocatedQuantities[allocation.batchID] = allocation.qty
			}
			break
		}
		heldQty += stockDemand
	}
	var batches []AssignableBatch
	for _, batch := range stock {
		if allocatedQty := allocatedQuantities[batch.ID]; allocatedQty > 0 || batch.FreeQty > 0 {
			batches = append(batches, AssignableBatch{StockBatch: batch, IsLate: !isReadyBy(batch.ReadyWeek, dueWeek), AllocatedQty: allocatedQty})
		}
	}
	ProposeAllocations(batches, commitment.GetOpenQty(), heldQty)
	return batches, nil
}

// ListDemand returns a page of the open demand by week and product. Overdue weeks sort first.
func (s *Service) ListDemand(ctx context.Context, actor *access.Principal, request database.PageRequest) (page database.Page[DemandRow], err error) {
	type sortKey struct {
		Week        calendar.Week
		ProductName string
		ProductID   uuid.UUID
	}
	var cursor sortKey
	if _, err := request.DecodeCursor(&cursor); err != nil {
		return page, err
	}
	// The page's keys are selected first, so that only their commitments are totalled.
	// "weeks" steps from one week with demand to the next, and each week walks the products in name order until the page is full.
	var rows []DemandRow
	err = s.db.Use(ctx).Raw(`WITH RECURSIVE weeks (week) AS (
			SELECT min(week) FROM commitments WHERE org_id = @org AND status = 'open' AND week >= @week
			UNION ALL
			SELECT (SELECT min(week) FROM commitments WHERE org_id = @org AND status = 'open' AND week > weeks.week) FROM weeks WHERE week IS NOT NULL
		)
		SELECT keys.*, totals.*, open_qty - allocated_qty AS outstanding_qty, keys.week < @currentWeek AS is_overdue
		FROM (
			SELECT week, named.* FROM (SELECT week FROM weeks WHERE week IS NOT NULL ORDER BY week) weeks CROSS JOIN LATERAL (
				SELECT lower(name) AS product_name, id AS product_id FROM products
				WHERE org_id = @org AND (weeks.week, lower(name), id) > ( @week, @name, @product )
					AND (SELECT true FROM commitments WHERE product_id = products.id AND status = 'open' AND week = weeks.week LIMIT 1)
				ORDER BY 1, 2 LIMIT @limit
			) named ORDER BY 1, 2, 3 LIMIT @limit
		) keys CROSS JOIN LATERAL (
			SELECT count(*) AS commitment_count, sum(qty - dispatched_qty) AS open_qty,
				coalesce(sum((SELECT sum(qty) FROM allocations WHERE commitment_id = commitments.id)), 0)::bigint AS allocated_qty
			FROM commitments WHERE product_id = keys.product_id AND status = 'open' AND week = keys.week
		) totals ORDER BY 1, 2, 3`,
		map[string]any{
			"org": actor.OrgID, "currentWeek": actor.Today().Week(), "week": cursor.Week, "name": cursor.ProductName, "product": cursor.ProductID, "limit": request.Limit + 1,
		}).Scan(&rows).Error
	if err != nil {
		return page, err
	}
	return database.NewPage(request, rows, func(row DemandRow) sortKey { return sortKey{row.Week, row.ProductName, row.ProductID} })
}
