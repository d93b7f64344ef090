import handshake from '@iconify-icons/fluent-emoji-flat/handshake';
import scissors from '@iconify-icons/fluent-emoji-flat/scissors';
import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';

import type { Feature, Navigation } from '@/components/common';
import { useListCrewsQuery, useListTeamAssignmentsQuery } from '@/services/api';

function TeamSync() {
  useListCrewsQuery();
  useListTeamAssignmentsQuery();
  return null;
}

const openSchedule = (navigation: Navigation) => navigation.navigate('Schedule');

export const plannerFeature: Feature = {
  background: { permission: 'planning.manage', Component: TeamSync },
  offlineEndpoints: ['listCrews', 'listTeamAssignments'],
  notificationTargets: { 'planner.published': openSchedule, 'planner.changed': openSchedule },
  todayTiles: [
    {
      permission: 'planning.manage',
      picture: spiralCalendar,
      getLabel: (t) => t('planner.title'),
      open: (navigation) => navigation.navigate('Planner'),
    },
  ],
  adminRows: [
    {
      permission: 'planning.administer',
      picture: scissors,
      getLabel: (t) => t('planner.types.title'),
      open: (navigation) => navigation.navigate('ActivityTypes'),
    },
    {
      permission: 'planning.administer',
      picture: handshake,
      getLabel: (t) => t('planner.crews.title'),
      open: (navigation) => navigation.navigate('Crews'),
    },
  ],
};
