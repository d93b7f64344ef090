package httpserver

import "growbench/server/internal/timeclock"

func (s *Server) addTimeclock() {
	s.Organizations.RegisterSiteRoutes(s.Router)
	s.Timeclock = timeclock.NewService(s.DB)
	s.Timeclock.RegisterRoutes(s.Router)
}
