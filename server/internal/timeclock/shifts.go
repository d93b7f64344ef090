package timeclock

import (
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/calendar"
)

// MaxShiftDuration is the length above which a shift needs a supervisor's attention.
const MaxShiftDuration = 14 * time.Hour

// ClockShift is an in→out pair, or a single event without its counterpart, which counts 0 minutes.
type ClockShift struct {
	MemberID uuid.UUID     `json:"memberId"`
	WorkDate calendar.Date `json:"workDate" doc:"The local date of the first event."`
	In       *ClockEvent   `json:"in,omitempty"`
	Out      *ClockEvent   `json:"out,omitempty"`
	Minutes  int           `json:"minutes"`
	IsOpen   bool          `json:"isOpen" doc:"The in is the member's latest event."`
}

// IsComplete reports whether the shift has both events. An open shift and an unpaired event are incomplete.
func (s ClockShift) IsComplete() bool { return s.In != nil && s.Out != nil }

// IsTooLong reports whether the shift lasted over MaxShiftDuration, or has been open that long at now.
func (s ClockShift) IsTooLong(now time.Time) bool {
	if s.IsOpen {
		return IsOverdue(s.In.At, now)
	}
	return time.Duration(s.Minutes)*time.Minute > MaxShiftDuration
}

// ListEvents returns the shift's one or two events in order.
func (s ClockShift) ListEvents() (events []ClockEvent) {
	for _, event := range []*ClockEvent{s.In, s.Out} {
		if event != nil {
			events = append(events, *event)
		}
	}
	return events
}

// IsOverdue reports whether a shift that began at start has been open for over MaxShiftDuration at now.
func IsOverdue(start, now time.Time) bool { return measureDuration(start, now) > MaxShiftDuration }

// PairShifts derives the shifts of one member from events that are not voided, in order of time and then arrival.
func PairShifts(events []ClockEvent, zone *time.Location) (shifts []ClockShift) {
	for index := 0; index < len(events); index++ {
		event := &events[index]
		shift := ClockShift{MemberID: event.MemberID, WorkDate: calendar.DateOf(event.At, zone)}
		switch {
		case event.Kind == KindOut:
			shift.Out = event
		case index == len(events)-1:
			shift.In, shift.IsOpen = event, true
		case events[index+1].Kind == KindIn:
			shift.In = event
		default:
			index++
			shift.In, shift.Out = event, &events[index]
			shift.Minutes = int(measureDuration(shift.In.At, shift.Out.At).Minutes())
		}
		shifts = append(shifts, shift)
	}
	return shifts
}

// SumMinutes returns the worked minutes of the shifts.
func SumMinutes(shifts []ClockShift) (totalMin int) {
	for _, shift := range shifts {
		totalMin += shift.Minutes
	}
	return totalMin
}

// measureDuration drops the seconds of both times, so that the figures on screen add up.
func measureDuration(start, end time.Time) time.Duration {
	return end.Truncate(time.Minute).Sub(start.Truncate(time.Minute))
}
