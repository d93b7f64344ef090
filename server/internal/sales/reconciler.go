package sales

import (
	"cmp"
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/crop"
	"growbench/server/internal/database"
	"growbench/server/internal/notification"
)

var shortageNotification = notification.DefineKind("sales.shortage")

// ReconcileStock implements crop.SalesReconciler. It moves or releases the allocations that no longer fit the batch,
// and alerts sales about each customer whom the change leaves short, allocated or not.
func (s *Service) ReconcileStock(ctx context.Context, actor *access.Principal, change crop.StockChange) error {
	supply, isAffected, err := s.loadAffectedPosition(ctx, actor, change)
	if err != nil || !isAffected {
		return err
	}
	commitments, err := s.loadOpenCommitments(ctx, actor, change.After.ProductID)
	if err != nil {
		return err
	}
	currentWeek := actor.Today().Week()
	previousCommitments := withReadyWeek(commitments, change.Before)
	previousShortfalls := listShortfalls(revertSupply(supply, change), previousCommitments, currentWeek)

	changes := newChangeSet(actor)
	fitAllocations(commitments, change, changes)

	var shortCommitments []CommitmentShare
	for index, shortfall := range listShortfalls(supply, commitments, currentWeek) {
		commitment := commitments[index]
		dueWeek := commitment.getDueWeek(currentWeek)
		lostQty := previousCommitments[index].sumAllocationsReadyBy(dueWeek) - commitment.sumAllocationsReadyBy(dueWeek)
		// lostQty leaves out a release from a batch that is not ready by dueWeek.
		releasedQty := previousCommitments[index].sumAllocations() - commitment.sumAllocations()
		if qty := max(lostQty, releasedQty, shortfall-previousShortfalls[index]); qty > 0 {
			shortCommitments = append(shortCommitments, CommitmentShare{commitment.Commitment, qty})
			changes.recordChange(commitment.ID, CommitmentChange{Kind: ShortageChange, Qty: qty, BatchID: &change.After.ID, Cause: getCause(change), IsUnresolved: true})
		}
	}
	if err := s.saveChanges(ctx, changes); err != nil {
		return err
	}
	return s.notifyShortages(ctx, actor, change.After.ProductID, shortCommitments)
}

// loadAffectedPosition reports whether the change can leave anyone short. The usual case takes one statement:
// the allocations still fit, and the stock that is ready now exceeds all open quantities.
func (s *Service) loadAffectedPosition(ctx context.Context, actor *access.Principal, change crop.StockChange) (position Position, isAffected bool, err error) {
	batch, currentWeek := change.After, actor.Today().Week()
	var allocatedQty, openQty, readyQty int
	err = s.db.Use(ctx).Raw(`SELECT (SELECT coalesce(sum(qty), 0) FROM allocations WHERE batch_id = ?),
		(SELECT coalesce(sum(qty - dispatched_qty), 0) FROM commitments WHERE product_id = ? AND status = 'open'),
		(SELECT coalesce(sum(quantity), 0) FROM batches WHERE product_id = ? AND ready_week <= ?)`,
		batch.ID, batch.ProductID, batch.ProductID, currentWeek).Row().Scan(&allocatedQty, &openQty, &readyQty)
	affectsAllocations := allocatedQty > batch.Quantity || (allocatedQty > 0 && getCause(change) == CauseDelay)
	if err != nil || (!affectsAllocations && openQty <= readyQty) {
		return position, false, err
	}
	if position, err = s.loadPosition(ctx, actor, batch.ProductID); err != nil {
		return position, false, err
	}
	hasDeficit := slices.ContainsFunc(position.calculateBalances(currentWeek, position.listWeeks()), func(balance weekBalance) bool {
		return balance.stockBalance < 0
	})
	return position, affectsAllocations || hasDeficit, nil
}

func getCause(change crop.StockChange) ShortageCause {
	switch {
	case change.Before.Quantity == change.After.Quantity:
		return CauseDelay
	case change.Kind == crop.LossEvent:
		return CauseLoss
	case change.Kind == crop.AdjustEvent:
		return CauseCount
	case change.Kind == crop.ReversalEvent:
		return CauseReversal
	default:
		return CausePottingOn
	}
}

// getSameProductTarget returns the batch that received the plants, unless they became another product.
func getSameProductTarget(change crop.StockChange) *crop.Batch {
	if change.Target != nil && change.Target.ProductID == change.After.ProductID {
		return change.Target
	}
	return nil
}

