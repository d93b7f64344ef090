package apitest

import (
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/activity"
)

// BuildActivityEntryBody returns a request to log the last hour's work, of a new activity type.
func (o *Organization) BuildActivityEntryBody(overrides ...Body) Body {
	now := o.Server.Now()
	return Merge(Body{"clientId": uuid.New(), "activityTypeId": o.CreateActivityType().ID, "start": now.Add(-time.Hour), "end": now}, overrides...)
}

// LogActivity logs the member's work and returns its entry.
func (m *Member) LogActivity(overrides ...Body) activity.ActivityEntryDetail {
	return Decode[[]activity.ActivityEntryDetail](m.Post("/activity-entries", m.Organization.BuildActivityEntryBody(overrides...)))[0]
}
