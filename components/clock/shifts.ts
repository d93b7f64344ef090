import type { ClockEvent } from '@/services/api';
import { getDateInZone, type Instant } from '@/utils/dates';

import type { ClockPayload } from './clockEventKind';
import { parseSiteCode } from './codes';

const MINUTE_MS = 60_000;
const MAX_SHIFT_MIN = 14 * 60;

export type ClockKind = ClockEvent['kind'];
export type KnownEvent = Pick<ClockEvent, 'id' | 'kind' | 'at' | 'siteId'>;

/** Drops the seconds of both times, as the server does. */
export function countMinutes(start: Instant, end: Instant): number {
  const toMinute = (instant: Instant) => Math.floor(new Date(instant).getTime() / MINUTE_MS);
  return Math.max(0, toMinute(end) - toMinute(start));
}

/** Queued events come last whatever their times, which the server has yet to correct for skew. */
export function appendQueuedEvents(storedEvents: KnownEvent[], payloads: ClockPayload[]): KnownEvent[] {
  const queuedEvents = payloads
    .filter(({ memberId, clientId }) => !memberId && !storedEvents.some(({ id }) => id === clientId))
    .map(({ clientId, kind, at, code = '' }) => ({ id: clientId, kind, at, siteId: parseSiteCode(code)?.id }));
  return [...storedEvents, ...queuedEvents];
}

export function isOverdue(shiftStart: string, now: number): boolean {
  return countMinutes(shiftStart, now) > MAX_SHIFT_MIN;
}

/** Reports whether clocking must first ask if the open shift ends now. */
export function needsFinishQuestion(shiftStart: string, now: number, timeZone: string): boolean {
  return isOverdue(shiftStart, now) || getDateInZone(shiftStart, timeZone) < getDateInZone(now, timeZone);
}

/** Returns the minutes of the shifts that began on or after `firstDate`. An open one counts until it is overdue. */
export function sumMinutesSince(events: KnownEvent[], firstDate: string, now: number, timeZone: string): number {
  return events.reduce((totalMin, event, index) => {
    if (event.kind === 'out' || getDateInZone(event.at, timeZone) < firstDate) return totalMin;
    const next = events[index + 1];
    if (next) return totalMin + (next.kind === 'out' ? countMinutes(event.at, next.at) : 0);
    return totalMin + (isOverdue(event.at, now) ? 0 : countMinutes(event.at, now));
  }, 0);
}
