package httpserver

import "growbench/server/internal/activity"

func (s *Server) addActivities() {
	s.Activities = activity.NewService(s.DB)
	s.Activities.RegisterRoutes(s.Router)
}
