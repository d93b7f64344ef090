import identificationCard from '@iconify-icons/fluent-emoji-flat/identification-card';

import type { Feature } from '@/components/common';
import { useGetRosterQuery } from '@/services/api';

const BACKGROUND_REFRESH_MS = 5 * 60_000;

function RosterSync() {
  useGetRosterQuery(undefined, { pollingInterval: BACKGROUND_REFRESH_MS });
  return null;
}

export const crewFeature: Feature = {
  background: { permission: 'staff.manage', Component: RosterSync },
  offlineEndpoints: ['getRoster'],
  todayTiles: [
    {
      permission: 'staff.manage',
      picture: identificationCard,
      getLabel: (t) => t('crew.title'),
      open: (navigation) => navigation.navigate('Crew'),
    },
  ],
};
