package activity

import (
	"context"
	"math"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
	"growbench/server/internal/planning"
	"growbench/server/internal/realtime"
	"growbench/server/internal/timeclock"
	"growbench/server/internal/translation"
)

const (
	maxDuration = 24 * time.Hour
	// maxClockSkew allows for a phone whose clock is fast.
	maxClockSkew = 15 * time.Minute
)

var (
	errEndBeforeStart = apperror.Define(http.StatusUnprocessableEntity, "activity.end_before_start", "end must be after start")
	errFutureEnd      = apperror.Define(http.StatusUnprocessableEntity, "activity.future_end", "end is in the future")
	errTooLong        = apperror.Define(http.StatusUnprocessableEntity, "activity.too_long", "end is more than 24 hours after start")
	errOverlap        = apperror.Define(http.StatusConflict, "activity.overlap", "The member has another entry between start and end")
)

// CreateActivityEntryInput is the request to log work, for oneself or for a crew.
type CreateActivityEntryInput struct {
	ClientID       uuid.UUID          `json:"clientId"`
	MemberIDs      database.UUIDArray `json:"memberIds,omitempty" maxItems:"200" doc:"Defaults to the caller. Others must be supervised by the caller."`
	AssignmentID   *uuid.UUID         `json:"assignmentId,omitempty"`
	ActivityTypeID uuid.UUID          `json:"activityTypeId"`
	BatchID        *uuid.UUID         `json:"batchId,omitempty"`
	LocationID     *uuid.UUID         `json:"locationId,omitempty"`
	Start          time.Time          `json:"start"`
	End            time.Time          `json:"end"`
	Qty            *float64           `json:"qty,omitempty" minimum:"0" maximum:"100000000" doc:"For all the members together."`
	Note           string             `json:"note,omitempty" maxLength:"2000"`
	SafetyVersions map[string]int     `json:"safetyVersions,omitempty" maxProperties:"20" doc:"By item id, the versions of the safety items that the phone held."`
}

// CreateEntries stores one entry per member, or none. A repeated clientId returns the first result.
func (s *Service) CreateEntries(ctx context.Context, actor *access.Principal, input CreateActivityEntryInput) (details []ActivityEntryDetail, err error) {
	if input.ClientID == uuid.Nil {
		return nil, apperror.ErrInvalid.WithField("clientId")
	}
	if input.MemberIDs = input.MemberIDs.Unique(); len(input.MemberIDs) == 0 {
		input.MemberIDs = database.UUIDArray{actor.MemberID}
	}
	input.Start, input.End = input.Start.Truncate(time.Minute), input.End.Truncate(time.Minute)
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		var members []organization.Member
		err := query.Clauses(database.ForUpdate).Select("id, display_name, area_ids, active").
			Where("org_id = ? AND id = ANY(?)", actor.OrgID, input.MemberIDs).Order("id").Find(&members).Error
		if err != nil {
			return err
		}
		if details, err = listByClientID(query, actor, input.ClientID); err != nil || len(details) > 0 {
			return err
		}
		if err := storeEntries(query, actor, members, input); err != nil {
			return err
		}
		details, err = listByClientID(query, actor, input.ClientID)
		return err
	})
	return details, err
}

func storeEntries(query *gorm.DB, actor *access.Principal, members []organization.Member, input CreateActivityEntryInput) error {
	if len(members) != len(input.MemberIDs) {
		return apperror.ErrNotFound
	}
	if slices.ContainsFunc(members, func(member organization.Member) bool { return !canActFor(actor, member) }) {
		return apperror.ErrForbidden
	}
	activityType, err := database.Find[planning.ActivityType](query, actor.OrgID, input.ActivityTypeID)
	if err != nil {
		return err
	}
	teammateIDs, err := listTeammateIDs(query, actor, input.AssignmentID)
	if err != nil {
		return err
	}
	if err := validatePeriod(query, actor, input); err != nil {
		return err
	}
	flags, err := checkSafety(query, actor, members, activityType, input)
	if err != nil {
		return err
	}
	entries := make([]ActivityEntry, len(members))
	for index, member := range members {
		entries[index] = ActivityEntry{
			ID: uuid.New(), OrgID: actor.OrgID, ClientID: input.ClientID, MemberID: member.ID, AssignmentID: input.AssignmentID,
			ActivityTypeID: input.ActivityTypeID, BatchID: input.BatchID, LocationID: input.LocationID,
			Start: input.Start, End: input.End, Date: calendar.DateOf(input.Start, actor.Zone),
			CrewSize: len(members), Note: strings.TrimSpace(input.Note), EnteredBy: actor.MemberID, CreatedAt: actor.Now,
			IsSafetyOutdated: slices.Contains(flags.outdatedIDs, member.ID), IsSafetyMissing: slices.Contains(flags.missingIDs, member.ID),
		}
		if input.Qty != nil {
			entries[index].Qty = new(calculateShare(*input.Qty, len(members), index))
		}
	}
	if err := query.Create(&entries).Error; err != nil {
		return err
	}
	return publishChange(query, actor, input.AssignmentID, slices.Concat(input.MemberIDs, teammateIDs))
}

