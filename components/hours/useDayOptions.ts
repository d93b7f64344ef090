import { useFormat, useToday, type Option } from '@/components/common';
import type { TimesheetDay } from '@/services/api';

/** Returns the days of a week that have begun. */
export function useDayOptions(days: TimesheetDay[]): Option[] {
  const { formatDate } = useFormat();
  const today = useToday();
  return days
    .filter(({ date }) => date <= today)
    .map(({ date }) => ({ value: date, label: formatDate(date, 'weekday') }));
}
