package crop

import (
	"context"
	"embed"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/translation"
)

// MaxTermLength is the limit of a growth stage's or a reason's name, in characters.
const MaxTermLength = 40

//go:embed messages.json
var messageFiles embed.FS

var messages = translation.MustLoadCatalog(messageFiles, "messages.json")

// CropTerms are the organization's growth stages and reasons in display order, archived ones included.
type CropTerms struct { //nolint:revive // The name is an OpenAPI schema name, which must be unique across packages.
	Stages  []GrowthStage `json:"stages"`
	Reasons []BatchReason `json:"reasons"`
}

// CreateTermInput is the request to add a growth stage or a reason at the end of its list.
type CreateTermInput struct {
	ClientID uuid.UUID        `json:"clientId"`
	Kind     string           `json:"kind" enum:"stage,loss,adjust"`
	Name     translation.Text `json:"name"`
}

// UpdateTermInput is the request to rename, reorder, archive or restore a growth stage or a reason.
type UpdateTermInput struct {
	Name       translation.Text `json:"name"`
	Index      *int             `json:"index,omitempty" minimum:"0" doc:"The new index in its list, which counts archived terms too."`
	IsArchived bool             `json:"isArchived,omitempty"`
}

// CreateDefaults stores the growth stages and reasons of a new organization.
func (s *Service) CreateDefaults(ctx context.Context, orgID uuid.UUID) error {
	newTerm := func(key string, position int) Term {
		return Term{ID: uuid.New(), OrgID: orgID, Name: messages[key], Position: position}
	}
	var terms CropTerms
	for position, key := range []string{"sown", "rooting", "growing", "ready"} {
		terms.Stages = append(terms.Stages, GrowthStage{newTerm(key, position)})
	}
	for position, key := range []string{"rootRot", "frost", "pests", "driedOut", "damaged", "other"} {
		terms.Reasons = append(terms.Reasons, BatchReason{newTerm(key, position), LossEvent})
	}
	for position, key := range []string{"stockCount", "entryMistake", "plantsFound", "other"} {
		terms.Reasons = append(terms.Reasons, BatchReason{newTerm(key, position), AdjustEvent})
	}
	if err := s.db.Use(ctx).Create(&terms.Stages).Error; err != nil {
		return err
	}
	return s.db.Use(ctx).Create(&terms.Reasons).Error
}

// ListTerms returns the growth stages and reasons.
func (s *Service) ListTerms(ctx context.Context, actor *access.Principal) (terms CropTerms, err error) {
	query := s.db.Use(ctx).Where("org_id = ?", actor.OrgID).Order("position, id").Session(&gorm.Session{})
	if err := query.Find(&terms.Stages).Error; err != nil {
		return terms, err
	}
	err = query.Find(&terms.Reasons).Error
	return terms, err
}

// CreateTerm adds a growth stage or a reason, and returns all terms.
func (s *Service) CreateTerm(ctx context.Context, actor *access.Principal, input CreateTermInput) (CropTerms, error) {
	name, err := input.Name.TrimRequired("name", MaxTermLength)
	if err != nil {
		return CropTerms{}, err
	}
	terms, err := s.ListTerms(ctx, actor)
	if err != nil {
		return CropTerms{}, err
	}
	term := Term{ID: input.ClientID, OrgID: actor.OrgID, Name: name, Position: len(terms.Stages) + len(terms.Reasons)}
	if input.Kind == "stage" {
		_, err = database.CreateOnce(s.db.Use(ctx), actor.OrgID, term.ID, &GrowthStage{term})
	} else {
		_, err = database.CreateOnce(s.db.Use(ctx), actor.OrgID, term.ID, &BatchReason{term, EventKind(input.Kind)})
	}
	if err != nil {
		return CropTerms{}, err
	}
	return s.publishTerms(ctx, actor)
}

// UpdateTerm edits a growth stage or a reason, and returns all terms.
func (s *Service) UpdateTerm(ctx context.Context, actor *access.Principal, termID uuid.UUID, input UpdateTermInput) (CropTerms, error) {
	name, err := input.Name.TrimRequired("name", MaxTermLength)
	if err != nil {
		return CropTerms{}, err
	}
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		table, list, err := s.lockTermList(ctx, actor.OrgID, termID)
		if err != nil {
			return err
		}
		index := slices.IndexFunc(list, func(term Term) bool { return term.ID == termID })
		term := list[index]
		term.Name = name
		term.setArchived(actor, input.IsArchived)
		list = slices.Delete(list, index, index+1)
		if input.Index != nil {
			index = min(*input.Index, len(list))
		}
		list = slices.Insert(list, index, term)
		if !slices.ContainsFunc(list, func(term Term) bool { return term.ArchivedAt == nil }) {
			return ErrLastTerm.WithField("isArchived")
		}
		if err := s.db.Use(ctx).Table(table).Select("*").Updates(&term).Error; err != nil {
			return err
		}
		var ids database.UUIDArray
		for _, term := range list {
			ids = append(ids, term.ID)
		}
		return s.db.Use(ctx).Table(table).Where("id = ANY(?)", ids).Update("position", gorm.Expr("array_position(?::uuid[], id) - 1", ids)).Error
	})
	if err != nil {
		return CropTerms{}, err
	}
	return s.publishTerms(ctx, actor)
}

// lockTermList returns the list that holds termID: the stages, or the reasons of one kind.
func (s *Service) lockTermList(ctx context.Context, orgID, termID uuid.UUID) (table string, list []Term, err error) {
	conditions := map[string]string{
		"growth_stages": "org_id = (SELECT org_id FROM growth_stages WHERE org_id = ? AND id = ?)",
		"batch_reasons": "(org_id, kind) = (SELECT org_id, kind FROM batch_reasons WHERE org_id = ? AND id = ?)",
	}
	for table, condition := range conditions {
		err := s.db.Use(ctx).Table(table).Clauses(database.ForUpdate).Where(condition, orgID, termID).Order("id").Find(&list).Error
		if err != nil || len(list) > 0 {
			slices.SortStableFunc(list, func(left, right Term) int { return left.Position - right.Position })
			return table, list, err
		}
	}
	return "", nil, apperror.ErrNotFound
}

func (s *Service) publishTerms(ctx context.Context, actor *access.Principal) (CropTerms, error) {
	if err := s.publishChange(ctx, actor.OrgID, "CropTerms"); err != nil {
		return CropTerms{}, err
	}
	return s.ListTerms(ctx, actor)
}
