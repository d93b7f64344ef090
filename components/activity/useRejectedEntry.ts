import { useMemberServices } from '@/components/common';
import { useFailedEntry } from '@/store';

import { activityEntryKind } from './outboxKind';
import { parsePeriod } from './periods';
import type { EntryDraft } from './useEntryForm';

/**
 * Returns the values of an entry under "Couldn't send". The edited entry joins the end of the queue, behind any
 * acknowledgement made while editing, so the caller discards the rejected one after queueing it.
 */
export function useRejectedEntry(clientId: string | undefined) {
  const { outbox } = useMemberServices();
  const entry = useFailedEntry(activityEntryKind, clientId);
  const input = entry?.payload.input;
  const rejectedDraft: EntryDraft | undefined = input && { ...input, period: parsePeriod(input) };
  return { rejectedDraft, discardRejected: async () => entry && outbox.discard(entry) };
}
