package leave_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/apitest"
	"growbench/server/internal/leave"
	"growbench/server/internal/translation"
)

func (f fixture) archiveType(name string) apitest.Response {
	return f.Admin.Put("/leave-types/"+f.GetLeaveTypeID(name).String(), body{"name": body{"en": name}, "iconName": "beach", "isArchived": true})
}

func TestNewOrganizationHasFourTranslatedTypes(t *testing.T) {
	f := newFixture(t, 0)

	var names []string
	for _, leaveType := range apitest.Decode[[]leave.LeaveType](f.worker.Get("/leave-types")) {
		names = append(names, leaveType.Name[translation.English])
		assert.Len(t, leaveType.Name, len(translation.Languages))
	}

	assert.Equal(t, []string{annual, apitest.ToilLeave, unpaid, apitest.SickLeave}, names)
}

func TestArchivedTypeCannotBeRequestedAndKeepsItsBalance(t *testing.T) {
	f := newFixture(t, 480)

	f.archiveType(annual).RequireOK()

	assert.Equal(t, "leave.type_archived", f.postRequest(annual, "2027-02-15", "2027-02-15").ProblemCode())
	assert.Equal(t, 480, f.getAnnualMinutes())
}

func TestTimeOffInLieuCannotBeArchived(t *testing.T) {
	f := newFixture(t, 0)

	assert.Equal(t, "leave.toil_required", f.archiveType(apitest.ToilLeave).ProblemCode())
}

func TestDateHasOneHoliday(t *testing.T) {
	f := newFixture(t, 0)
	f.CreateHoliday("2027-04-27")

	response := f.Admin.Post("/holidays", body{"clientId": uuid.New(), "date": "2027-04-27", "name": "King's Day"})

	assert.Equal(t, "leave.duplicate_holiday", response.ProblemCode())
}

func TestArchivedHolidayIsAWorkingDayAgain(t *testing.T) {
	f := newFixture(t, 0)
	holiday := f.CreateHoliday("2027-04-27")

	f.Admin.Put("/holidays/"+holiday.ID.String(), body{"date": holiday.Date, "name": holiday.Name, "isArchived": true}).RequireOK()

	require.Empty(t, apitest.Decode[[]leave.Holiday](f.worker.Get("/holidays?from=2027-01-01&to=2027-12-31")))
	assert.Equal(t, 480, f.worker.RequestLeave(unpaid, "2027-04-27", "2027-04-27").Minutes)
}
