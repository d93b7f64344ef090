// Package payroll totals approved hours and leave for a period, exports them and records what was paid.
package payroll

import (
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/calendar"
	"growbench/server/internal/translation"
)

type figureKind string

const (
	approvedFigure figureKind = "approved"
	bankedFigure   figureKind = "banked"
	holidayFigure  figureKind = "holiday"
	leaveFigure    figureKind = "leave"
	payoutFigure   figureKind = "payout"

	// These kinds explain a period and are never paid, so they cause no adjustment.
	recordedFigure   figureKind = "recorded"
	unapprovedFigure figureKind = "unapproved"
	changedFigure    figureKind = "changed"
)

var adjustableKinds = []figureKind{approvedFigure, bankedFigure, holidayFigure, leaveFigure, payoutFigure}

// figure is one number of a period. Previews, paid periods and exports are all built from figures.
type figure struct {
	MemberID uuid.UUID
	// Date is the week's first date for a figure that belongs to a whole week.
	Date        calendar.Date
	Kind        figureKind
	LeaveTypeID uuid.NullUUID
	Minutes     int
	ShiftTimes  string
}

func (figure) TableName() string { return "payroll_figures" }

type memberDate struct {
	memberID uuid.UUID
	date     calendar.Date
}

func (f figure) getMemberDate() memberDate { return memberDate{f.MemberID, f.Date} }

// PayrollPeriod is a period that was marked as paid.
type PayrollPeriod struct {
	ID         uuid.UUID     `json:"id"`
	OrgID      uuid.UUID     `json:"-"`
	From       calendar.Date `json:"from" gorm:"column:from_date"`
	To         calendar.Date `json:"to" gorm:"column:to_date"`
	PayableMin int           `json:"payableMin"`
	PaidAt     time.Time     `json:"paidAt"`
	PayerID    uuid.UUID     `json:"payerId"`
	VoidedAt   *time.Time    `json:"voidedAt,omitempty"`
	VoiderID   *uuid.UUID    `json:"voiderId,omitempty"`
	VoidReason string        `json:"voidReason"`
	Sequence   int64         `json:"-" gorm:"->"`
}

// PayrollAmounts are the totals of a week, a member or a period.
type PayrollAmounts struct {
	RecordedMin int               `json:"recordedMin"`
	ApprovedMin int               `json:"approvedMin"`
	BankedMin   int               `json:"bankedMin"`
	PayableMin  int               `json:"payableMin" doc:"approvedMin less bankedMin."`
	HolidayMin  int               `json:"holidayMin"`
	LeaveMin    map[uuid.UUID]int `json:"leaveMin" doc:"By leave type id."`
	PayoutMin   map[uuid.UUID]int `json:"payoutMin" doc:"By leave type id."`
}

// PayrollWeek is one member's week.
type PayrollWeek struct {
	WeekStart    calendar.Date  `json:"weekStart"`
	IsAdjustment bool           `json:"isAdjustment" doc:"The amounts are the difference from what an earlier period paid."`
	Amounts      PayrollAmounts `json:"amounts"`
}

// PayrollMember is one member's part of a period.
type PayrollMember struct {
	ID            uuid.UUID      `json:"id"`
	DisplayName   string         `json:"displayName"`
	PayrollNumber string         `json:"payrollNumber"`
	Active        bool           `json:"active"`
	Total         PayrollAmounts `json:"total" gorm:"-" doc:"Adjustments included."`
	Weeks         []PayrollWeek  `json:"weeks" gorm:"-"`
}

// UnapprovedWeek names a week that waits for approval.
type UnapprovedWeek struct {
	MemberID           uuid.UUID     `json:"memberId"`
	DisplayName        string        `json:"displayName"`
	WeekStart          calendar.Date `json:"weekStart"`
	HasEarlierApproval bool          `json:"hasEarlierApproval" doc:"The figure of the earlier approval is counted. Otherwise nothing is."`
}

// PayrollLeaveType names the keys of leaveMin and payoutMin.
type PayrollLeaveType struct {
	ID   uuid.UUID        `json:"id"`
	Name translation.Text `json:"name"`
}

// PayrollStatement holds the figures of a period: as recorded when it is paid, and as they stand now otherwise.
type PayrollStatement struct {
	FirstDate       calendar.Date      `json:"firstDate" doc:"The first date of the period's first week."`
	LastDate        calendar.Date      `json:"lastDate" doc:"The last date of the period's last week."`
	Period          *PayrollPeriod     `json:"period,omitempty" doc:"Present when the period is paid."`
	Checksum        string             `json:"checksum" doc:"Identifies the amounts, for marking exactly these as paid."`
	Total           PayrollAmounts     `json:"total"`
	Members         []PayrollMember    `json:"members"`
	UnapprovedWeeks []UnapprovedWeek   `json:"unapprovedWeeks"`
	LeaveTypes      []PayrollLeaveType `json:"leaveTypes"`

	figures []figure
}
