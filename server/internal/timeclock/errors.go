package timeclock

import (
	"net/http"

	"growbench/server/internal/apperror"
)

// The problems of this package.
var (
	ErrAlreadyClockedIn = apperror.Define(http.StatusConflict, "clock.already_clocked_in", "Already clocked in")
	ErrNotClockedIn     = apperror.Define(http.StatusConflict, "clock.not_clocked_in", "An out event needs the latest event to be an in")
	ErrFutureTime       = apperror.Define(http.StatusUnprocessableEntity, "clock.future_time", "The time is over 2 minutes ahead of the server")
	ErrForeignCode      = apperror.Define(http.StatusUnprocessableEntity, "clock.foreign_code", "The code belongs to another organization")
	ErrInvalidCode      = apperror.Define(http.StatusUnprocessableEntity, "clock.invalid_code", "The code was not a valid site code at the time of the event")
	ErrInvalidBadge     = apperror.Define(http.StatusUnprocessableEntity, "clock.invalid_badge", "The badge was not the member's valid badge at the time of the event")
	ErrOwnTime          = apperror.Define(http.StatusForbidden, "clock.own_time", "A member cannot correct or resolve their own clock events")
	ErrEmptyCorrection  = apperror.Define(http.StatusUnprocessableEntity, "clock.empty_correction", "A correction needs voidEventIds or addEvents")
	ErrUnpairedEvent    = apperror.Define(http.StatusConflict, "clock.unpaired_event", "An unpaired event is resolved only by a correction")
)
