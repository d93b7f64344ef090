package httpserver

import "growbench/server/internal/crop"

func (s *Server) addCrop() {
	s.Crop = crop.NewService(s.DB)
	s.Crop.RegisterRoutes(s.Router)
	s.Provisioning.AddDefaults(s.Crop.CreateDefaults)
}
