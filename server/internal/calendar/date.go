// Package calendar holds calendar dates, ISO weeks and the injected clock.
package calendar

import (
	"context"
	"database/sql/driver"
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The result must not depend on the host's zone files.

	"github.com/danielgtaylor/huma/v2"
)

// Clock returns the current instant for a request or job.
type Clock func(ctx context.Context) time.Time

// ReadSystemClock is the production Clock. It has PostgreSQL's precision, so a stored instant reads back equal.
func ReadSystemClock(context.Context) time.Time { return time.Now().UTC().Truncate(time.Microsecond) }

var zoneCache sync.Map

// LoadZone returns the IANA time zone with this name.
func LoadZone(name string) (*time.Location, error) {
	if zone, isCached := zoneCache.Load(name); isCached {
		return zone.(*time.Location), nil
	}
	zone, err := time.LoadLocation(name)
	if err != nil || name == "" || name == "Local" {
		return nil, fmt.Errorf("%q is not an IANA time zone", name)
	}
	zoneCache.Store(name, zone)
	return zone, nil
}

// Date is a calendar date such as "2027-02-15". Dates compare with < and ==.
type Date string

// DateOf returns the date of the instant in the zone.
func DateOf(instant time.Time, zone *time.Location) Date {
	return Date(instant.In(zone).Format(time.DateOnly))
}

// StartIn returns the first instant of the date in the zone.
func (d Date) StartIn(zone *time.Location) time.Time {
	// Dates come from DateOf, the database or schema-validated input, so they always parse.
	start, _ := time.ParseInLocation(time.DateOnly, string(d), zone)
	if DateOf(start, zone) < d { // Daylight saving time skipped midnight.
		_, start = start.ZoneBounds()
	}
	return start
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return DateOf(d.StartIn(time.UTC).AddDate(0, 0, dayCount), time.UTC)
}

// DaysUntil returns the number of days from d to other, negative when other is earlier.
func (d Date) DaysUntil(other Date) int {
	const secondsPerDay = 24 * 60 * 60
	return int((other.StartIn(time.UTC).Unix() - d.StartIn(time.UTC).Unix()) / secondsPerDay)
}

// Weekday returns the day of the week.
func (d Date) Weekday() time.Weekday { return d.StartIn(time.UTC).Weekday() }

// StartOfWeek returns the latest date on or before d that falls on firstWeekday.
func (d Date) StartOfWeek(firstWeekday time.Weekday) Date {
	return d.AddDays(-int((d.Weekday() - firstWeekday + 7) % 7))
}

// Scan implements sql.Scanner.
func (d *Date) Scan(value any) error {
	instant, isTime := value.(time.Time)
	if !isTime {
		return fmt.Errorf("cannot scan %T into calendar.Date", value)
	}
	*d = DateOf(instant, time.UTC)
	return nil
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) { return string(d), nil }

// Schema implements huma.SchemaProvider.
func (Date) Schema(huma.Registry) *huma.Schema {
	return &huma.Schema{Type: huma.TypeString, Format: "date"}
}
