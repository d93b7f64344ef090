package activity

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
	"growbench/server/internal/planning"
)

const (
	recentDayCount = 7
	newestFirst    = "activity_entries.date DESC, activity_entries.start_at DESC, activity_entries.id DESC"
)

// ActivityEntryDetail is an entry with the names of its batch and location.
type ActivityEntryDetail struct {
	ActivityEntry
	planning.CropNames
}

// ListEntriesInput selects a page of entries, newest first.
type ListEntriesInput struct {
	Scope string `query:"scope" enum:"own,team" default:"own" doc:"team is every member whom the caller supervises."`
	database.PageRequest
}

type entryCursor struct {
	Date  calendar.Date
	Start time.Time
	ID    uuid.UUID
}

// ListEntries returns a page of the member's own entries or their team's, voided ones included.
func (s *Service) ListEntries(ctx context.Context, actor *access.Principal, input ListEntriesInput) (page database.Page[ActivityEntryDetail], err error) {
	var cursor entryCursor
	hasCursor, err := input.DecodeCursor(&cursor)
	if err != nil {
		return page, err
	}
	if input.Scope == "team" {
		if err := actor.Require(access.ManagePlans); err != nil {
			return page, err
		}
	}
	query := s.db.Use(ctx)
	entries := query.Table("activity_entries").Select("id, date, start_at").Order(newestFirst).Limit(input.Limit + 1)
	if hasCursor {
		entries = entries.Where("(date, start_at, id) < (?, ?, ?)", cursor.Date, cursor.Start, cursor.ID)
	}
	switch {
	case input.Scope != "team":
		entries = entries.Where("member_id = ?", actor.MemberID)
	case actor.HasRole(access.Admin):
		entries = entries.Where("org_id = ?", actor.OrgID)
	default:
		// Merging one page per member avoids reading the entries of other areas.
		entries = query.Table("members").Select("activity_entries.id").Scopes(organization.SupervisedBy(actor)).
			Joins("CROSS JOIN LATERAL (?) activity_entries", entries.Where("member_id = members.id")).Order(newestFirst).Limit(input.Limit + 1)
	}
	var details []ActivityEntryDetail
	if err := selectDetails(query, actor).Joins("JOIN (?) page ON page.id = activity_entries.id", entries).Find(&details).Error; err != nil {
		return page, err
	}
	return database.NewPage(input.PageRequest, details, func(detail ActivityEntryDetail) entryCursor {
		return entryCursor{Date: detail.Date, Start: detail.Start, ID: detail.ID}
	})
}

// ListRecentEntries returns the member's entries of the last week, which the phone keeps to check overlaps offline.
func (s *Service) ListRecentEntries(ctx context.Context, actor *access.Principal) (details []ActivityEntryDetail, err error) {
	err = selectDetails(s.db.Use(ctx), actor).
		Where("member_id = ? AND date >= ?", actor.MemberID, actor.Today().AddDays(-recentDayCount)).Find(&details).Error
	return details, err
}

func listByClientID(query *gorm.DB, actor *access.Principal, clientID uuid.UUID) (details []ActivityEntryDetail, err error) {
	err = selectDetails(query, actor).Where("client_id = ? AND entered_by = ?", clientID, actor.MemberID).Find(&details).Error
	return details, err
}

func selectDetails(query *gorm.DB, actor *access.Principal) *gorm.DB {
	return query.Table("activity_entries").Select("activity_entries.*, "+planning.CropNameColumns).
		Scopes(planning.JoinCropNames(actor, "activity_entries")).
		Where("activity_entries.org_id = ?", actor.OrgID).Order(newestFirst)
}
