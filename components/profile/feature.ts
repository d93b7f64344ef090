import type { Feature } from '@/components/common';

import { ProfileScreen } from './ProfileScreen';

export const profileFeature: Feature = {
  tab: { name: 'Me', icon: 'account', Screen: ProfileScreen, getLabel: (t) => t('profile.tab'), isVisible: () => true },
};