// revertSupply returns the supply as it was before the change.
func revertSupply(supply Position, change crop.StockChange) Position {
	reverted := Position{Totals: maps.Clone(supply.Totals)}
	addStock := func(readyWeek *calendar.Week, qty int) {
		if readyWeek != nil {
			reverted.AddTotals(*readyWeek, WeekTotals{Ready: qty})
		}
	}
	addStock(change.After.ReadyWeek, -change.After.Quantity)
	addStock(change.Before.ReadyWeek, change.Before.Quantity)
	if target := getSameProductTarget(change); target != nil {
		addStock(target.ReadyWeek, change.After.Quantity-change.Before.Quantity)
	}
	return reverted
}

// withReadyWeek returns a copy of commitments in which the allocations from batch have its ready week.
func withReadyWeek(commitments []openCommitment, batch crop.Batch) []openCommitment {
	copies := slices.Clone(commitments)
	for index := range copies {
		copies[index].allocations = slices.Clone(copies[index].allocations)
		if allocation := copies[index].findAllocation(batch.ID); allocation != nil {
			allocation.readyWeek = batch.ReadyWeek
		}
	}
	return copies
}

func (c *openCommitment) findAllocation(batchID uuid.UUID) *datedAllocation {
	index := slices.IndexFunc(c.allocations, func(allocation datedAllocation) bool { return allocation.batchID == batchID })
	if index < 0 {
		return nil
	}
	return &c.allocations[index]
}

// addAllocation adds to the commitment's allocation from batch, and returns its new quantity.
func (c *openCommitment) addAllocation(batch crop.Batch, qty int) int {
	if c.findAllocation(batch.ID) == nil {
		c.allocations = append(c.allocations, datedAllocation{batchID: batch.ID, readyWeek: batch.ReadyWeek})
	}
	allocation := c.findAllocation(batch.ID)
	allocation.qty += qty
	return allocation.qty
}

// fitAllocations lowers the batch's allocations to its quantity. Orders keep theirs first, then reservations, then
// commitments, each earliest week first. The rest follows the plants to a batch of the same product, else is released.
func fitAllocations(commitments []openCommitment, change crop.StockChange, changes *changeSet) {
	target := getSameProductTarget(change)
	remainingQty, targetFreeQty := change.After.Quantity, 0
	if target != nil {
		targetFreeQty = target.Quantity
	}
	var holders []*openCommitment
	for index := range commitments {
		for _, allocation := range commitments[index].allocations {
			if allocation.batchID == change.After.ID {
				holders = append(holders, &commitments[index])
			} else if target != nil && allocation.batchID == target.ID {
				targetFreeQty -= allocation.qty
			}
		}
	}
	slices.SortStableFunc(holders, func(left, right *openCommitment) int {
		return cmp.Compare(firmnessByType[right.Type], firmnessByType[left.Type])
	})
	for _, holder := range holders {
		allocation := holder.findAllocation(change.After.ID)
		previousQty, keptQty := allocation.qty, min(allocation.qty, remainingQty)
		movedQty := min(previousQty-keptQty, targetFreeQty)
		allocation.qty, remainingQty, targetFreeQty = keptQty, remainingQty-keptQty, targetFreeQty-movedQty

		key := allocationKey{holder.ID, change.After.ID}
		changes.setAllocation(key, previousQty-movedQty, keptQty)
		if movedQty > 0 {
			changes.allocatedQuantities[key] = keptQty
			changes.allocatedQuantities[allocationKey{holder.ID, target.ID}] = holder.addAllocation(*target, movedQty)
			changes.recordChange(holder.ID, CommitmentChange{Kind: TransferChange, Qty: movedQty, BatchID: &target.ID})
		}
	}
}

// notifyShortages tells the active sales members, or the admins when there are none.
func (s *Service) notifyShortages(ctx context.Context, actor *access.Principal, productID uuid.UUID, shortages []CommitmentShare) error {
	if len(shortages) == 0 || !actor.HasModule(access.SalesModule) {
		return nil
	}
	query := s.db.Use(ctx)
	product, err := database.Find[crop.Product](query, actor.OrgID, productID)
	if err != nil {
		return err
	}
	var recipientIDs []uuid.UUID
	for _, role := range []access.Role{access.Sales, access.Admin} {
		err := query.Table("members").Where("org_id = ? AND active AND start_date <= ? AND ? = ANY(roles)", actor.OrgID, actor.Today(), role).Pluck("id", &recipientIDs).Error
		if err != nil {
			return err
		}
		if len(recipientIDs) > 0 {
			break
		}
	}
	for _, shortage := range shortages {
		err := notification.Notify(query, actor, recipientIDs, shortageNotification, notification.Parameters{
			"commitmentId": shortage.Commitment.ID, "customerName": shortage.Commitment.CustomerName,
			"productName": product.FormatName(), "week": shortage.Commitment.Week, "qty": shortage.Qty,
		})
		if err != nil {
			return err
		}
	}
	return nil
}
