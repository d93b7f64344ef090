import { useListRecentActivityEntriesQuery, type AssignmentDetail } from '@/services/api';
import { usePendingEntries, useProfile } from '@/store';

import { activityEntryKind, countsTowards } from './outboxKind';
import { parsePeriod } from './periods';

export const CACHED = { refetchOnMountOrArgChange: false };

/** Returns the work that this phone knows to be logged: the member's recent entries, and every entry that waits to be sent. */
export function useLoggedWork() {
  const memberId = useProfile().member.id;
  const recentEntries = useListRecentActivityEntriesQuery(undefined, CACHED).data ?? [];
  // An entry whose response was lost is both stored and pending.
  const pendingPayloads = usePendingEntries(activityEntryKind)
    .filter((pending) => !recentEntries.some(({ clientId }) => clientId === pending.clientId))
    .map(({ payload }) => payload);
  const entries = [
    ...recentEntries.filter(({ voidedAt }) => !voidedAt).map((entry) => ({ ...entry, memberIds: [entry.memberId] })),
    ...pendingPayloads.map(({ input }) => input),
  ].map(({ clientId, activityTypeId, assignmentId, memberIds, ...times }) => ({
    ...{ clientId, activityTypeId, assignmentId, memberIds },
    period: parsePeriod(times),
  }));
  const ownEntries = entries.filter(({ memberIds }) => memberIds.includes(memberId));
  return {
    entries,
    pendingPayloads,
    /** The end of the member's latest entry, in milliseconds. */
    loggedUntil: Math.max(0, ...ownEntries.map(({ period }) => period.end)),
    getProgress(assignment: AssignmentDetail) {
      const pendingInputs = pendingPayloads
        .map(({ input }) => input)
        .filter((input) => countsTowards(assignment, input));
      return {
        doneQty: pendingInputs.reduce((sum, { qty = 0 }) => sum + qty, assignment.doneQty),
        isPending: pendingInputs.length > 0,
        isLogged: ownEntries.some(({ assignmentId }) => assignmentId === assignment.id),
      };
    },
  };
}
