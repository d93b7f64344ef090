package crop_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/apitest"
	"growbench/server/internal/crop"
	"growbench/server/internal/database"
)

func TestALossLowersTheQuantityAndEntersTheHistory(t *testing.T) {
	f := newFixture(t)

	result := f.worker.RecordLoss(f.batch.ID, 20)

	assert.Equal(t, f.GetBatch(f.batch.ID), result.Batch)
	assert.Equal(t, 480, result.Batch.Quantity)
	assert.Equal(t, result.Event, f.listEvents(f.batch.ID)[0])
	assert.Equal(t, -20, *result.Event.Delta)
}

func TestALossOfEverythingLeavesZero(t *testing.T) {
	f := newFixture(t, body{"quantity": 240})

	f.recordEvent(buildLoss(240))

	assert.Zero(t, f.getQuantity())
}

func TestAnAdjustmentSetsTheCountedTotal(t *testing.T) {
	f := newFixture(t)

	result := f.recordEvent(buildCount(530))

	assert.Equal(t, 530, f.getQuantity())
	assert.Equal(t, 30, *result.Event.Delta)
}

func TestAnInvalidEventIsRefusedAndChangesNothing(t *testing.T) {
	f := newFixture(t)
	other := f.Server.CreateOrganization()
	cases := map[string]struct {
		fields       body
		expectedCode string
	}{
		"loss without a reason":           {buildLoss(20, body{"reason": " "}), "crop.reason_required"},
		"adjustment without a reason":     {body{"kind": "adjust", "qty": 480}, "crop.reason_required"},
		"loss with an adjustment reason":  {buildLoss(20, body{"reasonId": f.FindReasonID(crop.AdjustEvent)}), "common.not_found"},
		"loss above the quantity":         {buildLoss(501), "crop.exceeds_quantity"},
		"loss of 0":                       {buildLoss(0), "common.too_low"},
		"count above the limit":           {buildCount(crop.MaxQuantity + 1), "common.too_high"},
		"edit without a base":             {buildLoss(20, body{"baseUpdatedAt": ""}), "common.required"},
		"move to the same location":       {body{"kind": "move", "toLocationId": f.batch.LocationID}, "crop.same_location"},
		"move to another organization":    {body{"kind": "move", "toLocationId": other.CreateLocation().ID}, "common.not_found"},
		"split above the quantity":        {body{"kind": "split", "qty": 501, "childBatchId": uuid.New(), "toLocationId": f.CreateLocation().ID}, "crop.exceeds_quantity"},
		"potting on into the same":        {buildPottingOn(f.batch.ProductID, 100, 100), "crop.same_product"},
		"another organization's stage":    {body{"kind": "growth", "stage": other.ListCropTerms().Stages[0].ID}, "common.not_found"},
		"week that does not exist":        {body{"kind": "growth", "readyWeek": "2027-W53"}, "common.invalid_week"},
		"blank note":                      {body{"kind": "note", "note": " "}, "common.required"},
		"note containing U+0000":          {body{"kind": "note", "note": "a\x00b"}, "common.invalid"},
		"another organization's photo":    {body{"kind": "note", "photoKeys": []string{other.Admin.UploadPhoto("crop")}}, "common.not_found"},
		"another organization's clientId": {buildLoss(20, body{"clientId": other.CreateBatch().LastEventID}), "common.duplicate"},
	}

	for name, testCase := range cases {
		assert.Equal(t, testCase.expectedCode, f.sendEvent(testCase.fields).ProblemCode(), name)
	}

	assert.Equal(t, f.batch, f.GetBatch(f.batch.ID))
	assert.Len(t, f.listEvents(f.batch.ID), 1)
}

func TestARepeatedLossIsStoredOnce(t *testing.T) {
	f := newFixture(t)
	loss := buildLoss(20, body{"clientId": uuid.New(), "baseUpdatedAt": f.batch.UpdatedAt})

	first, repeated := f.recordEvent(loss), f.recordEvent(loss)

	assert.Equal(t, first, repeated)
	assert.Equal(t, 480, f.getQuantity())
	assert.Len(t, f.listEvents(f.batch.ID), 2)
}

func TestConcurrentRepeatsOfANoteAllSucceed(t *testing.T) {
	f := newFixture(t)
	note := body{"kind": "note", "note": "Aphids", "clientId": uuid.New()}

	var group sync.WaitGroup
	for range 5 {
		group.Go(func() { assert.Equal(t, http.StatusOK, f.sendEvent(note).Status) })
	}
	group.Wait()

	assert.Len(t, f.listEvents(f.batch.ID), 2)
}

