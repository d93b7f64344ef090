package timeclock

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// WorkedDay totals one member's complete shifts of one work date.
type WorkedDay struct {
	MemberID uuid.UUID
	Date     calendar.Date
	Minutes  int
	// ShiftTimes holds the local times of each shift, such as "07:00-12:00".
	ShiftTimes []string
}

// eventSeries holds the kinds and times of one member's events, in order.
type eventSeries struct {
	MemberID    uuid.UUID
	Kinds       database.TextArray[Kind]
	UnixSeconds pq.Int64Array `gorm:"type:bigint[]"`
}

// LoadWorkedDays returns the members' days between two work dates, inclusive.
// It reads one row per member, which for a whole organization is several times faster than LoadShifts.
func LoadWorkedDays(query *gorm.DB, actor *access.Principal, memberIDs database.UUIDArray, from, to calendar.Date) (days []WorkedDay, err error) {
	var rows []eventSeries
	err = query.Table("(?) events", selectEvents(query, actor.OrgID, memberIDs, from.StartIn(actor.Zone), to.AddDays(1).StartIn(actor.Zone), false)).
		Select(`member_id, array_agg(kind ORDER BY at, sequence) AS kinds,
			array_agg(floor(date_part('epoch', at))::bigint ORDER BY at, sequence) AS unix_seconds`).
		Group("member_id").Scan(&rows).Error
	for _, series := range rows {
		days = append(days, series.listDays(actor.Zone, from, to)...)
	}
	return days, err
}

func (s eventSeries) listDays(zone *time.Location, from, to calendar.Date) (days []WorkedDay) {
	const layout = "15:04"
	events := make([]ClockEvent, len(s.Kinds))
	for index, kind := range s.Kinds {
		events[index] = ClockEvent{Kind: kind, At: time.Unix(s.UnixSeconds[index], 0).In(zone)}
	}
	for _, shift := range PairShifts(events, zone) {
		if !shift.IsComplete() || shift.WorkDate < from || shift.WorkDate > to {
			continue
		}
		if len(days) == 0 || days[len(days)-1].Date != shift.WorkDate {
			days = append(days, WorkedDay{MemberID: s.MemberID, Date: shift.WorkDate})
		}
		day := &days[len(days)-1]
		day.Minutes += shift.Minutes
		day.ShiftTimes = append(day.ShiftTimes, shift.In.At.Format(layout)+"-"+shift.Out.At.Format(layout))
	}
	return days
}
