package leave

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/endpoint"
)

var (
	leaveTags   = []string{"Leave"}
	requestTags = []string{"Leave", "Approvals", "Board", "Plans", "Timesheets"}
)

// MemberFilter selects whose leave an operation reads.
type MemberFilter struct {
	MemberID uuid.UUID `query:"memberId" doc:"A member whom the caller supervises. Defaults to the caller."`
}

// PendingLeaveCount is the number of requests that the caller can decide.
type PendingLeaveCount struct {
	Count int `json:"count"`
}

type requestPath struct {
	RequestID uuid.UUID `path:"requestId"`
}

type reasonRequest struct {
	RequestID uuid.UUID `path:"requestId"`
	Body      LeaveReasonInput
}

// RegisterRoutes adds the operations for leave types, holidays, balances and requests.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	s.registerTypeRoutes(router)
	s.registerHolidayRoutes(router)
	s.registerBalanceRoutes(router)
	s.registerRequestRoutes(router)
	s.registerApprovalRoutes(router)
}

func (s *Service) registerTypeRoutes(router *endpoint.Router) {
	endpoint.Register(router, endpoint.Operation{ID: "listLeaveTypes", Route: "GET /leave-types", Permission: access.RequestLeave, Tags: []string{"LeaveTypes"}},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) ([]LeaveType, error) {
			return s.ListTypes(ctx, actor.OrgID)
		})
	tags := []string{"LeaveTypes", "Leave"}
	endpoint.Register(router, endpoint.Operation{ID: "createLeaveType", Route: "POST /leave-types", Permission: access.AdministerLeave, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body CreateLeaveTypeInput }) (LeaveType, error) {
			return s.CreateType(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "updateLeaveType", Route: "PUT /leave-types/{leaveTypeId}", Permission: access.AdministerLeave, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			LeaveTypeID uuid.UUID `path:"leaveTypeId"`
			Body        UpdateLeaveTypeInput
		}) (LeaveType, error) {
			return s.UpdateType(ctx, actor, input.LeaveTypeID, input.Body)
		})
}

func (s *Service) registerHolidayRoutes(router *endpoint.Router) {
	endpoint.Register(router, endpoint.Operation{ID: "listHolidays", Route: "GET /holidays", Permission: access.RequestLeave, Tags: leaveTags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			From calendar.Date `query:"from" required:"true"`
			To   calendar.Date `query:"to" required:"true"`
		}) ([]Holiday, error) {
			return s.ListHolidays(ctx, actor.OrgID, input.From, input.To)
		})
	tags := []string{"Leave", "Timesheets"}
	endpoint.Register(router, endpoint.Operation{ID: "createHoliday", Route: "POST /holidays", Permission: access.AdministerLeave, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body CreateHolidayInput }) (Holiday, error) {
			return s.CreateHoliday(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "updateHoliday", Route: "PUT /holidays/{holidayId}", Permission: access.AdministerLeave, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			HolidayID uuid.UUID `path:"holidayId"`
			Body      UpdateHolidayInput
		}) (Holiday, error) {
			return s.UpdateHoliday(ctx, actor, input.HolidayID, input.Body)
		})
}

func (s *Service) registerBalanceRoutes(router *endpoint.Router) {
	endpoint.Register(router, endpoint.Operation{ID: "listLeaveBalances", Route: "GET /leave-balances", Permission: access.RequestLeave, Tags: leaveTags},
		func(ctx context.Context, actor *access.Principal, input *MemberFilter) ([]LeaveBalanceSummary, error) {
			return s.ListBalances(ctx, actor, input.MemberID)
		})
	endpoint.Register(router, endpoint.Operation{ID: "listLeaveLedger", Route: "GET /leave-types/{leaveTypeId}/ledger", Permission: access.RequestLeave, Tags: leaveTags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			LeaveTypeID uuid.UUID `path:"leaveTypeId"`
			MemberFilter
			database.PageRequest
		}) (database.Page[LeaveLedgerItem], error) {
			return s.ListLedger(ctx, actor, input.MemberID, input.LeaveTypeID, input.PageRequest)
		})
	endpoint.Register(router, endpoint.Operation{ID: "listMemberLeaveBalances", Route: "GET /leave-types/{leaveTypeId}/balances", Permission: access.AdministerLeave, Tags: leaveTags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			LeaveTypeID uuid.UUID `path:"leaveTypeId"`
		}) ([]LeaveBalance, error) {
			return s.ListMemberBalances(ctx, actor, input.LeaveTypeID)
		})
	tags := []string{"Leave", "Timesheets"}
	endpoint.Register(router, endpoint.Operation{ID: "adjustLeaveBalances", Route: "POST /leave-adjustments", Permission: access.AdministerLeave, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body LeaveAdjustmentInput }) (LeaveAdjustmentResult, error) {
			return s.AdjustBalances(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "reverseLeaveAdjustment", Route: "POST /leave-ledger/{entryId}/reversal", Permission: access.AdministerLeave, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			EntryID int64 `path:"entryId"`
			Body    LeaveReversalInput
		}) (endpoint.Empty, error) {
			return endpoint.Empty{}, s.ReverseAdjustment(ctx, actor, input.EntryID, input.Body)
		})
}

