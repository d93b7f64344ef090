package httpserver

import "growbench/server/internal/planning"

func (s *Server) addPlanning() {
	s.Planning = planning.NewService(s.DB)
}
