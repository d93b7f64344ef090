package timesheet_test

import (
	"testing"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/timesheet"
)

const (
	firstWeek  calendar.Date = "2027-02-01"
	secondWeek calendar.Date = "2027-02-08"
)

type fixture struct {
	*apitest.Organization
	worker, supervisor *apitest.Member
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	nursery := apitest.NewServer(t).CreateOrganization()
	return fixture{nursery, nursery.CreateMember(access.Worker), nursery.CreateMember(access.Supervisor)}
}

func (f fixture) setLocalTime(localTime string) { f.Server.SetNow(apitest.ParseLocalTime(localTime)) }

func (f fixture) endFirstWeek() { f.setLocalTime("2027-02-08 09:00") }

func (f fixture) getToilMin() int { return f.worker.GetLeaveBalance(apitest.ToilLeave).Minutes }

func (f fixture) listApprovals() []timesheet.Timesheet {
	return apitest.Decode[database.Page[timesheet.Timesheet]](f.supervisor.Get("/timesheet-approvals")).Items
}

// approveAll sends every listed sheet, clean or not, so that the server decides which are approved.
func (f fixture) approveAll(sheets []timesheet.Timesheet) int {
	references := make([]apitest.Body, len(sheets))
	for index, sheet := range sheets {
		references[index] = apitest.Body{"memberId": sheet.MemberID, "weekStart": sheet.WeekStart, "recordedMin": sheet.RecordedMin}
	}
	return apitest.Decode[timesheet.BulkApproval](f.supervisor.Post("/timesheet-approvals", apitest.Body{"timesheets": references})).ApprovedCount
}

func (f fixture) approveFirstWeekAt(approvedMin int) {
	f.supervisor.ApproveTimesheet(f.worker, firstWeek, apitest.Body{"approvedMin": approvedMin, "reason": "Agreed"}).RequireOK()
}

func (f fixture) rejectFirstWeek(reason string) apitest.Response {
	return f.supervisor.Post(f.worker.GetTimesheetPath(firstWeek)+"/rejection", apitest.Body{"reason": reason})
}

func (f fixture) submitFirstWeek() apitest.Response {
	return f.worker.Post("/timesheets/"+string(firstWeek)+"/submission", nil)
}

func (f fixture) createWorkerInOtherArea() *apitest.Member {
	return f.CreateMember(access.Worker, apitest.Body{"areaIds": []uuid.UUID{f.CreateArea()}})
}
