package organization

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/endpoint"
)

type memberRequest[Body any] struct {
	MemberID uuid.UUID `path:"memberId"`
	Body     Body
}

// RegisterRoutes adds the operations for settings, areas, members and invitations.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	endpoint.Register(router, endpoint.Operation{ID: "updateOrganization", Route: "PUT /organization", Permission: access.Administer, Tags: []string{"Profile"}},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body SettingsInput }) (Organization, error) {
			return s.UpdateSettings(ctx, actor, input.Body)
		})
	s.registerAreaRoutes(router)
	s.registerMemberRoutes(router)
}

func (s *Service) registerAreaRoutes(router *endpoint.Router) {
	tags := []string{areasTag}
	endpoint.Register(router, endpoint.Operation{ID: "listAreas", Route: "GET /areas", Permission: access.ReadDirectory, Tags: tags},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) ([]Area, error) {
			return s.ListAreas(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "createArea", Route: "POST /areas", Permission: access.Administer, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body CreateAreaInput }) (Area, error) {
			return s.CreateArea(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "updateArea", Route: "PUT /areas/{areaId}", Permission: access.Administer, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			AreaID uuid.UUID `path:"areaId"`
			Body   UpdateAreaInput
		}) (Area, error) {
			return s.UpdateArea(ctx, actor, input.AreaID, input.Body)
		})
}

func (s *Service) registerMemberRoutes(router *endpoint.Router) {
	tags := []string{membersTag}
	endpoint.Register(router, endpoint.Operation{ID: "listColleagues", Route: "GET /members", Permission: access.ReadDirectory, Tags: tags},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) ([]Colleague, error) {
			return s.ListColleagues(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "getMember", Route: "GET /members/{memberId}", Permission: access.Administer, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			MemberID uuid.UUID `path:"memberId"`
		}) (MemberDetail, error) {
			return s.GetMemberDetail(ctx, actor, input.MemberID)
		})
	endpoint.Register(router, endpoint.Operation{ID: "createMember", Route: "POST /members", Permission: access.Administer, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body CreateMemberInput }) (Member, error) {
			return s.CreateMember(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "updateMember", Route: "PUT /members/{memberId}", Permission: access.Administer, Tags: []string{membersTag, "Profile"}},
		func(ctx context.Context, actor *access.Principal, input *memberRequest[MemberInput]) (Member, error) {
			return s.UpdateMember(ctx, actor, input.MemberID, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "deactivateMember", Route: "POST /members/{memberId}/deactivation", Permission: access.Administer, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *memberRequest[DeactivationInput]) (Member, error) {
			return s.DeactivateMember(ctx, actor, input.MemberID, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "reactivateMember", Route: "POST /members/{memberId}/reactivation", Permission: access.Administer, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *memberRequest[ReactivationInput]) (Member, error) {
			return s.ReactivateMember(ctx, actor, input.MemberID, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "inviteMember", Route: "POST /members/{memberId}/invitation", Permission: access.Administer, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *memberRequest[InvitationInput]) (Invitation, error) {
			return s.InviteMember(ctx, actor, input.MemberID, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "inviteMembers", Route: "POST /invitations", Permission: access.Administer, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body BulkInvitationInput }) ([]Invitation, error) {
			return s.InviteMembers(ctx, actor, input.Body.MemberIDs)
		})
}
