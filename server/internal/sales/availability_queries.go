package sales

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/crop"
	"growbench/server/internal/database"
)

const maxWeekCount = 104

// WeekRange is an inclusive range of delivery weeks.
type WeekRange struct {
	FromWeek calendar.Week `json:"fromWeek" query:"fromWeek" required:"true"`
	ToWeek   calendar.Week `json:"toWeek" query:"toWeek" required:"true"`
}

// ProductAvailability is one row of the view of all products.
type ProductAvailability struct {
	Product       crop.Product      `json:"product"`
	Available     int               `json:"available" doc:"In the current week."`
	NextIncrease  *WeekAvailability `json:"nextIncrease,omitempty" doc:"The first later week that offers more."`
	FirstShortage *WeekAvailability `json:"firstShortage,omitempty" doc:"The first week, from the current one, that is negative."`
}

// CommitmentShare is a commitment's part of a figure.
type CommitmentShare struct {
	Commitment Commitment `json:"commitment"`
	Qty        int        `json:"qty"`
}

// AvailabilityBreakdown holds the records behind one week's figures.
type AvailabilityBreakdown struct {
	Figures     WeekAvailability  `json:"figures"`
	Batches     []StockBatch      `json:"batches" doc:"They add up to physical."`
	Commitments []CommitmentShare `json:"commitments" doc:"The open quantities of this week."`
	Held        []CommitmentShare `json:"held" doc:"They add up to otherWeekDemand."`
}

func (r WeekRange) listWeeks() ([]calendar.Week, error) {
	if r.ToWeek < r.FromWeek {
		return nil, apperror.ErrInvalid.WithField("toWeek")
	}
	if r.FromWeek.WeeksUntil(r.ToWeek) >= maxWeekCount {
		return nil, apperror.ErrTooHigh.WithField("toWeek").WithParameters(apperror.Parameters{"limit": maxWeekCount})
	}
	return calendar.ListWeeks(r.FromWeek, r.ToWeek), nil
}

// GetAvailability returns one product's table.
func (s *Service) GetAvailability(ctx context.Context, actor *access.Principal, productID uuid.UUID, weekRange WeekRange) ([]WeekAvailability, error) {
	weeks, err := weekRange.listWeeks()
	if err != nil {
		return nil, err
	}
	position, err := s.loadPosition(ctx, actor, productID)
	if err != nil {
		return nil, err
	}
	return CalculateAvailability(position, actor.Today().Week(), weeks), nil
}

// ListProductAvailability returns a page of the products in use, by name, with what is available now and next.
func (s *Service) ListProductAvailability(ctx context.Context, actor *access.Principal, search string, request database.PageRequest) (page database.Page[ProductAvailability], err error) {
	type sortKey struct {
		Name, Size string
		ID         uuid.UUID
	}
	query := matchWords(s.selectProducts(ctx, actor), "search_text", strings.ReplaceAll(search, "’", "'")).Limit(request.Limit + 1)
	var cursor sortKey
	hasCursor, err := request.DecodeCursor(&cursor)
	if err != nil {
		return page, err
	}
	if hasCursor {
		query = query.Where("(lower(name), size, id) > (lower(?), ?, ?)", cursor.Name, cursor.Size, cursor.ID)
	}
	products, positions, err := s.loadProductPositions(ctx, actor, query)
	if err != nil {
		return page, err
	}
	currentWeek := actor.Today().Week()
	rows := make([]ProductAvailability, len(products))
	for index, product := range products {
		rows[index] = summarizeProduct(product, positions[product.ID], currentWeek)
	}
	return database.NewPage(request, rows, func(row ProductAvailability) sortKey {
		return sortKey{row.Product.Name, row.Product.Size, row.Product.ID}
	})
}

func summarizeProduct(product crop.Product, position Position, currentWeek calendar.Week) ProductAvailability {
	weeks := position.listWeeks(currentWeek)
	rows := CalculateAvailability(position, currentWeek, weeks[slices.Index(weeks, currentWeek):])
	summary := ProductAvailability{Product: product, Available: rows[0].Available}
	for _, row := range rows {
		if summary.NextIncrease == nil && row.Available > max(0, summary.Available) {
			summary.NextIncrease = &row
		}
		if summary.FirstShortage == nil && row.Available < 0 {
			summary.FirstShortage = &row
		}
	}
	return summary
}

// GetBreakdown returns the batches and commitments behind one week's figures.
func (s *Service) GetBreakdown(ctx context.Context, actor *access.Principal, productID uuid.UUID, week calendar.Week) (breakdown AvailabilityBreakdown, err error) {
	position, err := s.loadPosition(ctx, actor, productID)
	if err != nil {
		return breakdown, err
	}
	commitments, err := s.loadOpenCommitments(ctx, actor, productID)
	if err != nil {
		return breakdown, err
	}
	batches, err := s.loadStockBatches(ctx, actor, productID)
	if err != nil {
		return breakdown, err
	}
	currentWeek := actor.Today().Week()
	breakdown.Figures = CalculateAvailability(position, currentWeek, []calendar.Week{week})[0]
	breakdown.Batches = slices.DeleteFunc(batches, func(batch StockBatch) bool { return !isReadyBy(batch.ReadyWeek, week) })
	for index, heldQty := range listHeldQuantities(position, commitments, currentWeek, breakdown.Figures) {
		commitment := commitments[index].Commitment
		if commitment.Week == week {
			breakdown.Commitments = append(breakdown.Commitments, CommitmentShare{commitment, commitment.GetOpenQty()})
		}
		if heldQty > 0 {
			breakdown.Held = append(breakdown.Held, CommitmentShare{commitment, heldQty})
		}
	}
	return breakdown, nil
}

func (s *Service) selectProducts(ctx context.Context, actor *access.Principal) *gorm.DB {
	return s.db.Use(ctx).Where("org_id = ? AND archived_at IS NULL", actor.OrgID).Order("lower(name), size, id")
}

func (s *Service) loadProductPositions(ctx context.Context, actor *access.Principal, productQuery *gorm.DB) ([]crop.Product, map[uuid.UUID]Position, error) {
	var products []crop.Product
	if err := productQuery.Find(&products).Error; err != nil {
		return nil, nil, err
	}
	productIDs := make(database.UUIDArray, len(products))
	for index, product := range products {
		productIDs[index] = product.ID
	}
	positions, err := s.loadPositions(ctx, actor, productIDs)
	return products, positions, err
}

// matchWords keeps the rows whose normalized column contains every word of search.
func matchWords(query *gorm.DB, column, search string) *gorm.DB {
	for word := range strings.FieldsSeq(crop.NormalizeSearchText(search)) {
		query = query.Where("strpos("+column+", ?) > 0", word)
	}
	return query
}
