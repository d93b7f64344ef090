package sales_test

import (
	"flag"
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"growbench/server/internal/calendar"
	"growbench/server/internal/sales"
)

const (
	week10 calendar.Week = "2027-W10"
	week14 calendar.Week = "2027-W14"
	week15 calendar.Week = "2027-W15"
	week16 calendar.Week = "2027-W16"
)

type totalsByWeek = map[calendar.Week]sales.WeekTotals

func listAvailable(rows []sales.WeekAvailability) (figures []int) {
	for _, row := range rows {
		figures = append(figures, row.Available)
	}
	return figures
}

func TestCalculateAvailability(t *testing.T) {
	t.Parallel()
	allocate100 := func(readyWeek calendar.Week, commitmentType sales.CommitmentType) []sales.AllocationTotal {
		return []sales.AllocationTotal{{ReadyWeek: readyWeek, DeliveryWeek: week14, Type: commitmentType, Qty: 100}}
	}
	testCases := []struct {
		name        string
		totals      totalsByWeek
		allocations []sales.AllocationTotal
		expected    []int
	}{
		{"forecast serves its own week's reservations first", totalsByWeek{week10: {Ready: 200}, week14: {Forecast: 100, Reserved: 250}}, nil, []int{50, 50, 50}},
		{"two weeks reserve the same plants", totalsByWeek{week10: {Ready: 200}, week14: {Reserved: 150}, week15: {Reserved: 150}}, nil, []int{0, -100, -100}},
		{"a later order holds the stock", totalsByWeek{week10: {Ready: 200}, week16: {Ordered: 200}}, nil, []int{0, 0, 0}},
		{"more stock becomes ready", totalsByWeek{week10: {Ready: 200}, week15: {Ordered: 150}, week16: {Ready: 300}}, nil, []int{50, 50, 350}},
		{"a forecast does not carry over", totalsByWeek{week14: {Forecast: 100}, week15: {Ordered: 80}}, nil, []int{100, -80, -80}},
		{"an allocated order leaves the forecast free", totalsByWeek{week10: {Ready: 200}, week14: {Forecast: 100, Ordered: 100}}, allocate100(week10, sales.TypeOrder), []int{200, 100, 100}},
		{"a late allocation is ignored until the batch is ready", totalsByWeek{week14: {Ordered: 100}, week16: {Ready: 100}}, allocate100(week16, sales.TypeOrder), []int{-100, -100, 0}},
		{"a forecast covers a late allocation", totalsByWeek{week14: {Forecast: 100, Ordered: 100}, week16: {Ready: 100}}, allocate100(week16, sales.TypeOrder), []int{0, 0, 0}},
		{"a commitment holds only its allocation", totalsByWeek{week10: {Ready: 300}}, allocate100(week10, sales.TypeCommitment), []int{200, 200, 200}},
		{"a past forecast does not cover overdue demand", totalsByWeek{week10: {Ready: 200, Forecast: 100, Ordered: 80}}, nil, []int{120, 120, 120}},
		{"demand beyond the requested weeks counts", totalsByWeek{week10: {Ready: 200}, "2028-W20": {Ordered: 150}}, nil, []int{50, 50, 50}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			position := sales.Position{Totals: testCase.totals, Allocations: testCase.allocations}

			rows := sales.CalculateAvailability(position, week14, []calendar.Week{week14, week15, week16})

			assert.Equal(t, testCase.expected, listAvailable(rows))
		})
	}
}

func drawPosition(t *rapid.T, weeks []calendar.Week) sales.Position {
	drawQty := func(label string) int { return rapid.OneOf(rapid.Just(0), rapid.IntRange(1, 300)).Draw(t, label) }
	position := sales.Position{Totals: totalsByWeek{}}
	for _, week := range weeks {
		position.Totals[week] = sales.WeekTotals{Ready: drawQty("ready"), Forecast: drawQty("forecast"), Reserved: drawQty("reserved"), Ordered: drawQty("ordered")}
	}
	for range rapid.IntRange(0, 6).Draw(t, "allocationCount") {
		allocation := sales.AllocationTotal{
			ReadyWeek:    rapid.SampledFrom(weeks).Draw(t, "readyWeek"),
			DeliveryWeek: rapid.SampledFrom(weeks).Draw(t, "deliveryWeek"),
			Type:         rapid.SampledFrom([]sales.CommitmentType{sales.TypeCommitment, sales.TypeReservation, sales.TypeOrder}).Draw(t, "type"),
			Qty:          drawQty("allocated"),
		}
		position.Allocations = append(position.Allocations, allocation)
		position.AddTotals(allocation.ReadyWeek, sales.WeekTotals{Ready: allocation.Qty})
		if allocation.Type != sales.TypeCommitment {
			position.AddTotals(allocation.DeliveryWeek, sales.WeekTotals{Ordered: allocation.Qty})
		}
	}
	return position
}

// The test is not parallel, because it sets rapid's flags.
func TestReservingTheAvailableFigureNeverCreatesOrDeepensAShortage(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "20270201"))
	require.NoError(t, flag.Set("rapid.checks", "3000"))
	weeks := calendar.ListWeeks("2027-W12", "2027-W19")
	rapid.Check(t, func(t *rapid.T) {
		position := drawPosition(t, weeks)
		before := sales.CalculateAvailability(position, week14, weeks)
		for _, reservedRow := range before {
			require.GreaterOrEqual(t, reservedRow.OtherWeekDemand, 0)
			reserved := sales.Position{Totals: maps.Clone(position.Totals), Allocations: position.Allocations}
			reserved.AddTotals(reservedRow.Week, sales.WeekTotals{Reserved: max(0, reservedRow.Available)})

			for index, after := range sales.CalculateAvailability(reserved, week14, weeks) {
				require.GreaterOrEqual(t, after.Available, min(0, before[index].Available), "%s after reserving in %s", after.Week, reservedRow.Week)
			}
		}
	})
}
