import roundPushpin from '@iconify-icons/fluent-emoji-flat/round-pushpin';

import type { Feature } from '@/components/common';
import { useGetClockStateQuery, useListSitesQuery } from '@/services/api';

import { ClockCard } from './ClockCard';
import { clockEventKind } from './clockEventKind';

function ClockSync() {
  useGetClockStateQuery();
  useListSitesQuery();
  return null;
}

export const clockFeature: Feature = {
  todaySection: { permission: 'time.record', Component: ClockCard },
  background: { permission: 'time.record', Component: ClockSync },
  offlineEndpoints: ['getClockState', 'listSites'],
  outboxKinds: [clockEventKind],
  outboxEditors: {
    [clockEventKind.name]: (navigation, { clientId }) => navigation.navigate('ClockEntry', { clientId }),
  },
  notificationTargets: {
    'clock.corrected': (navigation, { memberId, weekStart }) =>
      navigation.navigate('TimesheetDetail', { memberId: String(memberId), weekStart: String(weekStart) }),
  },
  adminRows: [
    {
      permission: 'time.administer',
      picture: roundPushpin,
      getLabel: (t) => t('clock.sites.title'),
      open: (navigation) => navigation.navigate('Sites'),
    },
  ],
};
