package httpserver

import "growbench/server/internal/report"

func (s *Server) addReports() {
	s.Reports = report.NewService(s.DB)
	s.Reports.RegisterRoutes(s.Router)
}
