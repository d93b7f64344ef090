package apitest

import (
	"archive/zip"
	"bytes"
	"mime/multipart"

	"growbench/server/internal/importer"
)

// BuildFileBody returns a multipart body with one part, "file".
func BuildFileBody(fileName string, content []byte) RawBody {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	// Writing to a buffer cannot fail.
	part, _ := writer.CreateFormFile("file", fileName)
	_, _ = part.Write(content)
	_ = writer.Close()
	return RawBody{ContentType: writer.FormDataContentType(), Content: body.Bytes()}
}

// BuildZipBomb returns a small workbook whose sheet unpacks to megabyteCount megabytes.
func BuildZipBomb(megabyteCount int) []byte {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	// Writing to a buffer cannot fail.
	sheet, _ := archive.Create("xl/worksheets/sheet1.xml")
	megabyte := make([]byte, 1<<20)
	for range megabyteCount {
		_, _ = sheet.Write(megabyte)
	}
	_ = archive.Close()
	return content.Bytes()
}

// SendImport posts CSV or XLSX content. query is the kind and any further options, such as "batches&weekYear=2028".
func (o *Organization) SendImport(query, content string) Response {
	return o.Admin.Post("/imports?kind="+query, BuildFileBody("upload", []byte(content)))
}

// Import is SendImport for an import that must succeed.
func (o *Organization) Import(query, content string) importer.ImportSummary {
	o.Server.t.Helper()
	return Decode[importer.ImportSummary](o.SendImport(query, content))
}

// PreviewImport returns what Import would do.
func (o *Organization) PreviewImport(query, content string) importer.ImportSummary {
	o.Server.t.Helper()
	return Decode[importer.ImportSummary](o.Admin.Post("/imports/preview?kind="+query, BuildFileBody("upload", []byte(content))))
}
