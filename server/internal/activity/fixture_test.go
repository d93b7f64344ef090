package activity_test

import (
	"testing"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/activity"
	"growbench/server/internal/apitest"
)

type fixture struct {
	*apitest.Organization
	supervisor, marta, ion *apitest.Member
}

// createFixture sets the clock to 16:00 on 2027-02-01.
func createFixture(t *testing.T) fixture {
	t.Parallel()
	nursery := apitest.NewServer(t).CreateOrganization()
	nursery.Server.SetNow(apitest.ParseLocalTime("2027-02-01 16:00"))
	return fixture{
		Organization: nursery,
		supervisor:   nursery.CreateMember(access.Supervisor),
		marta:        nursery.CreateMember(access.Worker, apitest.Body{"displayName": "Marta"}),
		ion:          nursery.CreateMember(access.Worker, apitest.Body{"displayName": "Ion"}),
	}
}

func buildPeriod(start, end string) apitest.Body {
	return apitest.Body{"start": apitest.ParseLocalTime("2027-02-01 " + start), "end": apitest.ParseLocalTime("2027-02-01 " + end)}
}

func (f fixture) postEntry(member *apitest.Member, overrides ...apitest.Body) apitest.Response {
	return member.Post("/activity-entries", f.BuildActivityEntryBody(overrides...))
}

func (f fixture) buildCrewBody() apitest.Body {
	return apitest.Body{"memberIds": []uuid.UUID{f.marta.ID, f.ion.ID}}
}

func listRecentEntries(member *apitest.Member) []activity.ActivityEntryDetail {
	return apitest.Decode[[]activity.ActivityEntryDetail](member.Get("/me/activity-entries"))
}
