package organization_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/auth"
	"growbench/server/internal/organization"
)

func createTestOrganization(t *testing.T) *apitest.Organization {
	t.Parallel()
	return apitest.NewServer(t).CreateOrganization()
}

func formatMemberPath(member *apitest.Member) string { return "/members/" + member.ID.String() }

func deactivateMember(member *apitest.Member) apitest.Response {
	return member.Organization.Admin.Post(formatMemberPath(member)+"/deactivation", apitest.Body{"reason": "Season ended"})
}

func TestRepeatedCreateStoresOneMember(t *testing.T) {
	nursery := createTestOrganization(t)
	body := nursery.BuildMemberBody(access.Worker, apitest.Body{"clientId": uuid.New()})

	nursery.Admin.Post("/members", body).RequireOK()
	nursery.Admin.Post("/members", body).RequireOK()

	assert.Len(t, apitest.Decode[[]organization.Colleague](nursery.Admin.Get("/members")), 2)
}

func TestRoleChangeAppliesToTheNextRequest(t *testing.T) {
	nursery := createTestOrganization(t)
	member := nursery.CreateMember(access.Admin)

	nursery.Admin.Put(formatMemberPath(member), nursery.BuildMemberBody(access.Worker)).RequireOK()

	assert.Equal(t, http.StatusForbidden, member.Get(formatMemberPath(member)).Status)
}

func TestRoleChangeClosesOpenSockets(t *testing.T) {
	nursery := createTestOrganization(t)
	member := nursery.CreateMember(access.Supervisor)
	socket := member.ConnectSocket()

	nursery.Admin.Put(formatMemberPath(member), nursery.BuildMemberBody(access.Worker)).RequireOK()

	socket.RequireDisconnection()
}

func TestDeactivationEndsAccess(t *testing.T) {
	worker := createTestOrganization(t).CreateMember(access.Worker)

	deactivateMember(worker).RequireOK()

	assert.Equal(t, http.StatusUnauthorized, worker.Get("/me").Status)
}

func TestReactivationTakesANewStartDate(t *testing.T) {
	worker := createTestOrganization(t).CreateMember(access.Worker)
	deactivateMember(worker).RequireOK()

	worker.Organization.Admin.Post(formatMemberPath(worker)+"/reactivation", apitest.Body{"startDate": "2027-03-01"}).RequireOK()

	assert.True(t, apitest.Decode[auth.Profile](worker.Get("/me")).IsNewStarter)
}

func TestLastAdminCannotBeDeactivated(t *testing.T) {
	assert.Equal(t, "admin.last_admin", deactivateMember(createTestOrganization(t).Admin).ProblemCode())
}

func TestLastAdminKeepsTheRoleAndAPastStartDate(t *testing.T) {
	nursery := createTestOrganization(t)

	for _, change := range []apitest.Body{{"roles": []access.Role{access.Worker}}, {"startDate": "2030-01-01"}} {
		response := nursery.Admin.Put(formatMemberPath(nursery.Admin), nursery.BuildMemberBody(access.Admin, change))
		assert.Equal(t, "admin.last_admin", response.ProblemCode())
	}
}

func TestContractChangeRecordsWhoMadeIt(t *testing.T) {
	nursery := createTestOrganization(t)
	worker := nursery.CreateMember(access.Worker)

	nursery.Admin.Put(formatMemberPath(worker), nursery.BuildMemberBody(access.Worker, apitest.Body{"contractMin": 1920})).RequireOK()

	change := apitest.Decode[organization.MemberDetail](nursery.Admin.Get(formatMemberPath(worker))).Changes[0]
	assert.Equal(t, []any{"Admin", 1920}, []any{change.ActorName, *change.ContractMin})
}

func TestDirectoryChangeReachesOtherPhones(t *testing.T) {
	nursery := createTestOrganization(t)
	socket := nursery.CreateMember(access.Supervisor).ConnectSocket()
	memberID, areaID := uuid.NewString(), uuid.NewString()

	nursery.Admin.Post("/members", nursery.BuildMemberBody(access.Worker, apitest.Body{"clientId": memberID})).RequireOK()
	nursery.Admin.Put("/members/"+memberID, nursery.BuildMemberBody(access.Sales)).RequireOK()
	nursery.Admin.Post("/areas", apitest.Body{"clientId": areaID, "name": "Field"}).RequireOK()
	nursery.Admin.Put("/areas/"+areaID, apitest.Body{"name": "Field", "isArchived": true}).RequireOK()

	for _, expectedTag := range []string{"Members", "Members", "Areas", "Areas"} {
		assert.Contains(t, socket.WaitForEvent("data:changed")["tags"], expectedTag)
	}
}

func TestInvitationCarriesTheMembersLanguage(t *testing.T) {
	nursery := createTestOrganization(t)
	worker := nursery.CreateMember(access.Worker, apitest.Body{"language": "pl"})

	invitation := nursery.Invite(worker.ID)

	require.NotNil(t, invitation.Language)
	assert.EqualValues(t, "pl", *invitation.Language)
}
