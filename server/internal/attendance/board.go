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
	MemberID    uuid.UUID   `json:"memberId"`
	DisplayName string      `json:"displayName"`
	AreaID      *uuid.UUID  `json:"areaId,omitempty"`
	ClockedInAt *time.Time  `json:"clockedInAt,omitempty"`
	ClockInID   *uuid.UUID  `json:"clockInId,omitempty" doc:"The event that began the open shift."`
	Manual      bool        `json:"manual"`
	SiteID      *uuid.UUID  `json:"siteId,omitempty"`
	Work        *BoardWork  `json:"work,omitempty" doc:"The work nearest to generatedAt; in notIn, the first assignment."`
	Leave       *BoardLeave `json:"leave,omitempty"`
}

// BoardLeave is the approved leave that covers today.
type BoardLeave struct {
	MemberID   uuid.UUID     `json:"-"`
	LastDate   calendar.Date `json:"lastDate"`
	PartDayMin *int          `json:"partDayMin,omitempty"`
}

type memberState struct {
	ID          uuid.UUID
	DisplayName string
	AreaIDs     database.UUIDArray `gorm:"column:area_ids"`
	Active      bool
	EventID     *uuid.UUID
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
	leaveByMember, err := loadLeave(query, actor)
	if err != nil {
		return board, err
	}
	board.GeneratedAt = actor.Now
	for _, state := range states {
		board.addMember(actor, state, workByMember[state.ID], leaveByMember[state.ID])
	}
	board.Attention, err = s.loadAttention(ctx, actor)
	return board, err
}

func (b *OnSiteBoard) addMember(actor *access.Principal, state memberState, work workList, leave *BoardLeave) {
	assignments := work.filterAssignments()
	member := BoardMember{MemberID: state.ID, DisplayName: state.DisplayName, AreaID: state.selectArea(actor, assignments.selectCurrent(actor.Now))}
	if state.Kind != nil && *state.Kind == timeclock.KindIn {
		clockedIn := member
		clockedIn.ClockInID, clockedIn.ClockedInAt, clockedIn.Manual, clockedIn.SiteID = state.EventID, state.At, state.Manual, state.SiteID
		clockedIn.Work = work.selectCurrent(actor.Now)
		if !timeclock.IsOverdue(*state.At, actor.Now) {
			b.OnSite = append(b.OnSite, clockedIn)
			return
		}
		b.OverdueShifts = append(b.OverdueShifts, clockedIn)
	}
	hasClockedToday := state.At != nil && calendar.DateOf(*state.At, actor.Zone) == actor.Today()
	switch {
	case !state.Active:
	case leave != nil:
		member.Leave = leave
		b.OnLeave = append(b.OnLeave, member)
	case len(assignments) > 0 && !hasClockedToday:
		member.Work = assignments[0]
		b.NotIn = append(b.NotIn, member)
	}
}

// selectArea prefers the area of today's plan, then the member's own area in which they scanned, then one shared with the actor.
func (m memberState) selectArea(actor *access.Principal, assignment *BoardWork) *uuid.UUID {
	if assignment != nil {
		return assignment.AreaID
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

// loadLeave returns today's approved leave by member id. Part days are summed.
func loadLeave(query *gorm.DB, actor *access.Principal) (map[uuid.UUID]*BoardLeave, error) {
	leaveByMember := map[uuid.UUID]*BoardLeave{}
	if !actor.HasModule(access.LeaveModule) {
		return leaveByMember, nil
	}
	var rows []*BoardLeave
	err := query.Table("leave_requests").Select("member_id, max(to_date) AS last_date, sum(part_day_min) AS part_day_min").
		Where("org_id = ? AND status = 'approved' AND to_date >= ? AND from_date <= ?", actor.OrgID, actor.Today(), actor.Today()).
		Group("member_id").Scan(&rows).Error
	for _, row := range rows {
		leaveByMember[row.MemberID] = row
	}
	return leaveByMember, err
}
