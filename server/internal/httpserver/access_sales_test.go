package httpserver_test

var salesAccessCases = []accessCase{}
