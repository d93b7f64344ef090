package apitest

import (
	"github.com/google/uuid"

	"growbench/server/internal/calendar"
	"growbench/server/internal/planning"
)

// BuildActivityTypeBody returns the fields of "Potting", counted in pots.
func BuildActivityTypeBody(overrides ...Body) Body {
	return Merge(Body{"name": Body{"en": "Potting"}, "unit": Body{"en": "pots"}, "iconName": "pottedPlant", "safetyItemIds": []uuid.UUID{}}, overrides...)
}

// CreateActivityType adds an activity type.
func (o *Organization) CreateActivityType(overrides ...Body) planning.ActivityType {
	return Decode[planning.ActivityType](o.Admin.Post("/activity-types", Merge(BuildActivityTypeBody(overrides...), Body{"clientId": uuid.New()})))
}

// CreateCrew adds a crew with a unique name.
func (o *Organization) CreateCrew(memberIDs ...uuid.UUID) planning.Crew {
	return Decode[planning.Crew](o.Admin.Post("/crews", Body{"clientId": uuid.New(), "name": "Crew " + uuid.NewString(), "memberIds": memberIDs}))
}

// FormatPlanPath returns the path of the default area's plan for a date.
func (o *Organization) FormatPlanPath(date calendar.Date) string {
	return "/areas/" + o.AreaID.String() + "/plans/" + string(date)
}

// BuildAssignmentBody returns the fields of 240 minutes of a new activity type from 07:00.
func (o *Organization) BuildAssignmentBody(memberIDs []uuid.UUID, overrides ...Body) Body {
	return Merge(Body{"activityTypeId": o.CreateActivityType().ID, "memberIds": memberIDs, "start": "07:00", "durationMin": 240}, overrides...)
}

// CreateAssignment adds an assignment to the default area's plan, which stays a draft until PublishPlan.
func (o *Organization) CreateAssignment(date calendar.Date, memberIDs []uuid.UUID, overrides ...Body) planning.Assignment {
	body := Merge(o.BuildAssignmentBody(memberIDs, overrides...), Body{"clientId": uuid.New()})
	return Decode[planning.Assignment](o.Admin.Post(o.FormatPlanPath(date)+"/assignments", body))
}

// GetDayPlan returns the default area's plan as the planner shows it.
func (o *Organization) GetDayPlan(date calendar.Date) planning.DayPlan {
	return Decode[planning.DayPlan](o.Admin.Get(o.FormatPlanPath(date)))
}

// PublishPlan publishes the default area's plan.
func (o *Organization) PublishPlan(date calendar.Date) planning.Plan {
	return Decode[planning.Plan](o.Admin.Post(o.FormatPlanPath(date)+"/publication", Body{"baseRevision": o.GetDayPlan(date).Revision}))
}

// GetSchedule returns the member's published work.
func (m *Member) GetSchedule() planning.MemberSchedule {
	return Decode[planning.MemberSchedule](m.Get("/me/schedule"))
}
