package discussion

import (
	"context"
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
)

const (
	// maxUnreadCount stops the count where the badge shows "99+".
	maxUnreadCount = 100
	previewLength  = 140
)

// UnreadThreads is the figure on the Inbox badge.
type UnreadThreads struct {
	Count int64 `json:"count" doc:"Threads with an unread message; at most 100."`
}

type threadSortKey struct {
	LastActivityAt time.Time
	ID             uuid.UUID
}

// GetThread returns a record's thread, which is empty until someone starts it.
func (s *Service) GetThread(ctx context.Context, actor *access.Principal, record *ThreadContext) (detail ThreadDetail, err error) {
	query := s.db.Use(ctx)
	err = selectThread(query, actor.OrgID, *record).Select(`external_id, message_count,
		coalesce((SELECT unread_count FROM thread_participants WHERE thread_id = threads.id AND member_id = ?), 0) AS unread_count,
		ARRAY(SELECT member_id FROM thread_participants WHERE thread_id = threads.id ORDER BY member_id) AS participant_ids`, actor.MemberID).Find(&detail).Error
	if err != nil {
		return detail, err
	}
	detail.ThreadSubject, err = findSubject(query, actor.OrgID, *record)
	return detail, err
}

// ListThreads returns the threads in which the member takes part, latest activity first.
func (s *Service) ListThreads(ctx context.Context, actor *access.Principal, request *database.PageRequest) (page database.Page[ThreadPreview], err error) {
	var last threadSortKey
	hasCursor, err := request.DecodeCursor(&last)
	if err != nil {
		return page, err
	}
	participations := s.db.Use(ctx).Model(&threadParticipant{}).Where("member_id = ?", actor.MemberID).
		Order("last_activity_at DESC, thread_id DESC").Limit(request.Limit + 1)
	if hasCursor {
		participations = participations.Where("(last_activity_at, thread_id) < (?, ?)", last.LastActivityAt, last.ID)
	}
	var previews []ThreadPreview
	err = s.db.Use(ctx).Raw(`SELECT threads.id, threads.context_type, threads.context_id, own.unread_count, own.last_activity_at,
			coalesce(locations.name, trim(products.name || ' ' || products.size)) AS title, coalesce(locations.code, batches.code) AS code,
			products.icon_name, members.display_name AS last_member_name, left(messages.text, ?) AS last_text
		FROM (?) own
		JOIN threads ON threads.id = own.thread_id
		LEFT JOIN locations ON threads.context_type = 'location' AND locations.id = threads.context_id
		LEFT JOIN batches ON threads.context_type = 'batch' AND batches.id = threads.context_id
		LEFT JOIN products ON products.id = batches.product_id
		LEFT JOIN thread_messages messages ON messages.thread_id = threads.id AND messages.sequence = threads.message_count
		LEFT JOIN members ON members.id = messages.member_id
		ORDER BY own.last_activity_at DESC, own.thread_id DESC`, previewLength, participations).Scan(&previews).Error
	if err != nil {
		return page, err
	}
	return database.NewPage(*request, previews, func(preview ThreadPreview) threadSortKey { return threadSortKey{preview.LastActivityAt, preview.ID} })
}

// CountUnread counts the member's threads that have an unread message, up to maxUnreadCount.
func (s *Service) CountUnread(ctx context.Context, actor *access.Principal) (unread UnreadThreads, err error) {
	query := s.db.Use(ctx)
	rows := query.Model(&threadParticipant{}).Select("1").Where("member_id = ? AND unread_count > 0", actor.MemberID).Limit(maxUnreadCount)
	err = query.Table("(?) AS unread", rows).Count(&unread.Count).Error
	return unread, err
}
