package crop_test

import (
	"context"
	"encoding/base64"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/crop"
)

// replica is a phone's copy of the batches.
type replica struct {
	client  *apitest.Member
	cursor  string
	batches map[uuid.UUID]crop.Batch
}

func (f fixture) startReplica() *replica {
	phone := &replica{client: f.worker, batches: map[uuid.UUID]crop.Batch{}}
	phone.syncAll()
	return phone
}

func (r *replica) syncPage() crop.BatchSyncPage {
	page := apitest.Decode[crop.BatchSyncPage](r.client.Get("/batch-sync?limit=1&cursor=" + r.cursor))
	for _, batch := range page.Items {
		r.batches[batch.ID] = batch
	}
	r.cursor = page.Cursor
	return page
}

func (r *replica) syncAll() {
	for hasMore := true; hasMore; {
		hasMore = r.syncPage().HasMore
	}
}

func TestAFullSyncListsOnlyTheOrganizationsActiveBatches(t *testing.T) {
	f := newFixture(t)
	second := f.CreateBatch()
	f.worker.RecordLoss(f.CreateBatch().ID, 500)
	f.Server.CreateOrganization().CreateBatch()

	assert.Equal(t, map[uuid.UUID]crop.Batch{f.batch.ID: f.batch, second.ID: second}, f.startReplica().batches)
}

func TestSyncReportsABatchThatReachedZero(t *testing.T) {
	f := newFixture(t)
	phone := f.startReplica()

	f.recordEvent(buildLoss(500))
	phone.syncAll()

	assert.Zero(t, phone.batches[f.batch.ID].Quantity)
}

func TestSyncReportsAChangedAllocation(t *testing.T) {
	f := newFixture(t, body{"readyWeek": apitest.DeliveryWeek})
	phone := f.startReplica()

	f.SendAllocation(f.CreateCommitment(f.batch.ProductID, 300).ID, f.batch.ID, 300).RequireOK()
	phone.syncAll()

	assert.Equal(t, 300, phone.batches[f.batch.ID].AllocatedQty)
	assert.Greater(t, phone.batches[f.batch.ID].Revision, f.batch.Revision)
	assert.Equal(t, f.batch.UpdatedAt, phone.batches[f.batch.ID].UpdatedAt)
}

func TestSyncMissesNoChangeThatCommitsOutOfOrder(t *testing.T) {
	f := newFixture(t)
	second, third := f.CreateBatch(), f.CreateBatch()
	phone := f.startReplica()
	actor := &access.Principal{Now: f.Server.Now(), OrgID: f.ID, MemberID: f.Admin.ID, Zone: f.Server.Now().Location()}

	// The first change starts first, and commits only after the phone has read a page with a later one.
	require.NoError(t, f.Server.DB.Transact(context.Background(), func(ctx context.Context) error {
		err := f.Server.Crop.AdjustQuantity(ctx, actor, f.batch.ID, 111, "Import")
		f.worker.RecordLoss(second.ID, 20)
		f.worker.RecordLoss(third.ID, 20)
		for phone.batches[second.ID].Quantity != 480 {
			require.True(t, phone.syncPage().HasMore)
		}
		return err
	}))
	phone.syncAll()
	phone.syncAll()

	assert.Equal(t, 111, phone.batches[f.batch.ID].Quantity)
}

func TestACursorFromBeforeARestoreStartsAFullSync(t *testing.T) {
	f := newFixture(t)
	phone := f.startReplica()
	phone.cursor = base64.RawURLEncoding.EncodeToString([]byte(`{"xid":9000000000000}`))

	page := phone.syncPage()

	assert.True(t, page.IsReset)
	assert.Len(t, page.Items, 1)
}
