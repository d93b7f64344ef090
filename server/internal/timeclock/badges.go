package timeclock

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
	"growbench/server/internal/realtime"
)

// Badge identifies a member to a signed-in supervisor. Its QR code is "org:<orgId>:badge:<id>".
type Badge struct {
	ID           uuid.UUID  `json:"id"`
	OrgID        uuid.UUID  `json:"-"`
	MemberID     uuid.UUID  `json:"memberId"`
	IssuedAt     time.Time  `json:"issuedAt"`
	IssuedBy     uuid.UUID  `json:"-"`
	RevokedAt    *time.Time `json:"revokedAt,omitempty"`
	RevokedBy    *uuid.UUID `json:"-"`
	RevokeReason string     `json:"-"`
}

// IssueBadgesInput is the request for the badges of some members.
type IssueBadgesInput struct {
	MemberIDs database.UUIDArray `json:"memberIds" minItems:"1" maxItems:"2000"`
}

// RevokeBadgeInput is the request to revoke a badge.
type RevokeBadgeInput struct {
	Reason string `json:"reason" maxLength:"500"`
}

// IssueBadges returns each member's valid badge, and issues one to those who have none.
func (s *Service) IssueBadges(ctx context.Context, actor *access.Principal, input IssueBadgesInput) (badges []Badge, err error) {
	query, memberIDs := s.db.Use(ctx), input.MemberIDs.Unique()
	if err := database.RequireAll(query, "members", actor.OrgID, memberIDs); err != nil {
		return nil, err
	}
	var supervisedCount int64
	if err := query.Table("members").Scopes(organization.SupervisedBy(actor)).Where("id = ANY(?)", memberIDs).Count(&supervisedCount).Error; err != nil {
		return nil, err
	}
	if int(supervisedCount) != len(memberIDs) {
		return nil, apperror.ErrForbidden
	}
	candidates := make([]Badge, len(memberIDs))
	for index, memberID := range memberIDs {
		candidates[index] = Badge{ID: uuid.New(), OrgID: actor.OrgID, MemberID: memberID, IssuedAt: actor.Now, IssuedBy: actor.MemberID}
	}
	if err := query.Clauses(clause.OnConflict{DoNothing: true}).Create(&candidates).Error; err != nil {
		return nil, err
	}
	if err := query.Where("member_id = ANY(?) AND revoked_at IS NULL", memberIDs).Find(&badges).Error; err != nil {
		return nil, err
	}
	return badges, publishBadgeChange(query, actor)
}

// RevokeBadge invalidates a badge. The next IssueBadges gives its member a new one.
func (s *Service) RevokeBadge(ctx context.Context, actor *access.Principal, badgeID uuid.UUID, input RevokeBadgeInput) (badge Badge, err error) {
	reason, err := apperror.TrimRequired("reason", input.Reason)
	if err != nil {
		return badge, err
	}
	err = s.db.Transact(ctx, func(ctx context.Context) (err error) {
		query := s.db.Use(ctx)
		if badge, err = database.Lock[Badge](query, actor.OrgID, badgeID); err != nil {
			return err
		}
		if _, err := organization.FindSupervisedMember(query, actor, badge.MemberID); err != nil || badge.RevokedAt != nil {
			return err
		}
		badge.RevokedAt, badge.RevokedBy, badge.RevokeReason = &actor.Now, &actor.MemberID, reason
		if err := query.Select("revoked_at", "revoked_by", "revoke_reason").Updates(&badge).Error; err != nil {
			return err
		}
		return publishBadgeChange(query, actor)
	})
	return badge, err
}

func publishBadgeChange(query *gorm.DB, actor *access.Principal) error {
	return realtime.PublishChange(query, realtime.FormatRoom(realtime.OrganizationRoom, actor.OrgID), "Badges")
}

func applyBadge(query *gorm.DB, event *ClockEvent, badgeID uuid.UUID) error {
	badge, err := database.Find[Badge](query, event.OrgID, badgeID)
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return err
	}
	if badge.MemberID != event.MemberID || (badge.RevokedAt != nil && !event.At.Before(*badge.RevokedAt)) {
		return ErrInvalidBadge
	}
	if badge.RevokedAt != nil {
		event.Flags = append(event.Flags, FlagRetiredCode)
	}
	event.Manual = false
	return nil
}
