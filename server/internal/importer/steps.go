package importer

import (
	"context"
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/access"
)

const (
	// bulkSize is the number of rows that one bulk step stores.
	bulkSize = 500
	// A step's cost is its duration relative to storing one row in bulk, so that progress advances evenly with time.
	createCost = 2
	updateCost = 5

	progressInterval = 300 * time.Millisecond
)

// step is one call to a feature's service.
type step struct {
	cost int
	run  func(ctx context.Context) error
}

func (p *plan) addStep(cost int, run func(ctx context.Context) error) {
	p.steps = append(p.steps, step{cost, run})
}

// addCall adds a step that calls a service method to create a record, and discards its result.
func addCall[Input, Result any](p *plan, call func(context.Context, *access.Principal, Input) (Result, error), input Input) {
	p.addStep(createCost, func(ctx context.Context) error {
		_, err := call(ctx, p.actor, input)
		return err
	})
}

// addRecordCall is addCall for a method that changes the record with this id.
func addRecordCall[Input, Result any](p *plan, call func(context.Context, *access.Principal, uuid.UUID, Input) (Result, error), id uuid.UUID, input Input) {
	p.addStep(updateCost, func(ctx context.Context) error {
		_, err := call(ctx, p.actor, id, input)
		return err
	})
}

// addUpdate is addRecordCall for a row's stored record, which is counted as changed, or as unchanged unless isChanged.
func addUpdate[Input, Result any](p *plan, isChanged bool, change ImportChange, update func(context.Context, *access.Principal, uuid.UUID, Input) (Result, error), id uuid.UUID, input Input) {
	if !isChanged {
		p.summary.UnchangedCount++
		return
	}
	p.summary.Changed.add(change)
	addRecordCall(p, update, id, input)
}

// runSteps runs the steps in order, and reports the share of their cost that is done, at most once per progressInterval.
func runSteps(ctx context.Context, steps []step, reportProgress func(percent int)) error {
	totalCost, doneCost, reportedAt := 0, 0, time.Time{}
	for _, step := range steps {
		totalCost += step.cost
	}
	for _, step := range steps {
		if err := step.run(ctx); err != nil {
			return err
		}
		if doneCost += step.cost; time.Since(reportedAt) > progressInterval {
			reportedAt = time.Now()
			reportProgress(100 * doneCost / totalCost)
		}
	}
	return nil
}
