import type { AssignmentDetail } from '@/services/api';
import { addDays, combineDateAndTime, getDateInZone, getTimeInZone } from '@/utils/dates';

export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
/** The server allows the same margin for a phone whose clock is fast. */
const MAX_FUTURE_MS = 15 * MINUTE_MS;

/** Two instants in milliseconds. The end is exclusive. */
export interface Period {
  start: number;
  end: number;
}

/** A period as the form holds it: a local date and two times of day. */
export interface PeriodFields {
  date: string;
  start: string;
  end: string;
  endsNextDay: boolean;
}

export function floorToMinute(instant: number): number {
  return instant - (instant % MINUTE_MS);
}

export function parsePeriod({ start, end }: { start: string; end: string }): Period {
  return { start: Date.parse(start), end: Date.parse(end) };
}

export function toPeriodFields({ start, end }: Period, timeZone: string): PeriodFields {
  const date = getDateInZone(start, timeZone);
  const endsNextDay = getDateInZone(end, timeZone) > date;
  return { date, start: getTimeInZone(start, timeZone), end: getTimeInZone(end, timeZone), endsNextDay };
}

export function toPeriod({ date, start, end, endsNextDay }: PeriodFields, timeZone: string): Period {
  return parsePeriod({
    start: combineDateAndTime(date, start, timeZone),
    end: combineDateAndTime(endsNextDay ? addDays(date, 1) : date, end, timeZone),
  });
}

export function getPlannedPeriod({ date, start, durationMin }: AssignmentDetail, timeZone: string): Period {
  const startInstant = Date.parse(combineDateAndTime(date, start, timeZone));
  return { start: startInstant, end: startInstant + durationMin * MINUTE_MS };
}

/** Returns the reason why the server would refuse the period by itself, if any. */
export function findPeriodFault({ start, end }: Period, now: number) {
  if (end <= start) return 'activity.end_before_start';
  if (end - start > 24 * HOUR_MS) return 'activity.too_long';
  return end > now + MAX_FUTURE_MS ? 'activity.future_end' : undefined;
}

export function overlaps(left: Period, right: Period): boolean {
  return left.start < right.end && right.start < left.end;
}

/** Suggests the past part of the planned period that has not been logged, or else the last hour's. */
export function suggestPeriod(now: number, loggedUntil: number, planned?: Period): Period {
  const end = floorToMinute(now);
  const candidates = [
    planned && { start: Math.max(planned.start, loggedUntil), end: Math.min(planned.end, end) },
    { start: Math.max(end - HOUR_MS, loggedUntil), end },
  ];
  return candidates.find((period) => period && period.start < period.end) ?? { start: end - HOUR_MS, end };
}
