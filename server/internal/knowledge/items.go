package knowledge

import (
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/media"
	"growbench/server/internal/notification"
	"growbench/server/internal/translation"
)

const (
	maxTitleLength = 160
	maxBodyLength  = 20_000
)

var (
	errStaleEdit = apperror.Define(http.StatusConflict, "knowledge.stale_edit", "baseRevision is not the item's current revision")

	newVersionKind = notification.DefineKind("knowledge.new_version")
)

// KnowledgeContent holds the fields of an item that an admin edits.
type KnowledgeContent struct {
	Title     translation.Text `json:"title"`
	Body      translation.Text `json:"body"`
	PhotoKeys []string         `json:"photoKeys,omitempty" maxItems:"10"`
	IconName  string           `json:"iconName,omitempty" maxLength:"40"`
	IsSafety  bool             `json:"isSafety"`
}

// CreateKnowledgeItemInput is the request to add an item.
type CreateKnowledgeItemInput struct {
	ClientID uuid.UUID `json:"clientId"`
	KnowledgeContent
}

// UpdateKnowledgeItemInput is the request to correct an item or to issue its next version.
type UpdateKnowledgeItemInput struct {
	KnowledgeContent
	BaseRevision int    `json:"baseRevision" doc:"The revision that the editor showed."`
	IsNewVersion bool   `json:"isNewVersion" doc:"True ends every acknowledgement; false is a correction or a translation."`
	ChangeNote   string `json:"changeNote,omitempty" maxLength:"500"`
}

// KnowledgeArchivalInput is the request to archive an item.
type KnowledgeArchivalInput struct {
	Reason string `json:"reason" maxLength:"500"`
}

// ListItems returns the items with their texts, for phones to keep offline. Only editors receive archived ones.
func (s *Service) ListItems(ctx context.Context, actor *access.Principal) (items []KnowledgeItem, err error) {
	query := s.db.Use(ctx).Where("org_id = ?", actor.OrgID)
	if !actor.Can(access.EditKnowledge) {
		query = query.Where("archived_at IS NULL")
	}
	err = query.Order("id").Find(&items).Error
	return items, err
}

// ListRevisions returns every saved text of an item, newest first.
func (s *Service) ListRevisions(ctx context.Context, actor *access.Principal, itemID uuid.UUID) (revisions []KnowledgeRevision, err error) {
	err = s.db.Use(ctx).Where("org_id = ? AND item_id = ?", actor.OrgID, itemID).Order("revision DESC").Find(&revisions).Error
	if err == nil && len(revisions) == 0 {
		return nil, apperror.ErrNotFound
	}
	return revisions, err
}

// CreateItem stores version 1 of an item.
func (s *Service) CreateItem(ctx context.Context, actor *access.Principal, input CreateKnowledgeItemInput) (KnowledgeItem, error) {
	item := KnowledgeItem{ID: input.ClientID, OrgID: actor.OrgID, Version: 1, Revision: 1}
	err := s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if err := item.applyContent(query, actor, input.KnowledgeContent); err != nil {
			return err
		}
		isCreated, err := database.CreateOnce(query, actor.OrgID, item.ID, &item)
		if err != nil || !isCreated {
			return err
		}
		if err := recordRevision(query, actor, item); err != nil {
			return err
		}
		return publishToOrganization(query, actor, knowledgeTag)
	})
	return item, err
}

// UpdateItem replaces an item's text. A new version of a safety item notifies those who acknowledged the previous one.
func (s *Service) UpdateItem(ctx context.Context, actor *access.Principal, itemID uuid.UUID, input UpdateKnowledgeItemInput) (KnowledgeItem, error) {
	return s.changeItem(ctx, actor, itemID, func(query *gorm.DB, item *KnowledgeItem) error {
		if item.Revision != input.BaseRevision {
			return errStaleEdit.WithParameters(apperror.Parameters{"revision": item.Revision})
		}
		if err := item.applyContent(query, actor, input.KnowledgeContent); err != nil {
			return err
		}
		item.Revision++
		if input.IsNewVersion {
			if err := notifyOfNewVersion(query, actor, *item); err != nil {
				return err
			}
			item.Version++
			item.ChangeNote = strings.TrimSpace(input.ChangeNote)
		}
		return recordRevision(query, actor, *item)
	})
}

// ArchiveItem hides an item from readers, the safety check and onboarding.
func (s *Service) ArchiveItem(ctx context.Context, actor *access.Principal, itemID uuid.UUID, input KnowledgeArchivalInput) (KnowledgeItem, error) {
	return s.changeItem(ctx, actor, itemID, func(_ *gorm.DB, item *KnowledgeItem) error {
		reason, err := apperror.TrimRequired("reason", input.Reason)
		if err == nil && item.ArchivedAt == nil {
			item.ArchivedAt, item.ArchivedBy, item.ArchiveReason = &actor.Now, &actor.MemberID, reason
		}
		return err
	})
}

// RestoreItem undoes ArchiveItem.
func (s *Service) RestoreItem(ctx context.Context, actor *access.Principal, itemID uuid.UUID) (KnowledgeItem, error) {
	return s.changeItem(ctx, actor, itemID, func(_ *gorm.DB, item *KnowledgeItem) error {
		item.ArchivedAt, item.ArchivedBy, item.ArchiveReason = nil, nil, ""
		return nil
	})
}

func (s *Service) changeItem(ctx context.Context, actor *access.Principal, itemID uuid.UUID, change func(*gorm.DB, *KnowledgeItem) error) (item KnowledgeItem, err error) {
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if item, err = database.Lock[KnowledgeItem](query, actor.OrgID, itemID); err != nil {
			return err
		}
		if err := change(query, &item); err != nil {
			return err
		}
		if err := query.Select("*").Updates(&item).Error; err != nil {
			return err
		}
		return publishToOrganization(query, actor, knowledgeTag, onboardingTag)
	})
	return item, err
}

func (i *KnowledgeItem) applyContent(query *gorm.DB, actor *access.Principal, content KnowledgeContent) (err error) {
	if i.Title, err = content.Title.TrimRequired("title", maxTitleLength); err != nil {
		return err
	}
	if i.Body, err = content.Body.TrimRequired("body", maxBodyLength); err != nil {
		return err
	}
	i.PhotoKeys, i.IconName, i.IsSafety, i.UpdatedAt = content.PhotoKeys, content.IconName, content.IsSafety, actor.Now
	return media.RequireKeys(query, actor.OrgID, content.PhotoKeys)
}

func recordRevision(query *gorm.DB, actor *access.Principal, item KnowledgeItem) error {
	return query.Create(&KnowledgeRevision{
		OrgID: item.OrgID, ItemID: item.ID, Revision: item.Revision, Version: item.Version, Title: item.Title, Body: item.Body,
		PhotoKeys: item.PhotoKeys, ChangeNote: item.ChangeNote, AuthorID: actor.MemberID, At: actor.Now,
	}).Error
}

// notifyOfNewVersion notifies the members who acknowledged item.Version, which is about to be replaced.
func notifyOfNewVersion(query *gorm.DB, actor *access.Principal, item KnowledgeItem) error {
	if !item.IsSafety || item.ArchivedAt != nil {
		return nil
	}
	var memberIDs []uuid.UUID
	err := selectValidAcknowledgements(query).Distinct().
		Where("item_id = ? AND version = ? AND member_id <> ?", item.ID, item.Version, actor.MemberID).Pluck("member_id", &memberIDs).Error
	if err != nil {
		return err
	}
	return notification.Notify(query, actor, memberIDs, newVersionKind, notification.Parameters{"itemId": item.ID, "title": item.Title})
}
