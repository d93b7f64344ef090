package leave_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/leave"
)

func TestApprovalDeductsTheCostAndNotifiesTheMember(t *testing.T) {
	f := newFixture(t, 2400)

	approveRequest(f.supervisor, f.worker.RequestLeave(annual, "2027-02-15", "2027-02-16")).RequireOK()

	balance := f.worker.GetLeaveBalance(annual)
	assert.Equal(t, []int{1440, 0, 2400}, []int{balance.Minutes, balance.PendingMin, balance.GrantedMin})
	assert.Equal(t, []string{"leave.approved"}, listNotificationKinds(f.worker))
}

func TestConcurrentApprovalsDeductOnce(t *testing.T) {
	f := newFixture(t, 2400)
	request := f.worker.RequestLeave(annual, "2027-02-15", "2027-02-15")
	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.Equal(t, http.StatusOK, approveRequest(f.supervisor, request).Status) })
	}
	group.Wait()

	assert.Equal(t, 1920, f.getAnnualMinutes())
}

func TestApprovalChecksTheBalanceAgain(t *testing.T) {
	f := newFixture(t, 480)
	request := f.worker.RequestLeave(annual, "2027-02-15", "2027-02-15")
	f.worker.AdjustLeave(leave.ExpiryEntry, annual, 1)

	assert.Equal(t, "leave.insufficient_balance", approveRequest(f.supervisor, request).ProblemCode())
	assert.Equal(t, leave.Pending, getDetail(f.worker, request).Status)
}

func TestRejectionNeedsAReason(t *testing.T) {
	f := newFixture(t, 480)

	problem := rejectRequest(f.supervisor, f.worker.RequestLeave(annual, "2027-02-15", "2027-02-15"), " ").Problem()

	assert.Equal(t, []string{"common.required", "reason"}, []string{string(problem.Code), problem.Field})
}

func TestRejectionTellsTheMemberWhyAndKeepsTheBalance(t *testing.T) {
	f := newFixture(t, 480)
	request := f.worker.RequestLeave(annual, "2027-02-15", "2027-02-15")

	rejectRequest(f.supervisor, request, "Peak week").RequireOK()

	detail := getDetail(f.worker, request)
	assert.Equal(t, []string{"Peak week", "Test supervisor"}, []string{detail.RejectionReason, detail.DeciderName})
	assert.Equal(t, 480, f.getAnnualMinutes())
	assert.Equal(t, []string{"leave.rejected"}, listNotificationKinds(f.worker))
}

func TestCancelledRequestCannotBeApproved(t *testing.T) {
	f := newFixture(t, 480)
	request := f.worker.RequestLeave(annual, "2027-02-15", "2027-02-15")
	cancelRequest(f.worker, request, "").RequireOK()

	assert.Equal(t, "leave.already_decided", approveRequest(f.supervisor, request).ProblemCode())
}

func TestSupervisorWhoIsAdminCannotDecideOrRecordOwnLeave(t *testing.T) {
	f := newFixture(t, 960, body{"roles": []access.Role{access.Supervisor, access.Admin}})
	request := f.worker.RequestLeave(annual, "2027-02-15", "2027-02-15")

	assert.Equal(t, http.StatusForbidden, approveRequest(f.worker, request).Status)
	assert.Equal(t, http.StatusForbidden, rejectRequest(f.worker, request, "No").Status)
	assert.Equal(t, http.StatusForbidden, f.worker.Post("/members/"+f.worker.ID.String()+"/leave", f.BuildLeaveBody(annual, "2027-02-16", "2027-02-16")).Status)
	assert.Equal(t, leave.Pending, getDetail(f.worker, request).Status)
	assert.Equal(t, 960, f.getAnnualMinutes())
	assert.Empty(t, getRequestPage(f.worker, "/leave-approvals").Items)
}

