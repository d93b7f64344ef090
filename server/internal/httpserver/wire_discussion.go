package httpserver

import "growbench/server/internal/discussion"

func (s *Server) addDiscussions() {
	s.Discussions = discussion.NewService(s.DB)
}
