package httpserver_test

import (
	"bytes"
	"net/http"
	"runtime"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/apitest"
)

const memoryCapMiB = 256

func TestInputPastEachLimitIsRefusedUnderAMemoryCap(t *testing.T) {
	if runtime.GOOS != "linux" {
		t.Skip("the peak memory is read from /proc")
	}
	t.Parallel()
	server := apitest.NewServer(t)
	server.SetNow(time.Now())
	nursery := server.CreateOrganization()
	batch := nursery.CreateBatch()
	process := server.StartProcess(apitest.BuildBinary(t), server.Config.DatabaseURL)
	eventsPath, importPath := "/batches/"+batch.ID.String()+"/events", "/imports?kind=batches"
	buildNote := func(length int) apitest.Body {
		return apitest.Body{"clientId": uuid.New(), "kind": "note", "note": strings.Repeat("a", length)}
	}

	for _, testCase := range []struct {
		limit, method, path string
		body                any
		expectedCode        string
	}{
		{"JSON body", http.MethodPost, eventsPath, buildNote(10 << 20), "common.body_too_large"},
		{"text", http.MethodPost, eventsPath, buildNote(20_001), "common.too_long"},
		{"quantity", http.MethodPost, eventsPath, apitest.Body{"clientId": uuid.New(), "kind": "adjust", "qty": 100_000_001}, "common.too_high"},
		{"photo size", http.MethodPost, "/media", apitest.BuildPhotoBody(uuid.New(), "crop", make([]byte, 10<<20+1)), "common.body_too_large"},
		{"photo pixels", http.MethodPost, "/media", apitest.BuildPhotoBody(uuid.New(), "crop", apitest.EncodePNG(10_000, 5_001)), "media.too_many_pixels"},
		{"import size", http.MethodPost, importPath, apitest.BuildFileBody("a.csv", make([]byte, 10<<20+1)), "common.body_too_large"},
		{"import rows", http.MethodPost, importPath, apitest.BuildFileBody("a.csv", bytes.Repeat([]byte("a,1\n"), 2_000_000)), "transfer.too_many_rows"},
		{"unpacked size", http.MethodPost, importPath, apitest.BuildFileBody("a.xlsx", apitest.BuildZipBomb(300)), "transfer.unpacks_too_large"},
		{"page", http.MethodGet, "/batches?limit=201", nil, "common.too_high"},
		{"sync page", http.MethodGet, "/batch-sync?limit=2001", nil, "common.too_high"},
		{"weeks", http.MethodGet, "/availability/" + batch.ProductID.String() + "?fromWeek=2027-W01&toWeek=2999-W01", nil, "common.too_high"},
	} {
		response := process.NewClient(nursery.Admin.Token).Send(testCase.method, testCase.path, testCase.body)
		peakMiB, err := process.MeasurePeakMemoryMiB()
		require.NoError(t, err)

		t.Logf("%s: refused in %s, peak %.0f MiB", testCase.limit, response.Duration, peakMiB)
		assert.Equal(t, testCase.expectedCode, response.ProblemCode(), testCase.limit)
		assert.Less(t, peakMiB, float64(memoryCapMiB), testCase.limit)
	}
}

// It measures processor time and not elapsed time, so a busy machine does not fail it.
func TestServerIdlesWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	const outageDuration = 5 * time.Second
	server := apitest.NewServer(t)
	process := server.StartProcess(apitest.BuildBinary(t), server.Config.DatabaseURL)

	server.Redis.Close()
	time.Sleep(outageDuration)

	assert.Less(t, process.KillAndMeasureCPUTime(), outageDuration/5)
}
