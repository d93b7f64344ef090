package timesheet

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"growbench/server/internal/calendar"
)

const daysPerWeek = 7

// Status is the state of a timesheet.
type Status string

// The statuses.
const (
	Open      Status = "open"
	Submitted Status = "submitted"
	Approved  Status = "approved"
	Rejected  Status = "rejected"
)

// Schema implements huma.SchemaProvider.
func (Status) Schema(huma.Registry) *huma.Schema {
	return &huma.Schema{Type: huma.TypeString, Enum: []any{string(Open), string(Submitted), string(Approved), string(Rejected)}}
}

// Record is a row of timesheets. It exists from the week's first clock event, submission, report or approval.
type Record struct {
	ID              uuid.UUID
	OrgID           uuid.UUID
	MemberID        uuid.UUID
	WeekStart       calendar.Date
	Status          Status
	ApprovedMin     *int
	BankedMin       int
	ContractMin     *int
	ApproverID      *uuid.UUID
	Reason          string
	IsChanged       bool
	OpenReportCount int
}

// TableName names the table for GORM.
func (Record) TableName() string { return "timesheets" }

// GetStatus returns the status that users see: an open sheet whose week has ended reads as submitted.
func (r Record) GetStatus(today calendar.Date) Status {
	if r.Status == Open && r.ID != uuid.Nil && GetWeekEnd(r.WeekStart) < today {
		return Submitted
	}
	return r.Status
}

// GetWeekEnd returns the last date of the week that starts on weekStart.
func GetWeekEnd(weekStart calendar.Date) calendar.Date { return weekStart.AddDays(daysPerWeek - 1) }

// TimesheetEvent records who submitted, decided or changed a timesheet.
type TimesheetEvent struct {
	ID          int64         `json:"id"`
	OrgID       uuid.UUID     `json:"-"`
	MemberID    uuid.UUID     `json:"-"`
	WeekStart   calendar.Date `json:"-"`
	Kind        string        `json:"kind" enum:"submitted,approved,rejected,changed"`
	ApprovedMin *int          `json:"approvedMin,omitempty"`
	Reason      string        `json:"reason"`
	ActorID     uuid.UUID     `json:"actorId"`
	At          time.Time     `json:"at"`
}

// TimeReport is a member's message that a time is wrong or missing.
type TimeReport struct {
	ID         uuid.UUID     `json:"id"`
	OrgID      uuid.UUID     `json:"-"`
	MemberID   uuid.UUID     `json:"memberId"`
	Date       calendar.Date `json:"date"`
	Kind       string        `json:"kind" enum:"missing_in,missing_out,wrong_time,missing_shift"`
	Message    string        `json:"message"`
	CreatedAt  time.Time     `json:"createdAt"`
	ResolvedAt *time.Time    `json:"resolvedAt,omitempty"`
	ResolverID *uuid.UUID    `json:"resolverId,omitempty"`
	Reply      string        `json:"reply"`
}
