package crop

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/endpoint"
)

type batchRequest[Body any] struct {
	BatchID uuid.UUID `path:"batchId"`
	Body    Body
}

type locationRequest[Body any] struct {
	LocationID uuid.UUID `path:"locationId"`
	Body       Body
}

// RegisterRoutes adds the operations for products, locations, terms, batches and their events.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	s.registerProductRoutes(router)
	s.registerLocationRoutes(router)
	s.registerTermRoutes(router)
	s.registerBatchReads(router)
	s.registerBatchWrites(router)
}

func (s *Service) registerProductRoutes(router *endpoint.Router) {
	tags := []string{"Products"}
	endpoint.Register(router, endpoint.Operation{ID: "listProducts", Route: "GET /products", Permission: access.ReadCrop, Tags: tags},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) ([]Product, error) {
			return s.ListProducts(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "createProduct", Route: "POST /products", Permission: access.ManageProducts, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body CreateProductInput }) (Product, error) {
			return s.CreateProduct(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "updateProduct", Route: "PUT /products/{productId}", Permission: access.ManageProducts, Tags: []string{"Products", "Batches"}},
		func(ctx context.Context, actor *access.Principal, input *struct {
			ProductID uuid.UUID `path:"productId"`
			Body      UpdateProductInput
		}) (Product, error) {
			return s.UpdateProduct(ctx, actor, input.ProductID, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "getBatchForecast", Route: "GET /products/{productId}/batch-forecast", Permission: access.RecordCrop, Tags: []string{"Availability"}},
		func(ctx context.Context, actor *access.Principal, input *struct {
			ProductID uuid.UUID     `path:"productId"`
			Week      calendar.Week `query:"week" required:"true"`
		}) (BatchForecast, error) {
			return s.GetBatchForecast(ctx, actor, input.ProductID, input.Week)
		})
}

func (s *Service) registerLocationRoutes(router *endpoint.Router) {
	tags := []string{"Locations"}
	endpoint.Register(router, endpoint.Operation{ID: "listLocations", Route: "GET /locations", Permission: access.ReadCrop, Tags: tags},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) ([]Location, error) {
			return s.ListLocations(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "createLocation", Route: "POST /locations", Permission: access.ManageCrop, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body CreateLocationInput }) (Location, error) {
			return s.CreateLocation(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "updateLocation", Route: "PUT /locations/{locationId}", Permission: access.ManageCrop, Tags: []string{"Locations", "Batches"}},
		func(ctx context.Context, actor *access.Principal, input *locationRequest[UpdateLocationInput]) (Location, error) {
			return s.UpdateLocation(ctx, actor, input.LocationID, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "restrictEntry", Route: "POST /locations/{locationId}/entry-restrictions", Permission: access.RecordCrop, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *locationRequest[EntryRestrictionInput]) (Location, error) {
			return s.RestrictEntry(ctx, actor, input.LocationID, input.Body)
		})
}

func (s *Service) registerTermRoutes(router *endpoint.Router) {
	tags := []string{"CropTerms"}
	endpoint.Register(router, endpoint.Operation{ID: "listCropTerms", Route: "GET /crop-terms", Permission: access.ReadCrop, Tags: tags},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) (CropTerms, error) {
			return s.ListTerms(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "createCropTerm", Route: "POST /crop-terms", Permission: access.AdministerCrop, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body CreateTermInput }) (CropTerms, error) {
			return s.CreateTerm(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "updateCropTerm", Route: "PUT /crop-terms/{termId}", Permission: access.AdministerCrop, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			TermID uuid.UUID `path:"termId"`
			Body   UpdateTermInput
		}) (CropTerms, error) {
			return s.UpdateTerm(ctx, actor, input.TermID, input.Body)
		})
}

func (s *Service) registerBatchReads(router *endpoint.Router) {
	tags := []string{"Batches"}
	endpoint.Register(router, endpoint.Operation{ID: "searchBatches", Route: "GET /batches", Permission: access.ReadCrop, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			BatchFilter
			database.PageRequest
		}) (database.Page[BatchSummary], error) {
			return s.SearchBatches(ctx, actor, input.BatchFilter, input.PageRequest)
		})
	// It has no tag because the app keeps its pages in the batch catalogue, outside the query cache.
	endpoint.Register(router, endpoint.Operation{ID: "syncBatches", Route: "GET /batch-sync", Permission: access.ReadCrop},
		func(ctx context.Context, actor *access.Principal, input *BatchSyncRequest) (BatchSyncPage, error) {
			return s.SyncBatches(ctx, actor, *input)
		})
	endpoint.Register(router, endpoint.Operation{ID: "getBatch", Route: "GET /batches/{batchId}", Permission: access.ReadCrop, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			BatchID uuid.UUID `path:"batchId"`
		}) (BatchDetail, error) {
			return s.GetBatchDetail(ctx, actor, input.BatchID)
		})
	endpoint.Register(router, endpoint.Operation{ID: "listBatchEvents", Route: "GET /batches/{batchId}/events", Permission: access.ReadCrop, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			BatchID uuid.UUID `path:"batchId"`
			database.PageRequest
		}) (database.Page[BatchEvent], error) {
			return s.ListEvents(ctx, actor, input.BatchID, input.PageRequest)
		})
	endpoint.Register(router, endpoint.Operation{ID: "getBatchChanges", Route: "GET /batches/{batchId}/changes", Permission: access.RecordCrop, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			BatchID       uuid.UUID `path:"batchId"`
			BaseUpdatedAt string    `query:"baseUpdatedAt" maxLength:"60"`
		}) (BatchChanges, error) {
			return s.GetBatchChanges(ctx, actor, input.BatchID, input.BaseUpdatedAt)
		})
}

func (s *Service) registerBatchWrites(router *endpoint.Router) {
	tags := []string{"Batches", "Availability", "Commitments", "Reports"}
	endpoint.Register(router, endpoint.Operation{ID: "createBatch", Route: "POST /batches", Permission: access.ManageCrop, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body CreateBatchInput }) (Batch, error) {
			return s.CreateBatch(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "updateBatch", Route: "PUT /batches/{batchId}", Permission: access.ManageCrop, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *batchRequest[UpdateBatchInput]) (Batch, error) {
			return s.UpdateBatch(ctx, actor, input.BatchID, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "recordBatchEvent", Route: "POST /batches/{batchId}/events", Permission: access.RecordCrop, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *batchRequest[BatchEventInput]) (BatchEventResult, error) {
			return s.RecordEvent(ctx, actor, input.BatchID, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "reverseBatchEvent", Route: "POST /batch-events/{eventId}/reversal", Permission: access.ManageCrop, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			EventID uuid.UUID `path:"eventId"`
			Body    BatchReversalInput
		}) (BatchEventResult, error) {
			return s.ReverseEvent(ctx, actor, input.EventID, input.Body)
		})
}
