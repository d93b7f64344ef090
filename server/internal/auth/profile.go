package auth

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
)

// Membership is an account's active member in one organization.
type Membership struct {
	MemberID         uuid.UUID                       `json:"memberId"`
	OrgID            uuid.UUID                       `json:"orgId"`
	OrganizationName string                          `json:"organizationName"`
	Roles            database.TextArray[access.Role] `json:"roles"`
}

// MembershipList is an account with its memberships.
type MembershipList struct {
	Account     Account      `json:"account"`
	Memberships []Membership `json:"memberships"`
}

// Profile is what the app needs to know about the signed-in member.
type Profile struct {
	Account      Account                   `json:"account"`
	Member       organization.Member       `json:"member"`
	Organization organization.Organization `json:"organization"`
	Permissions  []access.Permission       `json:"permissions"`
	IsNewStarter bool                      `json:"isNewStarter"`
}

// ListMemberships returns the caller's active memberships.
func (s *Service) ListMemberships(ctx context.Context, actor *access.Principal) (list MembershipList, err error) {
	if list.Account, err = s.getAccount(ctx, actor.AccountID); err != nil {
		return list, err
	}
	err = s.db.Use(ctx).Table("members").Select("members.id AS member_id, org_id, organizations.name AS organization_name, roles").
		Joins("JOIN organizations ON organizations.id = members.org_id").
		Where("user_id = ? AND active", actor.AccountID).Order("organizations.name").Find(&list.Memberships).Error
	return list, err
}

// SelectOrganization returns a token for the caller's member in that organization, on the same session.
func (s *Service) SelectOrganization(ctx context.Context, actor *access.Principal, orgID uuid.UUID) (result SessionToken, err error) {
	var member organization.Member
	if err := s.db.Use(ctx).Where("user_id = ? AND org_id = ? AND active", actor.AccountID, orgID).Take(&member).Error; err != nil {
		return result, err
	}
	result.Token, err = s.tokens.sign(actor.SessionID, member.ID)
	return result, err
}

// GetProfile returns the caller's account, member, organization and permissions.
func (s *Service) GetProfile(ctx context.Context, actor *access.Principal) (profile Profile, err error) {
	profile.Permissions, profile.IsNewStarter = actor.ListPermissions(), actor.IsNewStarter()
	if profile.Account, err = s.getAccount(ctx, actor.AccountID); err != nil {
		return profile, err
	}
	if profile.Member, err = database.Find[organization.Member](s.db.Use(ctx), actor.OrgID, actor.MemberID); err != nil {
		return profile, err
	}
	profile.Organization, err = s.organizations.Get(ctx, actor.OrgID)
	return profile, err
}
