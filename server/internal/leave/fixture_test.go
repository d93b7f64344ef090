package leave_test

import (
	"testing"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/database"
	"growbench/server/internal/leave"
)

const (
	annual = apitest.AnnualLeave
	unpaid = apitest.UnpaidLeave
)

type body = apitest.Body

// fixture is an organization with a worker and a supervisor in one area. Today is Monday 2027-02-01.
type fixture struct {
	*apitest.Organization
	worker, supervisor *apitest.Member
}

func newFixture(t *testing.T, annualMin int, workerOverrides ...body) fixture {
	t.Parallel()
	nursery := apitest.NewServer(t).CreateOrganization()
	created := fixture{nursery, nursery.CreateMember(access.Worker, workerOverrides...), nursery.CreateMember(access.Supervisor)}
	if annualMin > 0 {
		created.worker.AdjustLeave(leave.GrantEntry, annual, annualMin)
	}
	return created
}

func (f fixture) postRequest(typeName, from, to string, overrides ...body) apitest.Response {
	return f.worker.Post("/leave-requests", f.BuildLeaveBody(typeName, from, to, overrides...))
}

func (f fixture) getAnnualMinutes() int { return f.worker.GetLeaveBalance(annual).Minutes }

func (f fixture) listLedger(typeName string) []leave.LeaveLedgerItem {
	return f.worker.ListLeaveLedger(typeName)
}

func getRequestPath(request leave.LeaveRequest) string {
	return "/leave-requests/" + request.ID.String()
}

func getDetail(actor *apitest.Member, request leave.LeaveRequest) leave.LeaveRequestDetail {
	return apitest.Decode[leave.LeaveRequestDetail](actor.Get(getRequestPath(request)))
}

func approveRequest(actor *apitest.Member, request leave.LeaveRequest) apitest.Response {
	return actor.Post(getRequestPath(request)+"/approval", nil)
}

func rejectRequest(actor *apitest.Member, request leave.LeaveRequest, reason string) apitest.Response {
	return actor.Post(getRequestPath(request)+"/rejection", body{"reason": reason})
}

func cancelRequest(actor *apitest.Member, request leave.LeaveRequest, reason string) apitest.Response {
	return actor.Post(getRequestPath(request)+"/cancellation", body{"reason": reason})
}

func getRequestPage(actor *apitest.Member, path string) database.Page[leave.LeaveRequestSummary] {
	return apitest.Decode[database.Page[leave.LeaveRequestSummary]](actor.Get(path))
}

func listNotificationKinds(member *apitest.Member) (kinds []string) {
	for _, notification := range member.ListNotifications() {
		kinds = append(kinds, notification.Kind)
	}
	return kinds
}
