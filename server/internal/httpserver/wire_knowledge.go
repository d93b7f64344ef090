package httpserver

import "growbench/server/internal/knowledge"

func (s *Server) addKnowledge() {
	s.Knowledge = knowledge.NewService(s.DB)
	s.Knowledge.RegisterRoutes(s.Router)
}
