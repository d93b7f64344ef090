import type { AssignmentDetail } from '@/services/api';
import { moment } from '@/utils/dates';

export const DEFAULT_START = '07:00';

type PlannedWork = Pick<AssignmentDetail, 'memberIds' | 'start' | 'durationMin'>;

/** Returns the time at which the last of these members finishes their planned work, unless that is after midnight. */
export function suggestStart(assignments: PlannedWork[], memberIds: string[]): string {
  const ends = assignments
    .filter((assignment) => assignment.memberIds.some((id) => memberIds.includes(id)))
    .map(({ start, durationMin }) => moment.duration(start).add(durationMin, 'minutes'))
    .filter((end) => end.asHours() < 24)
    .map((end) => moment.utc(end.asMilliseconds()).format('HH:mm'));
  return ends.sort().at(-1) ?? DEFAULT_START;
}
