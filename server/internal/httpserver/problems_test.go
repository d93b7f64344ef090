package httpserver_test

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/apitest"
	"growbench/server/internal/apperror"
)

func TestBadInputNamesItsFieldAndLimit(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateOrganization().Admin
	buildArea := func(name any) apitest.Body { return apitest.Body{"clientId": uuid.New(), "name": name} }

	for name, testCase := range map[string]struct {
		body     any
		expected *apperror.Problem
	}{
		"missing":      {apitest.Body{"clientId": uuid.New()}, apperror.ErrRequired.WithField("name")},
		"blank":        {buildArea("  "), apperror.ErrRequired.WithField("name")},
		"too long":     {buildArea(strings.Repeat("a", 81)), apperror.ErrTooLong.WithField("name").WithParameters(apperror.Parameters{"limit": 80.0})},
		"wrong type":   {buildArea(7), apperror.ErrInvalid.WithField("name")},
		"U+0000":       {buildArea("a\x00b"), apperror.ErrInvalid},
		"malformed id": {apitest.Body{"clientId": "17", "name": "Tunnels"}, apperror.ErrInvalid.WithField("clientId")},
		"not JSON":     {apitest.RawBody{ContentType: "application/json", Content: []byte("{")}, apperror.ErrInvalid},
		"over 1 MB":    {buildArea(strings.Repeat("a", 1<<20)), apperror.ErrBodyTooLarge.WithParameters(apperror.Parameters{"limitMb": 1.0})},
	} {
		actual := admin.Post("/areas", testCase.body).Problem()
		actual.Title = testCase.expected.Title
		assert.Equal(t, *testCase.expected, actual, name)
	}
}

func TestUnknownRouteIsAProblemDocument(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "common.not_found", apitest.NewServer(t).Anonymous().Get("/unknown").ProblemCode())
}

func TestInternalErrorHidesTheDatabasesMessage(t *testing.T) {
	t.Parallel()
	nursery := apitest.NewServer(t).CreateOrganization()
	require.NoError(t, nursery.Server.DB.Use(context.Background()).Exec("ALTER TABLE areas RENAME TO renamed_areas").Error)

	assert.Equal(t, *apperror.ErrInternal, nursery.Admin.Get("/areas").Problem())
}

func TestRequestThatLosesADeadlockRunsAgain(t *testing.T) {
	t.Parallel()
	nursery := apitest.NewServer(t).CreateOrganization()
	// A sequence is not rolled back, so only the first attempt fails.
	require.NoError(t, nursery.Server.DB.Use(context.Background()).Exec(`CREATE SEQUENCE attempts;
		CREATE FUNCTION fail_once() RETURNS trigger LANGUAGE plpgsql AS $$
		BEGIN IF nextval('attempts') = 1 THEN RAISE deadlock_detected; END IF; RETURN NEW; END $$;
		CREATE TRIGGER fail_once BEFORE INSERT ON areas FOR EACH ROW EXECUTE FUNCTION fail_once()`).Error)

	response := nursery.Admin.Post("/areas", apitest.Body{"clientId": uuid.New(), "name": "Field"})

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestServerIsNotReadyWithoutItsDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Close())

	assert.Equal(t, http.StatusServiceUnavailable, server.Anonymous().Get("/ready").Status)
}
