package notification

import (
	"context"
	"time"

	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/endpoint"
	"growbench/server/internal/realtime"
)

const (
	cacheTag = "Inbox"
	// maxUnreadCount stops the count where the badge shows "99+".
	maxUnreadCount = 100
)

// Notification is a row of a member's Inbox.
type Notification struct {
	ID         int64      `json:"id"`
	Kind       Kind       `json:"kind"`
	Parameters Parameters `json:"parameters" gorm:"serializer:json"`
	CreatedAt  time.Time  `json:"createdAt"`
	ReadAt     *time.Time `json:"readAt,omitempty"`
}

// UnreadNotifications is the figure on the Inbox badge.
type UnreadNotifications struct {
	Count int64 `json:"count" doc:"At most 100."`
}

// ReadNotificationsInput is the request to mark notifications as read.
type ReadNotificationsInput struct {
	ID              int64 `json:"id"`
	IncludesEarlier bool  `json:"includesEarlier,omitempty" doc:"Also marks every notification that is listed below it."`
}

type sortKey struct {
	CreatedAt time.Time
	ID        int64
}

// Service implements the package's use cases.
type Service struct {
	db *database.DB
}

// NewService creates the service.
func NewService(db *database.DB) *Service { return &Service{db: db} }

// RegisterRoutes adds the Inbox operations.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	tags := []string{cacheTag}
	endpoint.Register(router, endpoint.Operation{ID: "listNotifications", Route: "GET /notifications", Permission: access.UseInbox, Tags: tags}, s.ListNotifications)
	endpoint.Register(router, endpoint.Operation{ID: "countUnreadNotifications", Route: "GET /notifications/unread", Permission: access.UseInbox, Tags: tags},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) (UnreadNotifications, error) {
			return s.CountUnread(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "markNotificationsRead", Route: "POST /notifications/read", Permission: access.UseInbox, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body ReadNotificationsInput }) (endpoint.Empty, error) {
			return endpoint.Empty{}, s.MarkRead(ctx, actor, input.Body)
		})
}

// ListNotifications returns the member's notifications, newest first.
func (s *Service) ListNotifications(ctx context.Context, actor *access.Principal, request *database.PageRequest) (page database.Page[Notification], err error) {
	query := s.selectOwn(ctx, actor)
	var last sortKey
	hasCursor, err := request.DecodeCursor(&last)
	if err != nil {
		return page, err
	}
	if hasCursor {
		query = query.Where("(created_at, id) < (?, ?)", last.CreatedAt, last.ID)
	}
	var notifications []Notification
	if err := query.Order("created_at DESC, id DESC").Limit(request.Limit + 1).Find(&notifications).Error; err != nil {
		return page, err
	}
	return database.NewPage(*request, notifications, func(notification Notification) sortKey { return sortKey{notification.CreatedAt, notification.ID} })
}

// CountUnread counts the member's unread notifications, up to maxUnreadCount.
func (s *Service) CountUnread(ctx context.Context, actor *access.Principal) (unread UnreadNotifications, err error) {
	rows := s.selectOwn(ctx, actor).Select("1").Where("read_at IS NULL").Limit(maxUnreadCount)
	err = s.db.Use(ctx).Table("(?) AS unread", rows).Count(&unread.Count).Error
	return unread, err
}

// MarkRead marks the member's own notifications as read, and updates the badge on their other phones.
func (s *Service) MarkRead(ctx context.Context, actor *access.Principal, input ReadNotificationsInput) error {
	condition := "id = ?"
	if input.IncludesEarlier {
		condition = "(created_at, id) <= (SELECT created_at, id FROM notifications WHERE id = ?)"
	}
	result := s.selectOwn(ctx, actor).Where("read_at IS NULL").Where(condition, input.ID).Update("read_at", actor.Now)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return realtime.PublishChange(s.db.Use(ctx), realtime.FormatRoom(realtime.MemberRoom, actor.MemberID), cacheTag)
}

func (s *Service) selectOwn(ctx context.Context, actor *access.Principal) *gorm.DB {
	return s.db.Use(ctx).Model(&Notification{}).Where("member_id = ?", actor.MemberID)
}
