package payroll

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/leave"
	"growbench/server/internal/organization"
)

const maxWeekCount = 104

var (
	errNoWeek          = apperror.Define(http.StatusUnprocessableEntity, "hours.period_has_no_week", "No week ends between from and to")
	errPeriodTooLong   = apperror.Define(http.StatusUnprocessableEntity, "hours.period_too_long", "The period has more weeks than limit")
	errPeriodOverlaps  = apperror.Define(http.StatusConflict, "hours.period_overlaps", "The period overlaps a paid period")
	errPeriodInFuture  = apperror.Define(http.StatusUnprocessableEntity, "hours.period_in_future", "The period's first week has not begun")
	errPeriodLeavesGap = apperror.Define(http.StatusConflict, "hours.period_leaves_gap", "The period's weeks do not adjoin those of a paid period")
	errFiguresChanged  = apperror.Define(http.StatusConflict, "hours.figures_changed", "checksum does not match the period's current figures")
	errNotLatest       = apperror.Define(http.StatusConflict, "hours.period_not_latest", "Only the period that was paid last can be voided")
)

// Service implements the payroll use cases.
type Service struct {
	db    *database.DB
	leave *leave.Service
}

// NewService creates the service.
func NewService(db *database.DB, leaveService *leave.Service) *Service {
	return &Service{db: db, leave: leaveService}
}

// PayrollDates names a period, which holds the whole weeks that end in it.
type PayrollDates struct {
	From calendar.Date `json:"from" query:"from" required:"true"`
	To   calendar.Date `json:"to" query:"to" required:"true"`
}

// PayrollPaymentInput is the request to mark a period as paid.
type PayrollPaymentInput struct {
	ClientID uuid.UUID `json:"clientId"`
	PayrollDates
	Checksum string `json:"checksum" maxLength:"64" doc:"From the statement that the admin saw."`
}

// PayrollVoidInput is the request to undo a payment mark.
type PayrollVoidInput struct {
	Reason string `json:"reason" maxLength:"500"`
}

// dateRange includes both of its ends.
type dateRange struct{ first, last calendar.Date }

func (r dateRange) containsDate(date calendar.Date) bool { return r.first <= date && date <= r.last }

// getWeeks returns the dates of the weeks that end between from and to.
func getWeeks(actor *access.Principal, from, to calendar.Date) dateRange {
	return dateRange{from.StartOfWeek(actor.WeekStartsOn), to.AddDays(1).StartOfWeek(actor.WeekStartsOn).AddDays(-1)}
}

func selectPaidPeriods(query *gorm.DB, actor *access.Principal) *gorm.DB {
	return query.Model(&PayrollPeriod{}).Where("org_id = ? AND voided_at IS NULL", actor.OrgID)
}

// ListPeriods returns the paid and voided periods, the latest payment first.
func (s *Service) ListPeriods(ctx context.Context, actor *access.Principal, page database.PageRequest) (database.Page[PayrollPeriod], error) {
	query := s.db.Use(ctx).Where("org_id = ?", actor.OrgID)
	var sequence int64
	hasCursor, err := page.DecodeCursor(&sequence)
	if err != nil {
		return database.Page[PayrollPeriod]{}, err
	}
	if hasCursor {
		query = query.Where("sequence < ?", sequence)
	}
	var periods []PayrollPeriod
	if err := query.Order("sequence DESC").Limit(page.Limit + 1).Find(&periods).Error; err != nil {
		return database.Page[PayrollPeriod]{}, err
	}
	return database.NewPage(page, periods, func(period PayrollPeriod) int64 { return period.Sequence })
}

// GetStatement returns the recorded figures of a paid period, or the current figures of an unpaid one.
func (s *Service) GetStatement(ctx context.Context, actor *access.Principal, dates PayrollDates) (PayrollStatement, error) {
	query := s.db.Use(ctx)
	weeks := getWeeks(actor, dates.From, dates.To)
	if weeks.last < weeks.first {
		return PayrollStatement{}, errNoWeek.WithField("to")
	}
	if weeks.first.DaysUntil(weeks.last) > maxWeekCount*7 {
		return PayrollStatement{}, errPeriodTooLong.WithField("to").WithParameters(apperror.Parameters{"limit": maxWeekCount})
	}
	var paidPeriods []PayrollPeriod
	if err := selectPaidPeriods(query, actor).Order("from_date").Find(&paidPeriods).Error; err != nil {
		return PayrollStatement{}, err
	}
	var earlierWeeks []dateRange
	for _, period := range paidPeriods {
		switch paidWeeks := getWeeks(actor, period.From, period.To); {
		case paidWeeks == weeks:
			return loadPaidStatement(query, actor, period, weeks)
		case period.To < dates.From:
			earlierWeeks = append(earlierWeeks, paidWeeks)
		case period.From <= dates.To:
			return PayrollStatement{}, errPeriodOverlaps.WithField("from")
		}
	}
	figures, err := s.computeFigures(ctx, actor, weeks, earlierWeeks)
	if err != nil {
		return PayrollStatement{}, err
	}
	return buildStatement(query, actor, weeks, figures)
}

