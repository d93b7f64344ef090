package activity

import (
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/calendar"
)

// ActivityEntry is work that one member did. Work logged for a crew is one entry per member, with the same ClientID.
type ActivityEntry struct {
	ID               uuid.UUID     `json:"id"`
	OrgID            uuid.UUID     `json:"-"`
	ClientID         uuid.UUID     `json:"clientId"`
	MemberID         uuid.UUID     `json:"memberId"`
	AssignmentID     *uuid.UUID    `json:"assignmentId,omitempty"`
	ActivityTypeID   uuid.UUID     `json:"activityTypeId"`
	BatchID          *uuid.UUID    `json:"batchId,omitempty"`
	LocationID       *uuid.UUID    `json:"locationId,omitempty"`
	Start            time.Time     `json:"start" gorm:"column:start_at"`
	End              time.Time     `json:"end" gorm:"column:end_at"`
	Date             calendar.Date `json:"date" doc:"The local date of start."`
	Qty              *float64      `json:"qty,omitempty" doc:"This member's share of the quantity entered."`
	CrewSize         int           `json:"crewSize" doc:"The number of members who share the quantity."`
	Note             string        `json:"note"`
	IsSafetyOutdated bool          `json:"isSafetyOutdated" doc:"The work was done under a safety instruction that has since been replaced."`
	IsSafetyMissing  bool          `json:"isSafetyMissing" doc:"The member was deactivated when the work was entered, and had not acknowledged a required instruction."`
	EnteredBy        uuid.UUID     `json:"enteredBy"`
	CreatedAt        time.Time     `json:"-"`
	VoidedAt         *time.Time    `json:"voidedAt,omitempty"`
	VoidedBy         *uuid.UUID    `json:"voidedBy,omitempty"`
	VoidReason       string        `json:"voidReason,omitempty"`
}
