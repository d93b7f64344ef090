package leave

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/organization"
)

// CancelFutureLeave is an organization.DeactivationListener. It cancels the member's pending and approved leave
// after today and restores its cost, so that payroll and the balance count the same dates.
func (s *Service) CancelFutureLeave(ctx context.Context, actor *access.Principal, memberID uuid.UUID) error {
	var requestIDs []uuid.UUID
	err := s.db.Use(ctx).Model(&LeaveRequest{}).Where("member_id = ? AND status IN ('pending', 'approved')", memberID).
		Where("EXISTS (SELECT FROM leave_request_days WHERE request_id = leave_requests.id AND date > ?)", actor.Today()).
		Order("from_date").Pluck("id", &requestIDs).Error
	if err != nil {
		return err
	}
	for _, requestID := range requestIDs {
		_, err := s.changeRequest(ctx, actor, requestID, func(change *requestChange) error {
			if err := change.splitAfter(actor.Today()); err != nil {
				return err
			}
			return change.cancel(actor.Localize(messages["deactivated"]))
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// splitAfter ends the stored request on lastDate and moves its later days to a copy, which becomes c.request.
// It does nothing when the request has no working day up to lastDate.
func (c *requestChange) splitAfter(lastDate calendar.Date) error {
	var keptMin int
	err := c.query.Model(&LeaveRequestDay{}).Select("coalesce(sum(minutes), 0)").Where("request_id = ? AND date <= ?", c.request.ID, lastDate).Scan(&keptMin).Error
	if err != nil || keptMin == 0 {
		return err
	}
	kept := c.request
	kept.To, kept.Minutes = lastDate, keptMin
	c.request.ID, c.request.From, c.request.Minutes = uuid.New(), lastDate.AddDays(1), c.request.Minutes-keptMin
	if err := c.query.Updates(&kept).Error; err != nil {
		return err
	}
	if err := c.query.Create(&c.request).Error; err != nil {
		return err
	}
	return c.query.Model(&LeaveRequestDay{}).Where("request_id = ? AND date > ?", kept.ID, lastDate).Update("request_id", c.request.ID).Error
}

// checkDeactivation returns the refusal of leave that ends after the day on which the member was deactivated.
func checkDeactivation(query *gorm.DB, member organization.Member, zone *time.Location, period LeavePeriod) (refusal *apperror.Problem, err error) {
	if member.Active {
		return refusal, nil
	}
	var change organization.MemberChange
	err = query.Where("member_id = ? AND kind = 'deactivation'", member.ID).Last(&change).Error
	if lastDate := calendar.DateOf(change.At, zone); period.To > lastDate {
		refusal = errAfterDeactivation.WithField("to").WithParameters(apperror.Parameters{"date": lastDate})
	}
	return refusal, err
}
