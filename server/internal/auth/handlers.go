package auth

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/endpoint"
	"growbench/server/internal/organization"
	"growbench/server/internal/translation"
)

// InvitationCode is a typed or scanned invitation code.
type InvitationCode struct {
	Code string `json:"code" maxLength:"40"`
}

// OrganizationSelection names the organization to work in.
type OrganizationSelection struct {
	OrgID uuid.UUID `json:"orgId"`
}

// LanguageInput sets the member's language. Without one, the organization's default applies.
type LanguageInput struct {
	Language *translation.Language `json:"language,omitempty"`
}

// RegisterRoutes adds the sign-in pages and the account operations.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	s.registerPages(router)
	s.registerInvitationRoutes(router)
	s.registerProfileRoutes(router)
}

func (s *Service) registerPages(router *endpoint.Router) {
	formMethods := []string{http.MethodGet, http.MethodPost}
	router.Fiber.Add(formMethods, "/oauth/authorize", s.handleAuthorization)
	router.Fiber.Add(formMethods, "/password/forgot", s.handleForgottenPassword)
	router.Fiber.Add(formMethods, "/password/reset", s.handlePasswordReset)
	router.Fiber.Post("/oauth/token", s.handleToken)

	authorization := endpoint.Describe(endpoint.Operation{ID: "showSignInPage", Route: "GET /oauth/authorize", Permission: endpoint.Public})
	authorization.Description = "OAuth 2.0 authorization endpoint. Requires response_type=code, an allowed redirect_uri and an S256 code_challenge; ui_locales selects the language."
	authorization.Responses = map[string]*huma.Response{"200": {Description: "The HTML sign-in page."}}
	router.API.OpenAPI().AddOperation(&authorization)

	token := endpoint.Describe(endpoint.Operation{ID: "exchangeAuthorizationCode", Route: "POST /oauth/token", Permission: endpoint.Public})
	token.Description = "OAuth 2.0 token endpoint. Takes the form fields grant_type=authorization_code, code, code_verifier and redirect_uri."
	token.Responses = map[string]*huma.Response{"200": {Description: "JSON with access_token."}, "400": {Description: "JSON with an OAuth error code."}}
	router.API.OpenAPI().AddOperation(&token)
}

func (s *Service) registerInvitationRoutes(router *endpoint.Router) {
	// A POST keeps the code out of URLs and proxy logs.
	endpoint.Register(router, endpoint.Operation{ID: "previewInvitation", Route: "POST /invitations/preview", Permission: endpoint.Public},
		func(ctx context.Context, caller *access.Principal, input *struct{ Body InvitationCode }) (organization.InvitationPreview, error) {
			return s.organizations.PreviewInvitation(ctx, caller.Now, input.Body.Code)
		})
	endpoint.Register(router, endpoint.Operation{ID: "createAccount", Route: "POST /accounts", Permission: endpoint.Public},
		func(ctx context.Context, caller *access.Principal, input *struct{ Body CreateAccountInput }) (SessionToken, error) {
			return s.CreateAccount(ctx, caller.Now, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "acceptInvitation", Route: "POST /me/memberships", Permission: endpoint.SignedIn},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body InvitationCode }) (SessionToken, error) {
			return s.AcceptInvitation(ctx, actor, input.Body.Code)
		})
}

func (s *Service) registerProfileRoutes(router *endpoint.Router) {
	tags := []string{"Profile"}
	endpoint.Register(router, endpoint.Operation{ID: "listMemberships", Route: "GET /me/memberships", Permission: endpoint.SignedIn, Tags: tags},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) (MembershipList, error) {
			return s.ListMemberships(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "selectOrganization", Route: "POST /me/organization", Permission: endpoint.SignedIn},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body OrganizationSelection }) (SessionToken, error) {
			return s.SelectOrganization(ctx, actor, input.Body.OrgID)
		})
	endpoint.Register(router, endpoint.Operation{ID: "getProfile", Route: "GET /me", Permission: access.UseProfile, Tags: tags},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) (Profile, error) {
			return s.GetProfile(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "setLanguage", Route: "PUT /me/language", Permission: access.UseProfile, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body LanguageInput }) (endpoint.Empty, error) {
			return endpoint.Empty{}, s.organizations.SetLanguage(ctx, actor, input.Body.Language)
		})
	endpoint.Register(router, endpoint.Operation{ID: "changePassword", Route: "PUT /me/password", Permission: endpoint.SignedIn},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body ChangePasswordInput }) (endpoint.Empty, error) {
			return endpoint.Empty{}, s.ChangePassword(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "changeEmail", Route: "PUT /me/email", Permission: endpoint.SignedIn, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body ChangeEmailInput }) (endpoint.Empty, error) {
			return endpoint.Empty{}, s.ChangeEmail(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "signOut", Route: "DELETE /me/session", Permission: endpoint.SignedIn},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) (endpoint.Empty, error) {
			return endpoint.Empty{}, s.SignOut(ctx, actor)
		})
}
