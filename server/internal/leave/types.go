package leave

import (
	"context"
	"embed"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/translation"
)

const maxTypeNameLength = 60

//go:embed messages.json
var messageFiles embed.FS

var messages = translation.MustLoadCatalog(messageFiles, "messages.json")

// CreateLeaveTypeInput is the request to add a leave type.
type CreateLeaveTypeInput struct {
	ClientID uuid.UUID        `json:"clientId"`
	Name     translation.Text `json:"name"`
	IconName string           `json:"iconName" maxLength:"40"`
	IsUnpaid bool             `json:"isUnpaid"`
}

// UpdateLeaveTypeInput is the request to rename, archive or restore a type. Its pay is fixed, because ledgers and payroll depend on it.
type UpdateLeaveTypeInput struct {
	Name       translation.Text `json:"name"`
	IconName   string           `json:"iconName" maxLength:"40"`
	IsArchived bool             `json:"isArchived"`
}

// CreateDefaults stores the leave types of a new organization.
func (s *Service) CreateDefaults(ctx context.Context, orgID uuid.UUID) error {
	return s.db.Use(ctx).Create([]LeaveType{
		{ID: uuid.New(), OrgID: orgID, Name: messages["annual"], IconName: "beach"},
		{ID: uuid.New(), OrgID: orgID, Name: messages["toil"], IconName: "stopwatch", IsToil: true},
		{ID: uuid.New(), OrgID: orgID, Name: messages["unpaid"], IconName: "calendar", IsUnpaid: true},
		{ID: uuid.New(), OrgID: orgID, Name: messages["sick"], IconName: "thermometer", IsUnpaid: true},
	}).Error
}

// ListTypes returns every type, archived ones included, in order of creation.
func (s *Service) ListTypes(ctx context.Context, orgID uuid.UUID) (leaveTypes []LeaveType, err error) {
	err = s.db.Use(ctx).Where("org_id = ?", orgID).Order("sort_order").Find(&leaveTypes).Error
	return leaveTypes, err
}

// CreateType stores a new paid or unpaid type.
func (s *Service) CreateType(ctx context.Context, actor *access.Principal, input CreateLeaveTypeInput) (LeaveType, error) {
	name, err := input.Name.TrimRequired("name", maxTypeNameLength)
	if err != nil {
		return LeaveType{}, err
	}
	leaveType := LeaveType{ID: input.ClientID, OrgID: actor.OrgID, Name: name, IconName: input.IconName, IsUnpaid: input.IsUnpaid}
	_, err = database.CreateOnce(s.db.Use(ctx), actor.OrgID, leaveType.ID, &leaveType)
	return leaveType, err
}

// UpdateType renames, archives or restores a type.
func (s *Service) UpdateType(ctx context.Context, actor *access.Principal, leaveTypeID uuid.UUID, input UpdateLeaveTypeInput) (LeaveType, error) {
	query := s.db.Use(ctx)
	leaveType, err := database.Find[LeaveType](query, actor.OrgID, leaveTypeID)
	if err != nil {
		return LeaveType{}, err
	}
	if leaveType.Name, err = input.Name.TrimRequired("name", maxTypeNameLength); err != nil {
		return LeaveType{}, err
	}
	leaveType.IconName = input.IconName
	switch {
	case !input.IsArchived:
		leaveType.ArchivedAt, leaveType.ArchivedBy = nil, nil
	case leaveType.IsToil:
		return LeaveType{}, errToilRequired
	case leaveType.ArchivedAt == nil:
		leaveType.ArchivedAt, leaveType.ArchivedBy = &actor.Now, &actor.MemberID
	}
	return leaveType, query.Select("*").Updates(&leaveType).Error
}
