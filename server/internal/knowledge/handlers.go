package knowledge

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/endpoint"
)

type itemPath struct {
	ItemID uuid.UUID `path:"itemId"`
}

type itemRequest[Body any] struct {
	ItemID uuid.UUID `path:"itemId"`
	Body   Body
}

// RegisterRoutes adds the operations for items, acknowledgements and onboarding.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	s.registerItemRoutes(router)
	s.registerAcknowledgementRoutes(router)
	s.registerOnboardingRoutes(router)
}

func (s *Service) registerItemRoutes(router *endpoint.Router) {
	tags, writeTags := []string{knowledgeTag}, []string{knowledgeTag, onboardingTag}
	endpoint.Register(router, endpoint.Operation{ID: "listKnowledgeItems", Route: "GET /knowledge-items", Permission: access.ReadKnowledge, Tags: tags},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) ([]KnowledgeItem, error) {
			return s.ListItems(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "listKnowledgeRevisions", Route: "GET /knowledge-items/{itemId}/revisions", Permission: access.EditKnowledge, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *itemPath) ([]KnowledgeRevision, error) {
			return s.ListRevisions(ctx, actor, input.ItemID)
		})
	endpoint.Register(router, endpoint.Operation{ID: "createKnowledgeItem", Route: "POST /knowledge-items", Permission: access.EditKnowledge, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body CreateKnowledgeItemInput }) (KnowledgeItem, error) {
			return s.CreateItem(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "updateKnowledgeItem", Route: "PUT /knowledge-items/{itemId}", Permission: access.EditKnowledge, Tags: writeTags},
		func(ctx context.Context, actor *access.Principal, input *itemRequest[UpdateKnowledgeItemInput]) (KnowledgeItem, error) {
			return s.UpdateItem(ctx, actor, input.ItemID, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "archiveKnowledgeItem", Route: "POST /knowledge-items/{itemId}/archival", Permission: access.EditKnowledge, Tags: writeTags},
		func(ctx context.Context, actor *access.Principal, input *itemRequest[KnowledgeArchivalInput]) (KnowledgeItem, error) {
			return s.ArchiveItem(ctx, actor, input.ItemID, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "restoreKnowledgeItem", Route: "POST /knowledge-items/{itemId}/restoration", Permission: access.EditKnowledge, Tags: writeTags},
		func(ctx context.Context, actor *access.Principal, input *itemPath) (KnowledgeItem, error) {
			return s.RestoreItem(ctx, actor, input.ItemID)
		})
}

func (s *Service) registerAcknowledgementRoutes(router *endpoint.Router) {
	tags, writeTags := []string{acknowledgementsTag}, []string{acknowledgementsTag, onboardingTag, "Plans"}
	endpoint.Register(router, endpoint.Operation{ID: "listAcknowledgements", Route: "GET /acknowledgements", Permission: access.ReadKnowledge, Tags: tags},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) ([]Acknowledgement, error) {
			return s.ListOwnAcknowledgements(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "listItemAcknowledgements", Route: "GET /knowledge-items/{itemId}/acknowledgements", Permission: access.EditKnowledge, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *itemPath) ([]Acknowledgement, error) {
			return s.ListItemAcknowledgements(ctx, actor, input.ItemID)
		})
	endpoint.Register(router, endpoint.Operation{ID: "listCrewAcknowledgements", Route: "GET /crew-acknowledgements", Permission: access.ManageStaff, Tags: []string{acknowledgementsTag, "Members"}},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) ([]CrewAcknowledgement, error) {
			return s.ListCrewAcknowledgements(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "acknowledgeItem", Route: "POST /acknowledgements", Permission: access.ReadKnowledge, Tags: writeTags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body AcknowledgementInput }) (Acknowledgement, error) {
			return s.Acknowledge(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "recordBriefing", Route: "POST /briefings", Permission: access.ManageStaff, Tags: writeTags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body BriefingInput }) ([]Acknowledgement, error) {
			return s.RecordBriefing(ctx, actor, input.Body)
		})
}

func (s *Service) registerOnboardingRoutes(router *endpoint.Router) {
	tags := []string{onboardingTag}
	endpoint.Register(router, endpoint.Operation{ID: "listOnboardingItems", Route: "GET /onboarding/items", Permission: access.ReadKnowledge, Tags: tags},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) ([]OnboardingItem, error) {
			return s.ListOnboarding(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "listStarterProgress", Route: "GET /onboarding/starters", Permission: access.EditKnowledge, Tags: []string{onboardingTag, "Members"}},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) ([]StarterProgress, error) {
			return s.ListStarterProgress(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "replaceOnboardingItems", Route: "PUT /onboarding/items", Permission: access.EditKnowledge, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body OnboardingInput }) ([]OnboardingItem, error) {
			return s.ReplaceOnboarding(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "completeOnboardingItem", Route: "POST /onboarding/items/{itemId}/completion", Permission: access.ReadKnowledge, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *itemPath) ([]OnboardingItem, error) {
			return s.CompleteOnboardingItem(ctx, actor, input.ItemID)
		})
}
