package httpserver

import "growbench/server/internal/leave"

func (s *Server) addLeave() {
	s.Leave = leave.NewService(s.DB)
}
