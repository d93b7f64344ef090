package auth

import (
	"context"
	"net/http"
	"regexp"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
)

var (
	errUsernameTaken   = apperror.Define(http.StatusConflict, "auth.username_taken", "Another account has this username")
	errInvalidUsername = apperror.Define(http.StatusUnprocessableEntity, "auth.invalid_username", "username must be 3 to 40 letters, digits, dots, hyphens or underscores")

	usernamePattern = regexp.MustCompile(`^[\p{L}\p{N}._-]+$`)
)

func isValidUsername(username string) bool {
	length := utf8.RuneCountInString(username)
	return length >= 3 && length <= 40 && usernamePattern.MatchString(username)
}

// Account is a sign-in identity, which may have a member in several organizations.
type Account struct {
	ID           uuid.UUID `json:"id"`
	Username     string    `json:"username"`
	Email        *string   `json:"email,omitempty"`
	PasswordHash string    `json:"-"`
	CreatedAt    time.Time `json:"-"`
}

// CreateAccountInput is the request to redeem an invitation with a new account.
type CreateAccountInput struct {
	Code     string  `json:"code" maxLength:"40"`
	Username string  `json:"username" maxLength:"100"`
	Password string  `json:"password" maxLength:"200"`
	Email    *string `json:"email,omitempty" format:"email" maxLength:"254"`
}

// ChangePasswordInput is the request to change the caller's password.
type ChangePasswordInput struct {
	CurrentPassword string `json:"currentPassword" maxLength:"200"`
	NewPassword     string `json:"newPassword" maxLength:"200"`
}

// ChangeEmailInput is the request to change or remove the caller's email address.
type ChangeEmailInput struct {
	CurrentPassword string  `json:"currentPassword" maxLength:"200"`
	Email           *string `json:"email,omitempty" format:"email" maxLength:"254"`
}

// SessionToken is a bearer token.
type SessionToken struct {
	Token string `json:"token"`
}

func normalizeUsername(username string) string {
	return strings.ToLower(norm.NFC.String(strings.TrimSpace(username)))
}

// CreateAccount redeems an invitation with a new account, and signs it in to that organization.
func (s *Service) CreateAccount(ctx context.Context, now time.Time, input CreateAccountInput) (result SessionToken, err error) {
	// Checking the code first keeps anonymous callers from spending time in bcrypt.
	if _, err := s.organizations.PreviewInvitation(ctx, now, input.Code); err != nil {
		return result, err
	}
	account := Account{ID: uuid.New(), Username: normalizeUsername(input.Username), Email: input.Email, CreatedAt: now}
	if !isValidUsername(account.Username) {
		return result, errInvalidUsername.WithField("username")
	}
	if account.PasswordHash, err = s.hashPassword("password", input.Password); err != nil {
		return result, err
	}
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		member, err := takeInvitedMember(query, now, input.Code, account.ID)
		if err != nil {
			return err
		}
		if err := query.Create(&account).Error; err != nil {
			return database.MapConstraint(err, "accounts_username_unique", errUsernameTaken.WithField("username"))
		}
		if err := organization.LinkAccount(query, member.ID, account.ID); err != nil {
			return err
		}
		result.Token, err = s.CreateSession(ctx, account.ID, member.ID)
		return err
	})
	return result, err
}

// AcceptInvitation links the invited member to the caller's account and selects that organization.
func (s *Service) AcceptInvitation(ctx context.Context, actor *access.Principal, code string) (result SessionToken, err error) {
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		member, err := takeInvitedMember(s.db.Use(ctx), actor.Now, code, actor.AccountID)
		if err != nil {
			return err
		}
		if result.Token, err = s.tokens.sign(actor.SessionID, member.ID); err != nil {
			return err
		}
		return organization.LinkAccount(s.db.Use(ctx), member.ID, actor.AccountID)
	})
	return result, err
}

// takeInvitedMember unlinks the member from its previous account, whose username is released if it has no member left.
func takeInvitedMember(query *gorm.DB, now time.Time, code string, newAccountID uuid.UUID) (organization.Member, error) {
	member, previousAccountID, err := organization.ConsumeInvitation(query, now, code)
	if err != nil || previousAccountID == nil || *previousAccountID == newAccountID {
		return member, err
	}
	release := query.Model(&Account{}).Where("id = ? AND NOT EXISTS (SELECT FROM members WHERE user_id = accounts.id)", previousAccountID).
		Updates(map[string]any{"username": nil, "email": nil})
	if release.Error != nil || release.RowsAffected == 0 {
		return member, release.Error
	}
	return member, revokeSessions(query, "account_id = ?", previousAccountID)
}

// ChangePassword replaces the caller's password and ends their other sessions.
func (s *Service) ChangePassword(ctx context.Context, actor *access.Principal, input ChangePasswordInput) error {
	if err := s.confirmPassword(ctx, actor, input.CurrentPassword); err != nil {
		return err
	}
	passwordHash, err := s.hashPassword("newPassword", input.NewPassword)
	if err != nil {
		return err
	}
	return s.storePassword(ctx, actor.AccountID, passwordHash, actor.SessionID)
}

// ChangeEmail replaces the caller's email address. Reset links sent to the old address stop working.
func (s *Service) ChangeEmail(ctx context.Context, actor *access.Principal, input ChangeEmailInput) error {
	if err := s.confirmPassword(ctx, actor, input.CurrentPassword); err != nil {
		return err
	}
	return s.db.Transact(ctx, func(ctx context.Context) error {
		if err := s.db.Use(ctx).Where("account_id = ?", actor.AccountID).Delete(&passwordReset{}).Error; err != nil {
			return err
		}
		return s.db.Use(ctx).Model(&Account{}).Where("id = ?", actor.AccountID).Update("email", input.Email).Error
	})
}

func (s *Service) confirmPassword(ctx context.Context, actor *access.Principal, password string) error {
	account, err := s.getAccount(ctx, actor.AccountID)
	if err == nil {
		err = s.verifyPassword(ctx, account.Username, account.PasswordHash, password)
	}
	if err != nil {
		return apperror.Convert(err).WithField("currentPassword")
	}
	return nil
}

func (s *Service) storePassword(ctx context.Context, accountID uuid.UUID, passwordHash string, keptSessionID uuid.UUID) error {
	return s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if err := query.Model(&Account{}).Where("id = ?", accountID).Update("password_hash", passwordHash).Error; err != nil {
			return err
		}
		for _, credential := range []any{&passwordReset{}, &authorizationCode{}} {
			if err := query.Where("account_id = ?", accountID).Delete(credential).Error; err != nil {
				return err
			}
		}
		return revokeSessions(query, "account_id = ? AND id <> ?", accountID, keptSessionID)
	})
}

func (s *Service) getAccount(ctx context.Context, accountID uuid.UUID) (account Account, err error) {
	err = s.db.Use(ctx).Where("id = ?", accountID).Take(&account).Error
	return account, err
}
