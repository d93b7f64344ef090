package httpserver

import (
	"growbench/server/internal/payroll"
	"growbench/server/internal/timesheet"
)

func (s *Server) addTimesheets() {
	s.Timesheets = timesheet.NewService(s.DB, s.Leave)
	s.Timesheets.RegisterRoutes(s.Router)
	s.Timeclock.SetChangeListener(s.Timesheets.HandleClockChange)
	s.Organizations.AddCalendarListener(s.Timesheets.RegroupWeeks)
	payroll.NewService(s.DB, s.Leave).RegisterRoutes(s.Router)
}
