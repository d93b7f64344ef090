import { api, type ActivityEntryDetail, type AssignmentDetail, type CreateActivityEntryInput } from '@/services/api';
import type { OutboxKind } from '@/services/outbox';

export interface ActivityPayload {
  input: CreateActivityEntryInput & { memberIds: string[] };
  /** The batch and location in words, for the lists that show the entry before it is sent. */
  cropLabel: string;
}

/** Reports whether an entry's quantity counts towards the assignment's target. */
export function countsTowards(assignment: AssignmentDetail, input: CreateActivityEntryInput): boolean {
  return input.assignmentId === assignment.id && input.activityTypeId === assignment.activityTypeId;
}

export const activityEntryKind: OutboxKind<ActivityPayload, ActivityEntryDetail[]> = {
  name: 'activityEntry',
  lane: 'records',
  send: ({ input }, { dispatch }) =>
    dispatch(api.endpoints.createActivityEntry.initiate({ createActivityEntryInput: input })).unwrap(),
  applyResult({ input }, entries, { dispatch }) {
    const ownEntry = entries.find(({ memberId, enteredBy }) => memberId === enteredBy);
    if (!ownEntry) return;
    const { patches } = dispatch(
      api.util.updateQueryData('listRecentActivityEntries', undefined, (recentEntries) => {
        if (!recentEntries.some(({ id }) => id === ownEntry.id)) recentEntries.unshift(ownEntry);
      }),
    );
    // Without a patch, a refetch has already brought the entry, and its quantity with it.
    if (patches.length === 0) return;
    dispatch(
      api.util.updateQueryData('getSchedule', undefined, ({ assignments }) => {
        const assignment = assignments.find((candidate) => countsTowards(candidate, input));
        if (assignment) assignment.doneQty += input.qty ?? 0;
      }),
    );
  },
};
