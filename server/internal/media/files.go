package media

import (
	"errors"
	"os"
	"path/filepath"
)

// buildPath spreads an organization's photos over 256 directories.
func (s *Service) buildPath(photo Photo, isThumbnail bool) string {
	name := photo.ID.String()
	if isThumbnail {
		name += ".thumbnail"
	}
	return filepath.Join(s.directory, photo.OrgID.String(), name[:2], name)
}

func (s *Service) readFile(photo Photo, isThumbnail bool) ([]byte, error) {
	return os.ReadFile(s.buildPath(photo, isThumbnail))
}

func (s *Service) writeFiles(photo Photo, content, thumbnail []byte) error {
	photoPath, thumbnailPath := s.buildPath(photo, false), s.buildPath(photo, true)
	if err := os.MkdirAll(filepath.Dir(photoPath), 0o750); err != nil {
		return err
	}
	err := errors.Join(writeAndSync(photoPath, content), writeAndSync(thumbnailPath, thumbnail))
	if err != nil {
		// Partial files would take the space that a full disk lacks.
		_, _ = os.Remove(photoPath), os.Remove(thumbnailPath)
	}
	return err
}

// writeAndSync flushes to disk, because the phone deletes its copy once the upload is confirmed.
func writeAndSync(path string, content []byte) error {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, 0o640)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}
