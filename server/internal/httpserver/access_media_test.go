package httpserver_test

var mediaAccessCases = []accessCase{}
