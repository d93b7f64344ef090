package sales

import (
	"context"
	"net/http"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/crop"
	"growbench/server/internal/database"
	"growbench/server/internal/realtime"
)

// Cache tags.
const (
	availabilityTag = "Availability"
	commitmentsTag  = "Commitments"
	batchesTag      = "Batches"
)

// The package's problems.
var (
	ErrClosed            = apperror.Define(http.StatusConflict, "sales.closed", "The commitment is fulfilled or cancelled")
	ErrBelowDispatched   = apperror.Define(http.StatusUnprocessableEntity, "sales.below_dispatched", "qty is below dispatchedQty")
	ErrWrongProduct      = apperror.Define(http.StatusUnprocessableEntity, "sales.wrong_product", "The batch holds another product than the commitment")
	ErrExceedsBatch      = apperror.Define(http.StatusConflict, "sales.exceeds_batch", "The allocation exceeds the batch's freeQty")
	ErrExceedsCommitment = apperror.Define(http.StatusUnprocessableEntity, "sales.exceeds_commitment", "The allocations exceed the commitment's openQty")
	ErrExceedsAllocation = apperror.Define(http.StatusConflict, "sales.exceeds_allocation", "The dispatched quantity exceeds allocatedQty")
	ErrMixedDeliveries   = apperror.Define(http.StatusUnprocessableEntity, "sales.mixed_deliveries", "The commitments of a dispatch differ in customer, week or reference")
)

// Service implements the sales use cases, and crop.SalesReconciler.
//
// A write locks commitments by id, then batches by id. A batch's lock guards its allocations.
// The reconciler runs under a batch's lock, so it never locks a commitment.
type Service struct {
	db   *database.DB
	crop *crop.Service
}

// NewService creates the service.
func NewService(db *database.DB, cropService *crop.Service) *Service {
	return &Service{db: db, crop: cropService}
}

func (s *Service) publishChange(ctx context.Context, actor *access.Principal, extraTags ...string) error {
	room := realtime.FormatRoom(realtime.OrganizationRoom, actor.OrgID)
	return realtime.PublishChange(s.db.Use(ctx), room, append(extraTags, availabilityTag, commitmentsTag)...)
}
