package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/calendar"
)

func TestListWeeksCrossesAYearWith53Weeks(t *testing.T) {
	assert.Equal(t, []calendar.Week{"2026-W52", "2026-W53", "2027-W01", "2027-W02"}, calendar.ListWeeks("2026-W52", "2027-W02"))
}

func TestNewYearsDayCanBelongToThePreviousISOYear(t *testing.T) {
	assert.Equal(t, calendar.Week("2026-W53"), calendar.Date("2027-01-01").Week())
}

func TestNonexistentWeeksAreInvalid(t *testing.T) {
	for _, week := range []calendar.Week{"2027-W53", "2027-W00", "2027-14", "week"} {
		assert.False(t, week.IsValid(), week)
	}
}

func TestDateOfUsesTheZone(t *testing.T) {
	zone, err := calendar.LoadZone("Pacific/Auckland")
	require.NoError(t, err)

	assert.Equal(t, calendar.Date("2027-01-11"), calendar.DateOf(time.Date(2027, 1, 10, 18, 0, 0, 0, time.UTC), zone))
}

func TestStartInHandlesASkippedMidnight(t *testing.T) {
	zone, err := calendar.LoadZone("America/Santiago")
	require.NoError(t, err)

	assert.Equal(t, "2026-09-06 01:00:00", calendar.Date("2026-09-06").StartIn(zone).Format(time.DateTime))
}

func TestStartOfWeekFollowsTheFirstWeekday(t *testing.T) {
	assert.Equal(t, calendar.Date("2027-02-07"), calendar.Date("2027-02-13").StartOfWeek(time.Sunday))
}
