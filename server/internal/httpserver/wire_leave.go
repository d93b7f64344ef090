package httpserver

import "growbench/server/internal/leave"

func (s *Server) addLeave() {
	s.Leave = leave.NewService(s.DB)
	s.Leave.RegisterRoutes(s.Router)
	s.Provisioning.AddDefaults(s.Leave.CreateDefaults)
}
