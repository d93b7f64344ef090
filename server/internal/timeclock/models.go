// Package timeclock records clock events and derives shifts from them.
package timeclock

import (
	"slices"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"growbench/server/internal/database"
)

// Kind is the direction of a clock event.
type Kind string

// The kinds.
const (
	KindIn  Kind = "in"
	KindOut Kind = "out"
)

// Flag marks a clock event for its approver.
type Flag string

// The flags.
const (
	// FlagLate marks an event that was received over 10 minutes after it happened.
	FlagLate Flag = "late"
	// FlagSkew marks an event whose time was corrected for the skew of the phone's clock.
	FlagSkew Flag = "skew"
	// FlagTypedTime marks a time that the member typed: a missed finish, or an edit of a rejected event.
	FlagTypedTime Flag = "typed_time"
	// FlagRetiredCode marks a queued scan of a poster or badge that was replaced before the event arrived.
	FlagRetiredCode Flag = "retired_code"
	// FlagUnpaired marks an event that belongs to no shift. The "in" of an open shift does not have it.
	FlagUnpaired Flag = "unpaired"
)

// UnresolvedCondition selects the rows of clock_events that need a supervisor. It matches clock_events_unresolved_index.
const UnresolvedCondition = `voided_at IS NULL AND ('unpaired' = ANY(flags) OR (resolved_at IS NULL AND flags && '{typed_time,retired_code}'))`

// ClockEvent is one "in" or "out". Its ID is the clientId of the request that stored it.
type ClockEvent struct {
	ID         uuid.UUID                `json:"id"`
	Sequence   int64                    `json:"-" gorm:"->"`
	OrgID      uuid.UUID                `json:"-"`
	MemberID   uuid.UUID                `json:"memberId"`
	Kind       Kind                     `json:"kind"`
	At         time.Time                `json:"at"`
	RawAt      *time.Time               `json:"rawAt,omitempty" doc:"The time that the phone sent, when it differs from at."`
	ReceivedAt time.Time                `json:"receivedAt"`
	SiteID     *uuid.UUID               `json:"siteId,omitempty"`
	Manual     bool                     `json:"manual" doc:"Recorded without scanning a poster or badge."`
	Flags      database.TextArray[Flag] `json:"flags"`
	EnteredBy  *uuid.UUID               `json:"enteredBy,omitempty" doc:"The supervisor who recorded the event for the member."`
	Reason     string                   `json:"reason,omitempty" doc:"Present when a correction added the event."`
	VoidedAt   *time.Time               `json:"voidedAt,omitempty"`
	VoidedBy   *uuid.UUID               `json:"voidedBy,omitempty"`
	VoidReason string                   `json:"voidReason,omitempty"`
	ResolvedAt *time.Time               `json:"resolvedAt,omitempty" doc:"When a supervisor accepted the event's flags."`
	ResolvedBy *uuid.UUID               `json:"resolvedBy,omitempty"`
}

// HasFlag reports whether the event has the flag.
func (e ClockEvent) HasFlag(flag Flag) bool { return slices.Contains(e.Flags, flag) }

// Schema implements huma.SchemaProvider.
func (Kind) Schema(huma.Registry) *huma.Schema {
	return &huma.Schema{Type: huma.TypeString, Enum: []any{string(KindIn), string(KindOut)}}
}

// Schema implements huma.SchemaProvider.
func (Flag) Schema(huma.Registry) *huma.Schema {
	return &huma.Schema{Type: huma.TypeString, Enum: []any{
		string(FlagLate), string(FlagSkew), string(FlagTypedTime), string(FlagRetiredCode), string(FlagUnpaired),
	}}
}
