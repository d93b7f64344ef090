package knowledge

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// OnboardingInput is the request to replace the checklist.
type OnboardingInput struct {
	KnowledgeItemIDs database.UUIDArray `json:"knowledgeItemIds" maxItems:"200" uniqueItems:"true" doc:"In checklist order."`
}

// StarterProgress is how far a new starter is with the checklist.
type StarterProgress struct {
	MemberID    uuid.UUID     `json:"memberId"`
	DisplayName string        `json:"displayName"`
	StartDate   calendar.Date `json:"startDate"`
	DoneCount   int           `json:"doneCount"`
}

// progressQuery selects each step of the checklist for the enclosing query's row of "members".
// A safety item is done by acknowledging its current version, and any other item by marking it as read.
const progressQuery = `
	SELECT steps.id, steps."order", steps.knowledge_item_id,
		CASE WHEN items.is_safety
			THEN (SELECT min(at) FROM acknowledgements
				WHERE member_id = members.id AND item_id = items.id AND version = items.version AND at >= members.activated_at)
			ELSE (SELECT min(done_at) FROM onboarding_progress
				WHERE member_id = members.id AND item_id = steps.id AND done_at >= members.activated_at)
		END AS done_at
	FROM onboarding_items steps
	JOIN knowledge_items items ON items.id = steps.knowledge_item_id AND items.archived_at IS NULL
	WHERE steps.org_id = members.org_id AND steps.removed_at IS NULL`

// ListOnboarding returns the checklist in order, with the actor's progress.
func (s *Service) ListOnboarding(ctx context.Context, actor *access.Principal) (steps []OnboardingItem, err error) {
	err = s.db.Use(ctx).Raw(`SELECT progress.* FROM members, LATERAL (`+progressQuery+`) progress WHERE members.id = ? ORDER BY progress."order"`,
		actor.MemberID).Scan(&steps).Error
	return steps, err
}

// ListStarterProgress returns the members whose start date is in the future, earliest first.
func (s *Service) ListStarterProgress(ctx context.Context, actor *access.Principal) (starters []StarterProgress, err error) {
	err = s.db.Use(ctx).Raw(`
		SELECT id AS member_id, display_name, start_date, (SELECT count(done_at) FROM (`+progressQuery+`) progress) AS done_count
		FROM members WHERE org_id = ? AND active AND start_date > ? ORDER BY start_date, display_name, id`,
		actor.OrgID, actor.Today()).Scan(&starters).Error
	return starters, err
}

// ReplaceOnboarding sets the checklist's items and their order. Progress on an item that stays or returns is kept.
func (s *Service) ReplaceOnboarding(ctx context.Context, actor *access.Principal, input OnboardingInput) ([]OnboardingItem, error) {
	err := s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if err := lockChecklist(query, actor.OrgID); err != nil {
			return err
		}
		err := query.Exec(`UPDATE onboarding_items SET removed_at = ?, removed_by = ?
			WHERE org_id = ? AND removed_at IS NULL AND knowledge_item_id <> ALL(?)`,
			actor.Now, actor.MemberID, actor.OrgID, input.KnowledgeItemIDs).Error
		if err != nil {
			return err
		}
		err = query.Exec(`INSERT INTO onboarding_items (id, org_id, knowledge_item_id, "order")
			SELECT gen_random_uuid(), ?, item_id, item_order FROM unnest(?::uuid[]) WITH ORDINALITY AS listed (item_id, item_order)
			ON CONFLICT (org_id, knowledge_item_id) DO UPDATE SET "order" = excluded."order", removed_at = NULL, removed_by = NULL`,
			actor.OrgID, input.KnowledgeItemIDs).Error
		if err != nil {
			return err
		}
		return publishToOrganization(query, actor, onboardingTag)
	})
	if err != nil {
		return nil, err
	}
	return s.ListOnboarding(ctx, actor)
}

// CompleteOnboardingItem marks a step as read. It has no effect on a safety item, which needs an acknowledgement.
func (s *Service) CompleteOnboardingItem(ctx context.Context, actor *access.Principal, stepID uuid.UUID) ([]OnboardingItem, error) {
	err := s.db.Use(ctx).Exec(`INSERT INTO onboarding_progress (org_id, member_id, item_id, done_at)
		SELECT org_id, id, ?, ? FROM members
		WHERE id = ? AND NOT EXISTS (SELECT FROM onboarding_progress WHERE member_id = members.id AND item_id = ? AND done_at >= members.activated_at)
		ON CONFLICT DO NOTHING`, stepID, actor.Now, actor.MemberID, stepID).Error
	if err != nil {
		return nil, err
	}
	return s.ListOnboarding(ctx, actor)
}

// lockChecklist serializes replacements, so that two admins' lists never merge.
func lockChecklist(query *gorm.DB, orgID uuid.UUID) error {
	return query.Exec("SELECT FROM organizations WHERE id = ? FOR NO KEY UPDATE", orgID).Error
}
