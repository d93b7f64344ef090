package auth

import (
	"context"
	"net/http"
	"time"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"growbench/server/internal/apperror"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is bcrypt's limit, which it enforces when hashing but not when comparing.
	maxPasswordBytes = 72
	maxAttemptCount  = 10
	attemptWindow    = 15 * time.Minute
)

var (
	errWrongPassword   = apperror.Define(http.StatusUnprocessableEntity, "auth.wrong_password", "The username or password is wrong")
	errPasswordTooLong = apperror.Define(http.StatusUnprocessableEntity, "auth.password_too_long", "The password exceeds 72 bytes")
	errTooManyAttempts = apperror.Define(http.StatusTooManyRequests, "auth.too_many_attempts", "Too many attempts for this account in 15 minutes")
)

func (s *Service) hashPassword(field, password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", apperror.ErrTooShort.WithField(field).WithParameters(apperror.Parameters{"limit": minPasswordLength})
	}
	if len(password) > maxPasswordBytes {
		return "", errPasswordTooLong.WithField(field)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.settings.PasswordHashCost)
	return string(hash), err
}

// verifyPassword checks a password within the username's attempt limit. passwordHash is empty for an unknown username.
func (s *Service) verifyPassword(ctx context.Context, username, passwordHash, password string) error {
	subject := "sign-in:" + username
	if err := s.countAttempt(ctx, subject); err != nil {
		return err
	}
	if passwordHash == "" {
		// Take as long as a comparison, so that the response time does not reveal which usernames exist.
		_, _ = bcrypt.GenerateFromPassword(nil, s.settings.PasswordHashCost)
		return errWrongPassword
	}
	if len(password) > maxPasswordBytes || bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) != nil {
		return errWrongPassword
	}
	return s.clearAttempts(ctx, subject)
}

// countAttempt counts before the check that it guards, so that concurrent guesses cannot exceed the limit.
// The limit is per subject and not per address, because a whole nursery shares one address.
func (s *Service) countAttempt(ctx context.Context, subject string) error {
	now := s.clock(ctx)
	var attemptCount int
	err := s.db.Use(ctx).Raw(`INSERT INTO attempt_counters AS counter (attempt_count, subject_hash, expires_at) VALUES (1, @subject, @expiry)
		ON CONFLICT (subject_hash) DO UPDATE SET
			attempt_count = CASE WHEN counter.expires_at > @now THEN counter.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN counter.expires_at > @now THEN counter.expires_at ELSE @expiry END
		RETURNING attempt_count`, map[string]any{"subject": hashSecret(subject), "now": now, "expiry": now.Add(attemptWindow)}).Scan(&attemptCount).Error
	if err == nil && attemptCount > maxAttemptCount {
		return errTooManyAttempts
	}
	return err
}

func (s *Service) clearAttempts(ctx context.Context, subject string) error {
	return s.db.Use(ctx).Exec("DELETE FROM attempt_counters WHERE subject_hash = ?", hashSecret(subject)).Error
}
