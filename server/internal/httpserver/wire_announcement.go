package httpserver

import "growbench/server/internal/announcement"

func (s *Server) addAnnouncements() {
	s.Announcements = announcement.NewService(s.DB)
}
