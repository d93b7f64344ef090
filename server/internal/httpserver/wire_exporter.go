package httpserver

import "growbench/server/internal/exporter"

func (s *Server) addExporter() {
	s.Exporter = exporter.NewService(s.DB)
	s.Exporter.RegisterRoutes(s.Router)
}
