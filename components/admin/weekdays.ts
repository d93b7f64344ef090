import { moment } from '@/utils/dates';

/** Weekday numbers, where 0 is Sunday, in the order of a member's `workingMinutes`. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function getWeekdayName(weekday: number, language: string, format: 'ddd' | 'dddd' = 'dddd'): string {
  return moment().day(weekday).locale(language).format(format);
}
