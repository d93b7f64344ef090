package sales

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/crop"
	"growbench/server/internal/database"
)

// ForecastWeekInput is one week's forecast. 0 clears it.
type ForecastWeekInput struct {
	Week calendar.Week `json:"week"`
	Qty  int           `json:"qty" minimum:"0" maximum:"100000000"`
}

// ForecastsInput is the request to set some weeks of a product's forecast. Other weeks stay as they are.
type ForecastsInput struct {
	Weeks []ForecastWeekInput `json:"weeks" maxItems:"104"`
}

// ListForecasts returns a product's forecasts from the current week on.
func (s *Service) ListForecasts(ctx context.Context, actor *access.Principal, productID uuid.UUID) (forecasts []Forecast, err error) {
	query := s.db.Use(ctx)
	if err := database.RequireAll(query, "products", actor.OrgID, database.UUIDArray{productID}); err != nil {
		return nil, err
	}
	err = query.Where("product_id = ? AND week >= ? AND qty > 0", productID, actor.Today().Week()).Order("week").Find(&forecasts).Error
	return forecasts, err
}

// SetProductForecasts stores the weeks of one product, and returns its forecasts.
func (s *Service) SetProductForecasts(ctx context.Context, actor *access.Principal, productID uuid.UUID, input ForecastsInput) ([]Forecast, error) {
	forecasts := make([]Forecast, len(input.Weeks))
	for index, week := range input.Weeks {
		forecasts[index] = Forecast{productID, week.Week, week.Qty}
	}
	if err := s.SetForecasts(ctx, actor, forecasts); err != nil {
		return nil, err
	}
	return s.ListForecasts(ctx, actor, productID)
}

// SetForecasts stores any number of forecasts in one statement, in the caller's transaction when there is one.
// The last of several for the same product and week wins. The caller checks the permission and that the weeks exist.
func (s *Service) SetForecasts(ctx context.Context, actor *access.Principal, forecasts []Forecast) error {
	var productIDs database.UUIDArray
	var weeks database.TextArray[calendar.Week]
	var quantities pq.Int64Array
	for _, forecast := range forecasts {
		productIDs, weeks, quantities = append(productIDs, forecast.ProductID), append(weeks, forecast.Week), append(quantities, int64(forecast.Qty))
	}
	return s.db.Transact(ctx, func(ctx context.Context) error {
		err := s.db.Use(ctx).Exec(`INSERT INTO forecasts (org_id, product_id, week, qty, updated_by, updated_at)
			SELECT DISTINCT ON (product_id, week) ?::uuid, product_id, week, qty, ?::uuid, ?::timestamptz
			FROM unnest(?::uuid[], ?::text[], ?::integer[]) WITH ORDINALITY AS input (product_id, week, qty, row_number)
			ORDER BY product_id, week, row_number DESC
			ON CONFLICT (product_id, week, org_id) DO UPDATE SET qty = excluded.qty, updated_by = excluded.updated_by, updated_at = excluded.updated_at`,
			actor.OrgID, actor.MemberID, actor.Now, productIDs, weeks, quantities).Error
		if err != nil {
			return err
		}
		return s.publishChange(ctx, actor)
	})
}

// ConsumeForecast implements crop.SalesReconciler.
func (s *Service) ConsumeForecast(ctx context.Context, actor *access.Principal, productID uuid.UUID, week calendar.Week, qty int) (consumedQty int, err error) {
	var forecast Forecast
	err = s.selectForecast(ctx, actor, productID, week).Clauses(database.ForUpdate).Take(&forecast).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return 0, nil
	}
	if err != nil {
		return 0, err
	}
	consumedQty = min(qty, forecast.Qty)
	return consumedQty, s.addToForecast(ctx, actor, productID, week, -consumedQty)
}

// RestoreForecast implements crop.SalesReconciler.
func (s *Service) RestoreForecast(ctx context.Context, actor *access.Principal, productID uuid.UUID, week calendar.Week, qty int) error {
	return s.addToForecast(ctx, actor, productID, week, qty)
}

func (s *Service) addToForecast(ctx context.Context, actor *access.Principal, productID uuid.UUID, week calendar.Week, difference int) error {
	err := s.selectForecast(ctx, actor, productID, week).Updates(map[string]any{
		"qty": gorm.Expr("least(qty + ?, ?)", difference, crop.MaxQuantity), "updated_by": actor.MemberID, "updated_at": actor.Now,
	}).Error
	if err != nil {
		return err
	}
	return s.publishChange(ctx, actor)
}

func (s *Service) selectForecast(ctx context.Context, actor *access.Principal, productID uuid.UUID, week calendar.Week) *gorm.DB {
	return s.db.Use(ctx).Table("forecasts").Where("org_id = ? AND product_id = ? AND week = ?", actor.OrgID, productID, week)
}
