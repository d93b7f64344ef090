package httpserver_test

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"math/rand/v2"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/crop"
)

const (
	phoneCount           = 200
	entriesPerPhone      = 50
	droppedResponseShare = 0.1
	syncTimeout          = 5 * time.Minute
)

// phone sends its entries as the app's outbox does: in order, retrying until the server answers.
type phone struct {
	t          *testing.T
	httpClient *http.Client
	url, token string
	random     *rand.Rand
	deadline   time.Time
}

// sendEntry returns the body of the first final response that is not dropped.
func (p phone) sendEntry(path string, entry apitest.Body) []byte {
	for time.Now().Before(p.deadline) {
		status, body := p.post(path, entry)
		if status == 0 || status >= http.StatusInternalServerError {
			time.Sleep(100 * time.Millisecond)
		} else if p.random.Float64() >= droppedResponseShare {
			assert.Equal(p.t, http.StatusOK, status, "%s", body)
			return body
		}
	}
	return nil
}

// post returns status 0 when no whole response arrives.
func (p phone) post(path string, entry apitest.Body) (status int, body []byte) {
	content, _ := json.Marshal(entry)
	request, _ := http.NewRequest(http.MethodPost, p.url+path, bytes.NewReader(content))
	request.Header = http.Header{"Authorization": {"Bearer " + p.token}, "Content-Type": {"application/json"}}
	response, err := p.httpClient.Do(request)
	if err != nil {
		return 0, nil
	}
	defer response.Body.Close()
	if body, err = io.ReadAll(response.Body); err != nil {
		return 0, nil
	}
	return response.StatusCode, body
}

// syncEntries sends clock events, and losses of one plant that are each rebased on the one before.
func (p phone) syncEntries(batch crop.Batch, sentCount *atomic.Int64) {
	for index := range entriesPerPhone / 2 {
		at := time.Now().Add(time.Duration(index-entriesPerPhone) * time.Hour)
		p.sendEntry("/clock-events", apitest.Body{"clientId": uuid.New(), "kind": []string{"in", "out"}[index%2], "at": at, "sentAt": time.Now()})
		loss := apitest.Body{"clientId": uuid.New(), "kind": "loss", "qty": 1, "reason": "Frost", "baseUpdatedAt": batch.UpdatedAt}
		var result crop.BatchEventResult
		if assert.NoError(p.t, json.Unmarshal(p.sendEntry("/batches/"+batch.ID.String()+"/events", loss), &result)) {
			batch = result.Batch
		}
		sentCount.Add(2)
	}
}

func TestEveryEntryIsStoredOnceThroughDroppedResponsesKillsAndCutConnections(t *testing.T) {
	server := apitest.NewServer(t)
	server.SetNow(time.Now())
	nursery := server.CreateOrganization()
	proxy := server.StartDatabaseProxy()
	process := server.StartProcess(apitest.BuildBinary(t), proxy.URL)
	httpClient := &http.Client{Timeout: time.Minute, Transport: &http.Transport{MaxIdleConnsPerHost: phoneCount}}
	batchFields := apitest.Body{"productId": nursery.CreateProduct().ID, "locationId": nursery.CreateLocation().ID}

	var phones sync.WaitGroup
	var sentCount atomic.Int64
	start := make(chan struct{})
	for index := range uint64(phoneCount) {
		sender := phone{t, httpClient, process.Server.URL, nursery.CreateMember(access.Worker).Token, rand.New(rand.NewPCG(1, index)), time.Now().Add(syncTimeout)}
		batch := nursery.CreateBatch(batchFields)
		phones.Go(func() {
			<-start
			sender.syncEntries(batch, &sentCount)
		})
	}
	close(start)
	restart := func() { process.Kill(); process.Start() }
	for index, causeFault := range []func(){proxy.CutConnections, restart, proxy.CutConnections, restart, proxy.CutConnections} {
		threshold := int64((index + 1) * phoneCount * entriesPerPhone / 6)
		require.Eventually(t, func() bool { return sentCount.Load() >= threshold }, syncTimeout, 10*time.Millisecond)
		causeFault()
	}
	phones.Wait()

	type storedCounts struct{ ClockEventCount, LossCount, UnbalancedBatchCount int }
	var actual storedCounts
	require.NoError(t, server.DB.Use(context.Background()).Raw(`SELECT
		(SELECT count(*) FROM clock_events) AS clock_event_count,
		(SELECT count(*) FROM batch_events WHERE kind = 'loss') AS loss_count,
		(SELECT count(*) FROM batches WHERE quantity <> (SELECT sum(delta) FROM batch_events WHERE batch_id = batches.id)) AS unbalanced_batch_count`).Scan(&actual).Error)
	assert.Equal(t, storedCounts{ClockEventCount: phoneCount * entriesPerPhone / 2, LossCount: phoneCount * entriesPerPhone / 2}, actual)
}
