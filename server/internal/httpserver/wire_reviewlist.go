package httpserver

import "growbench/server/internal/reviewlist"

func (s *Server) addReviewLists() {
	s.ReviewLists = reviewlist.NewService(s.DB)
}
