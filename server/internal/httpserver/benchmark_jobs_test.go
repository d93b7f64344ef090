package httpserver_test

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/valyala/fasthttp"

	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
	"growbench/server/internal/crop"
)

const (
	clientCount        = 8
	roundCount         = 21
	latencySampleCount = 400
	throughputSeconds  = 2
)

var (
	genera            = strings.Split(genusList, ",")
	throughputPattern = regexp.MustCompile(`tps = ([\d.]+)`)
)

type jobResult struct {
	P50Ms           float64 `json:"p50_ms"`
	SQLP50Ms        float64 `json:"sql_p50_ms"`
	P50Ratio        float64 `json:"p50_ratio"`
	Throughput      float64 `json:"throughput"`
	SQLThroughput   float64 `json:"sql_throughput"`
	ThroughputRatio float64 `json:"throughput_ratio"`
}

// loadClient is one connection. It has members and batches of its own, so that it knows their state.
type loadClient struct {
	b           *testing.B
	data        dataset
	random      *rand.Rand
	connection  fasthttp.Client
	tokens      []string
	isClockedIn []bool
	batches     []crop.Batch
}

// Each job has a pgbench script of the same name in testdata.
var benchmarkJobs = []struct {
	name string
	// run performs the job once and returns the request's duration in milliseconds.
	run func(client *loadClient, memberIndex int) float64
}{
	{"search", func(c *loadClient, memberIndex int) float64 {
		return c.send(memberIndex, "/batches?q="+genera[c.random.IntN(len(genera))], nil, nil)
	}},
	{"availability", func(c *loadClient, memberIndex int) float64 {
		week := calendar.DateOf(time.Now(), time.UTC).Week()
		productID := formatRecordID("product", 1+c.random.IntN(500*c.data.scale))
		return c.send(memberIndex, fmt.Sprintf("/availability/%s?fromWeek=%s&toWeek=%s", productID, week, week.AddWeeks(11)), nil, nil)
	}},
	{"clock", func(c *loadClient, memberIndex int) float64 {
		kind := map[bool]string{false: "in", true: "out"}[c.isClockedIn[memberIndex]]
		c.isClockedIn[memberIndex] = !c.isClockedIn[memberIndex]
		return c.send(memberIndex, "/clock-events", apitest.Body{"clientId": uuid.New(), "kind": kind, "at": time.Now(), "sentAt": time.Now()}, nil)
	}},
	{"loss", func(c *loadClient, memberIndex int) float64 {
		batch := &c.batches[c.random.IntN(len(c.batches))]
		loss := apitest.Body{"clientId": uuid.New(), "kind": "loss", "qty": 1, "reason": "Frost", "baseUpdatedAt": batch.UpdatedAt}
		return c.send(memberIndex, "/batches/"+batch.ID.String()+"/events", loss, &struct{ Batch *crop.Batch }{batch})
	}},
}

// send posts body, or sends a GET when it is nil, and decodes the response into result unless that is nil.
func (c *loadClient) send(memberIndex int, path string, body apitest.Body, result any) float64 {
	request, response := fasthttp.AcquireRequest(), fasthttp.AcquireResponse()
	defer fasthttp.ReleaseRequest(request)
	defer fasthttp.ReleaseResponse(response)
	request.SetRequestURI(c.data.process.Server.URL + path)
	request.Header.Set("Authorization", "Bearer "+c.tokens[memberIndex])
	if body != nil {
		content, _ := json.Marshal(body)
		request.Header.SetMethod(http.MethodPost)
		request.Header.SetContentType("application/json")
		request.SetBody(content)
	}
	milliseconds := measureMilliseconds(func() { assert.NoError(c.b, c.connection.Do(request, response)) })
	if response.StatusCode() != http.StatusOK {
		c.b.Errorf("%s answered %d: %s", path, response.StatusCode(), response.Body())
	} else if result != nil {
		assert.NoError(c.b, json.Unmarshal(response.Body(), result))
	}
	return milliseconds
}

// createLoadClients deals out the lower half of the members and batches; pgbench uses the upper half.
func createLoadClients(b *testing.B, data dataset) []*loadClient {
	server, ctx := data.nursery.Server, context.Background()
	clients := make([]*loadClient, clientCount)
	for index := range clients {
		clients[index] = &loadClient{b: b, data: data, random: rand.New(rand.NewPCG(data.seed, uint64(index)))}
	}
	for number := 1; number <= 100*data.scale; number++ {
		token, err := server.Auth.CreateSession(ctx, formatRecordID("account", number), formatRecordID("member", number))
		require.NoError(b, err)
		client := clients[number%clientCount]
		client.tokens, client.isClockedIn = append(client.tokens, token), append(client.isClockedIn, false)
	}
	var batches []crop.Batch
	require.NoError(b, server.DB.Use(ctx).Where("substr(code, 3)::int <= ?", 2500*data.scale).Order("id").Find(&batches).Error)
	for index, batch := range batches {
		clients[index%clientCount].batches = append(clients[index%clientCount].batches, batch)
	}
	return clients
}

// comparison holds a figure of the server and pgbench's, measured one after the other.
type comparison struct{ server, sql float64 }

