package httpserver_test

var discussionAccessCases = []accessCase{}
