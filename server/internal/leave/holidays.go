package leave

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// CreateHolidayInput is the request to add a holiday.
type CreateHolidayInput struct {
	ClientID uuid.UUID     `json:"clientId"`
	Date     calendar.Date `json:"date"`
	Name     string        `json:"name" maxLength:"80"`
}

// UpdateHolidayInput is the request to change or archive a holiday.
type UpdateHolidayInput struct {
	Date       calendar.Date `json:"date"`
	Name       string        `json:"name" maxLength:"80"`
	IsArchived bool          `json:"isArchived"`
}

// ListHolidays returns the holidays between two dates, inclusive, by date.
func (s *Service) ListHolidays(ctx context.Context, orgID uuid.UUID, from, to calendar.Date) (holidays []Holiday, err error) {
	err = s.db.Use(ctx).Where("org_id = ? AND date BETWEEN ? AND ? AND archived_at IS NULL", orgID, from, to).Order("date").Find(&holidays).Error
	return holidays, err
}

// CreateHoliday stores a new holiday. Existing requests keep their cost.
func (s *Service) CreateHoliday(ctx context.Context, actor *access.Principal, input CreateHolidayInput) (Holiday, error) {
	name, err := apperror.TrimRequired("name", input.Name)
	if err != nil {
		return Holiday{}, err
	}
	holiday := Holiday{ID: input.ClientID, OrgID: actor.OrgID, Date: input.Date, Name: name}
	_, err = database.CreateOnce(s.db.Use(ctx), actor.OrgID, holiday.ID, &holiday)
	return holiday, mapHolidayError(err)
}

// UpdateHoliday changes or archives a holiday. Existing requests keep their cost.
func (s *Service) UpdateHoliday(ctx context.Context, actor *access.Principal, holidayID uuid.UUID, input UpdateHolidayInput) (Holiday, error) {
	query := s.db.Use(ctx)
	holiday, err := database.Find[Holiday](query, actor.OrgID, holidayID)
	if err != nil || holiday.ArchivedAt != nil {
		return holiday, err
	}
	if holiday.Name, err = apperror.TrimRequired("name", input.Name); err != nil {
		return Holiday{}, err
	}
	holiday.Date = input.Date
	if input.IsArchived {
		holiday.ArchivedAt, holiday.ArchivedBy = &actor.Now, &actor.MemberID
	}
	return holiday, mapHolidayError(query.Select("*").Updates(&holiday).Error)
}

func mapHolidayError(err error) error {
	return database.MapConstraint(err, "holidays_date_unique", errDuplicateHoliday.WithField("date"))
}
