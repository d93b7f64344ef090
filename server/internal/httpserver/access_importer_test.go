package httpserver_test

import (
	"net/http"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
)

func buildImportCase(operationID, path string) accessCase {
	return accessCase{operationID: operationID, roles: adminRoles, modules: []access.Module{access.CropModule}, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, path + "?kind=batches", apitest.BuildFileBody("stock.csv", []byte("product;quantity\nSalvia "+actor.Username+";1200\n"))}
	}}
}

var importerAccessCases = []accessCase{
	buildImportCase("previewImport", "/imports/preview"),
	buildImportCase("runImport", "/imports"),
	{operationID: "buildImportTemplate", roles: adminRoles, build: func(*apitest.Member) request {
		return request{http.MethodPost, "/imports/template?kind=batches", nil}
	}},
}
