package attendance

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
	"growbench/server/internal/timeclock"
)

// latestEventJoin adds the alias "latest" to a query on members.
const latestEventJoin = `LEFT JOIN LATERAL (
	SELECT id AS event_id, kind, at, manual, site_id FROM clock_events
	WHERE member_id = members.id AND voided_at IS NULL ORDER BY at DESC, sequence DESC LIMIT 1
) latest ON true`

// Roster is what a supervisor's phone needs to pick and clock people, offline too.
type Roster struct {
	Members []RosterMember `json:"members"`
	Crews   []RosterCrew   `json:"crews"`
}

// RosterMember is an active member who has started.
type RosterMember struct {
	MemberID    uuid.UUID       `json:"memberId"`
	DisplayName string          `json:"displayName"`
	BadgeID     *uuid.UUID      `json:"badgeId,omitempty"`
	LatestKind  *timeclock.Kind `json:"latestKind,omitempty"`
	LatestAt    *time.Time      `json:"latestAt,omitempty"`
}

// RosterCrew is a crew. Its members may include people outside the roster.
type RosterCrew struct {
	ID        uuid.UUID          `json:"id"`
	Name      string             `json:"name"`
	MemberIDs database.UUIDArray `json:"memberIds" gorm:"column:member_ids"`
}

// GetRoster returns the members whom the actor supervises, by name, and the crews that hold one of them.
func (s *Service) GetRoster(ctx context.Context, actor *access.Principal) (roster Roster, err error) {
	query := s.db.Use(ctx)
	columns := "members.id AS member_id, display_name, badges.id AS badge_id"
	members := selectSupervisedMembers(query, actor).Joins("LEFT JOIN badges ON badges.member_id = members.id AND revoked_at IS NULL")
	if actor.Can(access.ManageTime) {
		columns, members = columns+", latest.kind AS latest_kind, latest.at AS latest_at", members.Joins(latestEventJoin)
	}
	err = members.Select(columns).Where("active AND start_date <= ?", actor.Today()).Scan(&roster.Members).Error
	if err != nil || !actor.Can(access.ManagePlans) {
		return roster, err
	}
	memberIDs := make(database.UUIDArray, len(roster.Members))
	for index, member := range roster.Members {
		memberIDs[index] = member.MemberID
	}
	err = query.Table("crews").Select("id, name, member_ids").
		Where("org_id = ? AND archived_at IS NULL AND member_ids && ?", actor.OrgID, memberIDs).Order("lower(name)").Scan(&roster.Crews).Error
	return roster, err
}

func selectSupervisedMembers(query *gorm.DB, actor *access.Principal) *gorm.DB {
	return query.Table("members").Scopes(organization.SupervisedBy(actor)).Order("display_name, members.id")
}
