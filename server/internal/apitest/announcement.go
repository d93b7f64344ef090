package apitest

import (
	"github.com/google/uuid"

	"growbench/server/internal/announcement"
)

// BuildUpdateBody returns an update to everyone that requires an acknowledgement and allows a reply.
func BuildUpdateBody(overrides ...Body) Body {
	return Merge(Body{
		"clientId": uuid.New(), "title": Body{"en": "Frost tonight"}, "body": Body{"en": "Close the tunnels."},
		"targetRoles": []string{}, "targetAreaIds": []uuid.UUID{}, "requiresAck": true, "allowsReply": true,
	}, overrides...)
}

// SendUpdate sends an update as the member.
func (m *Member) SendUpdate(overrides ...Body) announcement.Update {
	return Decode[announcement.Update](m.Post("/sent-updates", BuildUpdateBody(overrides...)))
}
