package httpserver_test

var announcementAccessCases = []accessCase{}
