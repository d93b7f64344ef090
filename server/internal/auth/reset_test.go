package auth_test

import (
	"net/http"
	"net/url"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"growbench/server/internal/apitest"
)

var resetPathPattern = regexp.MustCompile(`/password/reset\S+`)

func createWorkerWithEmail(t *testing.T) *apitest.Member {
	worker := createWorker(t)
	worker.Put("/me/email", apitest.Body{"currentPassword": apitest.Password, "email": "Marta@example.com"}).RequireOK()
	return worker
}

func requestReset(server *apitest.Server) apitest.Response {
	return server.Anonymous().Post("/password/forgot", url.Values{"username": {"marta@example.com"}})
}

func requestResetPath(server *apitest.Server) string {
	requestReset(server).RequireOK()
	return resetPathPattern.FindString(server.WaitForMail().Body)
}

func submitNewPassword(server *apitest.Server, path string) apitest.Response {
	return server.Anonymous().Post(path, url.Values{"password": {"another password"}})
}

func TestResetLinkSetsANewPassword(t *testing.T) {
	worker := createWorkerWithEmail(t)

	submitNewPassword(worker.Server, requestResetPath(worker.Server)).RequireOK()

	assert.Equal(t, http.StatusSeeOther, worker.Server.SubmitSignIn(worker.Username, "another password").Status)
}

func TestResetEndsEverySession(t *testing.T) {
	worker := createWorkerWithEmail(t)

	submitNewPassword(worker.Server, requestResetPath(worker.Server)).RequireOK()

	assert.Equal(t, http.StatusUnauthorized, worker.Get("/me").Status)
}

func TestResetLinkWorksOnce(t *testing.T) {
	worker := createWorkerWithEmail(t)
	path := requestResetPath(worker.Server)
	submitNewPassword(worker.Server, path).RequireOK()

	assert.Equal(t, http.StatusBadRequest, submitNewPassword(worker.Server, path).Status)
}

func TestResetLinkExpiresAfterAnHour(t *testing.T) {
	worker := createWorkerWithEmail(t)
	path := requestResetPath(worker.Server)

	worker.Server.SetNow(apitest.StartTime.Add(time.Hour))

	assert.Equal(t, http.StatusBadRequest, submitNewPassword(worker.Server, path).Status)
}

func TestResetPageReportsFailureWhenRedisIsDown(t *testing.T) {
	worker := createWorkerWithEmail(t)
	worker.Server.Redis.Close()

	assert.Contains(t, string(requestReset(worker.Server).Body), "Try again in a few minutes.")
}
