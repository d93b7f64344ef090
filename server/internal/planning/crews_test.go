package planning_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/planning"
)

func TestSupervisorSeesOnlyCrewsWithTheirMembers(t *testing.T) {
	f := createFixture(t)
	ownCrew := f.CreateCrew(f.marta.ID)
	f.CreateCrew(f.createOtherAreaMember(access.Worker).ID)

	crews := apitest.Decode[[]planning.Crew](f.supervisor.Get("/crews"))

	require.Len(t, crews, 1)
	assert.Equal(t, ownCrew.ID, crews[0].ID)
}

func TestSupervisorCannotRemoveAnotherAreasMemberFromACrew(t *testing.T) {
	f := createFixture(t)
	crew := f.CreateCrew(f.marta.ID, f.createOtherAreaMember(access.Worker).ID)

	response := f.supervisor.Put("/crews/"+crew.ID.String(), apitest.Body{"name": crew.Name, "memberIds": listIDs(f.marta), "isArchived": false})

	assert.Equal(t, http.StatusForbidden, response.Status)
}

func TestCrewNamesAreUnique(t *testing.T) {
	f := createFixture(t)

	response := f.supervisor.Post("/crews", apitest.Body{"clientId": uuid.New(), "name": f.CreateCrew(f.ion.ID).Name, "memberIds": listIDs(f.marta)})

	assert.Equal(t, "name", response.Problem().Field)
}

func TestDeactivatedMemberLeavesCrews(t *testing.T) {
	f := createFixture(t)
	f.CreateCrew(f.marta.ID, f.ion.ID)

	f.deactivateMember(f.ion)

	assert.ElementsMatch(t, listIDs(f.marta), apitest.Decode[[]planning.Crew](f.supervisor.Get("/crews"))[0].MemberIDs)
}
