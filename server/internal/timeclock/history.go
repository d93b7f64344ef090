package timeclock

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

type shiftKey struct {
	inID, outID uuid.UUID
	isOpen      bool
}

// rewriteHistory runs write, which adds or voids the member's events at the instants, and returns the work dates that changed.
// It updates the "unpaired" flags and calls the listener. It needs the member's lock.
func (s *Service) rewriteHistory(ctx context.Context, actor *access.Principal, memberID uuid.UUID, instants []time.Time, write func() error) ([]calendar.Date, error) {
	query := s.db.Use(ctx)
	start, end := slices.MinFunc(instants, time.Time.Compare), slices.MaxFunc(instants, time.Time.Compare).Add(time.Microsecond)
	loadWindow := func() ([]ClockShift, error) {
		events, err := loadEvents(query, actor.OrgID, database.UUIDArray{memberID}, start, end, false)
		return PairShifts(events, actor.Zone), err
	}
	oldShifts, err := loadWindow()
	if err != nil {
		return nil, err
	}
	if err := write(); err != nil {
		return nil, err
	}
	newShifts, err := loadWindow()
	if err != nil {
		return nil, err
	}
	// A shift that the window cuts in half looks the same in both lists, so it is in neither difference.
	addedShifts, removedShifts := subtractShifts(newShifts, oldShifts), subtractShifts(oldShifts, newShifts)
	if err := updateUnpairedFlags(query, addedShifts); err != nil {
		return nil, err
	}
	var workDates []calendar.Date
	for _, shift := range slices.Concat(addedShifts, removedShifts) {
		workDates = append(workDates, shift.WorkDate)
	}
	slices.Sort(workDates)
	workDates = slices.Compact(workDates)
	return workDates, s.notifyListener(ctx, actor, memberID, workDates...)
}

func subtractShifts(shifts, excluded []ClockShift) []ClockShift {
	excludedKeys := map[shiftKey]bool{}
	for _, shift := range excluded {
		excludedKeys[shift.getKey()] = true
	}
	return slices.DeleteFunc(slices.Clone(shifts), func(shift ClockShift) bool { return excludedKeys[shift.getKey()] })
}

func updateUnpairedFlags(query *gorm.DB, shifts []ClockShift) error {
	var staleIDs database.UUIDArray
	for _, shift := range shifts {
		isUnpaired := !shift.IsComplete() && !shift.IsOpen
		for _, event := range shift.ListEvents() {
			if event.HasFlag(FlagUnpaired) != isUnpaired {
				staleIDs = append(staleIDs, event.ID)
			}
		}
	}
	if len(staleIDs) == 0 {
		return nil
	}
	return query.Exec(`UPDATE clock_events
		SET flags = CASE WHEN 'unpaired' = ANY(flags) THEN array_remove(flags, 'unpaired') ELSE array_append(flags, 'unpaired') END
		WHERE id = ANY(?)`, staleIDs).Error
}

func (s ClockShift) getKey() shiftKey {
	key := shiftKey{isOpen: s.IsOpen}
	if s.In != nil {
		key.inID = s.In.ID
	}
	if s.Out != nil {
		key.outID = s.Out.ID
	}
	return key
}
