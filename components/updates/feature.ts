import megaphone from '@iconify-icons/fluent-emoji-flat/megaphone';

import type { Feature } from '@/components/common';

import { receivedUpdates } from './queries';

export const updatesFeature: Feature = {
  adminRows: [
    {
      permission: 'updates.send',
      picture: megaphone,
      getLabel: (t) => t('updates.title'),
      open: (navigation) => navigation.navigate('SentUpdates'),
    },
  ],
  offlineEndpoints: [receivedUpdates.endpointName, 'countOpenUpdates'],
  notificationTargets: {
    'updates.reminder': (navigation, { updateId }) =>
      navigation.navigate('ReceivedUpdate', { updateId: String(updateId) }),
    'updates.reply': (navigation, { updateId }) => navigation.navigate('SentUpdate', { updateId: String(updateId) }),
  },
};
