package discussion

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/media"
	"growbench/server/internal/realtime"
)

// ThreadMessageInput is the request to post a message. It needs text, a photo, or both.
type ThreadMessageInput struct {
	ClientID  uuid.UUID `json:"clientId"`
	Text      string    `json:"text" maxLength:"20000"`
	PhotoKeys []string  `json:"photoKeys,omitempty" maxItems:"6"`
}

// MessagesRequest selects a page of a thread's messages.
type MessagesRequest struct {
	ThreadContext
	database.PageRequest
}

// ListMessages returns a thread's messages, newest first.
func (s *Service) ListMessages(ctx context.Context, actor *access.Principal, request *MessagesRequest) (page database.Page[ThreadMessage], err error) {
	var lastSequence int
	hasCursor, err := request.DecodeCursor(&lastSequence)
	if err != nil {
		return page, err
	}
	if _, err := findSubject(s.db.Use(ctx), actor.OrgID, request.ThreadContext); err != nil {
		return page, err
	}
	query := s.db.Use(ctx).Select("thread_messages.*, members.display_name AS member_name").Joins("JOIN members ON members.id = thread_messages.member_id").
		Where("thread_id = (?)", selectThread(s.db.Use(ctx), actor.OrgID, request.ThreadContext).Select("id"))
	if hasCursor {
		query = query.Where("sequence < ?::bigint", lastSequence)
	}
	var messages []ThreadMessage
	if err := query.Order("sequence DESC").Limit(request.Limit + 1).Find(&messages).Error; err != nil {
		return page, err
	}
	return database.NewPage(request.PageRequest, messages, func(message ThreadMessage) int { return message.Sequence })
}

// PostMessage appends a message. Its author takes part from then on, and the other participants get it as unread.
func (s *Service) PostMessage(ctx context.Context, actor *access.Principal, record ThreadContext, input ThreadMessageInput) (message ThreadMessage, err error) {
	text := strings.TrimSpace(input.Text)
	if text == "" && len(input.PhotoKeys) == 0 {
		return message, apperror.ErrRequired.WithField("text")
	}
	err = s.changeThread(ctx, actor, record, func(query *gorm.DB, locked thread, _ ThreadSubject) error {
		if err := media.RequireKeys(query, actor.OrgID, input.PhotoKeys); err != nil {
			return err
		}
		message = ThreadMessage{
			ID: input.ClientID, OrgID: actor.OrgID, ThreadID: locked.ID, Sequence: locked.MessageCount + 1,
			MemberID: actor.MemberID, Text: text, PhotoKeys: input.PhotoKeys, CreatedAt: actor.Now,
		}
		if isCreated, err := database.CreateOnce(query, actor.OrgID, message.ID, &message); err != nil || !isCreated {
			return err
		}
		if err := query.Model(&locked).Update("message_count", message.Sequence).Error; err != nil {
			return err
		}
		return deliverMessage(query, actor, locked, message)
	})
	message.MemberName = actor.DisplayName
	return message, err
}

func deliverMessage(query *gorm.DB, actor *access.Principal, locked thread, message ThreadMessage) error {
	if _, err := insertParticipants(query, actor, locked, database.UUIDArray{actor.MemberID}); err != nil {
		return err
	}
	var participantIDs []uuid.UUID
	err := query.Raw(`UPDATE thread_participants SET last_activity_at = ?, unread_count = CASE WHEN member_id = ? THEN 0 ELSE unread_count + 1 END
		WHERE thread_id = ? RETURNING member_id`, actor.Now, actor.MemberID, locked.ID).Scan(&participantIDs).Error
	if err != nil {
		return err
	}
	if err := refreshInboxes(query, participantIDs...); err != nil {
		return err
	}
	return realtime.Publish(query, locked.ExternalID, "thread:message", map[string]any{
		"externalId": locked.ExternalID, "messageId": message.ID, "sequence": message.Sequence, "memberId": message.MemberID,
	})
}
