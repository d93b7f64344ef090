package timesheet

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/notification"
	"growbench/server/internal/organization"
)

// TimeReportInput is a member's request to have a time corrected.
type TimeReportInput struct {
	ClientID uuid.UUID     `json:"clientId"`
	Date     calendar.Date `json:"date"`
	Kind     string        `json:"kind" enum:"missing_in,missing_out,wrong_time,missing_shift"`
	Message  string        `json:"message,omitempty" maxLength:"500"`
}

// TimeReportResolutionInput is a supervisor's request to close a report.
type TimeReportResolutionInput struct {
	Reply string `json:"reply,omitempty" maxLength:"500"`
}

// changeOwnRecord runs change under the actor's lock, then refreshes the phones of the actor and their supervisors.
func (s *Service) changeOwnRecord(ctx context.Context, actor *access.Principal, weekStart calendar.Date, change func(query *gorm.DB, record Record, supervisorIDs []uuid.UUID) error) error {
	return s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		member, err := database.Lock[organization.Member](query, actor.OrgID, actor.MemberID)
		if err != nil {
			return err
		}
		records, err := findRecords(query, actor.OrgID, sheetKey{member.ID, weekStart})
		if err != nil {
			return err
		}
		supervisorIDs, err := organization.ListSupervisorIDs(query, member)
		if err != nil {
			return err
		}
		if err := change(query, records[0], supervisorIDs); err != nil {
			return err
		}
		return publishChange(query, actor, append(supervisorIDs, member.ID)...)
	})
}

// Submit hands in the actor's week that contains date, for the first time or after a rejection.
func (s *Service) Submit(ctx context.Context, actor *access.Principal, date calendar.Date) error {
	weekStart, err := getBegunWeek(actor, date)
	if err != nil {
		return err
	}
	return s.changeOwnRecord(ctx, actor, weekStart, func(query *gorm.DB, record Record, _ []uuid.UUID) error {
		switch record.Status {
		case Approved:
			return errAlreadyApproved
		case Submitted:
			return nil
		}
		record.Status, record.Reason = Submitted, ""
		return saveTransitions(query, actor, record)
	})
}

// CreateReport tells the actor's supervisors that a time is wrong or missing. The sheet is not clean until it is resolved.
func (s *Service) CreateReport(ctx context.Context, actor *access.Principal, input TimeReportInput) (TimeReport, error) {
	if input.Date > actor.Today() {
		return TimeReport{}, errFutureDate.WithField("date")
	}
	report := TimeReport{
		ID: input.ClientID, OrgID: actor.OrgID, MemberID: actor.MemberID, Date: input.Date, Kind: input.Kind, Message: strings.TrimSpace(input.Message), CreatedAt: actor.Now,
	}
	err := s.changeOwnRecord(ctx, actor, input.Date.StartOfWeek(actor.WeekStartsOn), func(query *gorm.DB, record Record, supervisorIDs []uuid.UUID) error {
		isCreated, err := database.CreateOnce(query, actor.OrgID, report.ID, &report)
		if err != nil {
			return err
		}
		if report.MemberID != actor.MemberID {
			return apperror.ErrDuplicate.WithField("clientId")
		}
		if !isCreated {
			return nil
		}
		record.OpenReportCount++
		if err := saveRecords(query, record); err != nil {
			return err
		}
		return notification.Notify(query, actor, supervisorIDs, reportedKind, notification.Parameters{"actorName": actor.DisplayName, "memberId": actor.MemberID, "date": report.Date})
	})
	return report, err
}

// ResolveReport closes another member's report and tells them.
func (s *Service) ResolveReport(ctx context.Context, actor *access.Principal, reportID uuid.UUID, input TimeReportResolutionInput) (report TimeReport, err error) {
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if report, err = database.Find[TimeReport](query, actor.OrgID, reportID); err != nil {
			return err
		}
		if _, err := lockSupervisedMembers(query, actor, database.UUIDArray{report.MemberID}); err != nil {
			return err
		}
		// Another supervisor may have resolved it before the lock was granted.
		if report, err = database.Find[TimeReport](query, actor.OrgID, reportID); err != nil || report.ResolvedAt != nil {
			return err
		}
		report.ResolvedAt, report.ResolverID, report.Reply = &actor.Now, &actor.MemberID, strings.TrimSpace(input.Reply)
		if err := query.Updates(&report).Error; err != nil {
			return err
		}
		err := query.Model(&Record{}).Where("member_id = ? AND week_start = ?", report.MemberID, report.Date.StartOfWeek(actor.WeekStartsOn)).
			Update("open_report_count", gorm.Expr("open_report_count - 1")).Error
		if err != nil {
			return err
		}
		err = notification.Notify(query, actor, []uuid.UUID{report.MemberID}, resolvedKind, notification.Parameters{"actorName": actor.DisplayName, "date": report.Date})
		if err != nil {
			return err
		}
		return publishChange(query, actor, report.MemberID)
	})
	return report, err
}
