package httpserver_test

var reviewlistAccessCases = []accessCase{}
