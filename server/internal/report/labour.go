package report

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/crop"
	"growbench/server/internal/database"
	"growbench/server/internal/translation"
)

// ActivityOutput is the work logged on one activity type.
type ActivityOutput struct {
	ActivityTypeID uuid.UUID        `json:"activityTypeId"`
	Name           translation.Text `json:"name"`
	Unit           translation.Text `json:"unit"`
	IconName       string           `json:"iconName"`
	Minutes        int              `json:"minutes"`
	Qty            float64          `json:"qty"`
	QtyPerHour     *float64         `json:"qtyPerHour,omitempty" doc:"Per person-hour of the entries that have a quantity."`
}

// BatchLabour is the work that a batch's present plants carry.
type BatchLabour struct {
	Minutes         float64  `json:"minutes"`
	MinutesPerPlant *float64 `json:"minutesPerPlant,omitempty" doc:"Absent when the batch is empty."`
}

// labourStep is logged work on a batch, or plants leaving it by a split or dispatch.
type labourStep struct {
	BatchID uuid.UUID
	Minutes float64
	// LeavingShare is the fraction of the batch's plants that left.
	LeavingShare float64
	ChildID      *uuid.UUID
}

// GetOutput returns the work of a period by activity type, most minutes first.
func (s *Service) GetOutput(ctx context.Context, actor *access.Principal, period Period) (outputs []ActivityOutput, err error) {
	if err := period.validate(); err != nil {
		return nil, err
	}
	// Summing intervals spares a conversion to numeric for each entry.
	err = s.db.Use(ctx).Raw(`SELECT id AS activity_type_id, name, unit, icon_name, round(extract(epoch FROM duration) / 60)::bigint AS minutes,
			coalesce(qty, 0) AS qty, 3600 * qty / extract(epoch FROM counted_duration) AS qty_per_hour
		FROM (
			SELECT activity_type_id, sum(qty) AS qty, sum(end_at - start_at) AS duration,
				sum(end_at - start_at) FILTER (WHERE qty IS NOT NULL) AS counted_duration
			FROM activity_entries WHERE org_id = ? AND date BETWEEN ? AND ? AND voided_at IS NULL GROUP BY activity_type_id
		) totals JOIN activity_types ON id = activity_type_id
		ORDER BY minutes DESC, id`, actor.OrgID, period.From, period.To).Scan(&outputs).Error
	return outputs, err
}

// GetBatchLabour returns a batch's labour, with its share of the work on the batches that it was split from.
func (s *Service) GetBatchLabour(ctx context.Context, actor *access.Principal, batchID uuid.UUID) (labour BatchLabour, err error) {
	query := s.db.Use(ctx)
	batch, err := database.Find[crop.Batch](query, actor.OrgID, batchID)
	if err != nil {
		return labour, err
	}
	lineage := slices.Concat(batch.AncestorIDs, database.UUIDArray{batch.ID})
	var steps []labourStep
	err = query.Raw(`SELECT batch_id, extract(epoch FROM end_at - start_at) / 60 AS minutes, 0 AS leaving_share, NULL AS child_id, start_at AS at, 0 AS sequence
		FROM activity_entries WHERE batch_id = ANY(?) AND voided_at IS NULL
		UNION ALL
		SELECT batch_id, 0, -delta::float / (quantity_after - delta), related_batch_id, at, sequence
		FROM batch_events events WHERE batch_id = ANY(?) AND kind IN ('split', 'dispatch') AND delta < 0 AND `+isInEffect+`
		ORDER BY at, sequence`, lineage, lineage).Scan(&steps).Error
	labour.Minutes = carryLabour(steps)[batch.ID]
	if batch.Quantity > 0 {
		labour.MinutesPerPlant = new(labour.Minutes / float64(batch.Quantity))
	}
	return labour, err
}

// carryLabour returns the minutes left on each batch. Plants that are moved, potted on or dispatched take their share along;
// lost plants take none, so the survivors carry their cost.
func carryLabour(steps []labourStep) map[uuid.UUID]float64 {
	minutesByBatch := map[uuid.UUID]float64{}
	for _, step := range steps {
		leavingMinutes := minutesByBatch[step.BatchID] * step.LeavingShare
		minutesByBatch[step.BatchID] += step.Minutes - leavingMinutes
		if step.ChildID != nil {
			minutesByBatch[*step.ChildID] += leavingMinutes
		}
	}
	return minutesByBatch
}
