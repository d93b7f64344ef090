package httpserver_test

var planningAccessCases = []accessCase{}
