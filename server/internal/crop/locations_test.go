package crop_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"growbench/server/internal/apitest"
	"growbench/server/internal/crop"
)

func (f fixture) restrictEntry(fields body) *time.Time {
	path := "/locations/" + f.batch.LocationID.String() + "/entry-restrictions"
	return apitest.Decode[crop.Location](f.worker.Post(path, apitest.Merge(body{"clientId": uuid.New()}, fields))).RestrictedEntryUntil
}

func addHours(hourCount time.Duration) time.Time { return apitest.StartTime.Add(hourCount * time.Hour) }

func TestARepeatedRestrictionDoesNotUndoItsLifting(t *testing.T) {
	f := newFixture(t)
	restriction := body{"clientId": uuid.New(), "restrictedEntryUntil": addHours(12)}
	assert.WithinDuration(t, addHours(12), *f.restrictEntry(restriction), 0)

	f.restrictEntry(body{})

	assert.Nil(t, f.restrictEntry(restriction))
}

func TestARestrictionThatSyncsLateCanOnlyExtend(t *testing.T) {
	f := newFixture(t)
	f.restrictEntry(body{"restrictedEntryUntil": addHours(12)})

	assert.WithinDuration(t, addHours(12), *f.restrictEntry(body{"at": addHours(-1)}), 0)
	assert.WithinDuration(t, addHours(12), *f.restrictEntry(body{"at": addHours(-1), "restrictedEntryUntil": addHours(4)}), 0)
	assert.WithinDuration(t, addHours(48), *f.restrictEntry(body{"at": addHours(-1), "restrictedEntryUntil": addHours(48)}), 0)
}
