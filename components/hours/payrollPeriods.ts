import { addDays, countDaysBetween, DATE_FORMAT, getStartOfWeek, moment } from '@/utils/dates';

export interface PeriodDates {
  from: string;
  to: string;
}

export function getMonthPeriod(date: string, monthOffset = 0): PeriodDates {
  const month = moment.utc(date).startOf('month').add(monthOffset, 'months');
  return { from: month.format(DATE_FORMAT), to: month.endOf('month').format(DATE_FORMAT) };
}

/** Returns the `weekCount` weeks that ended last. */
export function getRecentWeeksPeriod(today: string, weekStartsOn: number, weekCount: number): PeriodDates {
  const weekStart = getStartOfWeek(today, weekStartsOn);
  return { from: addDays(weekStart, -7 * weekCount), to: addDays(weekStart, -1) };
}

/** Returns the next calendar month after a month, and a period of the same length after any other. */
export function getFollowingPeriod({ from, to }: PeriodDates): PeriodDates {
  const month = getMonthPeriod(from);
  if (from === month.from && to === month.to) return getMonthPeriod(from, 1);
  return { from: addDays(to, 1), to: addDays(to, countDaysBetween(from, to) + 1) };
}
