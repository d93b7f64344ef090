import { api, createPagedQuery, useCountOpenUpdatesQuery } from '@/services/api';
import { usePermission } from '@/store';

export const receivedUpdates = createPagedQuery(api.endpoints.listReceivedUpdates, ['Updates']);
export const sentUpdates = createPagedQuery(api.endpoints.listSentUpdates, ['SentUpdates']);
export const updateReceipts = createPagedQuery(api.endpoints.listUpdateReceipts, ['SentUpdates']);

/** Returns the number of updates that the member has yet to read or acknowledge. */
export function useOpenUpdateCount(options: { pollingInterval: number }): number {
  return useCountOpenUpdatesQuery(undefined, { ...options, skip: !usePermission('inbox.use') }).currentData?.count ?? 0;
}
