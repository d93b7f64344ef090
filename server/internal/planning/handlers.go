package planning

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/endpoint"
)

const (
	activityTypesTag = "ActivityTypes"
	assignmentsTag   = "Assignments"
	crewsTag         = "Crews"
	plansTag         = "Plans"
)

var planWriteTags = []string{plansTag, assignmentsTag, "Board", "Timesheets"}

type planRequest[Body any] struct {
	PlanKey
	Body Body
}

type assignmentRequest[Body any] struct {
	AssignmentID uuid.UUID `path:"assignmentId"`
	Body         Body
}

// RegisterRoutes adds the operations for activity types, crews, plans and assignments.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	s.registerActivityTypeRoutes(router)
	s.registerCrewRoutes(router)
	s.registerPlanRoutes(router)
	s.registerAssignmentRoutes(router)
}

func (s *Service) registerActivityTypeRoutes(router *endpoint.Router) {
	tags := []string{activityTypesTag}
	endpoint.Register(router, endpoint.Operation{ID: "listActivityTypes", Route: "GET /activity-types", Permission: access.RecordActivities, Tags: tags},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) ([]ActivityType, error) {
			return s.ListActivityTypes(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "createActivityType", Route: "POST /activity-types", Permission: access.AdministerPlans, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body CreateActivityTypeInput }) (ActivityType, error) {
			return s.CreateActivityType(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "updateActivityType", Route: "PUT /activity-types/{activityTypeId}", Permission: access.AdministerPlans, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			ActivityTypeID uuid.UUID `path:"activityTypeId"`
			Body           UpdateActivityTypeInput
		}) (ActivityType, error) {
			return s.UpdateActivityType(ctx, actor, input.ActivityTypeID, input.Body)
		})
}

func (s *Service) registerCrewRoutes(router *endpoint.Router) {
	tags := []string{crewsTag}
	endpoint.Register(router, endpoint.Operation{ID: "listCrews", Route: "GET /crews", Permission: access.ManagePlans, Tags: []string{crewsTag, "Members"}},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) ([]Crew, error) {
			return s.ListCrews(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "createCrew", Route: "POST /crews", Permission: access.ManagePlans, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body CreateCrewInput }) (Crew, error) {
			return s.CreateCrew(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "updateCrew", Route: "PUT /crews/{crewId}", Permission: access.ManagePlans, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			CrewID uuid.UUID `path:"crewId"`
			Body   UpdateCrewInput
		}) (Crew, error) {
			return s.UpdateCrew(ctx, actor, input.CrewID, input.Body)
		})
}

func (s *Service) registerPlanRoutes(router *endpoint.Router) {
	const planPath = "/areas/{areaId}/plans/{date}"
	endpoint.Register(router, endpoint.Operation{ID: "listPlans", Route: "GET /areas/{areaId}/plans", Permission: access.ManagePlans, Tags: []string{plansTag}},
		func(ctx context.Context, actor *access.Principal, input *PlanRange) ([]Plan, error) {
			return s.ListPlans(ctx, actor, *input)
		})
	dayPlanTags := []string{plansTag, activityTypesTag, "Activities", "Members", "Leave", "Knowledge", "Locations"}
	endpoint.Register(router, endpoint.Operation{ID: "getDayPlan", Route: "GET " + planPath, Permission: access.ManagePlans, Tags: dayPlanTags},
		func(ctx context.Context, actor *access.Principal, key *PlanKey) (DayPlan, error) {
			return s.GetDayPlan(ctx, actor, *key)
		})
	endpoint.Register(router, endpoint.Operation{ID: "copyPlan", Route: "POST " + planPath + "/copy", Permission: access.ManagePlans, Tags: planWriteTags},
		func(ctx context.Context, actor *access.Principal, input *planRequest[CopyPlanInput]) (Plan, error) {
			return s.CopyPlan(ctx, actor, input.PlanKey, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "publishPlan", Route: "POST " + planPath + "/publication", Permission: access.ManagePlans, Tags: planWriteTags},
		func(ctx context.Context, actor *access.Principal, input *planRequest[PlanRevisionInput]) (Plan, error) {
			return s.PublishPlan(ctx, actor, input.PlanKey, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "discardDraftPlan", Route: "POST " + planPath + "/discard", Permission: access.ManagePlans, Tags: []string{plansTag}},
		func(ctx context.Context, actor *access.Principal, input *planRequest[PlanRevisionInput]) (Plan, error) {
			return s.DiscardDraftPlan(ctx, actor, input.PlanKey, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "createAssignment", Route: "POST " + planPath + "/assignments", Permission: access.ManagePlans, Tags: planWriteTags},
		func(ctx context.Context, actor *access.Principal, input *planRequest[CreateAssignmentInput]) (Assignment, error) {
			return s.CreateAssignment(ctx, actor, input.PlanKey, input.Body)
		})
}

func (s *Service) registerAssignmentRoutes(router *endpoint.Router) {
	endpoint.Register(router, endpoint.Operation{ID: "updateAssignment", Route: "PUT /assignments/{assignmentId}", Permission: access.ManagePlans, Tags: planWriteTags},
		func(ctx context.Context, actor *access.Principal, input *assignmentRequest[UpdateAssignmentInput]) (Assignment, error) {
			return s.UpdateAssignment(ctx, actor, input.AssignmentID, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "cancelAssignment", Route: "POST /assignments/{assignmentId}/cancellation", Permission: access.ManagePlans, Tags: planWriteTags},
		func(ctx context.Context, actor *access.Principal, input *assignmentRequest[CancelAssignmentInput]) (Plan, error) {
			return s.CancelAssignment(ctx, actor, input.AssignmentID, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "listTeamAssignments", Route: "GET /assignments", Permission: access.ManagePlans, Tags: []string{plansTag}},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) ([]AssignmentDetail, error) {
			return s.ListTeamAssignments(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "getSchedule", Route: "GET /me/schedule", Permission: access.RecordActivities, Tags: []string{assignmentsTag}},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) (MemberSchedule, error) {
			return s.GetSchedule(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "markPlanChangesSeen", Route: "POST /me/schedule/seen", Permission: access.RecordActivities, Tags: []string{assignmentsTag}},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body SeenPlanChangesInput }) (endpoint.Empty, error) {
			return endpoint.Empty{}, s.MarkPlanChangesSeen(ctx, actor, input.Body)
		})
}
