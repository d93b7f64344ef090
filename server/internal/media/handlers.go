package media

import (
	"context"
	"errors"
	"io"
	"reflect"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/endpoint"
)

const (
	maxPhotoMegabytes = 10
	// The content behind a key never changes.
	cacheControl = "private, max-age=31536000, immutable"
)

// RegisterRoutes adds the upload and the download. They are plain Fiber routes, because neither body is JSON.
// Each needs a member; the photo's scope decides the rest.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	describeOperations(router.API.OpenAPI())
	addAuthorization := func(handle func(context.Context, *access.Principal, fiber.Ctx) error) fiber.Handler {
		return func(request fiber.Ctx) error {
			actor, err := router.Authorize(request.Context(), request.Get("Authorization"), access.UseProfile)
			if err != nil {
				return err
			}
			return handle(request.Context(), actor, request)
		}
	}
	router.Fiber.Post("/media", addAuthorization(s.handleUpload))
	router.Fiber.Get("/media/:key", addAuthorization(s.handleDownload))
}

func (s *Service) handleUpload(ctx context.Context, actor *access.Principal, request fiber.Ctx) error {
	content, err := readFilePart(request)
	if err != nil {
		return err
	}
	key, err := uuid.Parse(request.FormValue("clientId"))
	if err != nil {
		return apperror.ErrInvalid.WithField("clientId")
	}
	photo, err := s.StorePhoto(ctx, actor, key, Scope(request.FormValue("scope")), content)
	if err != nil {
		return err
	}
	return request.JSON(photo)
}

func readFilePart(request fiber.Ctx) ([]byte, error) {
	part, err := request.FormFile("file")
	if err != nil {
		return nil, apperror.ErrRequired.WithField("file")
	}
	if part.Size > maxPhotoMegabytes<<20 {
		return nil, apperror.ErrBodyTooLarge.WithParameters(apperror.Parameters{"limitMb": maxPhotoMegabytes})
	}
	file, err := part.Open()
	if err != nil {
		return nil, err
	}
	content, err := io.ReadAll(file)
	return content, errors.Join(err, file.Close())
}

func (s *Service) handleDownload(ctx context.Context, actor *access.Principal, request fiber.Ctx) error {
	key, err := uuid.Parse(request.Params("key"))
	if err != nil {
		return apperror.ErrNotFound
	}
	content, contentType, err := s.ReadPhoto(ctx, actor, key, request.Query("size") == "thumbnail")
	if err != nil {
		return err
	}
	request.Set("Content-Type", contentType)
	request.Set("Cache-Control", cacheControl)
	request.Vary("Authorization")
	return request.Send(content)
}

func describeOperations(description *huma.OpenAPI) {
	schemas := description.Components.Schemas
	describeResponses := func(contentType string, schema *huma.Schema) map[string]*huma.Response {
		problemSchema := schemas.Schema(reflect.TypeFor[apperror.Problem](), true, "")
		return map[string]*huma.Response{
			"200":     {Description: "OK", Content: map[string]*huma.MediaType{contentType: {Schema: schema}}},
			"default": {Description: "Error", Content: map[string]*huma.MediaType{"application/problem+json": {Schema: problemSchema}}},
		}
	}
	keySchema := &huma.Schema{Type: huma.TypeString, Format: "uuid"}
	imageSchema := &huma.Schema{Type: huma.TypeString, Format: "binary"}

	upload := endpoint.Describe(endpoint.Operation{ID: "uploadPhoto", Route: "POST /media", Permission: access.UseProfile})
	upload.Description = "Stores a JPEG, PNG or WebP image of at most 10 MB and 50 megapixels. The clientId becomes its key."
	upload.RequestBody = &huma.RequestBody{Required: true, Content: map[string]*huma.MediaType{"multipart/form-data": {Schema: &huma.Schema{
		Type:     huma.TypeObject,
		Required: []string{"clientId", "scope", "file"},
		Properties: map[string]*huma.Schema{
			"clientId": keySchema,
			"scope":    {Type: huma.TypeString, Enum: []any{"crop", "knowledge"}},
			"file":     imageSchema,
		},
	}}}}
	upload.Responses = describeResponses("application/json", schemas.Schema(reflect.TypeFor[Photo](), true, ""))
	description.AddOperation(&upload)

	download := endpoint.Describe(endpoint.Operation{ID: "downloadPhoto", Route: "GET /media/{key}", Permission: access.UseProfile})
	download.Parameters = []*huma.Param{
		{Name: "key", In: "path", Required: true, Schema: keySchema},
		{Name: "size", In: "query", Schema: &huma.Schema{Type: huma.TypeString, Enum: []any{"full", "thumbnail"}}},
	}
	download.Responses = describeResponses("image/*", imageSchema)
	description.AddOperation(&download)
}
