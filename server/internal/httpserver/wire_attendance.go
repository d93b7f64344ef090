package httpserver

import "growbench/server/internal/attendance"

func (s *Server) addAttendance() {
	s.Attendance = attendance.NewService(s.DB)
}
