import { useUnreadThreadCount } from '@/components/discussions';
import { useOpenUpdateCount } from '@/components/updates';
import { api, createPagedQuery, useCountUnreadNotificationsQuery } from '@/services/api';
import { useAppSelector } from '@/store';

const DISCONNECTED_POLLING_INTERVAL_MS = 30_000;

export const notificationPages = createPagedQuery(api.endpoints.listNotifications, ['Inbox']);

/** Polls while the socket is down, when nothing announces a notification or a message. */
export function useInboxPolling() {
  const isConnected = useAppSelector((state) => state.session.isSocketConnected);
  return { pollingInterval: isConnected ? 0 : DISCONNECTED_POLLING_INTERVAL_MS };
}

export function useUnreadCounts() {
  const polling = useInboxPolling();
  return {
    notifications: useCountUnreadNotificationsQuery(undefined, polling).data?.count ?? 0,
    updates: useOpenUpdateCount(polling),
    discussions: useUnreadThreadCount(polling),
  };
}

export function useUnreadTotal(): number {
  return Object.values(useUnreadCounts()).reduce((total, count) => total + count);
}