func loadPaidStatement(query *gorm.DB, actor *access.Principal, period PayrollPeriod, weeks dateRange) (PayrollStatement, error) {
	var figures []figure
	if err := query.Where("period_id = ?", period.ID).Find(&figures).Error; err != nil {
		return PayrollStatement{}, err
	}
	statement, err := buildStatement(query, actor, weeks, figures)
	statement.Period = &period
	return statement, err
}

// lockPayroll serializes an organization's payments, so that two periods cannot record the same adjustment.
func lockPayroll(query *gorm.DB, actor *access.Principal) error {
	return query.Clauses(database.ForUpdate).Where("id = ?", actor.OrgID).Take(&organization.Organization{}).Error
}

// MarkPaid records the period's figures. Later changes to its weeks become adjustments.
func (s *Service) MarkPaid(ctx context.Context, actor *access.Principal, input PayrollPaymentInput) (period PayrollPeriod, err error) {
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if err := lockPayroll(query, actor); err != nil {
			return err
		}
		if repeated := query.Where("org_id = ? AND id = ?", actor.OrgID, input.ClientID).Find(&period); repeated.Error != nil || repeated.RowsAffected > 0 {
			return repeated.Error
		}
		statement, err := s.GetStatement(ctx, actor, input.PayrollDates)
		switch {
		case err != nil:
			return err
		case statement.Period != nil:
			return errPeriodOverlaps.WithField("from")
		case statement.FirstDate > actor.Today():
			return errPeriodInFuture.WithField("from")
		case statement.Checksum != input.Checksum:
			return errFiguresChanged
		}
		if err := requireAdjacentPeriod(query, actor, dateRange{statement.FirstDate, statement.LastDate}); err != nil {
			return err
		}
		period = PayrollPeriod{
			ID: input.ClientID, OrgID: actor.OrgID, From: input.From, To: input.To, PayableMin: statement.Total.PayableMin, PaidAt: actor.Now, PayerID: actor.MemberID,
		}
		if _, err := database.CreateOnce(query, actor.OrgID, period.ID, &period); err != nil {
			return err
		}
		if err := storeFigures(query, period, statement.figures); err != nil {
			return err
		}
		// Which weeks a period holds depends on weekStartsOn.
		return organization.LockWeekStart(query, actor.OrgID)
	})
	return period, err
}

// requireAdjacentPeriod refuses weeks that would leave unpaid weeks between paid periods. The first payment may start anywhere.
func requireAdjacentPeriod(query *gorm.DB, actor *access.Principal, weeks dateRange) error {
	var paidPeriods []PayrollPeriod
	if err := selectPaidPeriods(query, actor).Find(&paidPeriods).Error; err != nil || len(paidPeriods) == 0 {
		return err
	}
	for _, period := range paidPeriods {
		paidWeeks := getWeeks(actor, period.From, period.To)
		if paidWeeks.last.AddDays(1) == weeks.first || weeks.last.AddDays(1) == paidWeeks.first {
			return nil
		}
	}
	return errPeriodLeavesGap
}

// VoidPeriod undoes the latest payment mark. Earlier ones stay, because later adjustments were computed from them.
func (s *Service) VoidPeriod(ctx context.Context, actor *access.Principal, periodID uuid.UUID, input PayrollVoidInput) (period PayrollPeriod, err error) {
	reason, err := apperror.TrimRequired("reason", input.Reason)
	if err != nil {
		return period, err
	}
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if err := lockPayroll(query, actor); err != nil {
			return err
		}
		if period, err = database.Find[PayrollPeriod](query, actor.OrgID, periodID); err != nil || period.VoidedAt != nil {
			return err
		}
		var laterCount int64
		if err := selectPaidPeriods(query, actor).Where("sequence > ?", period.Sequence).Count(&laterCount).Error; err != nil {
			return err
		}
		if laterCount > 0 {
			return errNotLatest
		}
		period.VoidedAt, period.VoiderID, period.VoidReason = &actor.Now, &actor.MemberID, reason
		return query.Updates(&period).Error
	})
	return period, err
}
