package crop_test

import (
	"flag"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"growbench/server/internal/apitest"
	"growbench/server/internal/crop"
)

// TestMain seeds the property test. Pass -rapid.seed and -rapid.checks to try other sequences.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "20270201", "rapid.checks": "20", "rapid.steps": "20", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	os.Exit(m.Run())
}

func TestAnySequenceOfEventsKeepsQuantitiesConsistent(t *testing.T) {
	f := newFixture(t)
	locationIDs := rapid.SampledFrom([]uuid.UUID{f.batch.LocationID, f.CreateLocation().ID, f.CreateLocation().ID})
	productIDs := rapid.SampledFrom([]uuid.UUID{f.batch.ProductID, f.CreateProduct().ID})
	// The range exceeds the first batch's quantity, so that some events must be refused.
	quantities := rapid.IntRange(0, 120)

	rapid.Check(t, func(t *rapid.T) {
		batchIDs := []uuid.UUID{f.CreateBatch(body{"quantity": 100, "productId": f.batch.ProductID, "locationId": f.batch.LocationID}).ID}
		drawBatchID := func(t *rapid.T) uuid.UUID { return batchIDs[rapid.IntRange(0, len(batchIDs)-1).Draw(t, "batchIndex")] }
		sendEvent := func(t *rapid.T, fields body) {
			response := f.worker.SendBatchEvent(drawBatchID(t), fields)
			require.Contains(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, response.Status, "%s", response.Body)
			if response.Status == http.StatusOK && fields["kind"] == "split" {
				batchIDs = append(batchIDs, apitest.Decode[crop.BatchEventResult](response).RelatedBatch.ID)
			}
		}
		sumQuantities := func() (total int) {
			for _, batchID := range batchIDs {
				total += f.GetBatch(batchID).Quantity
			}
			return total
		}

		t.Repeat(map[string]func(*rapid.T){
			"loss":  func(t *rapid.T) { sendEvent(t, buildLoss(quantities.Draw(t, "qty"))) },
			"count": func(t *rapid.T) { sendEvent(t, buildCount(quantities.Draw(t, "qty"))) },
			"potOn": func(t *rapid.T) {
				sendEvent(t, buildPottingOn(productIDs.Draw(t, "productId"), quantities.Draw(t, "qty"), quantities.Draw(t, "potCount")))
			},
			"move": func(t *rapid.T) {
				fields := body{"kind": "move", "toLocationId": locationIDs.Draw(t, "toLocationId")}
				if rapid.Bool().Draw(t, "isPartial") {
					fields = apitest.Merge(fields, body{"kind": "split", "qty": quantities.Draw(t, "qty"), "childBatchId": uuid.New()})
				}
				expectedTotal := sumQuantities()
				sendEvent(t, fields)
				require.Equal(t, expectedTotal, sumQuantities(), "a move conserves quantity")
			},
			"reverse": func(t *rapid.T) {
				events := f.listEvents(drawBatchID(t))
				response := f.sendReversal(events[rapid.IntRange(0, len(events)-1).Draw(t, "eventIndex")].ID)
				require.Contains(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, response.Status, "%s", response.Body)
			},
			"": func(t *rapid.T) {
				for _, batchID := range batchIDs {
					var deltaSum int
					for _, event := range f.listEvents(batchID) {
						if event.Delta != nil {
							deltaSum += *event.Delta
						}
					}
					require.Equal(t, deltaSum, f.GetBatch(batchID).Quantity)
					require.GreaterOrEqual(t, deltaSum, 0)
				}
			},
		})
	})
}
