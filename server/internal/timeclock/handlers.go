package timeclock

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/endpoint"
)

type memberRequest[Body any] struct {
	MemberID uuid.UUID `path:"memberId"`
	Body     Body
}

// RegisterRoutes adds the operations for clock events, corrections and badges.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	s.registerClockRoutes(router)
	s.registerBadgeRoutes(router)
}

func (s *Service) registerClockRoutes(router *endpoint.Router) {
	tags := []string{"Clock", "Board", "Timesheets", "Approvals"}
	endpoint.Register(router, endpoint.Operation{ID: "getClockState", Route: "GET /clock", Permission: access.RecordTime, Tags: []string{"Clock"}},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) (ClockState, error) {
			return s.GetClockState(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "recordClockEvent", Route: "POST /clock-events", Permission: access.RecordTime, Tags: []string{"Clock", "Board", "Timesheets"}},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body ClockEventInput }) (ClockEvent, error) {
			return s.RecordEvent(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "recordCrewClockEvent", Route: "POST /members/{memberId}/clock-events", Permission: access.ManageTime, Tags: []string{"Clock", "Board", "Timesheets"}},
		func(ctx context.Context, actor *access.Principal, input *memberRequest[CrewClockEventInput]) (ClockEvent, error) {
			return s.RecordCrewEvent(ctx, actor, input.MemberID, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "correctClockEvents", Route: "POST /members/{memberId}/clock-corrections", Permission: access.ManageTime, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *memberRequest[ClockCorrectionInput]) (ClockCorrection, error) {
			return s.CorrectEvents(ctx, actor, input.MemberID, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "resolveClockFlags", Route: "POST /clock-events/{eventId}/resolution", Permission: access.ManageTime, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			EventID uuid.UUID `path:"eventId"`
		}) (ClockEvent, error) {
			return s.ResolveFlags(ctx, actor, input.EventID)
		})
}

func (s *Service) registerBadgeRoutes(router *endpoint.Router) {
	tags := []string{"Badges"}
	endpoint.Register(router, endpoint.Operation{ID: "issueBadges", Route: "POST /badges", Permission: access.ManageStaff, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body IssueBadgesInput }) ([]Badge, error) {
			return s.IssueBadges(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "revokeBadge", Route: "POST /badges/{badgeId}/revocation", Permission: access.ManageStaff, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			BadgeID uuid.UUID `path:"badgeId"`
			Body    RevokeBadgeInput
		}) (Badge, error) {
			return s.RevokeBadge(ctx, actor, input.BadgeID, input.Body)
		})
}
