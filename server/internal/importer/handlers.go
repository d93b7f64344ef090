package importer

import (
	"context"
	"errors"
	"io"
	"mime/multipart"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/endpoint"
	"growbench/server/internal/spreadsheet"
)

const maxFileMegabytes = 10

var changedTags = []string{"Members", "Areas", "Products", "Locations", "CropTerms", "Batches", "Availability", "Commitments"}

// importRequest carries the file in the part "file". The server keeps nothing between the preview and the import.
type importRequest struct {
	ImportOptions
	RawBody multipart.Form
}

// RegisterRoutes adds the preview, the import and the templates.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	register := func(operation endpoint.Operation, run func(context.Context, *access.Principal, Upload, ImportOptions) (ImportSummary, error)) {
		operation.Permission, operation.MaxBodyBytes = access.Administer, (maxFileMegabytes+1)<<20
		endpoint.Register(router, operation, func(ctx context.Context, actor *access.Principal, request *importRequest) (ImportSummary, error) {
			upload, err := readUpload(request.RawBody)
			if err != nil {
				return ImportSummary{}, err
			}
			return run(ctx, actor, upload, request.ImportOptions)
		})
	}
	register(endpoint.Operation{ID: "previewImport", Route: "POST /imports/preview"}, s.Preview)
	register(endpoint.Operation{ID: "runImport", Route: "POST /imports", Tags: changedTags}, s.Import)
	endpoint.Register(router, endpoint.Operation{ID: "buildImportTemplate", Route: "POST /imports/template", Permission: access.Administer},
		func(_ context.Context, actor *access.Principal, input *struct {
			Kind Kind `query:"kind" required:"true"`
		}) (endpoint.File, error) {
			template := BuildTemplate(input.Kind, actor.Language)
			return spreadsheet.WriteXLSX(template.Name, template)
		})
}

func readUpload(form multipart.Form) (Upload, error) {
	if len(form.File["file"]) == 0 {
		return Upload{}, apperror.ErrRequired.WithField("file")
	}
	part := form.File["file"][0]
	if part.Size > maxFileMegabytes<<20 {
		return Upload{}, apperror.ErrBodyTooLarge.WithParameters(apperror.Parameters{"limitMb": maxFileMegabytes})
	}
	file, err := part.Open()
	if err != nil {
		return Upload{}, err
	}
	content, err := io.ReadAll(file)
	return Upload{Name: part.Filename, Content: content}, errors.Join(err, file.Close())
}
