import type { Feature } from '@/components/common';

import { messagePages, threadPages, type ThreadContext } from './threads';

export const discussionsFeature: Feature = {
  offlineEndpoints: ['getThread', 'countUnreadThreads', threadPages.endpointName, messagePages.endpointName],
  notificationTargets: {
    'discussions.added': (navigation, parameters) => {
      const { contextType, contextId } = parameters as ThreadContext;
      navigation.navigate('Discussion', { contextType, contextId });
    },
  },
};
