package sales

import (
	"context"
	"embed"
	"slices"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/crop"
	"growbench/server/internal/endpoint"
	"growbench/server/internal/spreadsheet"
	"growbench/server/internal/translation"
)

//go:embed messages.json
var messageFiles embed.FS

var messages = translation.MustLoadCatalog(messageFiles, "messages.json")

// AvailabilityList is what customers receive. It names no customer and has no negative figure.
type AvailabilityList struct {
	Date  calendar.Date         `json:"date"`
	Weeks []calendar.Week       `json:"weeks"`
	Rows  []AvailabilityListRow `json:"rows"`
}

// AvailabilityListRow is one product's offer.
type AvailabilityListRow struct {
	Product    crop.Product `json:"product"`
	Quantities []int        `json:"quantities" doc:"One for each of the list's weeks."`
}

// BuildAvailabilityList returns the products that have something to offer in the weeks.
func (s *Service) BuildAvailabilityList(ctx context.Context, actor *access.Principal, weekRange WeekRange) (list AvailabilityList, err error) {
	list.Date = actor.Today()
	if list.Weeks, err = weekRange.listWeeks(); err != nil {
		return list, err
	}
	products, positions, err := s.loadProductPositions(ctx, actor, s.selectProducts(ctx, actor))
	if err != nil {
		return list, err
	}
	currentWeek := list.Date.Week()
	for _, product := range products {
		quantities := make([]int, len(list.Weeks))
		for index, row := range CalculateAvailability(positions[product.ID], currentWeek, list.Weeks) {
			quantities[index] = max(0, row.Available)
		}
		if slices.Max(quantities) > 0 {
			list.Rows = append(list.Rows, AvailabilityListRow{product, quantities})
		}
	}
	return list, nil
}

// ExportAvailabilityList returns the list as XLSX.
func (s *Service) ExportAvailabilityList(ctx context.Context, actor *access.Principal, weekRange WeekRange) (endpoint.File, error) {
	list, err := s.BuildAvailabilityList(ctx, actor, weekRange)
	if err != nil {
		return endpoint.File{}, err
	}
	formatMessage := func(key string) string { return messages.Format(actor.Language, key, "{date}", string(list.Date)) }
	sheet := spreadsheet.Sheet{
		Name:   formatMessage("title"),
		Header: []string{formatMessage("product"), formatMessage("size"), formatMessage("botanicalName"), formatMessage("sku")},
	}
	for _, week := range list.Weeks {
		sheet.Header = append(sheet.Header, string(week))
	}
	for _, row := range list.Rows {
		cells := []any{row.Product.Name, row.Product.Size, row.Product.BotanicalName, row.Product.SKU}
		for _, qty := range row.Quantities {
			cells = append(cells, qty)
		}
		sheet.Rows = append(sheet.Rows, cells)
	}
	sheet.Rows = append(sheet.Rows, nil, []any{formatMessage("note")})
	return spreadsheet.WriteXLSX(sheet.Name, sheet)
}
