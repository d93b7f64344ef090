package httpserver

import "growbench/server/internal/importer"

func (s *Server) addImporter() {
	s.Importer = importer.NewService(s.DB, s.Organizations, s.Crop, s.Sales)
	s.Importer.RegisterRoutes(s.Router)
}
