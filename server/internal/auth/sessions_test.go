package auth_test

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/auth"
)

func TestSignOutRevokesTheToken(t *testing.T) {
	worker := createWorker(t)

	worker.Delete("/me/session").RequireOK()

	assert.Equal(t, http.StatusUnauthorized, worker.Get("/me").Status)
}

func TestVerifiedTokenWithAnotherSignatureIsRefused(t *testing.T) {
	worker := createWorker(t)
	worker.Get("/me").RequireOK()
	parts, adminParts := strings.Split(worker.Token, "."), strings.Split(worker.Organization.Admin.Token, ".")

	worker.Token = strings.Join([]string{parts[0], parts[1], adminParts[2]}, ".")

	assert.Equal(t, http.StatusUnauthorized, worker.Get("/me").Status)
	assert.Equal(t, http.StatusUnauthorized, worker.Get("/me").Status, "repeated request")
}

func TestSignOutClosesTheSocket(t *testing.T) {
	worker := createWorker(t)
	socket := worker.ConnectSocket()

	worker.Delete("/me/session").RequireOK()

	socket.RequireDisconnection()
}

func TestSocketHandshakeNeedsAToken(t *testing.T) {
	worker := createWorker(t)

	assert.False(t, worker.Server.Anonymous().ConnectSocket().IsAccepted)
}

func TestSocketCannotJoinAnotherMembersRoom(t *testing.T) {
	worker := createWorker(t)

	assert.False(t, worker.ConnectSocket().Join("member:"+worker.Organization.Admin.ID.String()))
}

func TestSessionExpiresAfterNinetyDaysWithoutUse(t *testing.T) {
	worker := createWorker(t)

	worker.Server.SetNow(apitest.StartTime.AddDate(0, 0, 91))

	assert.Equal(t, http.StatusUnauthorized, worker.Get("/me").Status)
}

func TestUseExtendsASession(t *testing.T) {
	worker := createWorker(t)
	worker.Server.SetNow(apitest.StartTime.AddDate(0, 0, 80))
	worker.Get("/me").RequireOK()

	worker.Server.SetNow(apitest.StartTime.AddDate(0, 0, 160))

	assert.Equal(t, http.StatusOK, worker.Get("/me").Status)
}

func TestCleanUpKeepsLiveSessions(t *testing.T) {
	worker := createWorker(t)

	require.NoError(t, worker.Server.Auth.DeleteExpired(context.Background()))

	assert.Equal(t, http.StatusOK, worker.Get("/me").Status)
}

func TestTokenWithoutAnOrganizationCannotReadRecords(t *testing.T) {
	worker := createWorker(t)

	assert.Equal(t, http.StatusForbidden, worker.Server.SignIn(worker.Username).Get("/areas").Status)
}

func TestPasswordChangeEndsOtherSessions(t *testing.T) {
	worker := createWorker(t)
	otherPhone := worker.Server.SignIn(worker.Username)

	worker.Put("/me/password", apitest.Body{"currentPassword": apitest.Password, "newPassword": "another password"}).RequireOK()

	assert.Equal(t, http.StatusUnauthorized, otherPhone.Get("/me/memberships").Status)
}

func TestPasswordChangeNeedsTheCurrentPassword(t *testing.T) {
	worker := createWorker(t)

	problem := worker.Put("/me/password", apitest.Body{"currentPassword": "wrong password", "newPassword": "another password"}).Problem()

	assert.Equal(t, "currentPassword", problem.Field)
}

func TestNewStarterHasOnlyProfileAndKnowledgePermissions(t *testing.T) {
	starter := createWorker(t).Organization.CreateMember(access.Worker, apitest.Body{"startDate": "2027-02-02"})

	assert.ElementsMatch(t, []access.Permission{access.UseProfile, access.ReadKnowledge}, apitest.Decode[auth.Profile](starter.Get("/me")).Permissions)
}

func TestStartDateBeginsAtLocalMidnight(t *testing.T) {
	starter := createWorker(t).Organization.CreateMember(access.Worker, apitest.Body{"startDate": "2027-02-02"})

	starter.Server.SetNow(apitest.ParseLocalTime("2027-02-02 00:00"))

	assert.False(t, apitest.Decode[auth.Profile](starter.Get("/me")).IsNewStarter)
}
