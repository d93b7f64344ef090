// Package notification stores the messages in a member's Inbox and pushes them to open apps.
package notification

import (
	"encoding/json"
	"slices"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/realtime"
)

// Kind identifies a notification as "<feature>.<name>". The reader's phone translates it.
type Kind string

// Parameters are the values of the translated message, and the ids of the record that it opens.
type Parameters map[string]any

var definedKinds []Kind

// DefineKind declares a kind. Call it at package level, so that the OpenAPI file lists it.
func DefineKind(kind Kind) Kind {
	definedKinds = append(definedKinds, kind)
	return kind
}

// Schema lists every defined kind.
func (Kind) Schema(huma.Registry) *huma.Schema {
	schema := &huma.Schema{Type: huma.TypeString}
	for _, kind := range slices.Sorted(slices.Values(definedKinds)) {
		schema.Enum = append(schema.Enum, string(kind))
	}
	return schema
}

// Notify stores a notification for each active recipient, in the query's transaction.
func Notify(query *gorm.DB, actor *access.Principal, recipientIDs []uuid.UUID, kind Kind, parameters Parameters) error {
	if len(recipientIDs) == 0 {
		return nil
	}
	encodedParameters, err := json.Marshal(parameters)
	if err != nil {
		return err
	}
	err = query.Exec(`INSERT INTO notifications (org_id, member_id, kind, parameters, created_at)
		SELECT org_id, id, ?, ?, ? FROM members WHERE org_id = ? AND id = ANY(?) AND active`,
		kind, string(encodedParameters), actor.Now, actor.OrgID, database.UUIDArray(recipientIDs)).Error
	if err != nil {
		return err
	}
	return realtime.PublishToMembers(query, recipientIDs, "notification", map[string]Kind{"kind": kind})
}
