import {
  api,
  createPagedQuery,
  useCountUnreadThreadsQuery,
  useGetThreadQuery,
  type GetThreadApiArg,
} from '@/services/api';
import { usePermission } from '@/store';

/** The batch or location that a thread is about. */
export type ThreadContext = GetThreadApiArg;

export const threadPages = createPagedQuery(api.endpoints.listThreads, ['Threads']);
export const messagePages = createPagedQuery(api.endpoints.listThreadMessages, ['ThreadMessages']);

/** Returns the figures for a record's Discussion button. They are 0 until known. */
export function useThreadSummary({ contextType, contextId }: ThreadContext) {
  const { currentData } = useGetThreadQuery({ contextType, contextId });
  return { messageCount: currentData?.messageCount ?? 0, unreadCount: currentData?.unreadCount ?? 0 };
}

export function useUnreadThreadCount(options?: { pollingInterval: number }): number {
  const canRead = usePermission('crop.read');
  const { data } = useCountUnreadThreadsQuery(undefined, { ...options, skip: !canRead });
  return canRead ? (data?.count ?? 0) : 0;
}
