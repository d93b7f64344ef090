package timesheet

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
)

type sheetKey struct {
	MemberID  uuid.UUID
	WeekStart calendar.Date
}

func (r Record) getKey() sheetKey { return sheetKey{r.MemberID, r.WeekStart} }

// findRecords returns a record for each key, in order. A week without a row is open and has no ID.
func findRecords(query *gorm.DB, orgID uuid.UUID, keys ...sheetKey) ([]Record, error) {
	var memberIDs database.UUIDArray
	var weekStarts database.TextArray[calendar.Date]
	for _, key := range keys {
		memberIDs, weekStarts = append(memberIDs, key.MemberID), append(weekStarts, key.WeekStart)
	}
	var stored []Record
	err := query.Where("(member_id, week_start) IN (SELECT * FROM unnest(?::uuid[], ?::date[]))", memberIDs, weekStarts).Find(&stored).Error
	storedByKey := make(map[sheetKey]Record, len(stored))
	for _, record := range stored {
		storedByKey[record.getKey()] = record
	}
	records := make([]Record, len(keys))
	for index, key := range keys {
		record, isStored := storedByKey[key]
		if !isStored {
			record = Record{OrgID: orgID, MemberID: key.MemberID, WeekStart: key.WeekStart, Status: Open}
		}
		records[index] = record
	}
	return records, err
}

func saveRecords(query *gorm.DB, records ...Record) error {
	for index := range records {
		if records[index].ID == uuid.Nil {
			records[index].ID = uuid.New()
		}
	}
	return query.Clauses(clause.OnConflict{UpdateAll: true}).Create(&records).Error
}

// saveTransitions stores records whose status has changed, each with a history event.
func saveTransitions(query *gorm.DB, actor *access.Principal, records ...Record) error {
	events := make([]TimesheetEvent, len(records))
	for index, record := range records {
		events[index] = TimesheetEvent{
			OrgID: actor.OrgID, MemberID: record.MemberID, WeekStart: record.WeekStart, Kind: string(record.Status), Reason: record.Reason, ActorID: actor.MemberID, At: actor.Now,
		}
		if record.Status == Approved {
			events[index].ApprovedMin = record.ApprovedMin
		}
	}
	if err := saveRecords(query, records...); err != nil {
		return err
	}
	return query.Create(&events).Error
}

// HandleClockChange is the timeclock.ChangeListener. In one statement it creates the sheets that are missing,
// and returns approved ones to submitted.
func (s *Service) HandleClockChange(ctx context.Context, actor *access.Principal, memberID uuid.UUID, workDates []calendar.Date) error {
	weekStarts := make(database.TextArray[calendar.Date], len(workDates))
	for index, workDate := range workDates {
		weekStarts[index] = workDate.StartOfWeek(actor.WeekStartsOn)
	}
	return s.db.Use(ctx).Exec(`WITH changed AS (
			INSERT INTO timesheets (org_id, member_id, week_start) SELECT DISTINCT ?::uuid, ?::uuid, unnest(?::date[])
			ON CONFLICT (member_id, week_start) DO UPDATE SET status = 'submitted', is_changed = true WHERE timesheets.status = 'approved'
			RETURNING org_id, member_id, week_start, is_changed
		)
		INSERT INTO timesheet_events (org_id, member_id, week_start, kind, actor_id, at)
		SELECT org_id, member_id, week_start, 'changed', ?, ? FROM changed WHERE is_changed`,
		actor.OrgID, memberID, weekStarts, actor.MemberID, actor.Now).Error
}

// RegroupWeeks gives every week with a shift or a report its sheet after weekStartsOn or timeZone has changed.
// No approved sheet is replaced, because the first approval locks weekStartsOn.
func (s *Service) RegroupWeeks(ctx context.Context, actor *access.Principal, updated organization.Organization) error {
	query := s.db.Use(ctx)
	if err := reopenWeeksOfMovedShifts(query, actor, updated); err != nil {
		return err
	}
	err := query.Where("org_id = ? AND extract(dow FROM week_start) <> ?", updated.ID, updated.WeekStartsOn).Delete(&Record{}).Error
	if err != nil {
		return err
	}
	return query.Exec(`INSERT INTO timesheets (org_id, member_id, week_start, open_report_count)
		SELECT org_id, member_id, date - (extract(dow FROM date)::integer + 7 - ?) % 7, sum(open_report_count) FROM (
			SELECT org_id, member_id, (at AT TIME ZONE ?)::date AS date, 0 AS open_report_count
			FROM clock_events WHERE org_id = ? AND voided_at IS NULL AND (kind = 'in' OR 'unpaired' = ANY(flags))
			UNION ALL
			SELECT org_id, member_id, date, 1 FROM time_reports WHERE org_id = ? AND resolved_at IS NULL
		) dates GROUP BY 1, 2, 3
		ON CONFLICT (member_id, week_start) DO NOTHING`, updated.WeekStartsOn, updated.TimeZone, updated.ID, updated.ID).Error
}

// reopenWeeksOfMovedShifts returns to submitted each approved week that a shift leaves or joins when actor.Zone
// is replaced by updated.TimeZone. Otherwise the shift would be approved in both weeks, or in neither.
func reopenWeeksOfMovedShifts(query *gorm.DB, actor *access.Principal, updated organization.Organization) error {
	return query.Exec(`WITH moved AS (
			SELECT member_id, array_agg(week_start) AS week_starts
			FROM clock_events, unnest(ARRAY[CAST(at AT TIME ZONE @previousZone AS date), CAST(at AT TIME ZONE @zone AS date)]) AS date,
				LATERAL (SELECT date - (CAST(extract(dow FROM date) AS integer) + 7 - @weekStartsOn) % 7 AS week_start) weeks
			WHERE org_id = @orgID AND voided_at IS NULL AND kind = 'in'
			GROUP BY clock_events.id HAVING min(week_start) <> max(week_start)
		), changed AS (
			UPDATE timesheets SET status = 'submitted', is_changed = true
			WHERE status = 'approved' AND (member_id, week_start) IN (SELECT member_id, unnest(week_starts) FROM moved)
			RETURNING org_id, member_id, week_start
		)
		INSERT INTO timesheet_events (org_id, member_id, week_start, kind, actor_id, at)
		SELECT org_id, member_id, week_start, 'changed', @actorID, @now FROM changed`,
		map[string]any{
			"orgID": updated.ID, "previousZone": actor.Zone.String(), "zone": updated.TimeZone, "weekStartsOn": updated.WeekStartsOn,
			"actorID": actor.MemberID, "now": actor.Now,
		}).Error
}