func TestSupervisorOfAnotherAreaNeitherSeesNorDecides(t *testing.T) {
	f := newFixture(t, 960)
	request := f.worker.RequestLeave(annual, "2027-02-15", "2027-02-15")
	outsider := f.CreateMember(access.Supervisor, body{"areaIds": []uuid.UUID{f.CreateArea()}})

	assert.Len(t, getRequestPage(f.supervisor, "/leave-approvals").Items, 1)
	assert.Equal(t, 1, apitest.Decode[leave.PendingLeaveCount](f.supervisor.Get("/leave-approvals/count")).Count)
	assert.Empty(t, getRequestPage(outsider, "/leave-approvals").Items)
	assert.Zero(t, apitest.Decode[leave.PendingLeaveCount](outsider.Get("/leave-approvals/count")).Count)
	assert.Equal(t, http.StatusForbidden, approveRequest(outsider, request).Status)
	assert.Equal(t, http.StatusForbidden, outsider.Post("/members/"+f.worker.ID.String()+"/leave", f.BuildLeaveBody(annual, "2027-02-16", "2027-02-16")).Status)
}

func TestRequestShowsWhoElseInTheAreaIsAway(t *testing.T) {
	f := newFixture(t, 0)
	colleague := f.CreateMember(access.Worker, body{"displayName": "Ion"})
	overlapping := colleague.RecordLeave(apitest.SickLeave, "2027-02-10", "2027-02-15")
	colleague.RecordLeave(unpaid, "2027-02-18", "2027-02-19")
	f.CreateMember(access.Worker, body{"areaIds": []uuid.UUID{f.CreateArea()}}).RecordLeave(unpaid, "2027-02-15", "2027-02-15")
	request := f.worker.RequestLeave(unpaid, "2027-02-15", "2027-02-17")

	expected := []leave.LeaveAbsence{{RequestID: overlapping.ID, MemberID: colleague.ID, MemberName: "Ion", From: "2027-02-10", To: "2027-02-15"}}
	assert.Equal(t, expected, getRequestPage(f.Admin, "/leave-approvals").Items[0].Absences)
	assert.Equal(t, expected, getDetail(f.supervisor, request).Absences)
	assert.Empty(t, getDetail(f.worker, request).Absences)
}

func TestUpcomingListHoldsApprovedLeaveThatHasNotEnded(t *testing.T) {
	f := newFixture(t, 0)
	f.worker.RecordLeave(unpaid, "2027-01-25", "2027-01-26")
	current := f.worker.RecordLeave(unpaid, "2027-01-29", "2027-02-01")
	f.worker.RequestLeave(unpaid, "2027-02-15", "2027-02-15")

	items := getRequestPage(f.supervisor, "/leave-approvals?status=approved").Items

	require.Len(t, items, 1)
	assert.Equal(t, current.ID, items[0].ID)
}

func TestRecordedPastLeaveIsApprovedAtOnce(t *testing.T) {
	f := newFixture(t, 960)

	request := f.worker.RecordLeave(annual, "2027-01-25", "2027-01-25")

	assert.Equal(t, leave.Approved, request.Status)
	assert.Equal(t, 480, f.getAnnualMinutes())
	assert.Equal(t, []string{"leave.recorded"}, listNotificationKinds(f.worker))
}

func TestRecordedLeaveRespectsPendingRequests(t *testing.T) {
	f := newFixture(t, 480)
	f.worker.RequestLeave(annual, "2027-02-15", "2027-02-15")

	response := f.supervisor.Post("/members/"+f.worker.ID.String()+"/leave", f.BuildLeaveBody(annual, "2027-01-25", "2027-01-25"))

	assert.Equal(t, "leave.insufficient_balance", response.ProblemCode())
}

func TestNewRequestRefreshesTheSupervisorsPhone(t *testing.T) {
	f := newFixture(t, 0)
	socket := f.supervisor.ConnectSocket()

	f.worker.RequestLeave(unpaid, "2027-02-15", "2027-02-15")

	assert.Contains(t, socket.WaitForEvent("data:changed")["tags"], "Leave")
}
