package announcement

import (
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/translation"
)

// Update is a message to the members of some roles and areas, as its sender sees it.
type Update struct {
	ID               uuid.UUID                       `json:"id"`
	OrgID            uuid.UUID                       `json:"-"`
	SenderID         uuid.UUID                       `json:"senderId"`
	Title            translation.Text                `json:"title"`
	Body             translation.Text                `json:"body"`
	TargetRoles      database.TextArray[access.Role] `json:"targetRoles"`
	TargetAreaIDs    database.UUIDArray              `json:"targetAreaIds" gorm:"column:target_area_ids"`
	RequiresAck      bool                            `json:"requiresAck"`
	AllowsReply      bool                            `json:"allowsReply"`
	CreatedAt        time.Time                       `json:"createdAt"`
	RecipientCount   int                             `json:"recipientCount"`
	ReadCount        int                             `json:"readCount"`
	AckCount         int                             `json:"ackCount"`
	ReplyCount       int                             `json:"replyCount"`
	RemindedAt       *time.Time                      `json:"remindedAt,omitempty"`
	WithdrawnAt      *time.Time                      `json:"withdrawnAt,omitempty"`
	WithdrawnBy      *uuid.UUID                      `json:"-"`
	WithdrawalReason string                          `json:"withdrawalReason,omitempty"`
}

// UpdateReceipt is one recipient's response to an update.
type UpdateReceipt struct {
	UpdateID    uuid.UUID  `json:"updateId" gorm:"primaryKey"`
	MemberID    uuid.UUID  `json:"memberId" gorm:"primaryKey"`
	DisplayName string     `json:"displayName" gorm:"->" doc:"The member's name when the update was sent."`
	IsOpen      bool       `json:"-"`
	ReadAt      *time.Time `json:"readAt,omitempty"`
	AckAt       *time.Time `json:"ackAt,omitempty"`
	Reply       string     `json:"reply,omitempty"`
	RepliedAt   *time.Time `json:"repliedAt,omitempty"`
}

// ReceivedUpdate is an update with the reader's own response.
type ReceivedUpdate struct {
	ID          uuid.UUID        `json:"id"`
	SenderName  string           `json:"senderName"`
	Title       translation.Text `json:"title"`
	Body        translation.Text `json:"body"`
	RequiresAck bool             `json:"requiresAck"`
	AllowsReply bool             `json:"allowsReply"`
	CreatedAt   time.Time        `json:"createdAt"`
	WithdrawnAt *time.Time       `json:"withdrawnAt,omitempty"`
	IsOpen      bool             `json:"isOpen" doc:"Unread, or not yet acknowledged where that is required."`
	ReadAt      *time.Time       `json:"readAt,omitempty"`
	AckAt       *time.Time       `json:"ackAt,omitempty"`
	Reply       string           `json:"reply,omitempty"`
	RepliedAt   *time.Time       `json:"repliedAt,omitempty"`
}
