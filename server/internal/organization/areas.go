package organization

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
)

// CreateAreaInput is the request to create an area.
type CreateAreaInput struct {
	ClientID uuid.UUID `json:"clientId"`
	Name     string    `json:"name" maxLength:"80"`
}

// UpdateAreaInput is the request to rename, archive or restore an area.
type UpdateAreaInput struct {
	Name       string `json:"name" maxLength:"80"`
	IsArchived bool   `json:"isArchived"`
}

// ListAreas returns every area, archived ones included, by name.
func (s *Service) ListAreas(ctx context.Context, actor *access.Principal) (areas []Area, err error) {
	err = s.db.Use(ctx).Where("org_id = ?", actor.OrgID).Order("lower(name), id").Find(&areas).Error
	return areas, err
}

// CreateArea stores a new area.
func (s *Service) CreateArea(ctx context.Context, actor *access.Principal, input CreateAreaInput) (Area, error) {
	name, err := apperror.TrimRequired("name", input.Name)
	if err != nil {
		return Area{}, err
	}
	area := Area{ID: input.ClientID, OrgID: actor.OrgID, Name: name}
	if _, err := database.CreateOnce(s.db.Use(ctx), actor.OrgID, area.ID, &area); err != nil {
		return Area{}, mapAreaError(err)
	}
	return area, publishChange(s.db.Use(ctx), actor, areasTag)
}

// UpdateArea renames, archives or restores an area.
func (s *Service) UpdateArea(ctx context.Context, actor *access.Principal, areaID uuid.UUID, input UpdateAreaInput) (Area, error) {
	query := s.db.Use(ctx)
	area, err := database.Find[Area](query, actor.OrgID, areaID)
	if err != nil {
		return Area{}, err
	}
	if area.Name, err = apperror.TrimRequired("name", input.Name); err != nil {
		return Area{}, err
	}
	if !input.IsArchived {
		area.ArchivedAt, area.ArchivedBy = nil, nil
	} else if area.ArchivedAt == nil {
		area.ArchivedAt, area.ArchivedBy = &actor.Now, &actor.MemberID
	}
	if err := query.Select("*").Updates(&area).Error; err != nil {
		return Area{}, mapAreaError(err)
	}
	return area, publishChange(query, actor, areasTag)
}

func mapAreaError(err error) error {
	return database.MapConstraint(err, "areas_name_unique", apperror.ErrDuplicate.WithField("name"))
}
