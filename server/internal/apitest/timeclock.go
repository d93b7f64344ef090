package apitest

import (
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/organization"
	"growbench/server/internal/timeclock"
)

// CreateSite adds a site with a unique name in the default area, and returns it with its code.
func (o *Organization) CreateSite(overrides ...Body) organization.SitePoster {
	o.Server.t.Helper()
	body := Merge(Body{"clientId": uuid.New(), "areaId": o.AreaID, "name": "Gate " + uuid.NewString()}, overrides...)
	site := Decode[organization.Site](o.Admin.Post("/sites", body))
	return Decode[organization.SitePoster](o.Admin.Get("/sites/" + site.ID.String() + "/poster"))
}

// BuildClockBody returns a manual event at the server's current time, from a phone whose clock is right.
func (s *Server) BuildClockBody(kind timeclock.Kind, overrides ...Body) Body {
	return Merge(Body{"clientId": uuid.New(), "kind": kind, "at": s.Now(), "sentAt": s.Now()}, overrides...)
}

// SendClockEvent sends an event for the member without moving the server's clock.
func (m *Member) SendClockEvent(kind timeclock.Kind, overrides ...Body) Response {
	return m.Post("/clock-events", m.Server.BuildClockBody(kind, overrides...))
}

// RecordClockEvent stores an event at a local time such as "2027-02-01 07:00".
// The server's clock advances to that time when it is later; an earlier time makes the event a late one.
func (m *Member) RecordClockEvent(kind timeclock.Kind, localTime string, overrides ...Body) timeclock.ClockEvent {
	m.Server.t.Helper()
	at := ParseLocalTime(localTime)
	if at.After(m.Server.Now()) {
		m.Server.SetNow(at)
	}
	return Decode[timeclock.ClockEvent](m.SendClockEvent(kind, Merge(Body{"at": at}, overrides...)))
}

// RecordShift stores an "in" and an "out" with RecordClockEvent.
func (m *Member) RecordShift(localStart, localEnd string) (in, out timeclock.ClockEvent) {
	m.Server.t.Helper()
	return m.RecordClockEvent(timeclock.KindIn, localStart), m.RecordClockEvent(timeclock.KindOut, localEnd)
}

// BuildAddedEvent returns an item of a correction's addEvents.
func BuildAddedEvent(kind timeclock.Kind, at time.Time) Body {
	return Body{"clientId": uuid.New(), "kind": kind, "at": at}
}

// BuildCorrectionBody returns a correction with a reason.
func BuildCorrectionBody(voidEventIDs []uuid.UUID, addEvents ...Body) Body {
	return Body{"reason": "Forgot to scan", "voidEventIds": append([]uuid.UUID{}, voidEventIDs...), "addEvents": append([]Body{}, addEvents...)}
}

// CorrectClockEvents sends the supervisor's correction of another member's events.
func (m *Member) CorrectClockEvents(memberID uuid.UUID, voidEventIDs []uuid.UUID, addEvents ...Body) Response {
	return m.Post("/members/"+memberID.String()+"/clock-corrections", BuildCorrectionBody(voidEventIDs, addEvents...))
}

// IssueBadge returns the member's valid badge.
func (o *Organization) IssueBadge(memberID uuid.UUID) timeclock.Badge {
	o.Server.t.Helper()
	return Decode[[]timeclock.Badge](o.Admin.Post("/badges", Body{"memberIds": []uuid.UUID{memberID}}))[0]
}
