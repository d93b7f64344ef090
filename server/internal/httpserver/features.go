package httpserver

import (
	"growbench/server/internal/activity"
	"growbench/server/internal/announcement"
	"growbench/server/internal/attendance"
	"growbench/server/internal/crop"
	"growbench/server/internal/discussion"
	"growbench/server/internal/exporter"
	"growbench/server/internal/importer"
	"growbench/server/internal/knowledge"
	"growbench/server/internal/leave"
	"growbench/server/internal/media"
	"growbench/server/internal/notification"
	"growbench/server/internal/planning"
	"growbench/server/internal/report"
	"growbench/server/internal/reviewlist"
	"growbench/server/internal/sales"
	"growbench/server/internal/timeclock"
	"growbench/server/internal/timesheet"
)

// Features holds the service of each feature.
type Features struct {
	Media         *media.Service
	Notifications *notification.Service
	Crop          *crop.Service
	Knowledge     *knowledge.Service
	Announcements *announcement.Service
	Planning      *planning.Service
	Timeclock     *timeclock.Service
	Leave         *leave.Service
	Timesheets    *timesheet.Service
	Activities    *activity.Service
	Sales         *sales.Service
	ReviewLists   *reviewlist.Service
	Discussions   *discussion.Service
	Attendance    *attendance.Service
	Reports       *report.Service
	Importer      *importer.Service
	Exporter      *exporter.Service
}

// addFeatures builds each service after the services that it calls.
func (s *Server) addFeatures() {
	s.addMedia()
	s.addNotifications()
	s.addCrop()
	s.addKnowledge()
	s.addAnnouncements()
	s.addPlanning()
	s.addTimeclock()
	s.addLeave()
	s.addTimesheets()
	s.addActivities()
	s.addSales()
	s.addReviewLists()
	s.addDiscussions()
	s.addAttendance()
	s.addReports()
	s.addImporter()
	s.addExporter()
}
