package httpserver

import "growbench/server/internal/announcement"

func (s *Server) addAnnouncements() {
	s.Announcements = announcement.NewService(s.DB)
	s.Announcements.RegisterRoutes(s.Router)
	s.Hub.AuthorizeRooms(announcement.Room, s.Announcements.AuthorizeRoom)
}
