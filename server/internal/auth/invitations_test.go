package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"growbench/server/internal/apitest"
	"growbench/server/internal/auth"
	"growbench/server/internal/organization"
)

func createAccount(server *apitest.Server, code, username string) apitest.Response {
	return server.Anonymous().Post("/accounts", apitest.Body{"code": code, "username": username, "password": apitest.Password})
}

func TestInvitationWorksOnce(t *testing.T) {
	worker := createWorker(t)
	code := worker.Organization.Invite(worker.ID).Code
	createAccount(worker.Server, code, "marta").RequireOK()

	assert.Equal(t, "auth.invalid_invitation", createAccount(worker.Server, code, "ion").ProblemCode())
}

func TestInvitationExpiresAfterSevenDays(t *testing.T) {
	worker := createWorker(t)
	code := worker.Organization.Invite(worker.ID).Code

	worker.Server.SetNow(apitest.StartTime.AddDate(0, 0, 7))

	assert.Equal(t, "auth.invalid_invitation", createAccount(worker.Server, code, "marta").ProblemCode())
}

func TestTypedCodeIgnoresCaseAndSeparators(t *testing.T) {
	worker := createWorker(t)
	typedCode := strings.ToLower(strings.ReplaceAll(worker.Organization.Invite(worker.ID).Code, "-", " "))

	assert.Equal(t, http.StatusOK, createAccount(worker.Server, typedCode, "marta").Status)
}

func TestTakenUsernameLeavesTheInvitationUsable(t *testing.T) {
	worker := createWorker(t)
	code := worker.Organization.Invite(worker.ID).Code

	assert.Equal(t, "auth.username_taken", createAccount(worker.Server, code, worker.Organization.Admin.Username).ProblemCode())
	assert.Equal(t, http.StatusOK, createAccount(worker.Server, code, "marta").Status)
}

func TestSecondInvitationMovesTheMemberToAnAccountWithTheSameUsername(t *testing.T) {
	worker := createWorker(t)

	session := apitest.Decode[auth.SessionToken](createAccount(worker.Server, worker.Organization.Invite(worker.ID).Code, worker.Username))

	newPhone := &apitest.Client{Server: worker.Server, Token: session.Token}
	assert.Equal(t, worker.ID, apitest.Decode[auth.Profile](newPhone.Get("/me")).Member.ID)
}

func TestSecondInvitationEndsTheOldAccountsAccess(t *testing.T) {
	worker := createWorker(t)

	createAccount(worker.Server, worker.Organization.Invite(worker.ID).Code, "marta").RequireOK()

	assert.Equal(t, http.StatusUnauthorized, worker.Get("/me").Status)
}

func TestOldAccountKeepsItsUsernameWhileItHasAnotherMembership(t *testing.T) {
	worker := createWorker(t)
	other := worker.Server.CreateOrganization()
	worker.Post("/me/memberships", apitest.Body{"code": other.Invite(other.Admin.ID).Code}).RequireOK()

	response := createAccount(worker.Server, worker.Organization.Invite(worker.ID).Code, worker.Username)

	assert.Equal(t, "auth.username_taken", response.ProblemCode())
}

func TestAccountHasOneMemberPerOrganization(t *testing.T) {
	worker := createWorker(t)

	response := worker.Post("/me/memberships", apitest.Body{"code": worker.Organization.Invite(worker.Organization.Admin.ID).Code})

	assert.Equal(t, "auth.already_member", response.ProblemCode())
}

func inviteByMail(worker *apitest.Member) organization.Invitation {
	return apitest.Decode[organization.Invitation](worker.Organization.Admin.Post("/members/"+worker.ID.String()+"/invitation", apitest.Body{"email": "marta@example.com"}))
}

func TestInvitationMailCarriesTheCode(t *testing.T) {
	worker := createWorker(t)

	invitation := inviteByMail(worker)

	assert.Contains(t, worker.Server.WaitForMail().Body, invitation.Code)
}

func TestInvitationReportsTheUnsentMailWhenRedisIsDown(t *testing.T) {
	worker := createWorker(t)
	worker.Server.Redis.Close()

	assert.Equal(t, "failed", inviteByMail(worker).MailStatus)
}
