package httpserver_test

var knowledgeAccessCases = []accessCase{}
