package crop

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
)

// LocationInput holds the editable fields of a location.
type LocationInput struct {
	AreaID uuid.UUID `json:"areaId"`
	Code   string    `json:"code" maxLength:"60"`
	Name   string    `json:"name" maxLength:"120"`
}

// CreateLocationInput is the request to create a location.
type CreateLocationInput struct {
	ClientID uuid.UUID `json:"clientId"`
	LocationInput
}

// UpdateLocationInput is the request to edit, archive or restore a location.
type UpdateLocationInput struct {
	LocationInput
	IsArchived bool `json:"isArchived,omitempty"`
}

// ListLocations returns every location, archived ones included, by code.
func (s *Service) ListLocations(ctx context.Context, actor *access.Principal) (locations []Location, err error) {
	err = s.db.Use(ctx).Where("org_id = ?", actor.OrgID).Order("lower(code)").Find(&locations).Error
	return locations, err
}

// CreateLocation stores a new location.
func (s *Service) CreateLocation(ctx context.Context, actor *access.Principal, input CreateLocationInput) (Location, error) {
	location := Location{ID: input.ClientID, OrgID: actor.OrgID}
	if err := input.applyTo(&location); err != nil {
		return Location{}, err
	}
	if _, err := database.CreateOnce(s.db.Use(ctx), actor.OrgID, location.ID, &location); err != nil {
		return Location{}, mapLocationError(err)
	}
	return location, s.publishChange(ctx, actor.OrgID, "Locations")
}

// UpdateLocation edits, archives or restores a location.
func (s *Service) UpdateLocation(ctx context.Context, actor *access.Principal, locationID uuid.UUID, input UpdateLocationInput) (location Location, err error) {
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		if location, err = database.Lock[Location](s.db.Use(ctx), actor.OrgID, locationID); err != nil {
			return err
		}
		previousSearchText := location.SearchText
		if err := input.applyTo(&location); err != nil {
			return err
		}
		if input.IsArchived && location.ArchivedAt == nil {
			if err := s.requireNoActiveBatch(ctx, "location_id", locationID); err != nil {
				return err
			}
		}
		location.setArchived(actor, input.IsArchived)
		if err := s.db.Use(ctx).Select("*").Updates(&location).Error; err != nil {
			return mapLocationError(err)
		}
		if location.SearchText != previousSearchText {
			if err := s.rebuildSearchTexts(ctx, "location_id", locationID); err != nil {
				return err
			}
		}
		return s.publishChange(ctx, actor.OrgID, "Locations", "Batches")
	})
	return location, err
}

func (input LocationInput) applyTo(location *Location) (err error) {
	if location.Name, err = apperror.TrimRequired("name", input.Name); err != nil {
		return err
	}
	location.Code, err = apperror.TrimRequired("code", input.Code)
	location.AreaID, location.SearchText = input.AreaID, buildSearchText(location.Name, location.Code)
	return err
}

func mapLocationError(err error) error {
	return database.MapConstraint(err, "locations_code_unique", apperror.ErrDuplicate.WithField("code"))
}
