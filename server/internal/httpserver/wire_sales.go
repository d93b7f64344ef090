package httpserver

import "growbench/server/internal/sales"

func (s *Server) addSales() {
	s.Sales = sales.NewService(s.DB, s.Crop)
	s.Sales.RegisterRoutes(s.Router)
	s.Crop.SetSalesReconciler(s.Sales)
}
