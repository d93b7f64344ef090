package leave_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
	"growbench/server/internal/leave"
)

const propertySeedCount = 12

type operation struct {
	Name                                      string
	Minutes, DayOffset, DayCount, TargetIndex int
}

var operationsGenerator = rapid.SliceOfN(rapid.Custom(func(t *rapid.T) operation {
	return operation{
		Name:        rapid.SampledFrom([]string{"request", "approve", "cancel", "record", "grant", "toil", "reject", "correction", "expiry", "payout"}).Draw(t, "name"),
		Minutes:     rapid.IntRange(1, 900).Draw(t, "minutes"),
		DayOffset:   rapid.IntRange(0, 60).Draw(t, "dayOffset"),
		DayCount:    rapid.IntRange(0, 3).Draw(t, "dayCount"),
		TargetIndex: rapid.IntRange(0, 2).Draw(t, "targetIndex"),
	}
}), 30, 40)

// ledgerModel tracks, independently of the ledger, what the accepted operations must add up to.
type ledgerModel struct {
	fixture
	adjustedMin int
	// requests holds the newest first.
	requests []leave.LeaveRequest
}

func (m *ledgerModel) applyOperation(t *testing.T, step operation) {
	switch step.Name {
	case "toil":
		require.NoError(t, m.postToil(t.Context(), step.Minutes-300))
		m.adjustedMin += step.Minutes - 300
	case "grant", "correction", "expiry", "payout":
		m.applyAdjustment(t, step)
	case "request", "record":
		m.applyRequest(t, step)
	default:
		if step.TargetIndex < len(m.requests) {
			action := map[string]string{"approve": "/approval", "reject": "/rejection", "cancel": "/cancellation"}[step.Name]
			target := &m.requests[step.TargetIndex]
			if response := m.supervisor.Post(getRequestPath(*target)+action, body{"reason": "Test"}); isAccepted(t, response) {
				*target = apitest.Decode[leave.LeaveRequest](response)
			}
		}
	}
}

func (m *ledgerModel) applyAdjustment(t *testing.T, step operation) {
	minutes, changeMin := step.Minutes, -step.Minutes
	switch step.Name {
	case "grant":
		changeMin = step.Minutes
	case "correction":
		minutes = changeMin
	}
	if isAccepted(t, m.Admin.Post("/leave-adjustments", m.worker.BuildAdjustmentBody(leave.EntryKind(step.Name), apitest.ToilLeave, minutes))) {
		m.adjustedMin += changeMin
	}
}

func (m *ledgerModel) applyRequest(t *testing.T, step operation) {
	from := calendar.Date("2027-01-18").AddDays(step.DayOffset)
	actor, path := m.worker, "/leave-requests"
	if step.Name == "record" {
		actor, path = m.supervisor, "/members/"+m.worker.ID.String()+"/leave"
	}
	if response := actor.Post(path, m.BuildLeaveBody(apitest.ToilLeave, string(from), string(from.AddDays(step.DayCount)))); isAccepted(t, response) {
		m.requests = slices.Insert(m.requests, 0, apitest.Decode[leave.LeaveRequest](response))
	}
}

func isAccepted(t *testing.T, response apitest.Response) bool {
	require.Contains(t, []int{http.StatusOK, http.StatusConflict, http.StatusUnprocessableEntity}, response.Status, "%s", response.Body)
	return response.Status == http.StatusOK
}

func (m *ledgerModel) getExpectedMinutes() int {
	expectedMin := m.adjustedMin
	for _, request := range m.requests {
		if request.Status == leave.Approved {
			expectedMin -= request.Minutes
		}
	}
	return expectedMin
}

// The time-off-in-lieu type is used because it takes every kind of entry.
func TestBalanceAlwaysEqualsItsLedger(t *testing.T) {
	f := newFixture(t, 0)
	seenKinds := map[leave.EntryKind]bool{}
	for seed := range propertySeedCount {
		f.worker = f.CreateMember(access.Worker)
		model := &ledgerModel{fixture: f}
		model.applyOperation(t, operation{Name: "grant", Minutes: 4800})
		for stepIndex, step := range operationsGenerator.Example(seed) {
			model.applyOperation(t, step)

			ledgerMin := 0
			for _, entry := range slices.Backward(f.listLedger(apitest.ToilLeave)) {
				ledgerMin += entry.Minutes
				seenKinds[entry.Kind] = true
				require.Equal(t, ledgerMin, entry.BalanceMin, "seed %d, step %d", seed, stepIndex)
			}
			require.Equal(t, ledgerMin, f.worker.GetLeaveBalance(apitest.ToilLeave).Minutes, "seed %d, step %d", seed, stepIndex)
			require.Equal(t, model.getExpectedMinutes(), ledgerMin, "seed %d, step %d", seed, stepIndex)
		}
	}
	require.Len(t, seenKinds, 7, "the seeds must produce every kind of entry")
}
