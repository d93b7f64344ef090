package httpserver_test

var reportAccessCases = []accessCase{}
