package leave

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
	"growbench/server/internal/translation"
)

const maxAbsenceCount = 20

// LeaveRequestSummary is a request with the names and figures needed to show it.
type LeaveRequestSummary struct {
	LeaveRequest
	MemberName    string             `json:"memberName"`
	MemberAreaIDs database.UUIDArray `json:"-" gorm:"column:member_area_ids"`
	TypeName      translation.Text   `json:"typeName"`
	TypeIconName  string             `json:"typeIconName"`
	BalanceMin    *int               `json:"balanceMin,omitempty" doc:"The member's current balance. Absent for an unpaid type."`
	Absences      []LeaveAbsence     `json:"absences" gorm:"-" doc:"For supervisors: the first 20 overlapping requests of colleagues in the member's areas."`
	AbsentCount   int                `json:"absentCount" gorm:"-" doc:"The number of colleagues with an overlapping request."`
}

// LeaveAbsence is a colleague's pending or approved leave, without its type or reason.
type LeaveAbsence struct {
	RequestID  uuid.UUID          `json:"requestId"`
	MemberID   uuid.UUID          `json:"memberId"`
	MemberName string             `json:"memberName"`
	AreaIDs    database.UUIDArray `json:"-" gorm:"column:area_ids"`
	From       calendar.Date      `json:"from" gorm:"column:from_date"`
	To         calendar.Date      `json:"to" gorm:"column:to_date"`
	IsPending  bool               `json:"isPending"`
}

// LeaveRequestDetail is one request with its days and what the actor may do with it.
type LeaveRequestDetail struct {
	LeaveRequestSummary
	DeciderName   string            `json:"deciderName"`
	CancellerName string            `json:"cancellerName"`
	Days          []LeaveRequestDay `json:"days" gorm:"-"`
	CanDecide     bool              `json:"canDecide" gorm:"-"`
	CanCancel     bool              `json:"canCancel" gorm:"-"`
}

type requestPage = database.Page[LeaveRequestSummary]

type requestCursor struct {
	From calendar.Date
	ID   uuid.UUID
}

const summaryColumns = `requests.*, members.display_name AS member_name, members.area_ids AS member_area_ids, types.name AS type_name, types.icon_name AS type_icon_name,
	CASE WHEN NOT types.is_unpaid THEN coalesce(balances.minutes, 0) END AS balance_min`

// ListRequests returns a member's requests, latest dates first.
func (s *Service) ListRequests(ctx context.Context, actor *access.Principal, memberID uuid.UUID, page database.PageRequest) (requestPage, error) {
	member, err := findAccessibleMember(s.db.Use(ctx), actor, memberID)
	if err != nil {
		return requestPage{}, err
	}
	query := selectSummaries(s.db.Use(ctx)).Where("requests.member_id = ?", member.ID).Order("from_date DESC, requests.id DESC")
	return loadRequestPage(query, page, "(from_date, requests.id) < (?, ?)")
}

// ListApprovals returns the pending requests, or the approved leave that has not ended, of the members whom the actor supervises.
func (s *Service) ListApprovals(ctx context.Context, actor *access.Principal, status Status, page database.PageRequest) (requestPage, error) {
	query := selectSummaries(s.db.Use(ctx)).Scopes(limitToApprovals(actor, status)).Order("from_date, requests.id")
	result, err := loadRequestPage(query, page, "(from_date, requests.id) > (?, ?)")
	if err != nil || status != Pending {
		return result, err
	}
	return result, addAbsences(s.db.Use(ctx), actor, result.Items)
}

// CountPendingRequests returns the number of requests that the actor can decide.
func (s *Service) CountPendingRequests(ctx context.Context, actor *access.Principal) (int, error) {
	if !actor.Can(access.ManageLeave) {
		return 0, nil
	}
	var requestCount int64
	err := s.db.Use(ctx).Table("leave_requests requests").Scopes(limitToApprovals(actor, Pending)).Count(&requestCount).Error
	return int(requestCount), err
}

