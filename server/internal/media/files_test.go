package media_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/apitest"
)

// linkToFullDevice makes every write to path fail with ENOSPC, as on a full disk.
func linkToFullDevice(t *testing.T, path string) {
	if _, err := os.Stat("/dev/full"); err != nil {
		t.Skip("this system has no /dev/full")
	}
	require.NoError(t, os.Symlink("/dev/full", path))
}

func TestFailedWriteStoresNothingAndTheRetrySucceeds(t *testing.T) {
	for name, injectFault := range map[string]func(t *testing.T, photoPath string){
		"disk full at the photo":     linkToFullDevice,
		"disk full at the thumbnail": func(t *testing.T, photoPath string) { linkToFullDevice(t, photoPath+".thumbnail") },
		"read-only directory": func(t *testing.T, photoPath string) {
			if os.Geteuid() == 0 {
				t.Skip("root ignores permission bits")
			}
			require.NoError(t, os.Chmod(filepath.Dir(photoPath), 0o500))
		},
	} {
		t.Run(name, func(t *testing.T) {
			admin, key, content := createAdmin(t), uuid.New(), apitest.EncodePNG(8, 6)
			directory := filepath.Join(admin.Server.Config.MediaDirectory, admin.Organization.ID.String(), key.String()[:2])
			require.NoError(t, os.MkdirAll(directory, 0o700))
			injectFault(t, filepath.Join(directory, key.String()))

			problem := uploadContent(admin, key, content).Problem()

			assert.Equal(t, http.StatusServiceUnavailable, problem.Status)
			assert.EqualValues(t, "media.storage_unavailable", problem.Code)
			assert.Equal(t, http.StatusNotFound, admin.Get("/media/"+key.String()).Status, "the photo has no row")
			require.NoError(t, os.Remove(directory), "the directory holds no partial file")
			uploadContent(admin, key, content).RequireOK()
			assert.Equal(t, content, admin.Get("/media/"+key.String()).Body)
		})
	}
}

func TestADirectoryThatCannotBeCreatedAnswers503(t *testing.T) {
	admin := createAdmin(t)
	require.NoError(t, os.WriteFile(filepath.Join(admin.Server.Config.MediaDirectory, admin.Organization.ID.String()), nil, 0o600))

	assert.Equal(t, "media.storage_unavailable", uploadContent(admin, uuid.New(), apitest.EncodePNG(8, 6)).ProblemCode())
}
