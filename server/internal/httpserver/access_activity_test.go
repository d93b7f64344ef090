package httpserver_test

var activityAccessCases = []accessCase{}
