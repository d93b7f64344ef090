package knowledge

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/translation"
)

// SafetyGap is a safety item whose current version a member has not acknowledged.
type SafetyGap struct {
	MemberID uuid.UUID
	ItemID   uuid.UUID
	Title    translation.Text
	// ReplacedAt is when the latest version that the member acknowledged was replaced. It is nil if they acknowledged none.
	ReplacedAt *time.Time
}

// IsOutdated reports whether the member acknowledged the item, but only under a version since replaced.
func (g SafetyGap) IsOutdated() bool { return g.ReplacedAt != nil }

// ListSafetyGaps checks every pair of memberIDs and itemIDs in one statement.
// Archived items and items that are not safety items leave no gap, and neither does any item while the module is off.
func ListSafetyGaps(query *gorm.DB, actor *access.Principal, memberIDs, itemIDs []uuid.UUID) (gaps []SafetyGap, err error) {
	if len(memberIDs) == 0 || len(itemIDs) == 0 || !actor.HasModule(access.KnowledgeModule) {
		return nil, nil
	}
	err = query.Raw(`
		SELECT members.id AS member_id, items.id AS item_id, items.title,
			(SELECT min(at) FROM knowledge_revisions WHERE item_id = items.id AND version > latest.version) AS replaced_at
		FROM members
		JOIN knowledge_items items ON items.org_id = members.org_id AND items.id = ANY(?) AND items.is_safety AND items.archived_at IS NULL
		CROSS JOIN LATERAL (
			SELECT max(version) AS version FROM acknowledgements
			WHERE member_id = members.id AND item_id = items.id AND at >= members.activated_at
		) latest
		WHERE members.org_id = ? AND members.id = ANY(?) AND latest.version IS DISTINCT FROM items.version
		ORDER BY members.id, items.id`,
		database.UUIDArray(itemIDs), actor.OrgID, database.UUIDArray(memberIDs)).Scan(&gaps).Error
	return gaps, err
}
