package sales

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/endpoint"
)

// CommitmentPath is the path parameter of a commitment's operations. Huma reads only exported embedded structs.
type CommitmentPath struct {
	CommitmentID uuid.UUID `path:"commitmentId"`
}

// ProductPath is the path parameter of a product's operations.
type ProductPath struct {
	ProductID uuid.UUID `path:"productId"`
}

type commitmentRequest[Body any] struct {
	CommitmentPath
	Body Body
}

type searchRequest struct {
	Search string `query:"search" maxLength:"200"`
	database.PageRequest
}

// Figures that derive from the stock are stale after any change to a batch, so their reads also provide that tag.
var (
	availabilityTags = []string{availabilityTag, batchesTag}
	commitmentTags   = []string{commitmentsTag, batchesTag}
	allTags          = []string{availabilityTag, commitmentsTag, batchesTag}
)

func describeOperation(id, route string, tags ...string) endpoint.Operation {
	return endpoint.Operation{ID: id, Route: route, Permission: access.ManageSales, Tags: tags}
}

// RegisterRoutes adds the operations for availability, forecasts, commitments and dispatch.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	s.registerAvailabilityRoutes(router)
	s.registerCommitmentRoutes(router)
	s.registerDispatchRoutes(router)
}

func (s *Service) registerAvailabilityRoutes(router *endpoint.Router) {
	endpoint.Register(router, describeOperation("listProductAvailability", "GET /availability", availabilityTags...),
		func(ctx context.Context, actor *access.Principal, input *searchRequest) (database.Page[ProductAvailability], error) {
			return s.ListProductAvailability(ctx, actor, input.Search, input.PageRequest)
		})
	endpoint.Register(router, describeOperation("getAvailability", "GET /availability/{productId}", availabilityTags...),
		func(ctx context.Context, actor *access.Principal, input *struct {
			ProductPath
			WeekRange
		}) ([]WeekAvailability, error) {
			return s.GetAvailability(ctx, actor, input.ProductID, input.WeekRange)
		})
	endpoint.Register(router, describeOperation("getAvailabilityBreakdown", "GET /availability/{productId}/{week}", availabilityTags...),
		func(ctx context.Context, actor *access.Principal, input *struct {
			ProductPath
			Week calendar.Week `path:"week"`
		}) (AvailabilityBreakdown, error) {
			return s.GetBreakdown(ctx, actor, input.ProductID, input.Week)
		})
	endpoint.Register(router, describeOperation("buildAvailabilityList", "POST /availability-list"),
		func(ctx context.Context, actor *access.Principal, input *struct{ Body WeekRange }) (AvailabilityList, error) {
			return s.BuildAvailabilityList(ctx, actor, input.Body)
		})
	endpoint.Register(router, describeOperation("exportAvailabilityList", "POST /availability-list/xlsx"),
		func(ctx context.Context, actor *access.Principal, input *struct{ Body WeekRange }) (endpoint.File, error) {
			return s.ExportAvailabilityList(ctx, actor, input.Body)
		})
	endpoint.Register(router, describeOperation("listForecasts", "GET /forecasts/{productId}", availabilityTag),
		func(ctx context.Context, actor *access.Principal, input *ProductPath) ([]Forecast, error) {
			return s.ListForecasts(ctx, actor, input.ProductID)
		})
	endpoint.Register(router, describeOperation("setForecasts", "PUT /forecasts/{productId}", availabilityTag, commitmentsTag),
		func(ctx context.Context, actor *access.Principal, input *struct {
			ProductPath
			Body ForecastsInput
		}) ([]Forecast, error) {
			return s.SetProductForecasts(ctx, actor, input.ProductID, input.Body)
		})
}

