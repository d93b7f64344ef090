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

// checkSafety refuses work by a member who lacks an acknowledgement. It returns the members to flag instead: those who
// acknowledged an earlier version, when the work began before its replacement or the phone did not have the new one.
func checkSafety(query *gorm.DB, actor *access.Principal, members []organization.Member, activityType planning.ActivityType, input CreateActivityEntryInput) (outdatedIDs []uuid.UUID, err error) {
	gaps, err := knowledge.ListSafetyGaps(query, actor, input.MemberIDs, activityType.SafetyItemIDs)
	if err != nil || len(gaps) == 0 {
		return nil, err
	}
	var items []knowledge.KnowledgeItem
	if err := query.Select("id, version").Where("id = ANY(?)", activityType.SafetyItemIDs).Find(&items).Error; err != nil {
		return nil, err
	}
	isStaleOnPhone := map[uuid.UUID]bool{}
	for _, item := range items {
		version, isKnown := input.SafetyVersions[item.ID.String()]
		isStaleOnPhone[item.ID] = isKnown && version < item.Version
	}
	for _, gap := range gaps {
		if gap.IsOutdated() && (isStaleOnPhone[gap.ItemID] || input.Start.Before(*gap.ReplacedAt)) {
			outdatedIDs = append(outdatedIDs, gap.MemberID)
			continue
		}
		member := members[slices.IndexFunc(members, func(member organization.Member) bool { return member.ID == gap.MemberID })]
		return nil, errSafetyRequired.WithParameters(apperror.Parameters{"name": member.DisplayName, "title": actor.Localize(gap.Title)})
	}
	return outdatedIDs, nil
}
