package planning

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
)

// CrewInput holds the editable fields of a crew.
type CrewInput struct {
	Name      string             `json:"name" maxLength:"80"`
	MemberIDs database.UUIDArray `json:"memberIds" maxItems:"200"`
}

// CreateCrewInput is the request to add a crew.
type CreateCrewInput struct {
	ClientID uuid.UUID `json:"clientId"`
	CrewInput
}

// UpdateCrewInput is the request to edit, archive or restore a crew.
type UpdateCrewInput struct {
	CrewInput
	IsArchived bool `json:"isArchived"`
}

// ListCrews returns the crews that are empty or hold a member whom the actor supervises, archived ones included.
func (s *Service) ListCrews(ctx context.Context, actor *access.Principal) (crews []Crew, err error) {
	query := s.db.Use(ctx)
	supervisedMembers := query.Table("members").Select("1").Scopes(organization.SupervisedBy(actor)).Where("members.id = ANY(crews.member_ids)")
	err = query.Where("org_id = ? AND (cardinality(member_ids) = 0 OR EXISTS (?))", actor.OrgID, supervisedMembers).
		Order("lower(name), id").Find(&crews).Error
	return crews, err
}

// CreateCrew stores a new crew.
func (s *Service) CreateCrew(ctx context.Context, actor *access.Principal, input CreateCrewInput) (Crew, error) {
	query := s.db.Use(ctx)
	crew := Crew{ID: input.ClientID, OrgID: actor.OrgID}
	if err := crew.applyInput(query, actor, input.CrewInput); err != nil {
		return crew, err
	}
	if _, err := database.CreateOnce(query, actor.OrgID, crew.ID, &crew); err != nil {
		return crew, mapCrewError(err)
	}
	return crew, publishToOrganization(query, actor, crewsTag)
}

// UpdateCrew edits, archives or restores a crew. Assignments keep the members that they were given.
func (s *Service) UpdateCrew(ctx context.Context, actor *access.Principal, crewID uuid.UUID, input UpdateCrewInput) (crew Crew, err error) {
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if crew, err = database.Lock[Crew](query, actor.OrgID, crewID); err != nil {
			return err
		}
		supervisedIDs, err := listSupervisedIDs(query, actor, crew.MemberIDs)
		if err != nil {
			return err
		}
		if len(crew.MemberIDs) > 0 && len(supervisedIDs) == 0 {
			return apperror.ErrForbidden
		}
		if err := requireSupervised(query, actor, subtractIDs(crew.MemberIDs, input.MemberIDs)); err != nil {
			return err
		}
		if err := crew.applyInput(query, actor, input.CrewInput); err != nil {
			return err
		}
		crew.setArchived(actor, input.IsArchived)
		if err := query.Select("*").Updates(&crew).Error; err != nil {
			return mapCrewError(err)
		}
		return publishToOrganization(query, actor, crewsTag)
	})
	return crew, err
}

func (c *Crew) applyInput(query *gorm.DB, actor *access.Principal, input CrewInput) (err error) {
	if c.Name, err = apperror.TrimRequired("name", input.Name); err != nil {
		return err
	}
	addedIDs := subtractIDs(input.MemberIDs, c.MemberIDs)
	c.MemberIDs = input.MemberIDs.Unique()
	return requireSupervised(query, actor, addedIDs)
}

func mapCrewError(err error) error {
	return database.MapConstraint(err, "crews_name_unique", apperror.ErrDuplicate.WithField("name"))
}

func listSupervisedIDs(query *gorm.DB, actor *access.Principal, memberIDs database.UUIDArray) (supervisedIDs []uuid.UUID, err error) {
	err = query.Table("members").Scopes(organization.SupervisedBy(actor)).Where("id = ANY(?)", memberIDs).Pluck("id", &supervisedIDs).Error
	return supervisedIDs, err
}

// requireSupervised refuses ids of another organization with 404, and members of other areas with 403.
func requireSupervised(query *gorm.DB, actor *access.Principal, memberIDs database.UUIDArray) error {
	supervisedIDs, err := listSupervisedIDs(query, actor, memberIDs)
	if err != nil || len(supervisedIDs) == len(memberIDs.Unique()) {
		return err
	}
	if err := database.RequireAll(query, "members", actor.OrgID, memberIDs); err != nil {
		return err
	}
	return apperror.ErrForbidden
}

func subtractIDs(ids, excludedIDs []uuid.UUID) database.UUIDArray {
	return slices.DeleteFunc(slices.Clone(ids), func(id uuid.UUID) bool { return slices.Contains(excludedIDs, id) })
}

func intersectIDs(ids, otherIDs []uuid.UUID) database.UUIDArray {
	return slices.DeleteFunc(slices.Clone(ids), func(id uuid.UUID) bool { return !slices.Contains(otherIDs, id) })
}
