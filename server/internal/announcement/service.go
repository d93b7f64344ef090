// Package announcement sends targeted updates and collects their acknowledgements and replies.
package announcement

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/realtime"
)

// Room is the kind of the Socket.IO room in which an update's responses are announced.
const Room = "update"

// The app's cache tags.
const (
	receivedTag = "Updates"
	sentTag     = "SentUpdates"
)

// Service implements the package's use cases.
type Service struct {
	db *database.DB
}

// NewService creates the service.
func NewService(db *database.DB) *Service { return &Service{db: db} }

// updateKey is the cursor of a list of updates. IsOpen applies to a recipient's list only.
type updateKey struct {
	IsOpen    bool
	CreatedAt time.Time
	ID        uuid.UUID
}

// refreshInboxes makes the organization's phones refetch their updates, with one event whatever the number of recipients.
func refreshInboxes(query *gorm.DB, actor *access.Principal) error {
	return realtime.PublishChange(query, realtime.FormatRoom(realtime.OrganizationRoom, actor.OrgID), receivedTag)
}
