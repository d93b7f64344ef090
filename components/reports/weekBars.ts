import type { WeeklyStockChange } from '@/services/api';
import { getWeekNumber } from '@/utils/dates';

const MAX_SINGLE_WEEK_BAR_COUNT = 8;
// A bar of several weeks has a longer label and a larger figure.
const MAX_JOINED_BAR_COUNT = 6;
const MAX_NARROW_BAR_COUNT = 4;

export interface WeekBar {
  /** Such as "47" or "47–48". */
  weekNumbers: string;
  delta: number;
}

/** Joins neighbouring weeks until the bars and their figures fit. */
export function buildWeekBars(weeks: WeeklyStockChange[], isNarrow: boolean): WeekBar[] {
  const maxWideBarCount = weeks.length > MAX_SINGLE_WEEK_BAR_COUNT ? MAX_JOINED_BAR_COUNT : MAX_SINGLE_WEEK_BAR_COUNT;
  const weeksPerBar = Math.ceil(weeks.length / (isNarrow ? MAX_NARROW_BAR_COUNT : maxWideBarCount));
  const bars: WeekBar[] = [];
  for (let index = 0; index < weeks.length; index += weeksPerBar) {
    const barWeeks = weeks.slice(index, index + weeksPerBar);
    const numbers = barWeeks.map(({ week }) => getWeekNumber(week));
    bars.push({
      weekNumbers: [...new Set([numbers[0], numbers.at(-1)])].join('–'),
      delta: barWeeks.reduce((sum, { delta }) => sum + delta, 0),
    });
  }
  return bars;
}
