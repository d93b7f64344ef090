package knowledge

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
	"growbench/server/internal/realtime"
)

// AcknowledgementInput is the request to acknowledge the version of an item that was shown.
type AcknowledgementInput struct {
	ClientID  uuid.UUID  `json:"clientId"`
	ItemID    uuid.UUID  `json:"itemId"`
	Version   int        `json:"version" minimum:"1"`
	At        *time.Time `json:"at,omitempty" doc:"By the device's clock. Defaults to now."`
	DeviceNow *time.Time `json:"deviceNow,omitempty" doc:"The device's clock at this attempt, to correct its skew."`
}

// BriefingInput is the request to record that a supervisor briefed members on an item.
type BriefingInput struct {
	AcknowledgementInput
	MemberIDs database.UUIDArray `json:"memberIds" minItems:"1" maxItems:"2000"`
}

// CrewAcknowledgement lists the supervised members whose latest acknowledgement of an item is of one version.
type CrewAcknowledgement struct {
	ItemID    uuid.UUID          `json:"itemId"`
	Version   int                `json:"version"`
	MemberIDs database.UUIDArray `json:"memberIds" gorm:"column:member_ids"`
}

// selectValidAcknowledgements leaves out the acknowledgements from before a member's latest activation.
func selectValidAcknowledgements(query *gorm.DB) *gorm.DB {
	return query.Table("acknowledgements").
		Joins("JOIN members ON members.id = acknowledgements.member_id AND acknowledgements.at >= members.activated_at")
}

// selectLatestAcknowledgements selects, for each member and item, the latest acknowledgement of the highest version.
func selectLatestAcknowledgements(query *gorm.DB) *gorm.DB {
	return selectValidAcknowledgements(query).
		Select("DISTINCT ON (member_id, item_id) acknowledgements.*, recorders.display_name AS entered_by_name").
		Joins("JOIN members recorders ON recorders.id = acknowledgements.entered_by").
		Order("member_id, item_id, version DESC, at DESC")
}

// ListOwnAcknowledgements returns the actor's latest acknowledgement of each item.
func (s *Service) ListOwnAcknowledgements(ctx context.Context, actor *access.Principal) (acknowledgements []Acknowledgement, err error) {
	err = selectLatestAcknowledgements(s.db.Use(ctx)).Where("member_id = ?", actor.MemberID).Find(&acknowledgements).Error
	return acknowledgements, err
}

// ListItemAcknowledgements returns each active member's latest acknowledgement of an item.
func (s *Service) ListItemAcknowledgements(ctx context.Context, actor *access.Principal, itemID uuid.UUID) (acknowledgements []Acknowledgement, err error) {
	query := s.db.Use(ctx)
	if err := database.RequireAll(query, "knowledge_items", actor.OrgID, database.UUIDArray{itemID}); err != nil {
		return nil, err
	}
	err = selectLatestAcknowledgements(query).Where("item_id = ? AND members.active", itemID).Find(&acknowledgements).Error
	return acknowledgements, err
}

// ListCrewAcknowledgements returns what the actor's active members have acknowledged, grouped to keep the offline copy small.
func (s *Service) ListCrewAcknowledgements(ctx context.Context, actor *access.Principal) (groups []CrewAcknowledgement, err error) {
	if err := actor.Require(access.ReadKnowledge); err != nil {
		return nil, err
	}
	query := s.db.Use(ctx)
	latest := selectValidAcknowledgements(query).Scopes(organization.SupervisedBy(actor)).Where("members.active").
		Select("member_id, item_id, max(version) AS version").Group("member_id, item_id")
	err = query.Table("(?) latest", latest).Select("item_id, version, array_agg(member_id ORDER BY member_id) AS member_ids").
		Group("item_id, version").Order("item_id, version").Find(&groups).Error
	return groups, err
}

// Acknowledge stores the actor's own acknowledgement.
func (s *Service) Acknowledge(ctx context.Context, actor *access.Principal, input AcknowledgementInput) (Acknowledgement, error) {
	acknowledgements, err := s.storeAcknowledgements(ctx, actor, input, database.UUIDArray{actor.MemberID})
	if err != nil {
		return Acknowledgement{}, err
	}
	return acknowledgements[0], nil
}

