// Package provisioning creates an organization with its defaults and first admin.
package provisioning

import (
	"context"
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
	"growbench/server/internal/translation"
)

// DefaultsCreator stores one feature's default records for a new organization.
type DefaultsCreator func(ctx context.Context, orgID uuid.UUID) error

// Service creates organizations.
type Service struct {
	db               *database.DB
	organizations    *organization.Service
	defaultsCreators []DefaultsCreator
}

// Input describes a new organization.
type Input struct {
	Name      string               `json:"name"`
	TimeZone  string               `json:"timeZone"`
	Language  translation.Language `json:"language"`
	AdminName string               `json:"adminName"`
}

// NewService creates the service.
func NewService(db *database.DB, organizations *organization.Service) *Service {
	return &Service{db: db, organizations: organizations}
}

// AddDefaults registers a feature's defaults. Call it before serving.
func (s *Service) AddDefaults(create DefaultsCreator) {
	s.defaultsCreators = append(s.defaultsCreators, create)
}

// CreateOrganization returns the invitation of the new organization's first admin.
func (s *Service) CreateOrganization(ctx context.Context, now time.Time, input Input) (invitation organization.Invitation, err error) {
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		created, err := s.organizations.Create(ctx, organization.SettingsInput{
			Name: input.Name, Modules: access.AllModules, DefaultLanguage: input.Language, TimeZone: input.TimeZone, WeekStartsOn: int(time.Monday),
		})
		if err != nil {
			return err
		}
		for _, createDefaults := range s.defaultsCreators {
			if err := createDefaults(ctx, created.ID); err != nil {
				return err
			}
		}
		zone, err := calendar.LoadZone(created.TimeZone)
		if err != nil {
			return err
		}
		operator := &access.Principal{Now: now, OrgID: created.ID, Zone: zone}
		admin, err := s.organizations.CreateMember(ctx, operator, organization.CreateMemberInput{
			ClientID:    uuid.New(),
			MemberInput: organization.MemberInput{DisplayName: input.AdminName, Roles: []access.Role{access.Admin}, StartDate: operator.Today()},
		})
		if err != nil {
			return err
		}
		invitation, err = s.organizations.InviteMember(ctx, operator, admin.ID, organization.InvitationInput{})
		return err
	})
	return invitation, err
}
