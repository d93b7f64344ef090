// Package crop manages products, locations, batches and the events that change a batch.
package crop

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/translation"
)

// MaxQuantity is the limit of a batch's quantity.
const MaxQuantity = 100_000_000

// Archival records who took a record out of use, and when.
type Archival struct {
	ArchivedAt *time.Time `json:"archivedAt,omitempty"`
	ArchivedBy *uuid.UUID `json:"-"`
}

// Product is a plant in one size.
type Product struct {
	ID            uuid.UUID `json:"id"`
	OrgID         uuid.UUID `json:"-"`
	Name          string    `json:"name"`
	SKU           string    `json:"sku"`
	Size          string    `json:"size"`
	BotanicalName string    `json:"botanicalName"`
	UnitsPerTray  *int      `json:"unitsPerTray,omitempty"`
	IconName      string    `json:"iconName"`
	SearchText    string    `json:"-"`
	Archival
}

// FormatName returns the name and size, such as "Lavender ‘Hidcote’ 2 L".
func (p Product) FormatName() string { return strings.TrimSpace(p.Name + " " + p.Size) }

// Location is where batches stand.
type Location struct {
	ID                   uuid.UUID  `json:"id"`
	OrgID                uuid.UUID  `json:"-"`
	AreaID               uuid.UUID  `json:"areaId"`
	Code                 string     `json:"code"`
	Name                 string     `json:"name"`
	SearchText           string     `json:"-"`
	RestrictionID        *uuid.UUID `json:"restrictionId,omitempty" doc:"The clientId of the entry that last set or lifted the restriction."`
	RestrictedEntryUntil *time.Time `json:"restrictedEntryUntil,omitempty"`
	RestrictedEntryNote  string     `json:"restrictedEntryNote,omitempty"`
	Archival
}

// Term holds the fields that growth stages and reasons share.
type Term struct {
	ID       uuid.UUID        `json:"id"`
	OrgID    uuid.UUID        `json:"-"`
	Name     translation.Text `json:"name"`
	Position int              `json:"-"`
	Archival
}

// GrowthStage is one step of the organization's growing process.
type GrowthStage struct{ Term }

// BatchReason is a reason that a loss or an adjustment can cite.
type BatchReason struct {
	Term
	Kind EventKind `json:"kind" enum:"loss,adjust"`
}

// Batch is a group of plants of one product at one location. It is active while Quantity is above 0.
type Batch struct {
	ID             uuid.UUID          `json:"id"`
	OrgID          uuid.UUID          `json:"-"`
	ProductID      uuid.UUID          `json:"productId"`
	Code           string             `json:"code"`
	NormalizedCode string             `json:"-"`
	Quantity       int                `json:"quantity"`
	LocationID     uuid.UUID          `json:"locationId"`
	Stage          uuid.UUID          `json:"stage" doc:"The id of a growth stage."`
	SownOn         *calendar.Date     `json:"sownOn,omitempty"`
	PottedOn       *calendar.Date     `json:"pottedOn,omitempty"`
	ReadyWeek      *calendar.Week     `json:"readyWeek,omitempty"`
	AncestorIDs    database.UUIDArray `json:"ancestorIds,omitempty" gorm:"column:ancestor_ids" doc:"The batches that this one was split from, root first."`
	PhotoKey       string             `json:"photoKey,omitempty" doc:"The latest photo."`
	SearchText     string             `json:"searchText"`
	UpdatedAt      time.Time          `json:"updatedAt" gorm:"autoUpdateTime:false" doc:"Opaque to clients, which send it back as baseUpdatedAt."`
	LastEventID    *uuid.UUID         `json:"lastEventId,omitempty" doc:"The latest event other than a note."`
	Revision       int                `json:"revision" doc:"Rises with every change to the row, so a client can keep the newer of two copies."`
	AllocatedQty   int                `json:"allocatedQty,omitempty" gorm:"->" doc:"Plants assigned to commitments."`
}

// EventKind names what a batch event did.
type EventKind string

// The event kinds.
const (
	CreateEvent   EventKind = "create"
	LossEvent     EventKind = "loss"
	AdjustEvent   EventKind = "adjust"
	MoveEvent     EventKind = "move"
	SplitEvent    EventKind = "split"
	GrowthEvent   EventKind = "growth"
	NoteEvent     EventKind = "note"
	DispatchEvent EventKind = "dispatch"
	ReversalEvent EventKind = "reversal"
)

// BatchEvent is one row of a batch's history. A batch's quantity equals the sum of its events' Delta.
type BatchEvent struct {
	ID                uuid.UUID                  `json:"id" doc:"The request's clientId."`
	Sequence          int64                      `json:"-" gorm:"->"`
	OrgID             uuid.UUID                  `json:"-"`
	BatchID           uuid.UUID                  `json:"batchId"`
	Kind              EventKind                  `json:"kind" enum:"create,loss,adjust,move,split,growth,note,dispatch,reversal"`
	Delta             *int                       `json:"delta,omitempty"`
	QuantityAfter     int                        `json:"quantityAfter"`
	FromLocationID    *uuid.UUID                 `json:"fromLocationId,omitempty"`
	ToLocationID      *uuid.UUID                 `json:"toLocationId,omitempty"`
	Stage             *uuid.UUID                 `json:"stage,omitempty"`
	ReadyWeek         *calendar.Week             `json:"readyWeek,omitempty"`
	PreviousStage     *uuid.UUID                 `json:"previousStage,omitempty"`
	PreviousReadyWeek *calendar.Week             `json:"previousReadyWeek,omitempty"`
	ReasonID          *uuid.UUID                 `json:"reasonId,omitempty"`
	Reason            string                     `json:"reason,omitempty" doc:"Free text, when no reasonId applies."`
	Note              string                     `json:"note,omitempty"`
	PhotoKeys         database.TextArray[string] `json:"photoKeys"`
	RelatedBatchID    *uuid.UUID                 `json:"relatedBatchId,omitempty" doc:"The other batch of a split."`
	IsPottingOn       bool                       `json:"isPottingOn,omitempty"`
	ForecastQty       int                        `json:"-"`
	ReversedEventID   *uuid.UUID                 `json:"reversedEventId,omitempty"`
	BatchUpdatedAt    time.Time                  `json:"batchUpdatedAt" doc:"The batch's updatedAt after this event."`
	MemberID          uuid.UUID                  `json:"memberId"`
	MemberName        string                     `json:"memberName" gorm:"->"`
	At                time.Time                  `json:"at"`
	IsReversed        bool                       `json:"isReversed,omitempty" gorm:"->"`
}