// RecordBriefing stores an acknowledgement for each briefed member, entered by the actor.
func (s *Service) RecordBriefing(ctx context.Context, actor *access.Principal, input BriefingInput) ([]Acknowledgement, error) {
	if err := actor.Require(access.ReadKnowledge); err != nil {
		return nil, err
	}
	return s.storeAcknowledgements(ctx, actor, input.AcknowledgementInput, input.MemberIDs.Unique())
}

// storeAcknowledgements accepts a replaced version and an archived item, because a phone may have shown them offline.
func (s *Service) storeAcknowledgements(ctx context.Context, actor *access.Principal, input AcknowledgementInput, memberIDs database.UUIDArray) (stored []Acknowledgement, err error) {
	if input.ClientID == uuid.Nil {
		return nil, apperror.ErrInvalid.WithField("clientId")
	}
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		err := query.Select("acknowledgements.*, members.display_name AS entered_by_name").Joins("JOIN members ON members.id = entered_by").
			Where("acknowledgements.org_id = ? AND client_id = ? AND entered_by = ?", actor.OrgID, input.ClientID, actor.MemberID).
			Order("member_id").Find(&stored).Error
		if err != nil || len(stored) > 0 {
			return err
		}
		item, err := database.Find[KnowledgeItem](query.Select("id, version"), actor.OrgID, input.ItemID)
		if err != nil {
			return err
		}
		if input.Version > item.Version {
			return apperror.ErrInvalid.WithField("version")
		}
		areaIDs, err := authorizeMembers(query, actor, memberIDs)
		if err != nil {
			return err
		}
		for _, memberID := range memberIDs {
			stored = append(stored, Acknowledgement{
				OrgID: actor.OrgID, ClientID: input.ClientID, ItemID: item.ID, MemberID: memberID, Version: input.Version,
				At: input.getServerTime(actor.Now), EnteredBy: actor.MemberID, EnteredByName: actor.DisplayName,
			})
		}
		if err := query.Clauses(clause.OnConflict{DoNothing: true}).Create(&stored).Error; err != nil {
			return err
		}
		return publishAcknowledgements(query, actor, memberIDs, areaIDs)
	})
	return stored, err
}

// getServerTime returns At corrected for the device's skew, and never later than now.
func (i AcknowledgementInput) getServerTime(now time.Time) time.Time {
	if i.At == nil {
		return now
	}
	deviceNow := now
	if i.DeviceNow != nil {
		deviceNow = *i.DeviceNow
	}
	return now.Add(-max(0, deviceNow.Sub(*i.At))).Truncate(time.Microsecond)
}

// authorizeMembers checks that each member is the actor or is supervised by them, and returns the members' areas.
func authorizeMembers(query *gorm.DB, actor *access.Principal, memberIDs database.UUIDArray) (areaIDs database.UUIDArray, err error) {
	var members []organization.Member
	if err := query.Select("id, area_ids").Where("org_id = ? AND id = ANY(?)", actor.OrgID, memberIDs).Find(&members).Error; err != nil {
		return nil, err
	}
	if len(members) != len(memberIDs) {
		return nil, apperror.ErrNotFound
	}
	for _, member := range members {
		if member.ID != actor.MemberID && !actor.Supervises(member.AreaIDs...) {
			return nil, apperror.ErrForbidden
		}
		areaIDs = append(areaIDs, member.AreaIDs...)
	}
	return areaIDs.Unique(), nil
}

// publishAcknowledgements refreshes the phones of the members, and of the supervisors and admins who keep their status offline.
func publishAcknowledgements(query *gorm.DB, actor *access.Principal, memberIDs, areaIDs database.UUIDArray) error {
	var recipientIDs []uuid.UUID
	err := query.Model(&organization.Member{}).
		Where("org_id = ? AND active AND (id = ANY(?) OR ? = ANY(roles) OR (? = ANY(roles) AND area_ids && ?))",
			actor.OrgID, memberIDs, access.Admin, access.Supervisor, areaIDs).
		Pluck("id", &recipientIDs).Error
	if err != nil {
		return err
	}
	return realtime.PublishToMembers(query, recipientIDs, "data:changed", map[string][]string{"tags": {acknowledgementsTag, onboardingTag}})
}
