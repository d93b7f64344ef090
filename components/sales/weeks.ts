import { useToday } from '@/components/common';
import { t } from '@/i18n';
import type { Formatter } from '@/i18n/format';
import type { WeekRange } from '@/services/api';
import { addWeeks, getWeekOfDate } from '@/utils/dates';

export function useCurrentWeek(): string {
  return getWeekOfDate(useToday());
}

export function buildWeekRange(fromWeek: string, weekCount: number): WeekRange {
  return { fromWeek, toWeek: addWeeks(fromWeek, weekCount - 1) };
}

/** "Week 15", or "Weeks 15 to 20". */
export function formatWeekRange({ fromWeek, toWeek }: WeekRange, format: Formatter): string {
  const [from, to] = [format.formatWeekNumber(fromWeek), format.formatWeekNumber(toWeek)];
  return fromWeek === toWeek ? t('common.week', { number: from }) : t('sales.weekRange', { from, to });
}

/** Joins each run of consecutive weeks into a range. The weeks must be in order. */
export function groupConsecutiveWeeks(weeks: string[]): WeekRange[] {
  const ranges: WeekRange[] = [];
  for (const week of weeks) {
    const lastRange = ranges.at(-1);
    if (lastRange && addWeeks(lastRange.toWeek, 1) === week) lastRange.toWeek = week;
    else ranges.push({ fromWeek: week, toWeek: week });
  }
  return ranges;
}
