import type { Feature } from '@/components/common';

import { SalesScreen } from './SalesScreen';
import { useShortages } from './useShortages';

export const salesFeature: Feature = {
  tab: {
    name: 'Sales',
    isHome: true,
    icon: 'chart-box',
    Screen: SalesScreen,
    getLabel: (t) => t('sales.tab'),
    isVisible: ({ permissions }) => permissions.includes('sales.manage'),
    useBadgeCount: () => useShortages().length,
  },
  notificationTargets: {
    'sales.shortage': (navigation, { commitmentId }) =>
      navigation.navigate('Commitment', { commitmentId: String(commitmentId) }),
  },
};
