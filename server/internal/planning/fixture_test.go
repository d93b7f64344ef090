package planning_test

import (
	"testing"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
	"growbench/server/internal/planning"
)

const (
	yesterday calendar.Date = "2027-01-31"
	today     calendar.Date = "2027-02-01"
	tomorrow  calendar.Date = "2027-02-02"
)

type fixture struct {
	*apitest.Organization
	supervisor, marta, ion *apitest.Member
}

func createFixture(t *testing.T) fixture {
	t.Parallel()
	nursery := apitest.NewServer(t).CreateOrganization()
	return fixture{
		Organization: nursery,
		supervisor:   nursery.CreateMember(access.Supervisor, apitest.Body{"displayName": "Sanne"}),
		marta:        nursery.CreateMember(access.Worker, apitest.Body{"displayName": "Marta"}),
		ion:          nursery.CreateMember(access.Worker, apitest.Body{"displayName": "Ion"}),
	}
}

func (f fixture) createOtherAreaMember(role access.Role) *apitest.Member {
	return f.CreateMember(role, apitest.Body{"areaIds": []uuid.UUID{f.CreateArea()}})
}

func (f fixture) publishAssignment(date calendar.Date, members ...*apitest.Member) planning.Assignment {
	assignment := f.CreateAssignment(date, listIDs(members...))
	f.PublishPlan(date)
	return assignment
}

func (f fixture) updateAssignment(assignment planning.Assignment, overrides apitest.Body) apitest.Response {
	return f.supervisor.Put("/assignments/"+assignment.ID.String(), apitest.Merge(apitest.Body{
		"baseRevision": assignment.Revision, "activityTypeId": assignment.ActivityTypeID, "memberIds": assignment.MemberIDs,
		"start": assignment.Start, "durationMin": assignment.DurationMin,
	}, overrides))
}

func (f fixture) cancelAssignment(assignment planning.Assignment, reason string) apitest.Response {
	return f.supervisor.Post("/assignments/"+assignment.ID.String()+"/cancellation", apitest.Body{"baseRevision": assignment.Revision, "reason": reason})
}

func (f fixture) deactivateMember(member *apitest.Member) {
	f.Admin.Post("/members/"+member.ID.String()+"/deactivation", apitest.Body{"reason": "Season ended"}).RequireOK()
}

func listIDs(members ...*apitest.Member) (ids []uuid.UUID) {
	for _, member := range members {
		ids = append(ids, member.ID)
	}
	return ids
}

func listNotificationKinds(member *apitest.Member) (kinds []string) {
	for _, notification := range member.ListNotifications() {
		kinds = append(kinds, notification.Kind)
	}
	return kinds
}
