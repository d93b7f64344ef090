package httpserver_test

var attendanceAccessCases = []accessCase{
	{operationID: "getBoard", roles: supervisorRoles, modules: clockModules, build: buildGet("/board")},
	{operationID: "getRoster", roles: supervisorRoles, modules: badgeModules, build: buildGet("/roster")},
}
