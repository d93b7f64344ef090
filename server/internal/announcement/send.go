package announcement

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/translation"
)

const (
	maxTitleLength = 160
	maxBodyLength  = 20_000
)

var errNoRecipients = apperror.Define(http.StatusUnprocessableEntity, "updates.no_recipients", "No member matches targetRoles and targetAreaIds")

// SendUpdateInput is the request to send an update.
type SendUpdateInput struct {
	ClientID      uuid.UUID          `json:"clientId"`
	Title         translation.Text   `json:"title"`
	Body          translation.Text   `json:"body"`
	TargetRoles   []access.Role      `json:"targetRoles" uniqueItems:"true" doc:"Empty means every role."`
	TargetAreaIDs database.UUIDArray `json:"targetAreaIds" maxItems:"200" doc:"Empty means every area; for a supervisor, each of their own."`
	RequiresAck   bool               `json:"requiresAck"`
	AllowsReply   bool               `json:"allowsReply"`
}

// Send stores an update with a receipt for each member who matches its filters now.
func (s *Service) Send(ctx context.Context, actor *access.Principal, input SendUpdateInput) (update Update, err error) {
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if update, err = buildUpdate(actor, input); err != nil {
			return err
		}
		isCreated, err := database.CreateOnce(query, actor.OrgID, update.ID, &update)
		if err != nil {
			return err
		}
		if !isCreated {
			return requireSender(actor, update)
		}
		if err := authorizeAreas(query, actor, update.TargetAreaIDs); err != nil {
			return err
		}
		recipientCount, err := createReceipts(query, actor, update)
		if err != nil {
			return err
		}
		if recipientCount == 0 {
			return errNoRecipients
		}
		if err := query.Model(&update).Update("recipient_count", recipientCount).Error; err != nil {
			return err
		}
		return refreshInboxes(query, actor)
	})
	return update, err
}

func buildUpdate(actor *access.Principal, input SendUpdateInput) (update Update, err error) {
	update = Update{
		ID: input.ClientID, OrgID: actor.OrgID, SenderID: actor.MemberID, TargetRoles: input.TargetRoles, TargetAreaIDs: input.TargetAreaIDs.Unique(),
		RequiresAck: input.RequiresAck, AllowsReply: input.AllowsReply, CreatedAt: actor.Now,
	}
	if len(update.TargetAreaIDs) == 0 && !actor.HasRole(access.Admin) {
		update.TargetAreaIDs = actor.AreaIDs
	}
	if update.Title, err = input.Title.TrimRequired("title", maxTitleLength); err != nil {
		return update, err
	}
	update.Body, err = input.Body.TrimRequired("body", maxBodyLength)
	return update, err
}

func authorizeAreas(query *gorm.DB, actor *access.Principal, areaIDs database.UUIDArray) error {
	if err := database.RequireAll(query, "areas", actor.OrgID, areaIDs); err != nil {
		return err
	}
	// A supervisor without areas must not fall through to "every area".
	if len(areaIDs) == 0 && !actor.HasRole(access.Admin) {
		return errNoRecipients
	}
	for _, areaID := range areaIDs {
		if !actor.Supervises(areaID) {
			return apperror.ErrForbidden
		}
	}
	return nil
}

// createReceipts leaves out the sender, and new starters, who have no Inbox yet.
func createReceipts(query *gorm.DB, actor *access.Principal, update Update) (recipientCount int64, err error) {
	recipients := query.Table("members").Select("org_id, ?::uuid, id, display_name, ?::timestamptz, true, ''", update.ID, update.CreatedAt).
		Where("org_id = ? AND active AND start_date <= ? AND id <> ?", actor.OrgID, actor.Today(), actor.MemberID)
	if len(update.TargetRoles) > 0 {
		recipients = recipients.Where("roles && ?", update.TargetRoles)
	}
	if len(update.TargetAreaIDs) > 0 {
		recipients = recipients.Where("area_ids && ?", update.TargetAreaIDs)
	}
	result := query.Exec("INSERT INTO update_receipts (org_id, update_id, member_id, display_name, created_at, is_open, reply) ?", recipients)
	return result.RowsAffected, result.Error
}
