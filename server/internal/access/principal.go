package access

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/translation"
)

// Principal is the caller of one request. The member fields are zero until an organization is selected.
type Principal struct {
	// Now is the request's instant from the injected clock. Services never call time.Now.
	Now       time.Time
	SessionID uuid.UUID
	AccountID uuid.UUID

	OrgID           uuid.UUID
	MemberID        uuid.UUID
	DisplayName     string
	Roles           database.TextArray[Role]
	AreaIDs         database.UUIDArray
	StartDate       calendar.Date
	Language        translation.Language
	DefaultLanguage translation.Language
	Modules         database.TextArray[Module]
	Zone            *time.Location
	WeekStartsOn    time.Weekday
}

// Today returns the current date in the organization's time zone.
func (p *Principal) Today() calendar.Date { return calendar.DateOf(p.Now, p.Zone) }

// HasRole reports whether the member has the role.
func (p *Principal) HasRole(role Role) bool { return slices.Contains(p.Roles, role) }

// HasModule reports whether the organization has the module turned on.
func (p *Principal) HasModule(module Module) bool { return slices.Contains(p.Modules, module) }

// IsNewStarter reports whether the member's start date is in the future.
func (p *Principal) IsNewStarter() bool { return p.StartDate > p.Today() }

// Can reports whether the member's roles, the modules and the start date grant the permission.
func (p *Principal) Can(permission Permission) bool {
	rule := rules[permission]
	return slices.ContainsFunc(rule.roles, p.HasRole) &&
		(len(rule.modules) == 0 || slices.ContainsFunc(rule.modules, p.HasModule)) &&
		(rule.allowsNewStarter || !p.IsNewStarter())
}

// Require returns ErrForbidden unless the member has the permission.
func (p *Principal) Require(permission Permission) error {
	if !p.Can(permission) {
		return apperror.ErrForbidden
	}
	return nil
}

// ListPermissions returns every permission that the member has.
func (p *Principal) ListPermissions() []Permission {
	return slices.DeleteFunc(listAllPermissions(), func(permission Permission) bool { return !p.Can(permission) })
}

// Supervises reports whether the member is an admin, or a supervisor of one of the areas.
func (p *Principal) Supervises(areaIDs ...uuid.UUID) bool {
	return p.HasRole(Admin) || (p.HasRole(Supervisor) && p.AreaIDs.Overlaps(areaIDs))
}

// Localize returns the text in the member's language, falling back to the organization's.
func (p *Principal) Localize(text translation.Text) string {
	return text.Pick(p.Language, p.DefaultLanguage)
}
