package report

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/endpoint"
	"growbench/server/internal/spreadsheet"
)

// ProductStock is one product's stock at the end of a date.
type ProductStock struct {
	ProductID  uuid.UUID `json:"productId"`
	Label      string    `json:"label"`
	Quantity   int       `json:"quantity"`
	BatchCount int       `json:"batchCount"`
}

// StockReport is the stock at the end of a date, largest product first.
type StockReport struct {
	Quantity int            `json:"quantity"`
	Products []ProductStock `json:"products"`
}

// selectStock returns the batches that held plants at the end of the date, as the table "stock" joined to its products.
// It takes the later events back from today's quantity, so a recent date reads few events.
func (s *Service) selectStock(ctx context.Context, actor *access.Principal, date calendar.Date) *gorm.DB {
	query := s.db.Use(ctx)
	end := date.AddDays(1).StartIn(actor.Zone)
	laterEvents := query.Table("batch_events events").Select("batch_id, delta").Where("events.org_id = ? AND events.at >= ?", actor.OrgID, end).Where(isInEffect)
	// A dispatch whose reversal has delta 0 was offset by the next count, so it is taken back together with that count.
	offsetDispatches := query.Table("batch_events dispatch_reversals").Select("dispatches.batch_id, dispatches.delta").
		Joins("JOIN batch_events dispatches ON dispatches.id = dispatch_reversals.reversed_event_id AND dispatches.kind = 'dispatch'").
		Where("dispatch_reversals.org_id = ? AND dispatch_reversals.at >= ? AND dispatch_reversals.delta = 0", actor.OrgID, end).
		Where(`(SELECT events.at FROM batch_events events WHERE events.batch_id = dispatches.batch_id AND events.sequence > dispatches.sequence
			AND events.kind = 'adjust' AND `+isInEffect+` ORDER BY events.sequence LIMIT 1) >= ?`, end)
	laterChanges := query.Table("(? UNION ALL ?) changes", laterEvents, offsetDispatches).Select("batch_id, sum(delta) AS delta").Group("batch_id")
	stock := query.Table("batches").Select("product_id, code, quantity - coalesce(later.delta, 0) AS quantity").
		Joins("LEFT JOIN (?) later ON later.batch_id = batches.id", laterChanges).Where("org_id = ?", actor.OrgID)
	return query.Table("(?) stock", stock).Joins("JOIN products ON products.id = stock.product_id").Where("stock.quantity > 0")
}

// GetStock returns the stock of each product at the end of a date.
func (s *Service) GetStock(ctx context.Context, actor *access.Principal, date calendar.Date) (report StockReport, err error) {
	err = s.selectStock(ctx, actor, date).
		Select("products.id AS product_id, trim(name || ' ' || size) AS label, sum(stock.quantity) AS quantity, count(*) AS batch_count").
		Group("products.id").Order("3 DESC, 2").Scan(&report.Products).Error
	for _, product := range report.Products {
		report.Quantity += product.Quantity
	}
	return report, err
}

// ExportStock returns a workbook with each batch's stock at the end of a date.
func (s *Service) ExportStock(ctx context.Context, actor *access.Principal, date calendar.Date) (endpoint.File, error) {
	var batches []struct {
		Name, Size, SKU, Code string
		Quantity              int
	}
	if err := s.selectStock(ctx, actor, date).Select("name, size, sku, code, stock.quantity").Order("name, size, code").Scan(&batches).Error; err != nil {
		return endpoint.File{}, err
	}
	sheet := spreadsheet.Sheet{Name: string(date)}
	for _, key := range []string{"product", "size", "sku", "batch", "quantity"} {
		sheet.Header = append(sheet.Header, messages.Format(actor.Language, key))
	}
	for _, batch := range batches {
		sheet.Rows = append(sheet.Rows, []any{batch.Name, batch.Size, batch.SKU, batch.Code, batch.Quantity})
	}
	return spreadsheet.WriteXLSX(messages.Format(actor.Language, "stock")+" "+string(date), sheet)
}
