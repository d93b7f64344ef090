package httpserver

import (
	"growbench/server/internal/activity"
	"growbench/server/internal/announcement"
	"growbench/server/internal/attendance"
	"growbench/server/internal/crop"
	"growbench/server/internal/discussion"
	"growbench/server/internal/endpoint"
	"growbench/server/internal/exporter"
	"growbench/server/internal/importer"
	"growbench/server/internal/knowledge"
	"growbench/server/internal/leave"
	"growbench/server/internal/media"
	"growbench/server/internal/notification"
	"growbench/server/internal/payroll"
	"growbench/server/internal/planning"
	"growbench/server/internal/report"
	"growbench/server/internal/reviewlist"
	"growbench/server/internal/sales"
	"growbench/server/internal/timeclock"
	"growbench/server/internal/timesheet"
)

// Features holds the services that other services call.
type Features struct {
	Crop       *crop.Service
	Leave      *leave.Service
	Planning   *planning.Service
	Sales      *sales.Service
	Timeclock  *timeclock.Service
	Timesheets *timesheet.Service
}

type routeRegistrar interface {
	RegisterRoutes(router *endpoint.Router)
}

// addFeatures builds the features' services, connects them, and registers their routes and rooms.
func (s *Server) addFeatures() {
	s.Crop, s.Leave, s.Planning, s.Timeclock = crop.NewService(s.DB), leave.NewService(s.DB), planning.NewService(s.DB), timeclock.NewService(s.DB)
	s.Sales, s.Timesheets = sales.NewService(s.DB, s.Crop), timesheet.NewService(s.DB, s.Leave)
	announcements, discussions, reviewLists := announcement.NewService(s.DB), discussion.NewService(s.DB), reviewlist.NewService(s.DB)

	// The calls that run upwards, against the order of imports.
	s.Crop.SetSalesReconciler(s.Sales)
	s.Timeclock.SetChangeListener(s.Timesheets.HandleClockChange)
	s.Organizations.AddCalendarListener(s.Timesheets.RegroupWeeks)
	s.Organizations.AddDeactivationListener(s.Planning.RemoveMember)
	s.Organizations.AddDeactivationListener(s.Leave.CancelFutureLeave)

	s.Provisioning.AddDefaults(s.Crop.CreateDefaults)
	s.Provisioning.AddDefaults(s.Planning.CreateDefaults)
	s.Provisioning.AddDefaults(s.Leave.CreateDefaults)

	s.Hub.AuthorizeRooms(announcement.Room, announcements.AuthorizeRoom)
	s.Hub.AuthorizeRooms(discussion.RoomKind, discussions.AuthorizeRoom)
	s.Hub.AuthorizeRooms(reviewlist.RoomKind, reviewLists.AuthorizeRoom)
	s.Hub.AuthorizeRooms(timeclock.BoardRoom, attendance.AuthorizeBoardRoom)

	s.Organizations.RegisterSiteRoutes(s.Router)
	for _, service := range []routeRegistrar{
		s.Crop, s.Leave, s.Planning, s.Timeclock, s.Sales, s.Timesheets, announcements, discussions, reviewLists,
		activity.NewService(s.DB),
		attendance.NewService(s.DB, s.Leave),
		exporter.NewService(s.DB),
		importer.NewService(s.DB, s.Organizations, s.Crop, s.Sales),
		knowledge.NewService(s.DB),
		media.NewService(s.DB, s.Config.MediaDirectory),
		notification.NewService(s.DB),
		payroll.NewService(s.DB, s.Leave),
		report.NewService(s.DB),
	} {
		service.RegisterRoutes(s.Router)
	}
}
