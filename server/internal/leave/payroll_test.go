package leave_test

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/leave"
)

func (f fixture) postToil(ctx context.Context, changeMinutes ...int) error {
	var changes []leave.ToilChange
	for _, minutes := range changeMinutes {
		changes = append(changes, leave.ToilChange{MemberID: f.worker.ID, WeekStart: "2027-01-25", Minutes: minutes})
	}
	return f.Server.Leave.PostToil(ctx, &access.Principal{Now: f.Server.Now(), OrgID: f.ID, MemberID: f.supervisor.ID}, changes...)
}

func TestToilDifferenceMayTakeTheBalanceBelowZero(t *testing.T) {
	f := newFixture(t, 0)

	require.NoError(t, f.postToil(t.Context(), 120, 0, -150))

	assert.Equal(t, -30, f.worker.GetLeaveBalance(apitest.ToilLeave).Minutes)
	assert.Len(t, f.listLedger(apitest.ToilLeave), 2)
}

func TestToilRollsBackWithTheCallersTransaction(t *testing.T) {
	f := newFixture(t, 0)
	errAborted := errors.New("aborted")

	err := f.Server.DB.Transact(t.Context(), func(ctx context.Context) error { return errors.Join(f.postToil(ctx, 120), errAborted) })

	require.EqualError(t, err, errAborted.Error())
	assert.Zero(t, f.worker.GetLeaveBalance(apitest.ToilLeave).Minutes)
}

func TestApprovedLeaveIsListedPerDateWithinTheRange(t *testing.T) {
	f := newFixture(t, 4800)
	f.worker.RecordLeave(annual, "2027-02-12", "2027-02-15")
	for range 2 {
		f.worker.RecordLeave(annual, "2027-02-16", "2027-02-16", body{"partDayMin": 60})
	}
	f.worker.RequestLeave(annual, "2027-02-17", "2027-02-17")
	cancelRequest(f.worker, f.worker.RecordLeave(annual, "2027-02-18", "2027-02-18"), "").RequireOK()

	days, err := f.Server.Leave.ListApprovedLeave(t.Context(), f.ID, "2027-02-15", "2027-02-21")

	require.NoError(t, err)
	assert.Equal(t, []leave.MemberLeaveDay{
		{MemberID: f.worker.ID, LeaveTypeID: f.GetLeaveTypeID(annual), Date: "2027-02-15", Minutes: 480},
		{MemberID: f.worker.ID, LeaveTypeID: f.GetLeaveTypeID(annual), Date: "2027-02-16", Minutes: 120},
	}, days)
}

func TestPayoutsAreListedWithoutExpiries(t *testing.T) {
	f := newFixture(t, 960)
	f.worker.AdjustLeave(leave.PayoutEntry, annual, 300)
	f.worker.AdjustLeave(leave.ExpiryEntry, annual, 60)

	payouts, err := f.Server.Leave.ListPayouts(t.Context(), f.ID, "2027-02-01", "2027-02-07")

	require.NoError(t, err)
	assert.Equal(t, []leave.MemberLeaveDay{{MemberID: f.worker.ID, LeaveTypeID: f.GetLeaveTypeID(annual), Date: "2027-02-01", Minutes: 300}}, payouts)
}
