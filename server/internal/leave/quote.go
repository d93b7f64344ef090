package leave

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
)

const maxRequestWeekCount = 104

// LeavePeriod holds the fields that determine a request's cost.
type LeavePeriod struct {
	LeaveTypeID uuid.UUID     `json:"leaveTypeId" query:"leaveTypeId" required:"true"`
	From        calendar.Date `json:"from" query:"from" required:"true"`
	To          calendar.Date `json:"to" query:"to" required:"true"`
	PartDayMin  int           `json:"partDayMin,omitempty" query:"partDayMin" minimum:"1" maximum:"1440"`
}

// LeaveQuote is what a request would cost, and whether it would be accepted.
type LeaveQuote struct {
	Minutes      int               `json:"minutes"`
	Days         []LeaveRequestDay `json:"days"`
	Holidays     []Holiday         `json:"holidays" doc:"The holidays that fall on the member's working days."`
	AvailableMin *int              `json:"availableMin,omitempty" doc:"The balance less pending requests. Absent for an unpaid type."`
	Refusal      *apperror.Problem `json:"refusal,omitempty" doc:"The problem that submitting would return."`
}

// GetQuote prices a period for the actor or a member whom the actor supervises.
func (s *Service) GetQuote(ctx context.Context, actor *access.Principal, memberID uuid.UUID, period LeavePeriod) (LeaveQuote, error) {
	member, err := findAccessibleMember(s.db.Use(ctx), actor, memberID)
	if err != nil {
		return LeaveQuote{}, err
	}
	leaveType, err := database.Find[LeaveType](s.db.Use(ctx), actor.OrgID, period.LeaveTypeID)
	if err != nil {
		return LeaveQuote{}, err
	}
	return s.buildQuote(ctx, actor, member, leaveType, period)
}

func (s *Service) buildQuote(ctx context.Context, actor *access.Principal, member organization.Member, leaveType LeaveType, period LeavePeriod) (quote LeaveQuote, err error) {
	if quote.Refusal = checkPeriod(leaveType, period); quote.Refusal != nil {
		return quote, nil
	}
	query := s.db.Use(ctx)
	if quote.Refusal, err = checkDeactivation(query, member, actor.Zone, period); err != nil || quote.Refusal != nil {
		return quote, err
	}
	holidays, err := s.ListHolidays(ctx, member.OrgID, period.From, period.To)
	if err != nil {
		return quote, err
	}
	quote = calculateCost(member, holidays, period)
	if !leaveType.IsUnpaid {
		balance, err := getBalance(query, leaveType, member.ID)
		if err != nil {
			return quote, err
		}
		quote.AvailableMin = new(balance.Minutes - balance.PendingMin)
	}
	var overlapping []LeaveRequest
	err = query.Where("member_id = ? AND from_date <= ? AND to_date >= ? AND status IN ('pending', 'approved')", member.ID, period.To, period.From).
		Order("from_date").Find(&overlapping).Error
	quote.Refusal = checkQuote(quote, period, member.GetWorkingMinutes(period.From), overlapping)
	return quote, err
}

func checkPeriod(leaveType LeaveType, period LeavePeriod) *apperror.Problem {
	switch {
	case leaveType.ArchivedAt != nil:
		return errTypeArchived.WithField("leaveTypeId")
	case period.To < period.From:
		return errEndBeforeStart.WithField("to")
	case period.From.DaysUntil(period.To) >= 7*maxRequestWeekCount:
		return errRangeTooLong.WithField("to").WithParameters(apperror.Parameters{"limit": maxRequestWeekCount})
	case period.PartDayMin > 0 && period.From != period.To:
		return errPartDayOnRange.WithField("partDayMin")
	}
	return nil
}

func calculateCost(member organization.Member, holidays []Holiday, period LeavePeriod) (quote LeaveQuote) {
	for dayIndex := range period.From.DaysUntil(period.To) + 1 {
		date := period.From.AddDays(dayIndex)
		minutes := member.GetWorkingMinutes(date)
		if minutes == 0 {
			continue
		}
		if index := slices.IndexFunc(holidays, func(holiday Holiday) bool { return holiday.Date == date }); index >= 0 {
			quote.Holidays = append(quote.Holidays, holidays[index])
			continue
		}
		if period.PartDayMin > 0 {
			minutes = period.PartDayMin
		}
		quote.Days = append(quote.Days, LeaveRequestDay{Date: date, Minutes: minutes})
		quote.Minutes += minutes
	}
	return quote
}

// checkQuote applies the rules that depend on the cost. workingMin is the member's working time on period.From.
func checkQuote(quote LeaveQuote, period LeavePeriod, workingMin int, overlapping []LeaveRequest) *apperror.Problem {
	if quote.Minutes == 0 {
		return errNoWorkingTime
	}
	if period.PartDayMin > workingMin {
		return errPartDayTooLong.WithField("partDayMin").WithParameters(apperror.Parameters{"workingMin": workingMin})
	}
	totalPartDayMin := period.PartDayMin
	for _, other := range overlapping {
		totalPartDayMin += other.Minutes
		if period.PartDayMin == 0 || other.PartDayMin == nil || totalPartDayMin > workingMin {
			return errOverlap.WithParameters(apperror.Parameters{"date": max(other.From, period.From)})
		}
	}
	if quote.AvailableMin != nil && quote.Minutes > *quote.AvailableMin {
		return newBalanceProblem(quote.Minutes, *quote.AvailableMin)
	}
	return nil
}

func newBalanceProblem(costMin, availableMin int) *apperror.Problem {
	return errInsufficientBalance.WithParameters(apperror.Parameters{"costMin": costMin, "availableMin": availableMin})
}
