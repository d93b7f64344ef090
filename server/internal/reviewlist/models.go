// Package reviewlist manages lists of batches that several members work through together.
package reviewlist

import (
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// Statuses of lists and items.
const (
	StatusOpen      = "open"
	StatusCompleted = "completed"
	StatusCancelled = "cancelled"
	StatusDone      = "done"
	StatusSkipped   = "skipped"
)

// ReviewList is a list with its progress. It is completed while none of its items is open.
type ReviewList struct {
	ID           uuid.UUID          `json:"id"`
	OrgID        uuid.UUID          `json:"-"`
	Name         string             `json:"name"`
	DueOn        *calendar.Date     `json:"dueOn,omitempty"`
	Status       string             `json:"status" enum:"open,completed,cancelled"`
	AreaIDs      database.UUIDArray `json:"-" gorm:"column:area_ids"`
	ItemCount    int                `json:"itemCount"`
	DoneCount    int                `json:"doneCount"`
	SkippedCount int                `json:"skippedCount"`
	CreatedBy    uuid.UUID          `json:"createdBy"`
	CreatedAt    time.Time          `json:"createdAt"`
	ClosedAt     *time.Time         `json:"closedAt,omitempty"`
	CancelledBy  *uuid.UUID         `json:"cancelledBy,omitempty"`
	CancelReason string             `json:"cancelReason,omitempty"`
}

// ReviewItem is the state of one batch on a list, and the payload of the event "reviewlist:item".
type ReviewItem struct {
	OrgID        uuid.UUID  `json:"-"`
	ReviewListID uuid.UUID  `json:"reviewListId" gorm:"primaryKey"`
	BatchID      uuid.UUID  `json:"batchId" gorm:"primaryKey"`
	Status       string     `json:"status" enum:"open,done,skipped"`
	MemberID     *uuid.UUID `json:"memberId,omitempty"`
	At           *time.Time `json:"at,omitempty"`
	Version      int        `json:"version" doc:"Rises with each change, so a client can keep the newer of two copies."`
}

// ReviewItemDetail describes its batch too, because a phone's catalogue lacks the batches that are empty by now.
type ReviewItemDetail struct {
	ReviewItem
	BatchCode    string    `json:"batchCode"`
	ProductName  string    `json:"productName" doc:"With the size."`
	IconName     string    `json:"iconName"`
	LocationID   uuid.UUID `json:"locationId"`
	LocationCode string    `json:"-"`
	LocationName string    `json:"locationName"`
	Quantity     int       `json:"quantity"`
}

// ReviewListDetail is a list with its items, in location order.
type ReviewListDetail struct {
	ReviewList
	Items []ReviewItemDetail `json:"items"`
}

type reviewMark struct {
	ID           uuid.UUID
	OrgID        uuid.UUID
	ReviewListID uuid.UUID
	BatchID      uuid.UUID
	Status       string
	MemberID     uuid.UUID
	At           time.Time
}
