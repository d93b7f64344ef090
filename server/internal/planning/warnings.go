package planning

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/knowledge"
	"growbench/server/internal/organization"
)

const (
	leaveWarning        = "leave"
	partDayLeaveWarning = "part_day_leave"
	pendingLeaveWarning = "pending_leave"
)

// PlanWarning is a reason to look at an assignment again. It never blocks saving or publishing.
type PlanWarning struct {
	Kind      string      `json:"kind" enum:"restricted_entry,inactive,leave,double_booking,part_day_leave,pending_leave,safety"`
	MemberIDs []uuid.UUID `json:"memberIds"`
	Until     *time.Time  `json:"until,omitempty" doc:"The end of the restricted entry."`
}

// booking is one member's part in an assignment of any area's plan, draft or published.
type booking struct {
	Assignment
	MemberID uuid.UUID
	Date     calendar.Date
}

// planFacts holds what the warnings of one plan are judged on. The maps' keys are member ids, except in safetyItemIDs.
type planFacts struct {
	date          calendar.Date
	zone          *time.Location
	now           time.Time
	members       []organization.Member
	bookings      map[uuid.UUID][]booking
	leaveKinds    map[uuid.UUID][]string
	safetyGapIDs  map[uuid.UUID]database.UUIDArray
	safetyItemIDs map[uuid.UUID]database.UUIDArray
}

func loadPlanFacts(query *gorm.DB, actor *access.Principal, key PlanKey, details []AssignmentDetail) (planFacts, error) {
	facts := planFacts{date: key.Date, zone: actor.Zone, now: actor.Now}
	var assignedIDs, activityTypeIDs, memberIDs database.UUIDArray
	for _, detail := range details {
		assignedIDs, activityTypeIDs = append(assignedIDs, detail.MemberIDs...), append(activityTypeIDs, detail.ActivityTypeID)
	}
	err := query.Select("id, roles, area_ids, start_date, active, working_minutes").
		Where("org_id = ? AND ((active AND ? = ANY(area_ids)) OR id = ANY(?))", actor.OrgID, key.AreaID, assignedIDs).
		Order("display_name, id").Find(&facts.members).Error
	if err != nil {
		return facts, err
	}
	for _, member := range facts.members {
		memberIDs = append(memberIDs, member.ID)
	}
	if err := facts.loadBookings(query, memberIDs); err != nil {
		return facts, err
	}
	if err := facts.loadLeave(query, actor, memberIDs); err != nil {
		return facts, err
	}
	return facts, facts.loadSafetyGaps(query, actor, assignedIDs, activityTypeIDs)
}

// loadBookings includes the neighbouring dates, because an assignment can run past midnight.
func (f *planFacts) loadBookings(query *gorm.DB, memberIDs database.UUIDArray) error {
	var bookings []booking
	err := query.Table("assignments").Select("id, start, duration_min, member_id, date").
		Joins("JOIN assignment_members ON assignment_id = assignments.id").
		Where("member_id = ANY(?) AND date BETWEEN ? AND ?", memberIDs, f.date.AddDays(-1), f.date.AddDays(1)).Find(&bookings).Error
	f.bookings = map[uuid.UUID][]booking{}
	for _, booking := range bookings {
		f.bookings[booking.MemberID] = append(f.bookings[booking.MemberID], booking)
	}
	return err
}

func (f *planFacts) loadLeave(query *gorm.DB, actor *access.Principal, memberIDs database.UUIDArray) error {
	if !actor.HasModule(access.LeaveModule) {
		return nil
	}
	var requests []struct {
		MemberID uuid.UUID
		Kind     string
	}
	err := query.Table("leave_requests").
		Select("member_id, CASE WHEN status = 'pending' THEN ? WHEN part_day_min IS NOT NULL THEN ? ELSE ? END AS kind", pendingLeaveWarning, partDayLeaveWarning, leaveWarning).
		Where("member_id = ANY(?) AND status IN ('pending', 'approved') AND ? BETWEEN from_date AND to_date", memberIDs, f.date).Find(&requests).Error
	f.leaveKinds = map[uuid.UUID][]string{}
	for _, request := range requests {
		f.leaveKinds[request.MemberID] = append(f.leaveKinds[request.MemberID], request.Kind)
	}
	return err
}

func (f *planFacts) loadSafetyGaps(query *gorm.DB, actor *access.Principal, memberIDs, activityTypeIDs database.UUIDArray) error {
	var activityTypes []ActivityType
	if err := query.Select("id, safety_item_ids").Where("id = ANY(?)", activityTypeIDs).Find(&activityTypes).Error; err != nil {
		return err
	}
	f.safetyItemIDs, f.safetyGapIDs = map[uuid.UUID]database.UUIDArray{}, map[uuid.UUID]database.UUIDArray{}
	var itemIDs database.UUIDArray
	for _, activityType := range activityTypes {
		f.safetyItemIDs[activityType.ID] = activityType.SafetyItemIDs
		itemIDs = append(itemIDs, activityType.SafetyItemIDs...)
	}
	gaps, err := knowledge.ListSafetyGaps(query, actor, memberIDs, itemIDs)
	for _, gap := range gaps {
		f.safetyGapIDs[gap.MemberID] = append(f.safetyGapIDs[gap.MemberID], gap.ItemID)
	}
	return err
}

// listWarnings returns an assignment's warnings, the most serious first.
func (f planFacts) listWarnings(detail AssignmentDetail) (warnings []PlanWarning) {
	start, end := detail.getPeriod(f.date, f.zone)
	if detail.RestrictedEntryUntil != nil && detail.RestrictedEntryUntil.After(start) && end.After(f.now) {
		warnings = append(warnings, PlanWarning{Kind: "restricted_entry", Until: detail.RestrictedEntryUntil})
	}
	members := slices.DeleteFunc(slices.Clone(f.members), func(member organization.Member) bool { return !slices.Contains(detail.MemberIDs, member.ID) })
	addWarning := func(kind string, applies func(organization.Member) bool) {
		warning := PlanWarning{Kind: kind}
		for _, member := range members {
			if applies(member) {
				warning.MemberIDs = append(warning.MemberIDs, member.ID)
			}
		}
		if len(warning.MemberIDs) > 0 {
			warnings = append(warnings, warning)
		}
	}
	addLeaveWarning := func(kind string) {
		addWarning(kind, func(member organization.Member) bool { return slices.Contains(f.leaveKinds[member.ID], kind) })
	}
	addWarning("inactive", func(member organization.Member) bool { return !f.isEmployed(member) })
	addLeaveWarning(leaveWarning)
	addWarning("double_booking", func(member organization.Member) bool {
		return slices.ContainsFunc(f.bookings[member.ID], func(other booking) bool {
			otherStart, otherEnd := other.getPeriod(other.Date, f.zone)
			return other.ID != detail.ID && otherStart.Before(end) && start.Before(otherEnd)
		})
	})
	addLeaveWarning(partDayLeaveWarning)
	addLeaveWarning(pendingLeaveWarning)
	addWarning("safety", func(member organization.Member) bool {
		return f.safetyGapIDs[member.ID].Overlaps(f.safetyItemIDs[detail.ActivityTypeID])
	})
	return warnings
}

func (f planFacts) isEmployed(member organization.Member) bool {
	return member.Active && member.StartDate <= f.date
}
