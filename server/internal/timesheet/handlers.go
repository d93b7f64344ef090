package timesheet

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/endpoint"
)

// WeekPath names a member's week. It is exported because Huma skips the fields of unexported embedded types.
type WeekPath struct {
	MemberID  uuid.UUID     `path:"memberId"`
	WeekStart calendar.Date `path:"weekStart" doc:"Any date of the week."`
}

type weekRequest[Body any] struct {
	WeekPath
	Body Body
}

// PendingTimesheetCount is the number of sheets that wait for the caller.
type PendingTimesheetCount struct {
	Count int `json:"count" doc:"At most 100."`
}

// RegisterRoutes adds the operations for timesheets, their approval and members' reports.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	s.registerMemberRoutes(router)
	s.registerApproverRoutes(router)
}

func (s *Service) registerMemberRoutes(router *endpoint.Router) {
	const permission = access.RecordTime
	tags := []string{"Timesheets"}
	endpoint.Register(router, endpoint.Operation{ID: "listTimesheets", Route: "GET /members/{memberId}/timesheets", Permission: permission, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			MemberID uuid.UUID `path:"memberId"`
			database.PageRequest
		}) (database.Page[Timesheet], error) {
			return s.ListWeeks(ctx, actor, input.MemberID, input.PageRequest)
		})
	endpoint.Register(router, endpoint.Operation{ID: "getTimesheet", Route: "GET /members/{memberId}/timesheets/{weekStart}", Permission: permission, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *WeekPath) (TimesheetDetail, error) {
			return s.GetWeek(ctx, actor, input.MemberID, input.WeekStart)
		})
	endpoint.Register(router, endpoint.Operation{ID: "submitTimesheet", Route: "POST /timesheets/{weekStart}/submission", Permission: permission, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			WeekStart calendar.Date `path:"weekStart" doc:"Any date of the week."`
		}) (endpoint.Empty, error) {
			return endpoint.Empty{}, s.Submit(ctx, actor, input.WeekStart)
		})
	endpoint.Register(router, endpoint.Operation{ID: "createTimeReport", Route: "POST /time-reports", Permission: permission, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body TimeReportInput }) (TimeReport, error) {
			return s.CreateReport(ctx, actor, input.Body)
		})
}

func (s *Service) registerApproverRoutes(router *endpoint.Router) {
	const permission = access.ManageTime
	readTags := []string{"Approvals"}
	tags := []string{"Timesheets", "Approvals", "Board", "Leave", "Payroll"}
	endpoint.Register(router, endpoint.Operation{ID: "listTimesheetApprovals", Route: "GET /timesheet-approvals", Permission: permission, Tags: readTags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			IsRejected bool `query:"isRejected"`
			database.PageRequest
		}) (database.Page[Timesheet], error) {
			return s.ListApprovals(ctx, actor, input.IsRejected, input.PageRequest)
		})
	endpoint.Register(router, endpoint.Operation{ID: "getPendingTimesheetCount", Route: "GET /timesheet-approvals/count", Permission: permission, Tags: readTags},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) (PendingTimesheetCount, error) {
			count, err := countPendingForBadge(s.db.Use(ctx), actor)
			return PendingTimesheetCount{Count: count}, err
		})
	endpoint.Register(router, endpoint.Operation{ID: "approveCleanTimesheets", Route: "POST /timesheet-approvals", Permission: permission, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body BulkApprovalInput }) (BulkApproval, error) {
			return s.ApproveClean(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "approveTimesheet", Route: "POST /members/{memberId}/timesheets/{weekStart}/approval", Permission: permission, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *weekRequest[TimesheetApprovalInput]) (endpoint.Empty, error) {
			return endpoint.Empty{}, s.Approve(ctx, actor, input.MemberID, input.WeekStart, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "rejectTimesheet", Route: "POST /members/{memberId}/timesheets/{weekStart}/rejection", Permission: permission, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *weekRequest[TimesheetRejectionInput]) (endpoint.Empty, error) {
			return endpoint.Empty{}, s.Reject(ctx, actor, input.MemberID, input.WeekStart, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "resolveTimeReport", Route: "POST /time-reports/{reportId}/resolution", Permission: permission, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			ReportID uuid.UUID `path:"reportId"`
			Body     TimeReportResolutionInput
		}) (TimeReport, error) {
			return s.ResolveReport(ctx, actor, input.ReportID, input.Body)
		})
}
