package media

import (
	"bytes"
	"context"
	"image"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"growbench/server/internal/apperror"
)

const (
	maxMegapixels        = 50
	thumbnailSidePixels  = 480
	thumbnailQuality     = 75
	thumbnailContentType = "image/jpeg"
)

var acceptedFormats = []string{"jpeg", "png", "webp"}

// inspectImage reads only the header, so that an oversized image is refused before its pixels are allocated.
func inspectImage(content []byte) (contentType string, err error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || !slices.Contains(acceptedFormats, format) {
		return "", ErrUnreadable
	}
	if header.Width*header.Height > maxMegapixels*1_000_000 {
		return "", ErrTooManyPixels.WithParameters(apperror.Parameters{"limitMegapixels": maxMegapixels})
	}
	return "image/" + format, nil
}

func (s *Service) createThumbnail(ctx context.Context, content []byte) ([]byte, error) {
	if err := s.decodeSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer s.decodeSlots.Release(1)

	decoded, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, ErrUnreadable
	}
	resized := imaging.Fit(decoded, thumbnailSidePixels, thumbnailSidePixels, imaging.Linear)
	// JPEG has no transparency, and would show a transparent pixel as black.
	background := imaging.New(resized.Rect.Dx(), resized.Rect.Dy(), image.White)
	var encoded bytes.Buffer
	err = imaging.Encode(&encoded, imaging.Overlay(background, resized, image.Point{}, 1), imaging.JPEG, imaging.JPEGQuality(thumbnailQuality))
	return encoded.Bytes(), err
}
