package crop

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
)

// BatchReversalInput is the request to reverse a mistaken event.
type BatchReversalInput struct {
	ClientID uuid.UUID `json:"clientId"`
	Reason   string    `json:"reason" maxLength:"2000"`
}

// reversalStep is the undoing of one event. A split has two: the parent's, then the child's.
type reversalStep struct {
	original, reversal BatchEvent
	before, after      Batch
}

// ReverseEvent adds the event that undoes another. Reversing either side of a split undoes both.
func (s *Service) ReverseEvent(ctx context.Context, actor *access.Principal, eventID uuid.UUID, input BatchReversalInput) (BatchEventResult, error) {
	return s.recordOnce(ctx, actor, input.ClientID, func(ctx context.Context) (result BatchEventResult, err error) {
		reason, err := apperror.TrimRequired("reason", input.Reason)
		if err != nil {
			return result, err
		}
		steps, err := s.lockReversalSteps(ctx, actor.OrgID, eventID)
		if err != nil {
			return result, err
		}
		for index := range steps {
			step := &steps[index]
			step.reversal = newReversal(actor, uuid.New(), step.original, reason)
			if step.original.ID == eventID {
				step.reversal.ID = input.ClientID
			}
			if err := s.storeReversal(ctx, actor, step); err != nil {
				return result, err
			}
			if step.original.ID == eventID {
				result.Event = step.reversal
			}
		}
		if err := s.reconcileReversal(ctx, actor, steps); err != nil {
			return result, err
		}
		return s.loadResult(ctx, result.Event)
	})
}

func (s *Service) lockReversalSteps(ctx context.Context, orgID, eventID uuid.UUID) ([]reversalStep, error) {
	event, err := database.Find[BatchEvent](s.db.Use(ctx), orgID, eventID)
	if err != nil {
		return nil, err
	}
	if event.Kind == NoteEvent || event.Kind == DispatchEvent || event.Kind == ReversalEvent {
		return nil, ErrNotReversible
	}
	batchIDs := database.UUIDArray{event.BatchID}
	if event.RelatedBatchID != nil {
		batchIDs = append(batchIDs, *event.RelatedBatchID)
	}
	if err := s.db.Use(ctx).Exec(productLockSQL, orgID, event.BatchID).Error; err != nil {
		return nil, err
	}
	batches, err := s.LockBatches(ctx, orgID, batchIDs)
	if err != nil {
		return nil, err
	}
	query := s.selectEvents(ctx, orgID).Where("batch_id = ANY(?)", batchIDs)
	if event.Kind == SplitEvent {
		query = query.Where("kind = ? AND related_batch_id = ANY(?)", SplitEvent, batchIDs).Order("delta")
	} else {
		query = query.Where("id = ?", eventID)
	}
	var originals []BatchEvent
	if err := query.Find(&originals).Error; err != nil {
		return nil, err
	}
	steps := make([]reversalStep, len(originals))
	for index, original := range originals {
		steps[index] = reversalStep{original: original, before: batches[original.BatchID], after: batches[original.BatchID]}
	}
	return steps, nil
}

func (s *Service) storeReversal(ctx context.Context, actor *access.Principal, step *reversalStep) error {
	if step.original.IsReversed {
		return ErrAlreadyReversed
	}
	if !step.original.isStillInEffect(step.before) {
		return ErrSuperseded
	}
	// A later count has already corrected the quantity, so a reversal would correct it twice.
	if step.original.Delta != nil {
		isCountedSince, err := s.hasLaterCount(ctx, step.original)
		if err != nil {
			return err
		}
		if isCountedSince {
			return ErrSuperseded
		}
	}
	if step.original.Kind == AdjustEvent {
		if err := s.requireNoDependentReversal(ctx, step.original); err != nil {
			return err
		}
	}
	return s.storeEvent(ctx, actor, &step.after, &step.reversal)
}

// HasLaterCountSQL is true for a row of batch_events that is followed by a count that is not reversed.
const HasLaterCountSQL = `EXISTS (SELECT FROM batch_events counts
	WHERE counts.batch_id = batch_events.batch_id AND counts.sequence > batch_events.sequence AND counts.kind = 'adjust'
		AND NOT EXISTS (SELECT FROM batch_events reversals WHERE reversals.reversed_event_id = counts.id))`

func (s *Service) hasLaterCount(ctx context.Context, event BatchEvent) (hasCount bool, err error) {
	err = s.db.Use(ctx).Raw("SELECT "+HasLaterCountSQL+" FROM batch_events WHERE id = ?", event.ID).Scan(&hasCount).Error
	return hasCount, err
}

// requireNoDependentReversal refuses a count that lies between a dispatch and its reversal, whose delta is 0 because of that count.
func (s *Service) requireNoDependentReversal(ctx context.Context, count BatchEvent) error {
	var hasReversal bool
	err := s.db.Use(ctx).Raw(`SELECT EXISTS (SELECT FROM batch_events reversals JOIN batch_events dispatches ON dispatches.id = reversals.reversed_event_id
		WHERE reversals.batch_id = ? AND reversals.sequence > ? AND dispatches.sequence < ? AND dispatches.kind = ?)`,
		count.BatchID, count.Sequence, count.Sequence, DispatchEvent).Scan(&hasReversal).Error
	if err == nil && hasReversal {
		return ErrSuperseded
	}
	return err
}

func (s *Service) reconcileReversal(ctx context.Context, actor *access.Principal, steps []reversalStep) error {
	// Only the last step can lower a quantity or have consumed a forecast.
	step := steps[len(steps)-1]
	if step.original.ForecastQty > 0 {
		if err := s.sales.RestoreForecast(ctx, actor, step.after.ProductID, *step.original.ReadyWeek, step.original.ForecastQty); err != nil {
			return err
		}
	}
	change := StockChange{Before: step.before, After: step.after, Kind: ReversalEvent}
	if len(steps) > 1 {
		change.Target = &steps[0].after
	}
	return s.reconcileStock(ctx, actor, change)
}

// isStillInEffect reports whether the batch is in a state from which the event can be undone.
func (e BatchEvent) isStillInEffect(batch Batch) bool {
	switch {
	case e.Kind == MoveEvent:
		return batch.LocationID == *e.ToLocationID
	case e.Kind == GrowthEvent:
		return batch.Stage == *e.Stage && areEqual(batch.ReadyWeek, e.ReadyWeek)
	case e.Kind == CreateEvent, e.Kind == SplitEvent && *e.Delta > 0:
		return batch.Quantity == *e.Delta
	default:
		return batch.Quantity >= *e.Delta
	}
}

func newReversal(actor *access.Principal, id uuid.UUID, original BatchEvent, reason string) BatchEvent {
	reversal := newEvent(actor, id, ReversalEvent)
	reversal.ReversedEventID, reversal.RelatedBatchID, reversal.Reason = &original.ID, original.RelatedBatchID, reason
	switch original.Kind {
	case MoveEvent:
		reversal.FromLocationID, reversal.ToLocationID = original.ToLocationID, original.FromLocationID
	case GrowthEvent:
		reversal.Stage, reversal.PreviousStage = original.PreviousStage, original.Stage
		reversal.ReadyWeek, reversal.PreviousReadyWeek = original.PreviousReadyWeek, original.ReadyWeek
	default:
		reversal.Delta = new(-*original.Delta)
	}
	return reversal
}
