import { api, type EntryRestrictionInput, type Location, type RestrictEntryApiArg } from '@/services/api';
import type { OutboxKind } from '@/services/outbox';

export function isEntryRestricted(location: Location | undefined, now: number): boolean {
  return location?.restrictedEntryUntil !== undefined && Date.parse(location.restrictedEntryUntil) > now;
}

/** As on the server, an entry shortens or lifts only the restriction that its member saw. */
export function applyRestriction(location: Location, input: EntryRestrictionInput): Location {
  const { clientId, restrictedEntryUntil, note, replacedRestrictionId } = input;
  const isExtension =
    restrictedEntryUntil !== undefined && !isEntryRestricted(location, Date.parse(restrictedEntryUntil));
  if (replacedRestrictionId !== location.restrictionId && !isExtension) return location;
  return { ...location, restrictionId: clientId, restrictedEntryUntil, restrictedEntryNote: note };
}

export const entryRestrictionKind: OutboxKind<RestrictEntryApiArg, Location> = {
  name: 'entryRestriction',
  lane: 'records',
  send({ locationId, entryRestrictionInput: input }, { dispatch }) {
    const payload = { locationId, entryRestrictionInput: { ...input, sentAt: new Date().toISOString() } };
    return dispatch(api.endpoints.restrictEntry.initiate(payload, { track: false })).unwrap();
  },
  applyResult(_payload, changed, { dispatch }) {
    dispatch(
      api.util.updateQueryData('listLocations', undefined, (locations) =>
        locations.map((location) => (location.id === changed.id ? changed : location)),
      ),
    );
  },
};
