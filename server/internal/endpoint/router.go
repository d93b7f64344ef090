// Package endpoint registers typed handlers with authentication, access checks and error mapping.
package endpoint

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"reflect"
	"strings"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	jsonv2 "github.com/go-json-experiment/json"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// MaxJSONBytes is the default limit of a request body.
const MaxJSONBytes = 1 << 20

// Access levels for operations that need no organization.
const (
	Public   access.Permission = "public"
	SignedIn access.Permission = "signed-in"
)

// Authenticator resolves a bearer token to its principal.
type Authenticator func(ctx context.Context, token string) (*access.Principal, error)

// Router is where features register their operations.
type Router struct {
	Fiber        *fiber.App
	API          huma.API
	clock        calendar.Clock
	authenticate Authenticator
	results      []operationResult
}

// operationResult is a response body whose schema BuildOpenAPI fills in.
type operationResult struct {
	operationID string
	bodyType    reflect.Type
	mediaType   *huma.MediaType
}

// Operation describes one route.
type Operation struct {
	// ID names the generated hook: "listAreas" gives useListAreasQuery.
	ID string
	// Route is a method and a path, such as "GET /areas/{areaId}".
	Route      string
	Permission access.Permission
	// Tags are the app's cache tags: a GET provides them and any other method invalidates them.
	Tags []string
	// MaxBodyBytes overrides MaxJSONBytes.
	MaxBodyBytes int64
}

// Empty is the input or result of an operation that has none.
type Empty struct{}

// File is a generated document. JSON carries the content as base64.
type File struct {
	FileName    string `json:"fileName"`
	ContentType string `json:"contentType"`
	Content     []byte `json:"content"`
}

type principalKey struct{}

type response struct{ Body any }

// uuidSchema describes uuid.UUID, which Huma would take for any string.
type uuidSchema string

func (uuidSchema) Schema(huma.Registry) *huma.Schema {
	return &huma.Schema{Type: huma.TypeString, Format: "uuid"}
}

func init() {
	huma.DefaultArrayNullable = false
	huma.NewError = newProblem
	huma.NewErrorWithContext = newRequestProblem
}

// NewRouter mounts the typed API on app.
func NewRouter(app *fiber.App, clock calendar.Clock, authenticate Authenticator) *Router {
	config := huma.DefaultConfig("Growbench API", "1")
	config.CreateHooks, config.DocsPath, config.SchemasPath, config.OpenAPIPath = nil, "", "", ""
	config.Components.SecuritySchemes = map[string]*huma.SecurityScheme{"bearer": {Type: "http", Scheme: "bearer", BearerFormat: "JWT"}}
	config.Components.Schemas.RegisterTypeAlias(reflect.TypeFor[uuid.UUID](), reflect.TypeFor[uuidSchema]())
	// JSON v2 writes a nil slice as [], which is what the schemas promise.
	format := huma.Format{
		Marshal:   func(writer io.Writer, value any) error { return jsonv2.MarshalWrite(writer, value) },
		Unmarshal: json.Unmarshal,
	}
	config.Formats = map[string]huma.Format{"application/json": format, "json": format}
	return &Router{Fiber: app, API: humafiber.New(app, config), clock: clock, authenticate: authenticate}
}

// Authorize authenticates an Authorization header and checks the permission. Plain Fiber routes call it themselves.
func (r *Router) Authorize(ctx context.Context, header string, permission access.Permission) (*access.Principal, error) {
	if permission == Public {
		return &access.Principal{Now: r.clock(ctx)}, nil
	}
	principal, err := r.authenticate(ctx, strings.TrimPrefix(header, "Bearer "))
	if err != nil || permission == SignedIn {
		return principal, err
	}
	return principal, principal.Require(permission)
}

// Register adds an operation. The permission is checked before the request is parsed.
// A handler that loses a deadlock has been rolled back, and runs once more.
func Register[Input, Result any](router *Router, operation Operation, handle func(context.Context, *access.Principal, *Input) (Result, error)) {
	description := Describe(operation)
	result := operationResult{operationID: operation.ID, bodyType: reflect.TypeFor[Result](), mediaType: &huma.MediaType{}}
	router.results = append(router.results, result)
	description.Responses = map[string]*huma.Response{"200": {Content: map[string]*huma.MediaType{"application/json": result.mediaType}}}
	description.Middlewares = huma.Middlewares{func(request huma.Context, next func(huma.Context)) {
		principal, err := router.Authorize(request.Context(), request.Header("Authorization"), operation.Permission)
		if err != nil {
			problem := apperror.Convert(err)
			_ = huma.WriteErr(router.API, request, problem.Status, problem.Title, problem)
			return
		}
		next(huma.WithValue(request, principalKey{}, principal))
	}}
	huma.Register(router.API, description, func(ctx context.Context, input *Input) (*response, error) {
		principal := ctx.Value(principalKey{}).(*access.Principal)
		result, err := handle(ctx, principal, input)
		if database.IsDeadlock(err) {
			result, err = handle(ctx, principal, input)
		}
		if err != nil {
			return nil, apperror.Convert(err)
		}
		return &response{Body: result}, nil
	})
}

// BuildOpenAPI adds the response schemas to the description and returns it.
// Serving does not need them, and they would be a third of the heap that every garbage collection scans.
func (r *Router) BuildOpenAPI() *huma.OpenAPI {
	description := r.API.OpenAPI()
	for _, result := range r.results {
		result.mediaType.Schema = description.Components.Schemas.Schema(result.bodyType, true, result.operationID+"Response")
	}
	return description
}

// Describe returns the OpenAPI description of an operation. Plain Fiber routes add theirs to API.OpenAPI().
func Describe(operation Operation) huma.Operation {
	method, path, _ := strings.Cut(operation.Route, " ")
	description := huma.Operation{
		OperationID:   operation.ID,
		Method:        method,
		Path:          path,
		Tags:          operation.Tags,
		DefaultStatus: http.StatusOK,
		MaxBodyBytes:  max(operation.MaxBodyBytes, MaxJSONBytes),
		// Fiber has read the whole body before Huma runs.
		BodyReadTimeout: -1,
		Extensions:      map[string]any{"x-permission": operation.Permission},
	}
	if operation.Permission != Public {
		description.Security = []map[string][]string{{"bearer": {}}}
	}
	return description
}
