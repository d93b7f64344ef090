package crop

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/realtime"
)

// Service implements the crop use cases. Its lock order is products, locations, batches by id, then sales' tables.
type Service struct {
	db    *database.DB
	sales SalesReconciler
}

// forShare keeps a product or location from being renamed or archived while a batch is put in it.
var forShare = clause.Locking{Strength: clause.LockingStrengthShare}

// NewService creates the service.
func NewService(db *database.DB) *Service { return &Service{db: db} }

// SetSalesReconciler registers the reconciler. Call it before serving.
func (s *Service) SetSalesReconciler(reconciler SalesReconciler) { s.sales = reconciler }

func (s *Service) publishChange(ctx context.Context, orgID uuid.UUID, tags ...string) error {
	return realtime.PublishChange(s.db.Use(ctx), realtime.FormatRoom(realtime.OrganizationRoom, orgID), tags...)
}

func (a *Archival) setArchived(actor *access.Principal, isArchived bool) {
	if !isArchived {
		*a = Archival{}
	} else if a.ArchivedAt == nil {
		*a = Archival{ArchivedAt: &actor.Now, ArchivedBy: &actor.MemberID}
	}
}

func areEqual[Value comparable](left, right *Value) bool {
	if left == nil || right == nil {
		return left == right
	}
	return *left == *right
}
