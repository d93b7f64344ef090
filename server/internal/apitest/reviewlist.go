package apitest

import (
	"github.com/google/uuid"

	"growbench/server/internal/reviewlist"
)

// CreateReviewList adds a list of these batches, as the admin.
func (o *Organization) CreateReviewList(batchIDs []uuid.UUID, overrides ...Body) reviewlist.ReviewList {
	o.Server.t.Helper()
	return Decode[reviewlist.ReviewList](o.Admin.Post("/review-lists", Merge(Body{"clientId": uuid.New(), "name": "Spring count", "batchIds": batchIDs}, overrides...)))
}

// BuildReviewMarkBody returns a mark that is sent at the moment when it is made.
func BuildReviewMarkBody(batchID uuid.UUID, status string, overrides ...Body) Body {
	return Merge(Body{"clientId": uuid.New(), "batchId": batchID, "status": status, "at": StartTime, "sentAt": StartTime}, overrides...)
}
