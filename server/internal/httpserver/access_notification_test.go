package httpserver_test

var notificationAccessCases = []accessCase{}
