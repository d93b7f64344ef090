package auth_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/auth"
)

func createWorker(t *testing.T) *apitest.Member {
	t.Parallel()
	return apitest.NewServer(t).CreateOrganization().CreateMember(access.Worker)
}

func TestSignInListsTheAccountsMemberships(t *testing.T) {
	worker := createWorker(t)

	list := apitest.Decode[auth.MembershipList](worker.Server.SignIn(worker.Username).Get("/me/memberships"))

	assert.Equal(t, []auth.Membership{{MemberID: worker.ID, OrgID: worker.Organization.ID, OrganizationName: "Test nursery", Roles: []access.Role{access.Worker}}}, list.Memberships)
}

func TestUsernameIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	worker := createWorker(t)

	response := worker.Server.SubmitSignIn(" "+strings.ToUpper(worker.Username)+" ", apitest.Password)

	assert.Equal(t, http.StatusSeeOther, response.Status)
}

func TestWrongPasswordShowsAMessage(t *testing.T) {
	worker := createWorker(t)

	assert.Contains(t, string(worker.Server.SubmitSignIn(worker.Username, "wrong password").Body), "That username or password is wrong.")
}

func TestTypedUsernameStaysTextOnThePage(t *testing.T) {
	worker := createWorker(t)

	assert.Contains(t, string(worker.Server.SubmitSignIn(`"><b>`, "wrong password").Body), `value="&#34;&gt;&lt;b&gt;"`)
}

func TestSignInPageUsesTheRequestedLanguage(t *testing.T) {
	worker := createWorker(t)

	page := worker.Server.Anonymous().Get(apitest.BuildAuthorizationPath(apitest.RedirectURI) + "&ui_locales=pl")

	assert.Contains(t, string(page.Body), "Zaloguj się")
}

func TestRedirectURIMustMatchTheAllowListExactly(t *testing.T) {
	worker := createWorker(t)
	credentials := url.Values{"username": {worker.Username}, "password": {apitest.Password}}

	response := worker.Server.Anonymous().Post(apitest.BuildAuthorizationPath(apitest.RedirectURI+"/other"), credentials)

	assert.Equal(t, http.StatusBadRequest, response.Status)
}

func TestAuthorizationCodeNeedsItsVerifier(t *testing.T) {
	worker := createWorker(t)
	form := worker.Server.BuildTokenForm(worker.Username)
	form.Set("code_verifier", "another-verifier")

	assert.JSONEq(t, `{"error":"invalid_grant"}`, string(worker.Server.Anonymous().Post("/oauth/token", form).Body))
}

func TestAuthorizationCodeWorksOnce(t *testing.T) {
	worker := createWorker(t)
	form := worker.Server.BuildTokenForm(worker.Username)
	worker.Server.Anonymous().Post("/oauth/token", form).RequireOK()

	assert.Equal(t, http.StatusBadRequest, worker.Server.Anonymous().Post("/oauth/token", form).Status)
}

func failSignIns(member *apitest.Member, attemptCount int) {
	for range attemptCount {
		member.Server.SubmitSignIn(member.Username, "wrong password")
	}
}

func TestTenFailuresBlockTheAccount(t *testing.T) {
	worker := createWorker(t)
	failSignIns(worker, 10)

	assert.Equal(t, http.StatusTooManyRequests, worker.Server.SubmitSignIn(worker.Username, apitest.Password).Status)
}

func TestBlockEndsAfterFifteenMinutes(t *testing.T) {
	worker := createWorker(t)
	failSignIns(worker, 10)
	worker.Server.SetNow(apitest.StartTime.Add(15 * time.Minute))

	assert.Equal(t, http.StatusSeeOther, worker.Server.SubmitSignIn(worker.Username, apitest.Password).Status)
}

func TestTwoHundredSignInsFromOneAddressPass(t *testing.T) {
	worker := createWorker(t)
	failSignIns(worker.Organization.Admin, 11)

	for range 200 {
		assert.Equal(t, http.StatusSeeOther, worker.Server.SubmitSignIn(worker.Username, apitest.Password).Status)
	}
}
