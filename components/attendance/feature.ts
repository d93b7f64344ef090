import farmer from '@iconify-icons/fluent-emoji-flat/farmer';

import type { Feature } from '@/components/common';
import { useGetBoardQuery } from '@/services/api';

const BACKGROUND_REFRESH_MS = 5 * 60_000;

/** Keeps a recent board on the phone, for a roll call without signal. */
function BoardSync() {
  useGetBoardQuery(undefined, { pollingInterval: BACKGROUND_REFRESH_MS });
  return null;
}

/** Approvals and review lists have badges of their own. */
function useClockProblemCount(): number {
  const { data } = useGetBoardQuery();
  return data ? data.overdueShifts.length + data.attention.flaggedEvents.length : 0;
}

export const attendanceFeature: Feature = {
  background: { permission: 'time.manage', Component: BoardSync },
  offlineEndpoints: ['getBoard'],
  todayTiles: [
    {
      permission: 'time.manage',
      picture: farmer,
      getLabel: (t) => t('attendance.title'),
      open: (navigation) => navigation.navigate('Board'),
      useBadgeCount: useClockProblemCount,
    },
  ],
};
