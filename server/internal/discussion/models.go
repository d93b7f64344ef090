// Package discussion manages the thread of messages on a batch or a location.
package discussion

import (
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/database"
)

// ThreadContext names the record that a thread is about. A record has at most one thread.
type ThreadContext struct {
	ContextType string    `path:"contextType" json:"contextType" enum:"batch,location"`
	ContextID   uuid.UUID `path:"contextId" json:"contextId"`
}

// ThreadSubject describes a thread's record.
type ThreadSubject struct {
	Title    string `json:"title" doc:"A batch's product and size, or a location's name."`
	Code     string `json:"code"`
	IconName string `json:"iconName,omitempty" doc:"The picture of a batch's product."`
}

// thread is created by the first message or participant.
type thread struct {
	ID    uuid.UUID
	OrgID uuid.UUID
	ThreadContext
	ExternalID   string
	MessageCount int
}

// ThreadDetail is a record's thread as one member sees it.
type ThreadDetail struct {
	ThreadSubject
	ExternalID     string             `json:"externalId,omitempty" doc:"The Socket.IO room. Absent until the thread is started."`
	MessageCount   int                `json:"messageCount"`
	UnreadCount    int                `json:"unreadCount"`
	ParticipantIDs database.UUIDArray `json:"participantIds" gorm:"column:participant_ids"`
}

// ThreadPreview is a row of a member's Inbox.
type ThreadPreview struct {
	ID uuid.UUID `json:"id"`
	ThreadContext
	ThreadSubject
	UnreadCount    int       `json:"unreadCount"`
	LastActivityAt time.Time `json:"lastActivityAt"`
	LastMemberName string    `json:"lastMemberName,omitempty" doc:"Absent while the thread has no message."`
	LastText       string    `json:"lastText,omitempty" doc:"The start of the latest message. Absent for photos without text."`
}

// ThreadMessage is one message.
type ThreadMessage struct {
	ID         uuid.UUID                  `json:"id"`
	OrgID      uuid.UUID                  `json:"-"`
	ThreadID   uuid.UUID                  `json:"-"`
	Sequence   int                        `json:"sequence" doc:"Counts from 1 in each thread."`
	MemberID   uuid.UUID                  `json:"memberId"`
	MemberName string                     `json:"memberName" gorm:"->"`
	Text       string                     `json:"text"`
	PhotoKeys  database.TextArray[string] `json:"photoKeys"`
	CreatedAt  time.Time                  `json:"createdAt"`
}

type threadParticipant struct {
	OrgID          uuid.UUID
	ThreadID       uuid.UUID
	MemberID       uuid.UUID
	UnreadCount    int
	LastActivityAt time.Time
}
