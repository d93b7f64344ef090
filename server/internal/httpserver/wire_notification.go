package httpserver

import "growbench/server/internal/notification"

func (s *Server) addNotifications() {
	s.Notifications = notification.NewService(s.DB)
	s.Notifications.RegisterRoutes(s.Router)
}
