import { useFormat } from '@/components/common';
import { addDays, getWeekOfDate } from '@/utils/dates';

/** Names a timesheet week. One that does not start on Monday takes the ISO number that most of its days have. */
export function useWeekFormat() {
  const { formatWeek, formatDateRange } = useFormat();
  return {
    formatWeekName: (weekStart: string) => formatWeek(getWeekOfDate(addDays(weekStart, 3))),
    formatWeekDates: (weekStart: string) => formatDateRange(weekStart, addDays(weekStart, 6)),
  };
}
