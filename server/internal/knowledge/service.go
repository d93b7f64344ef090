// Package knowledge manages the knowledge bank, safety acknowledgements and the onboarding checklist.
package knowledge

import (
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/realtime"
)

// The app's cache tags.
const (
	knowledgeTag        = "Knowledge"
	acknowledgementsTag = "Acknowledgements"
	onboardingTag       = "Onboarding"
)

// Service implements the package's use cases.
type Service struct {
	db *database.DB
}

// NewService creates the service.
func NewService(db *database.DB) *Service { return &Service{db: db} }

func publishToOrganization(query *gorm.DB, actor *access.Principal, tags ...string) error {
	return realtime.PublishChange(query, realtime.FormatRoom(realtime.OrganizationRoom, actor.OrgID), tags...)
}
