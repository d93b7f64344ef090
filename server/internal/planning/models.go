package planning

import (
	"database/sql/driver"
	"fmt"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/translation"
)

// The statuses of a plan.
const (
	StatusDraft     = "draft"
	StatusPublished = "published"
)

const timeOfDayLayout = "15:04"

// Archival records who archived a record, and when.
type Archival struct {
	ArchivedAt *time.Time `json:"archivedAt,omitempty"`
	ArchivedBy *uuid.UUID `json:"-"`
}

func (a *Archival) setArchived(actor *access.Principal, isArchived bool) {
	if !isArchived {
		*a = Archival{}
	} else if a.ArchivedAt == nil {
		*a = Archival{ArchivedAt: &actor.Now, ArchivedBy: &actor.MemberID}
	}
}

// ActivityType is a kind of work. Unit is empty when the work is not counted.
type ActivityType struct {
	ID            uuid.UUID          `json:"id"`
	OrgID         uuid.UUID          `json:"-"`
	Name          translation.Text   `json:"name"`
	Unit          translation.Text   `json:"unit"`
	IconName      string             `json:"iconName"`
	SafetyItemIDs database.UUIDArray `json:"safetyItemIds" gorm:"column:safety_item_ids"`
	Archival
}

// Crew is a named group of members who are planned together.
type Crew struct {
	ID        uuid.UUID          `json:"id"`
	OrgID     uuid.UUID          `json:"-"`
	Name      string             `json:"name"`
	MemberIDs database.UUIDArray `json:"memberIds" gorm:"column:member_ids"`
	Archival
}

// Plan is the work of one area on one date.
type Plan struct {
	ID          uuid.UUID     `json:"id"`
	OrgID       uuid.UUID     `json:"-"`
	AreaID      uuid.UUID     `json:"areaId"`
	Date        calendar.Date `json:"date"`
	Status      string        `json:"status" enum:"draft,published"`
	Version     int           `json:"version" doc:"0 for a draft, 1 at publication, then one more per edit."`
	Revision    int           `json:"revision" doc:"Counts every edit, a draft's too."`
	PublishedAt *time.Time    `json:"publishedAt,omitempty"`
	PublishedBy *uuid.UUID    `json:"-"`
}

// Assignment is one piece of planned work. The view published_assignments holds those that members see.
type Assignment struct {
	ID             uuid.UUID          `json:"id"`
	OrgID          uuid.UUID          `json:"-"`
	PlanID         uuid.UUID          `json:"planId"`
	ActivityTypeID uuid.UUID          `json:"activityTypeId"`
	MemberIDs      database.UUIDArray `json:"memberIds" gorm:"column:member_ids"`
	CrewID         *uuid.UUID         `json:"crewId,omitempty"`
	Start          TimeOfDay          `json:"start"`
	DurationMin    int                `json:"durationMin"`
	TargetQty      *float64           `json:"targetQty,omitempty" doc:"For all the members together."`
	BatchID        *uuid.UUID         `json:"batchId,omitempty"`
	LocationID     *uuid.UUID         `json:"locationId,omitempty"`
	Note           string             `json:"note"`
	Revision       int                `json:"revision"`
	UpdatedBy      uuid.UUID          `json:"-"`
	CancelledAt    *time.Time         `json:"-"`
	CancelReason   string             `json:"-"`
}

// getPeriod returns the planned start and end on the plan's date.
func (a Assignment) getPeriod(date calendar.Date, zone *time.Location) (start, end time.Time) {
	start = a.Start.On(date, zone)
	return start, start.Add(time.Duration(a.DurationMin) * time.Minute)
}

// PlanChange tells one member how an edit of a published plan affected their work.
type PlanChange struct {
	ID             int64         `json:"id"`
	OrgID          uuid.UUID     `json:"-"`
	MemberID       uuid.UUID     `json:"-"`
	AssignmentID   uuid.UUID     `json:"assignmentId"`
	Date           calendar.Date `json:"date"`
	Version        int           `json:"version"`
	Kind           string        `json:"kind" enum:"added,removed,rescheduled,edited"`
	ActivityTypeID uuid.UUID     `json:"activityTypeId"`
	Start          TimeOfDay     `json:"start"`
	ActorID        uuid.UUID     `json:"-"`
	At             time.Time     `json:"-"`
	SeenAt         *time.Time    `json:"-"`
}

// TimeOfDay is a local time such as "07:30".
type TimeOfDay string

// On returns the instant at which the zone's clocks show this time on the date.
func (t TimeOfDay) On(date calendar.Date, zone *time.Location) time.Time {
	// Both parts come from the database or schema-validated input, so they always parse.
	instant, _ := time.ParseInLocation(time.DateOnly+timeOfDayLayout, string(date)+string(t), zone)
	return instant
}

// Scan implements sql.Scanner.
func (t *TimeOfDay) Scan(value any) error {
	text, isText := value.(string)
	if !isText || len(text) < len(timeOfDayLayout) {
		return fmt.Errorf("cannot scan %T %v into planning.TimeOfDay", value, value)
	}
	*t = TimeOfDay(text[:len(timeOfDayLayout)])
	return nil
}

// Value implements driver.Valuer.
func (t TimeOfDay) Value() (driver.Value, error) { return string(t), nil }

// Schema implements huma.SchemaProvider.
func (TimeOfDay) Schema(huma.Registry) *huma.Schema {
	schema := &huma.Schema{Type: huma.TypeString, Pattern: `^([01]\d|2[0-3]):[0-5]\d$`}
	schema.PrecomputeMessages()
	return schema
}
