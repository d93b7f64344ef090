package reviewlist_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/database"
	"growbench/server/internal/reviewlist"
)

func createNursery(t *testing.T) *apitest.Organization {
	t.Parallel()
	return apitest.NewServer(t).CreateOrganization()
}

func getList(nursery *apitest.Organization, listID uuid.UUID) reviewlist.ReviewListDetail {
	return apitest.Decode[reviewlist.ReviewListDetail](nursery.Admin.Get("/review-lists/" + listID.String()))
}

func postList(nursery *apitest.Organization, fields apitest.Body) apitest.Response {
	return nursery.Admin.Post("/review-lists", apitest.Merge(apitest.Body{"clientId": uuid.New(), "name": "Count"}, fields))
}

func cancelList(nursery *apitest.Organization, listID uuid.UUID, reason string) apitest.Response {
	return nursery.Admin.Post("/review-lists/"+listID.String()+"/cancellation", apitest.Body{"reason": reason})
}

// listNames follows the cursor through pages of one list each.
func listNames(nursery *apitest.Organization, query string) (names []string) {
	for cursor := ""; ; {
		page := apitest.Decode[database.Page[reviewlist.ReviewList]](nursery.Admin.Get("/review-lists?limit=1&cursor=" + cursor + query))
		for _, list := range page.Items {
			names = append(names, list.Name)
		}
		if cursor = page.NextCursor; cursor == "" {
			return names
		}
	}
}

func TestListFromALocationHoldsItsActiveBatches(t *testing.T) {
	nursery := createNursery(t)
	active := nursery.CreateBatch()
	nursery.Admin.RecordLoss(nursery.CreateBatch(apitest.Body{"locationId": active.LocationID}).ID, 500)
	nursery.CreateBatch()

	list := apitest.Decode[reviewlist.ReviewList](postList(nursery, apitest.Body{"locationIds": []uuid.UUID{active.LocationID}}))

	items := getList(nursery, list.ID).Items
	require.Len(t, items, 1)
	assert.Equal(t, []any{active.ID, "Lavender 2 L", 500, "open"}, []any{items[0].BatchID, items[0].ProductName, items[0].Quantity, items[0].Status})
}

func TestItemsAreInLocationOrder(t *testing.T) {
	nursery := createNursery(t)
	var batchIDs []uuid.UUID
	for _, name := range []string{"Tunnel 10", "Bed 7", "Tunnel 2"} {
		batchIDs = append(batchIDs, nursery.CreateBatch(apitest.Body{"locationId": nursery.CreateLocation(apitest.Body{"name": name, "code": name}).ID}).ID)
	}

	items := getList(nursery, nursery.CreateReviewList(batchIDs).ID).Items

	assert.Equal(t, []string{"Bed 7", "Tunnel 2", "Tunnel 10"}, []string{items[0].LocationName, items[1].LocationName, items[2].LocationName})
}

func TestRepeatedCreationMakesOneListAndOneNotification(t *testing.T) {
	nursery := createNursery(t)
	worker, batchIDs := nursery.CreateMember(access.Worker), []uuid.UUID{nursery.CreateBatch().ID}
	fields := apitest.Body{"clientId": uuid.New(), "dueOn": "2027-02-01", "memberIds": []uuid.UUID{worker.ID, nursery.Admin.ID}}
	list := nursery.CreateReviewList(batchIDs, fields)
	nursery.Server.SetNow(apitest.StartTime.AddDate(0, 0, 1))

	assert.Equal(t, list.ID, nursery.CreateReviewList(batchIDs, fields).ID)

	require.Len(t, worker.ListNotifications(), 1)
	assert.Equal(t, list.ID.String(), worker.ListNotifications()[0].Parameters["reviewListId"])
	assert.Empty(t, nursery.Admin.ListNotifications())
}

func TestCreationRefusesBadInput(t *testing.T) {
	nursery := createNursery(t)
	batchIDs, other := []uuid.UUID{nursery.CreateBatch().ID}, nursery.Server.CreateOrganization()

	for _, testCase := range []struct {
		expectedCode string
		fields       apitest.Body
	}{
		{"common.required", apitest.Body{"name": " ", "batchIds": batchIDs}},
		{"reviewLists.due_in_past", apitest.Body{"dueOn": "2027-01-31", "batchIds": batchIDs}},
		{"reviewLists.no_batches", apitest.Body{"locationIds": []uuid.UUID{nursery.CreateLocation().ID}}},
		{"common.not_found", apitest.Body{"locationIds": []uuid.UUID{other.CreateBatch().LocationID}}},
		{"common.not_found", apitest.Body{"batchIds": batchIDs, "memberIds": []uuid.UUID{other.Admin.ID}}},
	} {
		assert.Equal(t, testCase.expectedCode, postList(nursery, testCase.fields).ProblemCode())
	}
	assert.Empty(t, listNames(nursery, ""))
}

func TestListHoldsAtMost500Batches(t *testing.T) {
	nursery := createNursery(t)
	batch := nursery.CreateBatch()
	require.NoError(t, nursery.Server.DB.Use(context.Background()).Exec(`
		INSERT INTO batches (id, org_id, product_id, code, normalized_code, quantity, location_id, stage, search_text, updated_at)
		SELECT gen_random_uuid(), org_id, product_id, 'x' || number, 'x' || number, 1, location_id, stage, '', updated_at
		FROM batches, generate_series(1, 500) AS number`).Error)

	problem := postList(nursery, apitest.Body{"locationIds": []uuid.UUID{batch.LocationID}}).Problem()

	assert.EqualValues(t, "reviewLists.too_many_batches", problem.Code)
	assert.EqualValues(t, 500, problem.Parameters["limit"])
}

func TestOpenListsAreOrderedByDueDate(t *testing.T) {
	nursery := createNursery(t)
	batchIDs := []uuid.UUID{nursery.CreateBatch().ID}
	nursery.CreateReviewList(batchIDs, apitest.Body{"name": "Undated"})
	nursery.CreateReviewList(batchIDs, apitest.Body{"name": "March", "dueOn": "2027-03-01"})
	nursery.CreateReviewList(batchIDs, apitest.Body{"name": "February", "dueOn": "2027-02-10"})

	assert.Equal(t, []string{"February", "March", "Undated"}, listNames(nursery, ""))
}

func TestCancelledListsMoveToTheClosedOnesLatestFirst(t *testing.T) {
	nursery := createNursery(t)
	batchIDs := []uuid.UUID{nursery.CreateBatch().ID}

	for _, name := range []string{"First", "Second"} {
		cancelList(nursery, nursery.CreateReviewList(batchIDs, apitest.Body{"name": name}).ID, "Wrong tunnel").RequireOK()
		nursery.Server.SetNow(nursery.Server.Now().Add(time.Minute))
	}

	assert.Empty(t, listNames(nursery, ""))
	assert.Equal(t, []string{"Second", "First"}, listNames(nursery, "&isClosed=true"))
}

func TestCancellingNeedsAReason(t *testing.T) {
	nursery := createNursery(t)
	list := nursery.CreateReviewList([]uuid.UUID{nursery.CreateBatch().ID})

	assert.Equal(t, http.StatusUnprocessableEntity, cancelList(nursery, list.ID, " ").Status)
}