func canActFor(actor *access.Principal, member organization.Member) bool {
	return member.ID == actor.MemberID || actor.Supervises(member.AreaIDs...)
}

// listTeammateIDs accepts an assignment that was edited or cancelled while the phone was offline: the work was still done.
func listTeammateIDs(query *gorm.DB, actor *access.Principal, assignmentID *uuid.UUID) (database.UUIDArray, error) {
	if assignmentID == nil {
		return nil, nil
	}
	published := query.Where("EXISTS (SELECT 1 FROM plans WHERE id = assignments.plan_id AND status = ?)", planning.StatusPublished)
	assignment, err := database.Find[planning.Assignment](published, actor.OrgID, *assignmentID)
	return assignment.MemberIDs, err
}

func validatePeriod(query *gorm.DB, actor *access.Principal, input CreateActivityEntryInput) error {
	switch {
	case !input.End.After(input.Start):
		return errEndBeforeStart.WithField("end")
	case input.End.Sub(input.Start) > maxDuration:
		return errTooLong.WithField("end")
	case input.End.After(actor.Now.Add(maxClockSkew)):
		return errFutureEnd.WithField("end")
	}
	var conflict struct {
		StartAt, EndAt time.Time
		DisplayName    string
		Name           translation.Text
	}
	// The date range lets the member index serve the query; no entry lasts more than a day.
	date := calendar.DateOf(input.Start, actor.Zone)
	result := query.Table("activity_entries").Select("start_at, end_at, members.display_name, activity_types.name").
		Joins("JOIN members ON members.id = member_id").Joins("JOIN activity_types ON activity_types.id = activity_type_id").
		Where("member_id = ANY(?) AND voided_at IS NULL AND tstzrange(start_at, end_at) && tstzrange(?, ?)", input.MemberIDs, input.Start, input.End).
		Where("date BETWEEN ? AND ?", date.AddDays(-2), date.AddDays(2)).Order("start_at").Limit(1).Find(&conflict)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return errOverlap.WithField("start").WithParameters(apperror.Parameters{
		"name": conflict.DisplayName, "activity": actor.Localize(conflict.Name),
		"from": conflict.StartAt.In(actor.Zone).Format("15:04"), "to": conflict.EndAt.In(actor.Zone).Format("15:04"),
	})
}

// calculateShare splits qty so that the shares add up to it. A whole quantity gives whole shares, and any other hundredths.
func calculateShare(qty float64, memberCount, memberIndex int) float64 {
	scale := 100.0
	if qty == math.Trunc(qty) && qty >= float64(memberCount) {
		scale = 1
	}
	unitCount := int(math.Round(qty * scale))
	share := unitCount / memberCount
	if memberIndex < unitCount%memberCount {
		share++
	}
	return float64(share) / scale
}

// publishChange makes the phones of the members refetch their entries and progress.
// Open boards refetch too when assignmentID is nil, because they show unplanned work from its entry.
func publishChange(query *gorm.DB, actor *access.Principal, assignmentID *uuid.UUID, memberIDs database.UUIDArray) error {
	if assignmentID == nil {
		if err := realtime.PublishChange(query, realtime.FormatRoom(timeclock.BoardRoom, actor.OrgID), "Board"); err != nil {
			return err
		}
	}
	return realtime.PublishToMembers(query, memberIDs.Unique(), "data:changed", map[string][]string{"tags": writeTags})
}
