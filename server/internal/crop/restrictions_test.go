package crop_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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

	f.restrictEntry(body{"replacedRestrictionId": restriction["clientId"]})

	assert.Nil(t, f.restrictEntry(restriction))
}

func TestAMemberShortensTheRestrictionThatTheySaw(t *testing.T) {
	f, restrictionID := newFixture(t), uuid.New()
	f.restrictEntry(body{"clientId": restrictionID, "restrictedEntryUntil": addHours(12)})

	endTime := f.restrictEntry(body{"replacedRestrictionId": restrictionID, "restrictedEntryUntil": addHours(4)})

	assert.WithinDuration(t, addHours(4), *endTime, 0)
}

func TestARestrictionThatTheMemberDidNotSeeCanOnlyBeExtended(t *testing.T) {
	f, earlierID := newFixture(t), uuid.New()
	f.restrictEntry(body{"clientId": earlierID, "restrictedEntryUntil": addHours(2)})
	f.restrictEntry(body{"restrictedEntryUntil": addHours(12)})

	assert.WithinDuration(t, addHours(12), *f.restrictEntry(body{"replacedRestrictionId": earlierID}), 0)
	assert.WithinDuration(t, addHours(12), *f.restrictEntry(body{"restrictedEntryUntil": addHours(4)}), 0)
	assert.WithinDuration(t, addHours(48), *f.restrictEntry(body{"at": addHours(-1), "restrictedEntryUntil": addHours(48)}), 0)
}

func TestTheDeviceClockNeverShortensARestriction(t *testing.T) {
	for name, test := range map[string]struct {
		skewHours, expectedHours time.Duration
		isFromDuration           bool
	}{
		"a duration on a slow clock":    {skewHours: -3, isFromDuration: true, expectedHours: 4},
		"a duration on a fast clock":    {skewHours: 3, isFromDuration: true, expectedHours: 7},
		"a chosen time on a slow clock": {skewHours: -3, expectedHours: 1},
	} {
		t.Run(name, func(t *testing.T) {
			endTime := newFixture(t).restrictEntry(body{
				"sentAt": addHours(test.skewHours), "restrictedEntryUntil": addHours(test.skewHours + 4), "isFromDuration": test.isFromDuration,
			})

			assert.WithinDuration(t, addHours(test.expectedHours), *endTime, 0)
		})
	}
}

func TestARestrictionIsDatedOnTheServersClock(t *testing.T) {
	f := newFixture(t)

	f.restrictEntry(body{"at": addHours(-5), "sentAt": addHours(-3), "restrictedEntryUntil": addHours(12)})

	var at time.Time
	require.NoError(t, f.Server.DB.Use(context.Background()).Raw("SELECT at FROM entry_restrictions").Scan(&at).Error)
	assert.WithinDuration(t, addHours(-2), at, 0)
}
