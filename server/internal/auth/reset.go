package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"net/url"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"growbench/server/internal/mail"
	"growbench/server/internal/translation"
)

const passwordResetLifetime = time.Hour

var errInvalidResetToken = errors.New("the reset token is unknown, used or expired")

type passwordReset struct {
	TokenHash []byte `gorm:"primaryKey"`
	AccountID uuid.UUID
	ExpiresAt time.Time
}

// requestPasswordReset mails a link to each account with this username or email address.
func (s *Service) requestPasswordReset(ctx context.Context, identifier string, language translation.Language) error {
	identifier = normalizeUsername(identifier)
	if err := s.countAttempt(ctx, "reset:"+identifier); err != nil {
		return err
	}
	var accounts []Account
	if err := s.db.Use(ctx).Where("email IS NOT NULL AND (username = ? OR lower(email) = ?)", identifier, identifier).Find(&accounts).Error; err != nil {
		return err
	}
	for _, account := range accounts {
		token := rand.Text()
		reset := passwordReset{TokenHash: hashSecret(token), AccountID: account.ID, ExpiresAt: s.clock(ctx).Add(passwordResetLifetime)}
		if err := s.db.Use(ctx).Create(&reset).Error; err != nil {
			return err
		}
		link := s.settings.PublicURL + "/password/reset?" + url.Values{"token": {token}, "ui_locales": {string(language)}}.Encode()
		err := s.enqueueMail(ctx, mail.Message{
			To:      *account.Email,
			Subject: messages.Format(language, "resetSubject"),
			Body:    messages.Format(language, "resetBody", "{username}", account.Username, "{link}", link),
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// resetPassword uses up a token, stores the password and ends every session of the account.
func (s *Service) resetPassword(ctx context.Context, token, password string) error {
	return s.db.Transact(ctx, func(ctx context.Context) error {
		var reset passwordReset
		result := s.db.Use(ctx).Clauses(clause.Returning{}).Where("token_hash = ? AND expires_at > ?", hashSecret(token), s.clock(ctx)).Delete(&reset)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return errInvalidResetToken
		}
		passwordHash, err := s.hashPassword("password", password)
		if err != nil {
			return err
		}
		account, err := s.getAccount(ctx, reset.AccountID)
		if err != nil {
			return err
		}
		if err := s.clearAttempts(ctx, "sign-in:"+account.Username); err != nil {
			return err
		}
		return s.storePassword(ctx, account.ID, passwordHash, uuid.Nil)
	})
}
