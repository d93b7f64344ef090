package planning

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/notification"
	"growbench/server/internal/organization"
)

var (
	errStalePlan        = apperror.Define(http.StatusConflict, "planner.stale_plan", "The plan's revision differs from baseRevision")
	errEmptyPlan        = apperror.Define(http.StatusUnprocessableEntity, "planner.empty_plan", "The plan has no assignments")
	errNothingToCopy    = apperror.Define(http.StatusUnprocessableEntity, "planner.nothing_to_copy", "The plan of fromDate has no assignment that can be copied")
	errSourceNotEarlier = apperror.Define(http.StatusUnprocessableEntity, "planner.source_not_earlier", "fromDate must be before the plan's date")
	errAlreadyPublished = apperror.Define(http.StatusConflict, "planner.already_published", "A published plan cannot be discarded")

	publishedNotification = notification.DefineKind("planner.published")
)

// PlanKey names the plan of one area on one date, whether or not it has been stored.
type PlanKey struct {
	AreaID uuid.UUID     `path:"areaId"`
	Date   calendar.Date `path:"date"`
}

// PlanRevisionInput names the state of the plan that the supervisor saw.
type PlanRevisionInput struct {
	BaseRevision int `json:"baseRevision"`
}

// CopyPlanInput is the request to add the assignments of an earlier date to a plan.
type CopyPlanInput struct {
	ClientID uuid.UUID     `json:"clientId"`
	FromDate calendar.Date `json:"fromDate"`
	PlanRevisionInput
}

// PublishPlan shows a draft to its members and notifies them. Repeating it changes nothing.
func (s *Service) PublishPlan(ctx context.Context, actor *access.Principal, key PlanKey, input PlanRevisionInput) (Plan, error) {
	return s.changePlan(ctx, actor, key, func(query *gorm.DB, plan *Plan) error {
		if plan.Revision != input.BaseRevision {
			return errStalePlan
		}
		if plan.Status == StatusPublished {
			return nil
		}
		assignments, err := listAssignments(query, actor, key)
		if err != nil {
			return err
		}
		if len(assignments) == 0 {
			return errEmptyPlan
		}
		plan.Status, plan.Version, plan.PublishedAt, plan.PublishedBy = StatusPublished, 1, &actor.Now, &actor.MemberID
		memberIDs := collectMemberIDs(assignments)
		recipientIDs := subtractIDs(memberIDs, []uuid.UUID{actor.MemberID})
		if err := notification.Notify(query, actor, recipientIDs, publishedNotification, notification.Parameters{"date": plan.Date}); err != nil {
			return err
		}
		return savePlan(query, actor, plan, memberIDs)
	})
}

// DiscardDraftPlan deletes the assignments of a draft.
func (s *Service) DiscardDraftPlan(ctx context.Context, actor *access.Principal, key PlanKey, input PlanRevisionInput) (Plan, error) {
	return s.changePlan(ctx, actor, key, func(query *gorm.DB, plan *Plan) error {
		if plan.Status == StatusPublished {
			return errAlreadyPublished
		}
		if plan.Revision != input.BaseRevision {
			return errStalePlan
		}
		if err := query.Where("plan_id = ?", plan.ID).Delete(&Assignment{}).Error; err != nil {
			return err
		}
		return recordEdits(query, actor, plan)
	})
}

// CopyPlan adds the assignments of an earlier date, without archived activity types and without members who have left the actor's areas.
func (s *Service) CopyPlan(ctx context.Context, actor *access.Principal, key PlanKey, input CopyPlanInput) (Plan, error) {
	return s.changePlan(ctx, actor, key, func(query *gorm.DB, plan *Plan) error {
		if input.ClientID == uuid.Nil {
			return apperror.ErrInvalid.WithField("clientId")
		}
		if input.FromDate >= key.Date {
			return errSourceNotEarlier.WithField("fromDate")
		}
		copies, err := buildCopies(query, actor, plan, input)
		if err != nil {
			return err
		}
		if len(copies) == 0 {
			return errNothingToCopy.WithField("fromDate")
		}
		result := query.Clauses(clause.OnConflict{DoNothing: true}).Create(&copies)
		if result.Error != nil || result.RowsAffected == 0 { // No new row: the request is a repeat.
			return result.Error
		}
		// Two supervisors who both copy into an empty plan would otherwise double it.
		if plan.Revision != input.BaseRevision {
			return errStalePlan
		}
		edits := make([]assignmentEdit, len(copies))
		for index, copied := range copies {
			edits[index] = assignmentEdit{after: copied}
		}
		return recordEdits(query, actor, plan, edits...)
	})
}

func buildCopies(query *gorm.DB, actor *access.Principal, plan *Plan, input CopyPlanInput) (copies []Assignment, err error) {
	usableTypes := query.Where("activity_type_id IN (SELECT id FROM activity_types WHERE org_id = ? AND archived_at IS NULL)", actor.OrgID)
	sources, err := listAssignments(usableTypes, actor, PlanKey{AreaID: plan.AreaID, Date: input.FromDate})
	if err != nil {
		return nil, err
	}
	availableIDs, err := listSupervisedIDs(query.Where("active"), actor, collectMemberIDs(sources))
	if err != nil {
		return nil, err
	}
	for _, copied := range sources {
		// The ids derive from clientId, so that a repeated request finds its own rows.
		copied.ID = uuid.NewSHA1(input.ClientID, copied.ID[:])
		copied.PlanID, copied.Revision, copied.UpdatedBy = plan.ID, 1, actor.MemberID
		if copied.MemberIDs = intersectIDs(copied.MemberIDs, availableIDs); len(copied.MemberIDs) > 0 {
			copies = append(copies, copied)
		}
	}
	return copies, nil
}

// changePlan runs change in a transaction that holds the plan's lock. A plan that does not exist yet starts as a draft.
func (s *Service) changePlan(ctx context.Context, actor *access.Principal, key PlanKey, change func(*gorm.DB, *Plan) error) (plan Plan, err error) {
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if err := requireSupervisedArea(query, actor, key.AreaID); err != nil {
			return err
		}
		draft := Plan{ID: uuid.New(), OrgID: actor.OrgID, AreaID: key.AreaID, Date: key.Date, Status: StatusDraft}
		if err := query.Clauses(clause.OnConflict{DoNothing: true}).Create(&draft).Error; err != nil {
			return err
		}
		if err := query.Clauses(database.ForUpdate).Scopes(matchPlan(actor, key)).Take(&plan).Error; err != nil {
			return err
		}
		return change(query, &plan)
	})
	return plan, err
}

func requireSupervisedArea(query *gorm.DB, actor *access.Principal, areaID uuid.UUID) error {
	if _, err := database.Find[organization.Area](query, actor.OrgID, areaID); err != nil {
		return err
	}
	if !actor.Supervises(areaID) {
		return apperror.ErrForbidden
	}
	return nil
}

func matchPlan(actor *access.Principal, key PlanKey) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("plans.org_id = ? AND plans.area_id = ? AND plans.date = ?", actor.OrgID, key.AreaID, key.Date)
	}
}

func listAssignments(query *gorm.DB, actor *access.Principal, key PlanKey) (assignments []Assignment, err error) {
	err = query.Joins("JOIN plans ON plans.id = assignments.plan_id").Scopes(matchPlan(actor, key)).
		Where("cancelled_at IS NULL").Find(&assignments).Error
	return assignments, err
}

func collectMemberIDs(assignments []Assignment) (memberIDs database.UUIDArray) {
	for _, assignment := range assignments {
		memberIDs = append(memberIDs, assignment.MemberIDs...)
	}
	return memberIDs.Unique()
}