func TestAStaleEditIsRefusedWithTheCurrentBatch(t *testing.T) {
	f := newFixture(t)
	f.recordEvent(buildLoss(20))

	problem := f.sendEvent(buildLoss(30, body{"baseUpdatedAt": f.batch.UpdatedAt})).Problem()

	assert.Equal(t, http.StatusConflict, problem.Status)
	assert.EqualValues(t, 480, problem.Parameters["batch"].(map[string]any)["quantity"])
}

func TestChangesListWhatAStaleEditDidNotSee(t *testing.T) {
	f := newFixture(t)
	seen := f.recordEvent(buildLoss(20))
	f.recordEvent(body{"kind": "note", "note": "Aphids"})
	unseen := f.recordEvent(buildLoss(30))

	changes := apitest.Decode[crop.BatchChanges](f.worker.Get("/batches/" + f.batch.ID.String() + "/changes?baseUpdatedAt=" + seen.Batch.UpdatedAt.UTC().Format(time.RFC3339Nano)))

	assert.Equal(t, []crop.BatchEvent{unseen.Event}, changes.Events)
	assert.WithinDuration(t, f.Server.Now(), changes.ServerTime, 0)
}

func TestConcurrentLossesThatAreReappliedNeverGoBelowZero(t *testing.T) {
	f := newFixture(t, body{"quantity": 100})

	var group sync.WaitGroup
	for range 20 {
		group.Go(func() {
			response := f.sendEvent(buildLoss(7))
			for response.Status == http.StatusConflict {
				response = f.sendEvent(buildLoss(7))
			}
			assert.Contains(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, response.Status)
		})
	}
	group.Wait()

	assert.Equal(t, 2, f.getQuantity())
	assert.Len(t, f.listEvents(f.batch.ID), 1+14)
}

func TestAPhotoBecomesTheBatchPictureAndKeepsUpdatedAt(t *testing.T) {
	f := newFixture(t)
	key := f.worker.UploadPhoto("crop")

	f.recordEvent(body{"kind": "note", "photoKeys": []string{key}, "baseUpdatedAt": "stale"})

	batch := f.GetBatch(f.batch.ID)
	assert.Equal(t, key, batch.PhotoKey)
	assert.Equal(t, f.batch.UpdatedAt, batch.UpdatedAt)
}

func TestGrowthChangesOnlyTheFieldsThatItNames(t *testing.T) {
	f := newFixture(t, body{"readyWeek": apitest.DeliveryWeek})
	stage := f.ListCropTerms().Stages[2].ID

	staged := f.recordEvent(body{"kind": "growth", "stage": stage}).Batch
	cleared := f.recordEvent(body{"kind": "growth", "isReadyWeekCleared": true}).Batch

	assert.Equal(t, apitest.DeliveryWeek, *staged.ReadyWeek)
	assert.Equal(t, stage, cleared.Stage)
	assert.Nil(t, f.GetBatch(f.batch.ID).ReadyWeek)
}

func TestAnEventKeepsThePhonesTimeUnlessItIsInTheFuture(t *testing.T) {
	f := newFixture(t)
	earlier := f.Server.Now().Add(-3 * time.Hour)

	assert.True(t, earlier.Equal(f.recordEvent(buildLoss(1, body{"at": earlier})).Event.At))
	assert.True(t, f.Server.Now().Equal(f.recordEvent(buildLoss(1, body{"at": earlier.AddDate(1, 0, 0)})).Event.At))
}

func TestAnEventsTimeIsCorrectedForClockSkew(t *testing.T) {
	f := newFixture(t)

	for _, skew := range []time.Duration{time.Hour, -time.Hour} {
		sentAt := f.Server.Now().Add(skew)
		event := f.recordEvent(buildLoss(1, body{"at": sentAt.Add(-10 * time.Minute), "sentAt": sentAt})).Event
		assert.WithinDuration(t, f.Server.Now().Add(-10*time.Minute), event.At, 0, skew)
	}
}

func TestHistoryIsPagedNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.recordEvent(buildLoss(1))
	f.recordEvent(buildLoss(2))
	path := "/batches/" + f.batch.ID.String() + "/events?limit=2"

	first := apitest.Decode[database.Page[crop.BatchEvent]](f.worker.Get(path))
	second := apitest.Decode[database.Page[crop.BatchEvent]](f.worker.Get(path + "&cursor=" + first.NextCursor))

	assert.Equal(t, -2, *first.Items[0].Delta)
	require.Len(t, second.Items, 1)
	assert.Equal(t, crop.CreateEvent, second.Items[0].Kind)
	assert.Empty(t, second.NextCursor)
}
