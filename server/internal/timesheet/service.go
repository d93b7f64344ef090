// Package timesheet totals a member's shifts by week, and records the submission and approval of each week.
package timesheet

import (
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/leave"
	"growbench/server/internal/notification"
	"growbench/server/internal/organization"
	"growbench/server/internal/realtime"
	"growbench/server/internal/timeclock"
)

var (
	errOwnSheet        = apperror.Define(http.StatusForbidden, "hours.own_timesheet", "A member cannot decide their own timesheet or resolve their own report")
	errFutureDate      = apperror.Define(http.StatusUnprocessableEntity, "hours.future_date", "The date or week has not begun")
	errIncompleteShift = apperror.Define(http.StatusConflict, "hours.incomplete_shift", "The week has an open shift or an unpaired event")
	errSheetChanged    = apperror.Define(http.StatusConflict, "hours.timesheet_changed", "recordedMin differs from the week's current total")
	errAlreadyApproved = apperror.Define(http.StatusConflict, "hours.already_approved", "The timesheet is approved")
	errNotSubmitted    = apperror.Define(http.StatusConflict, "hours.not_submitted", "Only a submitted timesheet can be rejected")

	approvedKind = notification.DefineKind("hours.approved")
	adjustedKind = notification.DefineKind("hours.adjusted")
	rejectedKind = notification.DefineKind("hours.rejected")
	reportedKind = notification.DefineKind("hours.reported")
	resolvedKind = notification.DefineKind("hours.resolved")
)

// Service implements the package's use cases. Every write holds the lock on the member's row, as clock events do.
type Service struct {
	db    *database.DB
	leave *leave.Service
}

// NewService creates the service.
func NewService(db *database.DB, leaveService *leave.Service) *Service {
	return &Service{db: db, leave: leaveService}
}

// findReadableMember loads the actor, or a member whom the actor supervises.
func findReadableMember(query *gorm.DB, actor *access.Principal, memberID uuid.UUID) (organization.Member, error) {
	if memberID == actor.MemberID {
		return database.Find[organization.Member](query, actor.OrgID, memberID)
	}
	return organization.FindSupervisedMember(query, actor, memberID)
}

// lockSupervisedMembers locks the members in id order. Each must be someone else whom the actor supervises.
func lockSupervisedMembers(query *gorm.DB, actor *access.Principal, memberIDs database.UUIDArray) (map[uuid.UUID]organization.Member, error) {
	var members []organization.Member
	err := query.Clauses(database.ForUpdate).Where("org_id = ? AND id = ANY(?)", actor.OrgID, memberIDs).Order("id").Find(&members).Error
	if err != nil {
		return nil, err
	}
	if len(members) != len(memberIDs.Unique()) {
		return nil, apperror.ErrNotFound
	}
	membersByID := make(map[uuid.UUID]organization.Member, len(members))
	for _, member := range members {
		if member.ID == actor.MemberID {
			return nil, errOwnSheet
		}
		if !actor.Supervises(member.AreaIDs...) {
			return nil, apperror.ErrForbidden
		}
		membersByID[member.ID] = member
	}
	return membersByID, nil
}

// getBegunWeek returns the first date of the week that contains date.
func getBegunWeek(actor *access.Principal, date calendar.Date) (calendar.Date, error) {
	weekStart := date.StartOfWeek(actor.WeekStartsOn)
	if weekStart > actor.Today() {
		return "", errFutureDate
	}
	return weekStart, nil
}

// publishChange refreshes the on-site boards, and the sheets and approvals on the members' phones.
func publishChange(query *gorm.DB, actor *access.Principal, memberIDs ...uuid.UUID) error {
	if err := realtime.PublishToMembers(query, memberIDs, "data:changed", map[string][]string{"tags": {"Timesheets", "Approvals"}}); err != nil {
		return err
	}
	return realtime.PublishChange(query, realtime.FormatRoom(timeclock.BoardRoom, actor.OrgID), "Board")
}
