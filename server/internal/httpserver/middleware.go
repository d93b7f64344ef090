package httpserver

import (
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/recover"

	"growbench/server/internal/apperror"
)

const (
	maxUploadMegabytes = 10
	// maxBodyBytes leaves room for multipart framing around the largest upload.
	maxBodyBytes = (maxUploadMegabytes + 1) << 20
)

func newFiberApp(middleware []fiber.Handler) *fiber.App {
	app := fiber.New(fiber.Config{
		Immutable:      true,
		BodyLimit:      maxBodyBytes,
		ReadBufferSize: 8 << 10,
		// A photo on a weak signal takes minutes.
		ReadTimeout:  5 * time.Minute,
		WriteTimeout: 5 * time.Minute,
		IdleTimeout:  2 * time.Minute,
		ErrorHandler: writeProblem,
	})
	app.Use(logRequest, recover.New(recover.Config{EnableStackTrace: true}), setSecurityHeaders)
	for _, handler := range middleware {
		app.Use(handler)
	}
	return app
}

func setSecurityHeaders(request fiber.Ctx) error {
	request.Set("X-Content-Type-Options", "nosniff")
	request.Set("Cache-Control", "no-store")
	return request.Next()
}

// logRequest logs the route pattern and not the URL, which can hold tokens and search text.
func logRequest(request fiber.Ctx) error {
	startTime := time.Now()
	err := request.Next()
	if err != nil {
		err = writeProblem(request, err)
	}
	slog.LogAttrs(request.Context(), slog.LevelInfo, "request",
		slog.String("method", request.Method()),
		slog.String("route", request.Route().Path),
		slog.Int("status", request.Response().StatusCode()),
		slog.Int64("durationUs", time.Since(startTime).Microseconds()))
	return err
}

func writeProblem(request fiber.Ctx, err error) error {
	problem := convertFiberError(err)
	return request.Status(problem.Status).JSON(problem, "application/problem+json")
}

func convertFiberError(err error) *apperror.Problem {
	fiberError, isFiberError := errors.AsType[*fiber.Error](err)
	switch {
	case !isFiberError:
		return apperror.Convert(err)
	case fiberError.Code == http.StatusNotFound, fiberError.Code == http.StatusMethodNotAllowed:
		return apperror.ErrNotFound
	case fiberError.Code == http.StatusRequestEntityTooLarge:
		return apperror.ErrBodyTooLarge.WithParameters(apperror.Parameters{"limitMb": maxUploadMegabytes})
	case fiberError.Code == http.StatusRequestTimeout, fiberError.Code >= http.StatusInternalServerError:
		// A 5xx, so that the outbox retries an upload that the network cut short.
		return apperror.Convert(err)
	default:
		return apperror.ErrInvalid
	}
}