// GetRequest returns a request of the actor or of a member whom the actor supervises.
func (s *Service) GetRequest(ctx context.Context, actor *access.Principal, requestID uuid.UUID) (detail LeaveRequestDetail, err error) {
	query := s.db.Use(ctx)
	err = selectSummaries(query).Select(summaryColumns+", coalesce(deciders.display_name, '') AS decider_name, coalesce(cancellers.display_name, '') AS canceller_name").
		Joins("LEFT JOIN members deciders ON deciders.id = requests.decider_id").Joins("LEFT JOIN members cancellers ON cancellers.id = requests.cancelled_by").
		Where("requests.org_id = ? AND requests.id = ?", actor.OrgID, requestID).Take(&detail).Error
	if err != nil {
		return detail, err
	}
	if _, err := findAccessibleMember(query, actor, detail.MemberID); err != nil {
		return LeaveRequestDetail{}, err
	}
	isOwn := detail.MemberID == actor.MemberID
	detail.CanDecide, detail.CanCancel = !isOwn && detail.Status == Pending, detail.isCancellableBy(actor)
	if err := query.Where("request_id = ?", requestID).Order("date").Find(&detail.Days).Error; err != nil || isOwn {
		return detail, err
	}
	summaries := []LeaveRequestSummary{detail.LeaveRequestSummary}
	err = addAbsences(query, actor, summaries)
	detail.LeaveRequestSummary = summaries[0]
	return detail, err
}

func joinMembers(query *gorm.DB) *gorm.DB {
	return query.Table("leave_requests requests").Joins("JOIN members ON members.id = requests.member_id")
}

func selectSummaries(query *gorm.DB) *gorm.DB {
	return joinMembers(query).Select(summaryColumns).Joins("JOIN leave_types types ON types.id = requests.leave_type_id").
		Joins("LEFT JOIN leave_balances balances ON balances.member_id = requests.member_id AND balances.leave_type_id = requests.leave_type_id")
}

// limitToApprovals writes each status as a literal, so that a prepared statement can use the partial indexes.
func limitToApprovals(actor *access.Principal, status Status) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		query = query.Where("requests.org_id = ? AND requests.member_id <> ?", actor.OrgID, actor.MemberID)
		if !actor.HasRole(access.Admin) {
			query = query.Where("requests.member_id IN (SELECT id FROM members WHERE org_id = ? AND area_ids && ?)", actor.OrgID, actor.AreaIDs)
		}
		if status == Pending {
			return query.Where("status = 'pending'")
		}
		return query.Where("status = 'approved' AND to_date >= ?", actor.Today())
	}
}

func loadRequestPage(query *gorm.DB, page database.PageRequest, cursorCondition string) (requestPage, error) {
	var cursor requestCursor
	hasCursor, err := page.DecodeCursor(&cursor)
	if err != nil {
		return requestPage{}, err
	}
	if hasCursor {
		query = query.Where(cursorCondition, cursor.From, cursor.ID)
	}
	var summaries []LeaveRequestSummary
	if err := query.Limit(page.Limit + 1).Find(&summaries).Error; err != nil {
		return requestPage{}, err
	}
	return database.NewPage(page, summaries, func(summary LeaveRequestSummary) requestCursor { return requestCursor{summary.From, summary.ID} })
}

// addAbsences fills Absences and AbsentCount of summaries, which are sorted by From, in one statement.
func addAbsences(query *gorm.DB, actor *access.Principal, summaries []LeaveRequestSummary) error {
	if len(summaries) == 0 {
		return nil
	}
	lastDate := summaries[0].To
	for _, summary := range summaries {
		lastDate = max(lastDate, summary.To)
	}
	var absences []LeaveAbsence
	err := joinMembers(query).Scopes(organization.SupervisedBy(actor)).
		Select("requests.id AS request_id, member_id, display_name AS member_name, area_ids, from_date, to_date, status = 'pending' AS is_pending").
		Where("requests.org_id = ? AND status IN ('pending', 'approved') AND to_date >= ? AND from_date <= ? AND active", actor.OrgID, summaries[0].From, lastDate).
		Order("from_date, display_name, requests.id").Scan(&absences).Error
	for index := range summaries {
		summaries[index].setAbsences(absences)
	}
	return err
}

func (s *LeaveRequestSummary) setAbsences(candidates []LeaveAbsence) {
	var memberIDs database.UUIDArray
	for _, absence := range candidates {
		if absence.MemberID != s.MemberID && absence.From <= s.To && absence.To >= s.From && absence.AreaIDs.Overlaps(s.MemberAreaIDs) {
			s.Absences, memberIDs = append(s.Absences, absence), append(memberIDs, absence.MemberID)
		}
	}
	s.Absences, s.AbsentCount = s.Absences[:min(len(s.Absences), maxAbsenceCount)], len(memberIDs.Unique())
}
