package httpserver

import "growbench/server/internal/crop"

func (s *Server) addCrop() {
	s.Crop = crop.NewService(s.DB)
}
