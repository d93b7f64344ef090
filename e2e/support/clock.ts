import type { Person } from '@/dev/accounts';
import type { ClockEventInput } from '@/services/api';

import type { Nursery } from './fixtures';

/** Adds the site "Tunnel gate" and returns its poster's code. */
export async function createSiteCode({ admin, areaId }: Nursery): Promise<string> {
  const createSiteInput = { clientId: crypto.randomUUID(), areaId, name: 'Tunnel gate' };
  const site = await admin.call('createSite', { createSiteInput });
  return (await admin.call('getSitePoster', { siteId: site.id })).code;
}

export function recordClockEvent(
  person: Person,
  kind: ClockEventInput['kind'],
  hoursAgo: number,
  overrides?: Partial<ClockEventInput>,
) {
  const at = new Date(Date.now() - hoursAgo * 3_600_000).toISOString();
  const clockEventInput = { clientId: crypto.randomUUID(), kind, at, sentAt: new Date().toISOString(), ...overrides };
  return person.call('recordClockEvent', { clockEventInput });
}

export async function listClockEvents(person: Person) {
  return (await person.call('getClockState', undefined)).events;
}
