import { t } from '@/i18n';
import type { Formatter } from '@/i18n/format';
import type { BoardLeave, BoardWork } from '@/services/api';
import { joinParts } from '@/utils/text';

/** "Potting · Tunnel 4". */
export function describeActivity({ activityName, locationName }: BoardWork, { pickText }: Formatter): string {
  return joinParts(pickText(activityName), locationName);
}

/** "Potting · Tunnel 4 · planned until 12:00". It names the source, because a plan does not prove what is being done. */
export function describeWork(work: BoardWork, generatedAt: string, format: Formatter): string {
  const isUpcoming = !work.isLogged && Date.parse(work.startAt) > Date.parse(generatedAt);
  const timing = isUpcoming
    ? t('attendance.work.plannedFrom', { time: format.formatTime(work.startAt) })
    : t(`attendance.work.${work.isLogged ? 'loggedUntil' : 'plannedUntil'}`, { time: format.formatTime(work.endAt) });
  return joinParts(describeActivity(work, format), timing);
}

export function describeLeave({ lastDate, partDayMin }: BoardLeave, format: Formatter): string {
  return partDayMin
    ? t('attendance.partDayLeave', { duration: format.formatDuration(partDayMin) })
    : t('attendance.lastLeaveDay', { date: format.formatDay(lastDate) });
}
