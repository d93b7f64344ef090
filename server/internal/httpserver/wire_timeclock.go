package httpserver

import "growbench/server/internal/timeclock"

func (s *Server) addTimeclock() {
	s.Timeclock = timeclock.NewService(s.DB)
}
