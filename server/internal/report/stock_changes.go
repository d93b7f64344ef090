package report

import (
	"context"

	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/crop"
	"growbench/server/internal/translation"
)

// StockChangeFilter selects the events of a report and how they are grouped.
type StockChangeFilter struct {
	Period
	Kind    crop.EventKind `query:"kind" enum:"loss,adjust" required:"true"`
	GroupBy string         `query:"groupBy" enum:"reason,product,location" required:"true"`
}

// StockChangeGroup is the sum of one reason's, product's or location's events.
type StockChangeGroup struct {
	Label          string           `json:"label"`
	TranslatedName translation.Text `json:"-"`
	Delta          int              `json:"delta"`
	EventCount     int              `json:"eventCount"`
}

// WeeklyStockChange is the sum of one ISO week's events.
type WeeklyStockChange struct {
	Week  calendar.Week `json:"week"`
	Delta int           `json:"delta"`
}

// StockChangeReport holds losses or count differences. Groups are largest first; weeks without events are included.
type StockChangeReport struct {
	Delta  int                 `json:"delta"`
	Groups []StockChangeGroup  `json:"groups"`
	Weeks  []WeeklyStockChange `json:"weeks"`
}

// locationJoin finds where the batch stood at the time: the target of its latest arrival or whole move.
const locationJoin = `JOIN LATERAL (
		SELECT to_location_id FROM batch_events moves
		WHERE moves.batch_id = events.batch_id AND moves.sequence < events.sequence AND moves.to_location_id IS NOT NULL
			AND (moves.related_batch_id IS NULL OR (moves.kind = 'split' AND moves.delta > 0))
		ORDER BY moves.sequence DESC LIMIT 1
	) arrival ON true JOIN locations ON locations.id = arrival.to_location_id`

// GetStockChanges sums the losses or count differences of a period.
func (s *Service) GetStockChanges(ctx context.Context, actor *access.Principal, filter StockChangeFilter) (report StockChangeReport, err error) {
	if err := filter.validate(); err != nil {
		return report, err
	}
	events := s.db.Use(ctx).Table("batch_events events").
		Where("events.org_id = ? AND events.kind = ? AND events.delta <> 0", actor.OrgID, filter.Kind).
		Where("events.at >= ? AND events.at < ?", filter.From.StartIn(actor.Zone), filter.To.AddDays(1).StartIn(actor.Zone)).
		Where(isInEffect).Session(&gorm.Session{})

	if err := groupEvents(events, filter.GroupBy).Order("abs(sum(events.delta)) DESC, 1").Scan(&report.Groups).Error; err != nil {
		return report, err
	}
	for index, group := range report.Groups {
		report.Delta += group.Delta
		if len(group.TranslatedName) > 0 {
			report.Groups[index].Label = actor.Localize(group.TranslatedName)
		}
	}

	var sums []WeeklyStockChange
	err = events.Select(`to_char(events.at AT TIME ZONE ?, 'IYYY-"W"IW') AS week, sum(events.delta) AS delta`, actor.Zone.String()).Group("week").Scan(&sums).Error
	deltasByWeek := map[calendar.Week]int{}
	for _, sum := range sums {
		deltasByWeek[sum.Week] = sum.Delta
	}
	for _, week := range calendar.ListWeeks(filter.From.Week(), filter.To.Week()) {
		report.Weeks = append(report.Weeks, WeeklyStockChange{Week: week, Delta: deltasByWeek[week]})
	}
	return report, err
}

func groupEvents(events *gorm.DB, groupBy string) *gorm.DB {
	const sums = ", sum(events.delta) AS delta, count(*) AS event_count"
	switch groupBy {
	case "product":
		return events.Select("trim(products.name || ' ' || products.size) AS label" + sums).
			Joins("JOIN batches ON batches.id = events.batch_id JOIN products ON products.id = batches.product_id").Group("products.id")
	case "location":
		return events.Select("locations.name AS label" + sums).Joins(locationJoin).Group("locations.id")
	default:
		return events.Select("CASE WHEN reasons.id IS NULL THEN events.reason ELSE '' END AS label, reasons.name AS translated_name" + sums).
			Joins("LEFT JOIN batch_reasons reasons ON reasons.id = events.reason_id").Group("label, reasons.id")
	}
}
