package httpserver_test

var exporterAccessCases = []accessCase{}
