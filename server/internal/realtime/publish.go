// Package realtime delivers events to Socket.IO rooms on every server instance, through PostgreSQL NOTIFY.
package realtime

import (
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/database"
)

const notifyChannel = "growbench_realtime"

// message must stay under NOTIFY's limit of 8,000 bytes, so payloads carry ids and no user text.
type message struct {
	Room       string `json:"room"`
	Event      string `json:"event,omitempty"`
	Payload    any    `json:"payload,omitempty"`
	Disconnect bool   `json:"disconnect,omitempty"`
}

// FormatRoom returns the name of a room, such as "thread:<id>".
func FormatRoom(kind string, id uuid.UUID) string { return kind + ":" + id.String() }

// Room kinds that a socket joins when it connects.
const (
	OrganizationRoom = "organization"
	MemberRoom       = "member"
	SessionRoom      = "session"
)

// Publish emits an event to a room when the query's transaction commits.
func Publish(query *gorm.DB, room, event string, payload any) error {
	return notify(query, message{Room: room, Event: event, Payload: payload})
}

// PublishChange makes the phones in a room refetch the queries with these cache tags.
func PublishChange(query *gorm.DB, room string, tags ...string) error {
	return Publish(query, room, "data:changed", map[string][]string{"tags": tags})
}

// Disconnect closes the connections in a room on commit. Clients reconnect, and are authorized again.
func Disconnect(query *gorm.DB, room string) error {
	return notify(query, message{Room: room, Disconnect: true})
}

func notify(query *gorm.DB, content message) error {
	encoded, err := json.Marshal(content)
	if err != nil {
		return err
	}
	return query.Exec("SELECT pg_notify(?, ?)", notifyChannel, string(encoded)).Error
}

// PublishToMembers emits one event to each member's room, in one statement.
func PublishToMembers(query *gorm.DB, memberIDs []uuid.UUID, event string, payload any) error {
	encoded, err := json.Marshal(message{Event: event, Payload: payload})
	if err != nil {
		return err
	}
	return query.Exec(`SELECT pg_notify(?, jsonb_set(?::jsonb, '{room}', to_jsonb(?::text || member_id))::text) FROM unnest(?::uuid[]) AS member_id`,
		notifyChannel, string(encoded), MemberRoom+":", database.UUIDArray(memberIDs)).Error
}
