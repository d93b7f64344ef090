package discussion

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/realtime"
)

// RoomKind names the Socket.IO rooms "thread:<id>".
const RoomKind = "thread"

// Service implements the package's use cases.
type Service struct {
	db *database.DB
}

// NewService creates the service.
func NewService(db *database.DB) *Service { return &Service{db: db} }

// AuthorizeRoom lets those who can read a thread follow it live.
func (s *Service) AuthorizeRoom(ctx context.Context, actor *access.Principal, threadID uuid.UUID) error {
	if err := actor.Require(access.ReadCrop); err != nil {
		return err
	}
	_, err := database.Find[thread](s.db.Use(ctx), actor.OrgID, threadID)
	return err
}

// findSubject answers 404 for a record outside the organization. context_id names either table, so no foreign key does.
func findSubject(query *gorm.DB, orgID uuid.UUID, record ThreadContext) (ThreadSubject, error) {
	if record.ContextType == "location" {
		return database.Find[ThreadSubject](query.Table("locations").Select("name AS title, code"), orgID, record.ContextID)
	}
	var subject ThreadSubject
	err := query.Table("batches").Select("trim(products.name || ' ' || products.size) AS title, batches.code, products.icon_name").
		Joins("JOIN products ON products.id = batches.product_id").
		Where("batches.org_id = ? AND batches.id = ?", orgID, record.ContextID).Take(&subject).Error
	return subject, err
}

func selectThread(query *gorm.DB, orgID uuid.UUID, record ThreadContext) *gorm.DB {
	return query.Table("threads").Where("org_id = ? AND context_type = ? AND context_id = ?", orgID, record.ContextType, record.ContextID)
}

// changeThread runs change in a transaction that holds the lock on the record's thread, which it starts if needed.
// Every write takes this lock first, so sequences and unread counts stay exact.
func (s *Service) changeThread(ctx context.Context, actor *access.Principal, record ThreadContext, change func(*gorm.DB, thread, ThreadSubject) error) error {
	return s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		subject, err := findSubject(query, actor.OrgID, record)
		if err != nil {
			return err
		}
		id := uuid.New()
		started := thread{ID: id, OrgID: actor.OrgID, ThreadContext: record, ExternalID: realtime.FormatRoom(RoomKind, id)}
		if err := query.Clauses(clause.OnConflict{DoNothing: true}).Create(&started).Error; err != nil {
			return err
		}
		var locked thread
		if err := selectThread(query, actor.OrgID, record).Clauses(database.ForUpdate).Take(&locked).Error; err != nil {
			return err
		}
		return change(query, locked, subject)
	})
}

// refreshInboxes makes the members' phones fetch their threads and unread counts again.
func refreshInboxes(query *gorm.DB, memberIDs ...uuid.UUID) error {
	return realtime.PublishToMembers(query, memberIDs, "data:changed", map[string][]string{"tags": {threadsTag}})
}
