package crop_test

import (
	"testing"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/crop"
	"growbench/server/internal/database"
)

type body = apitest.Body

// fixture is an organization with a worker and a batch of 500.
type fixture struct {
	*apitest.Organization
	worker *apitest.Member
	batch  crop.Batch
}

func newFixture(t *testing.T, batchOverrides ...body) fixture {
	t.Helper()
	t.Parallel()
	nursery := apitest.NewServer(t).CreateOrganization()
	return fixture{nursery, nursery.CreateMember(access.Worker), nursery.CreateBatch(batchOverrides...)}
}

func (f fixture) sendEvent(fields body) apitest.Response {
	return f.worker.SendBatchEvent(f.batch.ID, fields)
}

func (f fixture) recordEvent(fields body) crop.BatchEventResult {
	return f.worker.RecordBatchEvent(f.batch.ID, fields)
}

func (f fixture) getQuantity() int { return f.GetBatch(f.batch.ID).Quantity }

func (f fixture) listEvents(batchID uuid.UUID) []crop.BatchEvent {
	return apitest.Decode[database.Page[crop.BatchEvent]](f.Admin.Get("/batches/" + batchID.String() + "/events?limit=200")).Items
}

func (f fixture) sendReversal(eventID uuid.UUID) apitest.Response {
	return f.Admin.Post("/batch-events/"+eventID.String()+"/reversal", body{"clientId": uuid.New(), "reason": "Mistake"})
}

func (f fixture) searchBatches(query string) database.Page[crop.BatchSummary] {
	return apitest.Decode[database.Page[crop.BatchSummary]](f.worker.Get("/batches?" + query))
}

func (f fixture) searchCodes(query string) (codes []string) {
	for _, batch := range f.searchBatches(query).Items {
		codes = append(codes, batch.Code)
	}
	return codes
}

func (f fixture) getForecastQty(productID uuid.UUID) int {
	return apitest.Decode[crop.BatchForecast](f.worker.Get("/products/" + productID.String() + "/batch-forecast?week=" + string(apitest.DeliveryWeek))).Qty
}

func listCodes(batches []crop.Batch) (codes []string) {
	for _, batch := range batches {
		codes = append(codes, batch.Code)
	}
	return codes
}

func buildLoss(qty int, overrides ...body) body {
	return apitest.Merge(body{"kind": "loss", "qty": qty, "reason": "Frost"}, overrides...)
}

func buildCount(qty int) body { return body{"kind": "adjust", "qty": qty, "reason": "Stock count"} }

func buildPottingOn(productID uuid.UUID, plantCount, potCount int) body {
	return body{
		"kind": "split", "qty": plantCount, "childBatchId": uuid.New(), "readyWeek": apitest.DeliveryWeek,
		"pottingOn": body{"productId": productID, "potCount": potCount, "isInForecast": true},
	}
}
