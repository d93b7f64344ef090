package organization

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
)

const maxMemberChangeCount = 50

// MemberDetail is an admin's view of one member.
type MemberDetail struct {
	Member              Member         `json:"member"`
	Username            string         `json:"username,omitempty"`
	InvitationExpiresAt *time.Time     `json:"invitationExpiresAt,omitempty"`
	Changes             []MemberChange `json:"changes"`
}

// ListColleagues returns every member, deactivated ones included, by name.
func (s *Service) ListColleagues(ctx context.Context, actor *access.Principal) (colleagues []Colleague, err error) {
	err = s.db.Use(ctx).Table("members").
		Select("id, display_name, roles, area_ids, start_date, active, user_id IS NOT NULL AS has_account").
		Where("org_id = ?", actor.OrgID).Order("display_name, id").Find(&colleagues).Error
	return colleagues, err
}

// GetMemberDetail returns a member with their account, invitation and latest changes.
func (s *Service) GetMemberDetail(ctx context.Context, actor *access.Principal, memberID uuid.UUID) (detail MemberDetail, err error) {
	query := s.db.Use(ctx)
	if detail.Member, err = database.Find[Member](query, actor.OrgID, memberID); err != nil {
		return detail, err
	}
	err = query.Raw(`SELECT coalesce((SELECT username FROM accounts WHERE id = ?), ''),
		(SELECT expires_at FROM invitations WHERE member_id = ? AND expires_at > ?)`, detail.Member.UserID, memberID, actor.Now).
		Row().Scan(&detail.Username, &detail.InvitationExpiresAt)
	if err != nil {
		return detail, err
	}
	err = query.Select("member_changes.*, actors.display_name AS actor_name").
		Joins("JOIN members actors ON actors.id = member_changes.actor_id").
		Where("member_id = ?", memberID).Order("member_changes.id DESC").Limit(maxMemberChangeCount).Find(&detail.Changes).Error
	return detail, err
}

// FindSupervisedMember loads a member who shares an area with the supervisor. An admin supervises everyone.
func FindSupervisedMember(query *gorm.DB, actor *access.Principal, memberID uuid.UUID) (Member, error) {
	member, err := database.Find[Member](query, actor.OrgID, memberID)
	if err == nil && !actor.Supervises(member.AreaIDs...) {
		return Member{}, apperror.ErrForbidden
	}
	return member, err
}

// SupervisedBy is a GORM scope that limits the table "members" to those whom the actor supervises.
func SupervisedBy(actor *access.Principal) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		query = query.Where("members.org_id = ?", actor.OrgID)
		if actor.HasRole(access.Admin) {
			return query
		}
		return query.Where("members.area_ids && ?", actor.AreaIDs)
	}
}

// SelectManagers selects the active admins and supervisors. Its condition is a literal, so that it can use members_managers_index.
func SelectManagers(query *gorm.DB, orgID uuid.UUID) *gorm.DB {
	return query.Model(&Member{}).Where("org_id = ? AND active AND roles && '{admin,supervisor}'", orgID)
}

// ListSupervisorIDs returns the active supervisors who share an area with the member, or the admins when there are none.
func ListSupervisorIDs(query *gorm.DB, member Member) (ids []uuid.UUID, err error) {
	candidates := SelectManagers(query, member.OrgID).Where("id <> ?", member.ID).Session(&gorm.Session{})
	err = candidates.Where("? = ANY(roles) AND area_ids && ?", access.Supervisor, member.AreaIDs).Pluck("id", &ids).Error
	if err != nil || len(ids) > 0 {
		return ids, err
	}
	err = candidates.Where("? = ANY(roles)", access.Admin).Pluck("id", &ids).Error
	return ids, err
}
