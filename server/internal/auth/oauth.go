package auth

import (
	"context"
	"crypto/rand"
	"encoding/base64"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"
)

const authorizationCodeLifetime = 5 * time.Minute

var errInvalidGrant = errors.New("the authorization code is unknown, expired, or does not match code_verifier and redirect_uri")

type authorizationCode struct {
	CodeHash      []byte `gorm:"primaryKey"`
	AccountID     uuid.UUID
	CodeChallenge string
	RedirectURI   string
	ExpiresAt     time.Time
}

// issueAuthorizationCode checks the credentials and returns a single-use code bound to the PKCE challenge.
func (s *Service) issueAuthorizationCode(ctx context.Context, request authorizationRequest, username, password string) (string, error) {
	username = normalizeUsername(username)
	if !isValidUsername(username) {
		return "", errWrongPassword
	}
	var account Account
	if err := s.db.Use(ctx).Where("username = ?", username).Limit(1).Find(&account).Error; err != nil {
		return "", err
	}
	if err := s.verifyPassword(ctx, username, account.PasswordHash, password); err != nil {
		return "", err
	}
	code := rand.Text()
	return code, s.db.Use(ctx).Create(&authorizationCode{
		CodeHash: hashSecret(code), AccountID: account.ID, CodeChallenge: request.CodeChallenge,
		RedirectURI: request.RedirectURI, ExpiresAt: s.clock(ctx).Add(authorizationCodeLifetime),
	}).Error
}

// exchangeAuthorizationCode uses up a code, also when the verifier is wrong, and returns a session token.
func (s *Service) exchangeAuthorizationCode(ctx context.Context, code, codeVerifier, redirectURI string) (string, error) {
	var stored authorizationCode
	result := s.db.Use(ctx).Clauses(clause.Returning{}).Where("code_hash = ? AND expires_at > ?", hashSecret(code), s.clock(ctx)).Delete(&stored)
	if result.Error != nil {
		return "", result.Error
	}
	if result.RowsAffected == 0 || stored.RedirectURI != redirectURI || stored.CodeChallenge != base64.RawURLEncoding.EncodeToString(hashSecret(codeVerifier)) {
		return "", errInvalidGrant
	}
	return s.CreateSession(ctx, stored.AccountID, uuid.Nil)
}
