package leave_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"growbench/server/internal/leave"
)

func TestRepeatedReversalRestoresAPayoutOnce(t *testing.T) {
	f := newFixture(t, 960)
	f.worker.AdjustLeave(leave.PayoutEntry, annual, 300)
	payout := f.listLedger(annual)[0]

	for range 2 {
		f.ReverseLeaveEntry(payout).RequireOK()
	}

	assert.Equal(t, 960, f.getAnnualMinutes())
}

func TestReversedEntryStaysInTheLedger(t *testing.T) {
	f := newFixture(t, 960)
	f.worker.AdjustLeave(leave.ExpiryEntry, annual, 300)

	f.ReverseLeaveEntry(f.listLedger(annual)[0]).RequireOK()

	var rows [][]any
	for _, item := range f.listLedger(annual) {
		rows = append(rows, []any{item.Kind, item.Minutes, item.IsReversed, item.CanReverse})
	}
	assert.Equal(t, [][]any{{leave.ReversalEntry, 300, false, false}, {leave.ExpiryEntry, -300, true, false}, {leave.GrantEntry, 960, false, true}}, rows)
}

func TestReversedGrantIsSubtractedFromGrantedMin(t *testing.T) {
	f := newFixture(t, 960)
	f.worker.AdjustLeave(leave.GrantEntry, annual, 96000)

	f.ReverseLeaveEntry(f.listLedger(annual)[0]).RequireOK()

	assert.Equal(t, 960, f.worker.GetLeaveBalance(annual).GrantedMin)
}

func TestApprovedLeaveCannotBeReversed(t *testing.T) {
	f := newFixture(t, 960)
	f.worker.RecordLeave(annual, "2027-02-15", "2027-02-15")

	assert.Equal(t, "leave.not_reversible", f.ReverseLeaveEntry(f.listLedger(annual)[0]).ProblemCode())
}

func TestEntryOfAnotherOrganizationCannotBeReversed(t *testing.T) {
	f := newFixture(t, 960)

	assert.Equal(t, http.StatusNotFound, f.Server.CreateOrganization().ReverseLeaveEntry(f.listLedger(annual)[0]).Status)
}
