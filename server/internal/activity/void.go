package activity

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
)

// VoidActivityEntryInput is the request to void an entry.
type VoidActivityEntryInput struct {
	Reason       string `json:"reason" maxLength:"500"`
	IncludesCrew bool   `json:"includesCrew,omitempty" doc:"Also voids the entries that were logged together with this one."`
}

// VoidEntry keeps an entry in the log but out of every total. Voiding it again keeps the first reason.
func (s *Service) VoidEntry(ctx context.Context, actor *access.Principal, entryID uuid.UUID, input VoidActivityEntryInput) error {
	reason, err := apperror.TrimRequired("reason", input.Reason)
	if err != nil {
		return err
	}
	return s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		entry, err := database.Find[ActivityEntry](query, actor.OrgID, entryID)
		if err != nil {
			return err
		}
		const selection = "org_id = ? AND client_id = ? AND (? OR member_id = ?)"
		selectionValues := []any{actor.OrgID, entry.ClientID, input.IncludesCrew, entry.MemberID}
		var members []organization.Member
		err = query.Select("id, area_ids").Where("id IN (SELECT member_id FROM activity_entries WHERE "+selection+")", selectionValues...).Find(&members).Error
		if err != nil {
			return err
		}
		if slices.ContainsFunc(members, func(member organization.Member) bool { return !canActFor(actor, member) }) {
			return apperror.ErrForbidden
		}
		err = query.Where(selection, selectionValues...).Where("voided_at IS NULL").
			Updates(ActivityEntry{VoidedAt: &actor.Now, VoidedBy: &actor.MemberID, VoidReason: reason}).Error
		if err != nil {
			return err
		}
		memberIDs, err := listTeammateIDs(query, actor, entry.AssignmentID)
		if err != nil {
			return err
		}
		for _, member := range members {
			memberIDs = append(memberIDs, member.ID)
		}
		return publishChange(query, actor, entry.AssignmentID, memberIDs)
	})
}
