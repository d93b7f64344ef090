package httpserver

import "growbench/server/internal/timesheet"

func (s *Server) addTimesheets() {
	s.Timesheets = timesheet.NewService(s.DB)
}
