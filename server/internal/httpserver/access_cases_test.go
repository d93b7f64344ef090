package httpserver_test

import "slices"

var accessCases = slices.Concat(
	authAccessCases,
	organizationAccessCases,
	mediaAccessCases,
	notificationAccessCases,
	cropAccessCases,
	knowledgeAccessCases,
	announcementAccessCases,
	planningAccessCases,
	timeclockAccessCases,
	leaveAccessCases,
	timesheetAccessCases,
	activityAccessCases,
	salesAccessCases,
	reviewlistAccessCases,
	discussionAccessCases,
	attendanceAccessCases,
	reportAccessCases,
	importerAccessCases,
	exporterAccessCases,
)
