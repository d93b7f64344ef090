import { useTranslation } from 'react-i18next';

import { useFormat, type Tone } from '@/components/common';
import type { ClockEvent, ClockShift } from '@/services/api';
import { getDateInZone } from '@/utils/dates';

import { endsOnLaterDate } from './shifts';

const flagTones: Record<ClockEvent['flags'][number], Tone> = {
  late: 'neutral',
  skew: 'neutral',
  typed_time: 'warning',
  retired_code: 'warning',
  unpaired: 'danger',
};

export function useShiftFormat() {
  const { t } = useTranslation();
  const { formatTime, formatDate, timeZone } = useFormat();

  /** "07:00 – 15:30", "22:00 – Mon 02:30" or "07:00 – ?". */
  function formatShiftTimes(shift: ClockShift): string {
    const [startAt, finishAt] = [shift.in?.at, shift.out?.at];
    const start = startAt ? formatTime(startAt) : '?';
    if (!finishAt) return `${start} – ${shift.isOpen ? '…' : '?'}`;
    const weekday = endsOnLaterDate({ startAt, finishAt }, timeZone)
      ? `${formatDate(getDateInZone(finishAt, timeZone), 'weekday')} `
      : '';
    return `${start} – ${weekday}${formatTime(finishAt)}`;
  }

  /** Returns each mark of the events once. */
  function listMarks(events: ClockEvent[]): { label: string; tone: Tone }[] {
    const flags = [...new Set(events.flatMap((event) => event.flags))];
    const marks = flags.map((flag) => ({ label: t(`hours.flags.${flag}`), tone: flagTones[flag] }));
    if (events.some((event) => event.reason)) marks.push({ label: t('hours.corrected'), tone: 'info' });
    if (events.some((event) => event.manual && !event.reason))
      marks.push({ label: t('clock.manual'), tone: 'neutral' });
    return marks;
  }

  return { formatShiftTimes, listMarks };
}
