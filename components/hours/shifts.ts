import type { ClockCorrectionInput, ClockEvent, ClockShift } from '@/services/api';
import { addDays, combineDateAndTime, getDateInZone, getTimeInZone } from '@/utils/dates';

const MINUTE_MS = 60_000;

/** Times of day, as the correction form holds them. A missing time has no event. */
export interface ShiftTimes {
  start?: string;
  finish?: string;
}

export interface ShiftInstants {
  startAt?: string;
  finishAt?: string;
}

export function listShiftEvents(shift: ClockShift): ClockEvent[] {
  return [shift.in, shift.out].filter((event) => event !== undefined);
}

export function getShiftId(shift: ClockShift): string {
  return (shift.in ?? shift.out)?.id ?? '';
}

/** The on-site board lists such an event until a supervisor accepts or corrects it. */
export function needsAcceptance({ flags, resolvedAt }: ClockEvent): boolean {
  return !resolvedAt && !flags.includes('unpaired') && (flags.includes('typed_time') || flags.includes('retired_code'));
}

/** Drops the seconds of both instants, as the server does. */
export function countMinutesBetween(from: string, to: string): number {
  return Math.floor(Date.parse(to) / MINUTE_MS) - Math.floor(Date.parse(from) / MINUTE_MS);
}

/**
 * Turns times of day into instants. A time that was not edited keeps its event's instant.
 * An edited finish that is before the start is on the next day.
 */
export function resolveShiftTimes(
  { start, finish }: ShiftTimes,
  date: string,
  timeZone: string,
  shift?: ClockShift,
): ShiftInstants {
  const getKeptInstant = (event: ClockEvent | undefined, time: string | undefined) =>
    event && getTimeInZone(event.at, timeZone) === time ? event.at : undefined;
  const keptFinishAt = getKeptInstant(shift?.out, finish);
  const spansMidnight = start !== undefined && finish !== undefined && finish < start;
  // `date` is the finish's own date when the shift is only a clock-out.
  const loneOut = shift?.in ? undefined : shift?.out;
  const startsOnPreviousDate = spansMidnight && loneOut !== undefined && getTimeInZone(loneOut.at, timeZone) < start;
  const startDate = startsOnPreviousDate ? addDays(date, -1) : date;
  const finishDate = spansMidnight ? addDays(startDate, 1) : date;
  return {
    startAt: getKeptInstant(shift?.in, start) ?? (start && combineDateAndTime(startDate, start, timeZone)),
    finishAt: keptFinishAt ?? (finish && combineDateAndTime(finishDate, finish, timeZone)),
  };
}

/** An overlap would pair the wrong events, and both shifts would lose minutes. */
export function overlapsShifts({ startAt, finishAt }: ShiftInstants, otherShifts: ClockShift[]): boolean {
  const [from, to] = [startAt ?? finishAt, finishAt ?? startAt];
  if (!from || !to) return false;
  return otherShifts.some((other) => {
    const events = listShiftEvents(other);
    const [otherFrom, otherTo] = [events[0]?.at ?? '', events.at(-1)?.at ?? ''];
    return Date.parse(from) < Date.parse(otherTo) && Date.parse(otherFrom) < Date.parse(to);
  });
}

/** Voids and adds only the events whose time differs. */
export function buildCorrection(
  { startAt, finishAt }: ShiftInstants,
  clientIds: Record<ClockEvent['kind'], string>,
  shift?: ClockShift,
): Omit<ClockCorrectionInput, 'reason'> {
  const changes = (
    [
      { kind: 'in', at: startAt },
      { kind: 'out', at: finishAt },
    ] as const
  ).filter(({ kind, at }) => at !== shift?.[kind]?.at);
  return {
    voidEventIds: changes.flatMap(({ kind }) => shift?.[kind]?.id ?? []),
    addEvents: changes.flatMap(({ kind, at }) => (at ? { clientId: clientIds[kind], kind, at } : [])),
  };
}

export function endsOnLaterDate({ startAt, finishAt }: ShiftInstants, timeZone: string): boolean {
  return !!startAt && !!finishAt && getDateInZone(finishAt, timeZone) > getDateInZone(startAt, timeZone);
}
