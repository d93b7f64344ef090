package announcement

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

// maxOpenCount bounds the count behind a badge, which shows "99+" above 99.
const maxOpenCount = 100

var (
	errAckNotRequested = apperror.Define(http.StatusConflict, "updates.ack_not_requested", "The update has requiresAck=false")
	errReplyNotAllowed = apperror.Define(http.StatusConflict, "updates.reply_not_allowed", "The update has allowsReply=false")

	replyKind = notification.DefineKind("updates.reply")
)

// UpdateReplyInput is the request to reply to an update. A later reply replaces the earlier one.
type UpdateReplyInput struct {
	Reply string `json:"reply" maxLength:"2000"`
}

// OpenUpdateCount is the number of updates that wait for the reader.
type OpenUpdateCount struct {
	Count int64 `json:"count" doc:"At most 100."`
}

func selectReceived(query *gorm.DB, actor *access.Principal) *gorm.DB {
	return query.Table("update_receipts receipts").
		Select(`updates.id, senders.display_name AS sender_name, title, body, requires_ack, allows_reply, receipts.created_at, withdrawn_at,
			is_open, read_at, ack_at, reply, replied_at`).
		Joins("JOIN updates ON updates.id = receipts.update_id").
		Joins("JOIN members senders ON senders.id = updates.sender_id").
		Where("receipts.member_id = ?", actor.MemberID)
}

// ListReceived returns the actor's updates: open ones first, then newest first.
func (s *Service) ListReceived(ctx context.Context, actor *access.Principal, request database.PageRequest) (page database.Page[ReceivedUpdate], err error) {
	query := selectReceived(s.db.Use(ctx), actor).Where("withdrawn_at IS NULL")
	var cursor updateKey
	hasCursor, err := request.DecodeCursor(&cursor)
	if err != nil {
		return page, err
	}
	if hasCursor {
		query = query.Where("(is_open, receipts.created_at, update_id) < (?, ?, ?)", cursor.IsOpen, cursor.CreatedAt, cursor.ID)
	}
	var updates []ReceivedUpdate
	if err := query.Order("is_open DESC, receipts.created_at DESC, update_id DESC").Limit(request.Limit + 1).Find(&updates).Error; err != nil {
		return page, err
	}
	return database.NewPage(request, updates, func(update ReceivedUpdate) updateKey { return updateKey{update.IsOpen, update.CreatedAt, update.ID} })
}

// CountOpen counts the actor's open updates.
func (s *Service) CountOpen(ctx context.Context, actor *access.Principal) (result OpenUpdateCount, err error) {
	query := s.db.Use(ctx)
	open := selectReceived(query, actor).Select("1").Where("is_open AND withdrawn_at IS NULL").Limit(maxOpenCount)
	err = query.Table("(?) open_updates", open).Count(&result.Count).Error
	return result, err
}

// GetReceived returns an update that was sent to the actor. A withdrawn one keeps only its title.
func (s *Service) GetReceived(ctx context.Context, actor *access.Principal, updateID uuid.UUID) (update ReceivedUpdate, err error) {
	err = selectReceived(s.db.Use(ctx), actor).Where("update_id = ?", updateID).Take(&update).Error
	if update.WithdrawnAt != nil {
		update.Body = nil
	}
	return update, err
}

// MarkRead records that the actor opened an update.
func (s *Service) MarkRead(ctx context.Context, actor *access.Principal, updateID uuid.UUID) (ReceivedUpdate, error) {
	return s.changeReceipt(ctx, actor, updateID, func(*gorm.DB, *Update, *UpdateReceipt) error { return nil })
}

// Acknowledge records the actor's acknowledgement once.
func (s *Service) Acknowledge(ctx context.Context, actor *access.Principal, updateID uuid.UUID) (ReceivedUpdate, error) {
	return s.changeReceipt(ctx, actor, updateID, func(_ *gorm.DB, update *Update, receipt *UpdateReceipt) error {
		if !update.RequiresAck {
			return errAckNotRequested
		}
		if receipt.AckAt == nil {
			receipt.AckAt = &actor.Now
			update.AckCount++
		}
		return nil
	})
}

// Reply stores the actor's reply and notifies the sender.
func (s *Service) Reply(ctx context.Context, actor *access.Principal, updateID uuid.UUID, input UpdateReplyInput) (ReceivedUpdate, error) {
	return s.changeReceipt(ctx, actor, updateID, func(query *gorm.DB, update *Update, receipt *UpdateReceipt) error {
		if !update.AllowsReply {
			return errReplyNotAllowed
		}
		reply, err := apperror.TrimRequired("reply", input.Reply)
		if err != nil || reply == receipt.Reply {
			return err
		}
		if receipt.RepliedAt == nil {
			update.ReplyCount++
		}
		receipt.Reply, receipt.RepliedAt = reply, &actor.Now
		return notification.Notify(query, actor, []uuid.UUID{update.SenderID}, replyKind,
			notification.Parameters{"updateId": update.ID, "title": update.Title, "name": actor.DisplayName})
	})
}

// changeReceipt applies a response under the update's lock, which guards its receipts and counts. Every response implies reading.
func (s *Service) changeReceipt(ctx context.Context, actor *access.Principal, updateID uuid.UUID, change func(*gorm.DB, *Update, *UpdateReceipt) error) (ReceivedUpdate, error) {
	err := s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		update, err := database.Lock[Update](query, actor.OrgID, updateID)
		if err != nil {
			return err
		}
		var receipt UpdateReceipt
		if err := query.Where("update_id = ? AND member_id = ?", updateID, actor.MemberID).Take(&receipt).Error; err != nil {
			return err
		}
		if update.WithdrawnAt != nil {
			return errWithdrawn
		}
		if receipt.ReadAt == nil {
			receipt.ReadAt = &actor.Now
			update.ReadCount++
		}
		if err := change(query, &update, &receipt); err != nil {
			return err
		}
		receipt.IsOpen = update.RequiresAck && receipt.AckAt == nil
		if err := query.Select("*").Updates(&receipt).Error; err != nil {
			return err
		}
		if err := query.Select("read_count", "ack_count", "reply_count").Updates(&update).Error; err != nil {
			return err
		}
		if err := realtime.PublishChange(query, realtime.FormatRoom(realtime.MemberRoom, update.SenderID), sentTag); err != nil {
			return err
		}
		return realtime.PublishChange(query, realtime.FormatRoom(Room, update.ID), sentTag)
	})
	if err != nil {
		return ReceivedUpdate{}, err
	}
	return s.GetReceived(ctx, actor, updateID)
}
