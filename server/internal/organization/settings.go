package organization

import (
	"context"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/realtime"
	"growbench/server/internal/translation"
)

var (
	errSalesNeedsCrop  = apperror.Define(http.StatusUnprocessableEntity, "admin.sales_needs_crop", "The sales module requires the crop module")
	errInvalidTimeZone = apperror.Define(http.StatusUnprocessableEntity, "admin.invalid_time_zone", "timeZone is not an IANA time zone")
	errWeekStartLocked = apperror.Define(http.StatusConflict, "admin.week_start_locked", "weekStartsOn cannot change after the first approval")
)

// SettingsInput holds the editable settings of an organization.
type SettingsInput struct {
	Name            string               `json:"name" maxLength:"120"`
	Modules         []access.Module      `json:"modules" uniqueItems:"true"`
	DefaultLanguage translation.Language `json:"defaultLanguage"`
	TimeZone        string               `json:"timeZone" maxLength:"64"`
	WeekStartsOn    int                  `json:"weekStartsOn" minimum:"0" maximum:"6"`
}

func (o *Organization) applySettings(input SettingsInput) (err error) {
	if o.Name, err = apperror.TrimRequired("name", input.Name); err != nil {
		return err
	}
	if slices.Contains(input.Modules, access.SalesModule) && !slices.Contains(input.Modules, access.CropModule) {
		return errSalesNeedsCrop.WithField("modules")
	}
	if _, err := calendar.LoadZone(input.TimeZone); err != nil {
		return errInvalidTimeZone.WithField("timeZone")
	}
	if o.IsWeekStartLocked && input.WeekStartsOn != o.WeekStartsOn {
		return errWeekStartLocked.WithField("weekStartsOn")
	}
	o.Modules, o.DefaultLanguage, o.TimeZone, o.WeekStartsOn = input.Modules, input.DefaultLanguage, input.TimeZone, input.WeekStartsOn
	return nil
}

// Create stores a new organization without members.
func (s *Service) Create(ctx context.Context, input SettingsInput) (Organization, error) {
	created := Organization{ID: uuid.New()}
	if err := created.applySettings(input); err != nil {
		return Organization{}, err
	}
	return created, s.db.Use(ctx).Create(&created).Error
}

// Get loads an organization.
func (s *Service) Get(ctx context.Context, orgID uuid.UUID) (Organization, error) {
	var found Organization
	err := s.db.Use(ctx).Where("id = ?", orgID).Take(&found).Error
	return found, err
}

// UpdateSettings replaces the settings. Open apps reconnect and load their new permissions.
func (s *Service) UpdateSettings(ctx context.Context, actor *access.Principal, input SettingsInput) (updated Organization, err error) {
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if updated, err = lockOrganization(query, actor.OrgID); err != nil {
			return err
		}
		isCalendarChanged := updated.TimeZone != input.TimeZone || updated.WeekStartsOn != input.WeekStartsOn
		if err := updated.applySettings(input); err != nil {
			return err
		}
		if err := query.Select("*").Updates(&updated).Error; err != nil {
			return err
		}
		if isCalendarChanged {
			for _, listener := range s.calendarListeners {
				if err := listener(ctx, actor, updated); err != nil {
					return err
				}
			}
		}
		return realtime.Disconnect(query, realtime.FormatRoom(realtime.OrganizationRoom, actor.OrgID))
	})
	return updated, err
}

// LockWeekStart freezes weekStartsOn. Call it in the transaction that approves a timesheet.
func LockWeekStart(query *gorm.DB, orgID uuid.UUID) error {
	return query.Model(&Organization{}).Where("id = ? AND NOT is_week_start_locked", orgID).Update("is_week_start_locked", true).Error
}

func lockOrganization(query *gorm.DB, orgID uuid.UUID) (Organization, error) {
	var locked Organization
	err := query.Clauses(database.ForUpdate).Where("id = ?", orgID).Take(&locked).Error
	return locked, err
}
