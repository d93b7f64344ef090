package activity

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/endpoint"
)

var writeTags = []string{"Activities", "Assignments", "Reports"}

// RegisterRoutes adds the operations of the activity log.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	readTags := []string{"Activities"}
	endpoint.Register(router, endpoint.Operation{ID: "listActivityEntries", Route: "GET /activity-entries", Permission: access.RecordActivities, Tags: readTags},
		func(ctx context.Context, actor *access.Principal, input *ListEntriesInput) (database.Page[ActivityEntryDetail], error) {
			return s.ListEntries(ctx, actor, *input)
		})
	endpoint.Register(router, endpoint.Operation{ID: "listRecentActivityEntries", Route: "GET /me/activity-entries", Permission: access.RecordActivities, Tags: readTags},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) ([]ActivityEntryDetail, error) {
			return s.ListRecentEntries(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "createActivityEntry", Route: "POST /activity-entries", Permission: access.RecordActivities, Tags: writeTags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body CreateActivityEntryInput }) ([]ActivityEntryDetail, error) {
			return s.CreateEntries(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "voidActivityEntry", Route: "POST /activity-entries/{entryId}/void", Permission: access.RecordActivities, Tags: writeTags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			EntryID uuid.UUID `path:"entryId"`
			Body    VoidActivityEntryInput
		}) (endpoint.Empty, error) {
			return endpoint.Empty{}, s.VoidEntry(ctx, actor, input.EntryID, input.Body)
		})
}
