// Package media stores photos and their thumbnails as files, and serves them inside their organization.
package media

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
)

// maxConcurrentDecodes bounds memory: a photo of 50 megapixels takes up to 400 MB while it is decoded.
const maxConcurrentDecodes = 2

// Problems of this package.
var (
	ErrUnreadable         = apperror.Define(http.StatusUnprocessableEntity, "media.unreadable", "The file is not a complete JPEG, PNG or WebP image")
	ErrTooManyPixels      = apperror.Define(http.StatusUnprocessableEntity, "media.too_many_pixels", "The image's width times height exceeds limitMegapixels")
	ErrStorageUnavailable = apperror.Define(http.StatusServiceUnavailable, "media.storage_unavailable", "MEDIA_DIRECTORY is full, read-only or unreachable")
)

// Scope is the part of the product that a photo belongs to. It decides who may upload and read the photo.
type Scope string

var scopePermissions = map[Scope]struct{ upload, read access.Permission }{
	// Everyone who reads batches can post a photo in a discussion.
	"crop":      {upload: access.ReadCrop, read: access.ReadCrop},
	"knowledge": {upload: access.EditKnowledge, read: access.ReadKnowledge},
}

// Photo describes a stored photo.
type Photo struct {
	ID          uuid.UUID `json:"key" doc:"The value to store in a record's photoKeys."`
	OrgID       uuid.UUID `json:"-"`
	Scope       Scope     `json:"-"`
	ContentType string    `json:"contentType"`
	ByteCount   int       `json:"byteCount"`
	MemberID    uuid.UUID `json:"-"`
	CreatedAt   time.Time `json:"-"`
}

// Service implements the package's use cases.
type Service struct {
	db          *database.DB
	directory   string
	decodeSlots *semaphore.Weighted
}

// NewService creates the service. It keeps its files under directory.
func NewService(db *database.DB, directory string) *Service {
	return &Service{db: db, directory: directory, decodeSlots: semaphore.NewWeighted(maxConcurrentDecodes)}
}

// RequireKeys returns ErrNotFound unless every key names an uploaded photo of the organization.
func RequireKeys(query *gorm.DB, orgID uuid.UUID, keys []string) error {
	ids := make(database.UUIDArray, len(keys))
	for index, key := range keys {
		id, err := uuid.Parse(key)
		if err != nil || id.String() != key {
			return apperror.ErrNotFound
		}
		ids[index] = id
	}
	return database.RequireAll(query, "photos", orgID, ids)
}

// StorePhoto stores content under key. A repeated key returns the first upload and changes nothing.
func (s *Service) StorePhoto(ctx context.Context, actor *access.Principal, key uuid.UUID, scope Scope, content []byte) (Photo, error) {
	permissions, isKnownScope := scopePermissions[scope]
	if !isKnownScope {
		return Photo{}, apperror.ErrInvalid.WithField("scope")
	}
	if err := actor.Require(permissions.upload); err != nil {
		return Photo{}, err
	}
	if stored, err := database.Find[Photo](s.db.Use(ctx), actor.OrgID, key); !errors.Is(err, gorm.ErrRecordNotFound) {
		return stored, err
	}
	contentType, err := inspectImage(content)
	if err != nil {
		return Photo{}, err
	}
	thumbnail, err := s.createThumbnail(ctx, content)
	if err != nil {
		return Photo{}, err
	}

	photo := Photo{ID: key, OrgID: actor.OrgID, Scope: scope, ContentType: contentType, ByteCount: len(content), MemberID: actor.MemberID, CreatedAt: actor.Now}
	// The uncommitted row keeps a concurrent repeat from writing the same files, and no reader sees it before they are complete.
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		isCreated, err := database.CreateOnce(s.db.Use(ctx), actor.OrgID, key, &photo)
		if err != nil || !isCreated {
			return err
		}
		return convertStorageError(s.writeFiles(photo, content, thumbnail))
	})
	return photo, err
}

// ReadPhoto returns a photo or its thumbnail, with the content type.
func (s *Service) ReadPhoto(ctx context.Context, actor *access.Principal, key uuid.UUID, isThumbnail bool) (content []byte, contentType string, err error) {
	photo, err := database.Find[Photo](s.db.Use(ctx), actor.OrgID, key)
	if err != nil {
		return nil, "", err
	}
	if err := actor.Require(scopePermissions[photo.Scope].read); err != nil {
		return nil, "", err
	}
	if isThumbnail {
		photo.ContentType = thumbnailContentType
	}
	content, err = s.readFile(photo, isThumbnail)
	return content, photo.ContentType, convertStorageError(err)
}

// convertStorageError logs a file system error and answers 503, which keeps the photo in the phone's outbox.
func convertStorageError(err error) error {
	if err == nil {
		return nil
	}
	slog.Error("media storage failed", "error", err)
	return ErrStorageUnavailable
}
