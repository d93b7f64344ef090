package crop

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
)

// EntryRestrictionInput is the request to set or lift a location's "Do not enter until" time.
type EntryRestrictionInput struct {
	ClientID              uuid.UUID  `json:"clientId"`
	RestrictedEntryUntil  *time.Time `json:"restrictedEntryUntil,omitempty" doc:"Absent to lift the restriction."`
	IsFromDuration        bool       `json:"isFromDuration,omitempty" doc:"restrictedEntryUntil is the device's time plus a duration, so a slow device clock extends it."`
	ReplacedRestrictionID *uuid.UUID `json:"replacedRestrictionId,omitempty" doc:"The restrictionId that the member saw. Any other restriction can only be extended."`
	Note                  string     `json:"note,omitempty" maxLength:"200"`
	At                    *time.Time `json:"at,omitempty" doc:"When it was entered on the phone. Defaults to now."`
	SentAt                *time.Time `json:"sentAt,omitempty" doc:"The device's time at this attempt to send, which corrects for the skew of its clock."`
}

type entryRestriction struct {
	ID, OrgID, LocationID, MemberID uuid.UUID
	RestrictedEntryUntil            *time.Time
	Note                            string
	At                              time.Time
}

// RestrictEntry sets or lifts a location's restriction. It shortens or lifts only the one that the member saw.
func (s *Service) RestrictEntry(ctx context.Context, actor *access.Principal, locationID uuid.UUID, input EntryRestrictionInput) (location Location, err error) {
	restriction := entryRestriction{
		ID: input.ClientID, OrgID: actor.OrgID, LocationID: locationID, MemberID: actor.MemberID,
		RestrictedEntryUntil: input.correctEndTime(actor.Now), Note: strings.TrimSpace(input.Note),
		At: resolveEventTime(actor, correctSkew(input.At, input.SentAt, actor.Now)),
	}
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if location, err = database.Lock[Location](query, actor.OrgID, locationID); err != nil {
			return err
		}
		if isCreated, err := database.CreateOnce(query, actor.OrgID, restriction.ID, &restriction); !isCreated {
			return err
		}
		if !areEqual(input.ReplacedRestrictionID, location.RestrictionID) && !restriction.extends(location) {
			return nil
		}
		location.RestrictionID, location.RestrictedEntryUntil, location.RestrictedEntryNote = &restriction.ID, restriction.RestrictedEntryUntil, restriction.Note
		if err := query.Select("restriction_id", "restricted_entry_until", "restricted_entry_note").Updates(&location).Error; err != nil {
			return err
		}
		return s.publishChange(ctx, actor.OrgID, "Locations")
	})
	return location, err
}

// correctEndTime adds the minutes that the device's clock is slow. A fast clock never shortens a restriction.
func (input EntryRestrictionInput) correctEndTime(now time.Time) *time.Time {
	if !input.IsFromDuration || input.RestrictedEntryUntil == nil || input.SentAt == nil {
		return input.RestrictedEntryUntil
	}
	return new(input.RestrictedEntryUntil.Add(max(0, now.Sub(*input.SentAt).Round(time.Minute))))
}

func (r entryRestriction) extends(location Location) bool {
	return r.RestrictedEntryUntil != nil && (location.RestrictedEntryUntil == nil || r.RestrictedEntryUntil.After(*location.RestrictedEntryUntil))
}
