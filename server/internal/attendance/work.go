package attendance

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/translation"
)

// recentEntryAge is how long unplanned work stays on the board after its logged end.
const recentEntryAge = 30 * time.Minute

// BoardWork is what a member is working on, or is due to start.
type BoardWork struct {
	MemberID     uuid.UUID        `json:"-"`
	AreaID       *uuid.UUID       `json:"-"`
	StartAt      time.Time        `json:"-"`
	ActivityName translation.Text `json:"activityName"`
	LocationName string           `json:"locationName,omitempty"`
	PlannedStart string           `json:"plannedStart,omitempty" doc:"A local time such as 07:00. Absent for work that was logged without being planned."`
}

// loadWork returns, by member id, today's assignment or logged entry that began last, or else the first one to come.
// Yesterday's assignment counts until its planned end.
func loadWork(query *gorm.DB, actor *access.Principal) (map[uuid.UUID]*BoardWork, error) {
	workByMember := map[uuid.UUID]*BoardWork{}
	if !actor.HasModule(access.PlanningModule) {
		return workByMember, nil
	}
	var rows []BoardWork
	err := query.Raw(`SELECT work.*, activity_types.name AS activity_name, coalesce(locations.name, '') AS location_name
		FROM (
			SELECT unnest(member_ids) AS member_id, area_id, (date + start) AT TIME ZONE @zone AS start_at,
				to_char(start, 'HH24:MI') AS planned_start, activity_type_id, batch_id, location_id
			FROM published_assignments WHERE org_id = @orgID AND date BETWEEN @yesterday AND @today
				AND (date = @today OR (date + start) AT TIME ZONE @zone + duration_min * interval '1 minute' > @now)
			UNION ALL
			SELECT member_id, NULL, start_at, '', activity_type_id, batch_id, location_id
			FROM activity_entries WHERE org_id = @orgID AND date = @today AND voided_at IS NULL AND assignment_id IS NULL AND end_at > @recent
		) work
		JOIN activity_types ON activity_types.id = work.activity_type_id
		LEFT JOIN batches ON batches.id = work.batch_id
		LEFT JOIN locations ON locations.id = coalesce(work.location_id, batches.location_id) AND @showsLocations
		ORDER BY work.start_at`,
		map[string]any{
			"orgID": actor.OrgID, "today": actor.Today(), "yesterday": actor.Today().AddDays(-1), "now": actor.Now, "zone": actor.Zone.String(),
			"recent": actor.Now.Add(-recentEntryAge), "showsLocations": actor.HasModule(access.CropModule),
		}).Scan(&rows).Error
	for index, row := range rows {
		if workByMember[row.MemberID] == nil || !row.StartAt.After(actor.Now) {
			workByMember[row.MemberID] = &rows[index]
		}
	}
	return workByMember, err
}
