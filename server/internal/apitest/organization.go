package apitest

import (
	"context"
	"maps"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/auth"
	"growbench/server/internal/organization"
	"growbench/server/internal/provisioning"
	"growbench/server/internal/translation"
)

const (
	// Password is the password of every test account.
	Password = "correct horse"
	timeZone = "Europe/Amsterdam"
)

// Organization is a provisioned organization with one area and one admin.
type Organization struct {
	Server *Server
	ID     uuid.UUID
	AreaID uuid.UUID
	Admin  *Member
}

// Member is a signed-in member.
type Member struct {
	*Client
	Organization *Organization
	ID           uuid.UUID
	Username     string
}

// CreateOrganization provisions an organization in Europe/Amsterdam with every module on.
func (s *Server) CreateOrganization() *Organization {
	s.t.Helper()
	invitation, err := s.Provisioning.CreateOrganization(context.Background(), s.Now().AddDate(0, 0, -1), provisioning.Input{
		Name: "Test nursery", TimeZone: timeZone, Language: translation.English, AdminName: "Admin",
	})
	require.NoError(s.t, err)
	created := &Organization{Server: s}
	created.Admin = created.redeemInvitation(invitation)
	created.ID = Decode[auth.Profile](created.Admin.Get("/me")).Organization.ID
	created.AreaID = created.CreateArea()
	return created
}

// Merge returns the defaults with each override applied.
func Merge(defaults Body, overrides ...Body) Body {
	merged := maps.Clone(defaults)
	for _, override := range overrides {
		maps.Copy(merged, override)
	}
	return merged
}

// CreateArea adds an area with a unique name.
func (o *Organization) CreateArea() uuid.UUID {
	return Decode[organization.Area](o.Admin.Post("/areas", Body{"clientId": uuid.New(), "name": "Area " + uuid.NewString()})).ID
}

// BuildMemberBody returns the fields of a member in the default area, with contractMin 2400.
func (o *Organization) BuildMemberBody(role access.Role, overrides ...Body) Body {
	return Merge(Body{
		"displayName": "Test " + string(role), "roles": []access.Role{role}, "areaIds": []uuid.UUID{o.AreaID}, "startDate": "2026-01-01", "contractMin": 2400,
	}, overrides...)
}

// CreateMember adds a member, redeems their invitation and signs them in.
func (o *Organization) CreateMember(role access.Role, overrides ...Body) *Member {
	o.Server.t.Helper()
	member := Decode[organization.Member](o.Admin.Post("/members", Merge(o.BuildMemberBody(role, overrides...), Body{"clientId": uuid.New()})))
	return o.redeemInvitation(o.Invite(member.ID))
}

// Invite issues an invitation for a member.
func (o *Organization) Invite(memberID uuid.UUID) organization.Invitation {
	return Decode[organization.Invitation](o.Admin.Post("/members/"+memberID.String()+"/invitation", Body{}))
}

// BuildSettingsBody returns the default settings.
func BuildSettingsBody(overrides ...Body) Body {
	return Merge(Body{"name": "Test nursery", "modules": access.AllModules, "defaultLanguage": "en", "timeZone": timeZone, "weekStartsOn": 1}, overrides...)
}

// UpdateSettings replaces the settings with the defaults and the overrides.
func (o *Organization) UpdateSettings(overrides ...Body) {
	o.Admin.Put("/organization", BuildSettingsBody(overrides...)).RequireOK()
}

func (o *Organization) redeemInvitation(invitation organization.Invitation) *Member {
	username := uuid.NewString()
	session := Decode[auth.SessionToken](o.Server.Anonymous().Post("/accounts", Body{"code": invitation.Code, "username": username, "password": Password}))
	return &Member{Client: &Client{Server: o.Server, Token: session.Token}, Organization: o, ID: invitation.MemberID, Username: username}
}

// StoredNotification is a row of a member's Inbox.
type StoredNotification struct {
	Kind       string
	Parameters map[string]any `gorm:"serializer:json"`
}

// ListNotifications returns the member's notifications, oldest first.
func (m *Member) ListNotifications() (notifications []StoredNotification) {
	require.NoError(m.Server.t, m.Server.DB.Use(context.Background()).Table("notifications").Where("member_id = ?", m.ID).Order("id").Find(&notifications).Error)
	return notifications
}
