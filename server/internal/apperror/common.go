package apperror

import (
	"errors"
	"log/slog"
	"net/http"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

// Problems that any feature may return.
var (
	ErrUnauthenticated = Define(http.StatusUnauthorized, "common.unauthenticated", "The bearer token is missing, expired or revoked")
	ErrForbidden       = Define(http.StatusForbidden, "common.forbidden", "The member's roles, areas, modules or start date do not allow this")
	ErrNotFound        = Define(http.StatusNotFound, "common.not_found", "The record does not exist in this organization")
	ErrBodyTooLarge    = Define(http.StatusRequestEntityTooLarge, "common.body_too_large", "The request body exceeds limitMb")
	ErrInvalid         = Define(http.StatusUnprocessableEntity, "common.invalid", "A value is not valid")
	ErrRequired        = Define(http.StatusUnprocessableEntity, "common.required", "A required value is missing or blank")
	ErrTooLong         = Define(http.StatusUnprocessableEntity, "common.too_long", "The text has more characters than limit")
	ErrTooShort        = Define(http.StatusUnprocessableEntity, "common.too_short", "The text has fewer characters than limit")
	ErrTooHigh         = Define(http.StatusUnprocessableEntity, "common.too_high", "The value or item count is above limit")
	ErrTooLow          = Define(http.StatusUnprocessableEntity, "common.too_low", "The value is below limit")
	ErrDuplicate       = Define(http.StatusConflict, "common.duplicate", "Another record already has this value")
	ErrInternal        = Define(http.StatusInternalServerError, "common.internal", "Internal server error")
)

// Convert maps any error to the problem that the client receives. It logs unexpected errors and hides their text.
func Convert(err error) *Problem {
	if problem, isProblem := errors.AsType[*Problem](err); isProblem {
		return problem
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrNotFound
	}
	// Errors caused by the request's values must be 4xx: a phone's outbox retries a 5xx forever.
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		switch code := postgresError.Code; {
		case code == "23503": // foreign_key_violation: composite keys make another organization's id a missing row
			return ErrNotFound
		case code == "23505": // unique_violation
			return ErrDuplicate
		case code == "23514", code == "23P01", code == "54000", strings.HasPrefix(code, "22"): // check, exclusion, row size, data exception
			return ErrInvalid
		}
	}
	slog.Error("request failed", "error", err)
	return ErrInternal
}

// TrimRequired returns text without surrounding white space, or ErrRequired for field when nothing is left.
func TrimRequired(field, text string) (string, error) {
	trimmed := strings.TrimSpace(text)
	if trimmed == "" {
		return "", ErrRequired.WithField(field)
	}
	return trimmed, nil
}
