package announcement

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/notification"
)

// minReminderInterval keeps a retry or a double tap from notifying twice.
const minReminderInterval = 10 * time.Minute

var (
	errWithdrawn = apperror.Define(http.StatusConflict, "updates.withdrawn", "The update has been withdrawn")

	reminderKind = notification.DefineKind("updates.reminder")

	// Each condition is the predicate of a partial index.
	receiptConditions = map[string]string{
		"missing": "is_open",
		"done":    "NOT is_open",
		"replied": "replied_at IS NOT NULL",
	}
)

// ReceiptsRequest selects one page of an update's receipts.
type ReceiptsRequest struct {
	UpdateID uuid.UUID `path:"updateId"`
	Status   string    `query:"status" enum:"missing,done,replied" required:"true" doc:"Done means acknowledged where that is required, and read otherwise."`
	database.PageRequest
}

// UpdateWithdrawalInput is the request to withdraw an update.
type UpdateWithdrawalInput struct {
	Reason string `json:"reason" maxLength:"500"`
}

type receiptKey struct {
	DisplayName string
	MemberID    uuid.UUID
}

func requireSender(actor *access.Principal, update Update) error {
	if update.SenderID != actor.MemberID && !actor.HasRole(access.Admin) {
		return apperror.ErrForbidden
	}
	return actor.Require(access.SendUpdates)
}

// ListSent returns the actor's own updates, or everyone's for an admin, newest first.
func (s *Service) ListSent(ctx context.Context, actor *access.Principal, request database.PageRequest) (page database.Page[Update], err error) {
	query := s.db.Use(ctx).Where("org_id = ?", actor.OrgID)
	if !actor.HasRole(access.Admin) {
		query = query.Where("sender_id = ?", actor.MemberID)
	}
	var cursor updateKey
	hasCursor, err := request.DecodeCursor(&cursor)
	if err != nil {
		return page, err
	}
	if hasCursor {
		query = query.Where("(created_at, id) < (?, ?)", cursor.CreatedAt, cursor.ID)
	}
	var updates []Update
	if err := query.Order("created_at DESC, id DESC").Limit(request.Limit + 1).Find(&updates).Error; err != nil {
		return page, err
	}
	return database.NewPage(request, updates, func(update Update) updateKey { return updateKey{CreatedAt: update.CreatedAt, ID: update.ID} })
}

// GetSent returns an update with its counts, to its sender or an admin.
func (s *Service) GetSent(ctx context.Context, actor *access.Principal, updateID uuid.UUID) (Update, error) {
	update, err := database.Find[Update](s.db.Use(ctx), actor.OrgID, updateID)
	if err != nil {
		return Update{}, err
	}
	return update, requireSender(actor, update)
}

// AuthorizeRoom implements realtime.Authorizer for Room.
func (s *Service) AuthorizeRoom(ctx context.Context, actor *access.Principal, updateID uuid.UUID) error {
	_, err := s.GetSent(ctx, actor, updateID)
	return err
}

// ListReceipts returns the recipients with one status, by name.
func (s *Service) ListReceipts(ctx context.Context, actor *access.Principal, request ReceiptsRequest) (page database.Page[UpdateReceipt], err error) {
	if _, err := s.GetSent(ctx, actor, request.UpdateID); err != nil {
		return page, err
	}
	query := s.db.Use(ctx).Where("update_id = ?", request.UpdateID).Where(receiptConditions[request.Status])
	var cursor receiptKey
	hasCursor, err := request.DecodeCursor(&cursor)
	if err != nil {
		return page, err
	}
	if hasCursor {
		query = query.Where("(display_name, member_id) > (?, ?)", cursor.DisplayName, cursor.MemberID)
	}
	var receipts []UpdateReceipt
	if err := query.Order("display_name, member_id").Limit(request.Limit + 1).Find(&receipts).Error; err != nil {
		return page, err
	}
	return database.NewPage(request.PageRequest, receipts, func(receipt UpdateReceipt) receiptKey { return receiptKey{receipt.DisplayName, receipt.MemberID} })
}

// Remind notifies the recipients for whom the update is still open, at most once in minReminderInterval.
func (s *Service) Remind(ctx context.Context, actor *access.Principal, updateID uuid.UUID) (Update, error) {
	return s.changeUpdate(ctx, actor, updateID, func(query *gorm.DB, update *Update) error {
		if update.WithdrawnAt != nil {
			return errWithdrawn
		}
		if update.RemindedAt != nil && actor.Now.Sub(*update.RemindedAt) < minReminderInterval {
			return nil
		}
		update.RemindedAt = &actor.Now
		var memberIDs []uuid.UUID
		if err := query.Model(&UpdateReceipt{}).Where("update_id = ? AND is_open", update.ID).Pluck("member_id", &memberIDs).Error; err != nil {
			return err
		}
		return notification.Notify(query, actor, memberIDs, reminderKind,
			notification.Parameters{"updateId": update.ID, "title": update.Title, "name": actor.DisplayName})
	})
}

// Withdraw removes an update from its recipients' Inbox and keeps the responses so far.
func (s *Service) Withdraw(ctx context.Context, actor *access.Principal, updateID uuid.UUID, input UpdateWithdrawalInput) (Update, error) {
	return s.changeUpdate(ctx, actor, updateID, func(query *gorm.DB, update *Update) error {
		reason, err := apperror.TrimRequired("reason", input.Reason)
		if err != nil || update.WithdrawnAt != nil {
			return err
		}
		update.WithdrawnAt, update.WithdrawnBy, update.WithdrawalReason = &actor.Now, &actor.MemberID, reason
		return refreshInboxes(query, actor)
	})
}

func (s *Service) changeUpdate(ctx context.Context, actor *access.Principal, updateID uuid.UUID, change func(*gorm.DB, *Update) error) (update Update, err error) {
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if update, err = database.Lock[Update](query, actor.OrgID, updateID); err != nil {
			return err
		}
		if err := requireSender(actor, update); err != nil {
			return err
		}
		if err := change(query, &update); err != nil {
			return err
		}
		return query.Select("reminded_at", "withdrawn_at", "withdrawn_by", "withdrawal_reason").Updates(&update).Error
	})
	return update, err
}
