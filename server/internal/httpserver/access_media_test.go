package httpserver_test

import (
	"net/http"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
)

// These cases cover crop photos. The media package tests the knowledge scope.
var mediaAccessCases = []accessCase{
	{operationID: "uploadPhoto", roles: everyRole, modules: []access.Module{access.CropModule}, build: func(*apitest.Member) request {
		return request{http.MethodPost, "/media", apitest.BuildPhotoBody(uuid.New(), "crop", apitest.EncodePNG(8, 6))}
	}},
	{operationID: "downloadPhoto", roles: everyRole, modules: []access.Module{access.CropModule}, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, "/media/" + actor.Organization.Admin.UploadPhoto("crop"), nil}
	}},
}
