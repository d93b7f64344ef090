package httpserver

import "growbench/server/internal/media"

func (s *Server) addMedia() {
	s.Media = media.NewService(s.DB, s.Config.MediaDirectory)
	s.Media.RegisterRoutes(s.Router)
}
