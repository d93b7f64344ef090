package sales

import (
	"slices"

	"github.com/google/uuid"

	"growbench/server/internal/calendar"
)

// AvailabilityWarning names the weeks that a saved change made negative, or more negative.
type AvailabilityWarning struct {
	ProductID uuid.UUID       `json:"productId"`
	Weeks     []calendar.Week `json:"weeks"`
	ShortQty  int             `json:"shortQty" doc:"The deepest shortage in these weeks."`
}

// listWarnings compares the weeks from currentWeek to the last one with any supply or demand, after which nothing
// changes. It returns one warning or none.
func listWarnings(productID uuid.UUID, before, after Position, currentWeek calendar.Week) []AvailabilityWarning {
	changingWeeks := after.listWeeks(before.listWeeks(currentWeek)...)
	lastWeek := min(slices.Max(changingWeeks), currentWeek.AddWeeks(maxWeekCount))
	weeks := slices.DeleteFunc(after.listWeeks(calendar.ListWeeks(currentWeek, lastWeek)...), func(week calendar.Week) bool { return week < currentWeek })

	warning := AvailabilityWarning{ProductID: productID}
	previousRows := CalculateAvailability(before, currentWeek, weeks)
	for index, row := range CalculateAvailability(after, currentWeek, weeks) {
		if row.Available < min(0, previousRows[index].Available) {
			warning.Weeks = append(warning.Weeks, row.Week)
			warning.ShortQty = max(warning.ShortQty, -row.Available)
		}
	}
	if warning.Weeks == nil {
		return nil
	}
	return []AvailabilityWarning{warning}
}
