package discussion

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/notification"
	"growbench/server/internal/realtime"
)

var addedKind = notification.DefineKind("discussions.added")

// ThreadParticipantsInput is the request to bring colleagues into a thread.
type ThreadParticipantsInput struct {
	MemberIDs database.UUIDArray `json:"memberIds" minItems:"1" maxItems:"200"`
}

// ThreadReadInput is the request to mark a thread as read.
type ThreadReadInput struct {
	Sequence int `json:"sequence" minimum:"1" maximum:"2000000000" doc:"The newest message that the member has seen."`
}

// AddParticipants brings in the actor and the colleagues, and notifies each colleague who was not yet taking part.
func (s *Service) AddParticipants(ctx context.Context, actor *access.Principal, record ThreadContext, input ThreadParticipantsInput) error {
	return s.changeThread(ctx, actor, record, func(query *gorm.DB, locked thread, subject ThreadSubject) error {
		if err := database.RequireAll(query, "members", actor.OrgID, input.MemberIDs); err != nil {
			return err
		}
		addedIDs, err := insertParticipants(query, actor, locked, append(input.MemberIDs, actor.MemberID))
		if err != nil {
			return err
		}
		if err := refreshInboxes(query, addedIDs...); err != nil {
			return err
		}
		if err := realtime.PublishChange(query, locked.ExternalID, threadsTag); err != nil {
			return err
		}
		recipientIDs := slices.DeleteFunc(addedIDs, func(id uuid.UUID) bool { return id == actor.MemberID })
		return notification.Notify(query, actor, recipientIDs, addedKind, notification.Parameters{
			"contextType": record.ContextType, "contextId": record.ContextID, "title": subject.Title, "memberName": actor.DisplayName,
		})
	})
}

// insertParticipants returns the active members who were new. The earlier messages are unread for all but the actor.
func insertParticipants(query *gorm.DB, actor *access.Principal, locked thread, memberIDs database.UUIDArray) (addedIDs []uuid.UUID, err error) {
	err = query.Raw(`INSERT INTO thread_participants (org_id, thread_id, member_id, unread_count, last_activity_at)
		SELECT org_id, ?, id, CASE WHEN id = ? THEN 0 ELSE ? END, ? FROM members WHERE org_id = ? AND id = ANY(?) AND active
		ON CONFLICT DO NOTHING RETURNING member_id`,
		locked.ID, actor.MemberID, locked.MessageCount, actor.Now, actor.OrgID, memberIDs).Scan(&addedIDs).Error
	return addedIDs, err
}

// MarkRead leaves only the messages after input.Sequence unread.
func (s *Service) MarkRead(ctx context.Context, actor *access.Principal, record ThreadContext, input ThreadReadInput) error {
	return s.changeThread(ctx, actor, record, func(query *gorm.DB, locked thread, _ ThreadSubject) error {
		unreadCount := max(0, locked.MessageCount-input.Sequence)
		result := selectParticipant(query, actor, locked).Where("unread_count > ?", unreadCount).Update("unread_count", unreadCount)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return refreshInboxes(query, actor.MemberID)
	})
}

// LeaveThread takes the thread out of the member's Inbox. Their messages stay.
func (s *Service) LeaveThread(ctx context.Context, actor *access.Principal, record ThreadContext) error {
	return s.changeThread(ctx, actor, record, func(query *gorm.DB, locked thread, _ ThreadSubject) error {
		if err := selectParticipant(query, actor, locked).Delete(&threadParticipant{}).Error; err != nil {
			return err
		}
		return realtime.PublishChange(query, locked.ExternalID, threadsTag)
	})
}

func selectParticipant(query *gorm.DB, actor *access.Principal, locked thread) *gorm.DB {
	return query.Model(&threadParticipant{}).Where("thread_id = ? AND member_id = ?", locked.ID, actor.MemberID)
}
