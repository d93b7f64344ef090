package leave_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"growbench/server/internal/access"
	"growbench/server/internal/leave"
)

func TestCancellationRestoresTheStoredCostOnce(t *testing.T) {
	f := newFixture(t, 2400)
	request := f.worker.RecordLeave(annual, "2027-02-15", "2027-02-16")
	f.CreateHoliday("2027-02-15")

	cancelRequest(f.worker, request, "").RequireOK()
	cancelRequest(f.worker, request, "").RequireOK()

	assert.Equal(t, 2400, f.getAnnualMinutes())
	assert.Equal(t, []string{"leave.withdrawn"}, listNotificationKinds(f.supervisor))
}

func TestCancellingAPendingRequestPostsNothing(t *testing.T) {
	f := newFixture(t, 480)

	cancelRequest(f.worker, f.worker.RequestLeave(annual, "2027-02-15", "2027-02-15"), "").RequireOK()

	assert.Len(t, f.listLedger(annual), 1)
	assert.Zero(t, f.worker.GetLeaveBalance(annual).PendingMin)
}

func TestNobodyCancelsOwnLeaveThatHasBegun(t *testing.T) {
	f := newFixture(t, 960, body{"roles": []access.Role{access.Supervisor, access.Admin}})
	request := f.worker.RecordLeave(annual, "2027-02-01", "2027-02-02")

	assert.False(t, getDetail(f.worker, request).CanCancel)
	assert.Equal(t, http.StatusForbidden, cancelRequest(f.worker, request, "Back early").Status)
	assert.Zero(t, f.getAnnualMinutes())
}

func TestSupervisorCancelsBegunLeaveWithAReason(t *testing.T) {
	f := newFixture(t, 960)
	request := f.worker.RecordLeave(annual, "2027-01-29", "2027-02-01")

	assert.Equal(t, "common.required", cancelRequest(f.supervisor, request, "").ProblemCode())
	cancelRequest(f.supervisor, request, "Was ill").RequireOK()

	detail := getDetail(f.worker, request)
	assert.Equal(t, leave.Cancelled, detail.Status)
	assert.Equal(t, []string{"Was ill", "Test supervisor"}, []string{detail.CancellationReason, detail.CancellerName})
	assert.Equal(t, 960, f.getAnnualMinutes())
	assert.Contains(t, listNotificationKinds(f.worker), "leave.cancelled")
}
