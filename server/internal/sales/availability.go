package sales

import (
	"slices"

	"growbench/server/internal/calendar"
)

// WeekTotals holds one product's quantities that belong to one week.
type WeekTotals struct {
	// Ready is the quantity of the batches whose ready week this is.
	Ready    int
	Forecast int
	// Reserved and Ordered are open quantities, allocated or not.
	Reserved int
	Ordered  int
}

// AllocationTotal is the quantity allocated from the batches of one ready week to one delivery week.
type AllocationTotal struct {
	ReadyWeek    calendar.Week
	DeliveryWeek calendar.Week
	Type         CommitmentType
	Qty          int
}

// Position is the supply and demand of one product, over all weeks.
type Position struct {
	Totals      map[calendar.Week]WeekTotals
	Allocations []AllocationTotal
}

// WeekAvailability is one row of the availability table.
// Available = Physical + Forecast - Reserved - Ordered - OtherWeekDemand.
type WeekAvailability struct {
	Week            calendar.Week `json:"week"`
	Forecast        int           `json:"forecast"`
	Physical        int           `json:"physical"`
	Reserved        int           `json:"reserved"`
	Ordered         int           `json:"ordered"`
	OtherWeekDemand int           `json:"otherWeekDemand" minimum:"0"`
	Available       int           `json:"available"`
}

// weekBalance is the state of a position in one week.
type weekBalance struct {
	physical           int
	unreservedForecast int
	// stockDemand is the unallocated demand up to this week that the forecasts do not cover.
	stockDemand  int
	stockBalance int
}

// CalculateAvailability returns the rows of the requested weeks, in their order. It never offers a plant twice:
// a week's figure leaves enough stock for the demand of every other week. Forecasts before currentWeek count as 0.
func CalculateAvailability(position Position, currentWeek calendar.Week, requestedWeeks []calendar.Week) []WeekAvailability {
	weeks := position.listWeeks(requestedWeeks...)
	balances := position.calculateBalances(currentWeek, weeks)

	available := make([]int, len(weeks))
	lowestBalance := 0
	for index, balance := range slices.Backward(balances) {
		if index == len(balances)-1 || balance.stockBalance < lowestBalance {
			lowestBalance = balance.stockBalance
		}
		available[index] = balance.unreservedForecast + min(balance.stockBalance, max(0, lowestBalance))
	}

	rows := make([]WeekAvailability, len(requestedWeeks))
	for rowIndex, week := range requestedWeeks {
		index, _ := slices.BinarySearch(weeks, week)
		totals := position.getTotals(currentWeek, week)
		row := WeekAvailability{
			Week: week, Forecast: totals.Forecast, Physical: balances[index].physical,
			Reserved: totals.Reserved, Ordered: totals.Ordered, Available: available[index],
		}
		row.OtherWeekDemand = row.Physical + row.Forecast - row.Reserved - row.Ordered - row.Available
		rows[rowIndex] = row
	}
	return rows
}

// calculateBalances returns the balance of each week. weeks must come from listWeeks.
func (p Position) calculateBalances(currentWeek calendar.Week, weeks []calendar.Week) []weekBalance {
	allocationsByReadyWeek := map[calendar.Week][]AllocationTotal{}
	for _, allocation := range p.Allocations {
		allocationsByReadyWeek[allocation.ReadyWeek] = append(allocationsByReadyWeek[allocation.ReadyWeek], allocation)
	}
	// netDemand is a week's unallocated demand less its forecast.
	netDemand := make(map[calendar.Week]int, len(weeks))
	balances := make([]weekBalance, len(weeks))
	var physical, allocated, stockDemand int
	for index, week := range weeks {
		totals := p.getTotals(currentWeek, week)
		physical += totals.Ready
		netDemand[week] += totals.Reserved + totals.Ordered - totals.Forecast
		// An allocation takes effect in its batch's ready week, even when the delivery week is earlier.
		for _, allocation := range allocationsByReadyWeek[week] {
			allocated += allocation.Qty
			if allocation.Type == TypeCommitment {
				continue
			}
			if allocation.DeliveryWeek < week {
				stockDemand -= min(allocation.Qty, max(0, netDemand[allocation.DeliveryWeek]))
			}
			netDemand[allocation.DeliveryWeek] -= allocation.Qty
		}
		stockDemand += max(0, netDemand[week])
		balances[index] = weekBalance{
			physical: physical, unreservedForecast: max(0, -netDemand[week]),
			stockDemand: stockDemand, stockBalance: physical - allocated - stockDemand,
		}
	}
	return balances
}

// AddTotals adds quantities to a week.
func (p Position) AddTotals(week calendar.Week, added WeekTotals) {
	totals := p.Totals[week]
	totals.Ready += added.Ready
	totals.Forecast += added.Forecast
	totals.Reserved += added.Reserved
	totals.Ordered += added.Ordered
	p.Totals[week] = totals
}

func (p Position) getTotals(currentWeek, week calendar.Week) WeekTotals {
	totals := p.Totals[week]
	if week < currentWeek {
		totals.Forecast = 0
	}
	return totals
}

// listWeeks returns, in ascending order, the weeks in which the position changes and extraWeeks.
func (p Position) listWeeks(extraWeeks ...calendar.Week) []calendar.Week {
	weeks := append(make([]calendar.Week, 0, len(p.Totals)+len(extraWeeks)), extraWeeks...)
	for week := range p.Totals {
		weeks = append(weeks, week)
	}
	slices.Sort(weeks)
	return slices.Compact(weeks)
}
