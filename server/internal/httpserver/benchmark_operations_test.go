package httpserver_test

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
)

const (
	// The first samples prepare statements and are discarded.
	warmUpSampleCount = 1
	readSampleCount   = 61
	writeSampleCount  = 21
	// maxSamplingTime cuts the samples of a slow operation, such as an export, down to minSampleCount.
	maxSamplingTime = 3 * time.Second
	minSampleCount  = 3
)

// wholeOrganizationOperations read or write every member or batch, whatever the size of their response.
var wholeOrganizationOperations = []string{"getOutputReport", "markPayrollPaid", "previewImport", "runImport", "sendUpdateReminder"}

type operationResult struct {
	BaselineMs             float64 `json:"baseline_ms"`
	LargeMs                float64 `json:"large_ms"`
	BaselineStatementCount int64   `json:"baseline_statements"`
	LargeStatementCount    int64   `json:"large_statements"`
	// OutputRatio is how much larger the response is on the large set.
	OutputRatio float64 `json:"output_ratio"`
	// ScalingRatio is the latency ratio. It is divided by OutputRatio when that is 2 or more,
	// and by the growth of the data for wholeOrganizationOperations.
	ScalingRatio float64 `json:"scaling_ratio"`
}

// operationSampler times one operation on one data set, with the request of its access case.
type operationSampler struct {
	b         *testing.B
	data      dataset
	testCase  accessCase
	actor     *apitest.Member
	request   request
	durations []float64
	byteCount int
}

// send builds a new request for every write, and repeats a read.
func (s *operationSampler) send(process *apitest.Process) apitest.Response {
	if s.request.method != http.MethodGet {
		s.data.nursery.Server.SetNow(time.Now())
		s.deactivateSampleMembers()
		// An area has one plan a day, so each sample gets an area of its own.
		nursery := *s.data.nursery
		if strings.Contains(s.testCase.operationID, "Plan") {
			nursery.AreaID = nursery.CreateArea()
		}
		s.actor = nursery.CreateMember(access.Admin)
		s.request = s.testCase.build(s.actor)
	}
	return s.request.sendAs(process.NewClient(s.actor.Token)).RequireOK()
}

// deactivateSampleMembers keeps the admins of earlier samples from piling up as recipients of notifications.
func (s *operationSampler) deactivateSampleMembers() {
	nursery := s.data.nursery
	require.NoError(s.b, nursery.Server.DB.Use(context.Background()).
		Exec("UPDATE members SET active = false WHERE active AND payroll_number = '' AND id <> ?", nursery.Admin.ID).Error)
}

func (s *operationSampler) takeSample() {
	response := s.send(s.data.process)
	s.durations, s.byteCount = append(s.durations, response.Duration.Seconds()*1000), len(response.Body)
}

// countStatements takes the lower of two counts, since one can include a statement of a periodic job.
func (s *operationSampler) countStatements() int64 {
	countOnce := func() int64 {
		countBefore := s.data.proxy.StatementCount.Load()
		s.send(s.data.countedProcess)
		return s.data.proxy.StatementCount.Load() - countBefore
	}
	return min(countOnce(), countOnce())
}

func measureOperations(b *testing.B, baseline, large dataset) map[string]operationResult {
	results := map[string]operationResult{}
	fmt.Printf("\n%-32s %11s %9s %7s %7s %11s\n", "operation", "baseline ms", "large ms", "output", "scaling", "statements")
	for _, testCase := range accessCases {
		if !isSelected(testCase.operationID) {
			continue
		}
		// A failed request ends only its own goroutine, so that one run reports every operation that fails.
		isDone := make(chan struct{})
		go func() {
			defer close(isDone)
			result := measureOperation(&operationSampler{b: b, data: baseline, testCase: testCase}, &operationSampler{b: b, data: large, testCase: testCase})
			results[testCase.operationID] = result
			fmt.Printf("%-32s %11.2f %9.2f %7.1f %7.2f %5d %5d\n", testCase.operationID,
				result.BaselineMs, result.LargeMs, result.OutputRatio, result.ScalingRatio, result.BaselineStatementCount, result.LargeStatementCount)
		}()
		<-isDone
		if _, isMeasured := results[testCase.operationID]; !isMeasured {
			fmt.Printf("%-32s failed\n", testCase.operationID)
		}
	}
	return results
}

func measureOperation(baseline, large *operationSampler) operationResult {
	for startTime, index := time.Now(), -warmUpSampleCount; ; index++ {
		baseline.takeSample()
		large.takeSample()
		sampleCount := writeSampleCount
		if baseline.request.method == http.MethodGet {
			sampleCount = readSampleCount
		}
		if index+1 >= sampleCount || (index+1 >= minSampleCount && time.Since(startTime) > maxSamplingTime) {
			break
		}
	}
	result := operationResult{
		BaselineMs: findMedian(baseline.durations[warmUpSampleCount:]), LargeMs: findMedian(large.durations[warmUpSampleCount:]),
		BaselineStatementCount: baseline.countStatements(), LargeStatementCount: large.countStatements(),
		OutputRatio: float64(large.byteCount) / float64(max(1, baseline.byteCount)),
	}
	if result.ScalingRatio = result.LargeMs / result.BaselineMs; result.OutputRatio >= 2 {
		result.ScalingRatio /= result.OutputRatio
	} else if slices.Contains(wholeOrganizationOperations, large.testCase.operationID) {
		result.ScalingRatio /= float64(large.data.scale)
	}
	return result
}
