package httpserver_test

var importerAccessCases = []accessCase{}
