package auth

import (
	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
)

const verifiedTokenCacheSize = 4096

// sessionClaims name a session row. The member is in the token and not in the row,
// so that a request in flight during an organization switch still reaches the organization it was made for.
type sessionClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
	MemberID  uuid.UUID `json:"mid,omitzero"`
}

// tokenSigner signs and verifies session tokens.
type tokenSigner struct {
	secret []byte
	// verifiedClaims is keyed by token. An entry cannot go stale, because expiry and revocation are in the session row.
	verifiedClaims *lru.Cache[string, sessionClaims]
}

func newTokenSigner(secret string) tokenSigner {
	// New fails only for a size below 1.
	cache, _ := lru.New[string, sessionClaims](verifiedTokenCacheSize)
	return tokenSigner{secret: []byte(secret), verifiedClaims: cache}
}

func (s tokenSigner) sign(sessionID, memberID uuid.UUID) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, sessionClaims{SessionID: sessionID, MemberID: memberID}).SignedString(s.secret)
}

func (s tokenSigner) verify(token string) (sessionClaims, error) {
	if claims, isVerified := s.verifiedClaims.Get(token); isVerified {
		return claims, nil
	}
	var claims sessionClaims
	getKey := func(*jwt.Token) (any, error) { return s.secret, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name})); err != nil {
		return sessionClaims{}, err
	}
	s.verifiedClaims.Add(token, claims)
	return claims, nil
}
