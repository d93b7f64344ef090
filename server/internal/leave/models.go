package leave

import (
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/calendar"
	"growbench/server/internal/translation"
)

// LeaveType is a kind of leave. An organization has exactly one type with IsToil.
type LeaveType struct {
	ID         uuid.UUID        `json:"id"`
	OrgID      uuid.UUID        `json:"-"`
	Name       translation.Text `json:"name"`
	IconName   string           `json:"iconName"`
	IsToil     bool             `json:"isToil"`
	IsUnpaid   bool             `json:"isUnpaid" doc:"An unpaid type needs no balance."`
	ArchivedAt *time.Time       `json:"archivedAt,omitempty"`
	ArchivedBy *uuid.UUID       `json:"-"`
}

// Holiday is a date on which leave costs nothing.
type Holiday struct {
	ID         uuid.UUID     `json:"id"`
	OrgID      uuid.UUID     `json:"-"`
	Date       calendar.Date `json:"date"`
	Name       string        `json:"name"`
	ArchivedAt *time.Time    `json:"-"`
	ArchivedBy *uuid.UUID    `json:"-"`
}

// Status is the state of a request.
type Status string

// The statuses.
const (
	Pending   Status = "pending"
	Approved  Status = "approved"
	Rejected  Status = "rejected"
	Cancelled Status = "cancelled"
)

// LeaveRequest is one period of leave.
type LeaveRequest struct {
	ID                 uuid.UUID     `json:"id"`
	OrgID              uuid.UUID     `json:"-"`
	MemberID           uuid.UUID     `json:"memberId"`
	LeaveTypeID        uuid.UUID     `json:"leaveTypeId"`
	From               calendar.Date `json:"from" gorm:"column:from_date"`
	To                 calendar.Date `json:"to" gorm:"column:to_date"`
	PartDayMin         *int          `json:"partDayMin,omitempty"`
	Minutes            int           `json:"minutes" doc:"The cost, fixed when the request was made."`
	Reason             string        `json:"reason"`
	Status             Status        `json:"status" enum:"pending,approved,rejected,cancelled"`
	CreatedBy          uuid.UUID     `json:"createdBy"`
	CreatedAt          time.Time     `json:"createdAt"`
	DeciderID          *uuid.UUID    `json:"deciderId,omitempty"`
	DecidedAt          *time.Time    `json:"decidedAt,omitempty"`
	RejectionReason    string        `json:"rejectionReason"`
	CancelledBy        *uuid.UUID    `json:"cancelledBy,omitempty"`
	CancelledAt        *time.Time    `json:"cancelledAt,omitempty"`
	CancellationReason string        `json:"cancellationReason"`
}

// LeaveRequestDay is the part of a request's cost that falls on one date.
type LeaveRequestDay struct {
	RequestID uuid.UUID     `json:"-"`
	OrgID     uuid.UUID     `json:"-"`
	Date      calendar.Date `json:"date"`
	Minutes   int           `json:"minutes"`
}

// EntryKind is the cause of a ledger entry.
type EntryKind string

// The entry kinds.
const (
	GrantEntry        EntryKind = "grant"
	LeaveEntry        EntryKind = "leave"
	CancellationEntry EntryKind = "cancellation"
	ToilEntry         EntryKind = "toil"
	CorrectionEntry   EntryKind = "correction"
	ExpiryEntry       EntryKind = "expiry"
	PayoutEntry       EntryKind = "payout"
	ReversalEntry     EntryKind = "reversal"
)

// LeaveLedgerEntry is one change to a balance. Entries are never updated.
type LeaveLedgerEntry struct {
	ID          int64         `json:"id"`
	OrgID       uuid.UUID     `json:"-"`
	MemberID    uuid.UUID     `json:"memberId"`
	LeaveTypeID uuid.UUID     `json:"leaveTypeId"`
	Kind        EntryKind     `json:"kind" enum:"grant,leave,cancellation,toil,correction,expiry,payout,reversal"`
	Minutes     int           `json:"minutes" doc:"Negative for a deduction."`
	BalanceMin  int           `json:"balanceMin" doc:"The balance after this entry."`
	Date        calendar.Date `json:"date" doc:"The first date of the leave, the start of the week that earned time off in lieu, or the date of an adjustment. A reversal has the date of the entry that it reverses."`
	Note        string        `json:"note"`
	RequestID   *uuid.UUID    `json:"requestId,omitempty"`
	ClientID    *uuid.UUID    `json:"-"`
	ReversedID  *int64        `json:"-"`
	ActorID     uuid.UUID     `json:"-"`
	At          time.Time     `json:"at"`
	// grantedChangeMin is added to LeaveBalance.GrantedMin when the entry is posted.
	grantedChangeMin int
}

// LeaveBalance is the sum of a member's ledger entries of one type.
type LeaveBalance struct {
	MemberID    uuid.UUID `json:"memberId" gorm:"primaryKey"`
	LeaveTypeID uuid.UUID `json:"leaveTypeId" gorm:"primaryKey"`
	OrgID       uuid.UUID `json:"-"`
	Minutes     int       `json:"minutes"`
	GrantedMin  int       `json:"grantedMin" doc:"The balance directly after the latest grant; 0 without a grant."`
}
