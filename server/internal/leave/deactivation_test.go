package leave_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"growbench/server/internal/apitest"
)

func (f fixture) deactivateWorker(localTime string) {
	f.Server.SetNow(apitest.ParseLocalTime(localTime))
	f.Admin.Post("/members/"+f.worker.ID.String()+"/deactivation", body{"reason": "Season ended"}).RequireOK()
}

// describeRequests returns the worker's requests, latest dates first.
func (f fixture) describeRequests() (descriptions []string) {
	for _, request := range getRequestPage(f.Admin, "/leave-requests?memberId="+f.worker.ID.String()).Items {
		descriptions = append(descriptions, fmt.Sprintf("%s %s %d %s", request.From, request.To, request.Minutes, request.Status))
	}
	return descriptions
}

func TestDeactivationCancelsLaterLeaveAndRestoresItsCost(t *testing.T) {
	f := newFixture(t, 4800)
	f.worker.RecordLeave(annual, "2027-02-05", "2027-02-07")
	f.worker.RecordLeave(annual, "2027-02-15", "2027-02-16")
	f.worker.RequestLeave(annual, "2027-02-22", "2027-02-22")

	f.deactivateWorker("2027-02-05 16:00")

	assert.Equal(t, []string{"2027-02-22 2027-02-22 480 cancelled", "2027-02-15 2027-02-16 960 cancelled", "2027-02-05 2027-02-07 480 approved"}, f.describeRequests())
	assert.Equal(t, 4320, f.listLedger(annual)[0].BalanceMin)
}

func TestDeactivationDuringLeaveKeepsTheDaysUpToIt(t *testing.T) {
	f := newFixture(t, 4800)
	f.worker.RecordLeave(annual, "2027-02-01", "2027-02-05")

	f.deactivateWorker("2027-02-02 00:30")

	assert.Equal(t, []string{"2027-02-03 2027-02-05 1440 cancelled", "2027-02-01 2027-02-02 960 approved"}, f.describeRequests())
	assert.Equal(t, 3840, f.listLedger(annual)[0].BalanceMin)
}

func TestCancellingLeaveShortenedByDeactivationRestoresOnlyTheRest(t *testing.T) {
	f := newFixture(t, 4800)
	request := f.worker.RecordLeave(annual, "2027-02-01", "2027-02-05")
	f.deactivateWorker("2027-02-02 12:00")

	cancelRequest(f.supervisor, request, "Worked after all").RequireOK()

	assert.Equal(t, 4800, f.listLedger(annual)[0].BalanceMin)
}

func TestLeaveIsRecordedOnlyUpToTheDayOfDeactivation(t *testing.T) {
	f := newFixture(t, 4800)
	f.deactivateWorker("2027-02-02 00:30")
	path := "/members/" + f.worker.ID.String() + "/leave"

	assert.Equal(t, "leave.after_deactivation", f.supervisor.Post(path, f.BuildLeaveBody(annual, "2027-02-01", "2027-02-03")).ProblemCode())
	f.supervisor.Post(path, f.BuildLeaveBody(annual, "2027-02-01", "2027-02-02")).RequireOK()
}
