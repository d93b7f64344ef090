package organization

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/mail"
	"growbench/server/internal/realtime"
)

// The cache tags of the directory, which every phone keeps a copy of.
const (
	membersTag = "Members"
	areasTag   = "Areas"
)

// DeactivationListener runs inside the transaction that deactivates a member.
type DeactivationListener func(ctx context.Context, actor *access.Principal, memberID uuid.UUID) error

// CalendarListener runs inside the transaction that changes an organization's time zone or first weekday.
// actor still holds the previous settings.
type CalendarListener func(ctx context.Context, actor *access.Principal, updated Organization) error

// Service implements the organization's use cases.
type Service struct {
	db                    *database.DB
	enqueueMail           mail.Sender
	deactivationListeners []DeactivationListener
	calendarListeners     []CalendarListener
}

// NewService creates the service.
func NewService(db *database.DB, enqueueMail mail.Sender) *Service {
	return &Service{db: db, enqueueMail: enqueueMail}
}

// AddDeactivationListener registers a listener. Call it before serving.
func (s *Service) AddDeactivationListener(listener DeactivationListener) {
	s.deactivationListeners = append(s.deactivationListeners, listener)
}

// AddCalendarListener registers a listener. Call it before serving.
func (s *Service) AddCalendarListener(listener CalendarListener) {
	s.calendarListeners = append(s.calendarListeners, listener)
}

func publishChange(query *gorm.DB, actor *access.Principal, tag string) error {
	return realtime.PublishChange(query, realtime.FormatRoom(realtime.OrganizationRoom, actor.OrgID), tag)
}
