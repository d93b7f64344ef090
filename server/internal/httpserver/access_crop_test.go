package httpserver_test

import (
	"net/http"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
)

var (
	cropModules  = []access.Module{access.CropModule}
	productRoles = []access.Role{access.Supervisor, access.Sales, access.Admin}
)

func buildBatchGet(suffix string) func(*apitest.Member) request {
	return func(actor *apitest.Member) request {
		return request{http.MethodGet, "/batches/" + actor.Organization.CreateBatch().ID.String() + suffix, nil}
	}
}

var cropAccessCases = []accessCase{
	{operationID: "listProducts", roles: everyRole, modules: cropModules, build: buildGet("/products")},
	{operationID: "createProduct", roles: productRoles, modules: cropModules, build: func(*apitest.Member) request {
		return request{http.MethodPost, "/products", apitest.Body{"clientId": uuid.New(), "name": "Salvia"}}
	}},
	{operationID: "updateProduct", roles: productRoles, modules: cropModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPut, "/products/" + actor.Organization.CreateProduct().ID.String(), apitest.Body{"name": "Salvia"}}
	}},
	{operationID: "getBatchForecast", roles: staffRoles, modules: cropModules, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, "/products/" + actor.Organization.CreateProduct().ID.String() + "/batch-forecast?week=2027-W14", nil}
	}},
	{operationID: "listLocations", roles: everyRole, modules: cropModules, build: buildGet("/locations")},
	{operationID: "createLocation", roles: supervisorRoles, modules: cropModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/locations", apitest.Body{"clientId": uuid.New(), "areaId": actor.Organization.AreaID, "code": actor.Username, "name": "Bed"}}
	}},
	{operationID: "updateLocation", roles: supervisorRoles, modules: cropModules, build: func(actor *apitest.Member) request {
		location := actor.Organization.CreateLocation()
		return request{http.MethodPut, "/locations/" + location.ID.String(), apitest.Body{"areaId": location.AreaID, "code": location.Code, "name": "Bed"}}
	}},
	{operationID: "restrictEntry", roles: staffRoles, modules: cropModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/locations/" + actor.Organization.CreateLocation().ID.String() + "/entry-restrictions", apitest.Body{"clientId": uuid.New()}}
	}},
	{operationID: "listCropTerms", roles: everyRole, modules: cropModules, build: buildGet("/crop-terms")},
	{operationID: "createCropTerm", roles: adminRoles, modules: cropModules, build: func(*apitest.Member) request {
		return request{http.MethodPost, "/crop-terms", apitest.Body{"clientId": uuid.New(), "kind": "loss", "name": apitest.Body{"en": "Hail"}}}
	}},
	{operationID: "updateCropTerm", roles: adminRoles, modules: cropModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPut, "/crop-terms/" + actor.Organization.ListCropTerms().Stages[0].ID.String(), apitest.Body{"name": apitest.Body{"en": "Seeded"}}}
	}},
	{operationID: "searchBatches", roles: everyRole, modules: cropModules, build: buildGet("/batches?q=lavender")},
	{operationID: "syncBatches", roles: everyRole, modules: cropModules, build: buildGet("/batch-sync")},
	{operationID: "getBatch", roles: everyRole, modules: cropModules, build: buildBatchGet("")},
	{operationID: "listBatchEvents", roles: everyRole, modules: cropModules, build: buildBatchGet("/events")},
	{operationID: "getBatchChanges", roles: staffRoles, modules: cropModules, build: buildBatchGet("/changes")},
	{operationID: "createBatch", roles: supervisorRoles, modules: cropModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/batches", actor.Organization.BuildBatchBody()}
	}},
	{operationID: "updateBatch", roles: supervisorRoles, modules: cropModules, build: func(actor *apitest.Member) request {
		batch := actor.Organization.CreateBatch()
		return request{http.MethodPut, "/batches/" + batch.ID.String(), apitest.Body{"baseUpdatedAt": batch.UpdatedAt, "code": batch.Code + "a"}}
	}},
	{operationID: "recordBatchEvent", roles: staffRoles, modules: cropModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/batches/" + actor.Organization.CreateBatch().ID.String() + "/events", apitest.Body{"clientId": uuid.New(), "kind": "note", "note": "Aphids"}}
	}},
	{operationID: "reverseBatchEvent", roles: supervisorRoles, modules: cropModules, build: func(actor *apitest.Member) request {
		loss := actor.RecordLoss(actor.Organization.CreateBatch().ID, 20).Event
		return request{http.MethodPost, "/batch-events/" + loss.ID.String() + "/reversal", apitest.Body{"clientId": uuid.New(), "reason": "Wrong batch"}}
	}},
}
