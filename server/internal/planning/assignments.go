package planning

import (
	"context"
	"errors"
	"net/http"
	"reflect"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
)

var (
	errStaleAssignment   = apperror.Define(http.StatusConflict, "planner.stale_assignment", "The assignment's revision differs from baseRevision")
	errAssignmentRemoved = apperror.Define(http.StatusConflict, "planner.assignment_removed", "The assignment has been cancelled")
)

// AssignmentInput holds the editable fields of an assignment.
type AssignmentInput struct {
	ActivityTypeID uuid.UUID          `json:"activityTypeId"`
	MemberIDs      database.UUIDArray `json:"memberIds" maxItems:"200" doc:"When empty, the members of crewId."`
	CrewID         *uuid.UUID         `json:"crewId,omitempty"`
	Start          TimeOfDay          `json:"start"`
	DurationMin    int                `json:"durationMin" minimum:"1" maximum:"1440"`
	TargetQty      *float64           `json:"targetQty,omitempty" minimum:"0.01" maximum:"100000000"`
	BatchID        *uuid.UUID         `json:"batchId,omitempty"`
	LocationID     *uuid.UUID         `json:"locationId,omitempty"`
	Note           string             `json:"note,omitempty" maxLength:"2000"`
}

// CreateAssignmentInput is the request to add an assignment to a plan.
type CreateAssignmentInput struct {
	ClientID uuid.UUID `json:"clientId"`
	AssignmentInput
}

// UpdateAssignmentInput is the request to edit an assignment.
type UpdateAssignmentInput struct {
	BaseRevision int `json:"baseRevision"`
	AssignmentInput
}

// CancelAssignmentInput is the request to take an assignment out of its plan.
type CancelAssignmentInput struct {
	BaseRevision int    `json:"baseRevision"`
	Reason       string `json:"reason,omitempty" maxLength:"500" doc:"Required once the plan is published."`
}

// CreateAssignment adds an assignment to a plan.
func (s *Service) CreateAssignment(ctx context.Context, actor *access.Principal, key PlanKey, input CreateAssignmentInput) (assignment Assignment, err error) {
	_, err = s.changePlan(ctx, actor, key, func(query *gorm.DB, plan *Plan) error {
		assignment = Assignment{ID: input.ClientID, OrgID: actor.OrgID, PlanID: plan.ID, Revision: 1, UpdatedBy: actor.MemberID}
		if err := assignment.applyInput(query, actor, input.AssignmentInput); err != nil {
			return err
		}
		isCreated, err := database.CreateOnce(query, actor.OrgID, assignment.ID, &assignment)
		if err != nil || !isCreated {
			return err
		}
		return recordEdits(query, actor, plan, assignmentEdit{after: assignment})
	})
	return assignment, err
}

// UpdateAssignment edits an assignment, unless a colleague has edited it since baseRevision.
func (s *Service) UpdateAssignment(ctx context.Context, actor *access.Principal, assignmentID uuid.UUID, input UpdateAssignmentInput) (edited Assignment, err error) {
	_, err = s.changeAssignment(ctx, actor, assignmentID, func(query *gorm.DB, plan *Plan, stored Assignment) error {
		if stored.CancelledAt != nil {
			return errAssignmentRemoved
		}
		edited = stored
		if err := edited.applyInput(query, actor, input.AssignmentInput); err != nil {
			return err
		}
		if edited.hasSameWork(stored) && slices.Equal(edited.MemberIDs, stored.MemberIDs) && reflect.DeepEqual(edited.CrewID, stored.CrewID) {
			return nil
		}
		if err := stored.requireRevision(query, input.BaseRevision); err != nil {
			return err
		}
		if err := saveAssignment(query, actor, plan, &edited); err != nil {
			return err
		}
		return recordEdits(query, actor, plan, assignmentEdit{before: stored, after: edited})
	})
	return edited, err
}

// CancelAssignment deletes an assignment of a draft, and cancels one of a published plan.
func (s *Service) CancelAssignment(ctx context.Context, actor *access.Principal, assignmentID uuid.UUID, input CancelAssignmentInput) (Plan, error) {
	return s.changeAssignment(ctx, actor, assignmentID, func(query *gorm.DB, plan *Plan, stored Assignment) (err error) {
		if stored.CancelledAt != nil {
			return nil
		}
		if err := stored.requireRevision(query, input.BaseRevision); err != nil {
			return err
		}
		cancelled := stored
		cancelled.CancelledAt = &actor.Now
		if cancelled.CancelReason, err = apperror.TrimRequired("reason", input.Reason); err != nil && plan.Status == StatusPublished {
			return err
		}
		if err := saveAssignment(query, actor, plan, &cancelled); err != nil {
			return err
		}
		return recordEdits(query, actor, plan, assignmentEdit{before: stored})
	})
}

