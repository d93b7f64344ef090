package organization

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// siteSignatureBytes keeps the QR code coarse enough to scan from a weathered poster.
const siteSignatureBytes = 16

// SiteCode is a parsed QR payload of the form "org:<orgId>:site:<siteId>:<hmac>".
type SiteCode struct {
	OrgID     uuid.UUID
	SiteID    uuid.UUID
	signature string
}

// ParseSiteCode parses a QR payload without verifying it.
func ParseSiteCode(payload string) (code SiteCode, isSiteCode bool) {
	parts := strings.Split(payload, ":")
	if len(parts) != 5 || parts[0] != "org" || parts[2] != "site" {
		return SiteCode{}, false
	}
	orgID, orgErr := uuid.Parse(parts[1])
	siteID, siteErr := uuid.Parse(parts[3])
	return SiteCode{OrgID: orgID, SiteID: siteID, signature: parts[4]}, orgErr == nil && siteErr == nil
}

// IsSignedWith reports whether the code's HMAC was made with secret.
func (c SiteCode) IsSignedWith(secret string) bool {
	return hmac.Equal([]byte(c.signature), []byte(c.computeSignature(secret)))
}

// WasRetiredAfter reports whether the code was signed with a secret that a rotation replaced after the instant.
func (c SiteCode) WasRetiredAfter(query *gorm.DB, instant time.Time) (bool, error) {
	var secrets []string
	err := query.Model(&siteRotation{}).Where("site_id = ? AND at > ?", c.SiteID, instant).Pluck("retired_secret", &secrets).Error
	return slices.ContainsFunc(secrets, c.IsSignedWith), err
}

func (c SiteCode) format(secret string) string {
	return c.formatPrefix() + ":" + c.computeSignature(secret)
}

func (c SiteCode) formatPrefix() string {
	return "org:" + c.OrgID.String() + ":site:" + c.SiteID.String()
}

func (c SiteCode) computeSignature(secret string) string {
	hash := hmac.New(sha256.New, []byte(secret))
	hash.Write([]byte(c.formatPrefix()))
	return hex.EncodeToString(hash.Sum(nil)[:siteSignatureBytes])
}
