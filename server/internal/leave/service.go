// Package leave manages leave types, holidays, leave requests and the ledger behind each balance.
//
// Every write that depends on a member's requests or balances first locks that member's row.
package leave

import (
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/notification"
	"growbench/server/internal/organization"
	"growbench/server/internal/realtime"
)

var (
	errEndBeforeStart       = apperror.Define(http.StatusUnprocessableEntity, "leave.end_before_start", "to is earlier than from")
	errRangeTooLong         = apperror.Define(http.StatusUnprocessableEntity, "leave.range_too_long", "from and to span more weeks than limit")
	errNoWorkingTime        = apperror.Define(http.StatusUnprocessableEntity, "leave.no_working_time", "The dates contain no working minutes")
	errPartDayOnRange       = apperror.Define(http.StatusUnprocessableEntity, "leave.part_day_on_range", "partDayMin requires from and to to be equal")
	errPartDayTooLong       = apperror.Define(http.StatusUnprocessableEntity, "leave.part_day_too_long", "partDayMin exceeds the date's workingMin")
	errOverlap              = apperror.Define(http.StatusConflict, "leave.overlap", "The dates overlap a pending or approved request")
	errInsufficientBalance  = apperror.Define(http.StatusConflict, "leave.insufficient_balance", "costMin exceeds availableMin")
	errAlreadyDecided       = apperror.Define(http.StatusConflict, "leave.already_decided", "The request's status no longer allows this change")
	errTypeArchived         = apperror.Define(http.StatusUnprocessableEntity, "leave.type_archived", "The leave type is archived")
	errTypeHasNoBalance     = apperror.Define(http.StatusUnprocessableEntity, "leave.type_has_no_balance", "An unpaid leave type has no balance")
	errToilRequired         = apperror.Define(http.StatusConflict, "leave.toil_required", "The time-off-in-lieu type cannot be archived")
	errDeductionOverBalance = apperror.Define(http.StatusConflict, "leave.deduction_over_balance", "minutes exceeds the balanceMin of memberName")
	errNothingToDeduct      = apperror.Define(http.StatusConflict, "leave.nothing_to_deduct", "No selected member has a balance above remainingMin")
	errNotReversible        = apperror.Define(http.StatusConflict, "leave.not_reversible", "Only a grant, correction, expiry or payout can be reversed")
	errAfterDeactivation    = apperror.Define(http.StatusUnprocessableEntity, "leave.after_deactivation", "to is later than date, on which the member was deactivated")
	errDuplicateHoliday     = apperror.Define(http.StatusConflict, "leave.duplicate_holiday", "Another holiday has this date")

	requestedNotification = notification.DefineKind("leave.requested")
	approvedNotification  = notification.DefineKind("leave.approved")
	rejectedNotification  = notification.DefineKind("leave.rejected")
	recordedNotification  = notification.DefineKind("leave.recorded")
	cancelledNotification = notification.DefineKind("leave.cancelled")
	withdrawnNotification = notification.DefineKind("leave.withdrawn")
)

// Service implements the package's use cases.
type Service struct {
	db *database.DB
}

// NewService creates the service.
func NewService(db *database.DB) *Service { return &Service{db: db} }

// findAccessibleMember loads the actor, or a member whom the actor supervises. uuid.Nil means the actor.
func findAccessibleMember(query *gorm.DB, actor *access.Principal, memberID uuid.UUID) (organization.Member, error) {
	if memberID == uuid.Nil || memberID == actor.MemberID {
		return database.Find[organization.Member](query, actor.OrgID, actor.MemberID)
	}
	return organization.FindSupervisedMember(query, actor, memberID)
}

// lockMembers locks the members in id order. It returns ErrNotFound unless all of them belong to the organization.
func lockMembers(query *gorm.DB, orgID uuid.UUID, memberIDs database.UUIDArray) (members []organization.Member, err error) {
	uniqueIDs := memberIDs.Unique()
	err = query.Clauses(database.ForUpdate).Where("org_id = ? AND id = ANY(?)", orgID, uniqueIDs).Order("id").Find(&members).Error
	if err == nil && len(members) != len(uniqueIDs) {
		return nil, apperror.ErrNotFound
	}
	return members, err
}

// publishChange makes the members' phones refetch the queries with these cache tags.
func publishChange(query *gorm.DB, memberIDs []uuid.UUID, tags ...string) error {
	return realtime.PublishToMembers(query, memberIDs, "data:changed", map[string][]string{"tags": tags})
}
