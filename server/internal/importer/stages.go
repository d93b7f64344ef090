package importer

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/crop"
	"growbench/server/internal/translation"
)

// maxNewStageCount stops a wrongly mapped column from creating a stage for every row.
const maxNewStageCount = 30

// stageDirectory finds growth stages by their name in any language, those that the plan will create included.
type stageDirectory struct {
	stageIDsByName map[string][]uuid.UUID
	isArchived     map[uuid.UUID]bool
	// firstID and lastID are the ends of the stored stages that are in use.
	firstID, lastID uuid.UUID
	// nextIndex is the position of the next new stage. The last stage stays last, because it is the one of ready plants.
	nextIndex int
}

func (p *plan) loadStages(ctx context.Context) error {
	terms, err := p.crop.ListTerms(ctx, p.actor)
	p.stages = stageDirectory{stageIDsByName: map[string][]uuid.UUID{}, isArchived: map[uuid.UUID]bool{}}
	for index, stage := range terms.Stages {
		for _, name := range stage.Name {
			p.stages.stageIDsByName[normalizeName(name)] = append(p.stages.stageIDsByName[normalizeName(name)], stage.ID)
		}
		if stage.ArchivedAt != nil {
			p.stages.isArchived[stage.ID] = true
			continue
		}
		if p.stages.firstID == uuid.Nil {
			p.stages.firstID = stage.ID
		}
		p.stages.lastID, p.stages.nextIndex = stage.ID, index
	}
	return err
}

// findStage returns the stage that the row names, or uuid.Nil for an empty cell or a name for ensureStage.
// An archived stage is found only for a batch that is already in it.
func (p *plan) findStage(r *record, stored *crop.Batch) uuid.UUID {
	name := normalizeName(r.readText("stage"))
	ids := p.stages.stageIDsByName[name]
	if stored != nil && slices.Contains(ids, stored.Stage) {
		return stored.Stage
	}
	if index := slices.IndexFunc(ids, func(id uuid.UUID) bool { return !p.stages.isArchived[id] }); index >= 0 {
		return ids[index]
	}
	if len(ids) > 0 {
		r.refuse("stage", errArchivedRecord)
	} else if name != "" && p.summary.NewStages.Count == maxNewStageCount {
		r.refuse("stage", errTooManyStages.WithParameters(apperror.Parameters{"limit": maxNewStageCount}))
	}
	return uuid.Nil
}

// ensureStage plans to create the row's stage when findStage found none. It returns uuid.Nil for an empty cell.
func (p *plan) ensureStage(r *record, id uuid.UUID) uuid.UUID {
	text := r.getText("stage")
	key := normalizeName(text)
	if id != uuid.Nil || key == "" {
		return id
	}
	id, name := uuid.New(), translation.Text{p.actor.DefaultLanguage: text}
	p.stages.stageIDsByName[key] = []uuid.UUID{id}
	p.summary.NewStages.add(ImportChange{Row: r.row.Number, Label: text})
	addCall(p, p.crop.CreateTerm, crop.CreateTermInput{ClientID: id, Kind: "stage", Name: name})
	addRecordCall(p, p.crop.UpdateTerm, id, crop.UpdateTermInput{Name: name, Index: new(p.stages.nextIndex)})
	p.stages.nextIndex++
	return id
}

// chooseDefaultStage returns the last stage for a batch that is ready, and otherwise the first.
func (p *plan) chooseDefaultStage(readyWeek *calendar.Week) uuid.UUID {
	if readyWeek != nil && *readyWeek <= p.parser.currentWeek {
		return p.stages.lastID
	}
	return p.stages.firstID
}
