// Package sales manages forecasts, customers' commitments, their allocations and dispatch, and calculates availability.
package sales

import (
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/calendar"
)

// Forecast is supply that is not yet a batch. It counts for its own week only.
type Forecast struct {
	ProductID uuid.UUID     `json:"productId"`
	Week      calendar.Week `json:"week"`
	Qty       int           `json:"qty"`
}

// CommitmentType is how firm a commitment is.
type CommitmentType string

// The commitment types, from the least firm to the firmest.
const (
	TypeCommitment  CommitmentType = "commitment"
	TypeReservation CommitmentType = "reservation"
	TypeOrder       CommitmentType = "order"
)

var firmnessByType = map[CommitmentType]int{TypeCommitment: 0, TypeReservation: 1, TypeOrder: 2}

// CommitmentStatus is the stage of a commitment's life cycle.
type CommitmentStatus string

// The commitment statuses.
const (
	StatusOpen      CommitmentStatus = "open"
	StatusFulfilled CommitmentStatus = "fulfilled"
	StatusCancelled CommitmentStatus = "cancelled"
)

// Commitment is a quantity of one product for a customer in a delivery week.
// Commitments that share customer, week and reference form a delivery.
type Commitment struct {
	ID            uuid.UUID        `json:"id"`
	OrgID         uuid.UUID        `json:"-"`
	CustomerName  string           `json:"customerName"`
	ProductID     uuid.UUID        `json:"productId"`
	Week          calendar.Week    `json:"week"`
	Qty           int              `json:"qty"`
	DispatchedQty int              `json:"dispatchedQty"`
	Type          CommitmentType   `json:"type" enum:"commitment,reservation,order"`
	Status        CommitmentStatus `json:"status" enum:"open,fulfilled,cancelled"`
	Reference     string           `json:"reference"`
	CreatedAt     time.Time        `json:"-" gorm:"autoCreateTime:false"`
}

// GetOpenQty returns the quantity that is still to be dispatched.
func (c Commitment) GetOpenQty() int {
	if c.Status != StatusOpen {
		return 0
	}
	return c.Qty - c.DispatchedQty
}

// updateStatus derives the status from the quantities. A cancelled commitment stays cancelled.
func (c *Commitment) updateStatus() {
	switch {
	case c.Status == StatusCancelled:
	case c.DispatchedQty == c.Qty:
		c.Status = StatusFulfilled
	default:
		c.Status = StatusOpen
	}
}

// Allocation is the quantity of a batch that is assigned to a commitment now.
type Allocation struct {
	CommitmentID uuid.UUID `json:"commitmentId"`
	BatchID      uuid.UUID `json:"batchId"`
	Qty          int       `json:"qty" minimum:"1" maximum:"100000000"`
}

// Dispatch is one shipment of all or part of a delivery.
type Dispatch struct {
	ID             uuid.UUID     `json:"id"`
	OrgID          uuid.UUID     `json:"-"`
	Number         int           `json:"number" doc:"Of the delivery note; consecutive in the organization."`
	CustomerName   string        `json:"customerName"`
	Week           calendar.Week `json:"week"`
	Reference      string        `json:"reference"`
	MemberID       uuid.UUID     `json:"memberId"`
	At             time.Time     `json:"at"`
	ReversedAt     *time.Time    `json:"reversedAt,omitempty"`
	ReversedBy     *uuid.UUID    `json:"reversedBy,omitempty"`
	ReversalReason string        `json:"reversalReason,omitempty"`
}

type dispatchLine struct {
	OrgID      uuid.UUID
	DispatchID uuid.UUID
	Allocation
	BatchEventID uuid.UUID
}

// ChangeKind names what a commitment change did.
type ChangeKind string

// The change kinds.
const (
	CreateChange    ChangeKind = "create"
	QuantityChange  ChangeKind = "quantity"
	WeekChange      ChangeKind = "week"
	TypeChange      ChangeKind = "type"
	CustomerChange  ChangeKind = "customer"
	ReferenceChange ChangeKind = "reference"
	CancelChange    ChangeKind = "cancel"
	AssignChange    ChangeKind = "assign"
	ReleaseChange   ChangeKind = "release"
	TransferChange  ChangeKind = "transfer"
	ShortageChange  ChangeKind = "shortage"
	DispatchChange  ChangeKind = "dispatch"
	ReversalChange  ChangeKind = "reversal"
)

// ShortageCause names the crop event that left a customer short.
type ShortageCause string

// The shortage causes.
const (
	CauseLoss      ShortageCause = "loss"
	CauseCount     ShortageCause = "count"
	CausePottingOn ShortageCause = "potting_on"
	CauseDelay     ShortageCause = "delay"
	CauseReversal  ShortageCause = "reversal"
)

// CommitmentChange is one row of a commitment's history.
type CommitmentChange struct {
	ID            int64         `json:"id"`
	OrgID         uuid.UUID     `json:"-"`
	CommitmentID  uuid.UUID     `json:"-"`
	Kind          ChangeKind    `json:"kind" enum:"create,quantity,week,type,customer,reference,cancel,assign,release,transfer,shortage,dispatch,reversal"`
	Qty           int           `json:"qty"`
	PreviousValue string        `json:"previousValue" doc:"Of the edited field."`
	Value         string        `json:"value" doc:"Of the edited field; the type for the kind create."`
	BatchID       *uuid.UUID    `json:"-"`
	BatchCode     string        `json:"batchCode" gorm:"->"`
	Cause         ShortageCause `json:"cause,omitempty" enum:"loss,count,potting_on,delay,reversal"`
	Reason        string        `json:"reason"`
	IsUnresolved  bool          `json:"isUnresolved"`
	MemberID      uuid.UUID     `json:"-"`
	MemberName    string        `json:"memberName" gorm:"->"`
	At            time.Time     `json:"at"`
}
