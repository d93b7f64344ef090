package reviewlist

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/notification"
	"growbench/server/internal/realtime"
)

// RoomKind names the Socket.IO rooms "reviewlist:<id>".
const RoomKind = "reviewlist"

// Problems of this package.
var (
	ErrNoBatches      = apperror.Define(http.StatusUnprocessableEntity, "reviewLists.no_batches", "batchIds and locationIds select no batch")
	ErrTooManyBatches = apperror.Define(http.StatusUnprocessableEntity, "reviewLists.too_many_batches", "batchIds and locationIds select more batches than limit")
	ErrDueInPast      = apperror.Define(http.StatusUnprocessableEntity, "reviewLists.due_in_past", "dueOn is before today")
	ErrCancelled      = apperror.Define(http.StatusConflict, "reviewLists.cancelled", "The review list is cancelled")
	ErrCompleted      = apperror.Define(http.StatusConflict, "reviewLists.completed", "The review list is completed")
)

var (
	assignedKind  = notification.DefineKind("reviewLists.assigned")
	completedKind = notification.DefineKind("reviewLists.completed")
)

// Service implements the package's use cases.
type Service struct {
	db *database.DB
}

// NewService creates the service.
func NewService(db *database.DB) *Service { return &Service{db: db} }

// AuthorizeRoom lets those who can read a list follow it live.
func (s *Service) AuthorizeRoom(ctx context.Context, actor *access.Principal, listID uuid.UUID) error {
	if err := actor.Require(access.ReadCrop); err != nil {
		return err
	}
	_, err := database.Find[ReviewList](s.db.Use(ctx), actor.OrgID, listID)
	return err
}

// publishListChange makes every phone fetch the open lists again, so that it has them offline.
func publishListChange(query *gorm.DB, orgID uuid.UUID) error {
	return realtime.PublishChange(query, realtime.FormatRoom(realtime.OrganizationRoom, orgID), listTags...)
}
