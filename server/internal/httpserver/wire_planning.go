package httpserver

import "growbench/server/internal/planning"

func (s *Server) addPlanning() {
	s.Planning = planning.NewService(s.DB)
	s.Planning.RegisterRoutes(s.Router)
	s.Provisioning.AddDefaults(s.Planning.CreateDefaults)
	s.Organizations.AddDeactivationListener(s.Planning.RemoveMember)
}
