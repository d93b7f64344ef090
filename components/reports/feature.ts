import barChart from '@iconify-icons/fluent-emoji-flat/bar-chart';

import type { Feature } from '@/components/common';

export const reportsFeature: Feature = {
  todayTiles: [
    {
      permission: 'reports.read',
      picture: barChart,
      getLabel: (t) => t('reports.title'),
      open: (navigation) => navigation.navigate('Reports'),
    },
  ],
};