func (c comparison) getRatio() float64 { return c.server / c.sql }

// findMedianComparison compares within each round, because a machine's speed drifts between rounds.
func findMedianComparison(rounds []comparison) comparison {
	byRatio := func(left, right comparison) int { return cmp.Compare(left.getRatio(), right.getRatio()) }
	return slices.SortedFunc(slices.Values(rounds), byRatio)[len(rounds)/2]
}

// measureJobs alternates between the server and pgbench, and reports the round with the median ratio.
func measureJobs(b *testing.B, data dataset) map[string]jobResult {
	clients := createLoadClients(b, data)
	results := map[string]jobResult{}
	fmt.Printf("\n%-22s %8s %8s %6s %9s %9s %6s\n", fmt.Sprintf("job (scale %d)", data.scale), "p50 ms", "SQL ms", "ratio", "req/s", "SQL tx/s", "ratio")
	for _, job := range benchmarkJobs {
		if !isSelected(job.name) {
			continue
		}
		runOnce := func(client *loadClient) float64 { return job.run(client, client.random.IntN(len(client.tokens))) }
		var latencyRounds, throughputRounds []comparison
		for range roundCount {
			latencies := make([]float64, latencySampleCount)
			for index := range latencies {
				latencies[index] = runOnce(clients[0])
			}
			latencyRounds = append(latencyRounds, comparison{findMedian(latencies), findMedian(measureSQLLatencies(b, data, job.name))})
			// Half of the server's time comes before pgbench's and half after, which cancels a steady drift.
			before, sqlThroughput, after := measureThroughput(clients, runOnce), measureSQLThroughput(b, data, job.name), measureThroughput(clients, runOnce)
			throughputRounds = append(throughputRounds, comparison{(before + after) / 2, sqlThroughput})
		}
		latency, throughput := findMedianComparison(latencyRounds), findMedianComparison(throughputRounds)
		result := jobResult{
			P50Ms: latency.server, SQLP50Ms: latency.sql, P50Ratio: latency.getRatio(),
			Throughput: throughput.server, SQLThroughput: throughput.sql, ThroughputRatio: throughput.getRatio(),
		}
		results[job.name] = result
		fmt.Printf("%-22s %8.2f %8.2f %6.2f %9.0f %9.0f %6.2f\n", job.name, result.P50Ms, result.SQLP50Ms, result.P50Ratio, result.Throughput, result.SQLThroughput, result.ThroughputRatio)
	}
	return results
}

func measureThroughput(clients []*loadClient, runOnce func(*loadClient) float64) float64 {
	var requestCount atomic.Int64
	var group sync.WaitGroup
	startTime := time.Now()
	for _, client := range clients {
		group.Go(func() {
			for time.Since(startTime) < throughputSeconds*time.Second/2 && !client.b.Failed() {
				runOnce(client)
				requestCount.Add(1)
			}
		})
	}
	group.Wait()
	return float64(requestCount.Load()) / time.Since(startTime).Seconds()
}

// runPgbench runs session.sql followed by the job's script, over the same transport as the server.
func runPgbench(b *testing.B, data dataset, jobName string, arguments ...string) string {
	var script strings.Builder
	for _, name := range []string{"session", jobName} {
		content, err := os.ReadFile("testdata/" + name + ".sql")
		require.NoError(b, err)
		script.Write(content)
	}
	command := exec.Command("pgbench", append(arguments, "--no-vacuum", "--protocol=prepared", "--file=-",
		fmt.Sprint("--define=members=", 200*data.scale), fmt.Sprint("--define=products=", 500*data.scale), fmt.Sprint("--define=batches=", 5000*data.scale),
		"--define=genus_list="+genusList, fmt.Sprint("--define=genus_count=", len(genera)), data.nursery.Server.Config.DatabaseURL)...)
	command.Stdin = strings.NewReader(script.String())
	output, err := command.CombinedOutput()
	require.NoError(b, err, "%s", output)
	return string(output)
}

func measureSQLThroughput(b *testing.B, data dataset, jobName string) float64 {
	output := runPgbench(b, data, jobName, fmt.Sprint("--client=", clientCount), "--jobs=2", fmt.Sprint("--time=", throughputSeconds))
	throughput, err := strconv.ParseFloat(throughputPattern.FindStringSubmatch(output)[1], 64)
	require.NoError(b, err)
	return throughput
}

func measureSQLLatencies(b *testing.B, data dataset, jobName string) (milliseconds []float64) {
	logPrefix := filepath.Join(b.TempDir(), "transactions")
	runPgbench(b, data, jobName, fmt.Sprint("--transactions=", latencySampleCount), "--log", "--log-prefix="+logPrefix)
	logPaths, err := filepath.Glob(logPrefix + ".*")
	require.NoError(b, err)
	content, err := os.ReadFile(logPaths[0])
	require.NoError(b, err)
	for line := range strings.Lines(string(content)) {
		microseconds, err := strconv.ParseFloat(strings.Fields(line)[2], 64)
		require.NoError(b, err)
		milliseconds = append(milliseconds, microseconds/1000)
	}
	return milliseconds
}
