package apitest

import (
	"github.com/google/uuid"

	"growbench/server/internal/calendar"
	"growbench/server/internal/sales"
)

// DeliveryWeek is the default week of test commitments, nine weeks after StartTime.
const DeliveryWeek calendar.Week = "2027-W14"

// BuildCommitmentsBody returns an order of one product for "Green & Co" in DeliveryWeek.
func BuildCommitmentsBody(productID uuid.UUID, qty int, overrides ...Body) Body {
	return Merge(Body{
		"clientId": uuid.New(), "customerName": "Green & Co", "week": DeliveryWeek, "type": "order", "lines": []Body{{"productId": productID, "qty": qty}},
	}, overrides...)
}

// CreateCommitment adds the order of BuildCommitmentsBody.
func (o *Organization) CreateCommitment(productID uuid.UUID, qty int, overrides ...Body) sales.Commitment {
	o.Server.t.Helper()
	return Decode[sales.SavedCommitments](o.Admin.Post("/commitments", BuildCommitmentsBody(productID, qty, overrides...))).Commitments[0]
}

// GetCommitment returns a commitment's current state.
func (o *Organization) GetCommitment(commitmentID uuid.UUID) sales.CommitmentDetail {
	return Decode[sales.CommitmentDetail](o.Admin.Get("/commitments/" + commitmentID.String()))
}

// SetForecast sets one week's forecast.
func (o *Organization) SetForecast(productID uuid.UUID, week calendar.Week, qty int) {
	o.Admin.Put("/forecasts/"+productID.String(), Body{"weeks": []Body{{"week": week, "qty": qty}}}).RequireOK()
}

// SendAllocation makes qty plants of one batch a commitment's only allocation.
func (o *Organization) SendAllocation(commitmentID, batchID uuid.UUID, qty int) Response {
	return o.Admin.Put("/commitments/"+commitmentID.String()+"/allocations", Body{"allocations": []Body{{"batchId": batchID, "qty": qty}}})
}

// BuildDispatchBody returns a dispatch of one line.
func BuildDispatchBody(commitmentID, batchID uuid.UUID, qty int) Body {
	return Body{"clientId": uuid.New(), "lines": []Body{{"commitmentId": commitmentID, "batchId": batchID, "qty": qty}}}
}

// CreateDispatch ships allocated plants.
func (o *Organization) CreateDispatch(commitmentID, batchID uuid.UUID, qty int) sales.Dispatch {
	o.Server.t.Helper()
	return Decode[sales.Dispatch](o.Admin.Post("/dispatches", BuildDispatchBody(commitmentID, batchID, qty)))
}
