package httpserver_test

var cropAccessCases = []accessCase{}
