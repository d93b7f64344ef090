package organization

import (
	"context"
	"net/http"
	"reflect"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/realtime"
	"growbench/server/internal/translation"
)

const minutesPerDay = 24 * 60

var (
	errLastAdmin = apperror.Define(http.StatusConflict, "admin.last_admin", "The organization must keep one active admin who can sign in")

	defaultWorkingMinutes = []int32{480, 480, 480, 480, 480, 0, 0}
)

// MemberInput holds the fields of a member that an admin edits.
type MemberInput struct {
	DisplayName    string                `json:"displayName" maxLength:"120"`
	Roles          []access.Role         `json:"roles" minItems:"1" uniqueItems:"true"`
	AreaIDs        database.UUIDArray    `json:"areaIds" maxItems:"200"`
	StartDate      calendar.Date         `json:"startDate"`
	Language       *translation.Language `json:"language,omitempty"`
	ContractMin    *int                  `json:"contractMin,omitempty" minimum:"1" maximum:"10080"`
	WorkingMinutes []int32               `json:"workingMinutes,omitempty" minItems:"7" maxItems:"7" doc:"Monday first. Defaults to 480 from Monday to Friday."`
	PayrollNumber  string                `json:"payrollNumber,omitempty" maxLength:"40"`
}

// CreateMemberInput is the request to add a member.
type CreateMemberInput struct {
	ClientID uuid.UUID `json:"clientId"`
	MemberInput
}

// DeactivationInput is the request to deactivate a member.
type DeactivationInput struct {
	Reason string `json:"reason" maxLength:"500"`
}

// ReactivationInput is the request to reactivate a member.
type ReactivationInput struct {
	StartDate calendar.Date `json:"startDate"`
}

func (m *Member) applyInput(query *gorm.DB, input MemberInput) (err error) {
	if m.DisplayName, err = apperror.TrimRequired("displayName", input.DisplayName); err != nil {
		return err
	}
	if slices.ContainsFunc(input.WorkingMinutes, func(minutes int32) bool { return minutes < 0 || minutes > minutesPerDay }) {
		return apperror.ErrInvalid.WithField("workingMinutes")
	}
	if input.WorkingMinutes != nil {
		m.WorkingMinutes = input.WorkingMinutes
	}
	m.Roles, m.AreaIDs, m.StartDate = input.Roles, input.AreaIDs.Unique(), input.StartDate
	m.Language, m.ContractMin, m.PayrollNumber = input.Language, input.ContractMin, strings.TrimSpace(input.PayrollNumber)
	return database.RequireAll(query, "areas", m.OrgID, m.AreaIDs)
}

// CreateMember stores a new member, who has no account until an invitation is redeemed.
func (s *Service) CreateMember(ctx context.Context, actor *access.Principal, input CreateMemberInput) (Member, error) {
	member := Member{ID: input.ClientID, OrgID: actor.OrgID, Active: true, ActivatedAt: actor.Now, WorkingMinutes: slices.Clone(defaultWorkingMinutes)}
	err := s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if err := member.applyInput(query, input.MemberInput); err != nil {
			return err
		}
		isCreated, err := database.CreateOnce(query, actor.OrgID, member.ID, &member)
		if err != nil || !isCreated {
			return err
		}
		if err := publishChange(query, actor, membersTag); err != nil || member.ContractMin == nil {
			return err
		}
		return recordChange(query, actor, member, "contract", "")
	})
	return member, err
}

// UpdateMember replaces a member's editable fields.
func (s *Service) UpdateMember(ctx context.Context, actor *access.Principal, memberID uuid.UUID, input MemberInput) (Member, error) {
	return s.changeMember(ctx, actor, memberID, func(ctx context.Context, member *Member) error {
		isContractChanged := !reflect.DeepEqual(member.ContractMin, input.ContractMin)
		if err := member.applyInput(s.db.Use(ctx), input); err != nil || !isContractChanged {
			return err
		}
		return recordChange(s.db.Use(ctx), actor, *member, "contract", "")
	})
}

// DeactivateMember ends a member's access and keeps their history.
func (s *Service) DeactivateMember(ctx context.Context, actor *access.Principal, memberID uuid.UUID, input DeactivationInput) (Member, error) {
	return s.changeMember(ctx, actor, memberID, func(ctx context.Context, member *Member) error {
		reason, err := apperror.TrimRequired("reason", input.Reason)
		if err != nil || !member.Active {
			return err
		}
		member.Active = false
		if err := s.db.Use(ctx).Where("member_id = ?", member.ID).Delete(&invitation{}).Error; err != nil {
			return err
		}
		for _, listener := range s.deactivationListeners {
			if err := listener(ctx, actor, member.ID); err != nil {
				return err
			}
		}
		return recordChange(s.db.Use(ctx), actor, *member, "deactivation", reason)
	})
}

// ReactivateMember restores access from a new start date.
func (s *Service) ReactivateMember(ctx context.Context, actor *access.Principal, memberID uuid.UUID, input ReactivationInput) (Member, error) {
	return s.changeMember(ctx, actor, memberID, func(ctx context.Context, member *Member) error {
		if member.Active {
			return nil
		}
		member.Active, member.ActivatedAt, member.StartDate = true, actor.Now, input.StartDate
		return recordChange(s.db.Use(ctx), actor, *member, "reactivation", "")
	})
}

// SetLanguage stores the member's own language. Nil follows the organization's default.
func (s *Service) SetLanguage(ctx context.Context, actor *access.Principal, language *translation.Language) error {
	return s.db.Use(ctx).Model(&Member{}).Where("id = ?", actor.MemberID).Update("language", language).Error
}

// changeMember applies change under the organization's lock, so that two admins cannot remove each other at once.
func (s *Service) changeMember(ctx context.Context, actor *access.Principal, memberID uuid.UUID, change func(context.Context, *Member) error) (member Member, err error) {
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if _, err := lockOrganization(query, actor.OrgID); err != nil {
			return err
		}
		if member, err = database.Lock[Member](query, actor.OrgID, memberID); err != nil {
			return err
		}
		wasAdmin := slices.Contains(member.Roles, access.Admin)
		if err := change(ctx, &member); err != nil {
			return err
		}
		if err := query.Select("*").Updates(&member).Error; err != nil {
			return err
		}
		if wasAdmin {
			if err := requireAdmin(query, actor); err != nil {
				return err
			}
		}
		if err := publishChange(query, actor, membersTag); err != nil {
			return err
		}
		return realtime.Disconnect(query, realtime.FormatRoom(realtime.MemberRoom, member.ID))
	})
	return member, err
}

func requireAdmin(query *gorm.DB, actor *access.Principal) error {
	var adminCount int64
	err := query.Model(&Member{}).
		Where("org_id = ? AND active AND user_id IS NOT NULL AND start_date <= ? AND ? = ANY(roles)", actor.OrgID, actor.Today(), access.Admin).
		Count(&adminCount).Error
	if err == nil && adminCount == 0 {
		return errLastAdmin
	}
	return err
}

func recordChange(query *gorm.DB, actor *access.Principal, member Member, kind, reason string) error {
	return query.Create(&MemberChange{
		OrgID: actor.OrgID, MemberID: member.ID, Kind: kind, ContractMin: member.ContractMin, Reason: reason, ActorID: actor.MemberID, At: actor.Now,
	}).Error
}
