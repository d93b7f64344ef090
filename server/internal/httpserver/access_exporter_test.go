package httpserver_test

import (
	"net/http"

	"growbench/server/internal/apitest"
)

var exporterAccessCases = []accessCase{
	{operationID: "exportOrganization", roles: adminRoles, build: func(*apitest.Member) request {
		return request{http.MethodPost, "/exports", nil}
	}},
}
