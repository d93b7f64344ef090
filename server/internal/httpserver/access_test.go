package httpserver_test

import (
	"encoding/json"
	"net/http"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
)

// accessCase states who may call one operation, independently of the server's own permission table.
type accessCase struct {
	operationID string
	// roles may call the operation. Nil means that it needs no token.
	roles []access.Role
	// modules holds alternatives: the operation is refused when all of them are off.
	modules          []access.Module
	allowsNewStarter bool
	// build stores what the request needs and returns a request that must succeed for actor.
	// It is called once per role in one organization, and many times by the benchmark on the system clock.
	// So names must be unique, and dates relative to the server's time.
	build func(actor *apitest.Member) request
}

type request struct {
	method, path string
	body         any
}

var (
	everyRole       = access.AllRoles
	staffRoles      = []access.Role{access.Worker, access.Supervisor, access.Admin}
	supervisorRoles = []access.Role{access.Supervisor, access.Admin}
	salesRoles      = []access.Role{access.Sales, access.Admin}
	adminRoles      = []access.Role{access.Admin}

	uuidPattern     = regexp.MustCompile(`[/="][0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}`)
	clientIDPattern = regexp.MustCompile(`"\w*[cC]lientId":"[^"]+"`)
)

func getToday(actor *apitest.Member) calendar.Date {
	return calendar.DateOf(actor.Server.Now(), time.UTC)
}

// buildGet returns the build function of a GET that needs no stored record.
func buildGet(path string) func(*apitest.Member) request {
	return func(*apitest.Member) request { return request{http.MethodGet, path, nil} }
}

func (r request) sendAs(client *apitest.Client) apitest.Response {
	return client.Send(r.method, r.path, r.body)
}

// hasRecordID reports whether the request names a stored record.
func (r request) hasRecordID() bool {
	body, _ := json.Marshal(r.body)
	return uuidPattern.MatchString(r.path + clientIDPattern.ReplaceAllString(string(body), ""))
}

func TestEveryOperationHasAnAccessCase(t *testing.T) {
	var operationIDs, coveredIDs []string
	for _, operation := range apitest.ListOperations(apitest.NewServer(t).Router.API.OpenAPI()) {
		operationIDs = append(operationIDs, operation.OperationID)
	}
	for _, testCase := range accessCases {
		coveredIDs = append(coveredIDs, testCase.operationID)
	}

	assert.ElementsMatch(t, operationIDs, coveredIDs)
}

func TestAccess(t *testing.T) {
	for _, testCase := range accessCases {
		t.Run(testCase.operationID, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			nursery := server.CreateOrganization()
			admin := nursery.CreateMember(access.Admin)
			adminRequest := testCase.build(admin)
			operation := server.FindOperation(adminRequest.method, adminRequest.path)
			require.NotNil(t, operation, "no operation serves %s", adminRequest.path)
			require.Equal(t, testCase.operationID, operation.OperationID)

			if testCase.roles == nil {
				adminRequest.sendAs(server.Anonymous()).RequireOK()
				return
			}
			assertRefusals(t, testCase, admin, adminRequest)
			adminRequest.sendAs(admin.Client).RequireOK()
			for _, role := range testCase.roles {
				if role != access.Admin {
					actor := nursery.CreateMember(role)
					response := testCase.build(actor).sendAs(actor.Client)
					assert.Equal(t, http.StatusOK, response.Status, "role %s: %s", role, response.Body)
				}
			}
			if testCase.allowsNewStarter {
				starter := nursery.CreateMember(access.Worker, apitest.Body{"startDate": "2030-01-01"})
				testCase.build(starter).sendAs(starter.Client).RequireOK()
			}
		})
	}
}

func assertRefusals(t *testing.T, testCase accessCase, admin *apitest.Member, adminRequest request) {
	server, nursery := admin.Server, admin.Organization
	assert.Equal(t, http.StatusUnauthorized, adminRequest.sendAs(server.Anonymous()).Status, "without a token")
	for _, role := range everyRole {
		if !slices.Contains(testCase.roles, role) {
			assert.Equal(t, http.StatusForbidden, adminRequest.sendAs(nursery.CreateMember(role).Client).Status, "role %s", role)
		}
	}
	if !testCase.allowsNewStarter {
		starter := nursery.CreateMember(access.Admin, apitest.Body{"startDate": "2030-01-01"})
		assert.Equal(t, http.StatusForbidden, adminRequest.sendAs(starter.Client).Status, "before the start date")
	}
	if adminRequest.hasRecordID() {
		response := adminRequest.sendAs(server.CreateOrganization().Admin.Client)
		assert.Equal(t, http.StatusNotFound, response.Status, "from another organization: %s", response.Body)
	}
	if testCase.modules != nil {
		remainingModules := slices.DeleteFunc(slices.Clone(access.AllModules), func(module access.Module) bool {
			return slices.Contains(testCase.modules, module) || (module == access.SalesModule && slices.Contains(testCase.modules, access.CropModule))
		})
		nursery.UpdateSettings(apitest.Body{"modules": remainingModules})
		assert.Equal(t, http.StatusForbidden, adminRequest.sendAs(admin.Client).Status, "with the module off")
		nursery.UpdateSettings()
	}
}
