import type { Feature } from '@/components/common';

import { InboxScreen } from './InboxScreen';
import { PushBackground } from './PushBackground';
import { notificationPages, useUnreadTotal } from './queries';

export const inboxFeature: Feature = {
  tab: {
    name: 'Inbox',
    icon: 'message-text',
    Screen: InboxScreen,
    getLabel: (t) => t('inbox.title'),
    isVisible: ({ permissions }) => permissions.includes('inbox.use'),
    useBadgeCount: useUnreadTotal,
  },
  background: { permission: 'inbox.use', Component: PushBackground },
  offlineEndpoints: ['countUnreadNotifications', notificationPages.endpointName],
};
