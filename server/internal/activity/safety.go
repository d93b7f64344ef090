package activity

import (
	"net/http"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/knowledge"
	"growbench/server/internal/organization"
	"growbench/server/internal/planning"
)

var errSafetyRequired = apperror.Define(http.StatusConflict, "activity.safety_required", "A member has not acknowledged a safety item of the activity type")

// safetyFlags lists the members whose entries are stored without a current acknowledgement.
type safetyFlags struct {
	// outdatedIDs acknowledged an earlier version, and began before its replacement or on a phone without the new one.
	outdatedIDs []uuid.UUID
	// missingIDs are deactivated, so they can no longer acknowledge.
	missingIDs []uuid.UUID
}

// checkSafety refuses work by a member who lacks an acknowledgement, unless safetyFlags covers them.
func checkSafety(query *gorm.DB, actor *access.Principal, members []organization.Member, activityType planning.ActivityType, input CreateActivityEntryInput) (flags safetyFlags, err error) {
	gaps, err := knowledge.ListSafetyGaps(query, actor, input.MemberIDs, activityType.SafetyItemIDs)
	if err != nil || len(gaps) == 0 {
		return flags, err
	}
	var items []knowledge.KnowledgeItem
	if err := query.Select("id, version").Where("id = ANY(?)", activityType.SafetyItemIDs).Find(&items).Error; err != nil {
		return flags, err
	}
	isStaleOnPhone := map[uuid.UUID]bool{}
	for _, item := range items {
		version, isKnown := input.SafetyVersions[item.ID.String()]
		isStaleOnPhone[item.ID] = isKnown && version < item.Version
	}
	for _, gap := range gaps {
		member := members[slices.IndexFunc(members, func(member organization.Member) bool { return member.ID == gap.MemberID })]
		switch {
		case gap.IsOutdated() && (isStaleOnPhone[gap.ItemID] || input.Start.Before(*gap.ReplacedAt)):
			flags.outdatedIDs = append(flags.outdatedIDs, member.ID)
		case !member.Active:
			flags.missingIDs = append(flags.missingIDs, member.ID)
		default:
			return flags, errSafetyRequired.WithParameters(apperror.Parameters{"name": member.DisplayName, "title": actor.Localize(gap.Title)})
		}
	}
	return flags, nil
}
