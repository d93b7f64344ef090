package httpserver

import "growbench/server/internal/reviewlist"

func (s *Server) addReviewLists() {
	s.ReviewLists = reviewlist.NewService(s.DB)
	s.ReviewLists.RegisterRoutes(s.Router)
	s.Hub.AuthorizeRooms(reviewlist.RoomKind, s.ReviewLists.AuthorizeRoom)
}
