package attendance

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/translation"
)

// recentEntryAge is how long after its end a logged entry still counts as current work.
const recentEntryAge = 30 * time.Minute

// BoardWork is a published assignment or a logged entry. A running timer is known only to the member's phone.
type BoardWork struct {
	MemberID     uuid.UUID        `json:"-"`
	AreaID       *uuid.UUID       `json:"-"`
	ActivityName translation.Text `json:"activityName"`
	LocationName string           `json:"locationName,omitempty"`
	StartAt      time.Time        `json:"startAt"`
	EndAt        time.Time        `json:"endAt"`
	IsLogged     bool             `json:"isLogged" doc:"False for an assignment, which the member may not be following."`
}

// workList is one member's work in order of start.
type workList []*BoardWork

// selectCurrent returns the current work that began last, or else the next assignment, or else the work that ended last.
func (l workList) selectCurrent(now time.Time) (selected *BoardWork) {
	for _, work := range slices.Backward(l) {
		if work.isCurrent(now) {
			return work
		}
	}
	for _, work := range l {
		if work.StartAt.After(now) {
			return work
		}
		if selected == nil || work.EndAt.After(selected.EndAt) {
			selected = work
		}
	}
	return selected
}

func (l workList) filterAssignments() workList {
	return slices.DeleteFunc(slices.Clone(l), func(work *BoardWork) bool { return work.IsLogged })
}

func (w BoardWork) isCurrent(now time.Time) bool {
	if w.IsLogged {
		return now.Sub(w.EndAt) < recentEntryAge
	}
	return !w.StartAt.After(now) && now.Before(w.EndAt)
}

// loadWork returns today's assignments and entries by member id, with yesterday's that are still current.
func loadWork(query *gorm.DB, actor *access.Principal) (map[uuid.UUID]workList, error) {
	workByMember := map[uuid.UUID]workList{}
	if !actor.HasModule(access.PlanningModule) {
		return workByMember, nil
	}
	var rows []*BoardWork
	err := query.Raw(`SELECT work.*, activity_types.name AS activity_name, coalesce(locations.name, '') AS location_name
		FROM (
			SELECT unnest(member_ids) AS member_id, area_id, start_at, end_at, false AS is_logged, activity_type_id, batch_id, location_id
			FROM published_assignments, LATERAL (SELECT (date + start) AT TIME ZONE @zone AS start_at) starts,
				LATERAL (SELECT start_at + duration_min * interval '1 minute' AS end_at) ends
			WHERE org_id = @orgID AND date BETWEEN @yesterday AND @today AND (date = @today OR end_at > @now)
			UNION ALL
			SELECT member_id, NULL, start_at, end_at, true, activity_type_id, batch_id, location_id FROM activity_entries
			WHERE org_id = @orgID AND date BETWEEN @yesterday AND @today AND (date = @today OR end_at > @recent) AND voided_at IS NULL
		) work
		JOIN activity_types ON activity_types.id = work.activity_type_id
		LEFT JOIN batches ON batches.id = work.batch_id
		LEFT JOIN locations ON locations.id = coalesce(work.location_id, batches.location_id) AND @showsLocations
		ORDER BY work.start_at, work.is_logged`,
		map[string]any{
			"orgID": actor.OrgID, "today": actor.Today(), "yesterday": actor.Today().AddDays(-1), "now": actor.Now, "zone": actor.Zone.String(),
			"recent": actor.Now.Add(-recentEntryAge), "showsLocations": actor.HasModule(access.CropModule),
		}).Scan(&rows).Error
	for _, row := range rows {
		workByMember[row.MemberID] = append(workByMember[row.MemberID], row)
	}
	return workByMember, err
}
