// Package auth implements accounts, OAuth sign-in with PKCE, sessions and password reset.
package auth

import (
	"context"
	"crypto/sha256"
	"errors"

	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/mail"
	"growbench/server/internal/organization"
)

// Settings configure the service.
type Settings struct {
	SessionSecret     string
	PublicURL         string
	PasswordHashCost  int
	IsRedirectAllowed func(redirectURI string) bool
}

// Service implements the account use cases.
type Service struct {
	db            *database.DB
	clock         calendar.Clock
	organizations *organization.Service
	enqueueMail   mail.Sender
	settings      Settings
	tokens        tokenSigner
}

// NewService creates the service.
func NewService(db *database.DB, clock calendar.Clock, organizations *organization.Service, enqueueMail mail.Sender, settings Settings) *Service {
	return &Service{db: db, clock: clock, organizations: organizations, enqueueMail: enqueueMail, settings: settings, tokens: newTokenSigner(settings.SessionSecret)}
}

// DeleteExpired removes expired sessions, authorization codes, reset tokens and attempt counters.
func (s *Service) DeleteExpired(ctx context.Context) error {
	query, now := s.db.Use(ctx), s.clock(ctx)
	return errors.Join(
		query.Where("last_used_at < ?", now.Add(-sessionLifetime)).Delete(&session{}).Error,
		query.Where("expires_at < ?", now).Delete(&authorizationCode{}).Error,
		query.Where("expires_at < ?", now).Delete(&passwordReset{}).Error,
		query.Exec("DELETE FROM attempt_counters WHERE expires_at < ?", now).Error,
	)
}

func hashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}
