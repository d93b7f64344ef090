package httpserver_test

import (
	"net/http"

	"growbench/server/internal/apitest"
)

var notificationAccessCases = []accessCase{
	{operationID: "listNotifications", roles: everyRole, build: buildGet("/notifications")},
	{operationID: "countUnreadNotifications", roles: everyRole, build: buildGet("/notifications/unread")},
	{operationID: "markNotificationsRead", roles: everyRole, build: func(*apitest.Member) request {
		return request{http.MethodPost, "/notifications/read", apitest.Body{"id": 1}}
	}},
}
