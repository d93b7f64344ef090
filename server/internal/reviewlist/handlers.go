package reviewlist

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/endpoint"
)

// A mark invalidates only the progress of the lists: its item reaches phones as an event.
const (
	listsTag    = "ReviewLists"
	progressTag = "ReviewProgress"
)

// The on-site board shows overdue lists.
var listTags = []string{listsTag, "Board"}

type listRequest[Body any] struct {
	ReviewListID uuid.UUID `path:"reviewListId"`
	Body         Body
}

// RegisterRoutes adds the review list operations.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	endpoint.Register(router, endpoint.Operation{ID: "listReviewLists", Route: "GET /review-lists", Permission: access.ReadCrop, Tags: []string{listsTag, progressTag}}, s.ListLists)
	endpoint.Register(router, endpoint.Operation{ID: "getReviewList", Route: "GET /review-lists/{reviewListId}", Permission: access.ReadCrop, Tags: []string{listsTag}},
		func(ctx context.Context, actor *access.Principal, input *struct {
			ReviewListID uuid.UUID `path:"reviewListId"`
		}) (ReviewListDetail, error) {
			return s.GetList(ctx, actor, input.ReviewListID)
		})
	endpoint.Register(router, endpoint.Operation{ID: "createReviewList", Route: "POST /review-lists", Permission: access.ManageCrop, Tags: listTags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body CreateReviewListInput }) (ReviewList, error) {
			return s.CreateList(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "cancelReviewList", Route: "POST /review-lists/{reviewListId}/cancellation", Permission: access.ManageCrop, Tags: listTags},
		func(ctx context.Context, actor *access.Principal, input *listRequest[CancelReviewListInput]) (ReviewList, error) {
			return s.CancelList(ctx, actor, input.ReviewListID, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "markReviewItem", Route: "POST /review-lists/{reviewListId}/marks", Permission: access.RecordCrop, Tags: []string{progressTag}},
		func(ctx context.Context, actor *access.Principal, input *listRequest[ReviewMarkInput]) (ReviewItem, error) {
			return s.MarkItem(ctx, actor, input.ReviewListID, input.Body)
		})
}
