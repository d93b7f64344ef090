package reviewlist

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/realtime"
)

// ReviewMarkInput is the request to mark a batch, or to open it again.
type ReviewMarkInput struct {
	ClientID uuid.UUID `json:"clientId"`
	BatchID  uuid.UUID `json:"batchId"`
	Status   string    `json:"status" enum:"open,done,skipped"`
	At       time.Time `json:"at" doc:"The device's time when the member marked the batch."`
	SentAt   time.Time `json:"sentAt" doc:"The device's time at this attempt. Only its distance from at counts, so a wrong clock does no harm."`
}

// MarkItem records a mark and returns the item as it now stands.
func (s *Service) MarkItem(ctx context.Context, actor *access.Principal, listID uuid.UUID, input ReviewMarkInput) (item ReviewItem, err error) {
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		list, err := database.Lock[ReviewList](query, actor.OrgID, listID)
		if err != nil {
			return err
		}
		if err := query.Where("review_list_id = ? AND batch_id = ?", listID, input.BatchID).Take(&item).Error; err != nil {
			return err
		}
		age := min(max(input.SentAt.Sub(input.At), 0), actor.Now.Sub(list.CreatedAt))
		mark := reviewMark{
			ID: input.ClientID, OrgID: actor.OrgID, ReviewListID: listID, BatchID: input.BatchID,
			Status: input.Status, MemberID: actor.MemberID, At: actor.Now.Add(-age).Truncate(time.Microsecond),
		}
		if isCreated, err := database.CreateOnce(query, actor.OrgID, mark.ID, &mark); err != nil || !isCreated {
			return err
		}
		if list.Status == StatusCancelled {
			return ErrCancelled
		}
		if isSuperseded(mark, item) {
			return nil
		}
		if err := updateProgress(query, actor, list, item.Status, mark.Status); err != nil {
			return err
		}
		item.Status, item.MemberID, item.At, item.Version = mark.Status, &mark.MemberID, &mark.At, item.Version+1
		if err := query.Select("*").Updates(&item).Error; err != nil {
			return err
		}
		return realtime.Publish(query, realtime.FormatRoom(RoomKind, listID), "reviewlist:item", item)
	})
	return item, err
}

// isSuperseded reports whether a colleague marked the item after this mark was made offline.
// A member's own marks arrive in order, and always apply.
func isSuperseded(mark reviewMark, item ReviewItem) bool {
	return item.At != nil && *item.MemberID != mark.MemberID && item.At.After(mark.At)
}

// updateProgress moves one item between the counts, and completes or reopens the list.
func updateProgress(query *gorm.DB, actor *access.Principal, list ReviewList, previousStatus, status string) error {
	differences := map[string]int{previousStatus: -1}
	differences[status]++
	list.DoneCount += differences[StatusDone]
	list.SkippedCount += differences[StatusSkipped]

	isCompleted := list.DoneCount+list.SkippedCount == list.ItemCount
	if isCompleted != (list.Status == StatusCompleted) {
		list.Status, list.ClosedAt = StatusOpen, nil
		if isCompleted {
			list.Status, list.ClosedAt = StatusCompleted, &actor.Now
			if err := notifyMembers(query, actor, database.UUIDArray{list.CreatedBy}, completedKind, list); err != nil {
				return err
			}
		}
		if err := publishListChange(query, list.OrgID); err != nil {
			return err
		}
	}
	return query.Select("status", "closed_at", "done_count", "skipped_count").Updates(&list).Error
}