func (s *Service) registerRequestRoutes(router *endpoint.Router) {
	endpoint.Register(router, endpoint.Operation{ID: "getLeaveQuote", Route: "GET /leave-quote", Permission: access.RequestLeave, Tags: leaveTags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			MemberFilter
			LeavePeriod
		}) (LeaveQuote, error) {
			return s.GetQuote(ctx, actor, input.MemberID, input.LeavePeriod)
		})
	endpoint.Register(router, endpoint.Operation{ID: "listLeaveRequests", Route: "GET /leave-requests", Permission: access.RequestLeave, Tags: leaveTags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			MemberFilter
			database.PageRequest
		}) (requestPage, error) {
			return s.ListRequests(ctx, actor, input.MemberID, input.PageRequest)
		})
	endpoint.Register(router, endpoint.Operation{ID: "getLeaveRequest", Route: "GET /leave-requests/{requestId}", Permission: access.RequestLeave, Tags: leaveTags},
		func(ctx context.Context, actor *access.Principal, input *requestPath) (LeaveRequestDetail, error) {
			return s.GetRequest(ctx, actor, input.RequestID)
		})
	endpoint.Register(router, endpoint.Operation{ID: "requestLeave", Route: "POST /leave-requests", Permission: access.RequestLeave, Tags: requestTags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body LeaveRequestInput }) (LeaveRequest, error) {
			return s.RequestLeave(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "cancelLeaveRequest", Route: "POST /leave-requests/{requestId}/cancellation", Permission: access.RequestLeave, Tags: requestTags},
		func(ctx context.Context, actor *access.Principal, input *reasonRequest) (LeaveRequest, error) {
			return s.CancelRequest(ctx, actor, input.RequestID, input.Body)
		})
}

func (s *Service) registerApprovalRoutes(router *endpoint.Router) {
	endpoint.Register(router, endpoint.Operation{ID: "listLeaveApprovals", Route: "GET /leave-approvals", Permission: access.ManageLeave, Tags: leaveTags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			Status Status `query:"status" enum:"pending,approved" default:"pending"`
			database.PageRequest
		}) (requestPage, error) {
			return s.ListApprovals(ctx, actor, input.Status, input.PageRequest)
		})
	endpoint.Register(router, endpoint.Operation{ID: "getPendingLeaveCount", Route: "GET /leave-approvals/count", Permission: access.ManageLeave, Tags: leaveTags},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) (PendingLeaveCount, error) {
			requestCount, err := s.CountPendingRequests(ctx, actor)
			return PendingLeaveCount{Count: requestCount}, err
		})
	endpoint.Register(router, endpoint.Operation{ID: "approveLeaveRequest", Route: "POST /leave-requests/{requestId}/approval", Permission: access.ManageLeave, Tags: requestTags},
		func(ctx context.Context, actor *access.Principal, input *requestPath) (LeaveRequest, error) {
			return s.ApproveRequest(ctx, actor, input.RequestID)
		})
	endpoint.Register(router, endpoint.Operation{ID: "rejectLeaveRequest", Route: "POST /leave-requests/{requestId}/rejection", Permission: access.ManageLeave, Tags: requestTags},
		func(ctx context.Context, actor *access.Principal, input *reasonRequest) (LeaveRequest, error) {
			return s.RejectRequest(ctx, actor, input.RequestID, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "recordLeave", Route: "POST /members/{memberId}/leave", Permission: access.ManageLeave, Tags: requestTags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			MemberID uuid.UUID `path:"memberId"`
			Body     LeaveRequestInput
		}) (LeaveRequest, error) {
			return s.RecordLeave(ctx, actor, input.MemberID, input.Body)
		})
}
