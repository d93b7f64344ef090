package crop

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// PottingOnInput turns a split into potting on. The event's qty is the plants used, and its readyWeek the child's.
type PottingOnInput struct {
	ProductID    uuid.UUID `json:"productId"`
	PotCount     int       `json:"potCount" minimum:"1" maximum:"100000000"`
	IsInForecast bool      `json:"isInForecast"`
}

// splitBatch moves part of a locked batch into a new child batch.
func (s *Service) splitBatch(ctx context.Context, actor *access.Principal, parent Batch, event BatchEvent, input BatchEventInput) (result BatchEventResult, err error) {
	if err := input.validateSplit(parent); err != nil {
		return result, err
	}
	child := input.buildChild(parent, calendar.DateOf(event.At, actor.Zone))
	// The child starts with the updatedAt that the parent is about to get, so a phone can rebase edits of both on the event.
	child.advanceUpdatedAt(actor.Now)
	code, err := s.findChildCode(ctx, parent)
	if err != nil {
		return result, err
	}
	child.setCode(code)
	if err := s.refreshSearchText(ctx, &child); err != nil {
		return result, err
	}

	isPottingOn := input.PottingOn != nil
	arrival := newFirstEvent(actor, SplitEvent, &child)
	arrival.At, arrival.FromLocationID, arrival.RelatedBatchID, arrival.IsPottingOn = event.At, new(parent.LocationID), &parent.ID, isPottingOn
	if err := s.db.Use(ctx).Create(&child).Error; err != nil {
		return result, mapBatchError(err)
	}
	if err := s.db.Use(ctx).Create(&arrival).Error; err != nil {
		return result, err
	}
	event.Delta, event.RelatedBatchID, event.IsPottingOn = new(-*input.Qty), &child.ID, isPottingOn
	event.FromLocationID, event.ToLocationID = arrival.FromLocationID, arrival.ToLocationID
	before := parent
	if err := s.storeEvent(ctx, actor, &parent, &event); err != nil {
		return result, err
	}
	if isPottingOn && input.PottingOn.IsInForecast {
		if err := s.consumeForecast(ctx, actor, child); err != nil {
			return result, err
		}
	}
	if err := s.reconcileStock(ctx, actor, StockChange{Before: before, After: parent, Target: &child, Kind: SplitEvent}); err != nil {
		return result, err
	}
	return s.loadResult(ctx, event)
}

func (input BatchEventInput) validateSplit(parent Batch) error {
	switch {
	case input.ChildBatchID == nil || *input.ChildBatchID == uuid.Nil:
		return apperror.ErrRequired.WithField("childBatchId")
	case input.Qty == nil:
		return apperror.ErrRequired.WithField("qty")
	case input.PottingOn == nil:
		if err := requireOtherLocation(parent, input.ToLocationID); err != nil {
			return err
		}
	case input.PottingOn.ProductID == parent.ProductID:
		return ErrSameProduct.WithField("productId")
	case input.ReadyWeek == nil:
		return apperror.ErrRequired.WithField("readyWeek")
	}
	return requireQuantity(parent, *input.Qty)
}

func (input BatchEventInput) buildChild(parent Batch, date calendar.Date) Batch {
	child := parent
	child.ID, child.Quantity, child.Revision, child.AllocatedQty = *input.ChildBatchID, *input.Qty, 1, 0
	child.AncestorIDs = slices.Concat(parent.AncestorIDs, database.UUIDArray{parent.ID})
	if input.ToLocationID != nil {
		child.LocationID = *input.ToLocationID
	}
	if input.PottingOn != nil {
		stage, readyWeek := input.resolveGrowth(parent)
		child.ProductID, child.Quantity, child.PottedOn = input.PottingOn.ProductID, input.PottingOn.PotCount, &date
		child.Stage, child.ReadyWeek, child.PhotoKey = *stage, readyWeek, ""
	}
	return child
}

// findChildCode returns the root batch's code with the next free suffix: B-2714-2, then B-2714-3.
func (s *Service) findChildCode(ctx context.Context, parent Batch) (string, error) {
	query, rootID := s.db.Use(ctx), parent.getRootID()
	// Two relatives can be split at the same time. Locking the root's row instead would break the id order.
	if err := query.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "batch-family:"+rootID.String()).Error; err != nil {
		return "", err
	}
	var rootCode string
	var descendantCount int
	err := query.Raw("SELECT code, (SELECT count(*) FROM batches WHERE ancestor_ids[1] = root.id) FROM batches AS root WHERE id = ?", rootID).
		Row().Scan(&rootCode, &descendantCount)
	for suffix := descendantCount + 2; err == nil; suffix++ {
		code := fmt.Sprintf("%s-%d", rootCode, suffix)
		var isTaken bool
		err = query.Raw("SELECT EXISTS (SELECT FROM batches WHERE org_id = ? AND normalized_code = ?)", parent.OrgID, NormalizeSearchText(code)).Scan(&isTaken).Error
		if !isTaken {
			return code, err
		}
	}
	return "", err
}