func (s *Service) registerCommitmentRoutes(router *endpoint.Router) {
	endpoint.Register(router, describeOperation("listCustomers", "GET /customers", commitmentsTag),
		func(ctx context.Context, actor *access.Principal, input *searchRequest) (database.Page[Customer], error) {
			return s.ListCustomers(ctx, actor, input.Search, input.PageRequest)
		})
	endpoint.Register(router, describeOperation("listDemand", "GET /demand", commitmentsTag),
		func(ctx context.Context, actor *access.Principal, input *database.PageRequest) (database.Page[DemandRow], error) {
			return s.ListDemand(ctx, actor, *input)
		})
	endpoint.Register(router, describeOperation("listCommitments", "GET /commitments", commitmentsTag),
		func(ctx context.Context, actor *access.Principal, input *CommitmentFilter) (database.Page[CommitmentSummary], error) {
			return s.ListCommitments(ctx, actor, *input)
		})
	endpoint.Register(router, describeOperation("getCommitment", "GET /commitments/{commitmentId}", commitmentTags...),
		func(ctx context.Context, actor *access.Principal, input *CommitmentPath) (CommitmentDetail, error) {
			return s.GetCommitment(ctx, actor, input.CommitmentID)
		})
	endpoint.Register(router, describeOperation("createCommitments", "POST /commitments", availabilityTag, commitmentsTag),
		func(ctx context.Context, actor *access.Principal, input *struct{ Body CreateCommitmentsInput }) (SavedCommitments, error) {
			return s.CreateCommitments(ctx, actor, input.Body)
		})
	endpoint.Register(router, describeOperation("updateCommitment", "PUT /commitments/{commitmentId}", allTags...),
		func(ctx context.Context, actor *access.Principal, input *commitmentRequest[UpdateCommitmentInput]) (SavedCommitments, error) {
			return s.UpdateCommitment(ctx, actor, input.CommitmentID, input.Body)
		})
	endpoint.Register(router, describeOperation("cancelCommitment", "POST /commitments/{commitmentId}/cancellation", allTags...),
		func(ctx context.Context, actor *access.Principal, input *commitmentRequest[SalesReasonInput]) (SavedCommitments, error) {
			return s.CancelCommitment(ctx, actor, input.CommitmentID, input.Body)
		})
	endpoint.Register(router, describeOperation("setAllocations", "PUT /commitments/{commitmentId}/allocations", allTags...),
		func(ctx context.Context, actor *access.Principal, input *commitmentRequest[AllocationsInput]) (SavedCommitments, error) {
			return s.SetAllocations(ctx, actor, input.CommitmentID, input.Body)
		})
	endpoint.Register(router, describeOperation("dismissShortage", "POST /commitments/{commitmentId}/shortage-dismissal", commitmentsTag),
		func(ctx context.Context, actor *access.Principal, input *CommitmentPath) (SavedCommitments, error) {
			return s.DismissShortage(ctx, actor, input.CommitmentID)
		})
}

func (s *Service) registerDispatchRoutes(router *endpoint.Router) {
	endpoint.Register(router, describeOperation("getDelivery", "GET /commitments/{commitmentId}/delivery", commitmentTags...),
		func(ctx context.Context, actor *access.Principal, input *CommitmentPath) (Delivery, error) {
			return s.GetDelivery(ctx, actor, input.CommitmentID)
		})
	endpoint.Register(router, describeOperation("createDispatch", "POST /dispatches", allTags...),
		func(ctx context.Context, actor *access.Principal, input *struct{ Body CreateDispatchInput }) (Dispatch, error) {
			return s.CreateDispatch(ctx, actor, input.Body)
		})
	endpoint.Register(router, describeOperation("reverseDispatch", "POST /dispatches/{dispatchId}/reversal", allTags...),
		func(ctx context.Context, actor *access.Principal, input *struct {
			DispatchID uuid.UUID `path:"dispatchId"`
			Body       SalesReasonInput
		}) (Dispatch, error) {
			return s.ReverseDispatch(ctx, actor, input.DispatchID, input.Body)
		})
}
