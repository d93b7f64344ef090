import clipboard from '@iconify-icons/fluent-emoji-flat/clipboard';

import type { Feature } from '@/components/common';
import { useGetScheduleQuery, useListActivityTypesQuery, useListRecentActivityEntriesQuery } from '@/services/api';

import { activityEntryKind, type ActivityPayload } from './outboxKind';
import { TodayWork } from './TodayWork';

const permission = 'planning.record';

function WorkSync() {
  useGetScheduleQuery();
  useListActivityTypesQuery();
  useListRecentActivityEntriesQuery();
  return null;
}

export const activityFeature: Feature = {
  todaySection: { permission, Component: TodayWork },
  background: { permission, Component: WorkSync },
  offlineEndpoints: ['getSchedule', 'listActivityTypes', 'listRecentActivityEntries'],
  outboxKinds: [activityEntryKind],
  outboxEditors: {
    [activityEntryKind.name]: (navigation, { clientId: rejectedId, memberId, payload }) => {
      const { memberIds } = (payload as ActivityPayload).input;
      if (memberIds.every((id) => id === memberId)) navigation.navigate('ActivityLog', { rejectedId });
      else navigation.navigate('CrewActivity', { memberIds, rejectedId });
    },
  },
  todayTiles: [
    {
      permission,
      picture: clipboard,
      getLabel: (t) => t('activity.history.title'),
      open: (navigation) => navigation.navigate('WorkHistory'),
    },
  ],
};
