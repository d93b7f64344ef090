// Package organization manages an organization's settings, areas, sites, members and invitations.
package organization

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/translation"
)

// Organization is one nursery business.
type Organization struct {
	ID                uuid.UUID                         `json:"id"`
	Name              string                            `json:"name"`
	Modules           database.TextArray[access.Module] `json:"modules"`
	DefaultLanguage   translation.Language              `json:"defaultLanguage"`
	TimeZone          string                            `json:"timeZone"`
	WeekStartsOn      int                               `json:"weekStartsOn" doc:"0 is Sunday."`
	IsWeekStartLocked bool                              `json:"isWeekStartLocked"`
}

// Area is a supervisor's unit of responsibility.
type Area struct {
	ID         uuid.UUID  `json:"id"`
	OrgID      uuid.UUID  `json:"-"`
	Name       string     `json:"name"`
	ArchivedAt *time.Time `json:"archivedAt,omitempty"`
	ArchivedBy *uuid.UUID `json:"-"`
}

// Member is a person in one organization. UserID is absent until an invitation is redeemed.
type Member struct {
	ID             uuid.UUID                       `json:"id"`
	OrgID          uuid.UUID                       `json:"orgId"`
	UserID         *uuid.UUID                      `json:"userId,omitempty"`
	DisplayName    string                          `json:"displayName"`
	Roles          database.TextArray[access.Role] `json:"roles"`
	AreaIDs        database.UUIDArray              `json:"areaIds" gorm:"column:area_ids"`
	StartDate      calendar.Date                   `json:"startDate"`
	Language       *translation.Language           `json:"language,omitempty"`
	Active         bool                            `json:"active"`
	ActivatedAt    time.Time                       `json:"-"`
	ContractMin    *int                            `json:"contractMin,omitempty"`
	WorkingMinutes pq.Int32Array                   `json:"workingMinutes" gorm:"type:integer[]" doc:"Monday first."`
	PayrollNumber  string                          `json:"payrollNumber"`
}

// GetWorkingMinutes returns the member's working minutes on the date's weekday.
func (m Member) GetWorkingMinutes(date calendar.Date) int {
	return int(m.WorkingMinutes[(date.Weekday()+6)%7])
}

// Colleague is the part of a member that everyone in the organization may read.
type Colleague struct {
	ID          uuid.UUID                       `json:"id"`
	DisplayName string                          `json:"displayName"`
	Roles       database.TextArray[access.Role] `json:"roles"`
	AreaIDs     database.UUIDArray              `json:"areaIds" gorm:"column:area_ids"`
	StartDate   calendar.Date                   `json:"startDate"`
	Active      bool                            `json:"active"`
	HasAccount  bool                            `json:"hasAccount"`
}

// MemberChange records who changed a contract, or deactivated or reactivated a member.
type MemberChange struct {
	ID          int64     `json:"id"`
	OrgID       uuid.UUID `json:"-"`
	MemberID    uuid.UUID `json:"-"`
	Kind        string    `json:"kind" enum:"contract,deactivation,reactivation"`
	ContractMin *int      `json:"contractMin,omitempty"`
	Reason      string    `json:"reason"`
	ActorID     uuid.UUID `json:"-"`
	ActorName   string    `json:"actorName" gorm:"->"`
	At          time.Time `json:"at"`
}

type invitation struct {
	MemberID  uuid.UUID `gorm:"primaryKey"`
	OrgID     uuid.UUID
	CodeHash  []byte
	ExpiresAt time.Time
}
