package sales_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
	"growbench/server/internal/crop"
	"growbench/server/internal/database"
	"growbench/server/internal/sales"
)

type body = apitest.Body

// fixture is a nursery with one product and one sales member.
type fixture struct {
	*apitest.Organization
	seller    *apitest.Member
	productID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	nursery := apitest.NewServer(t).CreateOrganization()
	return fixture{nursery, nursery.CreateMember(access.Sales), nursery.CreateProduct().ID}
}

// createStock adds a batch of the product that is ready in week 10.
func (f fixture) createStock(quantity int, overrides ...body) crop.Batch {
	return f.CreateBatch(apitest.Merge(body{"productId": f.productID, "quantity": quantity, "readyWeek": week10}, overrides...))
}

func (f fixture) createAllocatedOrder(batch crop.Batch, qty int, overrides ...body) sales.Commitment {
	order := f.CreateCommitment(batch.ProductID, qty, overrides...)
	f.SendAllocation(order.ID, batch.ID, qty).RequireOK()
	return order
}

func (f fixture) requestAvailability(fromWeek, toWeek calendar.Week) apitest.Response {
	return f.seller.Get(fmt.Sprintf("/availability/%s?fromWeek=%s&toWeek=%s", f.productID, fromWeek, toWeek))
}

func (f fixture) getWeek(week calendar.Week) sales.WeekAvailability {
	return apitest.Decode[[]sales.WeekAvailability](f.requestAvailability(week, week))[0]
}

func (f fixture) getSummary(commitment sales.Commitment) sales.CommitmentSummary {
	return f.GetCommitment(commitment.ID).Commitment
}

// getAllocations returns the allocated quantity by batch.
func (f fixture) getAllocations(commitment sales.Commitment) map[uuid.UUID]int {
	quantities := map[uuid.UUID]int{}
	for _, batch := range f.GetCommitment(commitment.ID).Batches {
		if batch.AllocatedQty > 0 {
			quantities[batch.ID] = batch.AllocatedQty
		}
	}
	return quantities
}

func (f fixture) sendUpdate(commitment sales.Commitment, overrides body) apitest.Response {
	current := body{"customerName": commitment.CustomerName, "week": commitment.Week, "type": commitment.Type, "qty": commitment.Qty}
	return f.seller.Put(getPath(commitment), apitest.Merge(current, overrides))
}

func (f fixture) cancelCommitment(commitment sales.Commitment) {
	f.seller.Post(getPath(commitment)+"/cancellation", body{"reason": "Postponed"}).RequireOK()
}

func (f fixture) listCommitmentIDs(query string) (ids []uuid.UUID) {
	for _, summary := range listAllPages[sales.CommitmentSummary](f, "/commitments?"+query) {
		ids = append(ids, summary.ID)
	}
	return ids
}

// listAllPages reads a list one row at a time, so that each use also checks the cursor.
func listAllPages[Item any](f fixture, pathWithQuery string) (items []Item) {
	for cursor := ""; ; {
		page := apitest.Decode[database.Page[Item]](f.seller.Get(pathWithQuery + "&limit=1&cursor=" + cursor))
		items, cursor = append(items, page.Items...), page.NextCursor
		if cursor == "" {
			return items
		}
	}
}

func getPath(commitment sales.Commitment) string { return "/commitments/" + commitment.ID.String() }
