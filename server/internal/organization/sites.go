package organization

import (
	"context"
	"crypto/rand"
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
)

// Site is a place with a QR poster where members clock.
type Site struct {
	ID         uuid.UUID  `json:"id"`
	OrgID      uuid.UUID  `json:"-"`
	AreaID     uuid.UUID  `json:"areaId"`
	Name       string     `json:"name"`
	QRSecret   string     `json:"-" gorm:"column:qr_secret"`
	RotatedAt  *time.Time `json:"rotatedAt,omitempty"`
	ArchivedAt *time.Time `json:"archivedAt,omitempty"`
	ArchivedBy *uuid.UUID `json:"-"`
}

// SitePoster is a site with the payload of its current QR code.
type SitePoster struct {
	Site Site   `json:"site"`
	Code string `json:"code"`
}

// CreateSiteInput is the request to create a site.
type CreateSiteInput struct {
	ClientID uuid.UUID `json:"clientId"`
	AreaID   uuid.UUID `json:"areaId"`
	Name     string    `json:"name" maxLength:"80"`
}

// UpdateSiteInput is the request to edit, archive or restore a site.
type UpdateSiteInput struct {
	AreaID     uuid.UUID `json:"areaId"`
	Name       string    `json:"name" maxLength:"80"`
	IsArchived bool      `json:"isArchived"`
}

// RotateSiteCodeInput is the request to replace a site's QR code.
type RotateSiteCodeInput struct {
	ClientID uuid.UUID `json:"clientId"`
}

type siteRotation struct {
	ID            uuid.UUID
	OrgID         uuid.UUID
	SiteID        uuid.UUID
	RetiredSecret string
	ActorID       uuid.UUID
	At            time.Time
}

// ListSites returns every site, archived ones included, by name.
func (s *Service) ListSites(ctx context.Context, actor *access.Principal) (sites []Site, err error) {
	err = s.db.Use(ctx).Where("org_id = ?", actor.OrgID).Order("lower(name), id").Find(&sites).Error
	return sites, err
}

// GetSitePoster returns a site with its current code.
func (s *Service) GetSitePoster(ctx context.Context, actor *access.Principal, siteID uuid.UUID) (SitePoster, error) {
	site, err := database.Find[Site](s.db.Use(ctx), actor.OrgID, siteID)
	return site.buildPoster(), err
}

// CreateSite stores a new site with a random secret.
func (s *Service) CreateSite(ctx context.Context, actor *access.Principal, input CreateSiteInput) (Site, error) {
	name, err := apperror.TrimRequired("name", input.Name)
	if err != nil {
		return Site{}, err
	}
	site := Site{ID: input.ClientID, OrgID: actor.OrgID, AreaID: input.AreaID, Name: name, QRSecret: rand.Text()}
	_, err = database.CreateOnce(s.db.Use(ctx), actor.OrgID, site.ID, &site)
	return site, mapSiteError(err)
}

// UpdateSite edits, archives or restores a site.
func (s *Service) UpdateSite(ctx context.Context, actor *access.Principal, siteID uuid.UUID, input UpdateSiteInput) (Site, error) {
	query := s.db.Use(ctx)
	site, err := database.Find[Site](query, actor.OrgID, siteID)
	if err != nil {
		return Site{}, err
	}
	if site.Name, err = apperror.TrimRequired("name", input.Name); err != nil {
		return Site{}, err
	}
	site.AreaID = input.AreaID
	if !input.IsArchived {
		site.ArchivedAt, site.ArchivedBy = nil, nil
	} else if site.ArchivedAt == nil {
		site.ArchivedAt, site.ArchivedBy = &actor.Now, &actor.MemberID
	}
	return site, mapSiteError(query.Select("area_id", "name", "archived_at", "archived_by").Updates(&site).Error)
}

// RotateSiteCode gives a site a new secret, which invalidates its printed posters.
func (s *Service) RotateSiteCode(ctx context.Context, actor *access.Principal, siteID uuid.UUID, input RotateSiteCodeInput) (SitePoster, error) {
	var site Site
	err := s.db.Transact(ctx, func(ctx context.Context) (err error) {
		query := s.db.Use(ctx)
		if site, err = database.Lock[Site](query, actor.OrgID, siteID); err != nil {
			return err
		}
		rotation := siteRotation{ID: input.ClientID, OrgID: actor.OrgID, SiteID: siteID, RetiredSecret: site.QRSecret, ActorID: actor.MemberID, At: actor.Now}
		if isCreated, err := database.CreateOnce(query, actor.OrgID, rotation.ID, &rotation); !isCreated {
			return err
		}
		site.QRSecret, site.RotatedAt = rand.Text(), &actor.Now
		return query.Select("qr_secret", "rotated_at").Updates(&site).Error
	})
	return site.buildPoster(), err
}

func (s Site) buildPoster() SitePoster {
	return SitePoster{Site: s, Code: SiteCode{OrgID: s.OrgID, SiteID: s.ID}.format(s.QRSecret)}
}

func mapSiteError(err error) error {
	return database.MapConstraint(err, "sites_name_unique", apperror.ErrDuplicate.WithField("name"))
}
