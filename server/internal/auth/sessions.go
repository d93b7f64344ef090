package auth

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/realtime"
)

const (
	sessionLifetime = 90 * 24 * time.Hour
	// lastUsePrecision spares most requests a write.
	lastUsePrecision = time.Hour
)

type session struct {
	ID         uuid.UUID
	AccountID  uuid.UUID
	LastUsedAt time.Time
}

// CreateSession starts a session and returns its token. memberID is uuid.Nil until an organization is selected.
func (s *Service) CreateSession(ctx context.Context, accountID, memberID uuid.UUID) (string, error) {
	created := session{ID: uuid.New(), AccountID: accountID, LastUsedAt: s.clock(ctx)}
	if err := s.db.Use(ctx).Create(&created).Error; err != nil {
		return "", err
	}
	return s.tokens.sign(created.ID, memberID)
}

// Authenticate resolves a token with one query, so that revocations and role changes apply to the next request.
func (s *Service) Authenticate(ctx context.Context, token string) (*access.Principal, error) {
	claims, err := s.tokens.verify(token)
	if err != nil {
		return nil, apperror.ErrUnauthenticated
	}
	principal := &access.Principal{Now: s.clock(ctx), SessionID: claims.SessionID, MemberID: claims.MemberID, Zone: time.UTC}
	lastUsedAt, err := loadPrincipal(s.db.Use(ctx), principal)
	if errors.Is(err, sql.ErrNoRows) || (err == nil && principal.Now.Sub(lastUsedAt) > sessionLifetime) {
		return nil, apperror.ErrUnauthenticated
	}
	if err == nil && principal.Now.Sub(lastUsedAt) > lastUsePrecision {
		err = s.db.Use(ctx).Model(&session{}).Where("id = ?", principal.SessionID).Update("last_used_at", principal.Now).Error
	}
	return principal, err
}

func loadPrincipal(query *gorm.DB, principal *access.Principal) (lastUsedAt time.Time, err error) {
	if principal.MemberID == uuid.Nil {
		err = query.Raw("SELECT account_id, last_used_at FROM sessions WHERE id = ?", principal.SessionID).Row().Scan(&principal.AccountID, &lastUsedAt)
		return lastUsedAt, err
	}
	var zoneName string
	err = query.Raw(`SELECT s.account_id, s.last_used_at, m.org_id, m.display_name, m.roles, m.area_ids, m.start_date,
			coalesce(m.language, o.default_language), o.default_language, o.modules, o.time_zone, o.week_starts_on
		FROM sessions s JOIN members m ON m.user_id = s.account_id JOIN organizations o ON o.id = m.org_id
		WHERE s.id = ? AND m.id = ? AND m.active`, principal.SessionID, principal.MemberID).
		Row().Scan(&principal.AccountID, &lastUsedAt, &principal.OrgID, &principal.DisplayName, &principal.Roles, &principal.AreaIDs, &principal.StartDate,
		&principal.Language, &principal.DefaultLanguage, &principal.Modules, &zoneName, &principal.WeekStartsOn)
	if err != nil {
		return lastUsedAt, err
	}
	principal.Zone, err = calendar.LoadZone(zoneName)
	return lastUsedAt, err
}

// SignOut ends the caller's session.
func (s *Service) SignOut(ctx context.Context, actor *access.Principal) error {
	return revokeSessions(s.db.Use(ctx), "id = ?", actor.SessionID)
}

func revokeSessions(query *gorm.DB, condition string, arguments ...any) error {
	var revoked []session
	if err := query.Clauses(clause.Returning{}).Where(condition, arguments...).Delete(&revoked).Error; err != nil {
		return err
	}
	for _, revokedSession := range revoked {
		if err := realtime.Disconnect(query, realtime.FormatRoom(realtime.SessionRoom, revokedSession.ID)); err != nil {
			return err
		}
	}
	return nil
}
