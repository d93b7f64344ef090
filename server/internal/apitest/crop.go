package apitest

import (
	"slices"

	"github.com/google/uuid"

	"growbench/server/internal/crop"
)

// CreateProduct adds the product "Lavender 2 L".
func (o *Organization) CreateProduct(overrides ...Body) crop.Product {
	return Decode[crop.Product](o.Admin.Post("/products", Merge(Body{"clientId": uuid.New(), "name": "Lavender", "size": "2 L"}, overrides...)))
}

// CreateLocation adds a location with a unique code in the default area.
func (o *Organization) CreateLocation(overrides ...Body) crop.Location {
	return Decode[crop.Location](o.Admin.Post("/locations", Merge(Body{
		"clientId": uuid.New(), "areaId": o.AreaID, "code": uuid.NewString(), "name": "Tunnel",
	}, overrides...)))
}

// ListCropTerms returns the growth stages and reasons.
func (o *Organization) ListCropTerms() crop.CropTerms {
	return Decode[crop.CropTerms](o.Admin.Get("/crop-terms"))
}

// FindReasonID returns the first reason of a kind.
func (o *Organization) FindReasonID(kind crop.EventKind) uuid.UUID {
	reasons := o.ListCropTerms().Reasons
	return reasons[slices.IndexFunc(reasons, func(reason crop.BatchReason) bool { return reason.Kind == kind })].ID
}

// BuildBatchBody returns a batch of 500 with no ready week. It creates a product and a location unless they are overridden.
func (o *Organization) BuildBatchBody(overrides ...Body) Body {
	body := Merge(Body{"clientId": uuid.New(), "quantity": 500, "stage": o.ListCropTerms().Stages[0].ID, "isInForecast": false}, overrides...)
	if body["productId"] == nil {
		body["productId"] = o.CreateProduct().ID
	}
	if body["locationId"] == nil {
		body["locationId"] = o.CreateLocation().ID
	}
	return body
}

// CreateBatch adds the batch of BuildBatchBody.
func (o *Organization) CreateBatch(overrides ...Body) crop.Batch {
	return Decode[crop.Batch](o.Admin.Post("/batches", o.BuildBatchBody(overrides...)))
}

// GetBatch returns a batch's current state.
func (o *Organization) GetBatch(batchID uuid.UUID) crop.Batch {
	return Decode[crop.BatchDetail](o.Admin.Get("/batches/" + batchID.String())).Batch
}

// SendBatchEvent posts an event that is based on the batch's current updatedAt, unless the fields name another.
func (m *Member) SendBatchEvent(batchID uuid.UUID, fields Body) Response {
	defaults := Body{"clientId": uuid.New(), "baseUpdatedAt": m.Organization.GetBatch(batchID).UpdatedAt}
	return m.Post("/batches/"+batchID.String()+"/events", Merge(defaults, fields))
}

// RecordBatchEvent is SendBatchEvent for an event that must succeed.
func (m *Member) RecordBatchEvent(batchID uuid.UUID, fields Body) crop.BatchEventResult {
	m.Server.t.Helper()
	return Decode[crop.BatchEventResult](m.SendBatchEvent(batchID, fields))
}

// RecordLoss records a loss with the first loss reason.
func (m *Member) RecordLoss(batchID uuid.UUID, qty int) crop.BatchEventResult {
	return m.RecordBatchEvent(batchID, Body{"kind": "loss", "qty": qty, "reasonId": m.Organization.FindReasonID(crop.LossEvent)})
}

// SplitBatch moves qty plants to a new location. The result's RelatedBatch is the child.
func (m *Member) SplitBatch(batchID uuid.UUID, qty int) crop.BatchEventResult {
	return m.RecordBatchEvent(batchID, Body{"kind": "split", "qty": qty, "childBatchId": uuid.New(), "toLocationId": m.Organization.CreateLocation().ID})
}
