package apitest

import (
	"cmp"
	"encoding/json"
	"net/http"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/danielgtaylor/huma/v2"
)

var pathParameterPattern = regexp.MustCompile(`\{[^}]+\}`)

type route struct {
	operation *huma.Operation
	pattern   *regexp.Regexp
}

// ListOperations returns every operation in the OpenAPI description.
func ListOperations(description *huma.OpenAPI) (operations []*huma.Operation) {
	for _, item := range description.Paths {
		operations = append(operations, item.Get, item.Post, item.Put, item.Patch, item.Delete)
	}
	return slices.DeleteFunc(operations, func(operation *huma.Operation) bool { return operation == nil })
}

// listRoutes puts literal paths before the paths with parameters that also match them.
func listRoutes(description *huma.OpenAPI) (routes []route) {
	for _, operation := range ListOperations(description) {
		routes = append(routes, route{operation, regexp.MustCompile("^" + pathParameterPattern.ReplaceAllString(operation.Path, "[^/]+") + "$")})
	}
	slices.SortFunc(routes, func(left, right route) int {
		return strings.Count(left.operation.Path, "{") - strings.Count(right.operation.Path, "{")
	})
	return routes
}

// FindOperation returns the operation that serves a method and path, or nil.
func (s *Server) FindOperation(method, path string) *huma.Operation {
	path, _, _ = strings.Cut(path, "?")
	for _, candidate := range s.routes {
		if candidate.operation.Method == method && candidate.pattern.MatchString(path) {
			return candidate.operation
		}
	}
	return nil
}

func (s *Server) validateResponse(request *http.Request, response Response) []error {
	operation := s.FindOperation(request.Method, request.URL.EscapedPath())
	if operation == nil {
		return nil
	}
	described := cmp.Or(operation.Responses[strconv.Itoa(response.Status)], operation.Responses["default"], &huma.Response{})
	mediaType := cmp.Or(described.Content["application/json"], described.Content["application/problem+json"])
	if mediaType == nil {
		return nil
	}
	var value any
	if err := json.Unmarshal(response.Body, &value); err != nil {
		return []error{err}
	}
	result := &huma.ValidateResult{}
	huma.Validate(s.Router.API.OpenAPI().Components.Schemas, mediaType.Schema, huma.NewPathBuffer(nil, 0), huma.ModeReadFromServer, value, result)
	return result.Errors
}
