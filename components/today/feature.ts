import type { Feature } from '@/components/common';

import { TodayScreen } from './TodayScreen';

export const todayFeature: Feature = {
  tab: {
    name: 'Today',
    isHome: true,
    icon: 'calendar-today',
    Screen: TodayScreen,
    getLabel: (t) => t('today.tab'),
    isVisible: ({ permissions }) => permissions.includes('today.use'),
  },
};
