package sales

import (
	"slices"

	"github.com/google/uuid"
)

// AssignableBatch is a batch that is, or could be, allocated to one commitment.
type AssignableBatch struct {
	StockBatch
	IsLate       bool `json:"isLate" doc:"The batch is not ready by the delivery week."`
	AllocatedQty int  `json:"allocatedQty" doc:"To this commitment."`
	ProposedQty  int  `json:"proposedQty" doc:"The allocation after accepting the proposal."`
}

// ProposeAllocations sets ProposedQty on batches, which must be ordered oldest first.
//
// It keeps the timely allocations and fills openQty from batches that are ready in time: the earliest ready week first,
// and within a week from the fewest locations. It leaves the oldest heldQty free plants to the unallocated demand
// that stock serves first. Late allocations stay only as far as nothing timely replaces them.
func ProposeAllocations(batches []AssignableBatch, openQty, heldQty int) {
	remainingQty := openQty
	spareQuantities := make([]int, len(batches))
	usedLocations := map[uuid.UUID]bool{}
	for index := range batches {
		batch := &batches[index]
		if batch.IsLate {
			continue
		}
		spareQuantities[index] = max(0, batch.FreeQty-heldQty)
		heldQty = max(0, heldQty-batch.FreeQty)
		batch.ProposedQty = batch.AllocatedQty
		remainingQty -= batch.AllocatedQty
		usedLocations[batch.LocationID] = usedLocations[batch.LocationID] || batch.AllocatedQty > 0
	}
	for remainingQty > 0 && slices.ContainsFunc(spareQuantities, isPositive) {
		index := selectNextBatch(batches, spareQuantities, usedLocations, remainingQty)
		qty := min(remainingQty, spareQuantities[index])
		batches[index].ProposedQty += qty
		spareQuantities[index] -= qty
		remainingQty -= qty
		usedLocations[batches[index].LocationID] = true
	}
	for index := range batches {
		if batch := &batches[index]; batch.IsLate {
			batch.ProposedQty = min(batch.AllocatedQty, max(0, remainingQty))
			remainingQty -= batch.ProposedQty
		}
	}
}

func isPositive(qty int) bool { return qty > 0 }

// selectNextBatch returns the index of a batch of the earliest ready week that has spare plants:
// at a location that is already used, else at the location that supplies the most of remainingQty.
func selectNextBatch(batches []AssignableBatch, spareQuantities []int, usedLocations map[uuid.UUID]bool, remainingQty int) int {
	bestIndex := slices.IndexFunc(spareQuantities, isPositive)
	var candidateIndexes []int
	supplyByLocation := map[uuid.UUID]int{}
	for index, batch := range batches {
		if spareQuantities[index] == 0 || *batch.ReadyWeek != *batches[bestIndex].ReadyWeek {
			continue
		}
		if usedLocations[batch.LocationID] {
			return index
		}
		candidateIndexes = append(candidateIndexes, index)
		supplyByLocation[batch.LocationID] = min(remainingQty, supplyByLocation[batch.LocationID]+spareQuantities[index])
	}
	for _, index := range candidateIndexes {
		if supplyByLocation[batches[index].LocationID] > supplyByLocation[batches[bestIndex].LocationID] {
			bestIndex = index
		}
	}
	return bestIndex
}
