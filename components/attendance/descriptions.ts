import { t } from '@/i18n';
import type { Formatter } from '@/i18n/format';
import type { BoardLeave, BoardWork } from '@/services/api';
import { joinParts } from '@/utils/text';

/** "Potting · Tunnel 4". */
export function describeActivity({ activityName, locationName }: BoardWork, { pickText }: Formatter): string {
  return joinParts(pickText(activityName), locationName);
}

/** "Planned until 12:00". It names the source, because a plan does not prove what is being done. */
export function describeTiming(work: BoardWork, generatedAt: string, { formatTime }: Formatter): string {
  if (work.isLogged) return t('attendance.work.loggedUntil', { time: formatTime(work.endAt) });
  return Date.parse(work.startAt) > Date.parse(generatedAt)
    ? t('attendance.work.plannedFrom', { time: formatTime(work.startAt) })
    : t('attendance.work.plannedUntil', { time: formatTime(work.endAt) });
}

export function describeLeave({ lastDate, partDayMin }: BoardLeave, format: Formatter): string {
  return partDayMin
    ? t('attendance.partDayLeave', { duration: format.formatDuration(partDayMin) })
    : t('attendance.lastLeaveDay', { date: format.formatDay(lastDate) });
}
