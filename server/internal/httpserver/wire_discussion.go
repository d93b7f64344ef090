package httpserver

import "growbench/server/internal/discussion"

func (s *Server) addDiscussions() {
	s.Discussions = discussion.NewService(s.DB)
	s.Discussions.RegisterRoutes(s.Router)
	s.Hub.AuthorizeRooms(discussion.RoomKind, s.Discussions.AuthorizeRoom)
}
