package httpserver_test

var leaveAccessCases = []accessCase{}
