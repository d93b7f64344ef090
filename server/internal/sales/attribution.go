package sales

import (
	"slices"

	"github.com/google/uuid"

	"growbench/server/internal/calendar"
)

// This file divides a product's figures among its commitments, which are in the order of loadOpenCommitments.

type openCommitment struct {
	Commitment
	allocations []datedAllocation
}

type datedAllocation struct {
	batchID   uuid.UUID
	readyWeek *calendar.Week
	qty       int
}

// isReadyBy reports whether a batch is physical stock in the week. A batch without a ready week never is.
func isReadyBy(readyWeek *calendar.Week, week calendar.Week) bool {
	return readyWeek != nil && *readyWeek <= week
}

// getDueWeek returns the week by which a batch must be ready. An overdue delivery can take what is ready now.
func (c Commitment) getDueWeek(currentWeek calendar.Week) calendar.Week {
	return max(c.Week, currentWeek)
}

func (c openCommitment) sumAllocations() (total int) {
	for _, allocation := range c.allocations {
		total += allocation.qty
	}
	return total
}

func (c openCommitment) sumAllocationsReadyBy(week calendar.Week) (total int) {
	for _, allocation := range c.allocations {
		if isReadyBy(allocation.readyWeek, week) {
			total += allocation.qty
		}
	}
	return total
}

// replaceDemand returns the position's supply with the demand and allocations of commitments.
func (p Position) replaceDemand(commitments []openCommitment) Position {
	replaced := Position{Totals: make(map[calendar.Week]WeekTotals, len(p.Totals))}
	for week, totals := range p.Totals {
		replaced.Totals[week] = WeekTotals{Ready: totals.Ready, Forecast: totals.Forecast}
	}
	for _, commitment := range commitments {
		replaced.addDemand(commitment.Week, commitment.Type, commitment.GetOpenQty())
		for _, allocation := range commitment.allocations {
			if allocation.readyWeek != nil {
				replaced.Allocations = append(replaced.Allocations, AllocationTotal{*allocation.readyWeek, commitment.Week, commitment.Type, allocation.qty})
			}
		}
	}
	return replaced
}

// listStockDemand returns what each commitment needs from unallocated stock, after its allocations and its week's
// forecast. A late allocation counts when its batch is ready by asOfWeek.
func listStockDemand(position Position, commitments []openCommitment, currentWeek, asOfWeek calendar.Week) []int {
	demand := make([]int, len(commitments))
	usedForecast := map[calendar.Week]int{}
	for index, commitment := range commitments {
		if commitment.Type == TypeCommitment {
			continue
		}
		unallocated := commitment.GetOpenQty() - commitment.sumAllocationsReadyBy(max(asOfWeek, commitment.Week))
		fromForecast := min(unallocated, position.getTotals(currentWeek, commitment.Week).Forecast-usedForecast[commitment.Week])
		usedForecast[commitment.Week] += fromForecast
		demand[index] = unallocated - fromForecast
	}
	return demand
}

// listHeldQuantities returns each commitment's part of row.OtherWeekDemand.
func listHeldQuantities(position Position, commitments []openCommitment, currentWeek calendar.Week, row WeekAvailability) []int {
	demand := listStockDemand(position, commitments, currentWeek, row.Week)
	held := make([]int, len(commitments))
	remainder := row.OtherWeekDemand
	for index, commitment := range commitments {
		if commitment.Week != row.Week || commitment.Type == TypeCommitment {
			held[index] = commitment.sumAllocationsReadyBy(row.Week)
		}
		if commitment.Week < row.Week {
			held[index] += demand[index]
		}
		remainder -= held[index]
	}
	// Later weeks hold only what later batches cannot supply.
	for index, commitment := range commitments {
		if commitment.Week > row.Week {
			qty := max(0, min(remainder, demand[index]))
			held[index] += qty
			remainder -= qty
		}
	}
	return held
}

// listShortfalls returns the part of each commitment that no supply covers. In a week, the least firm goes short first.
func listShortfalls(supply Position, commitments []openCommitment, currentWeek calendar.Week) []int {
	position := supply.replaceDemand(commitments)
	weeks := position.listWeeks(currentWeek)
	deficits := map[calendar.Week]int{}
	for index, balance := range position.calculateBalances(currentWeek, weeks) {
		deficits[weeks[index]] = max(0, -balance.stockBalance)
	}
	shortfalls := listStockDemand(position, commitments, currentWeek, currentWeek)
	for index, commitment := range slices.Backward(commitments) {
		week := commitment.getDueWeek(currentWeek)
		shortfalls[index] = min(shortfalls[index], deficits[week])
		deficits[week] -= shortfalls[index]
	}
	return shortfalls
}
