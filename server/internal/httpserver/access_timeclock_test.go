package httpserver_test

var timeclockAccessCases = []accessCase{}
