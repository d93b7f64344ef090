package httpserver_test

var attendanceAccessCases = []accessCase{}
