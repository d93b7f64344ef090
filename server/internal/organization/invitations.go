package organization

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"embed"
	"errors"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/mail"
	"growbench/server/internal/realtime"
	"growbench/server/internal/translation"
)

const invitationLifetime = 7 * 24 * time.Hour

var (
	errInvalidInvitation = apperror.Define(http.StatusNotFound, "auth.invalid_invitation", "The invitation code is unknown, used or expired")
	errAlreadyMember     = apperror.Define(http.StatusConflict, "auth.already_member", "The account already has a member in this organization")
	errInactiveMember    = apperror.Define(http.StatusConflict, "admin.inactive_member", "A deactivated member cannot be invited")

	//go:embed messages.json
	messageFiles embed.FS
	messages     = translation.MustLoadCatalog(messageFiles, "messages.json")

	// codeNormalizer removes separators and maps digits to the base32 letters that they resemble.
	codeNormalizer = strings.NewReplacer("-", "", " ", "", "0", "O", "1", "I", "8", "B")
)

// InvitationInput is the request to invite a member.
type InvitationInput struct {
	Email string `json:"email,omitempty" format:"email" maxLength:"254"`
}

// BulkInvitationInput is the request to invite several members.
type BulkInvitationInput struct {
	MemberIDs database.UUIDArray `json:"memberIds" minItems:"1" maxItems:"5000"`
}

// Invitation is a newly issued invitation. Only the hash of its code is stored.
type Invitation struct {
	MemberID    uuid.UUID             `json:"memberId"`
	DisplayName string                `json:"displayName"`
	Language    *translation.Language `json:"language,omitempty"`
	Code        string                `json:"code"`
	ExpiresAt   time.Time             `json:"expiresAt"`
	MailStatus  string                `json:"mailStatus" enum:"none,queued,failed"`
}

// InvitationPreview tells the invited person what a code is for.
type InvitationPreview struct {
	OrganizationName string `json:"organizationName"`
	DisplayName      string `json:"displayName"`
}

func hashInvitationCode(code string) []byte {
	hash := sha256.Sum256([]byte(codeNormalizer.Replace(strings.ToUpper(code))))
	return hash[:]
}

// InviteMembers issues a single-use code for each member, in name order. It replaces the member's previous code.
func (s *Service) InviteMembers(ctx context.Context, actor *access.Principal, memberIDs database.UUIDArray) ([]Invitation, error) {
	query := s.db.Use(ctx)
	var members []Member
	if err := query.Where("org_id = ? AND id = ANY(?)", actor.OrgID, memberIDs).Order("display_name, id").Find(&members).Error; err != nil {
		return nil, err
	}
	if len(members) != len(memberIDs.Unique()) {
		return nil, apperror.ErrNotFound
	}
	issued, rows := make([]Invitation, len(members)), make([]invitation, len(members))
	for index, member := range members {
		if !member.Active {
			return nil, errInactiveMember
		}
		random := rand.Text()
		code, expiresAt := random[0:4]+"-"+random[4:8]+"-"+random[8:12], actor.Now.Add(invitationLifetime)
		issued[index] = Invitation{MemberID: member.ID, DisplayName: member.DisplayName, Language: member.Language, Code: code, ExpiresAt: expiresAt, MailStatus: "none"}
		rows[index] = invitation{MemberID: member.ID, OrgID: member.OrgID, CodeHash: hashInvitationCode(code), ExpiresAt: expiresAt}
	}
	return issued, query.Clauses(clause.OnConflict{UpdateAll: true}).Create(&rows).Error
}

// InviteMember issues one invitation, and mails it when there is an address.
func (s *Service) InviteMember(ctx context.Context, actor *access.Principal, memberID uuid.UUID, input InvitationInput) (Invitation, error) {
	invitations, err := s.InviteMembers(ctx, actor, database.UUIDArray{memberID})
	if err != nil {
		return Invitation{}, err
	}
	issued := invitations[0]
	if input.Email == "" {
		return issued, nil
	}
	issued.MailStatus = "queued"
	if err := s.mailInvitation(ctx, actor, issued, input.Email); err != nil {
		slog.Warn("invitation mail not enqueued", "memberId", memberID, "error", err)
		issued.MailStatus = "failed"
	}
	return issued, nil
}

func (s *Service) mailInvitation(ctx context.Context, actor *access.Principal, issued Invitation, address string) error {
	employer, err := s.Get(ctx, actor.OrgID)
	if err != nil {
		return err
	}
	language := employer.DefaultLanguage
	if issued.Language != nil {
		language = *issued.Language
	}
	placeholders := []string{"{name}", issued.DisplayName, "{organization}", employer.Name, "{code}", issued.Code}
	return s.enqueueMail(ctx, mail.Message{
		To:      address,
		Subject: messages.Format(language, "invitationSubject", placeholders...),
		Body:    messages.Format(language, "invitationBody", placeholders...),
	})
}

// PreviewInvitation returns who a valid code is for.
func (s *Service) PreviewInvitation(ctx context.Context, now time.Time, code string) (preview InvitationPreview, err error) {
	err = s.db.Use(ctx).Table("invitations").Select("organizations.name AS organization_name, members.display_name").
		Joins("JOIN members ON members.id = invitations.member_id").
		Joins("JOIN organizations ON organizations.id = invitations.org_id").
		Where("code_hash = ? AND expires_at > ?", hashInvitationCode(code), now).Take(&preview).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return preview, errInvalidInvitation.WithField("code")
	}
	return preview, err
}

// ConsumeInvitation uses up a code and returns its member, locked and unlinked, with the account that it had.
// The caller must call LinkAccount in the same transaction.
func ConsumeInvitation(query *gorm.DB, now time.Time, code string) (member Member, previousAccountID *uuid.UUID, err error) {
	var consumed invitation
	result := query.Clauses(clause.Returning{}).Where("code_hash = ? AND expires_at > ?", hashInvitationCode(code), now).Delete(&consumed)
	if result.Error != nil {
		return member, nil, result.Error
	}
	if result.RowsAffected == 0 {
		return member, nil, errInvalidInvitation.WithField("code")
	}
	if member, err = database.Lock[Member](query, consumed.OrgID, consumed.MemberID); err != nil {
		return member, nil, err
	}
	if member.UserID == nil {
		return member, nil, nil
	}
	if err := query.Model(&Member{}).Where("id = ?", member.ID).Update("user_id", nil).Error; err != nil {
		return member, nil, err
	}
	return member, member.UserID, realtime.Disconnect(query, realtime.FormatRoom(realtime.MemberRoom, member.ID))
}

// LinkAccount gives the member to the account.
func LinkAccount(query *gorm.DB, memberID, accountID uuid.UUID) error {
	err := query.Model(&Member{}).Where("id = ?", memberID).Update("user_id", accountID).Error
	return database.MapConstraint(err, "members_account_unique", errAlreadyMember)
}
