package apitest

import (
	"bytes"
	"mime/multipart"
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
