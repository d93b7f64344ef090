package httpserver_test

var timesheetAccessCases = []accessCase{}
