package httpserver

import (
	"growbench/server/internal/attendance"
	"growbench/server/internal/timeclock"
)

func (s *Server) addAttendance() {
	s.Attendance = attendance.NewService(s.DB, s.Leave)
	s.Attendance.RegisterRoutes(s.Router)
	s.Hub.AuthorizeRooms(timeclock.BoardRoom, attendance.AuthorizeBoardRoom)
}
