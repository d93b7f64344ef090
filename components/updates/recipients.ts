import type { Colleague, Update } from '@/services/api';

/** Mirrors the server's choice of recipients, to show who an update would reach before it is sent. */
export function filterRecipients(
  colleagues: Colleague[],
  { targetRoles, targetAreaIds }: Pick<Update, 'targetRoles' | 'targetAreaIds'>,
  { senderId, today }: { senderId: string; today: string },
): Colleague[] {
  const matchesFilter = <Value>(filter: Value[], values: Value[]) =>
    filter.length === 0 || values.some((value) => filter.includes(value));
  return colleagues.filter(
    ({ id, roles, areaIds, startDate }) =>
      id !== senderId &&
      startDate <= today &&
      matchesFilter(targetRoles, roles) &&
      matchesFilter(targetAreaIds, areaIds),
  );
}

/** Returns how many recipients have acknowledged an update, or have read one that needs no acknowledgement. */
export function getDoneCount({ requiresAck, ackCount, readCount }: Update): number {
  return requiresAck ? ackCount : readCount;
}
