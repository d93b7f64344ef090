package media_test

import (
	"bytes"
	"context"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/gif"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/apperror"
	"growbench/server/internal/media"
)

func createAdmin(t *testing.T) *apitest.Member {
	t.Parallel()
	return apitest.NewServer(t).CreateOrganization().Admin
}

func uploadContent(member *apitest.Member, key uuid.UUID, content []byte) apitest.Response {
	return member.Post("/media", apitest.BuildPhotoBody(key, "crop", content))
}

// buildPNGHeader returns a PNG that declares a size and ends before its pixels.
func buildPNGHeader(width, height uint32) []byte {
	header := apitest.EncodePNG(1, 1)[:33]
	binary.BigEndian.PutUint32(header[16:], width)
	binary.BigEndian.PutUint32(header[20:], height)
	binary.BigEndian.PutUint32(header[29:], crc32.ChecksumIEEE(header[12:29]))
	return header
}

func padImage(byteCount int) []byte {
	content := apitest.EncodePNG(8, 6)
	return append(content, make([]byte, byteCount-len(content))...)
}

func TestPhotoIsServedWithTheTypeOfItsContent(t *testing.T) {
	admin, key, content := createAdmin(t), uuid.New(), apitest.EncodePNG(8, 6)
	uploadContent(admin, key, content).RequireOK()

	response := admin.Get("/media/" + key.String()).RequireOK()

	assert.Equal(t, "image/png", response.Header.Get("Content-Type"))
	assert.Equal(t, content, response.Body)
}

func TestThumbnailKeepsTheAspectRatio(t *testing.T) {
	admin, key := createAdmin(t), uuid.New()
	uploadContent(admin, key, apitest.EncodePNG(1600, 1200)).RequireOK()

	header, format, err := image.DecodeConfig(bytes.NewReader(admin.Get("/media/" + key.String() + "?size=thumbnail").RequireOK().Body))

	require.NoError(t, err)
	assert.Equal(t, []any{"jpeg", 480, 360}, []any{format, header.Width, header.Height})
}

func TestRepeatedUploadKeepsTheFirstPhoto(t *testing.T) {
	admin, key, content := createAdmin(t), uuid.New(), apitest.EncodePNG(8, 6)
	first := apitest.Decode[media.Photo](uploadContent(admin, key, content))

	repeated := apitest.Decode[media.Photo](uploadContent(admin, key, apitest.EncodePNG(300, 300)))

	assert.Equal(t, first, repeated)
	assert.Equal(t, content, admin.Get("/media/"+key.String()).Body)
}

func TestUploadRefusesOtherContent(t *testing.T) {
	admin := createAdmin(t)
	var animation bytes.Buffer
	require.NoError(t, gif.Encode(&animation, image.NewGray(image.Rect(0, 0, 4, 4)), nil))

	for name, content := range map[string][]byte{
		"empty": {}, "SVG": []byte("<svg/>"), "GIF": animation.Bytes(), "truncated PNG": buildPNGHeader(8, 6),
	} {
		assert.Equal(t, "media.unreadable", uploadContent(admin, uuid.New(), content).ProblemCode(), name)
	}
}

func TestUploadNamesTheInvalidField(t *testing.T) {
	admin, content := createAdmin(t), apitest.EncodePNG(8, 6)

	assert.Equal(t, "file", admin.Post("/media", apitest.Body{}).Problem().Field)
	assert.Equal(t, "scope", admin.Post("/media", apitest.BuildPhotoBody(uuid.New(), "payroll", content)).Problem().Field)
	assert.Equal(t, "clientId", uploadContent(admin, uuid.Nil, content).Problem().Field)
}

func TestUploadIsLimitedTo10Megabytes(t *testing.T) {
	admin := createAdmin(t)
	uploadContent(admin, uuid.New(), padImage(10<<20)).RequireOK()

	problem := uploadContent(admin, uuid.New(), padImage(10<<20+1)).Problem()

	assert.Equal(t, http.StatusRequestEntityTooLarge, problem.Status)
	assert.EqualValues(t, 10, problem.Parameters["limitMb"])
}

func TestPixelLimitIsCheckedBeforeDecoding(t *testing.T) {
	admin := createAdmin(t)

	aboveLimit := uploadContent(admin, uuid.New(), buildPNGHeader(10_000, 5_001)).Problem()
	atLimit := uploadContent(admin, uuid.New(), buildPNGHeader(10_000, 5_000)).Problem()

	assert.EqualValues(t, "media.too_many_pixels", aboveLimit.Code)
	assert.EqualValues(t, 50, aboveLimit.Parameters["limitMegapixels"])
	assert.EqualValues(t, "media.unreadable", atLimit.Code, "only the decoder notices the missing pixels")
}

func TestAnotherOrganizationCannotReplaceAPhoto(t *testing.T) {
	admin, key, content := createAdmin(t), uuid.New(), apitest.EncodePNG(8, 6)
	uploadContent(admin, key, content).RequireOK()

	response := uploadContent(admin.Server.CreateOrganization().Admin, key, apitest.EncodePNG(300, 300))

	assert.Equal(t, http.StatusNotFound, response.Status)
	assert.Equal(t, content, admin.Get("/media/"+key.String()).Body)
}

func TestRequireKeysAcceptsOnlyTheOrganizationsPhotos(t *testing.T) {
	admin := createAdmin(t)
	query, ownKey := admin.Server.DB.Use(context.Background()), admin.UploadPhoto("crop")

	require.NoError(t, media.RequireKeys(query, admin.Organization.ID, []string{ownKey}))
	for _, key := range []string{admin.Server.CreateOrganization().Admin.UploadPhoto("crop"), uuid.NewString(), "photo.jpg"} {
		assert.ErrorIs(t, media.RequireKeys(query, admin.Organization.ID, []string{ownKey, key}), apperror.ErrNotFound, key)
	}
}

func TestNewStarterReadsKnowledgePhotos(t *testing.T) {
	admin := createAdmin(t)
	starter := admin.Organization.CreateMember(access.Worker, apitest.Body{"startDate": "2030-01-01"})

	assert.Equal(t, http.StatusOK, starter.Get("/media/"+admin.UploadPhoto("knowledge")).Status)
}

func TestKnowledgePhotoNeedsTheKnowledgeModule(t *testing.T) {
	admin := createAdmin(t)
	key := admin.UploadPhoto("knowledge")

	admin.Organization.UpdateSettings(apitest.Body{"modules": []access.Module{access.CropModule}})

	assert.Equal(t, http.StatusForbidden, admin.Get("/media/"+key).Status)
}

func TestOnlyAnAdminUploadsKnowledgePhotos(t *testing.T) {
	supervisor := createAdmin(t).Organization.CreateMember(access.Supervisor)

	response := supervisor.Post("/media", apitest.BuildPhotoBody(uuid.New(), "knowledge", apitest.EncodePNG(8, 6)))

	assert.Equal(t, http.StatusForbidden, response.Status)
}
