import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

/** Calendar dates ("2027-02-15"), times of day ("07:00") and ISO weeks ("2027-W14") are strings that sort in order. */
export const DATE_FORMAT = 'YYYY-MM-DD';
export const TIME_FORMAT = 'HH:mm';
const WEEK_FORMAT = 'GGGG-[W]WW';

export type Instant = string | number | Date;

export { moment };

export function getDateInZone(instant: Instant, timeZone: string): string {
  return moment(instant).tz(timeZone).format(DATE_FORMAT);
}

export function getTimeInZone(instant: Instant, timeZone: string): string {
  return moment(instant).tz(timeZone).format(TIME_FORMAT);
}

/** Returns the ISO 8601 instant of a date and time of day in the zone. */
export function combineDateAndTime(date: string, time: string, timeZone: string): string {
  return moment.tz(`${date} ${time}`, `${DATE_FORMAT} ${TIME_FORMAT}`, timeZone).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function countDaysBetween(from: string, to: string): number {
  return moment.utc(to).diff(moment.utc(from), 'days');
}

/** `weekStartsOn` is 0 for Sunday. moment's own startOf('week') would follow the locale instead. */
export function getStartOfWeek(date: string, weekStartsOn: number): string {
  return addDays(date, -((moment.utc(date).day() - weekStartsOn + 7) % 7));
}

export function getWeekOfDate(date: string): string {
  return moment.utc(date).format(WEEK_FORMAT);
}

export function getMondayOfWeek(week: string): string {
  return moment.utc(week, WEEK_FORMAT).format(DATE_FORMAT);
}

export function getWeekNumber(week: string): number {
  return Number(week.slice(-2));
}

export function addWeeks(week: string, weekCount: number): string {
  return getWeekOfDate(addDays(getMondayOfWeek(week), 7 * weekCount));
}

export function listWeeks(firstWeek: string, weekCount: number): string[] {
  return Array.from({ length: weekCount }, (_, index) => addWeeks(firstWeek, index));
}
