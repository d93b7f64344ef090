package auth

import (
	"embed"
	"errors"
	"html/template"
	"net/http"
	"net/url"

	"github.com/gofiber/fiber/v3"

	"growbench/server/internal/apperror"
	"growbench/server/internal/translation"
)

const codeChallengeLength = 43

var (
	//go:embed page.html messages.json
	pageFiles    embed.FS
	pageTemplate = template.Must(template.ParseFS(pageFiles, "page.html"))
	messages     = translation.MustLoadCatalog(pageFiles, "messages.json")
)

type authorizationRequest struct {
	ResponseType        string `query:"response_type"`
	RedirectURI         string `query:"redirect_uri"`
	CodeChallenge       string `query:"code_challenge"`
	CodeChallengeMethod string `query:"code_challenge_method"`
	State               string `query:"state"`
}

// page is the data of page.html. Title, Notice and Error are message keys.
type page struct {
	Form     string
	Title    string
	Notice   string
	Error    string
	Username string
	Language translation.Language
}

// Text translates a message key for the template.
func (p page) Text(key string) string { return messages.Format(p.Language, key) }

func readLanguage(request fiber.Ctx) translation.Language {
	return translation.ParseLanguage(request.Query("ui_locales"))
}

func renderPage(request fiber.Ctx, status int, content page) error {
	content.Language = readLanguage(request)
	request.Set("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'")
	request.Set("Referrer-Policy", "no-referrer")
	request.Status(status).Type("html", "utf-8")
	return pageTemplate.Execute(request, content)
}

// renderFailure shows the form again with the message for err.
func renderFailure(request fiber.Ctx, content page, err error) error {
	problem := apperror.Convert(err)
	content.Error = string(problem.Code)
	if messages[content.Error] == nil {
		content.Error = "unavailable"
	}
	return renderPage(request, problem.Status, content)
}

func (s *Service) handleAuthorization(request fiber.Ctx) error {
	var parameters authorizationRequest
	err := request.Bind().Query(&parameters)
	if err != nil || !s.settings.IsRedirectAllowed(parameters.RedirectURI) || parameters.ResponseType != "code" ||
		parameters.CodeChallengeMethod != "S256" || len(parameters.CodeChallenge) != codeChallengeLength {
		return renderPage(request, http.StatusBadRequest, page{Title: "signIn", Error: "invalidRequest"})
	}
	content := page{Form: "signIn", Title: "signIn", Username: request.FormValue("username")}
	if request.Method() != http.MethodPost {
		return renderPage(request, http.StatusOK, content)
	}
	code, err := s.issueAuthorizationCode(request.Context(), parameters, content.Username, request.FormValue("password"))
	if err != nil {
		return renderFailure(request, content, err)
	}
	return request.Redirect().To(parameters.RedirectURI + "?" + url.Values{"code": {code}, "state": {parameters.State}}.Encode())
}

// handleToken answers in OAuth's error format: expo-auth-session detects failure only by the "error" key.
func (s *Service) handleToken(request fiber.Ctx) error {
	if request.FormValue("grant_type") != "authorization_code" {
		return request.Status(http.StatusBadRequest).JSON(fiber.Map{"error": "unsupported_grant_type"})
	}
	token, err := s.exchangeAuthorizationCode(request.Context(), request.FormValue("code"), request.FormValue("code_verifier"), request.FormValue("redirect_uri"))
	if errors.Is(err, errInvalidGrant) {
		return request.Status(http.StatusBadRequest).JSON(fiber.Map{"error": "invalid_grant"})
	}
	if err != nil {
		return request.Status(apperror.Convert(err).Status).JSON(fiber.Map{"error": "server_error"})
	}
	return request.JSON(fiber.Map{"access_token": token, "token_type": "Bearer"})
}

func (s *Service) handleForgottenPassword(request fiber.Ctx) error {
	content := page{Form: "forgot", Title: "forgotTitle", Notice: "forgotHelp", Username: request.FormValue("username")}
	if request.Method() != http.MethodPost {
		return renderPage(request, http.StatusOK, content)
	}
	if err := s.requestPasswordReset(request.Context(), content.Username, readLanguage(request)); err != nil {
		return renderFailure(request, content, err)
	}
	return renderPage(request, http.StatusOK, page{Title: "checkMail", Notice: "checkMailHelp"})
}

func (s *Service) handlePasswordReset(request fiber.Ctx) error {
	content := page{Form: "reset", Title: "resetTitle"}
	if request.Method() != http.MethodPost {
		return renderPage(request, http.StatusOK, content)
	}
	err := s.resetPassword(request.Context(), request.Query("token"), request.FormValue("password"))
	if errors.Is(err, errInvalidResetToken) {
		return renderPage(request, http.StatusBadRequest, page{Title: "resetTitle", Error: "resetExpired"})
	}
	if err != nil {
		return renderFailure(request, content, err)
	}
	return renderPage(request, http.StatusOK, page{Title: "resetDone", Notice: "resetDoneHelp"})
}