// RemoveMember takes a deactivated member out of every crew, and out of the assignments that have yet to start.
func (s *Service) RemoveMember(ctx context.Context, actor *access.Principal, memberID uuid.UUID) error {
	query, memberIDs := s.db.Use(ctx), database.UUIDArray{memberID}
	err := query.Model(&Crew{}).Where("org_id = ? AND member_ids && ?", actor.OrgID, memberIDs).
		Update("member_ids", gorm.Expr("array_remove(member_ids, ?)", memberID)).Error
	if err != nil {
		return err
	}
	var assignmentIDs []uuid.UUID
	err = query.Model(&Assignment{}).Joins("JOIN assignment_members ON assignment_id = assignments.id").
		Where("member_id = ? AND date >= ?", memberID, actor.Today()).
		Where("(date, start) > (?, ?)", actor.Today(), TimeOfDay(actor.Now.In(actor.Zone).Format(timeOfDayLayout))).
		Order("plan_id").Pluck("assignments.id", &assignmentIDs).Error
	if err != nil {
		return err
	}
	for _, assignmentID := range assignmentIDs {
		_, err := s.changeAssignment(ctx, actor, assignmentID, func(query *gorm.DB, plan *Plan, stored Assignment) error {
			edited := stored
			if edited.MemberIDs = subtractIDs(stored.MemberIDs, memberIDs); len(edited.MemberIDs) == 0 {
				edited.CancelledAt = &actor.Now
			}
			if err := saveAssignment(query, actor, plan, &edited); err != nil {
				return err
			}
			// The member is not told: they have lost access, and the others' work is unchanged.
			return recordEdits(query, actor, plan, assignmentEdit{before: edited, after: edited})
		})
		if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) { // A supervisor may just have deleted a draft.
			return err
		}
	}
	return publishToOrganization(query, actor, crewsTag)
}

// changeAssignment runs change with the assignment as it is once its plan has been locked.
func (s *Service) changeAssignment(ctx context.Context, actor *access.Principal, assignmentID uuid.UUID, change func(*gorm.DB, *Plan, Assignment) error) (Plan, error) {
	var key PlanKey
	err := s.db.Use(ctx).Model(&Assignment{}).Select("plans.area_id, plans.date").Joins("JOIN plans ON plans.id = assignments.plan_id").
		Where("assignments.org_id = ? AND assignments.id = ?", actor.OrgID, assignmentID).Take(&key).Error
	if err != nil {
		return Plan{}, err
	}
	return s.changePlan(ctx, actor, key, func(query *gorm.DB, plan *Plan) error {
		stored, err := database.Find[Assignment](query, actor.OrgID, assignmentID)
		if err != nil {
			return err
		}
		return change(query, plan, stored)
	})
}

func saveAssignment(query *gorm.DB, actor *access.Principal, plan *Plan, assignment *Assignment) error {
	if assignment.CancelledAt != nil && plan.Status == StatusDraft {
		return query.Delete(assignment).Error
	}
	assignment.Revision++
	assignment.UpdatedBy = actor.MemberID
	return query.Select("*").Updates(assignment).Error
}

func (a *Assignment) applyInput(query *gorm.DB, actor *access.Principal, input AssignmentInput) error {
	memberIDs := input.MemberIDs
	if len(memberIDs) == 0 && input.CrewID != nil {
		crew, err := database.Find[Crew](query, actor.OrgID, *input.CrewID)
		if err != nil {
			return err
		}
		memberIDs = crew.MemberIDs
	}
	if len(memberIDs) == 0 {
		return apperror.ErrRequired.WithField("memberIds")
	}
	addedIDs := subtractIDs(memberIDs, a.MemberIDs)
	a.ActivityTypeID, a.MemberIDs, a.CrewID = input.ActivityTypeID, memberIDs.Unique(), input.CrewID
	a.Start, a.DurationMin, a.TargetQty = input.Start, input.DurationMin, input.TargetQty
	a.BatchID, a.LocationID, a.Note = input.BatchID, input.LocationID, strings.TrimSpace(input.Note)
	return requireSupervised(query, actor, addedIDs)
}

// hasSameWork reports whether a member of both assignments would do the same thing at the same time.
func (a Assignment) hasSameWork(other Assignment) bool {
	listWorkFields := func(assignment Assignment) []any {
		return []any{assignment.ActivityTypeID, assignment.Start, assignment.DurationMin, assignment.TargetQty, assignment.BatchID, assignment.LocationID, assignment.Note}
	}
	return reflect.DeepEqual(listWorkFields(a), listWorkFields(other))
}

func (a Assignment) requireRevision(query *gorm.DB, baseRevision int) error {
	if a.Revision == baseRevision {
		return nil
	}
	editor, err := database.Find[organization.Member](query, a.OrgID, a.UpdatedBy)
	if err != nil {
		return err
	}
	return errStaleAssignment.WithParameters(apperror.Parameters{"name": editor.DisplayName})
}
