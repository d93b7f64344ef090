// Package attendance shows supervisors who is on site and what needs their attention. It only reads.
package attendance

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/endpoint"
	"growbench/server/internal/leave"
)

// Service implements the package's use cases.
type Service struct {
	db    *database.DB
	leave *leave.Service
}

// NewService creates the service.
func NewService(db *database.DB, leaveService *leave.Service) *Service {
	return &Service{db: db, leave: leaveService}
}

// RegisterRoutes adds the operations for the board and the roster.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	boardTags := []string{"Board", "Members", "Approvals", "Leave", "Plans", "Activities", "ReviewLists"}
	endpoint.Register(router, endpoint.Operation{ID: "getBoard", Route: "GET /board", Permission: access.ManageTime, Tags: boardTags},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) (OnSiteBoard, error) {
			return s.GetBoard(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "getRoster", Route: "GET /roster", Permission: access.ManageStaff, Tags: []string{"Board", "Members", "Badges", "Crews"}},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) (Roster, error) {
			return s.GetRoster(ctx, actor)
		})
}

// AuthorizeBoardRoom admits the organization's supervisors to its board room.
func AuthorizeBoardRoom(_ context.Context, actor *access.Principal, orgID uuid.UUID) error {
	if orgID != actor.OrgID {
		return apperror.ErrNotFound
	}
	return actor.Require(access.ManageTime)
}
