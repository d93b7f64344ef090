package httpserver

import "growbench/server/internal/sales"

func (s *Server) addSales() {
	s.Sales = sales.NewService(s.DB)
}
