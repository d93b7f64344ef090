package timeclock

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/realtime"
)

// BoardRoom is the kind of the room "board:<orgId>", which hears of every change to an organization's clock events.
const BoardRoom = "board"

const boardPublishDelay = 500 * time.Millisecond

// ChangeListener runs once per write, in its transaction and under the lock on the member's row, after the events are stored.
// workDates holds each date whose shifts changed, ascending and without repeats.
// It is skipped for an event appended to a week whose timesheet exists and is not approved, which needs no update.
type ChangeListener func(ctx context.Context, actor *access.Principal, memberID uuid.UUID, workDates []calendar.Date) error

// Service implements the package's use cases.
type Service struct {
	db             *database.DB
	changeListener ChangeListener
	// scheduledOrgIDs holds the organizations for which a board change waits to be published.
	scheduledOrgIDs sync.Map
}

// NewService creates the service.
func NewService(db *database.DB) *Service { return &Service{db: db} }

// SetChangeListener registers the listener. Call it before serving.
func (s *Service) SetChangeListener(listener ChangeListener) { s.changeListener = listener }

func (s *Service) notifyListener(ctx context.Context, actor *access.Principal, memberID uuid.UUID, workDates ...calendar.Date) error {
	if s.changeListener == nil || len(workDates) == 0 {
		return nil
	}
	return s.changeListener(ctx, actor, memberID, workDates)
}

// scheduleBoardChange publishes one change for all the commits of the next boardPublishDelay.
// A NOTIFY in each transaction would serialize the commits at the start of a shift, and refetch every board for each.
func (s *Service) scheduleBoardChange(orgID uuid.UUID) {
	if _, isScheduled := s.scheduledOrgIDs.LoadOrStore(orgID, true); isScheduled {
		return
	}
	time.AfterFunc(boardPublishDelay, func() {
		s.scheduledOrgIDs.Delete(orgID)
		if err := realtime.PublishChange(s.db.Use(context.Background()), realtime.FormatRoom(BoardRoom, orgID), "Board"); err != nil {
			slog.Warn("publish board change", "orgId", orgID, "error", err)
		}
	})
}
