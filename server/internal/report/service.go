// Package report summarizes stock changes, stock and labour for supervisors and admins.
package report

import (
	"embed"
	"net/http"

	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/translation"
)

const maxPeriodWeekCount = 104

// isInEffect selects the batch events that are neither a reversal nor reversed: a mistake never happened.
const isInEffect = `events.kind <> 'reversal' AND NOT EXISTS (SELECT FROM batch_events reversals WHERE reversals.reversed_event_id = events.id)`

var (
	errInvalidPeriod = apperror.Define(http.StatusUnprocessableEntity, "reports.invalid_period", "to must be on or after from, and at most limit weeks later")

	//go:embed messages.json
	messageFiles embed.FS
	messages     = translation.MustLoadCatalog(messageFiles, "messages.json")
)

// Period is an inclusive range of dates in the organization's time zone.
type Period struct {
	From calendar.Date `query:"from" required:"true"`
	To   calendar.Date `query:"to" required:"true"`
}

func (p Period) validate() error {
	if p.To < p.From || p.From.DaysUntil(p.To) >= 7*maxPeriodWeekCount {
		return errInvalidPeriod.WithField("to").WithParameters(apperror.Parameters{"limit": maxPeriodWeekCount})
	}
	return nil
}

// Service builds the reports. It only reads.
type Service struct {
	db *database.DB
}

// NewService creates the service.
func NewService(db *database.DB) *Service { return &Service{db: db} }
