package planning

import (
	"context"
	"embed"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/realtime"
	"growbench/server/internal/translation"
)

//go:embed messages.json
var messageFiles embed.FS

var messages = translation.MustLoadCatalog(messageFiles, "messages.json")

var defaultActivityTypes = []struct{ nameKey, unitKey, iconName string }{
	{"sowing", "trays", "seedling"},
	{"takingCuttings", "cuttings", "herb"},
	{"potting", "pots", "pottedPlant"},
	{"spacing", "plants", "leftRightArrow"},
	{"trimming", "plants", "scissors"},
	{"watering", "", "droplet"},
	{"weeding", "beds", "basket"},
	{"spraying", "litres", "testTube"},
	{"labelling", "plants", "label"},
	{"orderPicking", "plants", "parcel"},
	{"loading", "trolleys", "deliveryTruck"},
	{"cleaning", "", "broom"},
}

// ActivityTypeInput holds the fields of an activity type that an admin edits.
type ActivityTypeInput struct {
	Name          translation.Text   `json:"name"`
	Unit          translation.Text   `json:"unit,omitempty"`
	IconName      string             `json:"iconName" minLength:"1" maxLength:"40"`
	SafetyItemIDs database.UUIDArray `json:"safetyItemIds" maxItems:"20"`
}

// CreateActivityTypeInput is the request to add an activity type.
type CreateActivityTypeInput struct {
	ClientID uuid.UUID `json:"clientId"`
	ActivityTypeInput
}

// UpdateActivityTypeInput is the request to edit, archive or restore an activity type.
type UpdateActivityTypeInput struct {
	ActivityTypeInput
	IsArchived bool `json:"isArchived"`
}

// CreateDefaults stores the activity types of a new organization.
func (s *Service) CreateDefaults(ctx context.Context, orgID uuid.UUID) error {
	activityTypes := make([]ActivityType, len(defaultActivityTypes))
	for index, defaults := range defaultActivityTypes {
		activityTypes[index] = ActivityType{
			ID: uuid.New(), OrgID: orgID, Name: messages[defaults.nameKey], Unit: messages[defaults.unitKey], IconName: defaults.iconName,
		}
	}
	return s.db.Use(ctx).Create(&activityTypes).Error
}

// ListActivityTypes returns every activity type, archived ones included.
func (s *Service) ListActivityTypes(ctx context.Context, actor *access.Principal) (activityTypes []ActivityType, err error) {
	err = s.db.Use(ctx).Where("org_id = ?", actor.OrgID).Order("id").Find(&activityTypes).Error
	return activityTypes, err
}

// CreateActivityType stores a new activity type.
func (s *Service) CreateActivityType(ctx context.Context, actor *access.Principal, input CreateActivityTypeInput) (ActivityType, error) {
	query := s.db.Use(ctx)
	activityType := ActivityType{ID: input.ClientID, OrgID: actor.OrgID}
	if err := activityType.applyInput(query, input.ActivityTypeInput); err != nil {
		return activityType, err
	}
	if _, err := database.CreateOnce(query, actor.OrgID, activityType.ID, &activityType); err != nil {
		return activityType, err
	}
	return activityType, publishToOrganization(query, actor, activityTypesTag)
}

// UpdateActivityType edits, archives or restores an activity type.
func (s *Service) UpdateActivityType(ctx context.Context, actor *access.Principal, activityTypeID uuid.UUID, input UpdateActivityTypeInput) (ActivityType, error) {
	query := s.db.Use(ctx)
	activityType, err := database.Find[ActivityType](query, actor.OrgID, activityTypeID)
	if err != nil {
		return activityType, err
	}
	if err := activityType.applyInput(query, input.ActivityTypeInput); err != nil {
		return activityType, err
	}
	activityType.setArchived(actor, input.IsArchived)
	if err := query.Select("*").Updates(&activityType).Error; err != nil {
		return activityType, err
	}
	return activityType, publishToOrganization(query, actor, activityTypesTag)
}

func (a *ActivityType) applyInput(query *gorm.DB, input ActivityTypeInput) (err error) {
	if a.Name, err = input.Name.TrimRequired("name", 80); err != nil {
		return err
	}
	if a.Unit, err = input.Unit.TrimRequired("unit", 30); err != nil && !errors.Is(err, apperror.ErrRequired) {
		return err
	}
	a.IconName, a.SafetyItemIDs = input.IconName, input.SafetyItemIDs.Unique()
	return database.RequireAll(query, "knowledge_items", a.OrgID, a.SafetyItemIDs)
}

func publishToOrganization(query *gorm.DB, actor *access.Principal, tags ...string) error {
	return realtime.PublishChange(query, realtime.FormatRoom(realtime.OrganizationRoom, actor.OrgID), tags...)
}
