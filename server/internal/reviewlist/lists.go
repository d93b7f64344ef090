package reviewlist

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/notification"
)

const maxItemCount = 500

// CreateReviewListInput is the request to create a list.
type CreateReviewListInput struct {
	ClientID    uuid.UUID          `json:"clientId"`
	Name        string             `json:"name" maxLength:"80"`
	DueOn       *calendar.Date     `json:"dueOn,omitempty"`
	BatchIDs    database.UUIDArray `json:"batchIds,omitempty" maxItems:"500"`
	LocationIDs database.UUIDArray `json:"locationIds,omitempty" maxItems:"500" doc:"Adds the active batches at these locations."`
	MemberIDs   database.UUIDArray `json:"memberIds,omitempty" maxItems:"200" doc:"The colleagues to notify."`
}

// CancelReviewListInput is the request to cancel a list.
type CancelReviewListInput struct {
	Reason string `json:"reason" maxLength:"500"`
}

type selectedBatch struct {
	ID     uuid.UUID
	AreaID uuid.UUID
}

// CreateList stores a list with every item open, and notifies the chosen colleagues.
func (s *Service) CreateList(ctx context.Context, actor *access.Principal, input CreateReviewListInput) (list ReviewList, err error) {
	if list, err = database.Find[ReviewList](s.db.Use(ctx), actor.OrgID, input.ClientID); !errors.Is(err, gorm.ErrRecordNotFound) {
		return list, err
	}
	name, err := apperror.TrimRequired("name", input.Name)
	if err != nil {
		return list, err
	}
	if input.DueOn != nil && *input.DueOn < actor.Today() {
		return list, ErrDueInPast.WithField("dueOn")
	}
	batches, err := selectBatches(s.db.Use(ctx), actor.OrgID, input)
	if err != nil {
		return list, err
	}
	items, areaIDs := make([]ReviewItem, len(batches)), make(database.UUIDArray, len(batches))
	for index, batch := range batches {
		items[index] = ReviewItem{OrgID: actor.OrgID, ReviewListID: input.ClientID, BatchID: batch.ID, Status: StatusOpen}
		areaIDs[index] = batch.AreaID
	}
	list = ReviewList{
		ID: input.ClientID, OrgID: actor.OrgID, Name: name, DueOn: input.DueOn, Status: StatusOpen,
		AreaIDs: areaIDs.Unique(), ItemCount: len(items), CreatedBy: actor.MemberID, CreatedAt: actor.Now,
	}
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if isCreated, err := database.CreateOnce(query, actor.OrgID, list.ID, &list); err != nil || !isCreated {
			return err
		}
		if err := query.Create(items).Error; err != nil {
			return err
		}
		if err := notifyMembers(query, actor, input.MemberIDs, assignedKind, list); err != nil {
			return err
		}
		return publishListChange(query, actor.OrgID)
	})
	return list, err
}

func selectBatches(query *gorm.DB, orgID uuid.UUID, input CreateReviewListInput) (batches []selectedBatch, err error) {
	for table, ids := range map[string]database.UUIDArray{"batches": input.BatchIDs, "locations": input.LocationIDs, "members": input.MemberIDs} {
		if err := database.RequireAll(query, table, orgID, ids); err != nil {
			return nil, err
		}
	}
	err = query.Table("batches").Select("batches.id, locations.area_id").Joins("JOIN locations ON locations.id = batches.location_id").
		Where("batches.id = ANY(?) OR (batches.location_id = ANY(?) AND batches.quantity > 0)", input.BatchIDs, input.LocationIDs).
		Limit(maxItemCount + 1).Find(&batches).Error
	switch {
	case err != nil:
		return nil, err
	case len(batches) == 0:
		return nil, ErrNoBatches.WithField("locationIds")
	case len(batches) > maxItemCount:
		return nil, ErrTooManyBatches.WithField("locationIds").WithParameters(apperror.Parameters{"limit": maxItemCount})
	}
	return batches, nil
}

// notifyMembers notifies the members other than the actor.
func notifyMembers(query *gorm.DB, actor *access.Principal, memberIDs database.UUIDArray, kind notification.Kind, list ReviewList) error {
	recipientIDs := slices.DeleteFunc(memberIDs.Unique(), func(id uuid.UUID) bool { return id == actor.MemberID })
	return notification.Notify(query, actor, recipientIDs, kind, notification.Parameters{
		"reviewListId": list.ID, "listName": list.Name, "memberName": actor.DisplayName,
	})
}

// CancelList closes an open list and keeps its marks. Cancelling it again changes nothing.
func (s *Service) CancelList(ctx context.Context, actor *access.Principal, listID uuid.UUID, input CancelReviewListInput) (list ReviewList, err error) {
	reason, err := apperror.TrimRequired("reason", input.Reason)
	if err != nil {
		return list, err
	}
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if list, err = database.Lock[ReviewList](query, actor.OrgID, listID); err != nil || list.Status == StatusCancelled {
			return err
		}
		if list.Status == StatusCompleted {
			return ErrCompleted
		}
		list.Status, list.ClosedAt, list.CancelledBy, list.CancelReason = StatusCancelled, &actor.Now, &actor.MemberID, reason
		if err := query.Select("*").Updates(&list).Error; err != nil {
			return err
		}
		return publishListChange(query, actor.OrgID)
	})
	return list, err
}
