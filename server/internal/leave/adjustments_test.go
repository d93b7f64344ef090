package leave_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"growbench/server/internal/apitest"
	"growbench/server/internal/leave"
)

// adjustBoth applies one adjustment of annual leave to the worker and the supervisor.
func (f fixture) adjustBoth(kind leave.EntryKind, minutes int, overrides ...body) apitest.Response {
	input := f.worker.BuildAdjustmentBody(kind, annual, minutes, body{"memberIds": []uuid.UUID{f.worker.ID, f.supervisor.ID}})
	return f.Admin.Post("/leave-adjustments", apitest.Merge(input, overrides...))
}

func (f fixture) listBothBalances() []int {
	return []int{f.getAnnualMinutes(), f.supervisor.GetLeaveBalance(annual).Minutes}
}

func TestRepeatedGrantForManyIsPostedOnce(t *testing.T) {
	f := newFixture(t, 60)
	clientID := body{"clientId": uuid.New()}

	for range 2 {
		result := apitest.Decode[leave.LeaveAdjustmentResult](f.adjustBoth(leave.GrantEntry, 480, clientID))
		assert.Equal(t, leave.LeaveAdjustmentResult{MemberCount: 2, TotalMin: 960}, result)
	}

	assert.Equal(t, []int{540, 480}, f.listBothBalances())
	assert.Equal(t, "Admin", f.listLedger(annual)[0].ActorName)
}

func TestBalanceIsShownAgainstTheBalanceAfterTheLatestGrant(t *testing.T) {
	f := newFixture(t, 960)
	f.worker.RecordLeave(annual, "2027-02-15", "2027-02-15")
	f.worker.AdjustLeave(leave.GrantEntry, annual, 2400)
	f.worker.AdjustLeave(leave.CorrectionEntry, annual, -80)

	balance := f.worker.GetLeaveBalance(annual)

	assert.Equal(t, []int{2800, 2880}, []int{balance.Minutes, balance.GrantedMin})
}

func TestPayoutAboveOneBalanceChangesNobody(t *testing.T) {
	f := newFixture(t, 960)

	problem := f.adjustBoth(leave.PayoutEntry, 60).Problem()

	assert.EqualValues(t, "leave.deduction_over_balance", problem.Code)
	assert.Equal(t, "Test supervisor", problem.Parameters["memberName"])
	assert.Equal(t, []int{960, 0}, f.listBothBalances())
}

func TestExpiryAboveALimitLeavesSmallerBalancesAlone(t *testing.T) {
	f := newFixture(t, 960)
	f.supervisor.AdjustLeave(leave.GrantEntry, annual, 100)

	f.adjustBoth(leave.ExpiryEntry, 0, body{"remainingMin": 240}).RequireOK()

	assert.Equal(t, []int{240, 100}, f.listBothBalances())
	assert.Equal(t, "leave.nothing_to_deduct", f.adjustBoth(leave.ExpiryEntry, 0, body{"remainingMin": 240}).ProblemCode())
}

func TestInvalidAdjustmentsNameTheirField(t *testing.T) {
	f := newFixture(t, 960)

	assert.Equal(t, "minutes", f.adjustBoth(leave.GrantEntry, -60).Problem().Field)
	assert.Equal(t, "minutes", f.adjustBoth(leave.PayoutEntry, 0).Problem().Field)
	assert.Equal(t, "note", f.adjustBoth(leave.CorrectionEntry, 60, body{"note": " "}).Problem().Field)
	assert.Equal(t, "remainingMin", f.adjustBoth(leave.GrantEntry, 0, body{"remainingMin": 0}).Problem().Field)
	assert.Equal(t, "leaveTypeId", f.adjustBoth(leave.GrantEntry, 60, body{"leaveTypeId": f.GetLeaveTypeID(unpaid)}).Problem().Field)
}

func TestMemberOfAnotherOrganizationCannotBeAdjusted(t *testing.T) {
	f := newFixture(t, 0)

	response := f.adjustBoth(leave.GrantEntry, 60, body{"memberIds": []uuid.UUID{f.worker.ID, f.Server.CreateOrganization().Admin.ID}})

	assert.Equal(t, http.StatusNotFound, response.Status)
	assert.Zero(t, f.getAnnualMinutes())
}
