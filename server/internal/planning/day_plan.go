package planning

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/organization"
)

// DayPlan is what the planner shows for one area and date. A date without a plan reads as an empty draft.
type DayPlan struct {
	Status       string              `json:"status" enum:"draft,published"`
	Version      int                 `json:"version"`
	Revision     int                 `json:"revision"`
	Assignments  []PlannedAssignment `json:"assignments"`
	Members      []PlanMember        `json:"members" doc:"The area's workers."`
	PreviousDate *calendar.Date      `json:"previousDate,omitempty" doc:"The latest earlier date that has a plan."`
}

// PlannedAssignment is an assignment with the warnings that its supervisor should see.
type PlannedAssignment struct {
	AssignmentDetail
	Warnings []PlanWarning `json:"warnings"`
}

// PlanMember says whether a worker can be given work on the plan's date.
type PlanMember struct {
	MemberID     uuid.UUID `json:"memberId"`
	Availability string    `json:"availability" enum:"unassigned,assigned,leave,day_off"`
}

// GetDayPlan returns a plan with its warnings, and who has no work yet.
func (s *Service) GetDayPlan(ctx context.Context, actor *access.Principal, key PlanKey) (dayPlan DayPlan, err error) {
	query := s.db.Use(ctx)
	if err := requireSupervisedArea(query, actor, key.AreaID); err != nil {
		return dayPlan, err
	}
	// The revision is read before the assignments, so it never covers an edit that the response lacks.
	plan := Plan{Status: StatusDraft}
	if err := query.Scopes(matchPlan(actor, key)).Limit(1).Find(&plan).Error; err != nil {
		return dayPlan, err
	}
	dayPlan = DayPlan{Status: plan.Status, Version: plan.Version, Revision: plan.Revision}
	var details []AssignmentDetail
	if err := selectDetails(query, actor).Scopes(matchPlan(actor, key)).Find(&details).Error; err != nil {
		return dayPlan, err
	}
	facts, err := loadPlanFacts(query, actor, key, details)
	if err != nil {
		return dayPlan, err
	}
	for _, detail := range details {
		dayPlan.Assignments = append(dayPlan.Assignments, PlannedAssignment{AssignmentDetail: detail, Warnings: facts.listWarnings(detail)})
	}
	for _, member := range facts.members {
		if facts.isEmployed(member) && slices.Contains(member.AreaIDs, key.AreaID) && slices.Contains(member.Roles, access.Worker) {
			dayPlan.Members = append(dayPlan.Members, PlanMember{MemberID: member.ID, Availability: facts.getAvailability(member)})
		}
	}
	dayPlan.PreviousDate, err = findPreviousDate(query, actor, key)
	return dayPlan, err
}

func findPreviousDate(query *gorm.DB, actor *access.Principal, key PlanKey) (date *calendar.Date, err error) {
	var dates []calendar.Date
	err = query.Model(&Plan{}).Where("org_id = ? AND area_id = ? AND date < ?", actor.OrgID, key.AreaID, key.Date).
		Where(hasAssignmentsCondition).Order("date DESC").Limit(1).Pluck("date", &dates).Error
	if len(dates) > 0 {
		date = &dates[0]
	}
	return date, err
}

func (f planFacts) getAvailability(member organization.Member) string {
	switch {
	case slices.Contains(f.leaveKinds[member.ID], leaveWarning):
		return "leave"
	case slices.ContainsFunc(f.bookings[member.ID], func(booking booking) bool { return booking.Date == f.date }):
		return "assigned"
	case member.GetWorkingMinutes(f.date) == 0:
		return "day_off"
	default:
		return "unassigned"
	}
}
