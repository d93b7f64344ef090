package apitest

import (
	"bytes"
	"image"
	"image/png"
	"mime/multipart"

	"github.com/google/uuid"

	"growbench/server/internal/media"
)

// EncodePNG returns a black image of this size.
func EncodePNG(width, height int) []byte {
	var encoded bytes.Buffer
	_ = png.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height))) // A bytes.Buffer accepts every write.
	return encoded.Bytes()
}

// BuildPhotoBody returns the multipart body of POST /media.
func BuildPhotoBody(key uuid.UUID, scope media.Scope, content []byte) RawBody {
	var body bytes.Buffer
	form := multipart.NewWriter(&body) // A bytes.Buffer accepts every write.
	_ = form.WriteField("clientId", key.String())
	_ = form.WriteField("scope", string(scope))
	file, _ := form.CreateFormFile("file", "photo.jpg")
	_, _ = file.Write(content)
	_ = form.Close()
	return RawBody{ContentType: form.FormDataContentType(), Content: body.Bytes()}
}

// UploadPhoto stores a small photo in the scope "crop" or "knowledge", and returns its key.
func (m *Member) UploadPhoto(scope media.Scope) string {
	m.Server.t.Helper()
	return Decode[media.Photo](m.Post("/media", BuildPhotoBody(uuid.New(), scope, EncodePNG(8, 6)))).ID.String()
}
