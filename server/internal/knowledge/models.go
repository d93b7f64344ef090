package knowledge

import (
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/database"
	"growbench/server/internal/translation"
)

// KnowledgeItem is the current text of one instruction.
type KnowledgeItem struct {
	ID            uuid.UUID                  `json:"id"`
	OrgID         uuid.UUID                  `json:"-"`
	Title         translation.Text           `json:"title"`
	Body          translation.Text           `json:"body" doc:"A line may start with '# ' (heading), '- ' or '1. ' (list item), or '! ' (warning)."`
	PhotoKeys     database.TextArray[string] `json:"photoKeys"`
	IconName      string                     `json:"iconName"`
	IsSafety      bool                       `json:"isSafety"`
	Version       int                        `json:"version" doc:"An acknowledgement counts for one version."`
	Revision      int                        `json:"revision" doc:"Increments with every edit, corrections included."`
	ChangeNote    string                     `json:"changeNote" doc:"What the current version changed."`
	UpdatedAt     time.Time                  `json:"updatedAt" gorm:"autoUpdateTime:false"`
	ArchivedAt    *time.Time                 `json:"archivedAt,omitempty"`
	ArchivedBy    *uuid.UUID                 `json:"-"`
	ArchiveReason string                     `json:"archiveReason,omitempty"`
}

// KnowledgeRevision is an item's text as one edit saved it.
type KnowledgeRevision struct {
	OrgID      uuid.UUID                  `json:"-"`
	ItemID     uuid.UUID                  `json:"-"`
	Revision   int                        `json:"revision"`
	Version    int                        `json:"version"`
	Title      translation.Text           `json:"title"`
	Body       translation.Text           `json:"body"`
	PhotoKeys  database.TextArray[string] `json:"photoKeys"`
	ChangeNote string                     `json:"changeNote"`
	AuthorID   uuid.UUID                  `json:"authorId"`
	At         time.Time                  `json:"at"`
}

// Acknowledgement records that a member read, or was briefed on, one version of a safety item.
type Acknowledgement struct {
	OrgID         uuid.UUID `json:"-"`
	ClientID      uuid.UUID `json:"-"`
	ItemID        uuid.UUID `json:"itemId"`
	MemberID      uuid.UUID `json:"memberId"`
	Version       int       `json:"version"`
	At            time.Time `json:"at"`
	EnteredBy     uuid.UUID `json:"enteredBy" doc:"The member, or the supervisor who gave the briefing."`
	EnteredByName string    `json:"enteredByName" gorm:"->"`
}

// OnboardingItem is one step of the checklist, with the reader's progress.
type OnboardingItem struct {
	ID              uuid.UUID  `json:"id"`
	Order           int        `json:"order"`
	KnowledgeItemID uuid.UUID  `json:"knowledgeItemId"`
	DoneAt          *time.Time `json:"doneAt,omitempty" doc:"For a safety item, when its current version was acknowledged."`
}
