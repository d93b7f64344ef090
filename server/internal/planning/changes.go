package planning

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/notification"
	"growbench/server/internal/realtime"
)

var changedNotification = notification.DefineKind("planner.changed")

// assignmentEdit holds an assignment on both sides of an edit. The side on which it does not exist is zero.
type assignmentEdit struct{ before, after Assignment }

// SeenPlanChangesInput is the request to dismiss the "Plan changed" banner.
type SeenPlanChangesInput struct {
	LastChangeID int64 `json:"lastChangeId" doc:"Later changes stay unseen."`
}

// MarkPlanChangesSeen dismisses the member's changes up to lastChangeId.
func (s *Service) MarkPlanChangesSeen(ctx context.Context, actor *access.Principal, input SeenPlanChangesInput) error {
	return s.db.Use(ctx).Model(&PlanChange{}).
		Where("member_id = ? AND seen_at IS NULL AND id <= ?", actor.MemberID, input.LastChangeID).Update("seen_at", actor.Now).Error
}

// listChanges returns one change per member, other than the actor, whose own work differs after the edit.
func (e assignmentEdit) listChanges(actor *access.Principal, plan *Plan) (changes []PlanChange) {
	addChanges := func(kind string, assignment Assignment, memberIDs database.UUIDArray) {
		for _, memberID := range subtractIDs(memberIDs, []uuid.UUID{actor.MemberID}) {
			changes = append(changes, PlanChange{
				OrgID: plan.OrgID, MemberID: memberID, AssignmentID: assignment.ID, Date: plan.Date, Version: plan.Version, Kind: kind,
				ActivityTypeID: assignment.ActivityTypeID, Start: assignment.Start, ActorID: actor.MemberID, At: actor.Now,
			})
		}
	}
	addChanges("added", e.after, subtractIDs(e.after.MemberIDs, e.before.MemberIDs))
	addChanges("removed", e.before, subtractIDs(e.before.MemberIDs, e.after.MemberIDs))
	remainingIDs := intersectIDs(e.before.MemberIDs, e.after.MemberIDs)
	if e.before.Start != e.after.Start {
		addChanges("rescheduled", e.after, remainingIDs)
	} else if !e.before.hasSameWork(e.after) {
		addChanges("edited", e.after, remainingIDs)
	}
	return changes
}

// recordEdits raises the plan's revision. For a published plan it also makes a new version and notifies the members affected.
func recordEdits(query *gorm.DB, actor *access.Principal, plan *Plan, edits ...assignmentEdit) error {
	if err := indexMembers(query, plan, edits); err != nil {
		return err
	}
	plan.Revision++
	if plan.Status == StatusDraft {
		return savePlan(query, actor, plan, nil)
	}
	plan.Version++
	var changes []PlanChange
	var involvedIDs, affectedIDs database.UUIDArray
	for _, edit := range edits {
		changes = append(changes, edit.listChanges(actor, plan)...)
		involvedIDs = slices.Concat(involvedIDs, edit.before.MemberIDs, edit.after.MemberIDs)
	}
	for _, change := range changes {
		affectedIDs = append(affectedIDs, change.MemberID)
	}
	if len(changes) > 0 {
		if err := query.Create(&changes).Error; err != nil {
			return err
		}
	}
	if err := notification.Notify(query, actor, affectedIDs.Unique(), changedNotification, notification.Parameters{"date": plan.Date}); err != nil {
		return err
	}
	return savePlan(query, actor, plan, involvedIDs.Unique())
}

// indexMembers rewrites the rows of assignment_members for assignments whose edits have been stored.
func indexMembers(query *gorm.DB, plan *Plan, edits []assignmentEdit) error {
	var assignmentIDs database.UUIDArray
	for _, edit := range edits {
		assignmentIDs = append(assignmentIDs, cmp.Or(edit.before.ID, edit.after.ID))
	}
	if err := query.Exec("DELETE FROM assignment_members WHERE assignment_id = ANY(?)", assignmentIDs).Error; err != nil {
		return err
	}
	return query.Exec(`INSERT INTO assignment_members (assignment_id, member_id, date)
		SELECT id, unnest(member_ids), ? FROM assignments WHERE id = ANY(?) AND cancelled_at IS NULL`, plan.Date, assignmentIDs).Error
}

// savePlan stores the plan, and makes open planners and the phones of memberIDs refetch.
func savePlan(query *gorm.DB, actor *access.Principal, plan *Plan, memberIDs database.UUIDArray) error {
	if err := query.Select("*").Updates(plan).Error; err != nil {
		return err
	}
	if plan.Status == StatusDraft {
		return publishToOrganization(query, actor, plansTag)
	}
	if err := realtime.PublishToMembers(query, memberIDs, "data:changed", map[string][]string{"tags": {assignmentsTag, "Timesheets"}}); err != nil {
		return err
	}
	return publishToOrganization(query, actor, plansTag, "Board")
}
