package attendance

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/timeclock"
)

// OnSiteBoard is a supervisor's view of their members at one instant. Each list of members is by name.
type OnSiteBoard struct {
	GeneratedAt   time.Time      `json:"generatedAt"`
	OnSite        []BoardMember  `json:"onSite"`
	NotIn         []BoardMember  `json:"notIn" doc:"Planned for today, without a clock event today."`
	OnLeave       []BoardMember  `json:"onLeave"`
	OverdueShifts []BoardMember  `json:"overdueShifts" doc:"Clocked in for over 14 hours. They do not count as on site."`
	Attention     BoardAttention `json:"attention"`
}

// BoardMember is one row of the board.
type BoardMember struct {
	MemberID    uuid.UUID      `json:"memberId"`
	DisplayName string         `json:"displayName"`
	AreaID      *uuid.UUID     `json:"areaId,omitempty"`
	ClockedInAt *time.Time     `json:"clockedInAt,omitempty"`
	Manual      bool           `json:"manual"`
	SiteID      *uuid.UUID     `json:"siteId,omitempty"`
	Work        *BoardWork     `json:"work,omitempty"`
	LeaveUntil  *calendar.Date `json:"leaveUntil,omitempty"`
}

type memberState struct {
	ID          uuid.UUID
	DisplayName string
	AreaIDs     database.UUIDArray `gorm:"column:area_ids"`
	Active      bool
	Kind        *timeclock.Kind
	At          *time.Time
	Manual      bool
	SiteID      *uuid.UUID
	SiteAreaID  *uuid.UUID
}

// GetBoard returns the board. It leaves out what belongs to a module that is off.
func (s *Service) GetBoard(ctx context.Context, actor *access.Principal) (board OnSiteBoard, err error) {
	query := s.db.Use(ctx)
	var states []memberState
	err = selectSupervisedMembers(query, actor).Joins(latestEventJoin).Joins("LEFT JOIN sites ON sites.id = latest.site_id").
		Select("members.id, display_name, area_ids, active, latest.*, sites.area_id AS site_area_id").
		Where("active OR latest.kind = ?", timeclock.KindIn).Scan(&states).Error
	if err != nil {
		return board, err
	}
	workByMember, err := loadWork(query, actor)
	if err != nil {
		return board, err
	}
	leaveEnds, err := loadLeaveEnds(query, actor)
	if err != nil {
		return board, err
	}
	board.GeneratedAt = actor.Now
	for _, state := range states {
		board.addMember(actor, state, workByMember[state.ID], leaveEnds[state.ID])
	}
	board.Attention, err = s.loadAttention(ctx, actor)
	return board, err
}

func (b *OnSiteBoard) addMember(actor *access.Principal, state memberState, work *BoardWork, leaveUntil *calendar.Date) {
	member := BoardMember{MemberID: state.ID, DisplayName: state.DisplayName, AreaID: state.selectArea(actor, work), Work: work}
	if state.Kind != nil && *state.Kind == timeclock.KindIn {
		clockedIn := member
		clockedIn.ClockedInAt, clockedIn.Manual, clockedIn.SiteID = state.At, state.Manual, state.SiteID
		if !timeclock.IsOverdue(*state.At, actor.Now) {
			b.OnSite = append(b.OnSite, clockedIn)
			return
		}
		b.OverdueShifts = append(b.OverdueShifts, clockedIn)
	}
	hasClockedToday := state.At != nil && calendar.DateOf(*state.At, actor.Zone) == actor.Today()
	switch {
	case !state.Active:
	case leaveUntil != nil:
		member.LeaveUntil, member.Work = leaveUntil, nil
		b.OnLeave = append(b.OnLeave, member)
	case work != nil && work.PlannedStart != "" && !hasClockedToday:
		b.NotIn = append(b.NotIn, member)
	}
}

// selectArea prefers the area of today's plan, then the member's own area in which they scanned, then one shared with the actor.
func (m memberState) selectArea(actor *access.Principal, work *BoardWork) *uuid.UUID {
	if work != nil && work.AreaID != nil {
		return work.AreaID
	}
	if m.SiteAreaID != nil && (len(m.AreaIDs) == 0 || slices.Contains(m.AreaIDs, *m.SiteAreaID)) {
		return m.SiteAreaID
	}
	for _, areaID := range m.AreaIDs {
		if actor.Supervises(areaID) {
			return &areaID
		}
	}
	return nil
}

// loadLeaveEnds returns, by member id, the last date of the approved leave that covers today.
func loadLeaveEnds(query *gorm.DB, actor *access.Principal) (map[uuid.UUID]*calendar.Date, error) {
	if !actor.HasModule(access.LeaveModule) {
		return map[uuid.UUID]*calendar.Date{}, nil
	}
	var requests []struct {
		MemberID uuid.UUID
		ToDate   calendar.Date
	}
	err := query.Table("leave_requests").Select("member_id, to_date").
		Where("org_id = ? AND status = 'approved' AND to_date >= ? AND from_date <= ?", actor.OrgID, actor.Today(), actor.Today()).Scan(&requests).Error
	leaveEnds := map[uuid.UUID]*calendar.Date{}
	for _, request := range requests {
		leaveEnds[request.MemberID] = &request.ToDate
	}
	return leaveEnds, err
}
