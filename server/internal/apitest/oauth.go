package apitest

import (
	"crypto/sha256"
	"encoding/base64"
	"net/url"

	"github.com/stretchr/testify/require"
)

const codeVerifier = "test-code-verifier-0000000000000000000000000"

// BuildAuthorizationPath returns the sign-in page's path for a redirect URI.
func BuildAuthorizationPath(redirectURI string) string {
	challenge := sha256.Sum256([]byte(codeVerifier))
	return "/oauth/authorize?" + url.Values{
		"response_type": {"code"}, "redirect_uri": {redirectURI}, "state": {"state-1"},
		"code_challenge": {base64.RawURLEncoding.EncodeToString(challenge[:])}, "code_challenge_method": {"S256"},
	}.Encode()
}

// SubmitSignIn posts the sign-in form.
func (s *Server) SubmitSignIn(username, password string) Response {
	return s.Anonymous().Post(BuildAuthorizationPath(RedirectURI), url.Values{"username": {username}, "password": {password}})
}

// BuildTokenForm signs in and returns the form that exchanges the resulting authorization code.
func (s *Server) BuildTokenForm(username string) url.Values {
	redirect, err := url.Parse(s.SubmitSignIn(username, Password).Header.Get("Location"))
	require.NoError(s.t, err)
	return url.Values{"grant_type": {"authorization_code"}, "code": {redirect.Query().Get("code")}, "code_verifier": {codeVerifier}, "redirect_uri": {RedirectURI}}
}

// SignIn runs the OAuth flow and returns a client that has not selected an organization.
func (s *Server) SignIn(username string) *Client {
	return &Client{Server: s, Token: Decode[map[string]string](s.Anonymous().Post("/oauth/token", s.BuildTokenForm(username)))["access_token"]}
}
