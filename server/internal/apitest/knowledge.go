package apitest

import (
	"github.com/google/uuid"

	"growbench/server/internal/knowledge"
)

// BuildKnowledgeContent returns the fields of a safety item.
func BuildKnowledgeContent(overrides ...Body) Body {
	return Merge(Body{"title": Body{"en": "Hedge trimmers"}, "body": Body{"en": "Wear gloves."}, "isSafety": true}, overrides...)
}

// CreateKnowledgeItem adds version 1 of a safety item.
func (o *Organization) CreateKnowledgeItem(overrides ...Body) knowledge.KnowledgeItem {
	return Decode[knowledge.KnowledgeItem](o.Admin.Post("/knowledge-items", Merge(BuildKnowledgeContent(overrides...), Body{"clientId": uuid.New()})))
}

// BuildKnowledgeEdit returns the request that issues the next version of item.
func BuildKnowledgeEdit(item knowledge.KnowledgeItem, overrides ...Body) Body {
	return Merge(Body{"title": item.Title, "body": item.Body, "isSafety": item.IsSafety, "baseRevision": item.Revision, "isNewVersion": true}, overrides...)
}

// ReviseKnowledgeItem issues the next version of item.
func (o *Organization) ReviseKnowledgeItem(item knowledge.KnowledgeItem, overrides ...Body) knowledge.KnowledgeItem {
	return Decode[knowledge.KnowledgeItem](o.Admin.Put("/knowledge-items/"+item.ID.String(), BuildKnowledgeEdit(item, overrides...)))
}

// BuildAcknowledgementBody returns the request that acknowledges item at its version.
func BuildAcknowledgementBody(item knowledge.KnowledgeItem, overrides ...Body) Body {
	return Merge(Body{"clientId": uuid.New(), "itemId": item.ID, "version": item.Version}, overrides...)
}

// Acknowledge acknowledges item at its version.
func (m *Member) Acknowledge(item knowledge.KnowledgeItem, overrides ...Body) knowledge.Acknowledgement {
	return Decode[knowledge.Acknowledgement](m.Post("/acknowledgements", BuildAcknowledgementBody(item, overrides...)))
}

// ReplaceOnboarding makes items the onboarding checklist.
func (o *Organization) ReplaceOnboarding(items ...knowledge.KnowledgeItem) []knowledge.OnboardingItem {
	itemIDs := []uuid.UUID{}
	for _, item := range items {
		itemIDs = append(itemIDs, item.ID)
	}
	return Decode[[]knowledge.OnboardingItem](o.Admin.Put("/onboarding/items", Body{"knowledgeItemIds": itemIDs}))
}
