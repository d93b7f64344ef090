package timesheet_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
)

func (f fixture) setContractMin(contractMin *int) {
	body := f.BuildMemberBody(access.Worker, apitest.Body{"contractMin": contractMin})
	if contractMin == nil {
		delete(body, "contractMin")
	}
	f.Admin.Put("/members/"+f.worker.ID.String(), body).RequireOK()
}

func TestApprovingAgainPostsOnlyTheDifference(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2520)
	f.worker.RecordWeek(secondWeek, 2490)

	f.supervisor.ApproveTimesheet(f.worker, firstWeek).RequireOK()
	f.supervisor.ApproveTimesheet(f.worker, secondWeek).RequireOK()
	assert.Equal(t, 210, f.getToilMin())

	f.supervisor.ApproveTimesheet(f.worker, secondWeek).RequireOK()
	assert.Equal(t, 210, f.getToilMin())

	f.supervisor.ApproveTimesheet(f.worker, secondWeek, apitest.Body{"approvedMin": 2400, "reason": "Breaks"}).RequireOK()
	assert.Equal(t, 120, f.getToilMin())
}

func TestConcurrentApprovalsBankOnce(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2520)

	var group sync.WaitGroup
	for _, approver := range []*apitest.Member{f.supervisor, f.Admin, f.supervisor, f.Admin} {
		group.Go(func() { approver.ApproveTimesheet(f.worker, firstWeek) })
	}
	group.Wait()

	assert.Equal(t, 120, f.getToilMin())
	assert.Len(t, f.worker.GetTimesheetDetail(firstWeek).History, 1)
}

func TestApprovingLowerMayTakeTheBalanceBelowZero(t *testing.T) {
	f := newFixture(t)
	f.approveFirstWeekAt(2880)
	f.worker.RecordLeave(apitest.ToilLeave, "2027-02-08", "2027-02-08")

	f.approveFirstWeekAt(2300)

	assert.Equal(t, -480, f.getToilMin())
}

func TestSheetKeepsTheContractOfItsFirstApproval(t *testing.T) {
	f := newFixture(t)
	f.approveFirstWeekAt(2460)
	f.setContractMin(new(1200))

	f.approveFirstWeekAt(2490)

	assert.Equal(t, 90, f.getToilMin())
}

func TestMemberWithoutAContractEarnsNoTimeOffInLieu(t *testing.T) {
	f := newFixture(t)
	f.setContractMin(nil)

	f.approveFirstWeekAt(3000)

	assert.Zero(t, f.getToilMin())
}

func TestNothingIsBankedWhileTheLeaveModuleIsOff(t *testing.T) {
	f := newFixture(t)
	f.UpdateSettings(apitest.Body{"modules": []access.Module{access.TimeModule}})

	f.approveFirstWeekAt(3000)

	assert.Zero(t, f.worker.GetTimesheet(firstWeek).BankedMin)
}
